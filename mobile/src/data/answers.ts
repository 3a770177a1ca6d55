import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@shared/api/list';
import type { Route, RouteInput } from '@shared/api/route';
import { keyOf, queryClient } from './cache';

interface Identified {
  id: string;
}
type List = Page<Identified> | InfiniteData<Page<Identified>>;

/** `/v1/alerts`, for the list, for one alert and for whatever is done to one. */
function collectionOf(path: string): string {
  return path.split('/:')[0]!;
}

/**
 * Shows the record that a write made, changed or deleted wherever its collection is on the phone.
 * Reading it all again takes another round trip, and then settles order, filters and totals.
 */
export function adoptAnswer<R extends Route>(
  route: R,
  input: RouteInput<R>,
  output: unknown,
): void {
  const record = output as Identified | undefined;
  const id = record?.id ?? (input as { params?: Identified }).params?.id;
  if (id === undefined) return;
  if (route.method === 'DELETE') replaceRecord(route, id, null);
  else if (route.path === collectionOf(route.path)) addToList(route, {} as RouteInput<R>, record!);
  else if (record?.id) replaceRecord(route, id, record);
}

/** Puts a new record at the top of a list, if the phone has that list. */
export function addToList<R extends Route>(list: R, input: RouteInput<R>, added: Identified): void {
  for (const key of [keyOf(list, input), [...keyOf(list, input), 'pages']]) {
    queryClient.setQueryData<List>(key, (seen) =>
      seen && isList(seen) && !itemsOf(seen).some(({ id }) => id === added.id)
        ? withItems(seen, (items, page) => (page === 0 ? [added, ...items] : items))
        : undefined,
    );
  }
}

function replaceRecord({ path }: Route, id: string, record: Identified | null): void {
  // A screen's record may hold more than the answer does.
  const replace = (seen: Identified): Identified[] =>
    seen.id === id ? (record ? [{ ...seen, ...record }] : []) : [seen];

  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const seen = state.data as List | Identified | undefined;
    if (!seen || collectionOf(queryKey[1] as string) !== collectionOf(path)) continue;
    const data = isList(seen)
      ? withItems(seen, (items) => items.flatMap(replace))
      : replace(seen)[0];
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
}

/** What is read at a write's path need not be a list: the CV builder's is its draft. */
function isList(seen: object): seen is List {
  return 'items' in seen || 'pages' in seen;
}

export function itemsOf<Item>(list: Page<Item> | InfiniteData<Page<Item>>): Item[] {
  return 'pages' in list ? list.pages.flatMap((page) => page.items) : list.items;
}

function withItems(list: List, change: (items: Identified[], page: number) => Identified[]): List {
  const changed = (page: Page<Identified>, index: number): Page<Identified> => ({
    ...page,
    items: change(page.items, index),
  });
  return 'pages' in list ? { ...list, pages: list.pages.map(changed) } : changed(list, 0);
}
