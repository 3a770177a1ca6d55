import { randomUUID } from 'node:crypto';
import { createAgencyKey } from '@server/agency/keys';
import { contextOf, type Adapters } from '@server/context';
import type { Sms } from '@server/sms/sender';
import { accountRoutes } from '@shared/accounts/routes';
import { agencyWorkerRoutes } from '@shared/workers/routes';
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
  const people = peopleAt(url, site.inbox);
  const ctx = () => contextOf(services);
  const agency = createClient(url, await createAgencyKey(ctx(), 'tests'));

  return {
    ...people,
    url,
    clock,
    texts,
    ctx,
    agency,
    env: site.env,
    db: services.db,
    mails: site.inbox.mails,
    stranger: createClient(url),

    async signUpWorker({ advanceCeilingCents = 30_000, ...details } = {}) {
      const user = await people.signUp(details);
      const workerRef = `W-${randomUUID().slice(0, 8)}`;
      const { id: profileId, email, firstName, lastName } = user.profile;
      const params = { workerRef };
      await agency.call(agencyWorkerRoutes.put, {
        params,
        body: { firstName, lastName, advanceCeilingCents },
      });
      await agency.call(agencyWorkerRoutes.link, { params, body: { profileId, email } });
      return { ...user, workerRef, profile: await user.call(accountRoutes.read) };
    },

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
