import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statementRoutes } from '@shared/pay/statements/routes';
import {
  Card,
  ChipChoice,
  ChipRail,
  EmptyState,
  IconTile,
  ListScreen,
  Row,
  Text,
} from '../../../components';
import { usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { SPACE } from '../../../theme';
import { EarningsList } from '../check/EarningsList';
import { QueryList } from '../check/QueryList';
import { SalaryList } from '../salaries/SalaryList';
import { StatementCard } from './StatementCard';

const VIEWS = ['weeks', 'salaries', 'assignments', 'queries'] as const;
export type ActivityView = (typeof VIEWS)[number];

const LISTS = {
  weeks: WeekList,
  salaries: SalaryList,
  assignments: EarningsList,
  queries: QueryList,
};

const TOOLS = [
  { screen: 'Diary', icon: 'book', title: 'diary.title' },
  { screen: 'Declaration', icon: 'clipboard', title: 'check.declaration.title' },
] as const;

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const view = VIEWS.find((one) => one === route.params?.view) ?? 'weeks';
  const List = LISTS[view];
  return (
    <List
      header={
        <ChipRail>
          <ChipChoice
            label={t('statements.activity')}
            options={VIEWS}
            labelOf={(option) => t(`check.views.${option}`)}
            value={view}
            onChange={(chosen) => navigation.setParams({ view: chosen })}
          />
        </ChipRail>
      }
    />
  );
}

function WeekList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      read={usePages(statementRoutes.list, {})}
      header={
        <>
          {header}
          <Row wrap style={styles.tools}>
            {TOOLS.map(({ screen, icon, title }) => (
              <Card key={screen} style={styles.tool} onPress={() => navigation.navigate(screen)}>
                <IconTile name={icon} />
                <Text center variant="label">
                  {t(title)}
                </Text>
              </Card>
            ))}
          </Row>
        </>
      }
      row={(statement) => <StatementCard statement={statement} />}
      empty={
        <EmptyState
          icon="time"
          title={t('statements.empty.title')}
          body={t('statements.empty.body')}
          action={{ label: t('diary.note'), onPress: () => navigation.navigate('Diary') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'stretch' },
  tool: { flexGrow: 1, flexBasis: 100, alignItems: 'center', paddingHorizontal: SPACE.sm },
});
