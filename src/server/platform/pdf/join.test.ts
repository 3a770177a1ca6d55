import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { expect, test } from 'vitest';
import { makePdf } from '../../../../dev/fixtures/files';
import { pdfPages } from '../../../../test/support/pdfText';
import { join } from './tools';

function encrypted(userPassword: string) {
  const pdf = new PDFDocument({ userPassword, ownerPassword: 'paie', pdfVersion: '1.7' });
  pdf.text('Bulletin').end();
  return buffer(pdf);
}

test('a payslip that is encrypted against changes joins the others, and a locked one is named', async () => {
  const contract = await makePdf('Contrat', 2);
  expect(await pdfPages(await join([await encrypted(''), contract]))).toEqual([
    'Bulletin',
    'Contrat',
    'Contrat',
  ]);
  expect(await join([await encrypted('1234'), contract])).toBe('file_locked');
});
