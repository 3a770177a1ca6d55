import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SalaryCheck } from '@shared/pay/check/figures';
import { PAY_LINES } from '@shared/pay/salaries/payLines';
import { Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { SPACE } from '../../../theme';

/** The expected figures beside the paid ones, and whatever moved between this salary and another. */
export function Comparison({ check }: { check: SalaryCheck }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { expected, paid, missing, summaries, broughtForwardCents } = check;
  const lines = (['minutes', ...PAY_LINES] as const).filter(
    (line) => expected[line] > 0 || paid[line] > 0,
  );
  const notes = [
    ['broughtForward', broughtForwardCents],
    ['paidAhead', -broughtForwardCents],
    ['backPay', check.backPayCents],
    ['deferred', check.deferredCents],
    ['setAside', check.setAsideCents],
  ] as const;

  return (
    <Card>
      <Column gap="sm" role="table" aria-label={t('check.title')}>
        <Row wrap role="row" style={styles.line}>
          <Text role="columnheader" variant="secondary">
            {t('salaries.lineByLine')}
          </Text>
          <Row style={styles.figures}>
            <Text role="columnheader" variant="secondary" style={styles.figure}>
              {t('salaries.expected')}
            </Text>
            <Text role="columnheader" variant="secondary" style={styles.figure}>
              {t('salaries.paid')}
            </Text>
          </Row>
        </Row>
        {lines.map((line) => {
          const shown = line === 'minutes' ? format.duration : format.exactMoney;
          const short = missing[line] > 0;
          return (
            <Row key={line} top wrap role="row" style={styles.line}>
              <Text role="rowheader" style={styles.name}>
                {t(`salaries.compared.${line}`)}
              </Text>
              <Row style={styles.figures}>
                <Text role="cell" style={styles.figure}>
                  {shown(expected[line])}
                </Text>
                <Text
                  role="cell"
                  ink={short ? 'warning' : 'text'}
                  style={[styles.figure, short && styles.short]}
                >
                  {shown(paid[line])}
                </Text>
              </Row>
            </Row>
          );
        })}
      </Column>
      {summaries > 1 && (
        <Text variant="caption">{t('salaries.notes.together', { summaries })}</Text>
      )}
      {notes.map(
        ([note, cents]) =>
          cents > 0 && (
            <Text key={note} variant="caption">
              {t(`salaries.notes.${note}`, { amount: format.exactMoney(cents) })}
            </Text>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, columnGap: SPACE.xs },
  name: { flexGrow: 1, flexBasis: 80 },
  figures: { marginLeft: 'auto', columnGap: SPACE.md },
  figure: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
  short: { fontWeight: '700' },
});
