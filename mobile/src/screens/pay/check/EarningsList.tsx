import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { payRoutes, type AssignmentEarnings } from '@shared/pay/check/routes';
import { Card, Column, Divider, EmptyState, ListScreen, Text } from '../../../components';
import { useFormat, usePages } from '../../../hooks';
import { datesOf } from '../../work/assignments/wording';
import { EarningsLines } from '../../work/wages/EarningsLines';

export function EarningsList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      read={usePages(payRoutes.listEarnings, {})}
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

function EarningsCard({ assignment }: { assignment: AssignmentEarnings }): ReactNode {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, title, client, earnings } = assignment;
  return (
    <Card onPress={() => navigation.navigate('Assignment', { id })}>
      <Column gap="none">
        <Text variant="title">{`${title} · ${client}`}</Text>
        <Text variant="secondary">{datesOf(assignment, format)}</Text>
      </Column>
      <Divider />
      <EarningsLines earnings={earnings} />
    </Card>
  );
}
