import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { realAdapters } from '@server/adapters';
import { readSettings } from '@server/platform/config/settings';
import { openServices } from '@server/services';
import type { KeptRelease } from '../../dev/kept';
import { prepareSite } from '../../dev/site';
import { startTestServer } from '../../dev/testServer';

const ROOT = new URL('./formats/', import.meta.url);

/** The stored formats that have been released, each as `npm run keep-release` wrote it. */
export const FORMATS = readdirSync(ROOT);

const read = (format: string, name: string) => readFileSync(new URL(`${format}/${name}`, ROOT));

export const releaseOf = (format: string): KeptRelease =>
  JSON.parse(read(format, 'release.json').toString());

export const phoneOf = (format: string) => JSON.parse(read(format, 'phone.json').toString());

async function rowsByTable(db: pg.Client) {
  const tables = await db.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rows: Record<string, object[]> = {};
  for (const { tablename } of tables.rows) {
    rows[tablename] = (await db.query(`select * from public."${tablename}"`)).rows;
  }
  return rows;
}

/** Starts today's server on what a release left, at the moment when that one stopped. */
export async function upgradeFrom(format: string) {
  const { dataKey, at } = releaseOf(format);
  const site = await prepareSite({ dataKey });
  await cp(new URL(`${format}/files`, ROOT), site.env.FILES_DIR, { recursive: true });

  const db = new pg.Client(site.env.DATABASE_URL);
  await db.connect();
  try {
    await db.query(gunzipSync(read(format, 'database.sql.gz')).toString());
    // The queue goes by the database's clock, which a test cannot move.
    await db.query(`update pgboss.job set start_after = now(), keep_until = now() + '1 day'`);
    const before = await rowsByTable(db);
    // The first half of a start, so that the rows are read before any waiting job changes them.
    const adapters = { ...realAdapters(readSettings(site.env)), clock: () => new Date(at) };
    await (await openServices(adapters)).close();
    const after = await rowsByTable(db);
    return { before, after, server: await startTestServer({}, { site, at }) };
  } finally {
    await db.end();
  }
}
