import type { Readable } from 'node:stream';
import { eq, type SQL } from 'drizzle-orm';
import { privacyRoutes } from '@shared/privacy/routes';
import { HOUR_MS } from '@shared/time';
import type { AccountContext } from '../identity/access/callers';
import type { Domain } from '../identity/access/domain';
import { serve } from '../identity/access/serve';
import { files } from '../identity/files/tables';
import { belongsTo } from '../identity/files/transfers';
import { zipOf, type ZipEntry } from '../identity/files/zip';
import { Content, type Endpoint } from '../platform/http/endpoint';
import { spend, type RateLimit } from '../platform/limits/spend';

const EXPORTS: RateLimit = { name: 'exports', max: 10, windowMs: HOUR_MS };

export function exportEndpoint(domains: Domain[]): Endpoint {
  return serve(privacyRoutes.export, async (ctx, { query }) => {
    await spend(ctx, EXPORTS, ctx.profile.id);
    const wanted =
      query.files === 'all' ? belongsTo(ctx.profile) : eq(files.profileId, ctx.profile.id);
    return new Content(
      privacyRoutes.export.produces,
      await zipAccount(ctx, domains, wanted),
      'jalon.zip',
    );
  });
}

async function zipAccount(
  ctx: AccountContext,
  domains: Domain[],
  wantedFiles: SQL,
): Promise<Readable> {
  const entries: ZipEntry[] = [];
  for (const domain of domains) {
    for (const [name, data] of Object.entries((await domain.personalData?.(ctx)) ?? {})) {
      entries.push({ path: `data/${name}.json`, text: JSON.stringify(data, null, 2) });
    }
  }

  const owned = await ctx.db.select().from(files).where(wantedFiles).orderBy(files.createdAt);
  for (const [index, file] of owned.entries()) {
    entries.push({ ...file, path: `files/${file.purpose}/${index + 1} - ${file.fileName}` });
  }
  return zipOf(ctx, entries);
}
