import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { sumOf } from '@shared/lists';
import type { ImportContext } from '../../platform/imports';
import { rejectionFor } from '../../platform/imports/entry';
import { noClaims, type Claims } from '../pdfs/claims';
import { findInFolder, type FoundFile } from '../pdfs/folder';
import { checkBundleSize, openBundle, type Bundle } from './bundle';
import { pagesOf, type PageCells } from './pageNumbers';

/** A PDF that an index names. Copies of one under several names are one source. */
export interface Source extends FoundFile {
  sha256: string;
  listedPages: Set<number>;
  /** Set if any pages are listed. If it cannot be opened, each of its rows is told why. */
  bundle?: Promise<Bundle>;
}

export function pageId({ sha256 }: Source, page: number): string {
  return `${sha256} ${page}`;
}

/** Finds each file that the rows name, and notes who they give it to. */
export async function studyIndex(
  ctx: ImportContext,
  rows: AsyncIterable<PageCells & { workerRef?: string; file?: string }>,
): Promise<{ sources: Map<string, Source>; claims: Claims }> {
  const byName = new Map<string, Source>();
  const byContent = new Map<string, Source>();
  const claims = noClaims();

  async function find(name: string): Promise<Source | undefined> {
    const found = await findInFolder(ctx, name);
    const sha256 = found && (await hashOf(found.path));
    if (!found || !sha256) return undefined;
    const source = byContent.get(sha256) ?? { ...found, sha256, listedPages: new Set() };
    byContent.set(sha256, source);
    byName.set(name, source);
    return source;
  }

  for await (const row of rows) {
    const source = row.file && (byName.get(row.file) ?? (await find(row.file)));
    if (!source) continue;
    claims.add(source.sha256, row.workerRef);
    for (const page of pagesOf(row) ?? []) {
      claims.add(pageId(source, page), row.workerRef);
      source.listedPages.add(page);
    }
  }

  const toSplit = [...byContent.values()].filter(({ listedPages }) => listedPages.size > 0);
  checkBundleSize(sumOf(toSplit, ({ size }) => size));
  for (const source of toSplit) {
    source.bundle = openBundle(ctx, source.path);
    await source.bundle.catch(rejectionFor);
  }
  return { sources: byName, claims };
}

/** Null if it cannot be read. */
function hashOf(path: string): Promise<string | null> {
  const hash = createHash('sha256');
  return pipeline(createReadStream(path), hash).then(
    () => hash.digest('hex'),
    () => null,
  );
}
