import { commonRefusals } from '@shared/api/refusals';
import type { ParsedInput } from '@shared/api/route';
import type { Advance } from '@shared/pay/advances/advance';
import type { agencyAdvanceRoutes } from '@shared/pay/advances/agencyRoutes';
import { agencyDay, type Instant } from '@shared/time';

export type PaymentDecision = ParsedInput<typeof agencyAdvanceRoutes.decide>['body'];

/** What a decision changes in a request for money. Null if it repeats an earlier one. */
export function verdictOn(
  request: Pick<Advance, 'status'> & { deducted?: boolean },
  { status, reason, paidOn }: PaymentDecision,
  now: Instant,
): Pick<Advance, 'status' | 'reason' | 'paidOn' | 'decidedAt'> | null {
  if (request.status === status || (request.status === 'paid' && status === 'approved'))
    return null;
  if (request.status !== 'requested' && request.status !== 'approved')
    throw commonRefusals.already_decided();
  if (status === 'refused' && request.deducted) throw commonRefusals.already_decided();
  if (status === 'refused' && !reason) throw commonRefusals.required().at('reason');

  return {
    status,
    reason: status === 'refused' ? (reason ?? null) : null,
    paidOn: status === 'paid' ? (paidOn ?? agencyDay(now)) : null,
    decidedAt: now,
  };
}
