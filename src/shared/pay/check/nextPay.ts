import { z } from 'zod';
import { dayField, monthField } from '../../api/fields';

export const nextPaySchema = z.object({
  period: monthField,
  /** As long after the month's end as last time. Null before a first salary. */
  expectedOn: dayField.nullable(),
  minutes: z.int(),
  /** The statements so far, with the allowances that fall due. */
  grossCents: z.int(),
  /** The part of it that is IFM and ICCP. */
  allowancesCents: z.int(),
  /** The open advances. */
  advancesCents: z.int(),
  /** Still before contributions. */
  afterAdvancesCents: z.int(),
});
export type NextPay = z.infer<typeof nextPaySchema>;

export function afterAdvance(payCents: number, advanceCents: number): number {
  return Math.max(0, payCents - advanceCents);
}
