import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACEMENTS, type Allowance, type Placement } from '@shared/pay/allowances/allowance';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { Badge, Card, ConfirmButton, Row, Text } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';

const MOODS = { pending: 'warning', payout: 'success', savings: 'info' } as const;

export function AllowanceCard({ allowance }: { allowance: Allowance }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, amountCents, minutes, choice, decidedAt } = allowance;
  const amount = format.money(amountCents);
  const choose = useWrite(allowanceRoutes.choose, {
    about: id,
    onAnswer: (placed) => confirmDone(t(`allowances.${placed.choice as Placement}.done`)),
  });
  return (
    <Card>
      <Row spread wrap>
        <Text variant={decidedAt ? 'header' : 'figure'}>
          {amount} <Text variant="secondary">{t('allowances.gross')}</Text>
        </Text>
        <Badge mood={MOODS[choice]} label={t(`allowances.choice.${choice}`)} />
      </Row>
      <Text>{`${allowance.title} · ${allowance.client}`}</Text>
      {decidedAt ? (
        <Text variant="secondary">{t('allowances.decided', { date: format.date(decidedAt) })}</Text>
      ) : (
        PLACEMENTS.map((placement) => (
          <ConfirmButton
            key={placement}
            kind="outlined"
            label={t(`allowances.${placement}.action`)}
            disabled={choose.pending}
            title={t(`allowances.${placement}.title`, { amount })}
            body={t(`allowances.${placement}.body`, { hours: format.duration(minutes) })}
            confirm={t(`allowances.${placement}.confirm`)}
            onConfirm={() =>
              choose.send({ params: { id }, body: { choice: placement, amountCents } })
            }
          />
        ))
      )}
    </Card>
  );
}
