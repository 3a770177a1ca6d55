import { z } from 'zod';
import { idField, instantField, monthField, refField, text } from '../../api/fields';
import { salaryCheckSchema } from './figures';

export const PAY_QUERY_STATUSES = ['open', 'answered'] as const;

export const MAX_MESSAGE_LENGTH = 2000;
export const payMessageField = text(MAX_MESSAGE_LENGTH).min(1);

export const payQueryInputSchema = z.object({ salaryId: idField, message: payMessageField });
export type PayQueryInput = z.infer<typeof payQueryInputSchema>;

export const payQuerySchema = payQueryInputSchema.extend({
  id: idField,
  workerRef: refField,
  salaryRef: refField,
  period: monthField,
  /** The figures as they stood when it was sent. */
  check: salaryCheckSchema.nullable(),
  status: z.enum(PAY_QUERY_STATUSES),
  answer: z.string().nullable(),
  answeredAt: instantField.nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type PayQuery = z.infer<typeof payQuerySchema>;

/** Whether a query told the agency of that shortfall. One sent before it showed, or grew, did not. */
export function tellsOf({ check }: Pick<PayQuery, 'check'>, shortfallCents: number): boolean {
  return check !== null && check.shortfallCents >= shortfallCents;
}
