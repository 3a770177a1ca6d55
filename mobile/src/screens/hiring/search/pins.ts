import { haversineKm, type Position } from '@shared/geo';
import type { PinMapProps } from '../../../services/map';

const MAINLAND_FRANCE = { lat: 46.6, lng: 2.4, latSpan: 11, lngSpan: 15 };
const MARGIN = 1.3;
const MIN_SPAN = 0.06;
/** From Brest to Bonifacio, and less than any ocean. */
const TERRITORY_KM = 1400;

/** The territory that holds most spots. Framing Réunion too would pile up all of the mainland's pins. */
export function mainTerritoryOf<Spot extends Position>(spots: Spot[]): Spot[] {
  const median = [...spots].sort((a, b) => a.lat - b.lat)[Math.floor(spots.length / 2)];
  return median ? spots.filter((spot) => haversineKm(median, spot) <= TERRITORY_KM) : [];
}

export function frameAround(positions: Position[]): PinMapProps['frame'] {
  if (positions.length === 0) return MAINLAND_FRANCE;
  const [lat, latSpan] = middleAndSpan(positions.map((position) => position.lat));
  const [lng, lngSpan] = middleAndSpan(positions.map((position) => position.lng));
  return { lat, lng, latSpan, lngSpan };
}

function middleAndSpan(degrees: number[]): [number, number] {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return [(low + high) / 2, Math.max(MIN_SPAN, (high - low) * MARGIN)];
}
