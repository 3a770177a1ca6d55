import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plugins from 'expo/config-plugins.js';
import plist, { type PlistObject } from 'plist';
import { run } from './run';
import { storeFaults } from './storeRules';

/** With a map, which brings native code of its own. */
const SETTINGS = {
  API_URL: 'https://jalon.example',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  EXPO_OFFLINE: '1',
  EXPO_NO_GIT_STATUS: '1',
};

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

/** Writes the iOS and Android projects, and fails on what a store would refuse. It compiles nothing. */
export async function checkNativeProjects(clone: string): Promise<void> {
  const app = join(clone, 'mobile');
  run(app, ['npx', '--no', '--', 'expo', 'prebuild', '--no-install'], SETTINGS);

  const { dependencies } = JSON.parse(read(app, 'package.json'));
  const libraries = Object.keys(dependencies).map((name) => join(clone, 'node_modules', name));
  const translated = (language: string): string =>
    read(app, `ios/Jalon/Supporting/${language}.lproj/InfoPlist.strings`);

  const faults = storeFaults({
    infoPlist: plist.parse(read(app, 'ios/Jalon/Info.plist')) as PlistObject,
    translations: { fr: translated('fr'), en: translated('en') },
    linkedCode: libraries.flatMap(iosSourcesOf).join('\n'),
    androidPermissions: await mergedPermissions([
      join(app, 'android/app'),
      ...libraries.map((library) => join(library, 'android')),
    ]),
  });
  assert(faults.length === 0, faults.join('\n'));
  console.log('The native projects have their scene manifest, usage texts and permissions.');
}

function iosSourcesOf(library: string): string[] {
  return [join(library, 'ios'), join(library, 'apple')].filter(existsSync).flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.(swift|mm?)$/.test(file))
      .map((file) => read(folder, file)),
  );
}

/** As Gradle merges them: what any module asks for, less what one of them removes. */
async function mergedPermissions(modules: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    modules
      .map((module) => join(module, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => plugins.AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);
  return [...asked];
}
