import { z } from 'zod';
import { dayField, monthField } from '../../api/fields';
import type { Translated } from '../../language';

/** A landlord and the CAF both ask for this many. */
export const MONTHS_ASKED = 3;

export const LANDLORD_FILE_NAME: Translated = {
  fr: 'Dossier de location.pdf',
  en: 'Rental file.pdf',
};

const rightsSchema = z.object({
  /** Worked in the last 12 months. `byContract` is a contract that gives the cover at once. */
  healthCover: z.object({ minutes: z.int(), byContract: z.boolean() }),
  /** Worked in the last 24 months. */
  unemployment: z.object({ minutes: z.int(), days: z.int() }),
});
export type Rights = z.infer<typeof rightsSchema>;

const netSocialSchema = z.object({
  period: monthField,
  paidOn: dayField,
  /** Null unless the agency gave it for every salary of that month. */
  cents: z.int().nullable(),
});
export type NetSocial = z.infer<typeof netSocialSchema>;

export const formalitiesSchema = z.object({
  /** What `GET /v1/landlord-file` would hold. */
  landlordFile: z.object({
    payslipPeriods: z.array(monthField),
    hasContract: z.boolean(),
    /** It changes with the contents, so the phone can keep a copy under it until the vault locks. */
    fingerprint: z.string(),
  }),
  /** Latest first. */
  netSocial: z.array(netSocialSchema),
  rights: rightsSchema,
  declarationReminder: z.boolean(),
});
export type Formalities = z.infer<typeof formalitiesSchema>;
