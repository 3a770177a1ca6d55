import sharp, { type Sharp } from 'sharp';

const LONGEST_SIDE = 4096;

/** Draws a photo again, upright. No metadata is carried over, and so no position. Only a PNG stays one. */
export async function redrawPhoto(content: Buffer, format: string): Promise<Buffer> {
  const photo =
    format === 'heif'
      ? await openHeic(content)
      : sharp(content, { autoOrient: true, failOn: 'error' });
  photo.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
  return (
    format === 'png' ? photo.png({ adaptiveFiltering: true }) : photo.jpeg({ quality: 85 })
  ).toBuffer();
}

/** sharp's binary has no HEIC decoder. This one is slow to load, and few photos need it. */
async function openHeic(buffer: Buffer): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
