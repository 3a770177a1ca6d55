import { useTranslation } from 'react-i18next';
import type { Criteria } from '@shared/hiring/search/criteria';
import { useFormat } from '../../../hooks';

/** Words criteria on one line: "soudeur · Lyon (69) · 10 km · Intérim". */
export function useCriteriaSummary(): (criteria: Criteria) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ keywords, location, lat, radiusKm, contractTypes, sectors, workingTime }) =>
    [
      keywords,
      location,
      lat === null ? t('search.anywhere') : format.distance(radiusKm),
      contractTypes.map((type) => t(`offers.contractTypes.${type}`)).join(', '),
      workingTime && t(`offers.workingTimes.${workingTime}`),
      ...sectors.map((sector) => t(`offers.sectors.${sector}`)),
    ]
      .filter(Boolean)
      .join(' · ');
}
