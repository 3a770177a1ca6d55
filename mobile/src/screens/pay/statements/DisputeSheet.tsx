import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { commonRefusals } from '@shared/api/refusals';
import { clockText, parseClock } from '@shared/pay/diary/clock';
import { statementRoutes } from '@shared/pay/statements/routes';
import { checkDispute, daysOfWeek, minutesOn } from '@shared/pay/statements/rules';
import { MAX_COMMENT_LENGTH, type ReviewedStatement } from '@shared/pay/statements/statement';
import type { Day } from '@shared/time';
import { Button, Chip, ChipGroup, ClockField, Field, Sheet, TextField } from '../../../components';
import { useFormat, useWrite } from '../../../hooks';

interface Props {
  visible: boolean;
  statement: ReviewedStatement;
  onClose(): void;
}

/** The diary fills it in, until the worker types something else. */
export function DisputeSheet({ visible, statement, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, version, weekStart, differences } = statement;
  const [edits, setEdits] = useState<Record<Day, string | null>>({});
  const [ownComment, setComment] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const dispute = useWrite(statementRoutes.dispute, {
    about: id,
    done: t('statements.dispute.done'),
    onSuccess: onClose,
  });

  const typed = {
    ...Object.fromEntries(differences.map((day) => [day.date, clockText(day.notedMinutes)])),
    ...edits,
  };
  const picked = daysOfWeek(weekStart).flatMap((date) => {
    const text = typed[date] ?? null;
    return text === null ? [] : { date, text, minutes: parseClock(text) };
  });
  const days = picked.flatMap(({ date, minutes }) => (minutes === null ? [] : { date, minutes }));
  const readable = days.length === picked.length;
  const refusal = readable ? checkDispute(statement, days) : null;
  const comment =
    ownComment ?? (differences.length > 0 ? t('statements.dispute.fromDiaryComment') : '');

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
      {picked.map(({ date, text, minutes }) => (
        <ClockField
          key={date}
          label={t('statements.dispute.worked', { day: format.pattern(date, 'EEEE') })}
          hint={t('statements.dispute.stated', {
            hours: format.duration(minutesOn(statement.days, date)),
          })}
          error={tried && minutes === null ? t('statements.dispute.unreadable') : undefined}
          value={text}
          onChangeText={(changed) => setEdits({ ...edits, [date]: changed })}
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
