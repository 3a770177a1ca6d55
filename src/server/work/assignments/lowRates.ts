import { agencyDay } from '@shared/time';
import { minimumWageOn, type MinimumWages } from '@shared/work/wages/minimumWage';
import { rateOn } from '@shared/work/wages/rates';
import type { Warning } from '../../platform/imports';
import type { AssignmentRow } from './tables';

/** Says from which day, if any, an assignment pays less than the minimum wage. */
export function lowRates(wages: MinimumWages, assignment: AssignmentRow): Warning[] {
  const { workerRef, ref, rates, hourlyRateCents, startAt, endAt } = assignment;
  const firstDay = agencyDay(startAt);
  const changes = [...rates, ...Object.values(wages).flat()]
    .map(({ from }) => from)
    .filter((day) => firstDay < day && day <= endAt);
  const low = [firstDay, ...changes.sort()]
    .map((day) => ({
      day,
      rate: rateOn(rates, day) ?? hourlyRateCents,
      minimum: minimumWageOn(wages, day, assignment),
    }))
    .find(({ rate, minimum }) => rate < minimum);
  if (!low) return [];
  const { day, rate, minimum } = low;
  return [
    {
      code: 'below_minimum_wage',
      workerRef,
      cents: minimum - rate,
      text: ({ exactMoney, date }) => ({
        fr: `La mission ${ref} de ${workerRef} paie ${exactMoney(rate)} de l’heure le ${date(day)}, sous le Smic de ${exactMoney(minimum)}.`,
        en: `Assignment ${ref} of ${workerRef} pays ${exactMoney(rate)} an hour on ${date(day)}, under the minimum wage of ${exactMoney(minimum)}.`,
      }),
    },
  ];
}
