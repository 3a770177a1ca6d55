import { z } from 'zod';
import {
  dayField,
  idField,
  instantField,
  latField,
  line,
  lngField,
  refField,
  text,
} from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { commonRefusals } from '../../api/refusals';
import type { Instant } from '../../time';
import { assignmentInputSchema } from '../assignments/assignment';
import { calendarEntrySchema } from '../availability/calendar';
import { LEGAL_PAY_RULES, payRulesSchema } from '../wages/rules';
import { workerRecordSchema } from '../workers/record';
import { proposalRefusals } from './refusals';

export const PROPOSAL_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'expired',
  'cancelled',
] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

/** What the worker says yes or no to. It cannot change once they have. */
export const proposalTermsSchema = assignmentInputSchema
  .pick({
    title: true,
    client: true,
    hourlyRateCents: true,
    payRules: true,
    premiums: true,
    shifts: true,
  })
  .extend({
    contractType: assignmentInputSchema.shape.contractType.default('INTERIM'),
    city: line(100),
    lat: latField.nullable().default(null),
    lng: lngField.nullable().default(null),
    startDate: dayField,
    endDate: dayField.nullable().default(null),
    weeklyMinutes: payRulesSchema.shape.normalMinutes.min(1).default(LEGAL_PAY_RULES.normalMinutes),
  });
export type ProposalTerms = z.infer<typeof proposalTermsSchema>;

export const proposalInputSchema = proposalTermsSchema.extend({
  offerId: refField.nullable().default(null),
  description: text(4000).nullable().default(null),
  respondBy: instantField,
});
export type ProposalInput = z.infer<typeof proposalInputSchema>;

export const proposalSchema = workerRecordSchema.extend({
  ...proposalInputSchema.shape,
  status: z.enum(PROPOSAL_STATUSES),
  declineReason: z.string().nullable(),
  answeredAt: instantField.nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const myProposalSchema = proposalSchema.extend({
  /** The assignment that names this proposal, by which the agency confirms it. */
  assignment: z.object({ id: idField, cancelledAt: instantField.nullable() }).nullable(),
  /** What already holds some of its days, while it awaits an answer. */
  clashes: z.array(calendarEntrySchema),
});
export type MyProposal = z.infer<typeof myProposalSchema>;

type Deadline = Pick<Proposal, 'status' | 'respondBy'>;

/** Expiry is read from the clock, so that it is as true on a phone with no signal. */
export function proposalStatusAt({ status, respondBy }: Deadline, now: Instant): ProposalStatus {
  return status === 'pending' && respondBy < now ? 'expired' : status;
}

export function checkAnswerable(proposal: Deadline, now: Instant): Refusal | null {
  const status = proposalStatusAt(proposal, now);
  if (status === 'expired') return proposalRefusals.proposal_expired();
  return status === 'pending' ? null : commonRefusals.already_decided();
}

/** A proposal's status, and once it is accepted, what the agency made of it. */
export function standingOf(proposal: MyProposal, now: Instant): ProposalStatus | 'confirmed' {
  const status = proposalStatusAt(proposal, now);
  // Once an assignment names it, that says whether the job is on, even if the proposal was cancelled.
  if (!proposal.assignment || (status !== 'accepted' && status !== 'cancelled')) return status;
  return proposal.assignment.cancelledAt ? 'cancelled' : 'confirmed';
}

/** Those to answer, most urgent first, then the others, latest first. */
export function byUrgency(now: Instant): (a: Deadline, b: Deadline) => number {
  const isOpen = (proposal: Deadline): boolean => proposalStatusAt(proposal, now) === 'pending';
  return (a, b) => {
    if (isOpen(a) !== isOpen(b)) return isOpen(a) ? -1 : 1;
    return a.respondBy.localeCompare(b.respondBy) * (isOpen(a) ? 1 : -1);
  };
}
