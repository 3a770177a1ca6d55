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

/**
 * The square of the straight line between two points, through the sphere. It grows with the distance
 * on the ground, and costs no trigonometry, so places are compared and ordered by it.
 */
export function squaredChord(a: Point, b: Point): number {
  return (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y) + (a.z - b.z) * (a.z - b.z);
}

/** The squared chord of two points that are this far apart on the ground. */
export function squaredChordOf(km: number): number {
  return 4 * Math.sin(km / EARTH_RADIUS_KM / 2) ** 2;
}

/** A cell is about 55 km by 38 in France. */
const CELL_DEGREES = 0.5;
const COLUMNS = 360 / CELL_DEGREES;

export function cellAt({ lat, lng }: Position): number {
  return cellOf(stepOf(lat), stepOf(lng));
}

/** Cells that together cover a circle. The centre's is first, since it gives matches soonest. */
export function cellsAround({ lat, lng }: Position, km: number): number[] {
  const angle = km / EARTH_RADIUS_KM;
  const sine = Math.sin(angle) / Math.cos(lat * RADIANS);
  const height = angle / RADIANS;
  const width = sine < 1 ? Math.asin(sine) / RADIANS : 180;
  const cells = new Set([cellAt({ lat, lng })]);
  for (let row = stepOf(lat - height); row <= stepOf(lat + height); row += 1) {
    for (let column = stepOf(lng - width); column <= stepOf(lng + width); column += 1) {
      cells.add(cellOf(row, column));
    }
  }
  return [...cells];
}

function stepOf(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

function cellOf(row: number, column: number): number {
  return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}
