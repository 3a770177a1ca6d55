import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeaveRequest, LeaveStatus } from '@shared/leave/leave';
import { Badge, Button, Card, Row, Summary, Text } from '../../components';
import { useFormat } from '../../hooks';
import type { Mood } from '../../theme';

const ICONS = { paid: 'sunny', sick: 'medkit', other: 'calendar' } as const;
const MOODS: Record<LeaveStatus, Mood> = {
  pending: 'warning',
  approved: 'success',
  refused: 'danger',
  cancelled: 'neutral',
};

interface Props {
  request: LeaveRequest;
  busy: boolean;
  onCancel(): void;
}

export function LeaveCard({ request, busy, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useFormat().range(request);
  const { id, type, status, reason, attachmentKey } = request;
  return (
    <Card>
      <Summary icon={ICONS[type]} title={t(`leave.types.${type}`)} subtitle={dates}>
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
            <Button
              grow
              kind="outlined"
              label={t('common.cancel')}
              aria-label={`${t('common.cancel')}, ${dates}`}
              disabled={busy}
              onPress={onCancel}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
