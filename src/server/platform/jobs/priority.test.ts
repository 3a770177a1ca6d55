import { asc } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addAlert } from '../../../../dev/fixtures/alerts';
import { publishOffer } from '../../../../dev/fixtures/offers';
import { putProposal } from '../../../../dev/fixtures/workers';
import { serverForSuite } from '../../../../test/support/suite';
import { announceJob } from '../../hiring/alerts/announcing';
import { alertFinds } from '../../hiring/alerts/tables';
import { mailNotificationJob } from '../../identity/notifications/delivery';
import { notifications } from '../../identity/notifications/tables';

const server = await serverForSuite();
const { queue } = server.ctx();

/** Runs a backlog of mail one job at a time, and gives the subjects in the order that they left. */
async function drain(job) {
  const before = server.mails.length;
  let next;
  while (([next] = await queue.fetch(job.name)).length > 0) await job.run(server.ctx(), next.data);
  return server.mails.slice(before).map(({ subject }) => subject);
}

test('the morning’s daily alerts hold up neither an instant alert nor a proposal', async () => {
  server.clock.set('2027-01-02T12:00:00Z');
  const worker = await server.signUpWorker();
  await addAlert(worker, { name: 'Daily', frequency: 'daily' });
  await addAlert(worker, { name: 'Instant', keywords: 'cariste' });
  await publishOffer(server);
  await server.settle();

  await server.workers.stop(announceJob.name);
  await server.workers.stop(mailNotificationJob.name);
  server.clock.set('2027-01-03T07:01:00Z');
  await publishOffer(server, { title: 'Cariste' });
  await expect.poll(() => server.db.$count(alertFinds)).toBe(2);
  await announceJob.run(server.ctx(), {});
  await putProposal(server, worker.workerRef);

  const told = await server.db.select().from(notifications).orderBy(asc(notifications.createdAt));
  const [instant, daily, proposal] = told.map(({ wording }) => wording.en.title);
  expect([instant, daily]).toEqual(['1 new offer for “Instant”', '1 new offer for “Daily”']);
  expect(await drain(mailNotificationJob)).toEqual([proposal, instant, daily]);
});
