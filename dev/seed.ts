import { contextOf } from '@server/platform/context';
import { seedDemo } from './agency/demo';
import { createClient } from './client';
import { movableClock } from './clock';
import { startInbox } from './inbox';
import { signInByMail } from './logins';
import { LOCAL_SETTINGS, startLocalServer, type Environment } from './server';
import { keptAgencyKey } from './settings';

/** Seeds through a server of its own, so that no app meets a clock set in the past. */
export async function seedDatabase(settings: Environment): Promise<void> {
  const inbox = await startInbox();
  const clock = movableClock();
  const { http, services, url } = await startLocalServer(
    { ...settings, ...LOCAL_SETTINGS, PORT: '0', SMTP_URL: inbox.url },
    { clock: clock.now },
  );
  await seedDemo({
    clock,
    agency: createClient(url, await keptAgencyKey(contextOf(services))),
    ctx: () => contextOf(services),
    signIn: (email) => signInByMail(url, inbox, email),
    nextCode: inbox.nextCode,
  });
  await http.close();
  await inbox.stop();
}
