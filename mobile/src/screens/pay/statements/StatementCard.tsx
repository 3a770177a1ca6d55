import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { costlyLacks } from '@shared/pay/statements/rules';
import type { ReviewedStatement } from '@shared/pay/statements/statement';
import { Card, CardTitle, Icon, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { StatementBadge } from './StatementBadge';

export function StatementCard({ statement }: { statement: ReviewedStatement }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, weekStart, status, title, client, earnings, differences } = statement;
  return (
    <Card onPress={() => navigation.navigate('Statement', { id })}>
      <CardTitle
        title={t('statements.weekOf', { date: format.date(weekStart) })}
        subtitle={`${title} · ${client}`}
      >
        <StatementBadge status={status} />
      </CardTitle>
      <Row spread wrap>
        <Text variant="header">{format.duration(earnings.minutes)}</Text>
        {status === 'toSign' && differences.length + costlyLacks(statement).length > 0 && (
          <Row gap="xs" style={styles.notice}>
            <Icon name="alert-circle-outline" size={18} ink="warning" />
            <Text variant="secondary" ink="warning">
              {differences.length > 0
                ? t('statements.differing', { count: differences.length })
                : t('statements.lacking')}
            </Text>
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { flexShrink: 1 } });
