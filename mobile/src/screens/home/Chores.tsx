import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../components';
import { ChoreRow } from './ChoreRow';
import { useChores } from './useChores';

export function Chores(): ReactNode {
  const { t } = useTranslation();
  const chores = useChores();
  if (chores.length === 0) return null;

  return (
    <Menu title={t('home.toDo')}>
      {chores.map((open) => (
        <ChoreRow key={open.chore.kind} {...open} />
      ))}
    </Menu>
  );
}
