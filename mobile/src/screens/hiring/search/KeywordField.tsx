import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Criteria } from '@shared/hiring/search/criteria';
import { searchRoutes } from '@shared/hiring/search/routes';
import { Chip, ChipGroup, Column, SearchBox, type Suggestion } from '../../../components';
import { useDebounced, useRead } from '../../../hooks';
import { MIN_TYPED, useTradeSuggestions } from './useTradeSuggestions';

type Wanted = Pick<Criteria, 'keywords' | 'trades'>;

interface Props {
  value: Wanted;
  onChange(changes: Partial<Wanted>): void;
  hideLabel?: boolean;
  error?: string;
  /** Offered while the field is empty. */
  shortcuts?: Suggestion[];
  onToggle?(open: boolean): void;
}

/** A trade that is picked becomes a chip, which frees the field for another, or for other words. */
export function KeywordField({ value, onChange, shortcuts = [], ...box }: Props): ReactNode {
  const { t } = useTranslation();
  const { keywords, trades } = value;
  const [open, setOpen] = useState(false);
  const q = useDebounced(open ? keywords.trim() : '');
  const named = useTradeSuggestions(q, trades, (all) => onChange({ trades: all, keywords: '' }));

  // Words that name no trade may still begin an offer's title.
  const enabled = q.length >= MIN_TYPED && named?.length === 0;
  const { data } = useRead(
    searchRoutes.titles,
    { query: { q } },
    { enabled, keep: false, holdPrevious: enabled },
  );
  const titles = data?.items.map(({ title }): Suggestion => ({
    icon: 'search-outline',
    label: title,
    onPick: () => onChange({ keywords: title }),
  }));

  function toggle(opened: boolean): void {
    setOpen(opened);
    box.onToggle?.(opened);
  }

  const placeholder = box.hideLabel ? 'search.keywords' : 'search.keywordsExample';
  return (
    <Column gap="none">
      <SearchBox
        {...box}
        icon="search-outline"
        label={t('search.keywords')}
        placeholder={t(trades.length > 0 ? 'search.moreKeywords' : placeholder)}
        clearLabel={t('search.clearKeywords')}
        autoCapitalize="none"
        maxLength={200}
        value={keywords}
        onChangeText={(text) => onChange({ keywords: text })}
        onToggle={toggle}
        suggestions={keywords === '' ? shortcuts : ((enabled ? titles : named) ?? [])}
      />
      {trades.length > 0 && (
        <ChipGroup role="group" label={t('search.trades')}>
          {trades.map((trade) => (
            <Chip
              key={trade}
              selected
              role="checkbox"
              icon="close"
              label={trade}
              onPress={() => onChange({ trades: trades.filter((other) => other !== trade) })}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
