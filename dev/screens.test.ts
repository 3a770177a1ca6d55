import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/support/suite';
import { seedDemo } from './agency/demo';
import { LOGINS } from './logins';
import { demoScreens } from './screens';

const FEATURES = new URL('../mobile/src/screens/', import.meta.url);

const server = await serverForSuite();

/** From the source, since the screens themselves only load in a bundle. */
async function declaredPaths() {
  const files = await readdir(FEATURES, { recursive: true });
  const sources = await Promise.all(
    files
      .filter((file) => /index\.tsx?$/.test(file))
      .map((file) => readFile(new URL(file, FEATURES), 'utf8')),
  );
  return [...sources.join('').matchAll(/\bpath: '(.+?)'/g)].map(([, path]) => path);
}

test('every screen that the app declares is in the table, with a way to it', async () => {
  await seedDemo(server);
  const candidate = await server.signIn(LOGINS.candidate);
  const worker = await server.signIn(LOGINS.worker);
  const screens = await demoScreens({ candidate, worker }, 'fr');

  expect(screens.map(({ path }) => path).sort()).toEqual((await declaredPaths()).sort());
  for (const [index, { link, shows, from }] of screens.entries()) {
    expect(link).toMatch(/^[\w/-]+$/);
    expect(shows).toMatch(/^[^{]+$/);
    expect([null, ...screens.slice(0, index).map(({ name }) => name)]).toContain(from);
  }
}, 180_000);
