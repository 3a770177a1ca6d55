import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { liveRoutes } from '@shared/identity/live/routes';
import { serverForSuite } from '../../test/support/suite';
import { realAdapters } from './adapters';
import { buildServer } from './app';
import { ENDPOINTS } from './domains';
import { signal } from './identity/live/signal';
import { readSettings } from './platform/config/settings';

const server = await serverForSuite();

test('a missing or bad setting is named, and its value is not shown', () => {
  const env = { ...server.env, FILES_DIR: '', DATA_KEY: 'hunter2' };
  expect(() => readSettings(env)).toThrow(
    /^FILES_DIR is not set\nDATA_KEY: must be 32 bytes in base64$/,
  );
});

test('an https address needs the number of proxies, even if it is zero', () => {
  const env = { ...server.env, TRUSTED_PROXIES: '' };
  expect(() => readSettings(env)).toThrow(/^TRUSTED_PROXIES is not set/);
  expect(readSettings({ ...env, TRUSTED_PROXIES: '0' }).TRUSTED_PROXIES).toBe(0);
  expect(readSettings({ ...env, PUBLIC_URL: 'http://localhost' }).TRUSTED_PROXIES).toBe(0);
});

test('another DATA_KEY stops the start', async () => {
  const settings = readSettings({ ...server.env, DATA_KEY: randomBytes(32).toString('base64') });
  await expect(buildServer(realAdapters(settings))).rejects.toThrow('DATA_KEY');
});

test('the server is healthy, and OpenAPI describes every route', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { route } of ENDPOINTS) {
    const operation = paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
    expect(operation.summary).toBe(route.summary);
  }
});

test('a refusal has a code, a field and a message in the caller’s language', async () => {
  const ask = (language) =>
    server.stranger.call(accountRoutes.requestCode, {
      body: { email: '' },
      headers: { 'accept-language': language },
    });
  await expect(ask('en-GB,fr')).rejects.toMatchObject({
    status: 400,
    code: 'required',
    field: 'email',
    message: 'This field is required.',
  });
  await expect(ask('de')).rejects.toMatchObject({ message: 'Ce champ est obligatoire.' });
});

test('a live stream signals on connection and on a change, and ends at sign-out', async () => {
  const user = await server.signUp();
  const stream = (await user.fetch(liveRoutes.stream)).body
    .pipeThrough(new TextDecoderStream())
    .getReader();
  expect((await stream.read()).value).toContain('event: changed');
  await signal(server.ctx(), { profileId: user.profile.id });
  expect((await stream.read()).value).toContain('event: changed');
  await user.call(accountRoutes.signOut);
  expect((await stream.read()).done).toBe(true);
});
