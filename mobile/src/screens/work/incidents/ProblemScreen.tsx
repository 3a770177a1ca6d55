import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dayIn, type Day } from '@shared/time';
import { shiftsAhead } from '@shared/work/assignments/agenda';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { Button, Card, MenuRow, Row, Screen, Summary, Text } from '../../../components';
import { useFormat, useToday, useWrite } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { useAssignment } from '../assignments/useAssignment';
import { useAgenda } from '../shifts/useAgenda';
import { useShiftWording } from '../shifts/useShiftWording';
import { NotSent } from './NotSent';

const DELAYS_MINUTES = [15, 30, 60, 120];

/** It needs nothing from the server, so that it opens at a bus stop with no signal. */
export function ProblemScreen({ route, navigation }: ScreenProps<'Problem'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const assignmentId = route.params.id;
  const { date, heading } = useShiftAtStake(assignmentId);
  const report = useWrite(incidentRoutes.report, {
    about: assignmentId,
    done: t('incidents.told'),
    onSuccess: () => navigation.replace('Incidents'),
  });
  const sending = report.sending?.body;

  return (
    <Screen>
      <NotSent assignmentId={assignmentId} refusal={report.refusal} />
      <Text variant="secondary">{heading}</Text>
      <Card>
        <Summary
          icon="time"
          mood="warning"
          title={t('incidents.late.title')}
          subtitle={t('incidents.late.hint')}
        />
        <Row wrap>
          {DELAYS_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              grow
              kind="outlined"
              label={format.duration(minutes)}
              aria-label={t('incidents.late.by', { delay: format.duration(minutes) })}
              busy={sending?.minutes === minutes}
              onPress={() => report.send({ body: { kind: 'late', assignmentId, date, minutes } })}
            />
          ))}
        </Row>
      </Card>
      <Card>
        <Summary
          icon="bed"
          mood="warning"
          title={t('incidents.absent.title')}
          subtitle={t('incidents.absent.hint')}
        />
        <Button
          kind="outlined"
          label={
            date > today
              ? t('incidents.absent.on', { day: format.weekdayDate(date) })
              : t('incidents.absent.today')
          }
          busy={sending?.kind === 'absent'}
          onPress={() => report.send({ body: { kind: 'absent', assignmentId, date } })}
        />
      </Card>
      <MenuRow
        icon="medkit"
        mood="danger"
        title={t('incidents.accident.row')}
        subtitle={t('incidents.accident.rowHint')}
        onPress={() => navigation.navigate('Accident', { id: assignmentId })}
      />
    </Screen>
  );
}

/** The assignment's shift under way or next. With no known hours, today or its first day. */
function useShiftAtStake(assignmentId: string): { date: Day; heading: string } {
  const agenda = useAgenda();
  const { day, hours } = useShiftWording();
  const assignment = useAssignment(assignmentId).data;
  const shift = shiftsAhead(agenda).find((one) => one.assignment.id === assignmentId);
  const expectedAt =
    assignment && assignment.startAt > agenda.now ? assignment.startAt : agenda.now;
  const date = shift?.date ?? dayIn(agenda.timeZone, expectedAt);
  const when = shift ? `${day(date)} ${hours(shift)}` : day(date);
  return { date, heading: assignment ? `${when} · ${assignment.client}` : when };
}
