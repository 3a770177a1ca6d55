import { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { Criteria } from '@shared/hiring/search/criteria';
import { cityByCode } from '../cities/communes';
import { resolveCity } from '../cities/resolve';

type Place = Pick<Criteria, 'location' | 'lat' | 'lng'>;

/** The place that a request gives by position, city code or name. Null if it says nothing of one. */
export function placeIn({
  city,
  location,
  lat,
  lng,
}: Partial<Place> & { city?: string }): Place | null {
  if ([city, location, lat, lng].every((value) => value === undefined)) return null;
  if (lat != null && lng != null) return { location: location ?? '', lat, lng };
  if (lat != null || lng != null) throw commonRefusals.required().at(lat == null ? 'lat' : 'lng');

  const named = city || location;
  if (!named) return { location: '', lat: null, lng: null };
  try {
    const commune = cityByCode(named) ?? resolveCity(named);
    return {
      location: `${commune.name} (${commune.department})`,
      lat: commune.lat,
      lng: commune.lng,
    };
  } catch (error) {
    throw error instanceof Refusal ? error.at(city ? 'city' : 'location') : error;
  }
}
