import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  noop,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import type { Page } from '@shared/api/list';
import type { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { Route, RouteInput, RouteOutput } from '@shared/api/route';
import { answersOfKind, itemsOf, readAnswer } from '../data/answers';
import { asRefusal, call } from '../data/api';
import { FRESH_MS, keyOf, queryClient } from '../data/cache';
import { isOnline } from '../data/connection';
import { networkRefusals } from '../data/failures';
import { completeList, type Listing } from '../data/listing';
import { latestRecords } from '../data/records';
import { useSession } from '../data/session';
import { useInView } from './useInView';
import { useRecords, type ItemOf } from './useRecords';

/** Pages are read one after the other, so a longer list is read again only if its top has changed. */
const SHORT_LIST_PAGES = 3;
const UNFILTERED = {};
const JOIN = { cancelRefetch: false };

/** Data, once there has been any, stays through a failed refresh. Neither data nor error is loading. */
export interface Read<Data> {
  data: Data | undefined;
  error: Refusal | null;
  /** `data` stands in for an answer that is on its way. */
  provisional: boolean;
  refresh(): Promise<void>;
}

export interface PagedRead<Item, First = Page<Item>> extends Read<Item[]> {
  firstPage: First | undefined;
  hasMore: boolean;
  loadMore(): void;
}

interface ReadOptions {
  enabled?: boolean;
  /** False for what is not worth room on the phone, such as suggestions. */
  keep?: boolean;
  /** Shows the answer to the previous input until this one's arrives. */
  holdPrevious?: boolean;
}

/** Reads a route: from the phone at once if it was seen before, then from the server. */
export function useRead<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions & { seed?: () => RouteOutput<R> | undefined } = {},
): Read<RouteOutput<R>> {
  const query = useQuery<RouteOutput<R>>({
    ...useSharedOptions(route, options),
    queryKey: keyOf(route, input),
    queryFn: ({ signal }) => readAnswer(route, input, signal),
    meta: { keep: options.keep },
    initialData: options.seed,
    initialDataUpdatedAt: 0,
  });
  // An ended session leaves its data on the phone, and a public screen must not show it.
  return readOf(query, useAllowed(route) ? query.data : undefined);
}

/**
 * Reads a list route, page after page. Records that other screens brought join it, if it has no
 * query or `listing` says what its query means.
 */
export function usePages<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions & { listing?: Listing<ItemOf<R>> } = {},
): PagedRead<ItemOf<R>, RouteOutput<R>> {
  const list = infiniteQueryOptions({
    queryKey: [...keyOf(route, input), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) => {
      const paged = { ...input, query: { ...(input as { query?: object }).query, cursor } };
      return readAnswer(route, paged, signal) as Promise<RouteOutput<R> & Page<ItemOf<R>>>;
    },
    meta: { keep: options.keep, paged: true },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const shared = useSharedOptions(route, options);
  const query = useInfiniteQuery({
    ...list,
    ...shared,
    staleTime: ({ state }) => (state.data?.pages[SHORT_LIST_PAGES] ? Infinity : FRESH_MS),
  });
  const { data, hasNextPage } = query;

  useQuery({
    ...shared,
    enabled: shared.enabled && data?.pages[SHORT_LIST_PAGES] !== undefined,
    queryKey: [route.access, 'top', hashKey(list.queryKey)],
    meta: { keep: false },
    async queryFn({ signal }) {
      const changed = hashKey([await call(route, input, { signal })]) !== hashKey([data?.pages[0]]);
      if (changed) void query.refetch();
      return null;
    },
  });

  // A list opens at its top, so it reads its first page again and the rest as it scrolls.
  const readTop = useEffectEvent(() => {
    if (data?.pages[1] && isOnline()) queryClient.infiniteQuery({ ...list, pages: 1 }).catch(noop);
  });
  const opened = shared.enabled && hashKey(list.queryKey);
  useLayoutEffect(() => {
    if (opened) readTop();
  }, [opened]);

  async function loadMore(): Promise<void> {
    // Cutting a refresh short would lose what it was bringing.
    const { fetchStatus, fetchMeta } = queryClient.getQueryState(list.queryKey) ?? {};
    if (fetchStatus !== 'idle' && !fetchMeta?.fetchMore) await query.refetch(JOIN);
    await query.fetchNextPage(JOIN);
  }

  const held = useRecords(route);
  const listing = options.listing ?? ('query' in input ? null : UNFILTERED);
  const { dataUpdatedAt: readAt } = query;
  const items = useMemo(() => {
    const read = data && { items: itemsOf<ItemOf<R>>(data), readAt, hasMore: hasNextPage };
    return listing && shared.enabled ? completeList(read, held, listing) : read?.items;
  }, [data, readAt, hasNextPage, held, listing, shared.enabled]);
  return {
    ...readOf(query, items),
    firstPage: data?.pages[0],
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && loadMore()),
  };
}

/** A `seed` for a detail screen: its record as any screen already brought it, so it opens with no wait. */
export function seenRecord<R extends Route>(list: R, id: string): () => ItemOf<R> | undefined {
  return () => latestRecords(answersOfKind(list.path)).get(id)?.record as ItemOf<R> | undefined;
}

/** One record of a list that comes whole. It is gone once the list no longer holds it. */
export function itemOf<Item extends { id: string }>(
  list: Read<Page<Item>>,
  id: string,
): Read<Item> {
  const data = list.data?.items.find((item) => item.id === id);
  return { ...list, data, error: list.data && !data ? commonRefusals.not_found() : list.error };
}

function useAllowed({ access }: Route): boolean {
  return useSession(({ profile }) =>
    access === 'worker' ? profile?.workerRef != null : access === 'public' || profile !== null,
  );
}

function useSharedOptions(
  route: Route,
  { enabled = true, holdPrevious }: ReadOptions,
): { enabled: boolean; subscribed: boolean; placeholderData?: never } {
  const allowed = useAllowed(route);
  return {
    enabled: enabled && allowed,
    subscribed: useInView(),
    placeholderData: holdPrevious ? (keepPreviousData as never) : undefined,
  };
}

function readOf<Data>(
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isPlaceholderData'> & {
    refetch(): Promise<unknown>;
  },
  data: Data | undefined,
): Read<Data> {
  const failure = query.error && asRefusal(query.error);
  return {
    // What the server says is gone is not shown from the phone's copy.
    data: failure?.status === 404 ? undefined : data,
    error: query.isPaused ? networkRefusals.offline() : failure,
    provisional: query.isPlaceholderData,
    async refresh() {
      const refreshing = query.refetch();
      // Offline, it waits for the network, and a spinner must not wait with it.
      if (isOnline()) await refreshing;
    },
  };
}
