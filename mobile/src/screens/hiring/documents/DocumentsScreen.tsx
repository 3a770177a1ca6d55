import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { certificateSlots } from '@shared/hiring/documents/rules';
import { Button, ReadScreen, Section, Text } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { useHiddenInSwitcher, useRead } from '../../../hooks';
import { useScans } from '../../identity/uploads/scans';
import { useUsableOffline } from '../../identity/uploads/useUsableOffline';
import { CertificateSheet } from './CertificateSheet';
import { SlotCard } from './SlotCard';
import { certificatesBeingScanned, FIXED_SLOTS } from './slots';

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  useHiddenInSwitcher();
  const list = useRead(documentRoutes.list, {});
  const documents = list.data?.items;
  const onTheirWay = useUploads('document').map((upload) => upload.slot);
  const certificates = certificateSlots([...(documents ?? []), ...onTheirWay]);
  const beingScanned = certificatesBeingScanned(Object.keys(useScans()));
  const [adding, setAdding] = useState(false);

  return (
    <ReadScreen read={useUsableOffline(list)} offlineText={t('uploads.offline')}>
      {() => (
        <>
          {FIXED_SLOTS.map((slot) => (
            <SlotCard key={slot.type} slot={slot} documents={documents} />
          ))}
          <Section title={t('documents.certificates.title')}>
            <Text variant="secondary">{t('documents.examples.certificate')}</Text>
            {certificateSlots([...certificates, ...beingScanned]).map((slot) => (
              <SlotCard key={slot.label} slot={slot} documents={documents} />
            ))}
            <Button
              kind="outlined"
              icon="add"
              label={t('documents.certificates.add')}
              onPress={() => setAdding(true)}
            />
          </Section>
          <CertificateSheet
            visible={adding}
            certificates={certificates}
            onClose={() => setAdding(false)}
          />
        </>
      )}
    </ReadScreen>
  );
}
