import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACEMENTS, type Allowance, type Placement } from '@shared/allowances/allowance';
import { Badge, Button, Card, Row, Text } from '../../components';
import { useFormat } from '../../hooks';

const MOODS = { pending: 'warning', payout: 'success', savings: 'info' } as const;

interface Props {
  allowance: Allowance;
  busy: boolean;
  onChoose(choice: Placement): void;
}

export function AllowanceCard({ allowance, busy, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { choice, decidedAt } = allowance;
  return (
    <Card>
      <Row spread wrap>
        <Text variant={decidedAt ? 'header' : 'figure'}>
          {format.money(allowance.amountCents)}{' '}
          <Text variant="secondary">{t('allowances.gross')}</Text>
        </Text>
        <Badge mood={MOODS[choice]} label={t(`allowances.choice.${choice}`)} />
      </Row>
      <Text>{`${allowance.title} · ${allowance.client}`}</Text>
      {decidedAt ? (
        <Text variant="secondary">{t('allowances.decided', { date: format.date(decidedAt) })}</Text>
      ) : (
        PLACEMENTS.map((placement) => (
          <Button
            key={placement}
            kind="outlined"
            label={t(`allowances.${placement}.action`)}
            disabled={busy}
            onPress={() => onChoose(placement)}
          />
        ))
      )}
    </Card>
  );
}
