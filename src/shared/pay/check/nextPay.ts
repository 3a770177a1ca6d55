import { z } from 'zod';
import { dayField, idField, monthField } from '../../api/fields';
import type { AdvanceBalance } from '../advances/advance';

export const nextPaySchema = z.object({
  period: monthField,
  /** Set once the agency has sent the salary. The figures and the day are then exact. */
  salaryId: idField.nullable(),
  /** As long after the month's end as last time. Null before a first salary, or once it is past. */
  expectedOn: dayField.nullable(),
  minutes: z.int(),
  /** The statements so far, with their premiums and the allowances that fall due. */
  grossCents: z.int(),
  /** The part of it that is premiums and bonuses. */
  premiumsCents: z.int(),
  /** The part of it that is IFM and ICCP. */
  allowancesCents: z.int(),
  expensesCents: z.int(),
  /** Social contributions. On a salary that has been sent, whatever else it takes off too. */
  deductionsCents: z.int(),
  advancesCents: z.int(),
  /** What should reach the bank, advances taken off. An estimate is before income tax. */
  netCents: z.int(),
});
export type NextPay = z.infer<typeof nextPaySchema>;

/** Beside other things, an estimate that a phone kept in another shape is left out, and they still show. */
export const nextPayField = nextPaySchema.nullable().catch(null);

export function lessAdvances(estimate: NextPay | null, balance: AdvanceBalance): NextPay | null {
  const advancesCents = balance.requestedCents + balance.approvedCents + balance.paidCents;
  return (
    estimate && {
      ...estimate,
      advancesCents,
      netCents: afterAdvance(estimate.netCents, advancesCents),
    }
  );
}

export function afterAdvance(payCents: number, advanceCents: number): number {
  return Math.max(0, payCents - advanceCents);
}
