import { commonRefusals } from '@shared/api/refusals';

/** The row that a query was to find. No row is a 404, at `field` if the body named it. */
export function found<Row>(rows: Row[], field?: string): Row {
  const [row] = rows;
  if (row === undefined) throw commonRefusals.not_found().at(field);
  return row;
}

/** The row of a statement that always returns one, such as an insert. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
