import { execFileSync } from 'node:child_process';

/** Runs a command in a folder, showing what it prints. It throws if the command fails. */
export function run(
  cwd: string,
  [command, ...args]: [string, ...string[]],
  settings: Record<string, string> = {},
): void {
  execFileSync(command, args, { cwd, stdio: 'inherit', env: { ...process.env, ...settings } });
}
