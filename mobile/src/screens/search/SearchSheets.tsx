import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PUBLISHED_WINDOWS, RADII_KM, SORTS } from '@shared/search/routes';
import { Button, ChipChoice, Column, Field, OptionRow, Row, Sheet } from '../../components';
import { useFormat } from '../../hooks';
import { FilterFields, SectorChoices } from './CriteriaFields';
import { NO_FILTERS, sortOf, type Search } from './search';
import { editSearch, useSearch } from './store';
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
        <Field label={t('offers.published')}>
          <ChipChoice
            label={t('offers.published')}
            options={['any', ...PUBLISHED_WINDOWS] as const}
            labelOf={(since) => t(`search.published.${since}`)}
            value={search.published ?? 'any'}
            onChange={(since) => editSearch({ published: since === 'any' ? null : since })}
          />
        </Field>
        {actions(NO_FILTERS)}
      </Sheet>

      <Sheet visible={open === 'sectors'} title={t('offers.sector')} onClose={onClose}>
        <SectorChoices criteria={search} onChange={editSearch} />
        {actions({ sectors: [] })}
      </Sheet>

      <Sheet visible={open === 'radius'} title={t('search.radius')} onClose={onClose}>
        <Column gap="none" role="radiogroup" aria-label={t('search.radius')}>
          {RADII_KM.map((radiusKm) => (
            <OptionRow
              key={radiusKm}
              role="radio"
              label={format.distance(radiusKm)}
              checked={radiusKm === search.radiusKm}
              onChange={() => choose({ radiusKm })}
            />
          ))}
        </Column>
      </Sheet>

      <Sheet visible={open === 'sort'} title={t('search.sort')} onClose={onClose}>
        <Column gap="none" role="radiogroup" aria-label={t('search.sort')}>
          {SORTS.map((sort) => {
            const possible = sortOf({ ...search, sort }) === sort;
            return (
              <OptionRow
                key={sort}
                role="radio"
                label={t(`search.sorts.${sort}`)}
                detail={possible ? null : t('search.sortNeedsPlace')}
                disabled={!possible}
                checked={sort === sortOf(search)}
                onChange={() => choose({ sort })}
              />
            );
          })}
        </Column>
      </Sheet>
    </>
  );
}
