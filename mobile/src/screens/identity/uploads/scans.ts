import { z } from 'zod';
import { unsentStore } from '../../../data/unsent';
import type { FileService } from '../../../services/files';
import { jpegUri, type Photo } from './photos';

/**
 * Pages that are photographed and not yet used, by what they are for. The camera is hungry for
 * memory, so a cheap phone often kills the app at this very moment.
 */
export const useScans = unsentStore(
  'scans',
  z.array(z.object({ id: z.string(), aspectRatio: z.number() })),
  { willBeLost: 'uploads.scan.willBeLost', wasLost: 'uploads.scan.wasLost' },
);

let writing: Promise<void> = Promise.resolve();

/** Keeps these pages and no others. A full phone keeps nothing more, and the scan goes on in memory. */
export function keepScan(files: FileService, key: string, photos: Photo[]): Promise<void> {
  return (writing = writing.then(() => write(files, key, photos)).catch(() => undefined));
}

async function write(files: FileService, key: string, photos: Photo[]): Promise<void> {
  const unused = new Set(useScans.getState()[key]?.map(({ id }) => id));
  for (const { id, bytes } of photos) {
    const wasKept = unused.delete(id);
    if (!wasKept) await files.keep(id, bytes);
  }
  const pages = photos.map(({ id, aspectRatio }) => ({ id, aspectRatio }));
  await (pages.length > 0 ? useScans.put(key, pages) : useScans.remove(key));
  for (const id of unused) await files.forget(id);
}

export async function readScan(files: FileService, key: string): Promise<Photo[]> {
  await writing;
  const photos: Photo[] = [];
  for (const page of useScans.getState()[key] ?? []) {
    const bytes = await files.readKept(page.id);
    if (bytes) photos.push({ ...page, bytes, uri: jpegUri(bytes) });
  }
  return photos;
}
