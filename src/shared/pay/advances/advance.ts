import { z } from 'zod';
import { dayField, idField, instantField } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { sumOf } from '../../lists';
import { advanceRefusals } from './refusals';

export const ADVANCE_DECISIONS = ['approved', 'refused', 'paid'] as const;
export type AdvanceDecision = (typeof ADVANCE_DECISIONS)[number];

export const ADVANCE_STATUSES = ['requested', ...ADVANCE_DECISIONS, 'cancelled'] as const;
export type AdvanceStatus = (typeof ADVANCE_STATUSES)[number];

export const advanceSchema = z.object({
  id: idField,
  workerRef: z.string(),
  amountCents: z.int(),
  /** The ceiling on the day of the request. */
  ceilingCents: z.int(),
  status: z.enum(ADVANCE_STATUSES),
  /** Why it was refused. */
  reason: z.string().nullable(),
  paidOn: dayField.nullable(),
  /** A salary has taken it back, so it no longer counts against the ceiling. */
  deducted: z.boolean(),
  decidedAt: instantField.nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Advance = z.infer<typeof advanceSchema>;

export const advanceBalanceSchema = z.object({
  ceilingCents: z.int(),
  /** The open advances, by status. */
  requestedCents: z.int(),
  approvedCents: z.int(),
  paidCents: z.int(),
  availableCents: z.int(),
});
export type AdvanceBalance = z.infer<typeof advanceBalanceSchema>;

export function balanceOf(
  ceilingCents: number,
  undeducted: Pick<Advance, 'status' | 'amountCents'>[],
): AdvanceBalance {
  const centsIn = (wanted: AdvanceStatus): number =>
    sumOf(undeducted, ({ status, amountCents }) => (status === wanted ? amountCents : 0));
  const open = {
    requestedCents: centsIn('requested'),
    approvedCents: centsIn('approved'),
    paidCents: centsIn('paid'),
  };
  // The agency may have lowered the ceiling below what is already open.
  const availableCents = Math.max(
    0,
    ceilingCents - open.requestedCents - open.approvedCents - open.paidCents,
  );
  return { ceilingCents, ...open, availableCents };
}

export function checkAdvance(
  amountCents: number,
  { requestedCents, availableCents }: AdvanceBalance,
): Refusal | null {
  if (amountCents <= 0) return advanceRefusals.advance_not_positive();
  if (requestedCents > 0) return advanceRefusals.advance_already_requested();
  if (amountCents > availableCents) return advanceRefusals.advance_over_ceiling({ availableCents });
  return null;
}
