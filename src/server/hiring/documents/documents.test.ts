import { beforeEach, expect, test } from 'vitest';
import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { addDocument, uploadFile } from '../../../../dev/fixtures/files';
import type { TestUser } from '../../../../dev/fixtures/people';
import { race } from '../../../../test/support/race';
import { serverForSuite } from '../../../../test/support/suite';
import { expiryJob } from './expiry';

const server = await serverForSuite();
const { agency } = server;
beforeEach(() => server.clock.set('2030-03-01T10:00:00Z'));

const documentsOf = async (user: TestUser) => (await user.call(documentRoutes.list)).items;
const decide = (params: { id: string }, status: 'validated' | 'rejected', reason?: string) =>
  agency.call(agencyDocumentRoutes.decide, { params, body: { status, reason } });
const noticesOf = async (user: TestUser) =>
  (await user.call(notificationRoutes.list)).items
    .map((notice) => notice.wording.en.title)
    .reverse();
const eventsOf = async (user: TestUser) =>
  (await agency.call(agencyEventRoutes.list)).items
    .filter(({ data }) => data.documentId && data.profileId === user.profile.id)
    .map((event) => event.type);

test('the agency reads a document and decides, and the user is told once', async () => {
  const user = await server.signUp();
  const params = await addDocument(user, { type: 'identity' });
  expect(await agency.call(agencyDocumentRoutes.read, { params })).toMatchObject({
    status: 'uploaded',
    owner: { email: user.email },
  });
  expect((await agency.fetch(agencyFileRoutes.download, { params })).status).toBe(200);

  expect(await race(5, () => decide(params, 'validated'))).toEqual({ ok: 5 });
  await expect(decide(params, 'rejected')).rejects.toMatchObject({ field: 'reason' });
  const { updatedAt } = await decide(params, 'rejected', 'Illisible');
  await expect(decide(params, 'validated')).rejects.toMatchObject({ status: 409 });

  expect(await documentsOf(user)).toMatchObject([
    { status: 'rejected', rejectReason: 'Illisible' },
  ]);
  expect(await noticesOf(user)).toEqual([
    'Document validated: Identity',
    'Document rejected: Identity',
  ]);
  const changes = await agency.call(agencyDocumentRoutes.list, {
    query: { updatedSince: updatedAt },
  });
  expect(changes.items.map(({ id }) => id)).toContain(params.id);
});

test('a decision never applies to a newer file than the one that the agency saw', async () => {
  const user = await server.signUp();
  const seen = await addDocument(user, { type: 'identity' });
  const newer = await addDocument(user, { type: 'identity' });

  await expect(decide(seen, 'validated')).rejects.toMatchObject({ status: 404 });
  await expect(user.call(documentRoutes.create, { body: seen })).rejects.toMatchObject({
    code: 'file_removed',
  });
  expect(await documentsOf(user)).toEqual([newer]);
  expect((await agency.fetch(agencyFileRoutes.download, { params: seen })).status).toBe(404);
  expect(await eventsOf(user)).toEqual([
    'document.uploaded',
    'document.replaced',
    'document.uploaded',
  ]);
});

test('one upload makes one document, and a slot holds one, whatever the race', async () => {
  const user = await server.signUp();
  const body = { ...(await uploadFile(user, 'document')), type: 'address' } as const;
  expect(await race(20, () => user.call(documentRoutes.create, { body }))).toEqual({ ok: 20 });
  expect(await eventsOf(user)).toEqual(['document.uploaded']);

  expect(await race(20, () => addDocument(user, { type: 'address' }))).toEqual({ ok: 20 });
  expect(await documentsOf(user)).toHaveLength(1);
});

test('certificates are named, replaced by name, and at most twenty', async () => {
  const user = await server.signUp();
  const add = (label?: string) => addDocument(user, { type: 'certificate', label });
  await expect(add()).rejects.toMatchObject({ code: 'required', field: 'label' });
  await expect(addDocument(user, { type: 'bank', label: 'Second' })).rejects.toMatchObject({
    field: 'label',
  });

  await add('caces r489');
  expect(await race(20, (index) => add(`Habilitation ${index}`))).toEqual({
    ok: 19,
    certificate_limit: 1,
  });
  await add('CACES R489');
  expect(await documentsOf(user)).toHaveLength(20);
});

