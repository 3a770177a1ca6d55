import type { Criteria } from '../search/criteria';
import { isArea, labelOf, type City } from './city';

/** Where a search looks: around a point, throughout an area, or anywhere. */
export type Location = Pick<Criteria, 'location' | 'area' | 'lat' | 'lng'>;

export function locationOf(city: City): Location {
  const location = labelOf(city);
  return isArea(city)
    ? { location, area: city.code, lat: null, lng: null }
    : { location, area: null, lat: city.lat, lng: city.lng };
}
