export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export function haversineKm(a: Position, b: Position): number {
  const across = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const along = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const half = across + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * along;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(half)));
}
