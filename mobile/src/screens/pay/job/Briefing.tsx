import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '@shared/work/assignments/assignment';
import { lastDayOf } from '@shared/work/assignments/schedule';
import { Card, PlaceMap, Section, Summary } from '../../../components';
import { useFormat } from '../../../hooks';
import { CallSiteButton } from '../../work/assignments/CallSiteButton';
import { AssignmentShifts } from '../../work/shifts/AssignmentShifts';
import { Preparation } from './Preparation';

/** What a worker needs to get to the site, on time and equipped. */
export function Briefing({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, lat, lng, address, contactRole, sitePhone } = assignment;
  return (
    <>
      <Card>
        <Summary
          icon="alarm"
          title={t('assignments.start', {
            date: format.weekdayDate(startAt),
            time: format.time(startAt),
          })}
          subtitle={t('assignments.until', { date: format.date(lastDayOf(assignment)) })}
        />
      </Card>
      <PlaceMap lat={lat} lng={lng} address={address} />
      <Card>
        <Summary
          icon="person"
          title={t('assignments.askFor', { contactRole })}
          subtitle={sitePhone}
        />
        {sitePhone && <CallSiteButton phone={sitePhone} />}
      </Card>
      <Preparation assignment={assignment} />
      <Section title={t('shifts.title')}>
        <AssignmentShifts assignment={assignment} />
      </Section>
    </>
  );
}
