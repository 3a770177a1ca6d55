import { createAgencyKey } from '@server/agency/keys';
import { contextOf, type Adapters } from '@server/context';
import type { Sms } from '@server/sms/sender';
import { createClient } from '../../dev/client';
import { movableClock } from '../../dev/clock';
import { jobsDone, startLocalServer } from '../../dev/server';
import { peopleAt } from './people';
import { createSite } from './site';

export async function startTestServer(standIns: Partial<Adapters> = {}) {
  const site = await createSite();
  const clock = movableClock();
  const texts: Sms[] = [];
  const sms = { send: async (text: Sms) => void texts.push(text) };
  const { http, services, url } = await startLocalServer(site.env, {
    clock: clock.now,
    sms,
    ...standIns,
  });
  const ctx = () => contextOf(services);
  const agency = createClient(url, await createAgencyKey(ctx(), 'tests'));

  return {
    ...peopleAt(url, site.inbox, agency),
    url,
    clock,
    texts,
    ctx,
    agency,
    env: site.env,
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

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
