import { z } from 'zod';
import { dayField, idField, instantField, refField } from '../../api/fields';
import { storageKeyField } from '../../platform/files/file';

export const LEAVE_TYPES = ['paid', 'sick', 'other'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const LEAVE_DECISIONS = ['approved', 'refused', 'cancelled'] as const;
export type LeaveDecision = (typeof LEAVE_DECISIONS)[number];

export const LEAVE_STATUSES = ['pending', ...LEAVE_DECISIONS] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

/** A request in one of these holds its days. */
export const STANDING_LEAVE_STATUSES: readonly LeaveStatus[] = ['pending', 'approved'];

export const leaveInputSchema = z.object({
  type: z.enum(LEAVE_TYPES),
  from: dayField,
  to: dayField,
  attachmentKey: storageKeyField.nullable().default(null),
});
export type LeaveInput = z.infer<typeof leaveInputSchema>;
export type Absence = Omit<LeaveInput, 'attachmentKey'>;

export const leaveRequestSchema = leaveInputSchema.extend({
  id: idField,
  workerRef: refField,
  status: z.enum(LEAVE_STATUSES),
  /** The agency's, with its decision. */
  reason: z.string().nullable(),
  createdAt: instantField,
  updatedAt: instantField,
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;
