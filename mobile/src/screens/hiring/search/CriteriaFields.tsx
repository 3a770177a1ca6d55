import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTRACT_TYPES, SECTORS, WORKING_TIMES } from '@shared/hiring/offers/offer';
import type { Criteria } from '@shared/hiring/search/criteria';
import { RADII_KM } from '@shared/hiring/search/routes';
import { ChipChoice, ChipChoices, Field } from '../../../components';
import { useFormat } from '../../../hooks';
import { CityField } from '../cities/CityField';

interface CriteriaProps {
  criteria: Criteria;
  onChange(changes: Partial<Criteria>): void;
}

/** Every criterion but the keywords, for a form. */
export function CriteriaFields({
  placeError,
  ...props
}: CriteriaProps & { placeError?: string }): ReactNode {
  const { t } = useTranslation();
  const { criteria, onChange } = props;
  return (
    <>
      <CityField
        nearMe
        label={t('search.place')}
        value={criteria}
        onChange={onChange}
        error={placeError}
      />
      <FilterFields {...props} />
      <Field label={t('offers.sector')}>
        <SectorChoices {...props} />
      </Field>
    </>
  );
}

export function FilterFields({ criteria, onChange }: CriteriaProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {criteria.lat !== null && (
        <ChipChoice
          showLabel
          label={t('search.radius')}
          options={RADII_KM}
          labelOf={(km) => format.distance(km)}
          value={criteria.radiusKm}
          onChange={(radiusKm) => onChange({ radiusKm })}
        />
      )}
      <ChipChoices
        showLabel
        label={t('offers.contractType')}
        options={CONTRACT_TYPES}
        labelOf={(type) => t(`offers.contractTypes.${type}`)}
        values={criteria.contractTypes}
        onChange={(contractTypes) => onChange({ contractTypes })}
      />
      <ChipChoice
        showLabel
        label={t('offers.workingTime')}
        options={['any', ...WORKING_TIMES] as const}
        labelOf={(time) => t(time === 'any' ? 'search.anyTime' : `offers.workingTimes.${time}`)}
        value={criteria.workingTime ?? 'any'}
        onChange={(time) => onChange({ workingTime: time === 'any' ? null : time })}
      />
    </>
  );
}

export function SectorChoices({ criteria, onChange }: CriteriaProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipChoices
      label={t('offers.sector')}
      options={SECTORS}
      labelOf={(sector) => t(`offers.sectors.${sector}`)}
      values={criteria.sectors}
      onChange={(sectors) => onChange({ sectors })}
    />
  );
}
