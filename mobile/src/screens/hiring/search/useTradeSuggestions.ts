import { MAX_TRADES, searchRoutes } from '@shared/hiring/search/routes';
import type { Suggestion } from '../../../components';
import { useRead } from '../../../hooks';

export const MIN_TYPED = 2;

/** The trades that `q` may name, each to add to those chosen. Undefined until the server has said. */
export function useTradeSuggestions(
  q: string,
  chosen: string[],
  onPick: (trades: string[]) => void,
): Suggestion[] | undefined {
  const enabled = q.length >= MIN_TYPED;
  const { data } = useRead(
    searchRoutes.trades,
    { query: { q } },
    { enabled, keep: false, holdPrevious: enabled },
  );
  return data?.items
    .filter(({ name }) => !chosen.includes(name) && chosen.length < MAX_TRADES)
    .map(({ name }) => ({
      icon: 'briefcase-outline',
      label: name,
      onPick: () => onPick([...chosen, name]),
    }));
}
