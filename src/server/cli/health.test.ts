import { expect, test } from 'vitest';
import { addCv } from '../../../dev/fixtures/files';
import { newEmail } from '../../../dev/fixtures/people';
import { serverForSuite } from '../../../test/support/suite';
import { retryJobsNow } from '../platform/jobs/health';
import { noticeMailJob, queueMail } from '../platform/mail/outbox';
import { checkHealth } from './health';

const server = await serverForSuite();
const { name } = noticeMailJob;
const faults = async () =>
  Object.entries(await checkHealth(server.ctx())).flatMap(([part, verdict]) =>
    verdict.faults.map((fault) => `${part}: ${fault}`),
  );

test('a lost file is a fault', async () => {
  const { storageKey } = await addCv(await server.signUp());
  expect(await faults()).toEqual([]);
  await server.ctx().files.remove(storageKey);
  expect(await faults()).toEqual(['files: 1 missing or damaged: "files check" lists them']);
  await server.db.execute('delete from files');
});

test('a job that failed for good is still shown weeks later, and can be tried again', async () => {
  const { queue } = server.ctx();
  const change = (columns: string) =>
    server.db.execute(`update pgboss.job set ${columns} where name = '${name}'`);
  await server.workers.stop(name);
  await queueMail(server.ctx(), { to: newEmail(), subject: 'Notice', text: '' });
  await change(`retry_limit = 0, start_after = now() - interval '1 hour'`);
  expect(await faults()).toEqual([`mail: ${name}: jobs are due, and none is being started`]);

  const [{ id }] = await queue.fetch(name);
  await queue.fail(name, id, { responseCode: 451 });
  await change(`completed_on = now() - interval '3 weeks', keep_until = now() - interval '1 week'`);
  await queue.maintain();
  expect(await faults()).toEqual([`mail: ${name}: 1 failed for good (451)`]);

  expect(await retryJobsNow(server.ctx())).toBe(1);
  await queue.maintain();
  expect(await faults()).toEqual([`mail: ${name}: 1 failing (451)`]);
  expect(await queue.fetch(name)).toMatchObject([{ id }]);
  await queue.complete(name, id);
  expect(await faults()).toEqual([]);
});

test('a schedule that has stopped is a fault', async () => {
  await server.settle();
  await server.workers.stopAll();
  await server.db.execute(`update pgboss.job set singleton_on = singleton_on - interval '1 hour'`);
  expect(await faults()).toEqual([expect.stringMatching(/^jobs: No scheduled job/)]);
});
