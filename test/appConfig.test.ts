import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { dependencies } from '../mobile/package.json';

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

test('iOS asks for four permissions, in French and in English', () => {
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(infoPlist).toMatchObject(config.locales.fr.ios);
  for (const { ios } of Object.values(config.locales)) expect(Object.keys(ios)).toEqual(asked);
});

test('Android is left with the permissions in use, once the libraries have added theirs', async () => {
  const named = (entries) => entries.map(({ $ }) => $['android:name']);
  const own = manifest['uses-permission'];
  const asked = new Set<string>(named(own));
  for (const library of Object.keys(dependencies)) {
    const path = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
    const text = await readFile(path, 'utf8').catch(() => '');
    for (const [, name] of text.matchAll(/<uses-permission\s+android:name="(.+?)"/g))
      asked.add(name!);
  }
  for (const name of named(own.filter(({ $ }) => $['tools:node'] === 'remove'))) asked.delete(name);

  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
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
