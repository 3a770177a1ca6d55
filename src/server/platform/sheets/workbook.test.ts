import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbookOf } from '../../../../dev/fixtures/workbook';
import { withFile } from '../../../../test/support/imports';
import { openSheets } from './open';

const SHEET = 'xl/worksheets/sheet1.xml';

const firstCell = (workbook) =>
  withFile(Buffer.from(workbook), async (file) => {
    const [sheet] = await openSheets(file, (cells) => Number(cells[0] === 'header'));
    for await (const { cells } of sheet.rows()) return cells[0];
  });

function edited(change) {
  const parts = unzipSync(workbookOf({ One: [['header'], [7]] }));
  return zipSync(
    { ...parts, [SHEET]: Buffer.from(change(Buffer.from(parts[SHEET]).toString())) },
    { level: 1 },
  );
}

test.each([
  [[46391, 'm/d/yy'], '2027-01-04'],
  [[46391, '[$-40C]dddd d mmmm yyyy'], '2027-01-04'],
  [[46391.354166666664, 'dd/mm/yyyy hh:mm'], '2027-01-04 08:30'],
  [[46357, 'mmm-yy'], '2026-12-01'],
  [[0.3125, 'h:mm'], '7:30'],
  [[6.319444444444445, '[h]:mm:ss'], '151:40'],
  [[1001, '000000'], '001001'],
  [[7.3, '0.00'], '7.30'],
  [[7.5, '0.00" h"'], '7.50'],
  [[0.25, '0%'], '25%'],
  [0.1 + 0.2, '0.3'],
  [1.234, '1.234e+0'],
  [{ t: 'e', v: 0x17 }, '#VALUE!'],
])('the cell %j reads %s', async (cell, text) => {
  expect(await firstCell(workbookOf({ One: [['header'], [cell]] }))).toBe(text);
});

test('a Mac’s dates count from 1904', async () => {
  const workbook = workbookOf({ One: [['header'], [[44929, 'dd/mm/yyyy']]] }, { date1904: true });
  expect(await firstCell(workbook)).toBe('2027-01-04');
});

test.each(['<f>3+4</f>', '<f>3+4</f><v></v>', '<f>3+4</f><v />'])(
  'a formula that was never worked out is not an empty cell: %s',
  async (formula) => {
    expect(await firstCell(edited((xml) => xml.replace('<v>7</v>', formula)))).toBe('#VALUE!');
  },
);

test('a workbook that unpacks past the limit is refused, even if it says otherwise', async () => {
  const bomb = Buffer.from(edited((xml) => xml + ' '.repeat(21 * 1024 ** 2)));
  await expect(firstCell(bomb)).rejects.toThrow('unpacks to over 20 MB');
  // In the ZIP's directory, the size stands 22 bytes before the name.
  bomb.writeUInt32LE(1000, bomb.lastIndexOf(SHEET) - 22);
  await expect(firstCell(bomb)).rejects.toThrow('damaged');
});
