import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveRoutes } from '@shared/work/leave/routes';
import { Button, EmptyState, ListScreen } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { useFormat, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { UploadRow } from '../../identity/uploads/UploadRow';
import { LEAVE_ICONS, LeaveCard } from './LeaveCard';

export function LeaveRequestsScreen({ navigation }: ScreenProps<'LeaveRequests'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const waiting = useUploads('leave').map((upload) => (
    <UploadRow
      key={upload.id}
      upload={upload}
      icon={LEAVE_ICONS[upload.absence.type]}
      title={`${t(`leave.types.${upload.absence.type}`)} · ${format.range(upload.absence)}`}
    />
  ));
  return (
    <ListScreen
      read={usePages(leaveRoutes.list, {})}
      header={waiting.length > 0 && waiting}
      row={(request) => <LeaveCard request={request} />}
      empty={
        waiting.length === 0 ? (
          <EmptyState icon="sunny" title={t('leave.empty.title')} body={t('leave.empty.body')} />
        ) : null
      }
      footer={
        <Button
          grow
          icon="add"
          label={t('leave.request')}
          onPress={() => navigation.navigate('LeaveForm')}
        />
      }
    />
  );
}
