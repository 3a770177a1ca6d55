import { proposalStatusAt, type MyProposal } from '@shared/proposals/proposal';
import type { Instant } from '@shared/time';

export const STANDING_MOODS = {
  pending: 'warning',
  accepted: 'info',
  confirmed: 'success',
  declined: 'neutral',
  expired: 'neutral',
  cancelled: 'danger',
} as const;
export type Standing = keyof typeof STANDING_MOODS;

/** A proposal's status, and once it is accepted, what the agency made of it. */
export function standingOf(proposal: MyProposal, now: Instant): Standing {
  const status = proposalStatusAt(proposal, now);
  if (status !== 'accepted' || !proposal.assignment) return status;
  return proposal.assignment.cancelledAt ? 'cancelled' : 'confirmed';
}
