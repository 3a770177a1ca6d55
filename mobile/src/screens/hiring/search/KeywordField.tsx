import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchRoutes } from '@shared/hiring/search/routes';
import { SearchBox, type Suggestion } from '../../../components';
import { useDebounced, useRead } from '../../../hooks';

interface Props {
  value: string;
  onChange(keywords: string): void;
  hideLabel?: boolean;
  error?: string;
  /** Offered while the field is empty. */
  shortcuts?: Suggestion[];
  onToggle?(open: boolean): void;
}

export function KeywordField({ value, onChange, shortcuts = [], ...box }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const q = useDebounced(value.trim());
  const enabled = open && q.length >= 2;
  const { data } = useRead(
    searchRoutes.titles,
    { query: { q } },
    { enabled, keep: false, holdPrevious: enabled },
  );
  const titles = (data?.items ?? []).map(({ title }): Suggestion => ({
    icon: 'search-outline',
    label: title,
    onPick: () => onChange(title),
  }));

  function toggle(opened: boolean): void {
    setOpen(opened);
    box.onToggle?.(opened);
  }

  return (
    <SearchBox
      {...box}
      icon="search-outline"
      label={t('search.keywords')}
      placeholder={t(box.hideLabel ? 'search.keywords' : 'search.keywordsExample')}
      clearLabel={t('search.clearKeywords')}
      autoCapitalize="none"
      maxLength={200}
      value={value}
      onChangeText={onChange}
      onToggle={toggle}
      suggestions={value === '' ? shortcuts : titles}
    />
  );
}
