import { useTranslation } from 'react-i18next';
import { hasPlace, type Criteria } from '@shared/hiring/search/criteria';
import { useFormat } from '../../../hooks';
import { CONDITIONS } from './CriteriaChoices';

/** Words criteria on one line: "soudeur · Lyon (69) · 10 km · Intérim". */
export function useCriteriaSummary(): (criteria: Criteria) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (criteria) => {
    const { workingTime, minHourlyCents } = criteria;
    return [
      criteria.trades.join(', '),
      criteria.keywords,
      hasPlace(criteria) ? criteria.location : t('search.anywhere'),
      criteria.lat !== null && format.distance(criteria.radiusKm),
      criteria.contractTypes.map((type) => t(`offers.contractTypes.${type}`)).join(', '),
      workingTime && t(`offers.workingTimes.${workingTime}`),
      criteria.schedules.map((schedule) => t(`search.schedules.${schedule}`)).join(', '),
      minHourlyCents && t('search.pay.from', { hourly: format.money(minHourlyCents) }),
      ...CONDITIONS.map((name) => criteria[name] && t(`search.conditions.${name}`)),
      ...criteria.sectors.map((sector) => t(`offers.sectors.${sector}`)),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
