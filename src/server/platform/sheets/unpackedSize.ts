import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';

/** Whether a ZIP file holds more than that. It throws if the sizes that the file states are false. */
export async function unpacksPast(path: string, maxBytes: number): Promise<boolean> {
  if ((await stat(path)).size > maxBytes) return true;
  const zip = await yauzl.openPromise(path);
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > maxBytes) return true;
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
  return false;
}
