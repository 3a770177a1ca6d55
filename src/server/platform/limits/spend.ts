import { sql } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import { MINUTE_MS, shiftInstant } from '@shared/time';
import type { Context } from '../context';
import { only } from '../db/rows';
import { rateWindows } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by `who`, or refuses. The count is in PostgreSQL, so all instances share it. */
export async function spend(
  { db, keyring, now }: Context,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const expiresAt = shiftInstant(now, limit.windowMs);
  const over = sql`${rateWindows.expiresAt} <= ${now}`;
  const window = only(
    await db
      .insert(rateWindows)
      .values({ subject: keyring.digest(limit.name, who), used: 1, expiresAt })
      .onConflictDoUpdate({
        target: rateWindows.subject,
        set: {
          used: sql`case when ${over} then 1 else ${rateWindows.used} + 1 end`,
          expiresAt: sql`case when ${over} then ${expiresAt} else ${rateWindows.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (window.used <= limit.max) return;
  const minutes = Math.ceil((Date.parse(window.expiresAt) - Date.parse(now)) / MINUTE_MS);
  throw commonRefusals.too_many_requests({ minutes });
}
