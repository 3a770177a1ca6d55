import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PUBLISHED_WINDOWS, RADII_KM, SORTS } from '@shared/hiring/search/routes';
import { NO_FILTERS, sortOf, type Search } from '@shared/hiring/search/search';
import { Button, ChipChoice, OptionChoice, Row, Sheet } from '../../../components';
import { editSearch, useSearch } from '../../../data/searches';
import { useFormat } from '../../../hooks';
import { SectorChoices } from './CriteriaChoices';
import { FilterFields } from './CriteriaFields';
import type { Results } from './useResults';

export type SheetName = 'filters' | 'sectors' | 'radius' | 'sort';

interface Props {
  open: SheetName | null;
  results: Results;
  onClose(): void;
}

/** Every choice applies at once, so the button can say how many offers it leaves. */
export function SearchSheets({ open, results: { count, provisional }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const search = useSearch();

  function choose(changes: Partial<Search>): void {
    editSearch(changes);
    onClose();
  }

  const actions = (cleared: Partial<Search>): ReactNode => (
    <Row wrap>
      <Button grow kind="outlined" label={t('search.reset')} onPress={() => editSearch(cleared)} />
      <Button
        grow
        label={count && !provisional ? t('search.show', { offers: count }) : t('search.showOffers')}
        onPress={onClose}
      />
    </Row>
  );

  return (
    <>
      <Sheet visible={open === 'filters'} title={t('search.filters')} onClose={onClose}>
        <FilterFields criteria={search} onChange={editSearch} />
        <ChipChoice
          showLabel
          label={t('offers.published')}
          options={['any', ...PUBLISHED_WINDOWS] as const}
          labelOf={(since) => t(`search.published.${since}`)}
          value={search.published ?? 'any'}
          onChange={(since) => editSearch({ published: since === 'any' ? null : since })}
        />
        {actions(NO_FILTERS)}
      </Sheet>

      <Sheet visible={open === 'sectors'} title={t('offers.sector')} onClose={onClose}>
        <SectorChoices criteria={search} onChange={editSearch} />
        {actions({ sectors: [] })}
      </Sheet>

      <Sheet visible={open === 'radius'} title={t('search.radius')} onClose={onClose}>
        <OptionChoice
          label={t('search.radius')}
          options={RADII_KM}
          labelOf={(km) => format.distance(km)}
          value={search.radiusKm}
          onChange={(radiusKm) => choose({ radiusKm })}
        />
      </Sheet>

      <Sheet visible={open === 'sort'} title={t('search.sort')} onClose={onClose}>
        <OptionChoice
          label={t('search.sort')}
          options={SORTS}
          labelOf={(sort) => t(`search.sorts.${sort}`)}
          extrasOf={(sort) =>
            sortOf({ ...search, sort }) === sort
              ? {}
              : { disabled: true, detail: t('search.sortNeedsPlace') }
          }
          value={sortOf(search)}
          onChange={(sort) => choose({ sort })}
        />
      </Sheet>
    </>
  );
}
