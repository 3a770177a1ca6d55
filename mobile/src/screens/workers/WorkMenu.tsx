import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@shared/time';
import { Menu, MenuRow } from '../../components';
import { useFormat, useToday } from '../../hooks';

const GROUPS = [
  {
    name: 'hours',
    rows: [
      { screen: 'Activity', icon: 'time' },
      { screen: 'Diary', icon: 'book' },
      { screen: 'PayCheck', icon: 'calculator' },
      { screen: 'Declaration', icon: 'clipboard' },
    ],
  },
  {
    name: 'money',
    rows: [
      { screen: 'Advances', icon: 'cash' },
      { screen: 'Savings', icon: 'wallet' },
      { screen: 'Allowances', icon: 'gift' },
    ],
  },
  {
    name: 'schedule',
    rows: [
      { screen: 'Availability', icon: 'calendar' },
      { screen: 'LeaveRequests', icon: 'sunny' },
      { screen: 'Proposals', icon: 'sparkles' },
      { screen: 'Assignments', icon: 'briefcase' },
    ],
  },
  {
    name: 'papers',
    rows: [
      { screen: 'Contracts', icon: 'document-text' },
      { screen: 'Vault', icon: 'lock-closed' },
    ],
  },
] as const;

export function WorkMenu({ freeFrom }: { freeFrom: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const busy = freeFrom > useToday();
  return GROUPS.map(({ name, rows }) => (
    <Menu key={name} title={t(`workers.groups.${name}`)}>
      {rows.map(({ screen, icon }) => (
        <MenuRow
          key={screen}
          icon={icon}
          title={t(`workers.menu.${screen}.title`)}
          subtitle={
            screen === 'Availability' && busy
              ? t('workers.freeFrom', { date: format.shortDate(freeFrom) })
              : t(`workers.menu.${screen}.hint`)
          }
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Menu>
  ));
}
