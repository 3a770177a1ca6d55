import { fromByteArray, toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pdf } from 'tinypdf';
import type { FileService } from '../../../services/files';

/** 150 dots an inch on an A4 page. */
const LONGEST_SIDE = 1754;
const QUALITY = 0.6;
const A4_LENGTH_POINTS = 842;

/** A small, upright JPEG with no metadata. */
export interface Photo {
  id: string;
  uri: `data:${string}`;
  bytes: Uint8Array;
  /** Its width over its height. */
  aspectRatio: number;
}

export async function shrinkPhoto(files: FileService, uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const small = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY, base64: true });
  // A cheap phone cannot wait for the garbage collector to free these bitmaps.
  for (const shared of [context, original, small]) shared.release();
  await files.discard(saved.uri);
  const bytes = toByteArray(saved.base64!);
  return { id: randomUUID(), uri: jpegUri(bytes), bytes, aspectRatio: saved.width / saved.height };
}

export function jpegUri(bytes: Uint8Array): Photo['uri'] {
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

/** One page for each photo, of its own shape and as long as an A4 sheet. */
export function pdfOf(photos: Photo[]): Uint8Array {
  const document = pdf();
  for (const { bytes, aspectRatio } of photos) {
    const width = A4_LENGTH_POINTS * Math.min(1, aspectRatio);
    const height = width / aspectRatio;
    document.page(width, height, (page) => page.image(bytes, 0, 0, width, height));
  }
  return document.build();
}
