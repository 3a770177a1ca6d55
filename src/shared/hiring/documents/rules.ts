import type { Refusal } from '../../api/refusal';
import { commonRefusals } from '../../api/refusals';
import { agencyDay, shiftDay, type Day, type Instant } from '../../time';
import type { Document, DocumentStatus, Slot } from './document';
import { documentRefusals } from './refusals';

export const MAX_CERTIFICATES = 20;
const REMINDER_DAYS = 30;

/** A document that expires by this day is due for renewal. */
export function renewalHorizon(now: Instant): Day {
  return shiftDay(agencyDay(now), REMINDER_DAYS);
}

/** The document as it reads now. It is still valid on its expiry date. */
export function asOf<Dated extends Pick<Document, 'status' | 'expiresOn'>>(
  document: Dated,
  now: Instant,
): Dated {
  const expired = document.expiresOn !== null && document.expiresOn < agencyDay(now);
  return expired ? { ...document, status: 'expired' } : document;
}

export function needsReplacing({ status }: Pick<Document, 'status'>): boolean {
  return status === 'rejected' || status === 'expired';
}

/** Nobody prolongs their own document: such a change goes back to the agency. */
export function prolongs(before: Day | null, after: Day | null): boolean {
  return before !== null && (after === null || after > before);
}

/**
 * The expiry date of a file that replaces another: the one just `given`, unless it has passed. With
 * none given, it is a better copy and keeps the `current` date, unless that was due for renewal.
 */
export function expiryOfReplacement(
  current: Day | null,
  given: Day | null | undefined,
  now: Instant,
): Day | null {
  if (given === undefined) return current && current > renewalHorizon(now) ? current : null;
  return given && given >= agencyDay(now) ? given : null;
}

export function isSameSlot(a: Slot, b: Slot): boolean {
  return a.type === b.type && a.label?.toLowerCase() === b.label?.toLowerCase();
}

/** Each certificate once, whether it is with the agency, on its way, or both. */
export function certificateSlots(slots: Slot[]): Slot[] {
  return slots
    .filter(
      (slot) =>
        slot.type === 'certificate' && slots.find((other) => isSameSlot(other, slot)) === slot,
    )
    .map(({ type, label }) => ({ type, label }));
}

export function checkSlot(slot: Slot, filled: Slot[]): Refusal | null {
  if (slot.type !== 'certificate') {
    return slot.label === null ? null : commonRefusals.invalid({ expected: 'nothing' }).at('label');
  }
  if (slot.label === null) return commonRefusals.required().at('label');
  const others = filled.filter((other) => other.type === slot.type && !isSameSlot(other, slot));
  return others.length >= MAX_CERTIFICATES
    ? documentRefusals.certificate_limit({ max: MAX_CERTIFICATES })
    : null;
}

/** A validation can be taken back. A rejected or expired document waits for the user. */
export function checkDecision(from: DocumentStatus): Refusal | null {
  return from === 'uploaded' || from === 'validated' ? null : commonRefusals.already_decided();
}
