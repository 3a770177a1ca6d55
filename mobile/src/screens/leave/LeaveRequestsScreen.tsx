import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveRequest } from '@shared/leave/leave';
import { leaveRoutes } from '@shared/leave/routes';
import { Button, ConfirmDialog, EmptyState, ListScreen } from '../../components';
import { useFormat, usePages, useWrite } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { LeaveCard } from './LeaveCard';

export function LeaveRequestsScreen({ navigation }: ScreenProps<'LeaveRequests'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [cancelling, setCancelling] = useState<LeaveRequest | null>(null);
  const cancel = useWrite(leaveRoutes.cancel, { done: t('leave.cancel.done') });
  return (
    <>
      <ListScreen
        read={usePages(leaveRoutes.list, {})}
        row={(request) => (
          <LeaveCard
            request={request}
            busy={cancel.pending}
            onCancel={() => setCancelling(request)}
          />
        )}
        empty={
          <EmptyState icon="sunny" title={t('leave.empty.title')} body={t('leave.empty.body')} />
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
      {cancelling && (
        <ConfirmDialog
          visible
          destructive
          title={t('leave.cancel.title')}
          body={t('leave.cancel.body', { dates: format.range(cancelling) })}
          confirm={t('leave.cancel.confirm')}
          cancel={t('leave.cancel.keep')}
          onConfirm={() => cancel.send({ params: { id: cancelling.id } })}
          onClose={() => setCancelling(null)}
        />
      )}
    </>
  );
}
