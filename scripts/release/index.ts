import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './bundles';
import { checkNativeProjects } from './nativeProjects';
import { run } from './run';
import { checkServer } from './server';

// Outside the checkout, neither an uncommitted file nor its node_modules can hide a gap.
const folder = await mkdtemp(join(tmpdir(), 'jalon-release-'));
const clone = join(folder, 'clone');
try {
  run('.', ['git', 'clone', '--quiet', '.', clone]);
  run(clone, ['npm', 'ci']);
  await checkServer(clone, join(folder, 'server'));
  await checkBundles(clone);
  await checkNativeProjects(clone);
} finally {
  await rm(folder, { recursive: true, force: true });
}
