import type { Refusal } from '../../api/refusal';
import { checkRange } from '../../api/refusals';
import { rangesOverlap } from '../../time';
import { STANDING_LEAVE_STATUSES, type Absence, type LeaveStatus, type LeaveType } from './leave';
import { leaveRefusals } from './refusals';

type Requested = Absence & { status: LeaveStatus };

export function checkLeave(
  absence: Absence & { attached: boolean },
  others: Requested[],
): Refusal | null {
  return (
    checkRange(absence) ??
    checkOverlap(absence, others) ??
    checkAttachment(absence.type, absence.attached)
  );
}

function checkOverlap(absence: Absence, others: Requested[]): Refusal | null {
  const clash = others.find(
    (other) => STANDING_LEAVE_STATUSES.includes(other.status) && rangesOverlap(other, absence),
  );
  return clash
    ? leaveRefusals.leave_overlap({ type: clash.type, from: clash.from, to: clash.to })
    : null;
}

function checkAttachment(type: LeaveType, attached: boolean): Refusal | null {
  return type === 'sick' && !attached ? leaveRefusals.attachment_required() : null;
}
