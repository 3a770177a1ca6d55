import { expect, test } from 'vitest';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { agencyMessageRoutes } from '@shared/messages/agencyRoutes';
import { messageRoutes } from '@shared/messages/routes';
import { agencyPayQueryRoutes } from '@shared/pay/check/agencyRoutes';
import { privacyRoutes } from '@shared/privacy/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { newColleague } from '../../../dev/fixtures/desk';
import { uploadFile } from '../../../dev/fixtures/files';
import { newOwner } from '../../../dev/fixtures/owner';
import { eventsAbout, inboxTitles } from '../../../dev/fixtures/workers';
import { exportOf } from '../../../test/support/exported';
import { everyRow } from '../../../test/support/rows';
import { serverForSuite } from '../../../test/support/suite';

const server = await serverForSuite();
const { agency } = server;

const write = (user, text, more = {}) => user.call(messageRoutes.send, { body: { text, ...more } });
const answer = (params, text) =>
  agency.call(agencyMessageRoutes.answer, { params, body: { answer: text } });
const textsOf = async (user) => (await user.call(messageRoutes.list)).items.map(({ text }) => text);

test('a candidate writes with a file, the agency answers, and no mail holds either', async () => {
  const user = await server.signUp();
  const file = await uploadFile(user, 'message', undefined, 'Permis.pdf');
  const sent = await write(user, 'Voici mon permis', { attachmentKey: file.storageKey });
  expect(await write(user, 'Voici mon permis', { attachmentKey: file.storageKey })).toEqual(sent);
  expect((await agency.fetch(agencyFileRoutes.download, { params: file })).status).toBe(200);
  await expect(write(user, ' ')).rejects.toMatchObject({ code: 'required', field: 'text' });

  await answer(sent, 'Merci pour le permis');
  expect((await user.call(messageRoutes.list)).items).toMatchObject([
    { author: 'agency', text: 'Merci pour le permis' },
    { author: 'user', status: 'answered', attachmentName: 'Permis.pdf' },
  ]);
  expect(await inboxTitles(user)).toEqual(['The agency has answered you']);
  await server.settle();
  expect(server.mails.find(({ to }) => to === server.env.AGENCY_EMAIL).text).toContain('(message)');
  expect(server.mails.map(({ text }) => text).join()).not.toMatch(/permis/i);
});

test.each([
  ['application', 'applications', ({ offerSnapshot }) => offerSnapshot.title],
  ['proposal', 'proposals', () => 'Cariste CACES 3'],
  ['assignment', 'assignments', () => 'Cariste CACES 3'],
  ['contract', 'contracts', () => 'Cariste CACES 3'],
  ['statement', 'activity-statements', () => '2027-01-04'],
  ['salary', 'salary-summaries', () => '2027-01'],
])('a message can name its sender’s own %s, and nobody else’s', async (kind, records, nameOf) => {
  const owner = await newOwner(server);
  const record = await owner.record(records);
  const about = { kind, id: record.id };
  expect((await write(owner, 'Une question', { about })).about).toEqual({
    ...about,
    name: nameOf(record),
  });
  expect(await eventsAbout(server, owner.workerRef)).toContain('message.sent');
  for (const other of [await newOwner(server), await server.signUp()]) {
    await expect(write(other, 'Une question', { about })).rejects.toMatchObject({ status: 404 });
  }
});

test('pay queries and their answers take their place in the conversation, across pages', async () => {
  const owner = await newOwner(server);
  await write(owner, 'Avant');
  const query = await owner.record('pay-queries');
  await write(owner, 'Entre');
  await agency.call(agencyPayQueryRoutes.answer, { params: query, body: { answer: 'Corrigé.' } });
  for (let index = 0; index < 19; index++) await write(owner, `Après ${index}`);

  const first = await owner.call(messageRoutes.list);
  const second = await owner.call(messageRoutes.list, { query: { cursor: first.nextCursor } });
  const all = [...first.items, ...second.items];
  const about = { kind: 'salary', id: query.salaryId, name: query.period };
  expect(all.slice(19)).toMatchObject([
    { author: 'agency', text: 'Corrigé.', about },
    { text: 'Entre' },
    { author: 'user', text: query.message, status: 'answered', about },
    { text: 'Avant' },
  ]);
  expect(new Set(all.map(({ id }) => id)).size).toBe(23);
});

