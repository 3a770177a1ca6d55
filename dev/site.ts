import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startInbox, type Inbox } from './inbox';
import { createDatabase, databaseUrl, dropDatabase } from './postgres';
import { LOCAL_SETTINGS, type Environment } from './server';

export interface Site {
  inbox: Inbox;
  env: Environment;
  remove(): Promise<void>;
}

/** What a server needs around it: a throw-away database, a file folder and an SMTP inbox. */
export async function prepareSite({
  template,
  dataKey = randomBytes(32).toString('base64'),
}: { template?: string; dataKey?: string } = {}): Promise<Site> {
  const database = `${template ?? 'jalon_site'}_${randomBytes(4).toString('hex')}`;
  await createDatabase(database, template);
  const inbox = await startInbox();
  const filesDir = await mkdtemp(join(tmpdir(), 'jalon-files-'));
  return {
    inbox,
    env: {
      ...LOCAL_SETTINGS,
      PORT: '0',
      PUBLIC_URL: 'https://jalon.example',
      DATABASE_URL: databaseUrl(database),
      DATA_KEY: dataKey,
      SMTP_URL: inbox.url,
      FILES_DIR: filesDir,
    },
    async remove() {
      await inbox.stop();
      await dropDatabase(database);
      await rm(filesDir, { recursive: true, force: true });
    },
  };
}
