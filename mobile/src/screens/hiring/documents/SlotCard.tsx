import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { slotName, type Document, type Slot } from '@shared/hiring/documents/document';
import { asOf, isSameSlot, renewalHorizon } from '@shared/hiring/documents/rules';
import { Card, MenuRow, Summary } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { useFormat, useNow } from '../../../hooks';
import { useScans } from '../../identity/uploads/scans';
import { UploadRow } from '../../identity/uploads/UploadRow';
import { scanKeyOf, SLOT_ICONS, UNDATED_TYPES } from './slots';
import { SlotSources } from './SlotSources';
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
  const uploads = useUploads('document').filter((upload) => isSameSlot(upload.slot, slot));
  const scannedPages = useScans((scans) => scans[scanKeyOf(slot)]?.length);
  const sent = documents?.find((document) => isSameSlot(document, slot));
  const heading = { icon: SLOT_ICONS[slot.type], title: slotName(slot, format.language) };

  function noteOn({ status, rejectReason, expiresOn, createdAt }: Document): string | null {
    if (scannedPages) return t('uploads.scan.waiting', { count: scannedPages });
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

  const uploadTitle = sent
    ? t('documents.replace.newFile', { name: heading.title })
    : heading.title;
  const uploadRows = uploads.map((upload) => (
    <UploadRow key={upload.id} upload={upload} icon={heading.icon} title={uploadTitle} />
  ));
  if (!sent) {
    if (uploads.length > 0) return uploadRows;
    return (
      <Card>
        <Summary {...heading} subtitle={slot.label ? null : t(`documents.examples.${slot.type}`)}>
          {documents && <StatusBadge status="missing" />}
        </Summary>
        <SlotSources slot={slot} />
      </Card>
    );
  }
  const document = asOf(sent, now);
  return (
    <>
      <MenuRow
        {...heading}
        subtitle={noteOn(document)}
        onPress={() => navigation.navigate('Document', { id: document.id })}
      >
        <StatusBadge status={document.status} />
      </MenuRow>
      {uploadRows}
    </>
  );
}
