import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { isPersonal } from './cache';

/** Android cannot read back a value over 2 MB. */
const MAX_BYTES = 1_300_000;
const PUBLIC_PAGES_KEPT = 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'jalon.cache',
    throttleTime: 500,
    serialize: serializeWithinBudget,
  }),
  maxAge: Infinity,
  // Change it when an answer changes shape in a way that a screen cannot read.
  buster: '1',
  dehydrateOptions: {
    // Whatever its status: a refresh that failed must not cost the list that was seen.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.keep !== false,
    shouldDehydrateMutation: () => false,
  },
};

/** Keeps the user's own records before offers, and the most recently read of each first. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = MAX_BYTES;
  const queries = client.clientState.queries
    .map(settled)
    .sort(
      (a, b) => +isPersonal(b) - +isPersonal(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const { length } = new TextEncoder().encode(JSON.stringify(query));
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** It comes back readable and stale: shown at once, then read again. */
function settled(query: StoredQuery): StoredQuery {
  const data =
    query.meta?.paged && !isPersonal(query)
      ? firstPages(query.state.data, PUBLIC_PAGES_KEPT)
      : query.state.data;
  const calm = {
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  } as const;
  return { ...query, state: { ...query.state, ...calm, data } };
}

export function firstPages(data: unknown, count: number): InfiniteData<unknown> {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}
