import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '@shared/hiring/alerts/alert';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { Badge, Card, Column, Row, Text, Toggle } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { SPACE } from '../../../theme';
import { useCriteriaSummary } from '../search/useCriteriaSummary';

export function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const summaryOf = useCriteriaSummary();
  const { id, name, frequency, lastSentAt } = alert;
  const toggle = useWrite(alertRoutes.update, { about: id });
  const active = toggle.sending?.body.active ?? alert.active;

  return (
    <View>
      <Card onPress={() => navigation.navigate('AlertResults', { id })}>
        <Column gap="xs" style={styles.wording}>
          <Text variant="title">{name}</Text>
          <Text variant="secondary" numberOfLines={3}>
            {summaryOf(alert)}
          </Text>
        </Column>
        <Row spread wrap>
          <Badge
            mood={active ? 'info' : 'neutral'}
            label={t(active ? `alerts.frequencies.${frequency}` : 'alerts.off')}
          />
          {lastSentAt !== null && (
            <Text variant="caption">
              {t('alerts.lastSent', { date: format.shortDate(lastSentAt) })}
            </Text>
          )}
        </Row>
      </Card>
      <Toggle
        label={name}
        checked={active}
        onChange={(wanted) => toggle.send({ params: { id }, body: { active: wanted } })}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  wording: { marginRight: 64 },
  toggle: { position: 'absolute', top: 2, right: 0, paddingHorizontal: SPACE.lg },
});
