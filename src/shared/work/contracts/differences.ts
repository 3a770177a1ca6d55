import { z } from 'zod';
import { centsField, dayField } from '../../api/fields';
import { haversineKm } from '../../geo';
import { agencyDay } from '../../time';
import type { ProposalTerms } from '../proposals/proposal';
import { premiumsField } from '../wages/premiums';
import { rateOn } from '../wages/rates';
import { keepsPremiums, namesCity, placeOf, type KeptTerms } from './terms';

const SAME_SITE_KM = 1;
/** A proposal may give only the centre of its city. */
const SAME_CITY_KM = 10;

export const differenceSchema = z.discriminatedUnion('term', [
  z.object({ term: z.literal('rate'), accepted: centsField, written: centsField }),
  z.object({ term: z.literal(['start', 'end']), accepted: dayField, written: dayField }),
  z.object({ term: z.literal('place'), accepted: z.string(), written: z.string() }),
  z.object({ term: z.literal('premiums'), accepted: premiumsField, written: premiumsField }),
]);
export type Difference = z.infer<typeof differenceSchema>;

/** Where a contract departs from the proposal that the worker said yes to. */
export function differencesBetween(proposal: ProposalTerms, contract: KeptTerms): Difference[] {
  const firstDay = agencyDay(contract.startAt);
  const firstRate = rateOn(contract.rates, firstDay) ?? contract.hourlyRateCents;
  const figures: Difference[] = [
    { term: 'rate', accepted: proposal.hourlyRateCents, written: firstRate },
    { term: 'start', accepted: proposal.startDate, written: firstDay },
    // A proposal with no end promised none.
    { term: 'end', accepted: proposal.endDate ?? contract.endAt, written: contract.endAt },
  ];
  const differences = figures.filter(({ accepted, written }) => accepted !== written);
  if (!isSamePlace(proposal, contract)) {
    differences.push({ term: 'place', accepted: proposal.city, written: placeOf(contract) });
  }
  if (!keepsPremiums(proposal.premiums, contract.premiums)) {
    differences.push({ term: 'premiums', accepted: proposal.premiums, written: contract.premiums });
  }
  return differences;
}

function isSamePlace({ city, lat, lng }: ProposalTerms, site: KeptTerms): boolean {
  const named = namesCity(placeOf(site), city);
  if (lat === null || lng === null) return named;
  return haversineKm({ lat, lng }, site) <= (named ? SAME_CITY_KM : SAME_SITE_KM);
}
