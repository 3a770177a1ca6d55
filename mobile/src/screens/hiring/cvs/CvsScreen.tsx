import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { Badge, EmptyState, MenuRow, ReadScreen } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { useFormat, useRead } from '../../../hooks';
import { useUsableOffline } from '../../identity/uploads/useUsableOffline';
import { AddCv } from './AddCv';
import { CvSheet } from './CvSheet';

export function CvsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useRead(cvRoutes.list, {});
  const uploads = useUploads('cv');
  const [sheet, setSheet] = useState<{ id?: string; visible: boolean }>({ visible: false });
  const chosen = list.data?.items.find((cv) => cv.id === sheet.id);

  return (
    <ReadScreen read={useUsableOffline(list)} offlineText={t('uploads.offline')}>
      {({ items }) => (
        <>
          {list.data?.items.length === 0 && uploads.length === 0 && (
            <EmptyState
              icon="document-text"
              title={t('cvs.empty.title')}
              body={t('cvs.empty.body')}
            />
          )}
          {items.map((cv) => (
            <MenuRow
              key={cv.id}
              icon="document-text"
              title={cv.fileName}
              subtitle={t('cvs.added', { date: format.shortDate(cv.uploadedAt) })}
              onPress={() => setSheet({ id: cv.id, visible: true })}
            >
              {cv.isDefault && <Badge mood="success" label={t('cvs.default')} />}
            </MenuRow>
          ))}
          <AddCv count={items.length} />
          {chosen && (
            <CvSheet
              key={chosen.id}
              cv={chosen}
              visible={sheet.visible}
              onSetAside={() => setSheet({ id: chosen.id, visible: false })}
              onClose={() => setSheet({ visible: false })}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
