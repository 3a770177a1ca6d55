import { notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import type { Page } from '@shared/api/list';
import type { Route, RouteOutput } from '@shared/api/route';
import { answersOfKind } from '../data/answers';
import { queryClient } from '../data/cache';
import { kindAt, latestRecords, type Held } from '../data/records';

export type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** Every one of the user's records that could be in this list, whichever screen brought it. */
export function useRecords<R extends Route>(list: R): Held<ItemOf<R>>[] {
  const last = useRef<Held[]>([]);
  return useSyncExternalStore(
    subscribe,
    () => (last.current = replaceEqualDeep(last.current, heldItems(list))),
  ) as Held<ItemOf<R>>[];
}

function subscribe(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

function heldItems({ access, path }: Route): Held[] {
  // Only the server can say which offers belong in a list.
  if (access === 'public' || kindAt(path) !== path) return [];
  return [...latestRecords(answersOfKind(path)).values()];
}
