import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Movement } from '@shared/pay/savings/movement';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { useFormat, useToday } from '../../../hooks';

export function MovementCard({ movement }: { movement: Movement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { origin, label, amountCents, minutes } = movement;
  const sign = amountCents > 0 || minutes > 0 ? '+' : '';
  return (
    <Card>
      <Row top gap="md">
        <Column grow gap="xs">
          <Text variant="title">{t(`savings.origin.${origin}`, { label })}</Text>
          <Row wrap>
            <Text variant="secondary">{format.date(movement.date)}</Text>
            {movement.date > today && <Badge mood="info" label={t('savings.coming')} />}
            {movement.reversedAt && <Badge label={t('savings.reversed')} />}
          </Row>
        </Column>
        <Column gap="xs" style={styles.figures}>
          <Text variant="title" ink={sign ? 'success' : 'text'}>
            {sign + format.exactMoney(amountCents)}
          </Text>
          <Text variant="secondary">{sign + format.duration(minutes)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
