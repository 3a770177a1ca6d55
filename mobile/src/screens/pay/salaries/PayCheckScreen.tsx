import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { payRoutes, type AssignmentEarnings } from '@shared/pay/check/routes';
import {
  Card,
  ChipChoice,
  ChipRail,
  Column,
  Divider,
  EmptyState,
  ListScreen,
  Text,
} from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { datesOf } from '../../work/assignments/wording';
import { EarningsLines } from '../../work/wages/EarningsLines';
import { QueryCard } from '../check/QueryCard';
import { SalaryList } from './SalaryList';

const VIEWS = ['salaries', 'assignments', 'queries'] as const;

export function PayCheckScreen({ navigation }: ScreenProps<'PayCheck'>): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('salaries');
  const earnings = usePages(payRoutes.listEarnings, {}, { enabled: view === 'assignments' });
  const queries = usePages(payRoutes.listQueries, {}, { enabled: view === 'queries' });
  const header = (
    <ChipRail>
      <ChipChoice
        label={t('check.title')}
        options={VIEWS}
        labelOf={(option) => t(`check.views.${option}`)}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
    </ChipRail>
  );

  if (view === 'salaries') return <SalaryList header={header} />;
  if (view === 'assignments') {
    return (
      <ListScreen
        key={view}
        read={earnings}
        header={header}
        row={(assignment) => <EarningsCard assignment={assignment} />}
        empty={
          <EmptyState
            icon="briefcase"
            title={t('statements.empty.title')}
            body={t('check.noEarnings')}
            action={{ label: t('diary.note'), onPress: () => navigation.navigate('Diary') }}
          />
        }
      />
    );
  }
  return (
    <ListScreen
      key={view}
      read={queries}
      header={header}
      row={(query) => (
        <QueryCard
          query={query}
          onPress={() => navigation.navigate('Salary', { id: query.salaryId })}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles"
          title={t('check.queries.empty.title')}
          body={t('check.queries.empty.body')}
          action={{ label: t('check.queries.empty.action'), onPress: () => setView('salaries') }}
        />
      }
    />
  );
}

function EarningsCard({ assignment }: { assignment: AssignmentEarnings }): ReactNode {
  const format = useFormat();
  const { title, client, earnings } = assignment;
  return (
    <Card>
      <Column gap="none">
        <Text variant="title">{`${title} · ${client}`}</Text>
        <Text variant="secondary">{datesOf(assignment, format)}</Text>
      </Column>
      <Divider />
      <EarningsLines earnings={earnings} />
    </Card>
  );
}
