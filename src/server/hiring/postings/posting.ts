import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { haversineKm, type Position } from '@shared/geo';
import type { Offer } from '@shared/hiring/offers/offer';
import { checkPay, periodOf, type Posting } from '@shared/hiring/postings/posting';
import { cityByCode } from '../cities/communes';
import { arrondissementOf, resolveCity } from '../cities/resolve';
import { withoutHtml } from './html';

/** An agency may advertise a site under the name of the nearest large town. */
const SITE_REACH_KM = 100;

/**
 * Places a posting and fills in what it leaves out, or refuses it. Coordinates further than
 * `reachKm` from the commune are taken for a mistake.
 */
export function offerFrom(id: string, posting: Posting, reachKm = SITE_REACH_KM): Offer {
  enforce(checkPay(posting));
  const description = withoutHtml(posting.description);
  if (!description) throw commonRefusals.required().at('description');
  const city = cityByCode(posting.cityCode ?? '') ?? resolveCity(posting.city, posting.postcode);
  const postcode = posting.postcode || (city.postcodes[0] ?? '');
  const { lat, lng } = positionNear(arrondissementOf(city, postcode) ?? city, posting, reachKm);
  return {
    id,
    title: posting.title,
    description,
    company: posting.company || null,
    contractType: posting.contractType,
    workingTime: posting.workingTime ?? null,
    hours: posting.hours || null,
    sector: posting.sector ?? 'other',
    romeCode: posting.romeCode ?? null,
    beginnersWelcome: posting.beginnersWelcome ?? null,
    licenceRequired: posting.licenceRequired ?? null,
    city: city.name,
    cityCode: city.code,
    postcode,
    lat,
    lng,
    salaryMinCents: posting.salaryMinCents ?? null,
    salaryMaxCents: posting.salaryMaxCents ?? null,
    salaryPeriod: periodOf(posting),
    startDate: posting.startDate ?? null,
    publishedAt: posting.publishedAt,
    expiresAt: posting.expiresAt ?? null,
  };
}

function positionNear(centre: Position, { lat, lng }: Posting, reachKm: number): Position {
  if (lat == null || lng == null) return centre;
  const swapped = { lat: lng, lng: lat };
  return [{ lat, lng }, swapped].find((given) => haversineKm(centre, given) <= reachKm) ?? centre;
}
