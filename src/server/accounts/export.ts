import type { Readable } from 'node:stream';
import { eq, type SQL } from 'drizzle-orm';
import { accountRoutes } from '@shared/accounts/routes';
import { HOUR_MS } from '@shared/time';
import type { Domain } from '../domain';
import { files } from '../files/tables';
import { belongsTo } from '../files/transfers';
import { zipOf, type ZipEntry } from '../files/zip';
import type { AccountContext } from '../http/access';
import { Content, serve, type Endpoint } from '../http/endpoint';
import { spend, type RateLimit } from '../limits/spend';

const EXPORTS: RateLimit = { name: 'exports', max: 10, windowMs: HOUR_MS };

/** It is handed the domains, because the list of them imports this folder. */
export function exportEndpoint(domains: Domain[]): Endpoint {
  return serve(accountRoutes.export, async (ctx, { query }) => {
    await spend(ctx, EXPORTS, ctx.profile.id);
    const wanted =
      query.files === 'all' ? belongsTo(ctx.profile) : eq(files.profileId, ctx.profile.id);
    return new Content(
      accountRoutes.export.produces,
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
