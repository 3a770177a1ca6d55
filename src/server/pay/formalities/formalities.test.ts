import { beforeEach, expect, test } from 'vitest';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import { monthRange } from '@shared/time';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { putContract, putVaultItem, signContract } from '../../../../dev/fixtures/contracts';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { pdfPages } from '../../../../test/support/pdfText';
import { serverForSuite } from '../../../../test/support/suite';
import { reminderJob } from './reminder';

const server = await serverForSuite();
beforeEach(() => server.clock.set('2027-01-12T09:00:00Z'));

function periodOf(month: string) {
  const { from: periodFrom, to: periodTo } = monthRange(month);
  return { ref: month, periodFrom, periodTo, paidOn: periodTo };
}

test('the landlord’s file has the last three months’ payslips and the current signed contract', async () => {
  const { worker } = await workerOnAssignment(server);
  const { workerRef } = worker;
  const file = () => worker.fetch(formalityRoutes.landlordFile);
  expect((await file()).status).toBe(404);

  for (const period of ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01'])
    await putVaultItem(server, workerRef, { ref: period, period });
  await server.agency.call(agencyVaultRoutes.retract, {
    params: { workerRef, ref: '2027-01' },
    body: { reason: 'Erreur' },
  });
  await putContract(server, workerRef, { ref: 'unsigned', assignmentRef: 'A' });
  const { id } = await putContract(server, workerRef, { ref: 'signed', assignmentRef: 'A' });
  await signContract(server, worker, id);

  const payslips = ['Document 2026-12', 'Document 2026-11', 'Document 2026-10'];
  expect(await pdfPages(await file())).toEqual([...payslips, 'Document signed']);
  server.clock.set('2027-02-01T09:00:00Z');
  expect(await pdfPages(await file())).toEqual(payslips);
});

test('a month’s net social adds its salaries up, and is not given in part', async () => {
  const { worker, putSalary } = await workerOnAssignment(server);
  for (const month of ['2026-09', '2026-10', '2026-11', '2026-12'])
    await putSalary({ ...periodOf(month), netSocialCents: 50_000 });
  await putSalary({ ...periodOf('2026-12'), ref: 'second', netSocialCents: 1234 });
  await putSalary({ ...periodOf('2026-11'), ref: 'without' });

  expect((await worker.call(formalityRoutes.read)).netSocial).toEqual([
    { period: '2026-12', paidOn: '2026-12-31', cents: 51_234 },
    { period: '2026-11', paidOn: '2026-11-30', cents: null },
    { period: '2026-10', paidOn: '2026-10-31', cents: 50_000 },
  ]);
});

test('each hour counts once towards a right, stated or only paid, within that right’s months', async () => {
  const { worker, putStatement, putSalary } = await workerOnAssignment(server);
  await putStatement();
  await putSalary();
  for (const month of ['2024-10', '2025-10', '2026-10'])
    await putSalary({ ...periodOf(month), minutes: 100 * 60, grossCents: 130_000 });

  expect((await worker.call(formalityRoutes.read)).rights).toEqual({
    healthCover: { minutes: 139 * 60, byContract: false },
    unemployment: { minutes: 239 * 60, days: 5 },
  });
});

test('of a week that a right’s months cut, only the later days count', async () => {
  server.clock.set('2028-01-06T09:00:00Z');
  const { worker, putStatement } = await workerOnAssignment(server);
  await putStatement();
  expect((await worker.call(formalityRoutes.read)).rights.healthCover.minutes).toBe(15 * 60);
});

test.each([
  [{ endAt: '2027-04-03' }, false],
  [{ endAt: '2027-04-04' }, true],
  [{ contractType: 'CDI_INT' }, true],
] as const)('a contract with %j gives health cover at once: %s', async (terms, byContract) => {
  const { worker } = await workerOnAssignment(server, terms);
  expect((await worker.call(formalityRoutes.read)).rights.healthCover).toMatchObject({
    byContract,
  });
});

test('whoever asked is reminded once when the declaration opens, with their hours elsewhere', async () => {
  const [worker, other] = [await server.signUpWorker(), await server.signUpWorker()];
  async function remindersOn(day: string, user = worker) {
    server.clock.set(`${day}T09:00:00Z`);
    await Promise.all([1, 2].map(() => reminderJob.run(server.ctx(), {})));
    return (await user.call(notificationRoutes.list)).items.map(({ wording }) => wording.en.body);
  }
  await worker.call(formalityRoutes.setReminder, { body: { wanted: true } });
  await worker.call(diaryRoutes.put, {
    params: { date: '2027-01-09' },
    body: { start: '08:00', end: '12:00', otherEmployer: true },
  });

  expect(await remindersOn('2027-01-27')).toEqual([]);
  expect(await remindersOn('2027-01-28')).toEqual([
    expect.stringMatching(/January 2027.*15 February.*4\sh/),
  ]);
  expect(await remindersOn('2027-02-25')).toHaveLength(1);
  expect(await remindersOn('2027-02-26')).toHaveLength(2);
  await worker.call(formalityRoutes.setReminder, { body: { wanted: false } });
  expect(await remindersOn('2027-03-28')).toHaveLength(2);
  expect(await remindersOn('2027-03-28', other)).toEqual([]);
});
