import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { assignmentStage } from '@shared/work/assignments/schedule';
import { Card, CardTitle, EmptyState, ListScreen, Text } from '../../../components';
import type { Listing } from '../../../data/listing';
import { useFormat, useNow, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { StageBadge } from './StageBadge';
import { datesOf, siteOf } from './wording';

const LATEST_FIRST: Listing<Assignment> = { compare: (a, b) => b.startAt.localeCompare(a.startAt) };

export function AssignmentsScreen({ navigation }: ScreenProps<'Assignments'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  return (
    <ListScreen
      read={usePages(assignmentRoutes.list, {}, { listing: LATEST_FIRST })}
      row={(assignment) => (
        <Card onPress={() => navigation.navigate('Assignment', { id: assignment.id })}>
          <CardTitle title={assignment.title} subtitle={siteOf(assignment)}>
            <StageBadge stage={assignmentStage(assignment, format.timeZone, now)} />
          </CardTitle>
          <Text>{datesOf(assignment, format)}</Text>
        </Card>
      )}
      empty={
        <EmptyState
          icon="briefcase"
          title={t('assignments.empty.title')}
          body={t('assignments.empty.body')}
          action={{
            label: t('proposals.seeAll'),
            onPress: () => navigation.navigate('Proposals'),
          }}
        />
      }
    />
  );
}
