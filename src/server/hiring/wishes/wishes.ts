import { eq } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import { checkWishes, NO_WISHES, type Wishes } from '@shared/hiring/wishes/wishes';
import type { AccountContext } from '../../identity/access/callers';
import { placeIn } from '../cities/placeIn';
import { jobWishes } from './tables';

/** The wishes that a request gives, with their place looked up. */
export function wishesIn(given: Partial<Wishes>): Wishes {
  const wishes = { ...NO_WISHES, ...given, ...placeIn(given) };
  enforce(checkWishes(wishes));
  return wishes;
}

export async function readWishes({ db, profile }: AccountContext): Promise<Wishes | null> {
  const [row] = await db.select().from(jobWishes).where(eq(jobWishes.userId, profile.id));
  return row?.wishes ?? null;
}

export async function putWishes(
  { db, profile }: AccountContext,
  given: Partial<Wishes>,
): Promise<Wishes> {
  const wishes = wishesIn(given);
  await db
    .insert(jobWishes)
    .values({ userId: profile.id, wishes })
    .onConflictDoUpdate({ target: jobWishes.userId, set: { wishes } });
  return wishes;
}

export async function forgetWishes({ db, profile }: AccountContext): Promise<void> {
  await db.delete(jobWishes).where(eq(jobWishes.userId, profile.id));
}
