import { z } from 'zod';
import { dayField, idField, instantField, line } from '../../api/fields';
import type { Language, Translated } from '../../language';
import { storedFileSchema } from '../../platform/files/file';

/** Each of these has one slot. */
export const SLOT_TYPES = [
  'identity',
  'address',
  'bank',
  'healthCard',
  'medicalCheck',
  'drivingLicence',
  'residencePermit',
] as const;

/** A trade certificate has one slot for each `label`. */
export const DOCUMENT_TYPES = [...SLOT_TYPES, 'certificate'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_STATUSES = ['uploaded', 'validated', 'rejected', 'expired'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const MAX_LABEL_LENGTH = 60;

export const slotSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  label: line(MAX_LABEL_LENGTH).nullable().default(null),
});
export type Slot = z.infer<typeof slotSchema>;

export const documentSchema = z.object({
  id: idField,
  userId: idField,
  ...slotSchema.shape,
  ...storedFileSchema.shape,
  expiresOn: dayField.nullable(),
  status: z.enum(DOCUMENT_STATUSES),
  rejectReason: z.string().nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Document = z.infer<typeof documentSchema>;

const NAMES: Record<DocumentType, Translated> = {
  identity: { fr: 'Pièce d’identité', en: 'Identity' },
  address: { fr: 'Justificatif de domicile', en: 'Proof of address' },
  bank: { fr: 'RIB', en: 'Bank details' },
  healthCard: { fr: 'Carte Vitale', en: 'Health card' },
  medicalCheck: { fr: 'Visite médicale', en: 'Medical check' },
  drivingLicence: { fr: 'Permis de conduire', en: 'Driving licence' },
  residencePermit: { fr: 'Titre de séjour', en: 'Residence permit' },
  certificate: { fr: 'Habilitation', en: 'Trade certificate' },
};

export function slotName({ type, label }: Slot, language: Language): string {
  return label ?? NAMES[type][language];
}
