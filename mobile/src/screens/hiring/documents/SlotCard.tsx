import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { slotName, type Document, type Slot } from '@shared/hiring/documents/document';
import { asOf, isSameSlot, renewalHorizon } from '@shared/hiring/documents/rules';
import { Card, MenuRow, Summary } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { useFormat, useNow } from '../../../hooks';
import { QueueSources } from '../../identity/uploads/QueueSources';
import { UploadRow } from '../../identity/uploads/UploadRow';
import { SLOT_ICONS, UNDATED_TYPES } from './slots';
import { StatusBadge } from './StatusBadge';

interface Props {
  slot: Slot;
  /** Undefined on a phone that has never seen them, which then claims no status. */
  documents: Document[] | undefined;
}

export function SlotCard({ slot, documents }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const upload = useUploads('document').find((waiting) => isSameSlot(waiting.slot, slot));
  const sent = documents?.find((document) => isSameSlot(document, slot));
  const heading = { icon: SLOT_ICONS[slot.type], title: slotName(slot, format.language) };

  function noteOn({ status, rejectReason, expiresOn, createdAt }: Document): string | null {
    if (status === 'rejected') return rejectReason;
    if (expiresOn === null) {
      return status === 'uploaded' && !UNDATED_TYPES.includes(slot.type)
        ? t('documents.expiry.wanted')
        : t('documents.received', { date: format.shortDate(createdAt) });
    }
    const date = format.date(expiresOn);
    if (status === 'expired') return t('documents.expiredOn', { date });
    return t(expiresOn <= renewalHorizon(now) ? 'documents.renewBy' : 'documents.expiresOn', {
      date,
    });
  }

  if (upload) return <UploadRow upload={upload} {...heading} />;
  if (!sent) {
    return (
      <Card>
        <Summary {...heading} subtitle={t(`documents.examples.${slot.type}`)}>
          {documents && <StatusBadge status="missing" />}
        </Summary>
        <QueueSources target={{ purpose: 'document', slot }} name={heading.title} />
      </Card>
    );
  }
  const document = asOf(sent, now);
  return (
    <MenuRow
      {...heading}
      subtitle={noteOn(document)}
      onPress={() => navigation.navigate('Document', { id: document.id })}
    >
      <StatusBadge status={document.status} />
    </MenuRow>
  );
}
