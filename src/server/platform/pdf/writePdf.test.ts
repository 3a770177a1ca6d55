import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatFor } from '@shared/format';
import { pdfPages } from '../../../../test/support/pdfText';
import { wrap } from './wrap';
import { writePdf, type Block } from './writePdf';

const write = (blocks: Block[]) =>
  writePdf({ title: 'Essai', language: 'fr', createdAt: '2027-01-04T08:00:00.000Z', blocks });
const paragraph = (text: string) => write([{ style: 'body', text }]);

test('names, French amounts and decomposed accents are read back as they were written', async () => {
  const text = `Łukasz ${'Nguyễn'.normalize('NFD')} Şahin Ольга, qualifié : ${formatFor('fr').money(123_456)}`;
  expect(await pdfPages(await paragraph(text))).toEqual([
    'Łukasz Nguyễn Şahin Ольга, qualifié : 1 234,56 €',
  ]);
});

test('a character that the font lacks is given by its number', async () => {
  expect(await pdfPages(await paragraph('李 Wei'))).toEqual(['[U+674E] Wei']);
});

test('long text runs over pages with no word lost', async () => {
  const text = Array.from({ length: 1500 }, (_, index) => `mot${index}`).join(' ');
  const pages = await pdfPages(await paragraph(text));
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join(' ')).toBe(text);
});

test('the same content gives the same bytes', async () => {
  expect(await paragraph('Bulletin')).toEqual(await paragraph('Bulletin'));
});

test('wrapped lines fit, and hold every character in order', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', 'b', 'é', ' ', '\n'), size: 'medium' });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 12 }), (text, width) => {
      const lines = wrap(text, width, (piece) => piece.length);
      expect(lines.every((line) => line.length <= width)).toBe(true);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
