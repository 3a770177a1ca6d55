import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dayIn, wallClockIn } from '@shared/time';
import type { NextWork } from '@shared/work/assignments/agenda';
import { checklistProgress } from '@shared/work/assignments/assignment';
import { lastDayOf } from '@shared/work/assignments/schedule';
import { startOf } from '@shared/work/shifts/hours';
import { Badge, Button, Card, Column, Fact, Row, Text } from '../../components';
import { useFormat, useNow } from '../../hooks';
import { openDirections } from '../../lib/handoff';
import { SPACE, themedStyles } from '../../theme';
import { siteOf } from '../work/assignments/wording';
import { ProblemButton } from '../work/incidents/ProblemButton';
import { NoShift, PatternButton } from '../work/shifts/AssignmentShifts';
import { useShiftWording } from '../work/shifts/useShiftWording';

/** When and where the worker is next expected. */
export function ShiftCard({ work }: { work: NextWork }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const { assignment, shift } = work;
  const { id, title, startAt, checklist } = assignment;
  const upcoming = useNow() < startAt;
  const { headline, then } = useTimes(work);

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="secondary">
            {t(upcoming ? 'home.assignment.next' : 'home.assignment.current')}
          </Text>
          <Badge
            label={t('assignments.until', { date: format.shortDate(lastDayOf(assignment)) })}
          />
        </Row>
        {headline && (
          <Text variant="figure" ink="accent" style={styles.headline}>
            {headline}
          </Text>
        )}
        <Text variant={headline ? 'title' : 'header'}>{title}</Text>
        <Fact icon="location-outline" text={siteOf(assignment)} />
        {then && <Fact icon="arrow-forward" text={then} />}
        {!shift && <NoShift assignment={assignment} />}
      </Column>
      {!shift && <PatternButton assignment={assignment} />}
      <Row wrap>
        <Button
          grow
          kind="outlined"
          icon="navigate-outline"
          label={t('assignments.directions')}
          onPress={() => openDirections(assignment)}
        />
        <Button
          grow
          label={
            t('home.assignment.prepare') +
            (checklist.length > 0 ? ` · ${checklistProgress(checklist)}` : '')
          }
          onPress={() => navigation.navigate('Assignment', { id })}
        />
      </Row>
      <ProblemButton assignmentId={id} />
    </Card>
  );
}

/** "Demain 13 h – 21 h", and what comes after it. */
function useTimes({
  assignment,
  shift,
  following,
}: NextWork): Record<'headline' | 'then', string | null> {
  const { t } = useTranslation();
  const { timeZone, time } = useFormat();
  const { day, hours } = useShiftWording();
  const now = useNow();
  const { id, startAt } = assignment;

  const then =
    following &&
    t('home.assignment.then', { shift: `${day(following.date)} ${hours(following)}` }) +
      (following.assignment.id === id ? '' : ` · ${following.assignment.client}`);
  if (!shift)
    return {
      then,
      headline: now < startAt ? `${day(dayIn(timeZone, startAt))} ${time(startAt)}` : null,
    };

  const begun = startOf(shift) <= wallClockIn(timeZone, now);
  return { then, headline: `${begun ? t('shifts.now') : day(shift.date)} ${hours(shift)}` };
}

const useStyles = themedStyles((theme) => ({
  card: { gap: SPACE.md, borderColor: theme.accentTint, backgroundColor: theme.accentTint },
  headline: { fontWeight: '700' },
}));
