import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import pg from 'pg';
import { createAgencyKey } from '@server/identity/keys/keys';
import { createLog } from '@server/platform/config/log';
import { readSettings } from '@server/platform/config/settings';
import { databaseOn } from '@server/platform/db/client';
import { createQueue } from '@server/platform/jobs/queue';
import { createKeyring } from '@server/platform/secrets/keyring';
import { createClient } from '../../dev/client';
import { peopleAt } from '../../dev/fixtures/people';
import { jobsDone } from '../../dev/server';
import { prepareSite } from '../../dev/site';
import { until } from '../../dev/until';
import { bundleServer } from '../../scripts/bundleServer';
import { startRelay } from './relay';

const START_MS = 120_000;

/**
 * The built server in processes of its own, which a test can kill, logging at debug level.
 * It is driven like a `TestServer`, but keeps the real time. No job runs in the test's process.
 */
export async function startDeployment() {
  // Inside the project, where the bundle finds its packages.
  const dist = `.cache/server-${randomUUID()}`;
  await bundleServer(dist);
  const site = await prepareSite();
  const smtp = await startRelay(site.inbox.url);
  const env = {
    ...site.env,
    SMTP_URL: smtp.url,
    LOG_LEVEL: 'debug',
    DATABASE_TIMEOUT_SECONDS: '60',
  };
  const instances: { child: ChildProcess; closed: Promise<unknown>; log: string }[] = [];

  async function startInstance(port = '0') {
    const child = spawn(process.execPath, ['--enable-source-maps', `${dist}/server.js`], {
      env: { ...process.env, ...env, PORT: port },
    });
    const instance = { child, closed: once(child, 'close'), log: '' };
    instances.push(instance);
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', (chunk) => (instance.log += chunk));
    }
    function address() {
      if (child.exitCode !== null) throw new Error(instance.log);
      return /listening at (http:[^"]+)"/.exec(instance.log)?.[1];
    }
    return {
      url: await until('the server to start', address, START_MS),
      /** Gives the exit code. */
      async kill(signal: NodeJS.Signals) {
        child.kill(signal);
        await instance.closed;
        return child.exitCode;
      },
    };
  }

  const pool = new pg.Pool({
    connectionString: env.DATABASE_URL,
    max: 3,
    options: '-c TimeZone=UTC',
  });
  // Dropping the database may overtake a connection that is closing.
  pool.on('error', () => undefined);
  const services = {
    db: databaseOn(pool),
    queue: createQueue(pool, createLog('error'), []).queue,
    keyring: createKeyring(env.DATA_KEY),
    settings: readSettings(env),
  };
  const ctx = () => ({ ...services, now: new Date().toISOString() });
  const log = () => instances.map((instance) => instance.log).join('');

  let main = await startInstance();
  const { url } = main;
  const agency = createClient(url, await createAgencyKey(ctx(), 'tests'));

  return {
    ...peopleAt(url, site.inbox, agency),
    url,
    env,
    ctx,
    smtp,
    agency,
    log,
    startInstance,
    db: services.db,
    mails: site.inbox.mails,
    clock: { now: () => new Date() },
    stranger: createClient(url),
    settle: () => jobsDone(services),
    kill: () => main.kill('SIGKILL'),
    restart: async () => void (main = await startInstance(new URL(url).port)),

    /** The lines that hold a token, a key, an e-mail address, a mailed code or one of `others`. */
    secretsInLog(...others: (string | number)[]) {
      const codes = site.inbox.mails.flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []);
      const secret = new RegExp(`ja[tk]_|@exemple|\\b(${[...codes, ...others].join('|')})\\b`);
      return log()
        .split('\n')
        .filter((line) => secret.test(line));
    },

    async stop() {
      for (const { child } of instances) child.kill('SIGKILL');
      await Promise.all([...instances.map(({ closed }) => closed), pool.end()]);
      smtp.takeAway();
      await Promise.all([site.remove(), rm(dist, { recursive: true })]);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
