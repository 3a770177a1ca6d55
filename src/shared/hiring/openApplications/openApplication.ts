import { z } from 'zod';
import { idField, instantField } from '../../api/fields';
import { storedFileSchema } from '../../platform/files/file';
import { applicationInputSchema } from '../applications/application';
import { wishesSchema } from '../wishes/wishes';

export const OPEN_APPLICATION_DECISIONS = ['viewed', 'shortlisted', 'closed'] as const;
export type OpenApplicationDecision = (typeof OPEN_APPLICATION_DECISIONS)[number];

export const OPEN_APPLICATION_STATUSES = [
  'sent',
  ...OPEN_APPLICATION_DECISIONS,
  'withdrawn',
] as const;
export type OpenApplicationStatus = (typeof OPEN_APPLICATION_STATUSES)[number];

export const openApplicationInputSchema = applicationInputSchema
  .pick({ message: true, consent: true })
  .extend({ wishes: wishesSchema.partial(), cvId: idField.nullish() });
export type OpenApplicationInput = z.infer<typeof openApplicationInputSchema>;

/** An application to the agency itself, for no offer in particular. */
export const openApplicationSchema = z.object({
  id: idField,
  userId: idField,
  /** These, like the CV, stay as they were sent. */
  wishes: wishesSchema,
  cv: storedFileSchema.nullable(),
  message: z.string().nullable(),
  status: z.enum(OPEN_APPLICATION_STATUSES),
  /** What the agency wrote to the candidate with its latest decision. */
  reason: z.string().nullable(),
  consentedAt: instantField,
  createdAt: instantField,
  updatedAt: instantField,
});
export type OpenApplication = z.infer<typeof openApplicationSchema>;

/** The agency still has it in hand. A candidate has one such at a time. */
export function isStanding(status: OpenApplicationStatus): boolean {
  return status !== 'closed' && status !== 'withdrawn';
}

/** It only moves forward. */
export function canAdvance(from: OpenApplicationStatus, to: OpenApplicationStatus): boolean {
  return (
    isStanding(from) &&
    OPEN_APPLICATION_STATUSES.indexOf(to) > OPEN_APPLICATION_STATUSES.indexOf(from)
  );
}
