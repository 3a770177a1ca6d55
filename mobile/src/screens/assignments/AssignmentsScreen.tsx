import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentStage } from '@shared/assignments/assignment';
import { assignmentRoutes } from '@shared/assignments/routes';
import { Card, EmptyState, ListScreen, Row, Text } from '../../components';
import { useFormat, useNow, usePages } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { siteOf } from './siteOf';
import { StageBadge } from './StageBadge';

export function AssignmentsScreen({ navigation }: ScreenProps<'Assignments'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  return (
    <ListScreen
      read={usePages(assignmentRoutes.list, {})}
      row={(assignment) => (
        <Card onPress={() => navigation.navigate('Assignment', { id: assignment.id })}>
          <Row top>
            <Text grow variant="title">
              {assignment.title}
            </Text>
            <StageBadge stage={assignmentStage(assignment, format.timeZone, now)} />
          </Row>
          <Text variant="secondary">{siteOf(assignment)}</Text>
          <Text>{format.range({ from: assignment.startAt, to: assignment.endAt })}</Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="briefcase"
          title={t('assignments.empty.title')}
          body={t('assignments.empty.body')}
          action={{
            label: t('assignments.empty.action'),
            onPress: () => navigation.navigate('Proposals'),
          }}
        />
      }
    />
  );
}
