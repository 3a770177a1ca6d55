import type { Route } from '@shared/api/route';
import type { Chore } from '@shared/home/home';
import { homeRoutes } from '@shared/home/routes';
import { allowanceRoutes } from '@shared/pay/allowances/routes';
import { statementRoutes } from '@shared/pay/statements/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { keyOf, queryClient } from '../../data/cache';
import { useNow, useRead } from '../../hooks';
import { useRecords, type ItemOf } from '../../hooks/useRecords';

export interface OpenChore {
  chore: Chore;
  /** How many of its records still wait. If fewer than it counted, the one that it describes is settled. */
  count: number;
}

/** What was waiting when the home was read, less what the phone knows to be settled since. */
export function useChores(): OpenChore[] {
  const chores = useRead(homeRoutes.read, {}).data?.chores ?? [];
  const now = useNow();
  const settledIds = [
    ...useReadSinceHome(contractRoutes.list).filter(({ status }) => status !== 'toSign'),
    ...useReadSinceHome(proposalRoutes.list).filter(({ status }) => status !== 'pending'),
    ...useReadSinceHome(statementRoutes.list).filter(({ status }) => status !== 'toSign'),
    ...useReadSinceHome(allowanceRoutes.list).filter(({ choice }) => choice !== 'pending'),
  ].map(({ id }) => id);
  const isFirstSettled = (chore: Chore): boolean =>
    settledIds.includes(chore.id) || (chore.kind === 'proposal' && chore.respondBy < now);

  return chores
    .map((chore) => ({ chore, count: isFirstSettled(chore) ? chore.count - 1 : chore.count }))
    .filter(({ count }) => count > 0);
}

function useReadSinceHome<R extends Route>(list: R): ItemOf<R>[] {
  const homeReadAt = queryClient.getQueryState(keyOf(homeRoutes.read, {}))?.dataUpdatedAt ?? 0;
  return useRecords(list).flatMap(({ record, readAt }) => (readAt > homeReadAt ? [record] : []));
}
