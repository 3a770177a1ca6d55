import type { ParseKeys } from 'i18next';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { loadStore, type Store } from './storage';
import { onWipe } from './wipes';

/** Two sentences that take a `count` of entries. */
interface LossTexts {
  willBeLost: ParseKeys;
  wasLost: ParseKeys;
}

interface UnsentOptions extends LossTexts {
  /** Turns what an earlier version stored, if it was laid out otherwise, into entries by key. */
  earlierLayout?: z.ZodType<Record<string, unknown>>;
}

/** What the app must know of an unsent store to say what a wipe loses. */
export interface UnsentWork extends LossTexts {
  kind: string;
  count(): number;
  subscribe(onChange: () => void): () => void;
}

export type UnsentStore<Entry> = Store<Record<string, Entry>> &
  UnsentWork & {
    /** Both resolve once the phone has written the change. */
    put(key: string, entry: Entry): Promise<void>;
    remove(key: string): Promise<void>;
  };

/** How many entries each store holds, by its name. */
export type UnsentCounts = Record<string, number>;

let allWork = (): UnsentWork[] => [];

const entriesSchema = z.record(z.string(), z.unknown()).catch({});

/**
 * Work that the server does not have yet, by key. Each entry is checked alone. One that does not
 * fit is not shown, but stays stored for a version that can read it. Only a wipe erases it.
 */
export function unsentStore<Entry>(
  name: string,
  entrySchema: z.ZodType<Entry>,
  { earlierLayout, ...texts }: UnsentOptions,
): UnsentStore<Entry> {
  let unreadable: Record<string, unknown> = {};

  function sortEntries(stored: unknown): Record<string, Entry> {
    const entries = earlierLayout?.safeParse(stored).data ?? entriesSchema.parse(stored);
    const readable: Record<string, Entry> = {};
    for (const [key, entry] of Object.entries(entries)) {
      const checked = entrySchema.safeParse(entry);
      if (checked.success) readable[key] = checked.data;
      else unreadable[key] = entry;
    }
    return readable;
  }

  const whole = (readable: Record<string, Entry>): object => ({ ...unreadable, ...readable });
  const store = loadStore(name, {}, { merge: sortEntries, partialize: whole });

  onWipe(() => {
    unreadable = {};
    return store.setState({}, true);
  });

  return Object.assign(store, {
    ...texts,
    kind: name,
    count: () => Object.keys(whole(store.getState())).length,
    put: async (key: string, entry: Entry) => store.setState({ [key]: entry }),
    async remove(key: string) {
      const { [key]: _removed, ...others } = store.getState();
      return store.setState(others, true);
    },
  });
}

/** The stores are loaded when their work is first counted. */
export function learnUnsent(load: () => UnsentWork[]): void {
  allWork = load;
}

export function countUnsent(): UnsentCounts {
  return Object.fromEntries(allWork().map(({ kind, count }) => [kind, count()]));
}

function subscribe(onChange: () => void): () => void {
  const stops = allWork().map((work) => work.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

export function useUnsentCounts(): UnsentCounts {
  const steady = useShallow((counts: UnsentCounts) => counts);
  return useSyncExternalStore(subscribe, () => steady(countUnsent()));
}

function hasAny(counts: UnsentCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

export function useHasUnsent(): boolean {
  return hasAny(useUnsentCounts());
}

/** One sentence for each kind of work that is counted. */
export function lossTexts(
  counts: UnsentCounts,
  tense: keyof LossTexts,
): { text: ParseKeys; count: number }[] {
  if (!hasAny(counts)) return [];
  return allWork().flatMap((work) => {
    const count = counts[work.kind];
    return count ? [{ text: work[tense], count }] : [];
  });
}
