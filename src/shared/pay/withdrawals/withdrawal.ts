import type { z } from 'zod';
import type { Refusal } from '../../api/refusal';
import { advanceSchema } from '../advances/advance';
import { withdrawalRefusals } from './refusals';

/** Money asked for out of time savings. It goes through the same statuses as an advance. */
export const withdrawalSchema = advanceSchema.omit({ ceilingCents: true, deducted: true });
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export function checkWithdrawal(amountCents: number, availableCents: number): Refusal | null {
  if (amountCents <= 0) return withdrawalRefusals.withdrawal_not_positive();
  return amountCents > availableCents
    ? withdrawalRefusals.withdrawal_over_balance({ availableCents })
    : null;
}
