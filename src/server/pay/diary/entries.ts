import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import { entryOf, replaces, type DiaryEntry, type Shift } from '@shared/pay/diary/entry';
import type { Day, DayRange } from '@shared/time';
import { checkHours } from '@shared/work/shifts/hours';
import type { AccountContext } from '../../identity/access/callers';
import { lockProfile } from '../../identity/profiles/lock';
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
    by: { date: diaryEntries.date, start: diaryEntries.start },
    cursor,
  });
}

/** Every shift noted on those days, whoever it was for. */
export function notedShifts(ctx: AccountContext, { from, to }: DayRange): Promise<DiaryEntry[]> {
  return ctx.db
    .select()
    .from(diaryEntries)
    .where(and(isOwnEntry(ctx), between(diaryEntries.date, from, to)))
    .orderBy(diaryEntries.date, diaryEntries.start);
}

/** Those that may be set against a statement or a salary. */
export async function notedForAgency(ctx: AccountContext, days: DayRange): Promise<DiaryEntry[]> {
  return (await notedShifts(ctx, days)).filter(({ otherEmployer }) => !otherEmployer);
}

export async function putEntry(ctx: AccountContext, date: Day, shift: Shift): Promise<DiaryEntry> {
  const entry = entryOf(date, shift);
  enforce(checkHours(entry));

  await lockProfile(ctx, ctx.profile.id);
  for (const noted of await notedShifts(ctx, { from: date, to: date })) {
    if (replaces(entry, noted)) await removeEntries(ctx, noted);
  }
  await ctx.db.insert(diaryEntries).values({ ...entry, profileId: ctx.profile.id });
  return entry;
}

/** With no `start`, the whole day. */
export async function removeEntries(
  ctx: AccountContext,
  { date, start }: { date: Day; start?: string },
): Promise<void> {
  await ctx.db
    .delete(diaryEntries)
    .where(
      and(
        isOwnEntry(ctx),
        eq(diaryEntries.date, date),
        start ? eq(diaryEntries.start, start) : undefined,
      ),
    );
}
