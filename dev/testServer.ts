import { reminderJob } from '@server/desk/signing/reminders';
import { heldBranchMailJob } from '@server/identity/branchMail/sending';
import { createAgencyKey } from '@server/identity/keys/keys';
import { contextOf, type Context, type Services } from '@server/platform/context';
import type { Adapters, Sms } from '@server/platform/context/adapters';
import type { Workers } from '@server/platform/jobs/workers';
import { settleProposalsJob } from '@server/work/proposals/calls';
import type { Instant } from '@shared/time';
import { createClient, type Client } from './client';
import { movableClock, type MovableClock } from './clock';
import { peopleAt, type People } from './fixtures/people';
import type { ReceivedMail } from './inbox';
import { jobsDone, startLocalServer, type Environment } from './server';
import { prepareSite, type Site } from './site';

export interface TestServer extends People {
  url: string;
  clock: MovableClock;
  texts: Sms[];
  ctx(): Context;
  agency: Client;
  env: Environment;
  workers: Workers;
  db: Services['db'];
  mails: ReceivedMail[];
  stranger: Client;
  /** Waits until no job is due or running. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

/** A throw-away server in this process, for tests, benchmarks and screenshots. */
export async function startTestServer(
  standIns: Partial<Adapters> = {},
  start: { site?: Site; at?: Instant; settings?: Environment } = {},
): Promise<TestServer> {
  const site = start.site ?? (await prepareSite());
  // A busy machine must not pass for a silent database.
  const env = { ...site.env, DATABASE_TIMEOUT_SECONDS: '60', ...start.settings };
  const clock = movableClock();
  if (start.at) clock.set(start.at);
  const texts: Sms[] = [];
  const sms = { send: async (text: Sms) => void texts.push(text) };
  const { http, services, workers, url } = await startLocalServer(env, {
    clock: clock.now,
    // They run every minute, so they would act in some runs of a test and not in others.
    unscheduled: [heldBranchMailJob, reminderJob, settleProposalsJob].map(({ name }) => name),
    sms,
    ...standIns,
  });
  const ctx = (): Context => contextOf(services);
  const agency = createClient(url, await createAgencyKey(ctx(), 'tests'));

  return {
    ...peopleAt(url, site.inbox, agency),
    url,
    clock,
    texts,
    ctx,
    agency,
    env,
    workers,
    db: services.db,
    mails: site.inbox.mails,
    stranger: createClient(url),
    settle: () => jobsDone(services),

    async stop() {
      const closing = http.close();
      http.server.closeAllConnections();
      await closing;
      await site.remove();
    },
  };
}
