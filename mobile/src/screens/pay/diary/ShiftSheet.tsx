import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@shared/api/refusal';
import { readShift, replaces, spansClockChange, type DiaryEntry } from '@shared/pay/diary/entry';
import type { Day } from '@shared/time';
import { endsNextDay, typedFrom, type TypedShift } from '@shared/work/shifts/hours';
import { LEGAL_PAY_RULES } from '@shared/work/wages/rules';
import {
  Button,
  ConfirmButton,
  DateField,
  FigureLine,
  Row,
  Sheet,
  SwitchRow,
  Text,
  UnsavedGuard,
} from '../../../components';
import { draftKeyOf, eraseShift, noteShift } from '../../../data/diaryDrafts';
import { useFormat, useToday } from '../../../hooks';
import { confirmDone } from '../../../lib/feedback';
import { ShiftFields } from '../../work/shifts/ShiftFields';
import { MaximaNotice } from '../../work/wages/MaximaNotice';
import { useShiftText } from './useShiftText';

/** The entry to change, or a new one. */
export type Opened = DiaryEntry | 'new';

interface Props {
  /** Null while the sheet is closed. */
  opened: Opened | null;
  entries: DiaryEntry[];
  /** Set if the diary goes on before this day, in pages that have not been read. */
  unreadBefore: Day | undefined;
  onClose(): void;
}

type Edits = Partial<TypedShift> & { about?: string; date?: Day; otherEmployer?: boolean };

const BLANK: TypedShift = { start: '', end: '', breakMinutes: '' };

export function ShiftSheet({ opened, entries, unreadBefore, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const shiftText = useShiftText();
  const [edits, setEdits] = useState<Edits>({});
  const [tried, setTried] = useState(false);
  const dirty = Boolean(edits.start || edits.end || edits.breakMinutes);
  if (!opened) return <UnsavedGuard dirty={dirty} />;

  const shown = opened === 'new' ? null : opened;
  const about = shown ? draftKeyOf(shown) : 'new';
  const edited = edits.about === about ? edits : { about };
  const { date = shown?.date ?? today, otherEmployer = shown?.otherEmployer ?? false } = edited;
  const typed = { ...(shown ? typedFrom(shown) : BLANK), ...edited };
  const reading = readShift(date, typed, format.timeZone);
  const entry = reading instanceof Refusal ? null : { ...reading, otherEmployer };
  const edit = (changes: Edits): void => setEdits({ ...edited, ...changes });

  const sameDay = entries.filter((noted) => noted.date === date && draftKeyOf(noted) !== about);
  const replaced = sameDay.filter((noted) => entry && replaces(entry, noted));
  const kept = sameDay.filter((noted) => !replaced.includes(noted));
  const words = { date: format.weekdayDate(date), shift: replaced.map(shiftText).join(', ') };
  const loss =
    replaced.length > 0
      ? t('diary.replace.body', words)
      : unreadBefore && date <= unreadBefore && t('diary.replace.unread', words);

  function finish(message: string): void {
    confirmDone(message);
    setEdits({});
    setTried(false);
    onClose();
  }

  function save(): void {
    if (!entry) return setTried(true);
    replaced
      .concat(shown ?? [])
      .filter((old) => draftKeyOf(old) !== draftKeyOf(entry))
      .forEach(eraseShift);
    noteShift(entry);
    finish(t('diary.noted', { hours: format.duration(entry.minutes) }));
  }

  function erase(noted: DiaryEntry): void {
    eraseShift(noted);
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
      <SwitchRow
        label={t('diary.other.label')}
        detail={otherEmployer ? t('diary.other.detail') : null}
        checked={otherEmployer}
        onChange={(checked) => edit({ otherEmployer: checked })}
      />
      {entry && (
        <>
          <FigureLine total label={t('diary.worked')} value={format.duration(entry.minutes)} />
          {endsNextDay(entry) && <Text variant="secondary">{t('diary.overnight')}</Text>}
          {spansClockChange(entry) && <Text variant="secondary">{t('diary.clockChange')}</Text>}
          <MaximaNotice days={[entry, ...kept]} maxima={LEGAL_PAY_RULES} />
        </>
      )}
      <Row wrap>
        {shown && (
          <ConfirmButton
            grow
            kind="danger"
            label={t('diary.erase.action')}

            title={t('diary.erase.title')}
            body={t('diary.erase.body', {
              date: format.weekdayDate(shown.date),
              shift: shiftText(shown),
            })}
            confirm={t('diary.erase.confirm')}
            onConfirm={() => erase(shown)}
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
