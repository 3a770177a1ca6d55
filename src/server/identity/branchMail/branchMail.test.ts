import { expect, onTestFinished, test } from 'vitest';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { addDocument, uploadFile } from '../../../../dev/fixtures/files';
import { newEmail } from '../../../../dev/fixtures/people';
import { serverForSuite } from '../../../../test/support/suite';
import { addStaff } from '../staff/staff';
import { heldBranchMailJob } from './sending';

const server = await serverForSuite();

async function mailsTo(address: string) {
  await server.settle();
  return server.mails.filter(({ to }) => to === address);
}

async function newBranch() {
  server.clock.set('2027-01-11T09:00:00Z');
  const worker = await server.signUpWorker();
  const body = { firstName: 'Karim', lastName: 'Benali', branchEmail: newEmail() };
  await server.agency.call(agencyWorkerRoutes.put, { params: worker, body });
  return { worker, mails: () => mailsTo(body.branchEmail) };
}

test('with no staff, a candidate’s request goes to the agency without a link', async () => {
  await addDocument(await server.signUp(), { type: 'identity' });
  const [mail] = await mailsTo(server.env.AGENCY_EMAIL);
  expect(mail.text).toContain('Camille Durand (document à vérifier)');
  expect(mail.text).not.toContain('http');
});

test('the first goes at once, and the next ones together after 15 minutes, with no amount or illness', async () => {
  await addStaff(server.ctx(), { email: newEmail(), role: 'admin' });
  const { worker, mails } = await newBranch();
  await addDocument(worker, { type: 'medicalCheck' });
  expect(await mails()).toHaveLength(1);

  const { storageKey: attachmentKey } = await uploadFile(worker, 'leave');
  await worker.call(advanceRoutes.request, { body: { amountCents: 123_00 } });
  await worker.call(leaveRoutes.request, {
    body: { type: 'sick', from: '2027-01-11', to: '2027-01-12', attachmentKey },
  });
  for (const [time, count] of [
    ['09:14', 1],
    ['09:17', 2],
    ['09:40', 2],
  ]) {
    server.clock.set(`2027-01-11T${time}:00Z`);
    await Promise.all([1, 2].map(() => heldBranchMailJob.run(server.ctx(), {})));
    expect(await mails()).toHaveLength(count);
  }

  const [first, second] = await mails();
  expect(second.text).toContain(
    '- Karim Benali (demande d’acompte)\n- Karim Benali (demande d’absence)',
  );
  expect(second.text).toContain('https://jalon.example/desk');
  expect(first.text + second.text).not.toMatch(/123|€|malad|sick|m[eé]dical/i);
});

test('an agency can turn it off', async () => {
  const { settings } = server.ctx();
  settings.BRANCH_MAIL = 'off';
  onTestFinished(() => void (settings.BRANCH_MAIL = 'on'));
  const { worker, mails } = await newBranch();
  await addDocument(worker, { type: 'identity' });
  expect(await mails()).toEqual([]);
});
