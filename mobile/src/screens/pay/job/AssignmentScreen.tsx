import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { assignmentStage, isStanding } from '@shared/work/assignments/schedule';
import { workerRoutes } from '@shared/work/workers/routes';
import { Button, Callout, ReadScreen, Text } from '../../../components';
import { useFormat, useNow, useRead } from '../../../hooks';
import { openDirections } from '../../../lib/handoff';
import type { ScreenProps } from '../../../navigation/feature';
import { AskButton } from '../../identity/agency/AskButton';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { JobHeading } from '../../work/assignments/JobHeading';
import { StageBadge } from '../../work/assignments/StageBadge';
import { useAssignment } from '../../work/assignments/useAssignment';
import { datesOf } from '../../work/assignments/wording';
import { ProblemButton } from '../../work/incidents/ProblemButton';
import { BranchCard } from '../../work/workers/BranchCard';
import { Briefing } from './Briefing';
import { JobEarnings, JobPapers, useJobRecords } from './JobRecords';

/** One job, from its proposal to its contract to what it has earned. */
export function AssignmentScreen({ route }: ScreenProps<'Assignment'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const read = useAssignment(route.params.id);
  const records = useJobRecords(route.params.id);
  const branch = useRead(workerRoutes.branch, {}).data;
  const stage = read.data && assignmentStage(read.data, format.timeZone, now);
  const standing = read.data && isStanding(read.data, format.timeZone, now);

  return (
    <ReadScreen
      read={read}
      footer={(assignment) =>
        standing && (
          <Button
            grow
            icon="navigate-outline"
            label={t('assignments.directions')}
            onPress={() => openDirections(assignment)}
          />
        )
      }
    >
      {(assignment) => (
        <>
          <HeaderOptions>{stage && <StageBadge stage={stage} />}</HeaderOptions>
          <JobHeading job={assignment} />
          {stage === 'cancelled' && (
            <Callout
              mood="danger"
              title={t('assignments.cancelled.title')}
              text={t('assignments.cancelled.body', { dates: datesOf(assignment, format) })}
            />
          )}
          {stage === 'ended' && <Text>{datesOf(assignment, format)}</Text>}
          {standing && <Briefing assignment={assignment} />}
          <JobPapers {...records} />
          <JobEarnings {...records} />
          {stage !== 'cancelled' && <ProblemButton assignmentId={assignment.id} />}
          {branch && <BranchCard {...branch} />}
          <AskButton kind="assignment" id={assignment.id} name={assignment.title} />
        </>
      )}
    </ReadScreen>
  );
}
