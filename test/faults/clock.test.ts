import { expect, onTestFinished, test, vi } from 'vitest';
import { JOBS } from '@server/domains';
import { queueDueJobs } from '@server/platform/jobs/schedule';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS } from '@shared/time';
import { createClient } from '../../dev/client';
import { startLocalServer } from '../../dev/server';
import { contextOf } from '@server/platform/context';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();
const user = await server.signUp();
await server.workers.stopAll();

/** An instance on a machine whose clock is off by `ms`. */
async function startSkewed(ms: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
  const origin = performance.timeOrigin + ms;
  const stopwatch = vi.spyOn(performance, 'timeOrigin', 'get').mockReturnValue(origin);
  const skewed = await startLocalServer(server.env, {});
  onTestFinished(async () => {
    await skewed.http.close();
    stopwatch.mockRestore();
    vi.useRealTimers();
  });
  return skewed;
}

const scheduledRuns = async () =>
  (
    await server.db.execute(`
      select state, singleton_on as minute from pgboss.job where name = 'announce-alerts'`)
  ).rows;

test.each([-70_000, -DAY_MS, DAY_MS])(
  'on a machine whose clock is off by %i ms, a scheduled job runs, once a minute',
  async (ms) => {
    await server.db.execute('delete from pgboss.job');
    const { services } = await startSkewed(ms);
    await expect
      .poll(scheduledRuns)
      .toContainEqual(expect.objectContaining({ state: 'completed' }));

    await queueDueJobs(services, JOBS);
    const minutes = (await scheduledRuns()).map(({ minute }) => minute);
    expect(minutes).toEqual([...new Set(minutes)]);
  },
);

test('on a machine whose clock is a year ahead, a token is neither swept nor refused', async () => {
  const { services, url } = await startSkewed(365 * DAY_MS);
  for (const job of JOBS) if (job.name.startsWith('sweep-')) await job.run(contextOf(services), {});
  await expect(createClient(url, user.token).call(accountRoutes.read)).resolves.toMatchObject({
    email: user.email,
  });
});
