import { EARTH_RADIUS_KM, type Position } from '@shared/geo';

const RADIANS = Math.PI / 180;

/** A place on the unit sphere. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

export function pointAt({ lat, lng }: Position): Point {
  const ring = Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lng * RADIANS),
    y: ring * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

/** The squared chord. It is four times the haversine, so it orders places as distance does. */
export function gapBetween(a: Point, b: Point): number {
  return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y) + (a.z - b.z) * (a.z - b.z);
}

export function gapAt(km: number): number {
  return 4 * Math.sin(km / EARTH_RADIUS_KM / 2) ** 2;
}
