import { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { locationOf, type Location } from '@shared/hiring/cities/location';
import { ANYWHERE } from '@shared/hiring/search/criteria';
import { placeByCode } from './places';
import { resolvePlace } from './suggest';

/** The place that a request gives by position, code or name. Null if it says nothing of one. */
export function placeIn(request: Partial<Location> & { city?: string }): Location | null {
  const { city, area, location, lat, lng } = request;
  if ([city, area, location, lat, lng].every((value) => value === undefined)) return null;
  if (lat != null && lng != null) return { location: location ?? '', area: null, lat, lng };
  if (lat != null || lng != null) throw commonRefusals.required().at(lat == null ? 'lat' : 'lng');

  const field = (['city', 'area', 'location'] as const).find((name) => request[name]);
  if (!field) return ANYWHERE;
  const text = request[field]!;
  try {
    // What a user types is never a code: to them, 13001 is a postcode in Marseille, and not Aix.
    const coded = field === 'location' ? null : placeByCode(text);
    return locationOf(coded ?? resolvePlace(text));
  } catch (error) {
    throw error instanceof Refusal ? error.at(field) : error;
  }
}
