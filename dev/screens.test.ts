import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/support/suite';
import { seedDemo } from './agency/demo';
import { LOGINS } from './logins';
import { demoScreens } from './screens';

const server = await serverForSuite();

async function sourceOf(folder: string, name: RegExp) {
  const root = new URL(`../${folder}/`, import.meta.url);
  const files = (await readdir(root, { recursive: true })).filter((file) => name.test(file));
  return (await Promise.all(files.map((file) => readFile(new URL(file, root), 'utf8')))).join('');
}

/** From the source, since the screens themselves only load in a bundle. */
async function declaredPaths() {
  const source = await sourceOf('mobile/src/screens', /index\.tsx?$/);
  return [...source.matchAll(/\bpath: '(.+?)'/g)].map(([, path]) => path);
}

test('every link that the server sends opens a screen', async () => {
  const source = await sourceOf('src/server', /(?<!\.test)\.ts$/);
  const links = [...source.matchAll(/(?:\blink:|appLinkUrl\(ctx,) ['`](.+?)['`]/g)].map(
    ([, link]) => link!.replace(/\$\{.+?\}/, ':id'),
  );
  const paths = await declaredPaths();

  expect(links).toEqual(expect.arrayContaining(['vault', 'contracts/:id', 'sign-in']));
  expect(links.filter((link) => !paths.includes(link))).toEqual([]);
});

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
