import { createRequire } from 'node:module';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { commonRefusals } from '@shared/api/refusals';
import { MIMES } from '@shared/platform/files/file';
import { fileRefusals } from '@shared/platform/files/refusals';
import { MINUTE_MS } from '@shared/time';
import type { Inspected } from './inspect';

const MAX_MEGAPIXELS = 65;
/** A HEIC is decoded whole, at four bytes a pixel. An iPhone's have 12 or 24 megapixels. */
const MAX_HEIC_MEGAPIXELS = 25;
/** More would not be through before their senders time out. */
const MAX_WAITING_HEICS = 10;
const LONGEST_SIDE = 4096;

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

// No photo is seen twice, and the cache would hold on to its pixels.
sharp.cache(false);

// sharp's binary has no HEIC decoder. This one takes seconds, so it gets a thread, which ends when idle.
const heicDecoder = new Piscina<{ buffer: Buffer }, Pixels>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 1000,
});

/** Draws a photo again, upright. No metadata is carried over, and so no position. */
export async function cleanPhoto(content: Buffer): Promise<Inspected> {
  // The first picture of a HEIC is the one decoded, even where another is marked as primary.
  const { format, width, height } = await sharp(content, {
    limitInputPixels: false,
    page: 0,
  }).metadata();
  const megapixels = format === 'heif' ? MAX_HEIC_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > megapixels * 1e6) throw fileRefusals.photo_too_large({ megapixels });

  const photo =
    format === 'heif'
      ? await decodeHeic(content)
      : sharp(content, { autoOrient: true, failOn: 'error' });
  photo.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
  return format === 'png'
    ? { mime: MIMES.png, content: await photo.png({ adaptiveFiltering: true }).toBuffer() }
    : { mime: MIMES.jpg, content: await photo.jpeg({ quality: 85 }).toBuffer() };
}

async function decodeHeic(buffer: Buffer): Promise<Sharp> {
  if (heicDecoder.queueSize >= MAX_WAITING_HEICS) {
    throw commonRefusals.too_many_requests({ minutes: 1 });
  }
  const signal = AbortSignal.timeout(2 * MINUTE_MS);
  const { width, height, data } = await heicDecoder.run({ buffer }, { signal });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
