import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@shared/time';
import { Menu } from '../../components';
import { useFormat, useToday } from '../../hooks';
import { MenuRows } from '../../navigation/MenuRows';

const GROUPS = ['hours', 'money', 'schedule', 'papers'] as const;

export function WorkMenu({ freeFrom }: { freeFrom?: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const hints =
    freeFrom && freeFrom > today
      ? { Availability: t('home.freeFrom', { date: format.shortDate(freeFrom) }) }
      : {};
  return GROUPS.map((group) => (
    <Menu key={group} title={t(`home.groups.${group}`)}>
      <MenuRows group={group} hints={hints} />
    </Menu>
  ));
}
