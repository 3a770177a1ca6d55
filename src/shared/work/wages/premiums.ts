import { z } from 'zod';
import { expecting } from '../../api/causes';
import { centsField, line } from '../../api/fields';

/** A `premium` counts for both allowances, a `bonus` for the IFM alone. An `expense` is not pay. */
export const PREMIUM_KINDS = ['premium', 'bonus', 'expense'] as const;
export type PremiumKind = (typeof PREMIUM_KINDS)[number];

const PREMIUM_UNITS = ['day', 'hour', 'nightHour', 'sundayHour', 'holidayHour'] as const;
export type PremiumUnit = (typeof PREMIUM_UNITS)[number];

const MAX_PREMIUMS = 30;

const labelledSchema = z.object({ label: line(100), kind: z.enum(PREMIUM_KINDS) });

/** What a contract gives on top of its hourly rate. */
export const premiumSchema = labelledSchema
  .extend({
    per: z.enum(PREMIUM_UNITS),
    cents: centsField.max(100_000).nullish(),
    percent: z
      .number()
      .min(0)
      .max(500)
      .nullish()
      .describe('Of the hourly rate, in place of `cents`.'),
  })
  .refine(
    ({ cents, percent }) => (cents == null) !== (percent == null),
    expecting('centsOrPercent'),
  );
export type Premium = z.infer<typeof premiumSchema>;

export const premiumsField = z.array(premiumSchema).max(MAX_PREMIUMS).default([]);

/** A sum on a statement. One with a premium's label stands for that premium, for that week. */
export const extraSchema = labelledSchema.extend({ cents: centsField });
export type Extra = z.infer<typeof extraSchema>;

export const extrasField = z.array(extraSchema).max(MAX_PREMIUMS).default([]);
