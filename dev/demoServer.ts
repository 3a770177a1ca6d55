import { createAgencyKey } from '@server/agency/keys';
import { contextOf, type Context } from '@server/context';
import { accountRoutes } from '@shared/accounts/routes';
import { seedDemo } from './agency/demo';
import type { Person } from './agency/demo/story';
import { createClient } from './client';
import { movableClock } from './clock';
import { LOGINS, signInByMail } from './logins';
import type { Login } from './screens';
import { startLocalServer } from './server';
import { prepareSite } from './site';

export type DemoUser = Person & { token: string };

export interface DemoServer {
  url: string;
  users: Record<Login, DemoUser>;
  stop(): Promise<void>;
}

/** The demo on a throw-away server, with both test logins signed in. */
export async function startDemoServer(): Promise<DemoServer> {
  const { env, inbox, remove } = await prepareSite();
  const clock = movableClock();
  const { http, services, url } = await startLocalServer(env, { clock: clock.now });
  const ctx = (): Context => contextOf(services);

  async function signIn(email: string): Promise<DemoUser> {
    const client = await signInByMail(url, inbox, email);
    return { ...client, token: client.bearer!, profile: await client.call(accountRoutes.read) };
  }

  const agency = createClient(url, await createAgencyKey(ctx(), 'demo'));
  await seedDemo({ agency, ctx, clock, signIn, nextCode: inbox.nextCode });
  return {
    url,
    users: { candidate: await signIn(LOGINS.candidate), worker: await signIn(LOGINS.worker) },
    stop: () => http.close().finally(remove),
  };
}
