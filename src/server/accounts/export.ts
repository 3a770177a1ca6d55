import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { accountRoutes } from '@shared/accounts/routes';
import { HOUR_MS } from '@shared/time';
import type { Domain } from '../domain';
import { readFileContent } from '../files/files';
import { files } from '../files/tables';
import { belongsTo } from '../files/transfers';
import type { AccountContext } from '../http/access';
import { Content, serve, type Endpoint } from '../http/endpoint';
import { spend, type RateLimit } from '../limits/spend';

const EXPORTS: RateLimit = { name: 'exports', max: 10, windowMs: HOUR_MS };

/** It is handed the domains, because the list of them imports this folder. */
export function exportEndpoint(domains: Domain[]): Endpoint {
  return serve(accountRoutes.export, async (ctx) => {
    await spend(ctx, EXPORTS, ctx.profile.id);
    return new Content(accountRoutes.export.produces, await zipAccount(ctx, domains), 'jalon.zip');
  });
}

async function zipAccount(ctx: AccountContext, domains: Domain[]): Promise<Readable> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // A file that cannot be read breaks the download, so that no archive passes for complete.
  zip.on('error', (err: Error) => {
    ctx.log.error({ err }, 'an export failed');
    output.destroy(err);
  });

  for (const domain of domains) {
    for (const [name, data] of Object.entries((await domain.personalData?.(ctx)) ?? {})) {
      zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), `data/${name}.json`);
    }
  }

  const owned = await ctx.db
    .select()
    .from(files)
    .where(belongsTo(ctx.profile))
    .orderBy(files.createdAt);
  owned.forEach(({ storageKey, purpose, fileName, createdAt }, index) => {
    // Each is read when its turn comes, so one file at a time is in memory.
    zip.addReadStreamLazy(
      `files/${purpose}/${index + 1} - ${fileName}`,
      { mtime: new Date(createdAt), compress: false },
      (give) =>
        void readFileContent(ctx, storageKey).then(
          (content) => give(null, Readable.from(content)),
          (error: unknown) => zip.emit('error', error),
        ),
    );
  });
  zip.end();
  return output;
}
