import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@shared/api/list';
import type { Refusal } from '@shared/api/refusal';
import { diaryEntrySchema, replaces, type DiaryEntry } from '@shared/pay/diary/entry';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { byStart } from '@shared/work/shifts/hours';
import { asRefusal, call, isTransient } from './api';
import { keyOf, queryClient, refreshPersonalData } from './cache';
import { useSession } from './session';
import { unsentStore } from './unsent';

/**
 * What the server has not taken yet, by `draftKeyOf`. Null erases the shift. A key with no start
 * stands for its whole day: the phone may have stored it when a day held a single shift.
 */
type Drafts = Record<string, DiaryEntry | null>;

export function draftKeyOf({ date, start }: DiaryEntry): string {
  return `${date} ${start}`;
}

export const useDrafts = unsentStore('diaryDrafts', diaryEntrySchema.nullable(), {
  willBeLost: 'diary.unsaved',
  wasLost: 'diary.lost',
});

/** Every change starts as a draft, so it takes the same path with or without a signal. */
export function noteShift(entry: DiaryEntry): void {
  void useDrafts.put(draftKeyOf(entry), entry);
}

export function eraseShift(entry: DiaryEntry): void {
  void useDrafts.put(draftKeyOf(entry), null);
}

/** Latest first. */
export function withDrafts(saved: readonly DiaryEntry[], drafts: Drafts): DiaryEntry[] {
  const byKey = new Map(saved.map((entry) => [draftKeyOf(entry), entry]));
  for (const [draftKey, draft] of Object.entries(drafts)) {
    for (const [key, noted] of byKey) {
      if (key.startsWith(draftKey) || (draft && replaces(draft, noted))) byKey.delete(key);
    }
    if (draft) byKey.set(draftKeyOf(draft), draft);
  }
  return [...byKey.values()].sort(byStart).reverse();
}

let round: Promise<Refusal | null> = Promise.resolve(null);

/** One round at a time, so that an older version of a shift cannot overtake a newer one. */
export function sendDrafts(token: string): Promise<Refusal | null> {
  return (round = round.then(() => sendRound(token)));
}

/** Gives the server's reason, if it refused a shift. */
async function sendRound(token: string): Promise<Refusal | null> {
  let refused: Refusal | null = null;
  const isSameSession = (): boolean => useSession.getState().token === token;
  for (const [key, entry] of Object.entries(useDrafts.getState())) {
    if (!isSameSession()) return null;
    try {
      await sendDraft(key, entry, token);
      if (isSameSession()) markSaved(key, entry);
    } catch (error) {
      // The draft stays either way, but one that is refused must not hold up the others.
      if (isTransient(asRefusal(error))) break;
      refused = asRefusal(error);
    }
  }
  return refused;
}

async function sendDraft(key: string, entry: DiaryEntry | null, token: string): Promise<void> {
  const [date = key, start] = key.split(' ');
  const params = { date };
  if (!entry || !start) await call(diaryRoutes.remove, { params, query: { start } }, { token });
  if (entry) await call(diaryRoutes.put, { params, body: entry }, { token });
}

function markSaved(key: string, entry: DiaryEntry | null): void {
  // The signal may drop before the list is read again, and the shift must not vanish meanwhile.
  queryClient.setQueriesData<InfiniteData<Page<DiaryEntry>>>(
    { queryKey: keyOf(diaryRoutes.list) },
    (seen) =>
      seen && {
        ...seen,
        pages: seen.pages.map((page) => ({
          ...page,
          items: withDrafts(page.items, { [key]: entry }),
        })),
      },
  );
  if (useDrafts.getState()[key] === entry) void useDrafts.remove(key);
  void refreshPersonalData();
}
