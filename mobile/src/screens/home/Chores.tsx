import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@shared/api/route';
import type { Chore } from '@shared/home/home';
import { homeRoutes } from '@shared/home/routes';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { Menu } from '../../components';
import { keyOf, queryClient } from '../../data/cache';
import { useNow } from '../../hooks';
import { useRecords, type ItemOf } from '../../hooks/useRecords';
import { ChoreRow } from './ChoreRow';

/** What was waiting when the home was read, less what the phone knows to be settled since. */
export function Chores({ chores }: { chores: Chore[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const settledIds = [
    ...useReadSinceHome(contractRoutes.list).filter(({ status }) => status !== 'toSign'),
    ...useReadSinceHome(proposalRoutes.list).filter(({ status }) => status !== 'pending'),
    ...useReadSinceHome(statementRoutes.list).filter(({ status }) => status !== 'toSign'),
    ...useReadSinceHome(allowanceRoutes.list).filter(({ choice }) => choice !== 'pending'),
  ].map(({ id }) => id);
  const isFirstSettled = (chore: Chore): boolean =>
    settledIds.includes(chore.id) || (chore.kind === 'proposal' && chore.respondBy < now);

  const left = chores.filter((chore) => chore.count > 1 || !isFirstSettled(chore));
  if (left.length === 0) return null;
  return (
    <Menu title={t('home.toDo')}>
      {left.map((chore) => (
        <ChoreRow key={chore.kind} chore={chore} firstSettled={isFirstSettled(chore)} />
      ))}
    </Menu>
  );
}

function useReadSinceHome<R extends Route>(list: R): ItemOf<R>[] {
  const homeReadAt = queryClient.getQueryState(keyOf(homeRoutes.read, {}))?.dataUpdatedAt ?? 0;
  return useRecords(list).flatMap(({ record, readAt }) => (readAt > homeReadAt ? [record] : []));
}
