import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { agencyApplicationRoutes } from '@shared/hiring/applications/agencyRoutes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { agencyEventRoutes } from '@shared/identity/events/agencyRoutes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { privacyRoutes } from '@shared/privacy/routes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { addAlert } from '../../../dev/fixtures/alerts';
import { addCv, uploadFile } from '../../../dev/fixtures/files';
import { publishOffer } from '../../../dev/fixtures/offers';
import { putAssignment } from '../../../dev/fixtures/workers';
import { until } from '../../../dev/until';
import { everyRow } from '../../../test/support/rows';
import { serverForSuite } from '../../../test/support/suite';
import { storedAnswers } from '../identity/access/tables';
import { transact } from '../platform/context';
import { queueMail } from '../platform/mail/outbox';
import { outbox } from '../platform/mail/tables';
import { linkAccount } from '../work/workers/linking';
import { deleteAccount } from './deletion';

const server = await serverForSuite();
const headers = { 'idempotency-key': 'one' };

/** Every row of every table, the job queue's included, and the stored answers decrypted. */
async function dumpDatabase() {
  const { db, keyring } = server.ctx();
  const { rows } = await db.execute(sql`select job::text from pgboss.job`);
  const answers = await db.select().from(storedAnswers);
  return [
    ...(await everyRow(db)),
    ...rows.map(({ job }) => job),
    ...answers.map(({ sealed, scope }) => keyring.open(sealed, scope)),
  ].join('\n');
}

const filesOnDisk = async () =>
  (await readdir(server.env.FILES_DIR, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );

test('a deleted account leaves nothing personal in any table, job or event, and no file', async () => {
  const details = { firstName: 'Zéphyrine', lastName: 'Kerbrat', phone: '06 39 98 77 66' };
  const user = await server.signUp(details);
  await user.call(accountRoutes.update, { body: { city: 'Plouzévédé' }, headers });
  await addAlert(user, { name: 'Mon alerte à moi' });
  const offer = await publishOffer(server);
  const cv = await addCv(user, 'Parcours secret.pdf');
  await uploadFile(user, 'document', undefined, 'Jamais joint.pdf');
  const { id } = await user.call(applicationRoutes.create, {
    body: { offerId: offer.id, cvId: cv.id, consent: true, message: 'Libre dès lundi' },
    headers,
  });
  await server.agency.call(agencyApplicationRoutes.decide, {
    params: { id },
    body: { status: 'rejected', reason: 'Licence périmée' },
    headers,
  });
  await server.settle();

  const personal = [
    ...Object.values(details),
    user.email,
    'Plouzévédé',
    'Mon alerte à moi',
    'Parcours secret',
    'Jamais joint',
    'Libre dès lundi',
    'Licence périmée',
  ];
  const traces = (dump) => personal.filter((text) => dump.includes(text));
  expect(traces(await dumpDatabase())).toEqual(personal);
  expect(await filesOnDisk()).not.toEqual([]);

  await user.call(privacyRoutes.deleteAccount, { headers });
  await server.settle();
  expect(traces(await dumpDatabase())).toEqual([]);
  expect(await server.db.$count(outbox)).toBe(0);
  expect(await filesOnDisk()).toEqual([]);
  expect((await user.fetch(accountRoutes.read)).status).toBe(401);
  expect((await server.agency.call(agencyEventRoutes.list)).items.at(-1)).toMatchObject({
    type: 'account.deleted',
    data: { profileId: user.profile.id },
  });
});

test('mail that has not left yet goes with the account', async () => {
  const { email, profile } = await server.signUp();
  await transact(server.ctx(), async (ctx) => {
    await queueMail(ctx, { to: email, subject: 'Late', text: '' });
    await deleteAccount(ctx, profile);
  });
  await server.settle();
  expect(server.mails.filter(({ subject }) => subject === 'Late')).toEqual([]);
});

test.each([
  ['notification_toggles', notificationRoutes.setToggles, { body: { pay: false } }],
  ['saved_offers', savedOfferRoutes.save, { params: { id: 'LATE' } }],
])('a write to %s that a deletion overtakes is refused', async (table, route, input) => {
  await publishOffer(server, { id: 'LATE' });
  const user = await server.signUp();
  const { late } = await transact(server.ctx(), async (ctx) => {
    await deleteAccount(ctx, user.profile);
    const answer = user.fetch(route, input);
    await until('the write to wait', async () => {
      const { rowCount } = await server.db.execute(sql`
        select from pg_stat_activity where datname = current_database()
          and wait_event_type = 'Lock' and query like ${`%${table}%`}`);
      return rowCount;
    });
    return { late: answer };
  });
  expect((await late).status).toBe(404);
});

test('payroll records outlive the account, and come back with a new one', async () => {
  const worker = await server.signUpWorker();
  const { id } = await putAssignment(server, worker.workerRef);
  await worker.call(privacyRoutes.deleteAccount);

  const again = await server.signUp({ email: worker.email });
  expect(again.profile).toMatchObject({ role: 'candidate' });
  await transact(server.ctx(), (ctx) => linkAccount(ctx, worker.workerRef, again.profile.id));
  expect(await again.call(assignmentRoutes.read, { params: { id } })).toMatchObject({ id });
});
