import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checklistProgress, type Assignment } from '@shared/work/assignments/assignment';
import { assignmentAtHand } from '@shared/work/assignments/atHand';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { Badge, Button, Card, Column, Row, Summary, Text } from '../../components';
import { useFormat, useMoment, useNow } from '../../hooks';
import { useRecords } from '../../hooks/useRecords';
import { openDirections } from '../../lib/handoff';
import { siteOf } from '../work/assignments/wording';

/** Chosen by the phone's clock, so that it is still right the next morning with no signal. */
export function AssignmentAtHand({ sayNone }: { sayNone: boolean }): ReactNode {
  const held = useRecords(assignmentRoutes.list).map(({ record }) => record);
  const assignment = assignmentAtHand(held, useFormat().timeZone, useNow());
  return assignment ? <AssignmentCard assignment={assignment} /> : sayNone && <NoAssignmentCard />;
}

function AssignmentCard({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const moment = useMoment();
  const { id, title, startAt, endAt, checklist } = assignment;
  const upcoming = useNow() < startAt;
  return (
    <Card>
      <Row spread wrap>
        <Text variant="secondary">
          {t(upcoming ? 'home.assignment.next' : 'home.assignment.current')}
        </Text>
        <Badge mood="info" label={t('assignments.until', { date: format.shortDate(endAt) })} />
      </Row>
      <Column gap="xs">
        <Text variant="header">{title}</Text>
        <Text variant="secondary">
          {siteOf(assignment) + (upcoming ? ` · ${moment(startAt)}` : '')}
        </Text>
      </Column>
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
    </Card>
  );
}

function NoAssignmentCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Summary
        icon="briefcase"
        title={t('home.assignment.none')}
        subtitle={t('proposals.empty.body')}
      />
      <Button
        kind="outlined"
        label={t('proposals.empty.action')}
        onPress={() => navigation.navigate('Availability')}
      />
    </Card>
  );
}
