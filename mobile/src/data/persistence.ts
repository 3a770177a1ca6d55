import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { firstPages, isPersonal } from './cache';
import { ALERT_OFFERS } from './records';
import { ANSWERS_KEY } from './storage';
import { readStoredAnswers } from './storedAnswers';

/** Android cannot read back a value over 2 MB. */
const MAX_BYTES = 1_300_000;
const PUBLIC_PAGES_KEPT = 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

interface Serialized {
  json: string;
  bytes: number;
}

/** By the answer, which stays the same object for as long as it reads the same. */
const serialized = new WeakMap<object, Record<string, Serialized>>();

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: ANSWERS_KEY,
    throttleTime: 500,
    serialize: serializeWithinBudget,
    deserialize: readStoredAnswers,
  }),
  maxAge: Infinity,
  // Changing it drops every answer: for a field that keeps its shape but changes its meaning.
  buster: '1',
  dehydrateOptions: {
    // Whatever its status: a refresh that failed must not cost the list that was seen.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.keep !== false,
    shouldDehydrateMutation: () => false,
  },
};

/** An alert's results need a sign-in, but are offers like any others. */
function isOwn(query: StoredQuery): boolean {
  return isPersonal(query) && query.queryKey[1] !== ALERT_OFFERS;
}

/** Keeps the user's own records before offers, and the most recently read of each first. */
export function serializeWithinBudget(client: PersistedClient): string {
  let room = MAX_BYTES;
  const queries = [...client.clientState.queries]
    .sort((a, b) => +isOwn(b) - +isOwn(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(serializeOnce)
    .filter(({ bytes }) => {
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  const empty = JSON.stringify({ ...client, clientState: { queries: [], mutations: [] } });
  return empty.replace('[]', () => `[${queries.map(({ json }) => json).join()}]`);
}

/** The cache is saved at every change, and nearly all of it is as it was. */
function serializeOnce(query: StoredQuery): Serialized {
  const data = query.state.data as object;
  const known = serialized.get(data)?.[query.queryHash];
  if (known) return known;
  const json = JSON.stringify(settled(query));
  const made = { json, bytes: new TextEncoder().encode(json).length };
  serialized.set(data, { [query.queryHash]: made });
  return made;
}

/** It comes back readable and stale: shown at once, then read again. */
function settled(query: StoredQuery): StoredQuery {
  const data =
    query.meta?.paged && !isOwn(query)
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
