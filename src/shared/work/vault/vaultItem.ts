import { z } from 'zod';
import { idField, instantField, line, monthField, refField } from '../../api/fields';
import type { Language, Translated } from '../../language';
import { MIMES, storageKeyField } from '../../platform/files/file';
import { fileNameFor } from '../../platform/files/names';
import { workerRecordSchema } from '../workers/record';

export const VAULT_KINDS = ['payslip', 'contract', 'certificate'] as const;
export type VaultKind = (typeof VAULT_KINDS)[number];

export const VAULT_KIND_NAMES: Record<VaultKind, Translated> = {
  payslip: { fr: 'Bulletin de paie', en: 'Payslip' },
  contract: { fr: 'Contrat', en: 'Contract' },
  certificate: { fr: 'Attestation', en: 'Certificate' },
};

export const vaultItemInputSchema = z.object({
  kind: z.enum(VAULT_KINDS),
  period: monthField,
  fileKey: storageKeyField,
  title: line(120).nullable().default(null),
});
export type VaultItemInput = z.infer<typeof vaultItemInputSchema>;

export const vaultItemSchema = vaultItemInputSchema.extend({
  id: idField,
  title: z.string().nullable(),
  /** Set on the two items that a signature adds, which the agency cannot change. */
  contractId: idField.nullable().default(null),
  createdAt: instantField,
});
export type VaultItem = z.infer<typeof vaultItemSchema>;

export const agencyVaultItemSchema = vaultItemSchema.extend({
  ...workerRecordSchema.shape,
  retraction: z
    .object({
      at: instantField,
      agencyKeyId: idField.nullable().describe('Null if it was done at the desk.'),
      reason: z.string(),
    })
    .nullable(),
});
export type AgencyVaultItem = z.infer<typeof agencyVaultItemSchema>;

/** Whether a worker objects to electronic payslips (D3243-7), and is therefore owed paper ones. */
export const payslipObjectionSchema = z.object({
  workerRef: refField,
  objects: z.boolean(),
  /** Null for a worker who has never said. */
  updatedAt: instantField.nullable(),
});
export type PayslipObjection = z.infer<typeof payslipObjectionSchema>;

/** "2027-01 Bulletin de paie.pdf", which sorts by date. */
export function vaultFileName(
  { kind, period, title }: Pick<VaultItem, 'kind' | 'period' | 'title'>,
  language: Language,
): string {
  return fileNameFor(`${period} ${VAULT_KIND_NAMES[kind][language]} ${title ?? ''}`, MIMES.pdf);
}

export function archiveFileName(year: string): string {
  return `Jalon ${year}.zip`;
}
