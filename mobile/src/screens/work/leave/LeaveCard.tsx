import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveRequest, LeaveStatus } from '@shared/work/leave/leave';
import { leaveRoutes } from '@shared/work/leave/routes';
import { Badge, Button, Card, ConfirmButton, Row, Summary, Text } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import type { Mood } from '../../../theme';

export const LEAVE_ICONS = { paid: 'sunny', sick: 'medkit', other: 'calendar' } as const;
const MOODS: Record<LeaveStatus, Mood> = {
  pending: 'warning',
  approved: 'success',
  refused: 'danger',
  cancelled: 'neutral',
};

export function LeaveCard({ request }: { request: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useFormat().range(request);
  const { id, type, status, reason, attachmentKey } = request;
  const cancel = useWrite(leaveRoutes.cancel, { about: id, done: t('common.request.cancelled') });
  return (
    <Card>
      <Summary icon={LEAVE_ICONS[type]} title={t(`leave.types.${type}`)} subtitle={dates}>
        <Badge mood={MOODS[status]} label={t(`leave.statuses.${status}`)} />
      </Summary>
      {reason && <Text>{t('leave.reason', { reason })}</Text>}
      {(attachmentKey || status === 'pending') && (
        <Row wrap>
          {attachmentKey && (
            <Button
              grow
              kind="outlined"
              icon="attach"
              label={t('leave.attachment.name')}
              aria-label={`${t('leave.attachment.name')}, ${dates}`}
              onPress={() => navigation.navigate('LeaveAttachment', { id })}
            />
          )}
          {status === 'pending' && (
            <ConfirmButton
              grow
              kind="outlined"
              label={t('common.cancel')}
              aria-label={`${t('common.cancel')}, ${dates}`}
              busy={cancel.pending}
              destructive
              title={t('common.request.cancelTitle')}
              body={t('leave.cancelBody', { dates })}
              confirm={t('common.request.cancel')}
              cancel={t('common.request.keep')}
              onConfirm={() => cancel.send({ params: { id } })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
