import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loading: Promise<void>[] = [];

/** A zustand store that survives a restart. Declare it at a module's top level. */
export function persistedStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(
    persist(() => initial, { name: `jalon.${name}`, storage, skipHydration: true }),
  );
  loading.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

/** The first screen waits for this, so no screen meets a store that is still empty. */
export async function storesLoaded(): Promise<void> {
  await Promise.all(loading);
}
