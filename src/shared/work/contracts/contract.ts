import { z } from 'zod';
import { idField, instantField, line, refField } from '../../api/fields';
import type { Refusal } from '../../api/refusal';
import { storageKeyField } from '../../platform/files/file';
import type { Day, Instant } from '../../time';
import { assignmentSchema } from '../assignments/assignment';
import { hasDaysLeft, lastDayOf } from '../assignments/schedule';
import { workerRecordSchema } from '../workers/record';
import { differenceSchema } from './differences';
import { contractRefusals } from './refusals';
import { termsSchema } from './terms';

export const CONTRACT_STATUSES = ['toSign', 'signed', 'withdrawn'] as const;

export const contractInputSchema = z.object({
  assignmentRef: refField,
  pdfKey: storageKeyField,
  /** Tells it from the assignment's other contracts: "Avenant du 18 au 29 janvier". */
  title: line(120).nullable().default(null),
});

export const openingSchema = z.object({
  /** The app could not draw the PDF, and handed it over. */
  inAnotherApp: z.boolean().default(false),
});
export type Opening = z.infer<typeof openingSchema>;

export const contractSchema = workerRecordSchema.extend({
  assignmentId: idField,
  assignmentRef: refField,
  assignment: termsSchema
    .extend(assignmentSchema.pick({ cancelledAt: true, cancellation: true }).shape)
    .describe(
      "The assignment's terms when the contract was sent. Only `cancelledAt` and `cancellation` are today's.",
    ),
  assignmentNow: termsSchema
    .nullable()
    .default(null)
    .describe("The assignment's terms today, if they have changed since."),
  title: z.string().nullable(),
  pdfKey: storageKeyField,
  pdfSha256: z.string(),
  status: z.enum(CONTRACT_STATUSES),
  openedAt: instantField.nullable(),
  openedInAnotherApp: z
    .boolean()
    .default(false)
    .describe("Jalon could not show the PDF on the worker's phone, and offered it to another app."),
  signedAt: instantField.nullable(),
  signatureHash: z.string().nullable(),
  certificateKey: storageKeyField.nullable(),
});
export type Contract = z.infer<typeof contractSchema>;

export const comparedContractSchema = contractSchema.extend({
  differences: z.array(differenceSchema),
});
export type ComparedContract = z.infer<typeof comparedContractSchema>;

export function checkUnsigned({ status }: Pick<Contract, 'status'>): Refusal | null {
  return status === 'toSign' ? null : contractRefusals[`contract_${status}`]();
}

/** The last day of its assignment, if that was cancelled with a notice that is still being worked. */
export function noticeEndOf(
  { assignment, assignmentNow }: Contract,
  timeZone: string,
  now: Instant,
): Day | null {
  const schedule = { ...assignment, ...assignmentNow, shiftPattern: null };
  return hasDaysLeft(schedule, timeZone, now) ? lastDayOf(schedule) : null;
}
