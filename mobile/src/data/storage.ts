import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistOptions, type PersistStorage } from 'zustand/middleware';
import { onWipe } from './wipes';

/** Its `setState` resolves once the phone has written it. */
export type Store<State> = UseBoundStore<StoreApi<State>>;

const loading: Promise<void>[] = [];

const storage: PersistStorage<unknown> = {
  async getItem(key) {
    const text = await AsyncStorage.getItem(key);
    try {
      return JSON.parse(text ?? 'null');
    } catch {
      // It fits no schema, so each store treats it like any other value that it cannot read.
      return { state: { damaged: { text } } };
    }
  },
  setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** A zustand store that survives a restart. `merge` checks what was stored. */
export function loadStore<State>(
  name: string,
  initial: State,
  options: Pick<PersistOptions<State, unknown>, 'merge' | 'partialize'>,
): Store<State> {
  const store = create<State>()(
    persist(() => initial, { ...options, name: `jalon.${name}`, storage, skipHydration: true }),
  );
  loading.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** The first screen waits for this, so no screen meets a store that is still empty. */
export async function storesLoaded(): Promise<void> {
  await Promise.all(loading);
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

/** What belongs to the phone, checked field by field when it is read. Declare it at a top level. */
export function persistedStore<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  initial: z.output<Schema>,
): Store<z.output<Schema>> {
  return loadStore(name, initial, {
    merge: (stored) => withFallbacks(schema, initial).catch(initial).parse(stored),
  });
}

/** A persisted store that is erased with the session. Unsent work goes in an `unsentStore`. */
export function personalStore<Schema extends z.ZodObject>(
  name: string,
  schema: Schema,
  initial: z.output<Schema>,
): Store<z.output<Schema>> {
  const store = persistedStore(name, schema, initial);
  onWipe(() => store.setState(initial, true));
  return store;
}
