import { expect, test } from 'vitest';
import { SCREEN_PATHS } from '@shared/links';
import { serverForSuite } from '../test/support/suite';
import { seedDemo } from './agency/demo';
import { LOGINS } from './logins';
import { demoScreens } from './screens';

const server = await serverForSuite();

test('every screen that the app declares is in the table, with a way to it', async () => {
  await seedDemo(server);
  const candidate = await server.signIn(LOGINS.candidate);
  const worker = await server.signIn(LOGINS.worker);
  const screens = await demoScreens({ candidate, worker }, 'fr');

  expect(screens.map(({ path }) => path).sort()).toEqual(Object.values(SCREEN_PATHS).sort());
  for (const [index, { link, shows, from }] of screens.entries()) {
    expect(link).toMatch(/^[\w/-]+$/);
    expect(shows).toMatch(/^[^{]+$/);
    expect([null, ...screens.slice(0, index).map(({ name }) => name)]).toContain(from);
  }
}, 180_000);
