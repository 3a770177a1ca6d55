import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { createAgencyKey } from '@server/agency/keys';
import { contextOf } from '@server/context';
import type { SmsSender } from '@server/sms/sender';
import { seedDemo, type Stage } from './agency/demo';
import { DESKS } from './agency/desks';
import { createClient } from './client';
import { movableClock } from './clock';
import { buildConsole } from './console';
import { runExpo } from './expo';
import { startInbox, type ReceivedMail } from './inbox';
import { LOGINS, signInByMail } from './logins';
import { API_PORT, CONSOLE_PORT, EXPO_PORT } from './ports';
import { startLocalServer } from './server';
import { prepareSettings } from './settings';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('--lan needs this computer to be on a network.');
  return found.address;
}

async function start(): Promise<void> {
  const lan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ? lanAddress() : null;

  const messages: ReceivedMail[] = [];
  let seeded = false;
  function show(message: ReceivedMail): void {
    if (!seeded) return;
    messages.push(message);
    console.log(
      `\n✉ ${message.to}: ${message.subject}\n${message.text.trim().replace(/^/gm, '  ')}`,
    );
  }
  const sms: SmsSender = {
    send: async (text) => show({ ...text, subject: 'SMS', headers: [], at: new Date() }),
  };
  const inbox = await startInbox({ onMail: show });

  const clock = movableClock();
  const settings = await prepareSettings(inbox.url, lan);
  const server = await startLocalServer(settings, { sms, clock: clock.now });
  const url = `http://127.0.0.1:${API_PORT}`;
  const stage: Stage = {
    clock,
    agency: createClient(url, await createAgencyKey(contextOf(server.services), 'dev console')),
    ctx: () => contextOf(server.services),
    signIn: (email) => signInByMail(url, inbox, email),
    nextCode: inbox.nextCode,
  };

  const expo = runExpo(
    ['start', '--port', String(EXPO_PORT), lan ? '--lan' : '--localhost'],
    ['ignore', 'inherit', 'inherit'],
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  await seedDemo(stage);
  seeded = true;
  await buildConsole(DESKS, stage, messages).listen({ host: '127.0.0.1', port: CONSOLE_PORT });

  console.log(`
Jalon is running. Ctrl-C stops it.

  App          http://localhost:${EXPO_PORT}${lan ? `, or exp://${lan}:${EXPO_PORT} on a phone` : ''}
  Dev console  http://localhost:${CONSOLE_PORT}
  API          http://localhost:${API_PORT}/openapi.json

  Candidate    ${LOGINS.candidate}
  Worker       ${LOGINS.worker}
  Codes arrive here and on the dev console.
`);
}

await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
