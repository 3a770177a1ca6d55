import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countFilters } from '@shared/hiring/search/search';
import { Chip, ChipRail } from '../../../components';
import { editSearch, useSearch } from '../../../data/searches';
import { useFormat } from '../../../hooks';
import type { SheetName } from './SearchSheets';

interface Props {
  newToday: number | undefined;
  onOpen(sheet: SheetName): void;
}

export function FilterRail({ newToday, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const search = useSearch();
  const filters = countFilters(search);
  const sectors = search.sectors.length;
  const todayOnly = search.published === 'today';
  const counted = (label: string, count: number | undefined): string =>
    count === undefined ? label : `${label} · ${format.number(count)}`;

  return (
    <ChipRail>
      <Chip
        icon="options-outline"
        label={counted(t('search.filters'), filters || undefined)}
        selected={filters > 0}
        onPress={() => onOpen('filters')}
      />
      <Chip
        role="checkbox"
        label={counted(t('search.newToday'), newToday)}
        selected={todayOnly}
        onPress={() => editSearch({ published: todayOnly ? null : 'today' })}
      />
      <Chip
        label={counted(t('offers.sector'), sectors || undefined)}
        selected={sectors > 0}
        onPress={() => onOpen('sectors')}
      />
    </ChipRail>
  );
}
