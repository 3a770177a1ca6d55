import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistOptions, type PersistStorage } from 'zustand/middleware';
import { onWipe } from './wipes';

/** Its `setState` resolves once the phone has written it. */
export type Store<State> = UseBoundStore<StoreApi<State>>;

const PREFIX = 'jalon.';
/** The server's answers, which are not a store. */
export const ANSWERS_KEY = `${PREFIX}cache`;
/** These belong to the phone. Every other store is erased with the session. */
const PHONE_STORES = ['owner', 'preferences'] as const;

/** What is on the disk. A store runs when it is first used, and must then be whole at once. */
const written = new Map<string, string | null>();
let readInFull = false;
const rehydrators: (() => unknown)[] = [];

const storage: PersistStorage<unknown> = {
  getItem(key) {
    const text = written.get(key);
    try {
      return JSON.parse(text ?? 'null');
    } catch {
      // It fits no schema, so each store treats it like any other value that it cannot read.
      return { state: { damaged: { text } } };
    }
  },
  setItem(key, value) {
    const text = JSON.stringify(value);
    written.set(key, text);
    return AsyncStorage.setItem(key, text);
  },
  removeItem(key) {
    written.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

async function storedKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX) && key !== ANSWERS_KEY);
}

/** The first screen waits for this, so no screen meets a store that is still empty. */
export async function readStores(): Promise<void> {
  const keys = await storedKeys().catch(() => null);
  if (!keys) return;
  // One by one, so that a value which the phone cannot read back costs no other.
  const reads = await Promise.allSettled(
    keys.map(async (key) => written.set(key, await AsyncStorage.getItem(key))),
  );
  readInFull = reads.every(({ status }) => status === 'fulfilled');
  for (const rehydrate of rehydrators) rehydrate();
}

/** Whether any store may hold this text, be it one that has not run or cannot be read. */
export function mayBeStored(text: string): boolean {
  return !readInFull || [...written.values()].some((value) => value?.includes(text));
}

function isPersonalKey(key: string): boolean {
  return PHONE_STORES.every((name) => key !== PREFIX + name);
}

// A store that has run resets itself. This erases the others.
onWipe(async () => {
  for (const key of written.keys()) if (isPersonalKey(key)) written.delete(key);
  const keys = (await storedKeys()).filter((key) => isPersonalKey(key) && !written.has(key));
  await Promise.all(keys.map(storage.removeItem));
});

/** A zustand store that survives a restart. `merge` checks what was stored. */
export function loadStore<State>(
  name: string,
  initial: State,
  options: Pick<PersistOptions<State, unknown>, 'merge' | 'partialize'>,
): Store<State> {
  const store = create<State>()(
    persist(() => initial, { ...options, name: PREFIX + name, storage }),
  );
  rehydrators.push(store.persist.rehydrate);
  return store;
}

/** A field that is missing, or no longer fits, takes its fallback and costs no other field. */
export function withFallbacks<Schema extends z.ZodObject>(
  schema: Schema,
  fallbacks: Partial<z.output<Schema>>,
): z.ZodType<z.output<Schema>> {
  const fields = Object.entries(fallbacks).map(([name, fallback]) => [
    name,
    (schema.shape[name] as z.ZodType).catch(fallback),
  ]);
  return schema.safeExtend(Object.fromEntries(fields)) as z.ZodType as z.ZodType<z.output<Schema>>;
}

function checkedStore<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  initial: z.output<Schema>,
): Store<z.output<Schema>> {
  return loadStore(name, initial, {
    merge: (stored) =>
      stored ? withFallbacks(schema, initial).catch(initial).parse(stored) : initial,
  });
}

/** What belongs to the phone, checked field by field when it is read. Declare it at a top level. */
export function persistedStore<Schema extends z.ZodObject>(
  name: (typeof PHONE_STORES)[number],
  schema: Schema,
  initial: z.output<Schema>,
): Store<z.output<Schema>> {
  return checkedStore(name, schema, initial);
}

/** A persisted store that is erased with the session. Unsent work goes in an `unsentStore`. */
export function personalStore<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  initial: z.output<Schema>,
): Store<z.output<Schema>> {
  const store = checkedStore(name, schema, initial);
  onWipe(() => store.setState(initial, true));
  return store;
}
