import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { formalityRoutes } from '@shared/pay/formalities/routes';
import { agencyAssignmentRoutes } from '@shared/work/assignments/agencyRoutes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { putVaultItem } from '../../../../dev/fixtures/contracts';
import { newColleague } from '../../../../dev/fixtures/desk';
import { addDocument } from '../../../../dev/fixtures/files';
import { newEmail } from '../../../../dev/fixtures/people';
import { putAssignment } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';
import { dueChangesJob } from '../../identity/accounts/waitingChange';
import { availability } from '../../work/availability/tables';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const { agency } = server;
const [recruiter, payroll, admin] = await Promise.all(
  ['recruiter', 'payroll', 'admin'].map((role) => newColleague(server, role)),
);

test('who is free on a day, with a certificate that is valid on it', async () => {
  const days = { from: '2027-01-20', to: '2027-01-20' };
  async function holder(
    lastName,
    { labels = ['CACES R489 cat. 3'], expiresOn = days.to, checked = true } = {},
  ) {
    const worker = await server.signUpWorker({ firstName: 'Zoé', lastName });
    for (const label of labels) {
      const params = await addDocument(worker, { type: 'certificate', label, expiresOn });
      if (checked)
        await agency.call(agencyDocumentRoutes.decide, { params, body: { status: 'validated' } });
    }
    return worker;
  }
  async function endedOn(lastDay, { workerRef }) {
    await agency.call(agencyAssignmentRoutes.cancel, {
      params: await putAssignment(server, workerRef),
      body: { lastDay },
    });
  }
  await holder('Free', { labels: ['Caces3', 'CACES 3 B'] });
  await endedOn('2027-01-19', await holder('Released'));
  await endedOn('2027-01-20', await holder('OnNotice'));
  await holder('Lapsed', { expiresOn: '2027-01-19' });
  await holder('Unchecked', { checked: false });
  await holder('Other', { labels: ['CACES R389 cat. 1'] });
  await putAssignment(server, (await holder('Working')).workerRef);
  await (await holder('Away')).call(leaveRoutes.request, { body: { type: 'paid', ...days } });
  await server.db
    .insert(availability)
    .values({ workerRef: (await holder('Busy')).workerRef, kind: 'unavailable', ...days });

  const found = async (query) =>
    [
      ...new Set((await recruiter.get(`/desk/workers?${query}`)).text().match(/(?<=Zoé )\w+/g)),
    ].sort();
  expect(await found('day=2027-01-20&certificate=caces+3')).toEqual(['Free', 'Released']);
  expect(await found('day=2027-01-20&q=ZOE')).toEqual([
    'Free',
    'Lapsed',
    'Other',
    'Released',
    'Unchecked',
  ]);
  expect(await found('certificate=soudure')).toEqual([]);
});

test('a new worker is invited at the address on their record, which only an admin changes', async () => {
  const record = { workerRef: 'N/1', email: newEmail(), firstName: 'Inès', lastName: 'Roux' };
  const { path } = await payroll.post('/desk/new-worker', { ...record, advanceCeiling: '150,50' });
  expect((await payroll.post('/desk/new-worker', { ...record, email: newEmail() })).status).toBe(
    409,
  );
  await payroll.submit(await payroll.get(path), path, { email: newEmail(), phone: '0612345678' });
  expect(await agency.call(agencyWorkerRoutes.read, { params: record })).toMatchObject({
    ...record,
    phone: '0612345678',
    advanceCeilingCents: 150_50,
  });

  await recruiter.post(`${path}/invitation`, { email: recruiter.email });
  await server.nextMail(record.email, /vous invite/);
  const { email, firstName, lastName } = record;
  expect((await server.signUp({ email, firstName, lastName })).profile.workerRef).toBe('N/1');
});

