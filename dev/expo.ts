import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { API_PORT } from './ports';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo from calling home, downloading its DevTools or opening a browser. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo's command line on the dev app. */
export function runExpo(args: string[], stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL('./app', import.meta.url)),
    env: { ...process.env, ...SELF_CONTAINED, EXPO_PUBLIC_API_PORT: String(API_PORT) },
    stdio,
  });
}
