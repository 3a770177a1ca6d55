import { afterEach, expect, test } from 'vitest';
import { legalRoutes } from '@shared/identity/accounts/legalRoutes';
import { serverForSuite } from '../../../test/support/suite';

const server = await serverForSuite();
const { settings } = server.ctx();
const usual = { ...settings, PRIVACY_URL: undefined };
afterEach(() => void Object.assign(settings, usual));

const get = (path, language = 'fr') =>
  fetch(server.url + path, { headers: { 'accept-language': language }, redirect: 'manual' });
const textOf = async (path, language?) => (await get(path, language)).text();

test.each(Object.values(legalRoutes))(
  '$path is the agency’s, in both languages',
  async ({ path }) => {
    settings.AGENCY_NAME = 'Dupont & <Fils>';
    for (const language of ['fr', 'en']) {
      const page = await textOf(path, language);
      expect(page).toContain(`<html lang="${language}">`);
      expect(page).toContain('Dupont &amp; &lt;Fils&gt;');
      expect(page).toContain(settings.AGENCY_EMAIL);
      expect(await textOf(`${path}?language=${language}`, 'de')).toBe(page);
    }
  },
);

test.each(Object.values(legalRoutes))(
  '$path needs none of the optional settings',
  async ({ path }) => {
    for (const name of Object.keys(settings)) if (name.startsWith('AGENCY_')) delete settings[name];
    const page = await textOf(path);
    expect(page).toContain(settings.SUPPORT_EMAIL);
    expect(page).not.toMatch(/undefined|null|NaN/);
  },
);

test('the policy gives the lengths of time that are in force', async () => {
  expect(await textOf('/privacy', 'en')).toMatch(/2 years\..*30 days later.*5 years from the end/s);
  settings.HEALTH_RETENTION_YEARS = 1;
  expect(await textOf('/privacy')).toMatch(/1\san après la fin/);
});

test('an account can be deleted with the app or without it', async () => {
  const page = await textOf('/delete-account');
  expect(page).toContain('href="jalon://delete-account"');
  expect(page).toContain(`href="mailto:${settings.AGENCY_EMAIL}?subject=`);
});

test('the agency’s own page takes the place of one of Jalon’s', async () => {
  settings.PRIVACY_URL = 'https://agence.example/confidentialité';
  const { status, headers } = await get('/privacy');
  expect([status, headers.get('location')]).toEqual([
    302,
    'https://agence.example/confidentialit%C3%A9',
  ]);
  expect((await get('/legal')).status).toBe(200);
});

test('the policy says that an export made by the agency shows it the diary', async () => {
  expect(await textOf('/privacy', 'en')).toMatch(/hours diary[^.]*unless you ask it in writing/);
});
