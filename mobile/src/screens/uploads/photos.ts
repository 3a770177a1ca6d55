import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type * as PdfLib from 'pdf-lib';
import type { FileService } from '../../services/files';

/** 150 dots an inch on an A4 page. */
const LONGEST_SIDE = 1754;
const QUALITY = 0.6;

/** A small, upright JPEG with no metadata. It lives in memory, so nothing is left on the phone. */
export interface Photo {
  uri: `data:${string}`;
  bytes: Uint8Array;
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
  return { uri: `data:image/jpeg;base64,${saved.base64}`, bytes: toByteArray(saved.base64!) };
}

/** One page for each photo, of its own shape and as long as an A4 sheet. */
export async function pdfOf(photos: Photo[]): Promise<Uint8Array> {
  // Its ES build imports a tslib wrapper that only Node can load, and crashes under Metro.
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it would slow every start.
  const { PageSizes, PDFDocument }: typeof PdfLib = require('pdf-lib/cjs');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const [, side] = PageSizes.A4;
  for (const { bytes } of photos) {
    const image = await pdf.embedJpg(bytes);
    const size = image.scaleToFit(side, side);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save();
}
