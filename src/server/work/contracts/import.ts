import { posix } from 'node:path';
import { MIMES } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { contractInputSchema } from '@shared/work/contracts/contract';
import { cells, defineImport, optional, type Importer } from '../../platform/imports';
import { assignments } from '../assignments/tables';
import { importedPdf } from '../pdfs/agencyPdf';
import { noClaims } from '../pdfs/claims';
import {
  FILE_COLUMN,
  findInFolder,
  FOLDER_OPTION,
  readWholePdf,
  rejectMissing,
  type FoundFile,
} from '../pdfs/folder';
import { recordFrom, refIn, WORKER_COLUMNS } from '../workers/importColumns';
import { putContract } from './agency';
import { contracts } from './tables';

const rowSchema = contractInputSchema.omit({ pdfKey: true });

const contractRows = defineImport({
  columns: {
    ...WORKER_COLUMNS,
    ref: optional(refIn(contracts), 'référence', 'réf', 'contrat', 'n° contrat', 'contract'),
    assignmentRef: {
      ...optional(
        refIn(assignments),
        'mission',
        'n° mission',
        'référence mission',
        'réf mission',
        'assignment',
      ),
      or: ['ref'],
    },
    file: FILE_COLUMN,
    title: optional(cells.line, 'titre', 'libellé', 'intitulé'),
  },
  madeFrom: { ref: ['assignmentRef'], assignmentRef: ['ref'], pdfKey: ['file'] },
  // Many agencies give a contract and its assignment one number.
  key: ['workerRef', (row) => row.ref ?? row.assignmentRef],
  async study({ ctx, rows }) {
    const files = new Map<string, FoundFile>();
    const claims = noClaims();
    for await (const { file, workerRef } of rows) {
      const found = file && (await findInFolder(ctx, file));
      if (!found) continue;
      files.set(file, found);
      claims.add(found.path, workerRef);
    }
    return { files, claims };
  },
  fromRow({ ref, assignmentRef, ...row }, { files, claims }) {
    const found = files.get(row.file) ?? rejectMissing(row.file);
    const name = JSON.stringify(row.file);
    claims.refuseShared(found.path, row.workerRef, { fr: name, en: name });
    const refs = { ref: ref ?? assignmentRef, assignmentRef: assignmentRef ?? ref };
    const fileName = fileNameFor(posix.basename(row.file), MIMES.pdf);
    return { ...recordFrom(rowSchema, { ...row, ...refs }), found, fileName };
  },
  write: async (ctx, { key, sent, found, fileName }) =>
    putContract(ctx, key, sent, importedPdf(ctx, fileName, await readWholePdf(found))),
});

export const contractImport: Importer = {
  name: 'contracts',
  title: { fr: 'Contrats', en: 'Contracts' },
  job: 'recruiting',
  options: [FOLDER_OPTION],
  kinds: [contractRows],
};
