import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@shared/work/assignments/assignment';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { assignmentStage } from '@shared/work/assignments/schedule';
import { workerRoutes } from '@shared/work/workers/routes';
import { Button, Callout, Card, PlaceMap, ReadScreen, Summary } from '../../../components';
import { seenInList, useFormat, useNow, useRead } from '../../../hooks';
import { dial, openDirections } from '../../../lib/handoff';
import type { ScreenProps } from '../../../navigation/feature';
import { HeaderOptions } from '../../../navigation/HeaderOptions';
import { BranchCard } from '../workers/BranchCard';
import { JobHeading } from './JobHeading';
import { Preparation } from './Preparation';
import { StageBadge } from './StageBadge';
import { datesOf } from './wording';

export function AssignmentScreen({ route }: ScreenProps<'Assignment'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const format = useFormat();
  const now = useNow();
  const read = useRead(
    assignmentRoutes.read,
    { params: { id } },
    { seed: seenInList(assignmentRoutes.list, id) },
  );
  const branch = useRead(workerRoutes.branch, {}).data;

  return (
    <ReadScreen
      read={read}
      footer={(assignment) =>
        !assignment.cancelledAt && (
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
          <HeaderOptions>
            <StageBadge stage={assignmentStage(assignment, format.timeZone, now)} />
          </HeaderOptions>
          <JobHeading job={assignment} />
          {assignment.cancelledAt ? (
            <Callout
              mood="danger"
              title={t('assignments.cancelled.title')}
              text={t('assignments.cancelled.body', {
                dates: datesOf(assignment, format),
              })}
            />
          ) : (
            <Briefing assignment={assignment} />
          )}
          {branch && <BranchCard {...branch} />}
        </>
      )}
    </ReadScreen>
  );
}

function Briefing({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt, lat, lng, address, contactRole, sitePhone } = assignment;
  return (
    <>
      <Card>
        <Summary
          icon="alarm"
          title={t('assignments.start', {
            date: format.weekdayDate(startAt),
            time: format.time(startAt),
          })}
          subtitle={t('assignments.until', { date: format.date(endAt) })}
        />
      </Card>
      <PlaceMap lat={lat} lng={lng} address={address} />
      <Card>
        <Summary
          icon="person"
          title={t('assignments.askFor', { contactRole })}
          subtitle={sitePhone}
        />
        {sitePhone && (
          <Button
            kind="outlined"
            icon="call-outline"
            label={t('assignments.callSite')}
            onPress={() => dial(sitePhone)}
          />
        )}
      </Card>
      <Preparation assignment={assignment} />
    </>
  );
}
