import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { formatFor } from '@shared/format';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { homeRoutes } from '@shared/home/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { DAY_MS, DEFAULT_TIME_ZONE } from '@shared/time';
import { assignmentStage } from '@shared/work/assignments/schedule';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { agencyProposalRoutes } from '@shared/work/proposals/agencyRoutes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { pdfPages } from '../../../test/support/pdfText';
import { everyItem, type Client } from '../../client';
import { LOGINS } from '../../logins';
import { startTestServer, type TestServer } from '../../testServer';
import { seedDemo } from '.';

async function serverAt(now: string) {
  const server = await startTestServer();
  onTestFinished(server.stop);
  server.clock.set(now);
  return server;
}

async function expectDemo(server: TestServer) {
  expect(server.mails.filter(({ subject }) => /paie|relevé|contrat/i.test(subject))).toEqual([]);
  const karim = await server.signIn(LOGINS.worker);
  const camille = await server.signIn(LOGINS.candidate);

  const { chores } = await karim.call(homeRoutes.read);
  expect(chores.map(({ kind, count }) => `${count} ${kind}`).sort()).toEqual([
    '1 allowance',
    '1 contract',
    '1 proposal',
    '1 shortfall',
    '1 statement',
  ]);
  const ahead = await karim.call(assignmentRoutes.list, { query: { when: 'ahead' } });
  expect(
    ahead.items.map((one) => assignmentStage(one, DEFAULT_TIME_ZONE, server.ctx().now)),
  ).toEqual(['current', 'upcoming']);
  const weeks = await everyItem(karim, statementRoutes.list);
  expect(weeks[0]!.differences).toMatchObject([{ statedMinutes: 480, notedMinutes: 570 }]);
  expect(weeks.flatMap(({ differences }) => differences)).toHaveLength(1);
  expect(await everyItem(karim, advanceRoutes.list)).toHaveLength(8);

  const salaries = await everyItem(karim, salaryRoutes.list);
  expect(salaries.length).toBeGreaterThanOrEqual(12);
  expect(salaries.filter(({ check }) => check?.verdict !== 'right')).toMatchObject([
    { check: { verdict: 'short', missing: { grossCents: 0, ifmCents: 0, iccpCents: 0 } } },
  ]);
  const days = weeks.flatMap((week) => week.days);
  expect(days.some((day) => day.nightMinutes) && days.some((day) => day.holidayMinutes)).toBe(true);
  expect(salaries.some(({ expensesCents }) => expensesCents > 0)).toBe(true);
  expect(
    (await everyItem(karim, assignmentRoutes.list)).filter(({ renews }) => renews),
  ).toHaveLength(1);
  for (const { period, unstatedMinutes, createdAt, paidOn, ...paid } of salaries) {
    expect([period, unstatedMinutes]).toEqual([period, 0]);
    expect(createdAt.slice(0, 7)).toBe(paidOn.slice(0, 7));
    const { items } = await karim.call(vaultRoutes.list, { query: { period, kind: 'payslip' } });
    const params = { storageKey: items[0]!.fileKey };
    const [text] = await pdfPages(await karim.fetch(fileRoutes.download, { params }));
    for (const cents of [paid.grossCents, paid.netCents]) {
      expect(text).toContain(formatFor('fr').exactMoney(cents).replace(/\s/g, ' '));
    }
  }

  const statuses = ({ items }: { items: { status: string }[] }) => items.map((one) => one.status);
  expect(statuses(await camille.call(applicationRoutes.list))).toEqual([
    'sent',
    'viewed',
    'interview',
    'rejected',
  ]);
  expect(new Set(statuses(await camille.call(documentRoutes.list))).size).toBe(4);
  for (const person of [karim, camille]) {
    expect((await person.call(notificationRoutes.unread)).count).toBeOneOf([1, 2, 3, 4, 5, 6]);
  }
}

function contents({ db }: TestServer) {
  const tables = ['profiles', 'workers', 'offers', 'files', 'advances', 'proposals', 'vault_items'];
  return Promise.all(
    tables.map(async (table) => {
      const { rows } = await db.execute(sql`
        select md5(string_agg(one::text, '' order by one::text)) from ${sql.identifier(table)} one`);
      return [table, rows];
    }),
  );
}

test('the demo is coherent, and a second seed changes nothing, even for a deleted account', async () => {
  const server = await serverAt('2029-12-30T23:10:00.000Z');
  await seedDemo(server);
  await expectDemo(server);

  await (await server.signIn(LOGINS.candidate)).call(privacyRoutes.deleteAccount);
  await server.settle();
  const before = await contents(server);
  await seedDemo(server);
  expect(await contents(server)).toEqual(before);
}, 180_000);

test('a seed that was interrupted is finished on the next day, with nothing done twice', async () => {
  const server = await serverAt('2028-05-13T15:00:00.000Z');
  let proposals = 0;
  const call: Client['call'] = (route, input) =>
    Object.is(route, agencyProposalRoutes.put) && ++proposals === 9
      ? Promise.reject(new Error('Interrupted'))
      : server.agency.call(route, input);
  await expect(seedDemo({ ...server, agency: { ...server.agency, call } })).rejects.toThrow(
    'Interrupted',
  );

  server.clock.advance(DAY_MS);
  await seedDemo(server);
  await expectDemo(server);
}, 180_000);
