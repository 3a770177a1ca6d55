import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@shared/api/list';
import type { Refusal } from '@shared/api/refusal';
import { diaryEntrySchema, type DiaryEntry } from '@shared/pay/diary/entry';
import { diaryRoutes } from '@shared/pay/diary/routes';
import type { Day } from '@shared/time';
import { asRefusal, call, isTransient } from './api';
import { keyOf, queryClient, refreshPersonalData } from './cache';
import { useSession } from './session';
import { unsentStore } from './unsent';

/** What the server has not taken yet, by day. Null erases the day. */
type Drafts = Record<Day, DiaryEntry | null>;

export const useDrafts = unsentStore('diaryDrafts', diaryEntrySchema.nullable(), {
  willBeLost: 'diary.unsaved',
  wasLost: 'diary.lost',
});

/** Every change starts as a draft, so it takes the same path with or without a signal. */
export function noteDay(date: Day, entry: DiaryEntry | null): void {
  void useDrafts.put(date, entry);
}

/** Latest day first. */
export function withDrafts(saved: readonly DiaryEntry[], drafts: Drafts): DiaryEntry[] {
  const byDay: Drafts = {
    ...Object.fromEntries(saved.map((entry) => [entry.date, entry])),
    ...drafts,
  };
  return Object.values(byDay)
    .filter((entry) => entry !== null)
    .sort((a, b) => (a.date < b.date ? 1 : -1));
}

let round: Promise<Refusal | null> = Promise.resolve(null);

/** One round at a time, so that an older version of a day cannot overtake a newer one. */
export function sendDrafts(token: string): Promise<Refusal | null> {
  return (round = round.then(() => sendRound(token)));
}

/** Gives the server's reason, if it refused a day. */
async function sendRound(token: string): Promise<Refusal | null> {
  let refused: Refusal | null = null;
  const isSameSession = (): boolean => useSession.getState().token === token;
  for (const [date, entry] of Object.entries(useDrafts.getState())) {
    if (!isSameSession()) return null;
    try {
      const params = { date };
      if (entry) await call(diaryRoutes.put, { params, body: entry }, { token });
      else await call(diaryRoutes.remove, { params }, { token });
      if (isSameSession()) markSaved(date, entry);
    } catch (error) {
      // The draft stays either way, but one that is refused must not hold up the others.
      if (isTransient(asRefusal(error))) break;
      refused = asRefusal(error);
    }
  }
  return refused;
}

function markSaved(date: Day, entry: DiaryEntry | null): void {
  // The signal may drop before the list is read again, and the day must not vanish meanwhile.
  queryClient.setQueriesData<InfiniteData<Page<DiaryEntry>>>(
    { queryKey: keyOf(diaryRoutes.list) },
    (seen) =>
      seen && {
        ...seen,
        pages: seen.pages.map((page) => ({
          ...page,
          items: withDrafts(page.items, { [date]: entry }),
        })),
      },
  );
  if (useDrafts.getState()[date] === entry) void useDrafts.remove(date);
  void refreshPersonalData();
}
