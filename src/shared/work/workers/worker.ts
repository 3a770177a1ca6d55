import { z } from 'zod';
import { centsField, emailField, idField, instantField, line, phoneField } from '../../api/fields';
import { profileSchema } from '../../identity/accounts/profile';
import { workerParams } from './record';

/** The agency's local office, which the worker calls. */
export const branchSchema = z.object({
  branchName: line().nullable(),
  branchPhone: phoneField.nullable(),
  branchEmail: emailField.nullable(),
});
export type Branch = z.infer<typeof branchSchema>;

/** How the agency reaches the worker. The linked account has an address of its own. */
const contactSchema = z.object({ email: emailField.nullable(), phone: phoneField.nullable() });

/** An optional field that is left out stays as it is, and null clears it. */
export const workerInputSchema = z.object({
  firstName: line(80),
  lastName: line(80),
  /** A new worker's is 0. */
  advanceCeilingCents: centsField.optional(),
  ...contactSchema.partial().shape,
  ...branchSchema.partial().shape,
});
export type WorkerInput = z.infer<typeof workerInputSchema>;

export const workerSchema = z.object({
  ...workerParams.shape,
  ...workerInputSchema.required().shape,
  /** The linked account. */
  profileId: idField.nullable(),
  account: profileSchema.pick({ firstName: true, lastName: true, email: true }).nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Worker = z.infer<typeof workerSchema>;
