import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startInbox } from '../../dev/inbox';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { testSettings } from './template';

/** What a server needs around it: a throw-away database, a file folder and an SMTP inbox. */
export async function createSite() {
  const template = process.env.TEST_TEMPLATE!;
  const database = `${template}_${randomBytes(4).toString('hex')}`;
  await createDatabase(database, template);
  const inbox = await startInbox();
  const filesDir = await mkdtemp(join(tmpdir(), 'jalon-files-'));
  return {
    inbox,
    env: { ...testSettings(database), SMTP_URL: inbox.url, FILES_DIR: filesDir },
    async remove() {
      await inbox.stop();
      await dropDatabase(database);
      await rm(filesDir, { recursive: true, force: true });
    },
  };
}
