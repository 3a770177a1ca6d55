import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { capitalised } from '@shared/format';
import type { DiaryEntry } from '@shared/pay/diary/entry';
import type { Day } from '@shared/time';
import { endsNextDay } from '@shared/work/shifts/hours';
import { minutesOf } from '@shared/work/wages/calculation';
import { LEGAL_PAY_RULES } from '@shared/work/wages/rules';
import { Badge, Card, Column, Divider, Icon, Row, Text, Touchable } from '../../../components';
import { draftKeyOf, useDrafts } from '../../../data/diaryDrafts';
import { useFormat } from '../../../hooks';
import { TOUCH } from '../../../theme';
import { MaximaNotice } from '../../work/wages/MaximaNotice';
import { useShiftText } from './useShiftText';

interface Props {
  weekStart: Day;
  entries: DiaryEntry[];
  onEdit(entry: DiaryEntry): void;
}

export function DiaryWeek({ weekStart, entries, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const drafts = useDrafts();
  const shiftText = useShiftText();
  return (
    <Card>
      <Row spread>
        <Text variant="title">
          {t('statements.weekOf', { date: format.dayAndMonth(weekStart) })}
        </Text>
        <Text variant="header">{format.duration(minutesOf(entries))}</Text>
      </Row>
      <Divider />
      {entries.map((entry) => (
        <Touchable key={draftKeyOf(entry)} onPress={() => onEdit(entry)}>
          <Row style={styles.day}>
            <Column grow gap="none">
              <Row wrap>
                <Text>{capitalised(format.weekdayDate(entry.date))}</Text>
                {endsNextDay(entry) && <Icon name="moon" size={14} />}
                {Object.values(drafts).includes(entry) && (
                  <Badge mood="warning" label={t('diary.draft')} />
                )}
              </Row>
              <Text variant="secondary">{shiftText(entry)}</Text>
            </Column>
            <Text variant="title">{format.duration(entry.minutes)}</Text>
            <Icon name="chevron-forward" />
          </Row>
        </Touchable>
      ))}
      <MaximaNotice days={entries} maxima={LEGAL_PAY_RULES} />
    </Card>
  );
}

const styles = StyleSheet.create({ day: { minHeight: TOUCH } });