test('at the desk, what is said of a salary is closed to recruiters', async () => {
  const owner = await newOwner(server);
  const about = { kind: 'salary', id: (await owner.record('salary-summaries')).id };
  await answer(await write(owner, 'Pourquoi cette saisie ?', { about }), 'Une saisie du Trésor.');
  await write(owner, 'Et cette autre saisie ?', { about });
  await write(owner, 'Où est le parking ?');
  const [recruiter, payroll] = [
    await newColleague(server, 'recruiter'),
    await newColleague(server, 'payroll'),
  ];

  const { id } = await write(owner, 'Et le vestiaire ?');
  for (const path of [`/desk/queue/messages/${id}`, `/desk/workers/${owner.workerRef}`]) {
    const page = (await recruiter.get(path)).text();
    expect(page).toContain('parking');
    expect(page).not.toContain('saisie');
  }
  expect((await recruiter.get('/desk?kind=pay-messages')).status).toBe(403);
  expect((await payroll.get('/desk?kind=pay-messages')).text()).toContain('Une saisie du Trésor.');
});

test('a worker’s file opens for payroll only, and a candidate’s for recruiters too', async () => {
  async function sendFile(user) {
    const { storageKey } = await uploadFile(user, 'message', undefined, 'Scan.pdf');
    return write(user, 'Le voici', { attachmentKey: storageKey });
  }
  async function waysIn(colleague, { id }) {
    const paths = ['messages', 'pay-messages'].flatMap((kind) => [
      `/desk/queue/${kind}/${id}/file`,
      `/desk/files/${kind}/${id}`,
    ]);
    return Promise.all(paths.map(async (path) => (await colleague.get(path)).status));
  }
  const recruiter = await newColleague(server, 'recruiter');
  const payroll = await newColleague(server, 'payroll');
  const fromWorker = await sendFile(await server.signUpWorker());
  const fromCandidate = await sendFile(await server.signUp());

  expect(await waysIn(recruiter, fromWorker)).toEqual([404, 404, 403, 403]);
  expect(await waysIn(payroll, fromWorker)).toEqual([404, 404, 200, 200]);
  expect(await waysIn(recruiter, fromCandidate)).toEqual([200, 200, 403, 403]);
});

test('a message cannot carry a stored document, even its sender’s own', async () => {
  const user = await server.signUp();
  const { storageKey } = await uploadFile(user, 'document');
  await user.call(documentRoutes.create, { body: { type: 'healthCard', storageKey } });
  for (const sender of [user, await server.signUp()]) {
    await expect(write(sender, 'La voici', { attachmentKey: storageKey })).rejects.toMatchObject({
      code: 'not_found',
      field: 'attachmentKey',
    });
    expect(await textsOf(sender)).toEqual([]);
  }
});

test('the answers to a worker’s file are closed to recruiters too', async () => {
  const worker = await server.signUpWorker();
  const { storageKey: attachmentKey } = await uploadFile(worker, 'message', undefined, 'Scan.pdf');
  const first = await answer(await write(worker, 'Le voici', { attachmentKey }), 'Arrêt bien reçu');
  await answer(first, 'Soignez cette sciatique');
  await answer(await write(worker, 'Où est le parking ?'), 'Derrière le quai');
  const { id } = await write(worker, 'Et le vestiaire ?');
  const recruiter = await newColleague(server, 'recruiter');
  const payroll = await newColleague(server, 'payroll');

  const workersPage = `/desk/workers/${worker.workerRef}`;
  for (const path of [`/desk/queue/messages/${id}`, workersPage]) {
    const page = (await recruiter.get(path)).text();
    expect(page).toContain('Derrière le quai');
    expect(page).not.toMatch(/Arrêt bien reçu|sciatique/);
  }
  expect((await payroll.get(workersPage)).text()).toContain('Arrêt bien reçu');
});

test('a worker made by mistake can be deleted once their account has written', async () => {
  const worker = await server.signUpWorker();
  const { id } = await write(worker, 'Ce dossier n’est pas le mien');
  await agency.call(agencyWorkerRoutes.remove, { params: worker });
  expect(await textsOf(worker)).toEqual([]);
  expect(await agency.call(agencyMessageRoutes.read, { params: { id } })).toMatchObject({
    status: 'open',
  });
});

test('unlinking hides what was said as a worker, and deleting the account erases the rest', async () => {
  const owner = await newOwner(server);
  const asWorker = await owner.record('messages');
  await answer(asWorker, 'Code du portail : 4471');
  await owner.record('pay-queries');

  await agency.call(agencyWorkerRoutes.unlink, { params: owner });
  await write(owner, 'Je cherche une mission');
  expect(await textsOf(owner)).toEqual(['Je cherche une mission']);
  await expect(answer(asWorker, 'Autre chose')).rejects.toMatchObject({ code: 'sender_unlinked' });
  expect(JSON.parse((await exportOf(owner))['data/messages.json'])).toMatchObject([
    { text: 'Bonjour' },
    { text: 'Je cherche une mission' },
  ]);

  await owner.call(privacyRoutes.deleteAccount);
  expect((await everyRow(server.db)).join()).not.toMatch(/portail|Je cherche une mission/);
  const params = { storageKey: asWorker.attachmentKey };
  expect((await agency.fetch(agencyFileRoutes.download, { params })).status).toBe(404);
});
