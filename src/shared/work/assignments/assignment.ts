import { z } from 'zod';
import { expecting } from '../../api/causes';
import {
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
import { shiftPatternSchema } from '../shifts/pattern';
import { premiumsField } from '../wages/premiums';
import { datedRateSchema, hourlyRateField } from '../wages/rates';
import { payRulesSchema } from '../wages/rules';
import { shiftsField } from '../wages/shifts';
import { workerRecordSchema } from '../workers/record';

const MAX_ITEMS = 30;

export const checklistItemSchema = z.object({ label: line(), done: z.boolean() });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const assignmentInputSchema = z.object({
  /** The accepted proposal that this assignment confirms. */
  proposalRef: refField.nullable().default(null),
  renews: refField.nullable().default(null).describe('The assignment that this one prolongs.'),
  title: line(),
  client: line(),
  address: text(300).min(1),
  city: line(100).nullable().default(null),
  postcode: z
    .string()
    .trim()
    .regex(/^\d{5}$/, expecting('postcode'))
    .nullable()
    .default(null),
  lat: latField.nullable().default(null).describe('By default, that of `city` and `postcode`.'),
  lng: lngField.nullable().default(null),
  startAt: instantField,
  /** The last day. */
  endAt: dayField,
  contactRole: line(),
  sitePhone: phoneField.nullable().default(null),
  contractType: z.enum(CONTRACT_TYPES),
  hourlyRateCents: hourlyRateField,
  rates: z
    .array(datedRateSchema)
    .max(100)
    .default([])
    .describe('Raises: each replaces `hourlyRateCents` from its day.'),
  premiums: premiumsField,
  shifts: shiftsField,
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

/** `hired`: the client took the worker on. */
export const ENDED_BY = ['agency', 'client', 'worker', 'hired'] as const;

const cancellationSchema = z.object({
  /** Null where the agency did not say. */
  by: z.enum(ENDED_BY).nullable(),
  lastDay: dayField,
});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const cancellationInputSchema = z
  .object({
    by: z.enum(ENDED_BY).nullish(),
    lastDay: dayField.nullish().describe('By default, today.'),
  })
  .nullish();
export type CancellationInput = z.infer<typeof cancellationInputSchema>;

export const assignmentSchema = workerRecordSchema.extend({
  ...assignmentInputSchema.shape,
  lat: latField,
  lng: lngField,
  checklist: z.array(checklistItemSchema),
  cancelledAt: instantField.nullable(),
  cancellation: cancellationSchema.nullable().default(null),
  shiftPattern: shiftPatternSchema
    .nullable()
    .default(null)
    .describe('Given by the worker. It counts only while there are no `shifts`.'),
});
export type Assignment = z.infer<typeof assignmentSchema>;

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
