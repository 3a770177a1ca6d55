import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from 'pdf-lib';
import { expect, test } from 'vitest';
import { payslipText, pdfOfPages } from '../../../../dev/fixtures/payslips';
import { importText } from '../../../../test/support/imports';
import { serverForSuite } from '../../../../test/support/suite';
import { vaultFiles, vaultTexts } from '../../../../test/support/vault';
import { workerImport } from '../workers/import';
import { payslipImport } from '.';

const server = await serverForSuite();
const split = (pdf) => importText(server, payslipImport, pdf, { options: { period: '2026-12' } });

test('each worker gets their own pages once, and a page that names nobody or two people is reported', async () => {
  const [one, other] = [await server.signUpWorker(), await server.signUpWorker()];
  const [a, b] = [one.workerRef, other.workerRef];
  const pdf = await pdfOfPages([
    `Matricule : ${a} page 1`,
    `Mat. ${a} page 2`,
    'Journal de paie',
    `Salarié n° ${b}`,
    `Mat. ${a}\nMat. ${b}`,
    payslipText('999'),
  ]);

  expect(await split(pdf)).toMatchObject({
    created: 2,
    rejected: [
      { row: 3, reason: expect.stringContaining('names no worker') },
      { row: 5, reason: expect.stringContaining(`${a}, ${b}`) },
      { row: 6, reason: expect.stringContaining('999') },
    ],
  });
  expect(await split(pdf)).toMatchObject({ created: 0, unchanged: 2 });
  expect(await vaultTexts(one)).toEqual([[`Matricule : ${a} page 1`, `Mat. ${a} page 2`]]);
  expect(await vaultTexts(other)).toEqual([[`Salarié n° ${b}`]]);
});

test('a reference printed without its zeros counts only beside that worker’s name', async () => {
  await importText(server, workerImport, 'Matricule;Nom;Prénom\n001001;Diallo;Awa\n001002;Roy;Léa');
  const pages = [payslipText('1001'), payslipText('1002'), 'Matricule 001002\nMatricule 001003'];
  expect(await split(await pdfOfPages(pages))).toMatchObject({
    created: 1,
    rejected: [{ row: 2 }, { row: 3 }],
  });
});

test('a worker’s file holds nothing of another’s, though the pages share their resources and link to each other', async () => {
  const [one, other] = [await server.signUpWorker(), await server.signUpWorker()];
  const refs = [one.workerRef, other.workerRef];
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const forms = await pdf.embedPdf(await pdfOfPages(refs.map((ref) => payslipText(ref))), [0, 1]);
  const shared = context.register(context.obj({ XObject: { P0: forms[0].ref, P1: forms[1].ref } }));
  const pages = [pdf.addPage(), pdf.addPage()];
  for (const [index, page] of pages.entries()) {
    const set = (key, value) => page.node.set(PDFName.of(key), value);
    set('Resources', shared);
    set('Contents', context.register(context.flateStream(`/P${index} Do`)));
    set('PieceInfo', context.obj({ All: PDFString.of(refs.join()) }));
    set('Annots', context.obj([{ Subtype: 'Link', Dest: [pages[1 - index].ref, 'Fit'] }]));
    const field = pdf.getForm().createTextField(`net.${index}`);
    field.setText(`Net ${refs[index]}`);
    field.addToPage(page);
  }
  pdf.setTitle(refs.join());
  await pdf.attach(Buffer.from(refs.join()), 'journal.csv');
  expect(await split(Buffer.from(await pdf.save()))).toMatchObject({ created: 2 });

  const [file] = await vaultFiles(one);
  const objects = (await PDFDocument.load(file)).context.enumerateIndirectObjects();
  const streams = objects.flatMap(([, object]) =>
    object instanceof PDFRawStream ? [decodePDFRawStream(object).decode()] : [],
  );
  const everything = Buffer.concat([file, ...streams]).toString('latin1');
  const inHex = (text) => Buffer.from(text).toString('hex').toUpperCase();
  expect(everything).toContain(inHex(`Net ${one.workerRef}`));
  expect(everything).not.toContain(inHex(other.workerRef));
  expect(everything).not.toContain(other.workerRef);
  expect(await vaultTexts(one)).toEqual([[expect.stringContaining(`Matricule ${one.workerRef}`)]]);
});

test('a PDF with no month, or one that is cut short, is refused whole', async () => {
  const pdf = await pdfOfPages([payslipText('1')]);
  await expect(importText(server, payslipImport, pdf)).rejects.toThrow('--period');
  await expect(split(pdf.subarray(0, 300))).rejects.toThrow('damaged');
});
