import type { Refusal } from '../api/refusal';
import { checkRange } from '../api/refusals';
import { rangesOverlap } from '../time';
import { STANDING_LEAVE_STATUSES, type LeaveInput, type LeaveRequest } from './leave';
import { leaveRefusals } from './refusals';

export function checkLeave(input: LeaveInput, others: LeaveRequest[]): Refusal | null {
  return checkRange(input) ?? checkOverlap(input, others) ?? checkAttachment(input);
}

function checkOverlap(input: LeaveInput, others: LeaveRequest[]): Refusal | null {
  const clash = others.find(
    (other) => STANDING_LEAVE_STATUSES.includes(other.status) && rangesOverlap(other, input),
  );
  return clash
    ? leaveRefusals.leave_overlap({ type: clash.type, from: clash.from, to: clash.to })
    : null;
}

function checkAttachment({ type, attachmentKey }: LeaveInput): Refusal | null {
  return type === 'sick' && attachmentKey === null ? leaveRefusals.attachment_required() : null;
}
