import type { ReactNode } from 'react';
import { slotName, type Slot } from '@shared/hiring/documents/document';
import type { Day } from '@shared/time';
import { useFormat } from '../../../hooks';
import { QueueSources } from '../../identity/uploads/QueueSources';
import { scanKeyOf } from './slots';

interface Props {
  slot: Slot;
  expiresOn?: Day | null;
  disabled?: boolean;
  onQueued?(): void;
}

/** The ways to put a file in a slot. */
export function SlotSources({ slot: { type, label }, expiresOn, ...sources }: Props): ReactNode {
  const { language } = useFormat();
  const slot = { type, label };
  return (
    <QueueSources
      {...sources}
      target={{ purpose: 'document', slot, expiresOn }}
      name={slotName(slot, language)}
      scanKey={scanKeyOf(slot)}
    />
  );
}
