import sharp from 'sharp';
import { MIMES } from '@shared/files/file';
import { fileRefusals } from '@shared/files/refusals';
import type { Inspected } from './inspect';

const MAX_MEGAPIXELS = 65;
const LONGEST_SIDE = 4096;

/** Draws a photo again, upright. No metadata is carried over, and so no position. */
export async function cleanPhoto(content: Buffer): Promise<Inspected> {
  const { format, width, height } = await sharp(content, { limitInputPixels: false }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw fileRefusals.photo_too_large({ megapixels: MAX_MEGAPIXELS });

  const photo = sharp(content, { autoOrient: true, failOn: 'error' });
  photo.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
  return format === 'png'
    ? { mime: MIMES.png, content: await photo.png({ adaptiveFiltering: true }).toBuffer() }
    : { mime: MIMES.jpg, content: await photo.jpeg({ quality: 85 }).toBuffer() };
}
