import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const SETTINGS = {
  API_URL: 'https://jalon.example/',
  APP_ID: 'example.agence.jalon',
  APP_SCHEME: 'agence',
  BUILD_NUMBER: '12',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

async function ask(command: string, settings: object = SETTINGS) {
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' };
  const args = ['--no', '--', ...command.split(' '), '--json'];
  return JSON.parse((await promisify(execFile)('npx', args, { cwd: 'mobile', env })).stdout);
}

const config = await ask('expo config --type introspect');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

test('the identifiers, the scheme, the map keys and the address come from settings', () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'example.agence.jalon', buildNumber: '12' },
    android: { package: 'example.agence.jalon', versionCode: 12 },
    extra: { apiUrl: 'https://jalon.example', hasMapKey: { ios: false, android: true } },
  });
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('agence');
  expect(JSON.stringify(application.activity)).toContain('"android:scheme":"agence"');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

test('iOS words its questions as Jalon does, and not as a plugin would', () => {
  const asked = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(asked)).toEqual(config.locales.fr.ios);
});

test('only a coarse position is asked for', () => {
  expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' },
  });
});

test('nothing travels in cleartext', async () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(application.$['android:usesCleartextTraffic']).toBe('false');
  await expect(ask('expo config', { API_URL: 'http://jalon.example' })).rejects.toThrow('API_URL');
});

test('nothing goes into a backup', async () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  const { modules } = await ask('expo-modules-autolinking resolve --platform apple');
  expect(modules.flatMap((one) => one.appDelegateSubscribers)).toContain('NoBackupSubscriber');
});
