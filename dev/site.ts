import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startInbox, type Inbox } from './inbox';
import { createDatabase, databaseUrl, dropDatabase } from './postgres';
import { LOCAL_SETTINGS, type Environment } from './server';

export interface Site {
  inbox: Inbox;
  env: Environment;
  /** For the caller's own files. It goes away with the site. */
  folder: string;
  remove(): Promise<void>;
}

/**
 * What a server needs around it: a throw-away database, a folder and an SMTP inbox. In a test
 * run, the database is a copy of the run's, which is migrated already, unless `start` names no
 * template.
 */
export async function prepareSite(
  start: { template?: string; dataKey?: string } = {
    template: process.env.TEST_TEMPLATE,
    dataKey: process.env.TEST_DATA_KEY,
  },
): Promise<Site> {
  const { template, dataKey } = start;
  const database = `${template ?? 'jalon_site'}_${randomBytes(4).toString('hex')}`;
  await createDatabase(database, template);
  const inbox = await startInbox();
  const folder = await mkdtemp(join(tmpdir(), 'jalon-site-'));
  const filesDir = join(folder, 'files');
  await mkdir(filesDir);
  return {
    inbox,
    folder,
    env: {
      ...LOCAL_SETTINGS,
      PORT: '0',
      PUBLIC_URL: 'https://jalon.example',
      DATABASE_URL: databaseUrl(database),
      DATA_KEY: dataKey ?? randomBytes(32).toString('base64'),
      SMTP_URL: inbox.url,
      FILES_DIR: filesDir,
    },
    async remove() {
      await inbox.stop();
      await dropDatabase(database);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
