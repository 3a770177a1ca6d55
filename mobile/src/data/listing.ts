import type { Held, Identified } from './records';

/** A list's filter and order, for the phone to apply to the records that it holds. */
export interface Listing<Item> {
  matches?(item: Item): boolean;
  compare?(a: Item, b: Item): number;
}

interface ReadList<Item> {
  items: Item[];
  readAt: number;
  hasMore: boolean;
}

/**
 * A list as it was read, with the records that have come since and without those that have left
 * its filter. One that was never read is made of the records at hand, if there are any.
 */
export function completeList<Item>(
  list: ReadList<Item> | undefined,
  held: Held<Item>[],
  { matches = () => true, compare }: Listing<Item>,
): Item[] | undefined {
  const unlisted = list
    ? (newTo(list as ReadList<Identified>, held as Held[]) as Held<Item>[])
    : held;
  const items = [...unlisted.map(({ record }) => record), ...(list?.items ?? [])].filter(matches);
  if (compare) items.sort(compare);
  return list || items.length > 0 ? items : undefined;
}

function newTo(list: ReadList<Identified>, held: Held[]): Held[] {
  const { items, hasMore } = list;
  const listed = new Set(items.map(({ id }) => id));
  // An older record may belong to a page that has not been read.
  const isNewest = ({ createdAt = '' }: Identified): boolean =>
    items.every((item) => createdAt > (item.createdAt ?? ''));
  return held.filter(
    ({ record, readAt }) =>
      readAt > list.readAt && !listed.has(record.id) && (!hasMore || isNewest(record)),
  );
}
