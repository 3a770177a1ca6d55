import { eq, type SQL } from 'drizzle-orm';
import { privacyRoutes } from '@shared/privacy/routes';
import { HOUR_MS } from '@shared/time';
import { vaultFileName } from '@shared/work/vault/vaultItem';
import type { AccountContext } from '../identity/access/callers';
import type { Domain } from '../identity/access/domain';
import { serve } from '../identity/access/serve';
import { noteOpened } from '../identity/files/openings';
import { files } from '../identity/files/tables';
import { belongsTo } from '../identity/files/transfers';
import { zipOf, type ZipEntry } from '../identity/files/zip';
import { Content, type Endpoint } from '../platform/http/endpoint';
import { spend, type RateLimit } from '../platform/limits/spend';
import { wholeVault } from '../work/vault/items';

const EXPORTS: RateLimit = { name: 'exports', max: 10, windowMs: HOUR_MS };

export function exportEndpoint(domains: Domain[]): Endpoint {
  return serve(privacyRoutes.export, async (ctx, { query }) => {
    await spend(ctx, EXPORTS, ctx.profile.id);
    const wanted =
      query.files === 'all' ? belongsTo(ctx.profile) : eq(files.profileId, ctx.profile.id);
    return exportAccount(ctx, domains, wanted);
  });
}

export async function exportAccount(
  ctx: AccountContext,
  domains: Domain[],
  wantedFiles: SQL,
): Promise<Content> {
  const entries: ZipEntry[] = [];
  for (const domain of domains) {
    for (const [name, data] of Object.entries((await domain.personalData?.(ctx)) ?? {})) {
      entries.push({ path: `data/${name}.json`, text: JSON.stringify(data, null, 2) });
    }
  }

  const owned = await ctx.db.select().from(files).where(wantedFiles).orderBy(files.createdAt);
  const vaultNames = await vaultNamesByKey(ctx);
  for (const [index, file] of owned.entries()) {
    const name = vaultNames.get(file.storageKey) ?? file.fileName;
    entries.push({ ...file, path: `files/${file.purpose}/${index + 1} - ${name}` });
  }
  await noteOpened(ctx, wantedFiles);
  return new Content(privacyRoutes.export.produces, await zipOf(ctx, entries), 'jalon.zip');
}

/** Payroll software gives every payslip the same name, where the vault's has the month. */
async function vaultNamesByKey(ctx: AccountContext): Promise<Map<string, string>> {
  const { workerRef, language } = ctx.profile;
  const items = workerRef === null ? [] : await wholeVault(ctx, workerRef);
  return new Map(items.map((item) => [item.fileKey, vaultFileName(item, language)]));
}
