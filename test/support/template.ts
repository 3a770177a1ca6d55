import { randomBytes } from 'node:crypto';
import { realAdapters } from '@server/adapters';
import { readSettings } from '@server/platform/config/settings';
import { openServices } from '@server/services';
import { createDatabase, databaseUrl, dropDatabase } from '../../dev/postgres';
import { LOCAL_SETTINGS } from '../../dev/server';

function testSettings(database: string) {
  return {
    ...LOCAL_SETTINGS,
    DATABASE_URL: databaseUrl(database),
    DATA_KEY: process.env.TEST_DATA_KEY!,
    PORT: '0',
    PUBLIC_URL: 'https://jalon.example',
  };
}

/** Migrates one database for the whole run. Each test server gets a copy of it. */
export default async function createTemplate() {
  const name = `jalon_test_${randomBytes(4).toString('hex')}`;
  process.env.TEST_TEMPLATE = name;
  process.env.TEST_DATA_KEY = randomBytes(32).toString('base64');
  await createDatabase(name);
  const unused = { SMTP_URL: 'smtp://127.0.0.1', FILES_DIR: '.cache/unused' };
  const services = await openServices(
    realAdapters(readSettings({ ...testSettings(name), ...unused })),
  );
  await services.close();
  return () => dropDatabase(name);
}
