import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { addStaff } from '@server/identity/staff/staff';
import { contextOf } from '@server/platform/context';
import type { SmsSender } from '@server/platform/context/adapters';
import { STAFF_ROLES } from '@shared/identity/staff/role';
import { MINUTE_MS } from '@shared/time';
import { PAYROLL_RUNS } from './agency/payrollRuns';
import type { RunTools } from './agency/payrollRuns/run';
import { createClient } from './client';
import { buildConsole } from './console';
import { runExpo } from './expo';
import { startInbox, type ReceivedMail } from './inbox';
import { LOGINS, STAFF_LOGINS } from './logins';
import { API_PORT, CONSOLE_PORT, EXPO_PORT } from './ports';
import { seedDatabase } from './seed';
import { startLocalServer } from './server';
import { keptAgencyKey, prepareSettings } from './settings';
import { until } from './until';

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('--lan needs this computer to be on a network.');
  return found.address;
}

async function start(): Promise<void> {
  const lan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan ? lanAddress() : null;

  const messages: ReceivedMail[] = [];
  function show(message: ReceivedMail): void {
    messages.push(message);
    console.log(
      `\n✉ ${message.to}: ${message.subject}\n${message.text.trim().replace(/^/gm, '  ')}`,
    );
  }
  const sms: SmsSender = {
    send: async (text) => show({ ...text, subject: 'SMS', headers: [], at: new Date() }),
  };
  const inbox = await startInbox({ onMail: show });

  const settings = await prepareSettings(inbox.url, lan);
  console.log('Preparing the demo data…');
  await seedDatabase(settings);

  const { services } = await startLocalServer(settings, { sms });
  for (const role of STAFF_ROLES)
    await addStaff(contextOf(services), { email: STAFF_LOGINS[role], role });
  const tools: RunTools = {
    agency: createClient(`http://127.0.0.1:${API_PORT}`, await keptAgencyKey(contextOf(services))),
    ctx: () => contextOf(services),
  };
  await buildConsole(PAYROLL_RUNS, tools, messages).listen({
    host: '127.0.0.1',
    port: CONSOLE_PORT,
  });

  const expo = runExpo(
    ['start', '--port', String(EXPO_PORT), lan ? '--lan' : '--localhost'],
    ['ignore', 'inherit', 'inherit'],
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  const status = `http://localhost:${EXPO_PORT}/status`;
  await until('Expo', () => fetch(status).catch(() => null), 5 * MINUTE_MS);

  console.log(`
Jalon is running. Ctrl-C stops it.

  App          http://localhost:${EXPO_PORT}${lan ? `, or exp://${lan}:${EXPO_PORT} on a phone` : ''}
  Desk         http://localhost:${API_PORT}/desk
  Dev console  http://localhost:${CONSOLE_PORT}
  API          http://localhost:${API_PORT}/openapi.json

  Candidate    ${LOGINS.candidate}
  Worker       ${LOGINS.worker}
  Staff        ${STAFF_LOGINS.admin} (admin), ${STAFF_LOGINS.payroll}, ${STAFF_LOGINS.recruiter}
  Codes arrive here and on the dev console.
`);
}

await start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
