import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { workerRoutes } from '@shared/work/workers/routes';
import { Menu, MenuRow, Screen } from '../../components';
import { useProfile } from '../../data/session';
import { useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/feature';
import { MenuRows } from '../../navigation/MenuRows';
import { PlannedShifts } from '../pay/diary/PlannedShifts';
import { useDiary } from '../pay/diary/useDiary';
import { AgencyCard } from '../identity/agency/AgencyCard';
import { MessagesRow } from '../messages/MessagesRow';
import { BranchCard } from '../work/workers/BranchCard';

export function HoursDoorScreen(): ReactNode {
  return (
    <Screen>
      <Menu>
        <MenuRows group="hours" />
      </Menu>
      <PlannedShifts shifts={useDiary().toConfirm} />
    </Screen>
  );
}

export function MoneyDoorScreen({ navigation }: ScreenProps<'MoneyDoor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Menu>
        <MenuRow
          icon="card"
          title={t('check.views.salaries')}
          subtitle={t('home.salariesHint')}
          onPress={() => navigation.navigate('Activity', { view: 'salaries' })}
        />
        <MenuRows group="money" />
      </Menu>
    </Screen>
  );
}

export function PapersDoorScreen({ navigation }: ScreenProps<'PapersDoor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Menu>
        <MenuRows group="papers" />
        <MenuRow
          icon="id-card"
          title={t('documents.title')}
          subtitle={t('documents.menu.hint')}
          onPress={() => navigation.navigate('Documents')}
        />
      </Menu>
    </Screen>
  );
}

/** The one door that candidates and visitors have too. */
export function AgencyDoorScreen(): ReactNode {
  const branch = useRead(workerRoutes.branch, {}).data;
  const isWorker = Boolean(useProfile()?.workerRef);
  return (
    <Screen>
      {branch && <BranchCard {...branch} />}
      <Menu>
        <MessagesRow />
        {isWorker && <MenuRows group="agency" />}
      </Menu>
      <AgencyCard />
    </Screen>
  );
}
