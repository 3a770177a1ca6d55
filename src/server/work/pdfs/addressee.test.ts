import { expect, test } from 'vitest';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import { putContract } from '../../../../dev/fixtures/contracts';
import { uploadFile } from '../../../../dev/fixtures/files';
import { payslipText, pdfOfPages } from '../../../../dev/fixtures/payslips';
import { serverForSuite } from '../../../../test/support/suite';
import { withPdf } from '../../platform/pdf/read';
import { printedRefs, REF_LABEL } from './printedRefs';

const server = await serverForSuite();

const twoWorkers = async () => [
  (await server.signUpWorker()).workerRef,
  (await server.signUpWorker()).workerRef,
];

async function deposit(workerRef, pages, kind = 'payslip') {
  const { storageKey } = await uploadFile(server.agency, 'agency', await pdfOfPages(pages));
  return server.agency.call(agencyVaultRoutes.put, {
    params: { workerRef, ref: kind },
    body: { kind, period: '2026-12', fileKey: storageKey },
  });
}

const refusal = (code, ...refs) => ({
  code,
  message: expect.toSatisfy((text) => refs.every((ref) => text.includes(ref))),
});

test('a payslip that another worker holds is refused with both references, until it is retracted', async () => {
  const [a, b] = await twoWorkers();
  await deposit(a, ['A scan']);
  await expect(deposit(b, ['A scan'])).rejects.toMatchObject(refusal('pdf_held_by_another', a, b));
  await server.agency.call(agencyVaultRoutes.retract, {
    params: { workerRef: a, ref: 'payslip' },
    body: { reason: 'Swapped' },
  });
  expect(await deposit(b, ['A scan'])).toMatchObject({ workerRef: b });
});

test('of two workers sent one payslip at once, one gets it', async () => {
  const results = await Promise.allSettled(
    (await twoWorkers()).map((ref) => deposit(ref, ['At once'])),
  );
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('no paper reaches a worker if one of its pages names only another', async () => {
  const [a, b] = await twoWorkers();
  const refused = refusal('pdf_names_another', a, b);
  await expect(deposit(a, [payslipText(b)])).rejects.toMatchObject(refused);
  await expect(deposit(a, [payslipText(a), payslipText(b)])).rejects.toMatchObject(refused);
  await expect(deposit(a, [payslipText(b)], 'certificate')).rejects.toMatchObject(refused);
  await expect(
    putContract(server, a, { pdf: await pdfOfPages([`Mat. ${b}`]) }),
  ).rejects.toMatchObject(refused);
  expect(await deposit(a, [`Mat. ${a}, remplace Mat. ${b}`, `Commande ${b}`])).toMatchObject({
    workerRef: a,
  });
});

test('a paper that is nobody’s in particular can go to several workers', async () => {
  for (const workerRef of await twoWorkers()) {
    expect(await deposit(workerRef, ['Règlement'], 'certificate')).toMatchObject({ workerRef });
  }
});

const at = (text, x, y) => ({ text, x, y });

test.each([
  ['MATRICULE : 001001', ['001001']],
  ['Mat.001001 Awa', ['001001']],
  ['Salarié no 12', ['12']],
  ['N° salarié: A-12', ['A-12']],
  ['Matricule n° 2026.', ['2026']],
  ['Matricule 001001 12/2026 1 720,54', ['001001']],
  ['Décembre 2026, net 1001', []],
  ['Immatricule 1001, format. 1001, matériel 1001', []],
  ['Congé mat. 12/01/2026', []],
  ['Congé mat. 12 janvier 2026', []],
  ['Indemnité mat. 1001,50', []],
  ['Indemnité mat. 1 001,50', []],
  ['Indemnité mat. 1001 €', []],
  [
    [at('Matricule', 60, 700), at('Poste', 60, 686), at('1001', 150, 700), at('7', 150, 686)],
    ['1001'],
  ],
  [
    [at('Matricule', 60, 700), at('Agence', 150, 700), at('1001', 60, 686), at('7', 150, 686)],
    ['1001'],
  ],
])('%j prints the references %j', async (page, refs) => {
  const printed = await withPdf(await pdfOfPages([page]), (pdf) =>
    printedRefs(pdf.readPage(1, REF_LABEL)),
  );
  expect(printed.map(({ ref }) => ref).filter((ref) => /\d/.test(ref))).toEqual(refs);
});
