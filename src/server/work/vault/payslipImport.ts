import { dirname, posix } from 'node:path';
import type { Command } from 'commander';
import { z } from 'zod';
import { refField } from '@shared/api/fields';
import { parseOrRefuse } from '@shared/api/refusals';
import { vaultFileName, vaultItemInputSchema } from '@shared/work/vault/vaultItem';
import { storeAgencyPdf } from '../../identity/files/agencyPdf';
import type { RunCommand } from '../../platform/context';
import {
  addImportCommand,
  cells,
  defineImport,
  optional,
  required,
  type ImportKind,
} from '../../platform/imports';
import { sha256 } from '../../platform/secrets/hash';
import { RECORD_COLUMNS } from '../workers/importColumns';
import { putVaultItem } from './deposit';
import { readPdfIn } from './pdfFolder';

const rowSchema = vaultItemInputSchema
  .omit({ fileKey: true })
  .extend({ workerRef: refField, ref: refField.nullable(), file: z.string() });

export function payslipImport({ folder }: { folder?: string }): ImportKind {
  return defineImport({
    columns: {
      workerRef: RECORD_COLUMNS.workerRef,
      period: required(cells.month, 'période', 'mois', 'month'),
      file: required(
        (cell) => posix.normalize(cell.replaceAll('\\', '/')),
        'fichier',
        'file name',
        'path',
        'pdf',
      ),
      ref: optional(cells.text, 'référence'),
      title: optional(cells.text, 'titre', 'libellé'),
    },
    // A file named on two rows would show one worker another's pay.
    key: ['file'],
    fromRow: (row) => parseOrRefuse(rowSchema, { ...row, kind: 'payslip' }),
    async write(ctx, payslip) {
      const { workerRef, period } = payslip;
      const content = await readPdfIn(folder ?? dirname(ctx.file), payslip.file);
      const hash = sha256(content);
      const ref = payslip.ref ?? `payslip-${period}-${hash.slice(0, 16)}`;
      const files = ctx.dryRun ? { ...ctx.files, write: async () => undefined } : ctx.files;
      return putVaultItem(ctx, { workerRef, ref }, payslip, {
        sha256: hash,
        store: () => storeAgencyPdf({ ...ctx, files }, vaultFileName(payslip, 'fr'), content),
      });
    },
  });
}

export function addPayslipCommands(program: Command, run: RunCommand): void {
  const payslips = program.command('payslips').description("Put payslips in workers' vaults");
  addImportCommand(payslips, run, payslipImport).option(
    '--folder <path>',
    "where the PDFs are (default: the manifest's own folder)",
  );
}
