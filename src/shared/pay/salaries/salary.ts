import { z } from 'zod';
import { centsField, dayField, idField, monthField } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { commonRefusals } from '../../api/refusals';
import { daysBetween, monthOf, shiftDay, type Month } from '../../time';
import { workerRecordSchema } from '../../work/workers/record';
import { salaryRefusals } from './refusals';

const MAX_PERIOD_DAYS = 62;

export const salaryInputSchema = z.object({
  period: monthField
    .nullish()
    .describe('The month of its payslip. By default, the month in the middle of the period.'),
  periodFrom: dayField,
  periodTo: dayField,
  minutes: z
    .int()
    .min(0)
    .max(MAX_PERIOD_DAYS * 24 * 60),
  grossCents: centsField.describe('For those hours alone, overtime and paid holidays included.'),
  premiumsCents: centsField.default(0).describe('Premiums and bonuses.'),
  expensesCents: centsField.default(0).describe('Meals and travel, which are outside the gross.'),
  ifmCents: centsField.default(0),
  iccpCents: centsField.default(0),
  savingsCents: centsField.default(0).describe('IFM or ICCP moved to the time-savings account.'),
  advancesCents: centsField.default(0),
  advanceIds: z
    .array(idField)
    .max(100)
    .nullable()
    .default(null)
    .describe(
      'The advances that it deducts. By default, those paid within its period and by its pay day.',
    ),
  netCents: centsField,
  netSocialCents: centsField.nullable().default(null).describe('The "montant net social".'),
  paidOn: dayField,
});
export type SalaryInput = z.infer<typeof salaryInputSchema>;

export const salarySchema = workerRecordSchema.extend({
  ...salaryInputSchema.shape,
  period: monthField,
});
export type Salary = z.infer<typeof salarySchema>;

export function checkPayPeriod({ periodFrom, periodTo }: SalaryInput): Refusal | null {
  if (periodTo < periodFrom) return commonRefusals.range_reversed().at('periodTo');
  if (daysBetween(periodFrom, periodTo) < MAX_PERIOD_DAYS) return null;
  return salaryRefusals.pay_period_too_long({ days: MAX_PERIOD_DAYS });
}

export function payslipMonth({ period, periodFrom, periodTo }: SalaryInput): Month {
  return period ?? monthOf(shiftDay(periodFrom, Math.ceil(daysBetween(periodFrom, periodTo) / 2)));
}
