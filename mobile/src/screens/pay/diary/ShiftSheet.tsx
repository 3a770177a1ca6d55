import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Refusal } from '@shared/api/refusal';
import {
  endsNextDay,
  readShift,
  spansClockChange,
  type DiaryEntry,
  type TypedShift,
} from '@shared/pay/diary/entry';
import type { Day } from '@shared/time';
import { LEGAL_PAY_RULES } from '@shared/work/wages/rules';
import {
  Button,
  ClockField,
  Column,
  ConfirmButton,
  DateField,
  Field,
  FigureLine,
  Row,
  Sheet,
  Text,
  TextField,
  UnsavedGuard,
} from '../../../components';
import { noteDay } from '../../../data/diaryDrafts';
import { useFormat, useToday } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';
import { MaximaNotice } from '../../work/wages/MaximaNotice';

interface Props {
  /** The day being noted. Null closes the sheet. */
  date: Day | null;
  entries: DiaryEntry[];
  onDate(date: Day | null): void;
}

export function ShiftSheet({ date, entries, onDate }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [edits, setEdits] = useState<Partial<TypedShift> & { date?: Day }>({});
  const [tried, setTried] = useState(false);
  const dirty = Boolean(edits.start || edits.end || edits.breakMinutes);
  if (!date) return <UnsavedGuard dirty={dirty} />;

  const noted = entries.find((entry) => entry.date === date);
  const edited = edits.date === date ? edits : { date };
  const typed = {
    start: noted?.start ?? '',
    end: noted?.end ?? '',
    breakMinutes: String(noted?.breakMinutes ?? ''),
    ...edited,
  };
  const reading = readShift(date, typed, format.timeZone);
  const entry = reading instanceof Refusal ? null : reading;

  const bind = (
    name: keyof TypedShift,
  ): { label: string; value: string; onChangeText(text: string): void } => ({
    label: t(`diary.${name}`),
    value: typed[name],
    onChangeText: (text) => setEdits({ ...edited, [name]: text }),
  });

  const finish = (kept: DiaryEntry | null): void => {
    noteDay(date, kept);
    confirmDone(
      kept ? t('diary.noted', { hours: format.duration(kept.minutes) }) : t('diary.erase.done'),
    );
    setEdits({});
    setTried(false);
    onDate(null);
  };

  function moveTo(day: Day): void {
    setEdits({ ...edited, date: day });
    onDate(day);
  }

  return (
    <Sheet dirty={dirty} visible title={t('diary.note')} onClose={() => onDate(null)}>
      <DateField label={t('diary.day')} value={date} max={today} onChange={moveTo} />
      <Field
        hint={t('diary.hint')}
        error={tried && reading instanceof Refusal ? reading.worded(format) : undefined}
      >
        <Row style={styles.times}>
          <Column grow>
            <ClockField autoFocus={!noted} {...bind('start')} />
          </Column>
          <Column grow>
            <ClockField {...bind('end')} />
          </Column>
          <Column grow>
            <TextField
              selectTextOnFocus
              inputMode="numeric"
              maxLength={3}
              placeholder="0"
              {...bind('breakMinutes')}
            />
          </Column>
        </Row>
      </Field>
      {entry && (
        <>
          <FigureLine total label={t('diary.worked')} value={format.duration(entry.minutes)} />
          {endsNextDay(entry) && <Text variant="secondary">{t('diary.overnight')}</Text>}
          {spansClockChange(entry) && <Text variant="secondary">{t('diary.clockChange')}</Text>}
          <MaximaNotice days={[entry]} maxima={LEGAL_PAY_RULES} />
        </>
      )}
      <Row wrap>
        {noted && (
          <ConfirmButton
            grow
            kind="danger"
            label={t('diary.erase.action')}

            title={t('diary.erase.title')}
            body={t('diary.erase.body', { date: format.weekdayDate(date) })}
            confirm={t('diary.erase.confirm')}
            onConfirm={() => finish(null)}
          />
        )}
        <Button
          grow
          label={t('common.save')}
          onPress={() => (entry ? finish(entry) : setTried(true))}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-end' } });
