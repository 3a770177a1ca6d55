import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewedStatement } from '@shared/statements/statement';
import { Card, Column, Icon, Row, Text } from '../../components';
import { useFormat } from '../../hooks';
import { StatementBadge } from './StatementBadge';

export function StatementCard({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, weekStart, status, title, client, earnings, differences } = statement;
  return (
    <Card onPress={() => navigation.navigate('Statement', { id })}>
      <Row top>
        <Column grow gap="none">
          <Text variant="title">{t('statements.weekOf', { date: format.date(weekStart) })}</Text>
          <Text variant="secondary">{`${title} · ${client}`}</Text>
        </Column>
        <StatementBadge status={status} />
      </Row>
      <Row spread wrap>
        <Text variant="header">{format.duration(earnings.minutes)}</Text>
        {status === 'toSign' && differences.length > 0 && (
          <Row gap="xs">
            <Icon name="alert-circle-outline" size={18} ink="warning" />
            <Text variant="secondary" ink="warning">
              {t('statements.differing', { count: differences.length })}
            </Text>
          </Row>
        )}
      </Row>
    </Card>
  );
}
