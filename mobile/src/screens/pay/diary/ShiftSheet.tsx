import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@shared/api/refusal';
import { readShift, spansClockChange, type DiaryEntry } from '@shared/pay/diary/entry';
import type { Day } from '@shared/time';
import { endsNextDay, type TypedShift } from '@shared/work/shifts/hours';
import { LEGAL_PAY_RULES } from '@shared/work/wages/rules';
import {
  Button,
  ConfirmButton,
  DateField,
  FigureLine,
  Row,
  Sheet,
  Text,
  UnsavedGuard,
} from '../../../components';
import { noteDay } from '../../../data/diaryDrafts';
import { useFormat, useToday } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';
import { ShiftFields } from '../../work/shifts/ShiftFields';
import { MaximaNotice } from '../../work/wages/MaximaNotice';
import { useShiftText } from './useShiftText';

/** The day on which the sheet opens. If it `isEntry`, choosing another day moves that entry. */
export interface OpenedDay {
  date: Day;
  isEntry: boolean;
}

interface Props {
  /** Null while the sheet is closed. */
  opened: OpenedDay | null;
  entries: DiaryEntry[];
  /** Set if the diary goes on before this day, in pages that have not been read. */
  unreadBefore: Day | undefined;
  onClose(): void;
}

type Edits = Partial<TypedShift> & { openedOn?: Day; date?: Day };

export function ShiftSheet({ opened, entries, unreadBefore, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shiftText = useShiftText();
  const [edits, setEdits] = useState<Edits>({});
  const [tried, setTried] = useState(false);
  const dirty = Boolean(edits.start || edits.end || edits.breakMinutes);
  if (!opened) return <UnsavedGuard dirty={dirty} />;

  const entryOn = (day: Day): DiaryEntry | undefined => entries.find(({ date }) => date === day);
  const edited = edits.openedOn === opened.date ? edits : { openedOn: opened.date };
  const date = edited.date ?? opened.date;
  const shown = entryOn(opened.isEntry ? opened.date : date);
  const typed = {
    start: shown?.start ?? '',
    end: shown?.end ?? '',
    breakMinutes: String(shown?.breakMinutes ?? ''),
    ...edited,
  };
  const reading = readShift(date, typed, format.timeZone);
  const entry = reading instanceof Refusal ? null : reading;
  const edit = (changes: Edits): void => setEdits({ ...edited, ...changes });

  function lossOn(day: Day): string | null {
    const noted = entryOn(day);
    const words = { date: format.weekdayDate(day), shift: noted && shiftText(noted) };
    if (noted) return t('diary.replace.body', words);
    return unreadBefore && day < unreadBefore ? t('diary.replace.unread', words) : null;
  }
  const loss = date === opened.date ? null : lossOn(date);

  function finish(message: string): void {
    confirmDone(message);
    setEdits({});
    setTried(false);
    onClose();
  }

  function save(): void {
    if (!entry) return setTried(true);
    noteDay(date, entry);
    if (shown && shown.date !== date) noteDay(shown.date, null);
    finish(t('diary.noted', { hours: format.duration(entry.minutes) }));
  }

  function erase(day: Day): void {
    noteDay(day, null);
    finish(t('diary.erase.done'));
  }

  function setAside(): void {
    if (!dirty) setEdits({});
    onClose();
  }

  return (
    <Sheet dirty={dirty} visible title={t('diary.note')} onClose={setAside}>
      <DateField
        label={t('diary.day')}
        hint={
          shown && shown.date !== date
            ? t('diary.moves', { date: format.weekdayDate(shown.date) })
            : undefined
        }
        value={date}
        max={today}
        onChange={(day) => edit({ date: day })}
      />
      <ShiftFields
        typed={typed}
        hint={t('shifts.fields.hint')}
        error={tried && reading instanceof Refusal ? reading.worded(format) : undefined}
        autoFocus={!shown}
        onType={edit}
      />
      {entry && (
        <>
          <FigureLine total label={t('diary.worked')} value={format.duration(entry.minutes)} />
          {endsNextDay(entry) && <Text variant="secondary">{t('diary.overnight')}</Text>}
          {spansClockChange(entry) && <Text variant="secondary">{t('diary.clockChange')}</Text>}
          <MaximaNotice days={[entry]} maxima={LEGAL_PAY_RULES} />
        </>
      )}
      <Row wrap>
        {shown && (
          <ConfirmButton
            grow
            kind="danger"
            label={t('diary.erase.action')}

            title={t('diary.erase.title')}
            body={t('diary.erase.body', { date: format.weekdayDate(shown.date) })}
            confirm={t('diary.erase.confirm')}
            onConfirm={() => erase(shown.date)}
          />
        )}
        {entry && loss ? (
          <ConfirmButton
            grow
            destructive
            label={t('common.save')}
            title={t('diary.replace.title')}
            body={loss}
            confirm={t('diary.replace.confirm')}
            onConfirm={save}
          />
        ) : (
          <Button grow label={t('common.save')} onPress={save} />
        )}
      </Row>
    </Sheet>
  );
}
