import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import pg from 'pg';
import type { Environment } from '../dev/server';
import { prepareSite, type Site } from '../dev/site';
import { until } from '../dev/until';
import { scripts } from '../package.json';
import { bundleServer } from './bundleServer';

const run = promisify(execFile);

export interface BuiltServer extends Omit<Site, 'remove'> {
  url: string;
  db: pg.Pool;
  /** Runs `npm run agency`, and gives what it printed. */
  agency(...args: string[]): Promise<string>;
}

/** Fills the database before the server starts. */
export type Seed = (site: Pick<BuiltServer, 'env' | 'inbox'>) => Promise<void>;

/** Builds the release and runs it in its own process, on a throw-away database, during `work`. */
export async function withBuiltServer<T>(
  work: (server: BuiltServer) => Promise<T>,
  seed?: Seed,
  settings?: Environment,
): Promise<T> {
  await bundleServer('dist');
  return withServerIn('.', work, seed, settings);
}

/** The same, for a release that is already built in `cwd`. */
export async function withServerIn<T>(
  cwd: string,
  work: (server: BuiltServer) => Promise<T>,
  seed?: Seed,
  settings?: Environment,
): Promise<T> {
  const site = await prepareSite();
  const { inbox, folder } = site;
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env: Environment = { ...site.env, PORT: String(port), PUBLIC_URL: url, ...settings };
  const options = { cwd, env: { ...process.env, ...env } };
  const agency = async (...args: string[]): Promise<string> =>
    (
      await run(process.execPath, [...nodeArguments(scripts.agency), ...args], {
        ...options,
        maxBuffer: Infinity,
      })
    ).stdout;

  const db = new pg.Pool({ connectionString: env.DATABASE_URL, max: availableParallelism() });
  try {
    await seed?.({ env, inbox });
    const child = spawn(process.execPath, nodeArguments(scripts.start), {
      ...options,
      stdio: 'inherit',
    });
    const exited = once(child, 'exit');
    try {
      await until('the server to start', () => fetch(`${url}/health`).catch(() => null));
      return await work({ url, env, inbox, db, folder, agency });
    } finally {
      child.kill();
      await exited;
    }
  } finally {
    await db.end();
    await site.remove();
  }
}

function nodeArguments(script: string): string[] {
  return script.split(' ').slice(1);
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
