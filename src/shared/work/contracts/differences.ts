import { z } from 'zod';
import { centsField, dayField } from '../../api/fields';
import { haversineKm } from '../../geo';
import { plainWords } from '../../plainWords';
import { dayIn, DEFAULT_TIME_ZONE } from '../../time';
import type { Assignment } from '../assignments/assignment';
import type { ProposalTerms } from '../proposals/proposal';

const SAME_SITE_KM = 1;
/** A proposal may give only the centre of its city. */
const SAME_CITY_KM = 10;

export const differenceSchema = z.discriminatedUnion('term', [
  z.object({ term: z.literal('rate'), accepted: centsField, written: centsField }),
  z.object({ term: z.literal(['start', 'end']), accepted: dayField, written: dayField }),
  z.object({ term: z.literal('place'), accepted: z.string(), written: z.string() }),
]);
export type Difference = z.infer<typeof differenceSchema>;

type Accepted = Pick<
  ProposalTerms,
  'hourlyRateCents' | 'startDate' | 'endDate' | 'city' | 'lat' | 'lng'
>;
type Written = Pick<
  Assignment,
  'hourlyRateCents' | 'startAt' | 'endAt' | 'address' | 'lat' | 'lng'
>;

/** Where a contract's assignment departs from the proposal that the worker said yes to. */
export function differencesBetween(proposal: Accepted, assignment: Written): Difference[] {
  const terms: Difference[] = [
    { term: 'rate', accepted: proposal.hourlyRateCents, written: assignment.hourlyRateCents },
    {
      term: 'start',
      accepted: proposal.startDate,
      written: dayIn(DEFAULT_TIME_ZONE, assignment.startAt),
    },
    // A proposal with no end promised none.
    { term: 'end', accepted: proposal.endDate ?? assignment.endAt, written: assignment.endAt },
  ];
  const differences = terms.filter(({ accepted, written }) => accepted !== written);
  if (isSamePlace(proposal, assignment)) return differences;
  return [...differences, { term: 'place', accepted: proposal.city, written: assignment.address }];
}

function isSamePlace({ city, lat, lng }: Accepted, site: Written): boolean {
  const spaced = (text: string): string =>
    ` ${plainWords(text)} `.replace(/ st(e?) /g, ' saint$1 ');
  const namesCity = spaced(site.address).includes(spaced(city));
  if (lat === null || lng === null) return namesCity;
  return haversineKm({ lat, lng }, site) <= (namesCity ? SAME_CITY_KM : SAME_SITE_KM);
}
