import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createAgencyKey, findAgencyKey } from '@server/identity/keys/keys';
import type { Context } from '@server/platform/context';
import { createKeyring } from '@server/platform/secrets/keyring';
import { API_PORT } from './ports';
import { createDatabase, databaseExists, databaseUrl } from './postgres';
import { LOCAL_SETTINGS, type Environment } from './server';

const DATA_DIR = fileURLToPath(new URL('./.data', import.meta.url));

/**
 * Makes this checkout's key and database on the first run. The database is named after the key, so
 * two checkouts never meet, and deleting `dev/.data` starts afresh.
 */
export async function prepareSettings(
  smtpUrl: string,
  lanAddress: string | null,
): Promise<Environment> {
  const keyFile = join(DATA_DIR, 'key');
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  if (!existsSync(keyFile)) await writeFile(keyFile, randomBytes(32).toString('base64'));
  const dataKey = await readFile(keyFile, 'utf8');

  const database = `jalon_dev_${createKeyring(dataKey).keyId.slice(0, 8)}`;
  if (!(await databaseExists(database))) await createDatabase(database);

  const env = {
    ...LOCAL_SETTINGS,
    ...(lanAddress && { HOST: '0.0.0.0' }),
    PORT: String(API_PORT),
    PUBLIC_URL: `http://${lanAddress ?? 'localhost'}:${API_PORT}`,
    DATABASE_URL: databaseUrl(database),
    SMTP_URL: smtpUrl,
    FILES_DIR: join(DATA_DIR, 'files'),
    DATA_KEY: dataKey,
  };
  const exports = Object.entries(env).map(
    ([name, value]) => `export ${name}='${value.replaceAll("'", `'\\''`)}'\n`,
  );
  await writeFile(join(DATA_DIR, 'settings.sh'), exports.join(''));
  return env;
}

/** The pretend agency's key, which is also there for the developer's own calls. */
export async function keptAgencyKey(ctx: Context): Promise<string> {
  const file = join(DATA_DIR, 'agency-key');
  const kept = existsSync(file) ? await readFile(file, 'utf8') : '';
  if (await findAgencyKey(ctx, kept)) return kept;
  const key = await createAgencyKey(ctx, 'dev console');
  await writeFile(file, key);
  return key;
}
