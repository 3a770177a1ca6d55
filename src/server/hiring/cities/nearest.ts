import { haversineKm, type Position } from '@shared/geo';
import { allCommunes, type Commune } from './communes';
import { lookup } from './lookup';

/** About 15 km from west to east. A position is looked for in its square and the eight around. */
const SQUARE_DEGREES = 0.2;
const AROUND = [-1, 0, 1];

function squareOf({ lat, lng }: Position, north = 0, east = 0): string {
  return `${Math.floor(lat / SQUARE_DEGREES) + north} ${Math.floor(lng / SQUARE_DEGREES) + east}`;
}

const inSquare = lookup(allCommunes, (commune) => [squareOf(commune)]);

/** The commune whose centre is nearest. Null where there is none for miles. */
export function nearestCommune(position: Position): Commune | null {
  const squares = AROUND.flatMap((north) => AROUND.map((east) => squareOf(position, north, east)));
  const near = squares.flatMap(inSquare);
  const distances = near.map((commune) => haversineKm(position, commune));
  return near[distances.indexOf(Math.min(...distances))] ?? null;
}
