import { isArea, labelOf } from '@shared/hiring/cities/city';
import { cityRefusals } from '@shared/hiring/cities/refusals';
import type { FindHome } from '../../identity/accounts/profiles';
import { resolvePlace } from './suggest';

export const findHome: FindHome = (typed) => {
  const place = resolvePlace(typed);
  if (isArea(place)) throw cityRefusals.place_unknown({ place: typed });
  return { city: labelOf(place), lat: place.lat, lng: place.lng };
};
