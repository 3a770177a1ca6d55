import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRADES, searchRoutes } from '@shared/hiring/search/routes';
import { ChipChoices, Column, SearchBox } from '../../../components';
import { useDebounced, useRead } from '../../../hooks';
import { useTradeSuggestions } from '../search/useTradeSuggestions';

const COMMON_SHOWN = 6;

interface Props {
  trades: string[];
  onChange(trades: string[]): void;
  error: string | undefined;
}

/** The trades with most offers are a tap away, and any other is found by typing. */
export function TradeChoices({ trades, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { data } = useRead(searchRoutes.trades, { query: {} });
  const common = (data?.items ?? []).slice(0, COMMON_SHOWN).map(({ name }) => name);
  const suggestions = useTradeSuggestions(useDebounced(typed.trim()), trades, (all) => {
    setTyped('');
    onChange(all);
  });

  const isFull = trades.length >= MAX_TRADES;
  const unknown = suggestions?.length === 0 ? t('wishes.trades.unknown') : undefined;
  return (
    <Column gap="xs">
      <SearchBox
        icon="briefcase-outline"
        label={t('wishes.trades.title')}
        placeholder={t('search.keywordsExample')}
        clearLabel={t('search.clearKeywords')}
        autoCapitalize="none"
        maxLength={200}
        value={typed}
        onChangeText={setTyped}
        suggestions={suggestions ?? []}
        hint={isFull ? t('wishes.trades.full', { max: MAX_TRADES }) : unknown}
        error={error}
      />
      <ChipChoices
        label={t('search.trades')}
        options={
          isFull ? trades : [...trades.filter((trade) => !common.includes(trade)), ...common]
        }
        labelOf={(trade) => trade}
        values={trades}
        onChange={onChange}
      />
    </Column>
  );
}
