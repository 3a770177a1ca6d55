import { SLOT_TYPES, type DocumentType, type Slot } from '@shared/documents/document';
import { isSameSlot } from '@shared/documents/rules';
import type { IconName } from '../../components';

export const SLOT_ICONS: Record<DocumentType, IconName> = {
  identity: 'id-card',
  address: 'home',
  bank: 'card',
  healthCard: 'medkit',
  medicalCheck: 'pulse',
  drivingLicence: 'car',
  residencePermit: 'earth',
  certificate: 'ribbon',
};

/** The others usually carry an expiry date. */
export const UNDATED_TYPES: DocumentType[] = ['address', 'bank', 'healthCard'];

export const FIXED_SLOTS: Slot[] = SLOT_TYPES.map((type) => ({ type, label: null }));

/** Each certificate once, whether it is with the agency, on its way, or both. */
export function certificateSlots(slots: Slot[]): Slot[] {
  return slots
    .filter(
      (slot) =>
        slot.type === 'certificate' && slots.find((other) => isSameSlot(other, slot)) === slot,
    )
    .map(({ type, label }) => ({ type, label }));
}
