import { CONTRACT_TYPES, SECTORS, WORKING_TIMES, type Offer } from '@shared/hiring/offers/offer';
import type { SearchQuery } from '@shared/hiring/search/routes';

const TIMES = [...WORKING_TIMES, null];

/** Each has one bit of an entry's `traits`, a 32-bit integer, by its place in this list. */
export const TRAITS = [...CONTRACT_TYPES, ...TIMES, ...SECTORS];
type Trait = (typeof TRAITS)[number];

function bitsOf(traits: readonly Trait[]): number {
  return traits.reduce((bits, trait) => bits | (1 << TRAITS.indexOf(trait)), 0);
}

export function traitsOf(offer: Pick<Offer, 'contractType' | 'workingTime' | 'sector'>): number {
  return bitsOf([offer.contractType, offer.workingTime, offer.sector]);
}

/** An offer passes the filters if it has none of these. */
export function unwantedTraits({ contractType, workingTime, sector }: SearchQuery): number {
  const others = (all: readonly Trait[], wanted: Trait[] = []): number =>
    wanted.length > 0 ? bitsOf(all) & ~bitsOf(wanted) : 0;
  return (
    others(CONTRACT_TYPES, contractType) |
    others(TIMES, workingTime && [workingTime]) |
    others(SECTORS, sector)
  );
}

const COMBINATIONS = CONTRACT_TYPES.flatMap((contractType) =>
  TIMES.flatMap((workingTime) =>
    SECTORS.map((sector) => traitsOf({ contractType, workingTime, sector })),
  ),
);

/** Every value of `traitsOf` that passes the filters. */
export function traitsWithout(unwanted: number): number[] {
  return COMBINATIONS.filter((traits) => (traits & unwanted) === 0);
}
