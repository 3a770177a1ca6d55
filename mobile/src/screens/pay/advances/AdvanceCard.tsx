import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Advance } from '@shared/pay/advances/advance';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { Badge, Card, Column, ConfirmButton, Row, Text } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';

const MOODS = {
  requested: 'warning',
  approved: 'info',
  paid: 'success',
  refused: 'danger',
  cancelled: 'neutral',
  deducted: 'neutral',
} as const;

export function AdvanceCard({ advance }: { advance: Advance }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, reason } = advance;
  const stage = advance.deducted ? 'deducted' : status;
  const decided = advance.paidOn ?? advance.decidedAt;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="header">{format.money(advance.amountCents)}</Text>
        <Badge mood={MOODS[stage]} label={t(`advances.statuses.${stage}`)} />
      </Row>
      <Column gap="none">
        <Text variant="secondary">
          {t('advances.dated.requested', { date: format.date(advance.createdAt) })}
        </Text>
        {decided && (
          <Text variant="secondary">
            {t(`advances.dated.${status}`, { date: format.date(decided) })}
          </Text>
        )}
      </Column>
      {reason && <Text>{t('advances.reason', { reason })}</Text>}
      {status === 'requested' && <Cancellation advance={advance} />}
    </Card>
  );
}

function Cancellation({ advance: { id, amountCents } }: { advance: Advance }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useWrite(advanceRoutes.cancel, { about: id, done: t('common.request.cancelled') });
  return (
    <ConfirmButton
      kind="outlined"
      label={t('common.request.cancel')}
      busy={cancel.pending}

      destructive
      title={t('common.request.cancelTitle')}
      body={t('advances.cancelBody', { amount: format.money(amountCents) })}
      confirm={t('common.request.cancel')}
      cancel={t('common.request.keep')}
      onConfirm={() => cancel.send({ params: { id } })}
    />
  );
}
