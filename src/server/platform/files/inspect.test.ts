import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';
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
  // Three sectors of 512 bytes follow the header, and the second is their table.
  file.writeUInt16LE(9, 30);
  file.writeUInt32LE(1, 44);
  file.writeUInt32LE(1, 76);
  file.fill(0xff, 1024 + 3 * 4, 1536);
  ['Root Entry', ...streams].forEach((name, index) =>
    file.write(name, 512 + 128 * index, 'utf16le'),
  );
  return file;
}

function encryptedPdf(userPassword: string) {
  const pdf = new PDFDocument({ userPassword, ownerPassword: 'paie', pdfVersion: '1.7' });
  pdf.end();
  return buffer(pdf);
}

const pdf = await makePdf('Bulletin', 4);
const followedBy = (text: string) => Buffer.concat([pdf, Buffer.from(text)]);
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
  // What there is of it decodes, as with an iPhone's first tiles.
  ['incomplete', Buffer.concat([HEIC, Buffer.from('\0\x01\0\0mdat'), Buffer.alloc(100)])],
])('a refusal says "%s"', async (cause, content) => {
  await expect(inspect(content, 'cv')).rejects.toThrow(cause);
});

test.each(['cv', 'document', 'leave', 'agency'] as const)(
  'a PDF that nobody could read whole is refused as %s, with its cause',
  async (purpose) => {
    await expect(inspect(await encryptedPdf('1234'), purpose)).rejects.toThrow('password');
    for (const content of [
      pdf.subarray(0, -10),
      followedBy('\n12 0 obj\n<< /Type /Sig /Contents <3082'),
      Buffer.from('%PDF-1.7\nnothing\n%%EOF'),
    ]) {
      await expect(inspect(content, purpose)).rejects.toThrow('incomplete or damaged');
    }
  },
);

test.each([
  ['is encrypted with no password', await encryptedPdf('')],
  ['a web site has padded', followedBy(`<html>${'\0'.repeat(5000)}`)],
])('a PDF that %s is kept as it is', async (_what, content) => {
  expect(await inspect(content, 'document')).toEqual({ mime: MIMES.pdf, content });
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

test('an interlaced picture, which is decoded whole, has a lower limit', async () => {
  const photo = await blankImage()
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();
  const frame = photo.indexOf('ffc2', 0, 'hex');
  photo.writeUInt16BE(8000, frame + 5);
  photo.writeUInt16BE(8000, frame + 7);
  await expect(inspect(photo, 'document')).rejects.toThrow('43 megapixels at most');
});

test('a file that is cut short is refused, whatever its format', async () => {
  const png = await blankImage().png().toBuffer();
  const whole = fc.constantFrom<Buffer>(doc, docx, pdf, await makeJpeg(), png);
  await fc.assert(
    fc.asyncProperty(whole, fc.integer({ min: 1, max: 75 }), async (content, percent) => {
      const start = content.subarray(0, Math.floor((content.length * percent) / 100));
      await expect(inspect(start, 'cv')).rejects.toBeInstanceOf(Refusal);
    }),
  );
});