test('a later expiry date goes back to the agency, and an earlier one does not', async () => {
  const user = await server.signUp();
  const params = await decide(await addDocument(user, { type: 'residencePermit' }), 'validated');
  const statusWith = async (expiresOn: string | null) =>
    (await user.call(documentRoutes.update, { params, body: { expiresOn } })).status;

  expect(await statusWith('2031-01-01')).toBe('validated');
  expect(await statusWith('2030-02-28')).toBe('expired');
  await expect(decide(params, 'validated')).rejects.toMatchObject({ status: 409 });
  expect(await statusWith('2035-01-01')).toBe('uploaded');
});

test('no date lifts a rejection, even once the document has expired', async () => {
  const user = await server.signUp();
  const params = await decide(await addDocument(user, { type: 'identity' }), 'rejected', 'Flou');
  const save = (expiresOn: string | null) =>
    user.call(documentRoutes.update, { params, body: { expiresOn } });
  const rejected = { status: 'rejected', rejectReason: 'Flou' };
  for (const day of ['2031-01-01', '2032-01-01', null]) {
    expect(await save(day)).toMatchObject(rejected);
  }

  await save('2030-01-01');
  await expiryJob.run(server.ctx(), {});
  expect(await save('2033-01-01')).toMatchObject(rejected);
});

test('new bank details are mailed whatever the toggles, and reach the agency as a change', async () => {
  const user = await server.signUp();
  await user.call(notificationRoutes.setToggles, { body: { documents: false, pay: false } });
  async function send() {
    const params = await addDocument(user, { type: 'bank' });
    await server.settle();
    const { subject } = server.mails.findLast(({ to }) => to === user.email)!;
    return { subject, ...(await agency.call(agencyDocumentRoutes.read, { params })) };
  }
  const first = await send();
  const second = await send();
  await user.call(documentRoutes.remove, { params: second });
  const third = await send();

  const change = { changesBankDetails: true, subject: 'Your bank details were changed' };
  expect([first, second, third]).toMatchObject([
    { changesBankDetails: false, subject: 'Your bank details were added' },
    change,
    change,
  ]);
  const { items } = await agency.call(agencyEventRoutes.list);
  expect(items.filter(({ type }) => type === 'bank-details.changed')).toMatchObject([
    { data: { documentId: second.id } },
    { data: { documentId: third.id } },
  ]);
});

test('the user is reminded once, 30 days before, and told once when it has expired', async () => {
  const user = await server.signUp();
  await addDocument(user, { type: 'medicalCheck', expiresOn: '2030-04-01' });
  async function noticesOn(day: string) {
    server.clock.set(`${day}T10:00:00Z`);
    expect(await race(3, () => expiryJob.run(server.ctx(), {}))).toEqual({ ok: 3 });
    return noticesOf(user);
  }
  const reminder = 'Document to renew: Medical check';
  expect(await noticesOn('2030-03-01')).toEqual([]);
  expect(await noticesOn('2030-03-02')).toEqual([reminder]);
  expect(await noticesOn('2030-04-01')).toEqual([reminder]);

  server.clock.set('2030-04-01T22:00:00Z');
  expect(await documentsOf(user)).toMatchObject([{ status: 'expired' }]);
  expect(await noticesOn('2030-04-02')).toEqual([reminder, 'Document expired: Medical check']);
  expect(await eventsOf(user)).toEqual(['document.uploaded', 'document.expired']);
});

test('only its owner changes or deletes a document', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const params = await addDocument(user, { type: 'healthCard' });
  expect(
    (await other.fetch(documentRoutes.update, { params, body: { expiresOn: null } })).status,
  ).toBe(404);
  expect((await other.fetch(documentRoutes.remove, { params })).status).toBe(404);

  await user.call(documentRoutes.remove, { params });
  expect(await eventsOf(user)).toEqual(['document.uploaded', 'document.deleted']);
  await server.settle();
  await expect(server.ctx().files.read(params.storageKey)).rejects.toThrow('ENOENT');
});

test('documents and their files go with the account', async () => {
  const user = await server.signUp();
  await addDocument(user, { type: 'identity' });
  const params = await addDocument(user, { type: 'identity' });
  await user.call(privacyRoutes.deleteAccount);
  await server.settle();
  expect((await agency.fetch(agencyDocumentRoutes.read, { params })).status).toBe(404);
  await expect(server.ctx().files.read(params.storageKey)).rejects.toThrow('ENOENT');
});
