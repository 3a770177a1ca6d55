import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { entryOf, type DiaryEntry, type Shift } from '@shared/pay/diary/entry';
import type { Day, DayRange } from '@shared/time';
import { checkHours } from '@shared/work/shifts/hours';
import type { AccountContext } from '../../identity/access/callers';
import { readPage } from '../../platform/db/page';
import { diaryEntries } from './tables';

export function isOwnEntry({ profile }: AccountContext): SQL {
  return eq(diaryEntries.profileId, profile.id);
}

export function listEntries(
  ctx: AccountContext,
  cursor: string | undefined,
): Promise<Page<DiaryEntry>> {
  return readPage(ctx.db.select().from(diaryEntries).$dynamic(), {
    where: isOwnEntry(ctx),
    by: { date: diaryEntries.date },
    cursor,
  });
}

export function notedDays(ctx: AccountContext, { from, to }: DayRange): Promise<DiaryEntry[]> {
  return ctx.db
    .select()
    .from(diaryEntries)
    .where(and(isOwnEntry(ctx), between(diaryEntries.date, from, to)))
    .orderBy(diaryEntries.date);
}

export async function putEntry(
  { db, profile }: AccountContext,
  date: Day,
  shift: Shift,
): Promise<DiaryEntry> {
  const entry = entryOf(date, shift);
  enforce(checkHours(entry));
  await db
    .insert(diaryEntries)
    .values({ ...entry, profileId: profile.id })
    .onConflictDoUpdate({ target: [diaryEntries.profileId, diaryEntries.date], set: entry });
  return entry;
}

export async function removeEntry(ctx: AccountContext, date: Day): Promise<void> {
  await ctx.db.delete(diaryEntries).where(and(isOwnEntry(ctx), eq(diaryEntries.date, date)));
}
