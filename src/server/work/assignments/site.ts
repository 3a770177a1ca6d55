import { commonRefusals } from '@shared/api/refusals';
import type { AssignmentInput } from '@shared/work/assignments/assignment';
import { allCommunes } from '../../hiring/cities/communes';
import { arrondissementOf, resolveCity } from '../../hiring/cities/resolve';
import type { AssignmentRow } from './tables';

type Site = Pick<AssignmentRow, 'lat' | 'lng' | 'department'>;

/** Past this many degrees from any commune, a site is abroad or at sea. */
const REACH_DEGREES = 1;

/** Where an assignment is: at its coordinates, or else at the centre of its commune. */
export function siteOf({
  lat,
  lng,
  city,
  postcode,
}: Pick<AssignmentInput, 'lat' | 'lng' | 'city' | 'postcode'>): Site {
  if (lat !== null && lng !== null) return { lat, lng, department: departmentAt(lat, lng) };
  if (!city || lat !== null || lng !== null)
    throw commonRefusals.required().at(lat === null ? 'lat' : 'lng');
  const commune = resolveCity(city, postcode);
  const centre = (postcode && arrondissementOf(commune, postcode)) || commune;
  return { lat: centre.lat, lng: centre.lng, department: commune.department };
}

function departmentAt(lat: number, lng: number): string | null {
  const lngScale = Math.cos((lat * Math.PI) / 180);
  let department: string | null = null;
  let least = REACH_DEGREES ** 2;
  for (const commune of allCommunes()) {
    const squared = (commune.lat - lat) ** 2 + ((commune.lng - lng) * lngScale) ** 2;
    if (squared < least) [department, least] = [commune.department, squared];
  }
  return department;
}
