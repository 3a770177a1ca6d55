import { z } from 'zod';
import { idField, instantField, refField, text } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { storedFileSchema } from '../../platform/files/file';
import { offerSchema } from '../offers/offer';
import { interviewSchema } from './interview';
import { applicationRefusals } from './refusals';

export const MAX_MESSAGE_LENGTH = 1000;

export const APPLICATION_DECISIONS = ['viewed', 'interview', 'rejected', 'hired'] as const;
export type ApplicationDecision = (typeof APPLICATION_DECISIONS)[number];

export const APPLICATION_STATUSES = ['sent', ...APPLICATION_DECISIONS, 'withdrawn'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

/** The steps of an application that is still under way, in order. Any other status is final. */
export const OPEN_STATUSES: ApplicationStatus[] = ['sent', 'viewed', 'interview'];

export const APPLICATION_STAGES = ['open', 'closed'] as const;

export const applicationInputSchema = z.object({
  offerId: refField,
  cvId: idField,
  message: text(MAX_MESSAGE_LENGTH).nullish(),
  consent: z.boolean(),
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

export const applicationSchema = z.object({
  id: idField,
  userId: idField,
  offerId: z.string(),
  cvId: idField,
  /** The CV as it was sent. It outlives the CV that `cvId` names. */
  cv: storedFileSchema,
  message: z.string().nullable(),
  status: z.enum(APPLICATION_STATUSES),
  /** What the agency wrote to the candidate with its latest decision. */
  reason: z.string().nullable(),
  /** The last one that the agency set. It stays after a final decision. */
  interview: interviewSchema.nullable().default(null),
  history: z.array(z.object({ status: z.enum(APPLICATION_STATUSES), at: instantField })),
  offerSnapshot: offerSchema,
  consentedAt: instantField,
  createdAt: instantField,
  updatedAt: instantField,
});
export type Application = z.infer<typeof applicationSchema>;

export function checkConsent(consent: boolean): Refusal | null {
  return consent ? null : applicationRefusals.consent_required();
}

/** An application only moves forward. Once it has reached an interview, only the agency ends it. */
export function canMove(from: ApplicationStatus, to: ApplicationStatus): boolean {
  if (to === 'withdrawn') return from === 'sent' || from === 'viewed';
  return (
    OPEN_STATUSES.includes(from) &&
    APPLICATION_STATUSES.indexOf(to) > APPLICATION_STATUSES.indexOf(from)
  );
}
