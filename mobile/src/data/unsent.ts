import type { ParseKeys } from 'i18next';
import { z } from 'zod';
import { create } from 'zustand';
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

export type UnsentStore<Entry> = Store<Record<string, Entry>> & {
  /** Both resolve once the phone has written the change. */
  put(key: string, entry: Entry): Promise<void>;
  remove(key: string): Promise<void>;
};

/** How many entries each store holds, by its name. */
export type UnsentCounts = Record<string, number>;
export const useUnsentCounts = create<UnsentCounts>(() => ({}));

const kinds = new Map<string, LossTexts & { mayNeed(keptId: string): boolean }>();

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
  let loaded = false;

  function sortEntries(stored: unknown): Record<string, Entry> {
    const entries = earlierLayout?.safeParse(stored).data ?? entriesSchema.parse(stored);
    const readable: Record<string, Entry> = {};
    for (const [key, entry] of Object.entries(entries)) {
      const checked = entrySchema.safeParse(entry);
      if (checked.success) readable[key] = checked.data;
      else unreadable[key] = entry;
    }
    loaded = true;
    return readable;
  }

  const whole = (readable: Record<string, Entry>): object => ({ ...unreadable, ...readable });
  const store = loadStore(name, {}, { merge: sortEntries, partialize: whole });

  store.subscribe((state) =>
    useUnsentCounts.setState({ [name]: Object.keys(whole(state)).length }),
  );
  kinds.set(name, {
    ...texts,
    mayNeed: (keptId) => !loaded || JSON.stringify(whole(store.getState())).includes(keptId),
  });
  onWipe(() => {
    unreadable = {};
    return store.setState({}, true);
  });

  return Object.assign(store, {
    put: async (key: string, entry: Entry) => store.setState({ [key]: entry }),
    async remove(key: string) {
      const { [key]: _removed, ...others } = store.getState();
      return store.setState(others, true);
    },
  });
}

export function useHasUnsent(): boolean {
  return useUnsentCounts((counts) => Object.values(counts).some((count) => count > 0));
}

/** Whether any unsent entry, readable or not, names these kept bytes. */
export function isKeptForUnsent(keptId: string): boolean {
  return [...kinds.values()].some((kind) => kind.mayNeed(keptId));
}

/** One sentence for each kind of work that is counted. */
export function lossTexts(
  counts: UnsentCounts,
  tense: keyof LossTexts,
): { text: ParseKeys; count: number }[] {
  return [...kinds].flatMap(([name, kind]) => {
    const count = counts[name];
    return count ? [{ text: kind[tense], count }] : [];
  });
}
