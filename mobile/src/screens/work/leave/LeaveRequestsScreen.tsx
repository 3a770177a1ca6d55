import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveRoutes } from '@shared/work/leave/routes';
import { Button, EmptyState, ListScreen } from '../../../components';
import { useUploads } from '../../../data/uploads';
import { usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { useLeaveDraft } from './draft';
import { LeaveCard } from './LeaveCard';
import { DraftNotice, QueuedRequest } from './UnsentRequests';

export function LeaveRequestsScreen({ navigation }: ScreenProps<'LeaveRequests'>): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useLeaveDraft() !== undefined;
  const waiting = [
    ...(hasDraft ? [<DraftNotice key="draft" />] : []),
    ...useUploads('leave').map((upload) => <QueuedRequest key={upload.id} upload={upload} />),
  ];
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
