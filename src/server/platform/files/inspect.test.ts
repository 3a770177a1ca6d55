import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ZipFile } from 'yazl';
import { Refusal } from '@shared/api/refusal';
import { MIMES } from '@shared/platform/files/file';
import { blankImage, makeJpeg, makePdf } from '../../../../dev/fixtures/files';
import { HEIC } from '../../../../dev/fixtures/heic';
import { inspect } from './inspect';

function wordPackage(mainType: string) {
  const zip = new ZipFile();
  const types = `<Types><Override PartName="/word/document.xml" ContentType="${mainType}.main+xml"/></Types>`;
  zip.addBuffer(Buffer.from(types), '[Content_Types].xml');
  zip.end();
  return buffer(zip.outputStream);
}

function compoundFile(...streams: string[]) {
  const file = Buffer.alloc(2048);
  file.write('d0cf11e0a1b11ae1', 'hex');
  ['Root Entry', ...streams].forEach((name, index) =>
    file.write(name, 512 + 128 * index, 'utf16le'),
  );
  return file;
}

const docx = await wordPackage(MIMES.docx);
const doc = compoundFile('WordDocument');

test.each([
  ['DOC', doc, MIMES.doc],
  ['DOCX', docx, MIMES.docx],
])('a %s is kept as it is for a CV, and refused for anything else', async (name, content, mime) => {
  expect(await inspect(content, 'cv')).toEqual({ mime, content });
  await expect(inspect(content, 'document')).rejects.toThrow(`The ${name} format is not accepted`);
});

test.each([
  ['XLS format', compoundFile('Workbook')],
  ['password', compoundFile('EncryptionInfo', 'EncryptedPackage')],
  ['macros', compoundFile('WordDocument', '_VBA_PROJECT')],
  ['macros', await wordPackage('application/vnd.ms-word.document.macroEnabled')],
  ['AVIF format', await blankImage().avif().toBuffer()],
  ['This type of file', Buffer.from('<html>Mon CV</html>')],
  ['damaged', (await makeJpeg()).subarray(0, -20)],
  ['damaged', HEIC.subarray(0, -60)],
])('a refusal says "%s"', async (cause, content) => {
  await expect(inspect(content, 'cv')).rejects.toThrow(cause);
});

test.each(['jpeg', 'png'] as const)(
  'a %s loses its position, and stays upright',
  async (format) => {
    const photo = await blankImage(60, 40)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toFormat(format)
      .toBuffer();
    expect(await sharp(photo).metadata()).toHaveProperty('exif');

    const stored = await sharp((await inspect(photo, 'document')).content).metadata();
    expect(stored).toMatchObject({ format, width: 40, height: 60 });
    expect(stored).not.toHaveProperty('exif');
  },
);

test('HEICs that arrive together are each stored as a JPEG', async () => {
  for (const { mime, content } of await Promise.all([1, 2, 3].map(() => inspect(HEIC, 'leave')))) {
    expect(mime).toBe(MIMES.jpg);
    expect(await sharp(content).metadata()).toMatchObject({
      format: 'jpeg',
      width: 64,
      height: 96,
    });
  }
});

test('a picture of too many pixels is refused from its header', async () => {
  const photo = await makeJpeg();
  const frame = photo.indexOf('ffc0', 0, 'hex');
  photo.writeUInt16BE(20_000, frame + 5);
  photo.writeUInt16BE(20_000, frame + 7);
  await expect(inspect(photo, 'document')).rejects.toThrow('65 megapixels at most');
});

test('a file that is cut short is either taken or refused', async () => {
  const whole = fc.constantFrom<Buffer>(
    doc,
    docx,
    await makePdf(),
    await makeJpeg(),
    await blankImage().png().toBuffer(),
  );
  await fc.assert(
    fc.asyncProperty(whole, fc.nat(), async (content, cut) => {
      const outcome = await inspect(content.subarray(0, cut % content.length), 'cv').catch(
        (error) => error,
      );
      expect(outcome instanceof Refusal || Object.values(MIMES).includes(outcome.mime)).toBe(true);
    }),
  );
});
