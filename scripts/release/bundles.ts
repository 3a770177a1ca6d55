import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sumOf } from '@shared/lists';
import { run } from './run';
import { checkSourceMapOf } from './sources';

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** On Linux, Hermes's compiler is published for x64 alone. */
const COMPILES = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the iOS and Android bundles, checks what went into them, and prints their sizes. */
export async function checkBundles(clone: string): Promise<void> {
  const options = COMPILES ? [] : ['--no-bytecode'];
  run(clone, ['npm', 'run', 'export', '--workspace', 'mobile', '--', '--source-maps', ...options], {
    API_URL: 'https://jalon.example',
  });

  const exported = (path: string): string => join(clone, 'mobile/dist', path);
  async function weigh(paths: string[]): Promise<string> {
    const files = await Promise.all([...new Set(paths)].map((path) => stat(exported(path))));
    return `${(sumOf(files, ({ size }) => size) / 1e6).toFixed(2)} MB`;
  }

  const metadata: Metadata = JSON.parse(await readFile(exported('metadata.json'), 'utf8'));
  for (const [platform, { bundle, assets }] of Object.entries(metadata.fileMetadata)) {
    await checkSourceMapOf(exported(bundle));
    const code = await readFile(exported(bundle));
    assert(!code.includes('/agency/v1'), 'The app holds routes that only the agency calls.');
    const others = assets.map(({ path }) => path);
    console.log(`${platform}: ${await weigh([bundle])} of code, ${await weigh(others)} of assets.`);
  }
}
