import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '@shared/api/refusal';
import { capitalised } from '@shared/format';
import {
  dayIn,
  daysFromTo,
  isWeekday,
  mondayOf,
  shiftDay,
  weekdayOf,
  type Day,
} from '@shared/time';
import type { Assignment } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { readHours, typedFrom, type TypedShift } from '@shared/work/shifts/hours';
import { weeksFrom } from '@shared/work/shifts/pattern';
import {
  Button,
  ChipChoice,
  ChipChoices,
  Field,
  Screen,
  Section,
  Text,
  UnsavedGuard,
} from '../../../components';
import { useFormat, useToday, useWrite } from '../../../hooks';
import { ShiftFields } from './ShiftFields';
import { teamOf, TEAMS, usualWeeks } from './teams';

/** By the number of weeks in their turn. */
const KINDS = ['fixed', 'twoTeams', 'threeTeams'] as const;

interface Answers {
  /** The days worked in the first week. */
  days: Day[];
  weeks: TypedShift[];
}

export function PatternForm({
  assignment: { id, startAt, shiftPattern },
}: {
  assignment: Assignment;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const firstDay = dayIn(format.timeZone, startAt);
  const [firstWeek] = useState(mondayOf(firstDay > today ? firstDay : today));
  const wholeWeek = daysFromTo(firstWeek, shiftDay(firstWeek, 6));

  const [state, setState] = useState<'untouched' | 'edited' | 'refused' | 'saved'>('untouched');
  const [{ days, weeks }, setAnswers] = useState<Answers>({
    days: wholeWeek.filter(
      (day) => shiftPattern?.weekdays.includes(weekdayOf(day)) ?? isWeekday(day),
    ),
    weeks: shiftPattern ? weeksFrom(shiftPattern, firstWeek).map(typedFrom) : usualWeeks(1),
  });
  const readings = weeks.map(readHours);

  const write = useWrite(assignmentRoutes.setPattern, {
    about: id,
    done: t('shifts.pattern.saved'),
    onSuccess: () => setState('saved'),
  });
  // Only once the guard is off, or it would ask.
  useEffect(() => {
    if (state === 'saved') navigation.goBack();
  }, [state, navigation]);

  function edit(changes: Partial<Answers>): void {
    setAnswers({ days, weeks, ...changes });
    setState('edited');
  }

  function save(): void {
    const hours = readings.flatMap((reading) => (reading instanceof Refusal ? [] : reading));
    if (days.length === 0 || hours.length < weeks.length) return setState('refused');
    write.send({
      params: { id },
      body: { weekdays: days.map(weekdayOf), weeks: hours, firstWeek },
    });
  }

  return (
    <Screen footer={<Button grow label={t('common.save')} busy={write.pending} onPress={save} />}>
      <UnsavedGuard dirty={state === 'edited' || state === 'refused'} />
      <Text variant="secondary">{t('shifts.pattern.intro')}</Text>
      <ChipChoice
        showLabel
        label={t('shifts.pattern.kind')}
        options={KINDS}
        labelOf={(kind) => t(`shifts.pattern.kinds.${kind}`)}
        value={KINDS[weeks.length - 1]!}
        onChange={(kind) => edit({ weeks: usualWeeks(KINDS.indexOf(kind) + 1) })}
      />
      <Field
        label={t('shifts.pattern.days')}
        error={days.length === 0 ? t('shifts.pattern.noDay') : undefined}
      >
        <ChipChoices
          label={t('shifts.pattern.days')}
          options={wholeWeek}
          labelOf={(day) => capitalised(format.pattern(day, 'EEE'))}
          values={days}
          onChange={(chosen) => edit({ days: chosen })}
        />
      </Field>
      {weeks.length > 1 && (
        <ChipChoice
          showLabel
          label={t('shifts.pattern.team', { date: format.dayAndMonth(firstWeek) })}
          options={TEAMS.slice(0, weeks.length)}
          labelOf={(team) => t(`shifts.pattern.teams.${team}`)}
          value={teamOf(weeks[0]!)}
          onChange={(team) => edit({ weeks: usualWeeks(weeks.length, team) })}
        />
      )}
      {readings.map((reading, index) => (
        <Section
          key={index}
          title={
            weeks.length > 1
              ? t('shifts.pattern.week', {
                  date: format.dayAndMonth(shiftDay(firstWeek, 7 * index)),
                })
              : t('shifts.pattern.everyWeek')
          }
        >
          <ShiftFields
            typed={weeks[index]!}
            error={
              state === 'refused' && reading instanceof Refusal ? reading.worded(format) : undefined
            }
            onType={(changes) =>
              edit({
                weeks: weeks.map((week, rank) => (rank === index ? { ...week, ...changes } : week)),
              })
            }
          />
        </Section>
      ))}
    </Screen>
  );
}
