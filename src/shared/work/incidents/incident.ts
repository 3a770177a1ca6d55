import { z } from 'zod';
import { dayField, idField, instantField, refField, text } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { commonRefusals } from '../../api/refusals';
import { MINUTE_MS, shiftInstant, type Instant } from '../../time';
import { assignmentSchema } from '../assignments/assignment';
import { incidentRefusals } from './refusals';

export const INCIDENT_KINDS = ['late', 'absent', 'accident'] as const;

export const INCIDENT_STATUSES = ['sent', 'seen'] as const;

export const MAX_ACCIDENT_LENGTH = 2000;
export const MAX_WITNESS_LENGTH = 200;

/** A phone's clock may run a little ahead of the server's. */
const CLOCK_DRIFT_MS = 15 * MINUTE_MS;

export const incidentInputSchema = z.object({
  kind: z.enum(INCIDENT_KINDS),
  assignmentId: idField,
  /** The day of the shift that a lateness or an absence is about. Today by default. */
  date: dayField.nullish(),
  /** How late. */
  minutes: z
    .int()
    .min(1)
    .max(12 * 60)
    .nullish(),
  /** When an accident happened. Now by default. */
  occurredAt: instantField.nullish(),
  /** What happened, in an accident. */
  text: text(MAX_ACCIDENT_LENGTH).nullish(),
  witness: text(MAX_WITNESS_LENGTH).nullish(),
});
export type IncidentInput = z.infer<typeof incidentInputSchema>;

export const incidentSchema = z.object({
  id: idField,
  workerRef: refField,
  kind: z.enum(INCIDENT_KINDS),
  assignmentId: idField,
  assignmentRef: refField,
  assignment: assignmentSchema.pick({ title: true, client: true }),
  date: dayField,
  minutes: z.int().nullable(),
  occurredAt: instantField.nullable(),
  text: z.string().nullable(),
  witness: z.string().nullable(),
  photoKey: idField.nullable(),
  status: z.enum(INCIDENT_STATUSES),
  /** What the agency answered. */
  reason: z.string().nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Incident = z.infer<typeof incidentSchema>;

export function checkIncident(input: IncidentInput, now: Instant): Refusal | null {
  if (input.kind === 'late' && !input.minutes) return commonRefusals.required().at('minutes');
  if (input.kind !== 'accident') return null;
  if (!input.text) return commonRefusals.required().at('text');
  const isToCome = input.occurredAt && input.occurredAt > shiftInstant(now, CLOCK_DRIFT_MS);
  return isToCome ? incidentRefusals.accident_in_future() : null;
}
