import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MonthBalance } from '@shared/savings/movement';
import { Card, Column, Divider, Row, Text } from '../../components';
import { useFormat } from '../../hooks';
import { themedStyles } from '../../theme';

const HEIGHT = 96;

/** A bar for the balance at the end of each month, under a line at the highest. */
export function BalanceChart({ history }: { history: MonthBalance[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const peak = Math.max(0, ...history.map(({ amountCents }) => amountCents));
  const spoken = history.map(
    ({ month, amountCents }) => `${format.month(month)} ${format.money(amountCents)}`,
  );
  return (
    <Card>
      <Row spread wrap>
        <Text variant="secondary">{t('savings.chart')}</Text>
        <Text variant="caption">{format.money(peak)}</Text>
      </Row>
      <Column gap="none" accessible role="img" aria-label={spoken.join(', ')}>
        <Divider />
        <Row gap="xs">
          {history.map(({ month, amountCents }) => (
            <Column key={month} grow gap="xs">
              <View style={styles.track}>
                <View
                  style={[styles.bar, amountCents > 0 && { height: (HEIGHT * amountCents) / peak }]}
                />
              </View>
              <Text center variant="caption" maxFontSizeMultiplier={1.3}>
                {format.pattern(`${month}-01`, 'LLLLL')}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: 1, borderRadius: 4, backgroundColor: theme.accent },
}));
