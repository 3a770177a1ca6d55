import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Location } from '@shared/hiring/cities/location';
import type { Criteria } from '@shared/hiring/search/criteria';
import { CityField } from '../cities/CityField';
import {
  ConditionChoices,
  ContractChoices,
  HoursChoices,
  PayChoice,
  RadiusChoice,
} from './CriteriaChoices';

/** Where to look, in a form. */
export function PlaceField(props: {
  value: Location;
  onChange(place: Location): void;
  error: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  return <CityField withAreas label={t('search.place')} onLocated={props.onChange} {...props} />;
}

/** The filters that a search and an alert share. */
export function FilterFields(props: {
  criteria: Criteria;
  onChange(changes: Partial<Criteria>): void;
}): ReactNode {
  return (
    <>
      <RadiusChoice {...props} />
      <ContractChoices {...props} />
      <HoursChoices {...props} />
      <PayChoice {...props} />
      <ConditionChoices {...props} />
    </>
  );
}
