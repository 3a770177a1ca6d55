import { SLOT_TYPES, type DocumentType, type Slot } from '@shared/hiring/documents/document';
import type { IconName } from '../../../components';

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

/** Where a slot's photographed pages are kept until they are sent. */
export function scanKeyOf({ type, label }: Slot): string {
  return `${type}/${label ?? ''}`;
}

export function certificatesBeingScanned(scanKeys: string[]): Slot[] {
  const prefix = scanKeyOf({ type: 'certificate', label: null });
  return scanKeys
    .filter((key) => key.startsWith(prefix))
    .map((key) => ({ type: 'certificate', label: key.slice(prefix.length) }));
}
