import { z } from 'zod';
import { dayField, idField, instantField, monthField } from '../api/fields';
import { slotSchema } from '../hiring/documents/document';
import { nextPayField } from '../pay/check/nextPay';
import { assignmentSchema } from '../work/assignments/assignment';
import { branchSchema } from '../work/workers/worker';

/** How many records of a kind are waiting. `id` and the details are those of the most urgent. */
const waiting = z.object({ count: z.int(), id: idField });

export const choreSchema = z.discriminatedUnion('kind', [
  waiting.extend({ kind: z.literal('cancellation'), title: z.string() }),
  waiting.extend({ kind: z.literal('contract'), title: z.string() }),
  waiting.extend({ kind: z.literal('proposal'), respondBy: instantField }),
  waiting.extend({ kind: z.literal('statement'), weekStart: dayField }),
  waiting.extend({ kind: z.literal('shortfall'), period: monthField, shortfallCents: z.int() }),
  waiting.extend({ kind: z.literal('document'), ...slotSchema.shape }),
  waiting.extend({ kind: z.literal('allowance'), amountCents: z.int() }),
]);
export type Chore = z.infer<typeof choreSchema>;

export const homeSchema = z.object({
  /** The one under way, or else the next. */
  assignment: assignmentSchema.nullable(),
  /** Most urgent first. */
  chores: z.array(choreSchema),
  availableAdvanceCents: z.int(),
  nextPay: nextPayField,
  /** The first day, from today, with no assignment, leave or unavailability. */
  freeFrom: z.iso.date(),
  branch: branchSchema,
});
export type Home = z.infer<typeof homeSchema>;
