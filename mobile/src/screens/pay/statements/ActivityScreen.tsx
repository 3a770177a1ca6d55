import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statementRoutes } from '@shared/pay/statements/routes';
import { Card, ChipChoice, EmptyState, IconTile, ListScreen, Row, Text } from '../../../components';
import { usePages } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/feature';
import { SPACE } from '../../../theme';
import { SalaryList } from '../salaries/SalaryList';
import { StatementCard } from './StatementCard';

const VIEWS = ['weeks', 'salaries'] as const;

const TOOLS = [
  { screen: 'Diary', icon: 'book', title: 'diary.title' },
  { screen: 'PayCheck', icon: 'calculator', title: 'check.title' },
  { screen: 'Declaration', icon: 'clipboard', title: 'check.declaration.title' },
] as const;

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('weeks');
  const read = usePages(statementRoutes.list, {}, { enabled: view === 'weeks' });

  const header = (
    <>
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
      <ChipChoice
        label={t('statements.activity')}
        options={VIEWS}
        labelOf={(option) => t(`check.views.${option}`)}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
    </>
  );

  if (view === 'salaries') return <SalaryList header={header} />;
  return (
    <ListScreen
      read={read}
      header={header}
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
