import { expect, test } from 'vitest';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { putContract, signContract } from '../../../../dev/fixtures/contracts';
import { newColleague, sendCall } from '../../../../dev/fixtures/desk';
import { workerOnAssignment } from '../../../../dev/fixtures/pay';
import { inboxTitles, newRef, putAssignment } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';
import { settleProposalsJob } from '../../work/proposals/calls';
import { reminderJob } from '../signing/reminders';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const recruiter = await newColleague(server, 'recruiter');
const JOB = { title: 'Cariste', city: 'Corbas', contractType: 'INTERIM' };
const proposalOf = async (worker) => (await worker.call(proposalRoutes.list)).items[0];
const statusesOf = async (workers) =>
  (await Promise.all(workers.map(proposalOf))).map(({ status }) => status);

/** Sent to four workers, of whom the first three accept. */
async function callFor(places: number) {
  const workers = await Promise.all([1, 2, 3, 4].map(() => server.signUpWorker()));
  const ref = newRef('M');
  const sent = await sendCall(recruiter, workers, { ref, places });
  expect(sent.text()).toContain('The proposal has been sent.');
  for (const worker of workers.slice(0, 3))
    await worker.call(proposalRoutes.accept, { params: await proposalOf(worker), body: {} });
  return { ref, workers };
}

test('three confirmations at once fill two places, and the proposal closes for the rest', async () => {
  const { ref, workers } = await callFor(2);
  const pages = await Promise.all(
    workers
      .slice(0, 3)
      .map(async (worker) =>
        recruiter.get(`/desk/queue/proposals/${(await proposalOf(worker)).id}`),
      ),
  );
  const answers = await Promise.all(pages.map((page) => recruiter.submit(page, '/confirm')));

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 409]);
  expect((await statusesOf(workers)).sort()).toEqual([
    'accepted',
    'accepted',
    'cancelled',
    'cancelled',
  ]);
  expect((await recruiter.get(`/desk/proposals/${ref}`)).text()).toContain('2 / 2');
});

test('it also closes when the API takes its last place', async () => {
  const { ref, workers } = await callFor(1);
  await putAssignment(server, workers[0].workerRef, { proposalRef: ref });
  await settleProposalsJob.run(server.ctx(), {});
  expect(await statusesOf(workers)).toEqual(['accepted', 'cancelled', 'cancelled', 'cancelled']);
});

test('what is unsigned after 24 hours gets one reminder, and a double click one more', async () => {
  const { worker, putStatement } = await workerOnAssignment(server);
  await putStatement();
  await putStatement([7], { weekStart: '2027-01-11' });
  const { id } = await putContract(server, worker.workerRef);
  const signer = await server.signUpWorker();
  await signContract(server, signer, (await putContract(server, signer.workerRef)).id);
  const remindersOf = async (user) =>
    (await inboxTitles(user)).filter((title) => title.startsWith('Reminder')).sort();
  const runAt = (now) =>
    Promise.all([1, 2].map(() => reminderJob.run({ ...server.ctx(), now }, {})));

  await runAt('2027-01-12T08:59:00.000Z');
  expect(await remindersOf(worker)).toEqual([]);
  await runAt('2027-01-12T09:01:00.000Z');
  await runAt('2027-01-14T09:01:00.000Z');
  expect(await remindersOf(worker)).toEqual([
    'Reminder: contract to sign',
    'Reminder: statement to sign',
  ]);
  expect(await remindersOf(signer)).toEqual([]);

  await Promise.all([1, 2].map(() => recruiter.post(`/desk/signatures/contracts/${id}/reminder`)));
  expect(await remindersOf(worker)).toHaveLength(3);
});

test('an offer is written, edited and withdrawn, and a refused form keeps what was typed', async () => {
  const offer = { ...JOB, id: 'O-1', description: 'Quai de nuit', salaryMin: '13,50' };
  const held = () => server.agency.call(agencyOfferRoutes.read, { params: offer });
  const refused = await recruiter.post('/desk/new-offer', { ...offer, salaryMin: 'treize' });
  expect(refused.text()).toContain('Enter an amount');
  expect(refused.html).toContain('>Quai de nuit</textarea');

  const page = await recruiter.post('/desk/new-offer', offer);
  await recruiter.post('/desk/offers/O-1', { ...offer, description: 'Quai de jour' });
  expect(await held()).toMatchObject({
    description: 'Quai de jour',
    salaryMinCents: 1350,
    salaryPeriod: 'hour',
    withdrawnAt: null,
  });
  await recruiter.submit(page, '/withdrawal');
  expect((await held()).withdrawnAt).not.toBeNull();
});