test('retracting a payslip says whether it was opened, alone or in an archive', async () => {
  const worker = await server.signUpWorker();
  const [unread, read, archived] = await Promise.all(
    ['2027-01', '2027-01', '2026-12'].map((period) =>
      putVaultItem(server, worker.workerRef, { period }),
    ),
  );
  await (
    await worker.fetch(fileRoutes.download, { params: { storageKey: read.fileKey } })
  ).arrayBuffer();
  await (await worker.fetch(vaultRoutes.archive, { params: { year: '2026' } })).arrayBuffer();
  await payroll.get(`/desk/files/vault/${unread.id}`);

  const retract = async ({ ref }) =>
    (
      await payroll.post(`/desk/workers/${worker.workerRef}/vault/${ref}/retraction`, {
        reason: 'Erreur',
      })
    ).text();
  expect(await retract(unread)).toContain('has not been opened');
  expect(await retract(read)).toContain('was opened on 11 January 2027');
  expect(await retract(archived)).toContain('was opened on');
  expect((await worker.call(vaultRoutes.list)).items).toEqual([]);
});

test('a payslip that went into a landlord’s file counts as opened', async () => {
  const worker = await server.signUpWorker();
  const { ref } = await putVaultItem(server, worker.workerRef);
  await (await worker.fetch(formalityRoutes.landlordFile)).arrayBuffer();
  const page = await payroll.get(`/desk/workers/${worker.workerRef}/vault/${ref}/retraction`);
  expect(page.text()).toContain('was opened on');
});

test('an assignment that is cut short still wants its contract, while it has days left', async () => {
  const { workerRef } = await server.signUpWorker();
  for (const [title, lastDay] of [
    ['Grutier', '2027-01-20'],
    ['Pontier', '2027-01-08'],
  ]) {
    const params = await putAssignment(server, workerRef, { title });
    await agency.call(agencyAssignmentRoutes.cancel, { params, body: { lastDay } });
  }
  const list = (await recruiter.get('/desk/signatures?kind=assignments')).text();
  expect(list).toContain('Grutier');
  expect(list).not.toContain('Pontier');
});

test('an account’s address changes after 72 hours, even if it is signed out meanwhile', async () => {
  const worker = await server.signUpWorker();
  const email = newEmail();
  await admin.post(`/desk/accounts/${worker.profile.id}/email`, { email });
  expect((await server.nextMail(worker.email, /about to change/)).text).toContain(
    'Your agency asked',
  );
  await recruiter.post(`/desk/accounts/${worker.profile.id}/sign-out`);
  await expect(worker.call(accountRoutes.read)).rejects.toMatchObject({ code: 'token_revoked' });

  for (const [now, address] of [
    ['2027-01-14T08:59:00.000Z', worker.email],
    ['2027-01-14T09:00:00.000Z', email],
  ]) {
    await dueChangesJob.run({ ...server.ctx(), now }, {});
    expect((await agency.call(agencyWorkerRoutes.read, { params: worker })).account.email).toBe(
      address,
    );
  }
});

test('an admin unlinks, links, exports and erases an account, and the log says so', async () => {
  const worker = await server.signUpWorker();
  const [record, account] = [
    `/desk/workers/${worker.workerRef}`,
    `/desk/accounts/${worker.profile.id}`,
  ];
  await admin.post(`${record}/unlink`);
  expect((await worker.call(accountRoutes.read)).role).toBe('candidate');
  await admin.submit(await admin.get(`${record}/link?email=${worker.email}`), '/link');
  expect((await worker.call(accountRoutes.read)).role).toBe('worker');

  const request = { requestedOn: '2027-01-08' };
  expect(Object.keys(unzipSync((await admin.post(`${account}/export`, request)).bytes))).toContain(
    'data/profile.json',
  );
  expect((await admin.post(`${account}/erasure`)).status).toBe(400);
  await admin.post(`${account}/erasure`, request);
  expect((await admin.get(account)).status).toBe(404);
  expect((await admin.get(`/desk/log?worker=${worker.workerRef}`)).text()).toContain(
    'Erased an account, on a written request of 8 January 2027',
  );
});
