import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { homeRoutes } from '@shared/home/routes';
import { nextWork } from '@shared/work/assignments/agenda';
import { isStanding } from '@shared/work/assignments/schedule';
import { Menu, MenuRow, Screen, Section, StaleBanner } from '../../components';
import { useFormat, useRead, useToday } from '../../hooks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/feature';
import { MenuRows } from '../../navigation/MenuRows';
import { siteOf } from '../work/assignments/wording';
import { AssignmentShifts } from '../work/shifts/AssignmentShifts';
import { useAgenda } from '../work/shifts/useAgenda';

export function ScheduleDoorScreen({ navigation }: ScreenProps<'ScheduleDoor'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const home = useRead(homeRoutes.read, {});
  const agenda = useAgenda();
  const next = nextWork(agenda)?.assignment;
  const standing = agenda.assignments
    .filter((one) => isStanding(one, agenda.timeZone, agenda.now))
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  const freeFrom = home.data?.freeFrom ?? today;
  const hints =
    freeFrom > today
      ? { Availability: t('home.freeFrom', { date: format.shortDate(freeFrom) }) }
      : {};

  return (
    <Screen refreshControl={usePullToRefresh()}>
      <StaleBanner read={home} />
      <Menu>
        {next && (
          <MenuRow
            icon="navigate"
            title={t('assignments.going')}
            subtitle={siteOf(next)}
            onPress={() => navigation.navigate('Assignment', { id: next.id })}
          />
        )}
        <MenuRows group="schedule" hints={hints} />
      </Menu>
      {standing.map((assignment) => (
        <Section key={assignment.id} title={`${t('shifts.title')} · ${assignment.client}`}>
          <AssignmentShifts assignment={assignment} />
        </Section>
      ))}
    </Screen>
  );
}
