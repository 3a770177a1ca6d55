import { expect, test } from 'vitest';
import { formatFor } from '@shared/format';
import { pdfPages } from '../../../../test/support/pdfText';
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

test('a word longer than a line is broken, and keeps every letter', async () => {
  const [page] = await pdfPages(await paragraph('é'.repeat(300)));
  expect(page).toContain(' ');
  expect(page.replaceAll(' ', '')).toBe('é'.repeat(300));
});

test('a title and its dates stay on one page, wherever the page ends', async () => {
  const titles = Array.from(
    { length: 60 },
    (_, index) => `Poste${index} ${'long '.repeat(index % 30)}fin${index}`,
  );
  const pages = await pdfPages(
    await write(titles.map((text, index) => ({ style: 'strong', text, aside: `an${index}` }))),
  );
  expect(pages.length).toBeGreaterThan(1);
  titles.forEach((title, index) =>
    expect(pages).toContainEqual(expect.stringContaining(`${title} an${index}`)),
  );
});
