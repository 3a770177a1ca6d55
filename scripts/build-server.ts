import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

/** Files that the code opens beside itself. */
const ASSETS = {
  migrations: 'src/server/platform/db/migrations',
  'communes.tsv': 'src/server/hiring/cities/communes.tsv',
  'trades.txt': 'src/server/hiring/trades/trades.txt',
};

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    server: 'src/server/index.ts',
    agency: 'src/server/cli/index.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  packages: 'external',
  sourcemap: true,
});
for (const [name, source] of Object.entries(ASSETS)) {
  await cp(source, `dist/${name}`, { recursive: true });
}
