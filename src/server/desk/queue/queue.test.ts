import { read, utils } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { shiftDay } from '@shared/time';
import { leaveRoutes } from '@shared/work/leave/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { newColleague } from '../../../../dev/fixtures/desk';
import { addDocument } from '../../../../dev/fixtures/files';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { inboxTitles } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';

let ticks = 0;
const server = await serverForSuite({
  clock: () => new Date(Date.UTC(2027, 0, 11, 9, 0, 0, ticks++)),
});
const [admin, payroll] = [
  await newColleague(server, 'admin'),
  await newColleague(server, 'payroll'),
];

async function workerIn(branchName: string, details = {}) {
  const worker = await server.signUpWorker(details);
  const { firstName, lastName } = worker.profile;
  await server.agency.call(agencyWorkerRoutes.put, {
    params: worker,
    body: { firstName, lastName, branchName },
  });
  return worker;
}

const askAdvance = (worker) => worker.call(advanceRoutes.request, { body: { amountCents: 5000 } });
const idsOn = ({ html }) =>
  [...html.matchAll(/href="\/desk\/queue\/[^/]+\/([\da-f-]+)"/g)].map(([, id]) => id);

test('urgent items come first, then the oldest, page after page, by branch and by kind', async () => {
  const worker = await workerIn('Lille');
  const leave = [];
  for (let index = 0; index < 27; index++) {
    const day = shiftDay('2027-03-01', 2 * index);
    leave.push(
      (await worker.call(leaveRoutes.request, { body: { type: 'paid', from: day, to: day } })).id,
    );
  }
  const document = await addDocument(worker, { type: 'identity' });
  const advance = await askAdvance(worker);
  await askAdvance(await workerIn('Nice'));

  const first = await admin.get('/desk?branch=Lille');
  const second = await admin.get(`/desk?branch=Lille&${/cursor=[\w-]+/.exec(first.html)[0]}`);
  expect([...idsOn(first), ...idsOn(second)]).toEqual([advance.id, ...leave, document.id]);
  expect(first.text()).toContain('Document · 1 Leave · 20+');
  expect(idsOn(await admin.get('/desk?branch=Lille&kind=documents'))).toEqual([document.id]);
});

test('of two colleagues who decide at once, one does, and the other is told who', async () => {
  const worker = await server.signUpWorker();
  const path = `/desk/queue/advances/${(await askAdvance(worker)).id}`;
  const pages = await Promise.all([admin.get(path), payroll.get(path)]);
  const answers = await Promise.all(
    [admin, payroll].map((colleague, index) => colleague.submit(pages[index], '/approved')),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [winner, lost] = answers[0].status === 200 ? [admin, answers[1]] : [payroll, answers[0]];
  expect(lost.text()).toContain(`already been decided by ${winner.email}`);
  expect(await inboxTitles(worker)).toEqual(['Advance approved']);
  const log = (await admin.get(`/desk/log?worker=${worker.workerRef}`)).text();
  expect(log.match(/\S+ Decided\. Advance: “Approve”/g)).toEqual([
    `${winner.email} Decided. Advance: “Approve”`,
  ]);
});

test('what the API has decided leaves the queue, and a page that still shows it changes nothing', async () => {
  const worker = await server.signUpWorker();
  const params = await askAdvance(worker);
  const page = await admin.get(`/desk/queue/advances/${params.id}`);
  expect((await admin.submit(page, '/refuse')).text()).toContain('This field is required.');

  await server.agency.call(agencyAdvanceRoutes.decide, { params, body: { status: 'approved' } });
  expect((await admin.submit(page, '/refuse', { reason: 'Non' })).status).toBe(409);
  expect(idsOn(await admin.get('/desk?kind=advances'))).not.toContain(params.id);
  expect(idsOn(await admin.get('/desk?kind=advances-to-pay'))).toContain(params.id);
});

test('hours that were corrected at the desk survive the old timesheet being sent again', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const days = [{ date: '2027-01-09', minutes: 240 }];
  const { id } = await worker.call(statementRoutes.dispute, {
    params: await putStatement(),
    body: { version: 1, days, comment: 'Samedi' },
  });
  await admin.submit(await admin.get(`/desk/queue/disputes/${id}`), '/correct');

  const statement = await putStatement();
  expect(statement).toMatchObject({ version: 2, status: 'toSign' });
  expect(statement.days.map(({ minutes }) => minutes / 60)).toEqual([8, 8, 8, 8, 7, 4]);
});

test('a second dispute is granted even if it goes back to the hours first sent', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  const params = await putStatement();
  async function grant(version, minutes) {
    const body = { version, days: [{ date: '2027-01-04', minutes }], comment: 'Lundi' };
    await worker.call(statementRoutes.dispute, { params, body });
    await admin.submit(await admin.get(`/desk/queue/disputes/${params.id}`), '/correct');
  }
  await grant(1, 9 * 60);
  await grant(2, 8 * 60);

  expect(await putStatement()).toMatchObject({
    version: 3,
    status: 'toSign',
    dispute: { status: 'corrected' },
    days: params.days,
  });
});

test('bank details that replace others carry a warning', async () => {
  const worker = await workerIn('Pau');
  await addDocument(worker, { type: 'bank' });
  expect((await admin.get('/desk?branch=Pau')).text()).not.toContain('replace earlier ones');
  await addDocument(worker, { type: 'bank' });
  expect((await admin.get('/desk?branch=Pau')).text()).toContain('replace earlier ones');
});

test('what a user wrote stays text, on a page and in a workbook', async () => {
  const name = { firstName: '=1+1', lastName: '"><img src=x>' };
  await askAdvance(await workerIn('Metz', name));
  expect((await admin.get('/desk?branch=Metz')).html).not.toContain('<img');

  const sheet = read((await admin.get('/desk/queue.xlsx?branch=Metz')).bytes).Sheets.Jalon;
  expect(utils.sheet_to_json(sheet)).toMatchObject([
    { Name: '=1+1 "><img src=x>', Request: '€50' },
  ]);
  expect([sheet.B2.t, sheet.B2.f]).toEqual(['s', undefined]);
});
