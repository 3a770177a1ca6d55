import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MIMES } from './file';
import { fileNameFor } from './names';

test.each([
  ['CV Zoé.PDF', MIMES.pdf, 'CV Zoé.pdf'],
  ['IMG_0042.HEIC', MIMES.jpg, 'IMG_0042.jpg'],
  ['CV v1.2', MIMES.docx, 'CV v1.2.docx'],
  ['../cariste\r\n2027', MIMES.pdf, 'cariste 2027.pdf'],
  ['', MIMES.png, 'document.png'],
])('%j, of type %s, is named %j', (given, mime, name) => {
  expect(fileNameFor(given, mime)).toBe(name);
});

test('any text gives a name that a disk takes, with the true extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (given) => {
      const name = fileNameFor(given, MIMES.pdf);
      expect(name).toMatch(/^(?!\.)[^\p{C}/\\]+\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
    }),
  );
});
