import { z } from 'zod';
import { centsField, dayField, idField, instantField, line, monthField } from '../../api/fields';
import { workerRecordSchema } from '../../work/workers/record';

export const MOVEMENT_ORIGINS = ['agency', 'allowance', 'withdrawal', 'reversal'] as const;

const MAX_MINUTES = 10_000 * 60;
const MAX_CENTS = centsField.maxValue!;

/** Both figures are negative for a withdrawal. */
export const movementInputSchema = z.object({
  date: dayField,
  minutes: z.int().min(-MAX_MINUTES).max(MAX_MINUTES),
  amountCents: z.int().min(-MAX_CENTS).max(MAX_CENTS),
  label: line(),
});
export type MovementInput = z.infer<typeof movementInputSchema>;

export const movementSchema = workerRecordSchema.extend({
  date: dayField,
  minutes: z.int(),
  amountCents: z.int(),
  /** The agency's words, the assignment's title for an allowance, or the reason for a reversal. */
  label: z.string(),
  origin: z.enum(MOVEMENT_ORIGINS),
  /** The allowance that was placed, the withdrawal that was paid, or the movement that is reversed. */
  sourceId: idField.nullable(),
  reversedAt: instantField.nullable(),
});
export type Movement = z.infer<typeof movementSchema>;

export const savingsBalanceSchema = z.object({ minutes: z.int(), amountCents: z.int() });
export type SavingsBalance = z.infer<typeof savingsBalanceSchema>;

export const monthBalanceSchema = savingsBalanceSchema.extend({ month: monthField });
export type MonthBalance = z.infer<typeof monthBalanceSchema>;

/** The time that an amount buys at an hourly rate, to the nearest minute. */
export function minutesWorth(amountCents: number, hourlyRateCents: number): number {
  return hourlyRateCents > 0 ? Math.round((amountCents * 60) / hourlyRateCents) : 0;
}

export function sumMovements(movements: SavingsBalance[]): SavingsBalance {
  return movements.reduce(
    (sum, { minutes, amountCents }) => ({
      minutes: sum.minutes + minutes,
      amountCents: sum.amountCents + amountCents,
    }),
    { minutes: 0, amountCents: 0 },
  );
}
