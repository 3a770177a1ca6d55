import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Advance } from '@shared/pay/advances/advance';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { withdrawalRoutes } from '@shared/pay/withdrawals/routes';
import type { Withdrawal } from '@shared/pay/withdrawals/withdrawal';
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

const CANCELLATIONS = { advances: advanceRoutes.cancel, withdrawals: withdrawalRoutes.cancel };

interface Props {
  kind: keyof typeof CANCELLATIONS;
  request: Withdrawal & Partial<Pick<Advance, 'deducted'>>;
}

/** A request for money: an advance, or a withdrawal from savings. */
export function RequestCard({ kind, request }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, reason } = request;
  const stage = request.deducted ? 'deducted' : status;
  const decided = request.paidOn ?? request.decidedAt;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="header">{format.money(request.amountCents)}</Text>
        <Badge mood={MOODS[stage]} label={t(`advances.statuses.${stage}`)} />
      </Row>
      <Column gap="none">
        <Text variant="secondary">
          {t('advances.dated.requested', { date: format.date(request.createdAt) })}
        </Text>
        {decided && (
          <Text variant="secondary">
            {t(`advances.dated.${status}`, { date: format.date(decided) })}
          </Text>
        )}
      </Column>
      {reason && <Text>{t('advances.reason', { reason })}</Text>}
      {status === 'requested' && <Cancellation kind={kind} request={request} />}
    </Card>
  );
}

function Cancellation({ kind, request: { id, amountCents } }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = useWrite(CANCELLATIONS[kind], { about: id, done: t('common.request.cancelled') });
  return (
    <ConfirmButton
      kind="outlined"
      label={t('common.request.cancel')}
      busy={cancel.pending}

      destructive
      title={t('common.request.cancelTitle')}
      body={t(`${kind}.cancelBody`, { amount: format.money(amountCents) })}
      confirm={t('common.request.cancel')}
      cancel={t('common.request.keep')}
      onConfirm={() => cancel.send({ params: { id } })}
    />
  );
}
