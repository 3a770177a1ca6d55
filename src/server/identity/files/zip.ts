import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Context } from '../../platform/context';
import { readFileContent } from './files';
import type { FileRow } from './tables';

export type ZipEntry = { path: string } & (
  { text: string } | Pick<FileRow, 'storageKey' | 'createdAt'>
);

/** Streams an archive. Each stored file is read when its turn comes, so one at a time is in memory. */
export function zipOf(ctx: Context, entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // A file that cannot be read breaks the download, so that no archive passes for complete.
  zip.on('error', (err: Error) => {
    ctx.log.error({ err }, 'an archive failed');
    output.destroy(err);
  });

  for (const entry of entries) {
    if ('text' in entry) {
      zip.addBuffer(Buffer.from(entry.text), entry.path);
      continue;
    }
    zip.addReadStreamLazy(
      entry.path,
      { mtime: new Date(entry.createdAt), compress: false },
      (give) =>
        void readFileContent(ctx, entry.storageKey).then(
          (content) => give(null, Readable.from(content)),
          (error: unknown) => zip.emit('error', error),
        ),
    );
  }
  zip.end();
  return output;
}
