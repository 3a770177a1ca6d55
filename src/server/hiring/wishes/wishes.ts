import { eq } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { checkWishes, NO_WISHES, type Wishes } from '@shared/hiring/wishes/wishes';
import type { AccountContext } from '../../identity/access/callers';
import { placeIn } from '../cities/placeIn';
import { tradeNamed } from '../trades/trades';
import { jobWishes } from './tables';

function listedName(name: string): string {
  const trade = tradeNamed(name);
  if (!trade) throw commonRefusals.invalid({ expected: 'trade' }).at('trades');
  return trade.name;
}

/** The wishes that a request gives, with their trades and their place looked up. */
export function wishesIn(given: Partial<Wishes>): Wishes {
  const trades = [...new Set(given.trades?.map(listedName))];
  const wishes = { ...NO_WISHES, ...given, ...placeIn(given), trades };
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
