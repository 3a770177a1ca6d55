import { z } from 'zod';
import { centsField, idField, instantField, refField } from '../../api/fields';
import { workerRecordSchema } from '../../work/workers/record';

export const PLACEMENTS = ['payout', 'savings'] as const;
export type Placement = (typeof PLACEMENTS)[number];

export const ALLOWANCE_CHOICES = ['pending', ...PLACEMENTS] as const;

export const allowanceInputSchema = z.object({
  assignmentRef: refField,
  amountCents: centsField.positive(),
});
export type AllowanceInput = z.infer<typeof allowanceInputSchema>;

export const allowanceSchema = workerRecordSchema.extend({
  ...allowanceInputSchema.shape,
  assignmentId: idField,
  title: z.string(),
  client: z.string(),
  /** What it is worth in time savings, at the assignment's rate. */
  minutes: z.int(),
  choice: z.enum(ALLOWANCE_CHOICES),
  decidedAt: instantField.nullable(),
});
export type Allowance = z.infer<typeof allowanceSchema>;
