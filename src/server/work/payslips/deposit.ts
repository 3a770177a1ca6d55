import type { z } from 'zod';
import { refField } from '@shared/api/fields';
import { vaultFileName, vaultItemInputSchema } from '@shared/work/vault/vaultItem';
import type { Context } from '../../platform/context';
import type { Written } from '../../platform/imports';
import { importedPdf } from '../pdfs/agencyPdf';
import { putVaultItem } from '../vault/deposit';

export const payslipSchema = vaultItemInputSchema
  .pick({ period: true, title: true })
  .extend({ workerRef: refField, ref: refField.nullable() });
export type Payslip = z.infer<typeof payslipSchema>;

/** With no reference, a payslip is known by its month and its bytes, so the same one is not added twice. */
export function depositPayslip(
  ctx: Context,
  { workerRef, ref, ...details }: Payslip,
  content: Uint8Array,
): Promise<Written> {
  const item = { ...details, kind: 'payslip' } as const;
  const pdf = importedPdf(ctx, vaultFileName(item, 'fr'), content);
  const key = { workerRef, ref: ref ?? `payslip-${item.period}-${pdf.sha256.slice(0, 16)}` };
  return putVaultItem(ctx, key, item, pdf);
}
