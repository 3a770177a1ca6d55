import { inArray } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import { distinctName } from '@shared/platform/files/names';
import { HOUR_MS } from '@shared/time';
import { vaultRoutes } from '@shared/work/vault/routes';
import { archiveFileName, vaultFileName } from '@shared/work/vault/vaultItem';
import type { WorkerContext } from '../../identity/access/callers';
import { noteOpened } from '../../identity/files/openings';
import { files } from '../../identity/files/tables';
import { zipOf } from '../../identity/files/zip';
import { Content } from '../../platform/http/endpoint';
import { spend, type RateLimit } from '../../platform/limits/spend';
import { wholeVault } from './items';

const ARCHIVES: RateLimit = { name: 'vault archives', max: 60, windowMs: HOUR_MS };

export async function archiveYear(ctx: WorkerContext, year: string): Promise<Content> {
  await spend(ctx, ARCHIVES, ctx.workerRef);
  const items = await wholeVault(ctx, ctx.workerRef, year);
  if (items.length === 0) throw commonRefusals.not_found();
  await noteOpened(
    ctx,
    inArray(
      files.storageKey,
      items.map(({ fileKey }) => fileKey),
    ),
  );

  const paths: string[] = [];
  const entries = items.map((item) => {
    const path = distinctName(vaultFileName(item, ctx.profile.language), paths);
    paths.push(path);
    return { path, storageKey: item.fileKey, createdAt: item.createdAt };
  });
  return new Content(
    vaultRoutes.archive.produces,
    await zipOf(ctx, entries),
    archiveFileName(year),
  );
}
