import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commonRefusals } from '@shared/api/refusals';
import { clockText } from '@shared/work/shifts/clock';
import { statementRoutes } from '@shared/pay/statements/routes';
import {
  checkDispute,
  costlyLacks,
  daysOfWeek,
  minutesOn,
  shortDays,
} from '@shared/pay/statements/rules';
import { MAX_COMMENT_LENGTH, type ReviewedStatement } from '@shared/pay/statements/statement';
import { readingsOf } from '@shared/pay/statements/typedHours';
import type { Day } from '@shared/time';
import { Button, Chip, ChipGroup, Field, Sheet, TextField } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';
import { useLackText } from './useLackText';
import { WorkedField } from './WorkedField';

interface Props {
  visible: boolean;
  statement: ReviewedStatement;
  onClose(): void;
}

/** The diary and the contract fill it in, until the worker types something else. */
export function DisputeSheet({ visible, statement, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, version, weekStart } = statement;
  const short = shortDays(statement);
  const lacks = costlyLacks(statement).map(useLackText());
  const [edits, setEdits] = useState<Record<Day, string | null>>({});
  const [ownComment, setComment] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const dispute = useWrite(statementRoutes.dispute, {
    about: id,
    done: t('statements.dispute.done'),
    onSuccess: onClose,
  });

  const typed = {
    ...Object.fromEntries(short.map((day) => [day.date, clockText(day.notedMinutes)])),
    ...edits,
  };
  const picked = daysOfWeek(weekStart).flatMap((date) => {
    const text = typed[date] ?? null;
    return text === null ? [] : { date, text, readings: readingsOf(text) };
  });
  const days = picked.flatMap(({ date, readings }) =>
    readings.length === 1 ? { date, minutes: readings[0]! } : [],
  );
  const readable = days.length === picked.length;
  const refusal = readable ? checkDispute(statement, days) : null;
  const comment =
    ownComment ??
    [...(short.length > 0 ? [t('statements.dispute.fromDiaryComment')] : []), ...lacks]
      .join('\n')
      .slice(0, MAX_COMMENT_LENGTH);

  function submit(): void {
    setTried(true);
    if (readable && !refusal && comment.trim())
      dispute.send({ params: { id }, body: { version, days, comment } });
  }

  return (
    <Sheet
      dirty={[ownComment, ...Object.values(edits)].some(Boolean) && !dispute.pending}
      visible={visible}
      title={t('statements.dispute.title')}
      onClose={onClose}
    >
      <Field
        label={t('statements.dispute.days')}
        error={tried ? refusal?.worded(format) : undefined}
      >
        <ChipGroup role="group" label={t('statements.dispute.days')}>
          {daysOfWeek(weekStart).map((date) => {
            const selected = picked.some((day) => day.date === date);
            return (
              <Chip
                key={date}
                role="checkbox"
                label={format.pattern(date, 'EEE d')}
                selected={selected}
                onPress={() => setEdits({ ...edits, [date]: selected ? null : '' })}
              />
            );
          })}
        </ChipGroup>
      </Field>
      {picked.map(({ date, text }) => (
        <WorkedField
          key={date}
          date={date}
          statedMinutes={minutesOn(statement.days, date)}
          text={text}
          tried={tried}
          onChange={(changed) => setEdits({ ...edits, [date]: changed })}
        />
      ))}
      <TextField
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        label={t('statements.dispute.comment')}
        error={tried && !comment.trim() ? commonRefusals.required().worded(format) : undefined}
        value={comment}
        onChangeText={setComment}
      />
      <Button label={t('check.send')} busy={dispute.pending} onPress={submit} />
    </Sheet>
  );
}
