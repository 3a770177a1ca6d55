import type { InfiniteData, Query } from '@tanstack/react-query';
import type { Page } from '@shared/api/list';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { asRefusal, call } from './api';
import { keyOf, queryClient } from './cache';
import {
  amend,
  collectionOf,
  latestRecords,
  mapRecords,
  pathOfAnswer,
  withRecords,
  type Identified,
} from './records';
import { checkedAnswers } from './storedAnswers';

type List = Page<Identified> | InfiniteData<Page<Identified>>;

/** Every reading goes through here, so that no two screens hold a record in two versions. */
export async function readAnswer<R extends Route>(
  route: R,
  input: RouteInput<R>,
  signal: AbortSignal,
): Promise<RouteOutput<R>> {
  try {
    const answer = await call(route, input, { signal });
    adoptRecords(route, answer);
    return answer;
  } catch (error) {
    const isOwnRecord = route.access !== 'public' && route.path.endsWith('/:id');
    if (isOwnRecord && asRefusal(error).status === 404) forgetRecord(route, input);
    throw error;
  }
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
  if (route.method === 'DELETE') forgetRecord(route, input);
  else adoptRecords(route, output);
  if (record?.id && route.path === collectionOf(route.path))
    addToList(route, {} as RouteInput<R>, record);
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

/** The answers that may hold the same records as this path's. */
export function answersOfKind(path: string): Query[] {
  return checkedAnswers(queryClient.getQueryCache(), path);
}

function adoptRecords(route: Route, data: unknown): void {
  const brought = latestRecords([{ queryKey: keyOf(route), state: { data, dataUpdatedAt: 0 } }]);
  for (const query of answersOfKind(route.path)) amend(query, withRecords(query, brought));
}

/** Only from its own collection: an offer that is no longer saved is still an offer. */
function forgetRecord({ path }: Route, input: object): void {
  const id = (input as { params?: Identified }).params?.id;
  for (const query of queryClient.getQueryCache().getAll()) {
    if (collectionOf(pathOfAnswer(query)) !== collectionOf(path)) continue;
    amend(
      query,
      mapRecords(query, (seen) => (seen.id === id ? undefined : seen)),
    );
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
