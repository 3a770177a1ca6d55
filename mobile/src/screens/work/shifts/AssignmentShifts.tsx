import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPlannedToItsEnd, shiftsAhead } from '@shared/work/assignments/agenda';
import type { Assignment } from '@shared/work/assignments/assignment';
import { hasKnownHours } from '@shared/work/assignments/schedule';
import { placeOf } from '@shared/work/contracts/terms';
import { instantsOf } from '@shared/work/shifts/hours';
import { AddToCalendar, Button, ChipChoice, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { ShiftList } from './ShiftList';
import { useAgenda } from './useAgenda';

const ALARMS_MINUTES = [30, 60, 90, 120];

interface Props {
  assignment: Assignment;
}

/** An assignment's shifts to come, with the ways to give them and to be reminded of them. */
export function AssignmentShifts({ assignment }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [alarmMinutes, setAlarmMinutes] = useState(60);
  const shifts = shiftsAhead({ ...useAgenda(), assignments: [assignment] });
  const appointments = shifts.map((shift) => ({
    ...instantsOf(shift, format.timeZone),
    title: `${assignment.title} · ${assignment.client}`,
    location: placeOf(assignment),
    alarmMinutes,
  }));

  return (
    <>
      {shifts.length > 0 ? <ShiftList shifts={shifts} /> : <NoShift assignment={assignment} />}
      <AddToCalendar about={assignment.id} appointments={appointments}>
        <ChipChoice
          showLabel
          label={t('shifts.alarm')}
          options={ALARMS_MINUTES}
          labelOf={format.duration}
          value={alarmMinutes}
          onChange={(minutes) => setAlarmMinutes(minutes)}
        />
      </AddToCalendar>
      <PatternButton assignment={assignment} />
    </>
  );
}

/** Why there is no shift to show. */
export function NoShift({ assignment }: Props): ReactNode {
  const { t } = useTranslation();
  if (!hasKnownHours(assignment)) return <Text variant="secondary">{t('shifts.unknown')}</Text>;
  return (
    <Text variant="secondary">
      {t(isPlannedToItsEnd(assignment) ? 'shifts.noneAhead' : 'shifts.notYet')}
    </Text>
  );
}

/** It shows only where the agency sends no shifts. */
export function PatternButton({ assignment: { id, shifts, shiftPattern } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (shifts.length > 0) return null;

  return (
    <Button
      kind={shiftPattern ? 'plain' : 'outlined'}
      icon="time-outline"
      label={t(shiftPattern ? 'shifts.pattern.change' : 'shifts.pattern.give')}
      onPress={() => navigation.navigate('ShiftPattern', { id })}
    />
  );
}
