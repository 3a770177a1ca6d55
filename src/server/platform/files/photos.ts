import sharp, { type Metadata } from 'sharp';
import { MIMES } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import type { Adapters } from '../context/adapters';
import type { Inspected } from './inspect';

const MAX_MEGAPIXELS = 65;
/** A HEIC is decoded whole, at four bytes a pixel. An iPhone's have 12 or 24 megapixels. */
const MAX_HEIC_MEGAPIXELS = 25;
/** Other photos are decoded a strip at a time, but an interlaced one is held whole. */
const MAX_DECODED_MEGABYTES = 260;

// No photo is seen twice, and the cache would hold on to its bytes.
sharp.cache(false);

/** Has a photo drawn again, unless its header shows that it would take too much memory. */
export async function cleanPhoto(
  content: Buffer,
  redraw: Adapters['redrawPhoto'],
): Promise<Inspected> {
  // The first picture of a HEIC is the one decoded, even where another is marked as primary.
  const metadata = await sharp(content, { limitInputPixels: false, page: 0 }).metadata();
  const { format, width, height } = metadata;
  const megapixels = maxMegapixelsOf(metadata);
  if (width * height > megapixels * 1e6) throw fileRefusals.photo_too_large({ megapixels });
  return { mime: format === 'png' ? MIMES.png : MIMES.jpg, content: await redraw(content, format) };
}

function maxMegapixelsOf({
  format,
  isProgressive,
  channels,
  depth,
  chromaSubsampling,
}: Metadata): number {
  if (format === 'heif') return MAX_HEIC_MEGAPIXELS;
  if (!isProgressive) return MAX_MEGAPIXELS;
  // A JPEG takes two bytes a sample, and a camera's (4:2:0) has half as many samples.
  const wide = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort';
  return Math.min(MAX_MEGAPIXELS, Math.floor(MAX_DECODED_MEGABYTES / (channels * (wide ? 2 : 1))));
}
