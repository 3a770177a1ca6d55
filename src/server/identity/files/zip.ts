import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { AccountContext } from '../access/callers';
import { reportIfLost, streamFileContent } from './contents';
import type { FileRow } from './tables';

export type ZipEntry = { path: string } & (
  { text: string } | Pick<FileRow, 'storageKey' | 'createdAt'>
);

/** They count as one caller, so that a single download is checked ahead of them. */
const ALL_ARCHIVES = 'archives';

const LOST_NOTE = {
  fr: {
    path: 'FICHIERS MANQUANTS.txt',
    text: 'Ces fichiers sont perdus ou abîmés de notre côté, et ne sont donc pas dans cette archive. Demandez à votre agence de les remettre.',
  },
  en: {
    path: 'MISSING FILES.txt',
    text: 'These files are lost or damaged on our side, and so are not in this archive. Ask your agency to put them back.',
  },
};

/** Streams an archive, as fast as it is read. A note in it names the files that are lost. */
export async function zipOf(ctx: AccountContext, entries: ZipEntry[]): Promise<Readable> {
  const leave = await ctx.lanes.archives.enter(ctx.profile.id);
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const reading = new AbortController();
  output.once('close', leave).once('close', () => reading.abort());

  fill(ctx, zip, entries, reading.signal).catch((err: Error) => {
    if (reading.signal.aborted) return;
    // Any other failure breaks the download, so that no archive passes for complete.
    ctx.log.error({ err }, 'an archive failed');
    output.destroy(err);
  });
  return output;
}

async function fill(
  ctx: AccountContext,
  zip: ZipFile,
  entries: ZipEntry[],
  signal: AbortSignal,
): Promise<void> {
  /** Ends when the entry is written, so that one at a time is open. */
  function add(path: string, content: Readable, at: string, compress: boolean): Promise<void> {
    zip.addReadStream(addAbortSignal(signal, content), path, { mtime: new Date(at), compress });
    return finished(content);
  }
  const addText = (path: string, text: string): Promise<void> =>
    add(path, Readable.from(Buffer.from(text)), ctx.now, true);

  const lost: string[] = [];
  for (const entry of entries) {
    if ('text' in entry) await addText(entry.path, entry.text);
    else if (await reportIfLost(ctx, entry.storageKey, ALL_ARCHIVES)) lost.push(entry.path);
    else await add(entry.path, streamFileContent(ctx, entry.storageKey), entry.createdAt, false);
  }
  const note = LOST_NOTE[ctx.profile.language];
  if (lost.length > 0) await addText(note.path, [note.text, '', ...lost].join('\r\n'));
  zip.end();
}
