import { z } from 'zod';
import {
  centsField,
  dayField,
  instantField,
  latField,
  line,
  lngField,
  phoneField,
  refField,
  text,
} from '../../api/fields';
import { CONTRACT_TYPES } from '../../hiring/offers/offer';
import { dayIn, type Instant } from '../../time';
import { payRulesSchema } from '../wages/rules';
import { workerRecordSchema } from '../workers/record';

const MAX_ITEMS = 30;

export const checklistItemSchema = z.object({ label: line(), done: z.boolean() });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const assignmentInputSchema = z.object({
  /** The accepted proposal that this assignment confirms. */
  proposalRef: refField.nullable().default(null),
  title: line(),
  client: line(),
  address: text(300).min(1),
  city: line(100).nullable().default(null),
  lat: latField,
  lng: lngField,
  startAt: instantField,
  /** The last day. */
  endAt: dayField,
  contactRole: line(),
  sitePhone: phoneField.nullable().default(null),
  contractType: z.enum(CONTRACT_TYPES),
  hourlyRateCents: centsField.min(1).max(100_000),
  payRules: payRulesSchema.partial().default({}),
  equipment: z.array(line()).max(MAX_ITEMS).default([]),
  documentsToBring: z.array(line()).max(MAX_ITEMS).default([]),
  /** The agency gives the labels, and only the worker ticks them. */
  checklist: z
    .array(checklistItemSchema.pick({ label: true }))
    .max(MAX_ITEMS)
    .default([]),
});
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

export const assignmentSchema = workerRecordSchema.extend({
  ...assignmentInputSchema.shape,
  checklist: z.array(checklistItemSchema),
  cancelledAt: instantField.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export type AssignmentStage = 'upcoming' | 'current' | 'ended' | 'cancelled';

export function assignmentStage(
  { startAt, endAt, cancelledAt }: Pick<Assignment, 'startAt' | 'endAt' | 'cancelledAt'>,
  timeZone: string,
  now: Instant,
): AssignmentStage {
  if (cancelledAt) return 'cancelled';
  if (now < startAt) return 'upcoming';
  return dayIn(timeZone, now) <= endAt ? 'current' : 'ended';
}

/** The agency's new list, with the ticks that the worker gave to the labels that remain. */
export function keepTicks(sent: { label: string }[], held: ChecklistItem[]): ChecklistItem[] {
  return sent.map(({ label }) => ({
    label,
    done: held.some((item) => item.label === label && item.done),
  }));
}

/** "3/5". */
export function checklistProgress(checklist: ChecklistItem[]): string {
  return `${checklist.filter(({ done }) => done).length}/${checklist.length}`;
}
