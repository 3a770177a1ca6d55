import type { PinMapProps } from '@jalon/mobile/src/services/map';
import { haversineKm, type Position } from '@shared/geo';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Fits the frame in the view with one scale for both directions, then applies the user's moves. */
export function project(
  frame: PinMapProps['frame'],
  { width, height }: Size,
  camera: Point & { zoom: number },
): { pixelsPerKm: number; pointOf(position: Position): Point } {
  const kmPerLat = haversineKm(frame, { ...frame, lat: frame.lat + 1 });
  const kmPerLng = haversineKm(frame, { ...frame, lng: frame.lng + 1 });
  const fit = Math.min(width / (frame.lngSpan * kmPerLng), height / (frame.latSpan * kmPerLat));
  const pixelsPerKm = fit * camera.zoom;
  return {
    pixelsPerKm,
    pointOf: ({ lat, lng }) => ({
      x: width / 2 + camera.x + (lng - frame.lng) * kmPerLng * pixelsPerKm,
      y: height / 2 + camera.y - (lat - frame.lat) * kmPerLat * pixelsPerKm,
    }),
  };
}
