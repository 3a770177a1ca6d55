import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/** Files that the code opens beside itself. */
const ASSETS = {
  migrations: 'src/server/platform/db/migrations',
  'communes.tsv': 'src/server/hiring/cities/communes.tsv',
  'trades.txt': 'src/server/hiring/trades/trades.txt',
};

export async function bundleServer(outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: {
      server: 'src/server/index.ts',
      agency: 'src/server/cli/index.ts',
      'desk-import': 'src/server/cli/deskImport.ts',
      'pdf-tools': 'src/server/platform/pdf/tools.ts',
      'redraw-photo': 'src/server/platform/files/redrawProgram.ts',
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    sourcemap: true,
  });
  for (const [name, source] of Object.entries(ASSETS)) {
    await cp(source, join(outdir, name), { recursive: true });
  }
}
