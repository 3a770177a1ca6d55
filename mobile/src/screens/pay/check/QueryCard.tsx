import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayQuery } from '@shared/pay/check/query';
import { Badge, Callout, Card, CardTitle, Text } from '../../../components';
import { useFormat } from '../../../hooks';

const MOODS = { open: 'info', answered: 'success' } as const;

/** In a list, where it leads to its salary, it shows only the start of the message. */
export function QueryCard({ query, onPress }: { query: PayQuery; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, message, answer, answeredAt, createdAt } = query;
  return (
    <Card onPress={onPress}>
      <CardTitle title={t('check.queries.sentOn', { date: format.dayAndMonth(createdAt) })}>
        <Badge mood={MOODS[status]} label={t(`check.queries.statuses.${status}`)} />
      </CardTitle>
      <Text variant="secondary" numberOfLines={onPress && 3}>
        {message}
      </Text>
      {answer && answeredAt && (
        <Callout
          mood="info"
          icon="chatbubble-outline"
          title={t('check.queries.answeredOn', { date: format.dayAndMonth(answeredAt) })}
          text={answer}
        />
      )}
    </Card>
  );
}
