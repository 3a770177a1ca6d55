import { and, desc, eq, type SQL } from 'drizzle-orm';
import { enforce, type Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { ParsedInput } from '@shared/api/route';
import type { alertRoutes } from '@shared/hiring/alerts/routes';
import { checkCriteria, checkRoom } from '@shared/hiring/alerts/rules';
import { NO_CRITERIA, type Criteria } from '@shared/hiring/search/criteria';
import type { AccountContext } from '../../identity/access/callers';
import { lockProfile } from '../../identity/profiles/lock';
import { found, only } from '../../platform/db/rows';
import { placeIn } from '../cities/placeIn';
import { asksForSomething } from '../search/reading';
import { tradeNamed } from '../trades/trades';
import { alertFinds, alerts, type AlertRow } from './tables';

function isOwn({ profile }: AccountContext, id: string): SQL | undefined {
  return and(eq(alerts.id, id), eq(alerts.userId, profile.id));
}

/** The form's own check, and what it cannot tell: that "H/F" is no keyword, and which trades exist. */
function checkMeaning(criteria: Criteria): Refusal | null {
  if (!criteria.trades.every(tradeNamed))
    return commonRefusals.invalid({ expected: 'trade' }).at('trades');
  return checkCriteria(
    asksForSomething(criteria.keywords) ? criteria : { ...criteria, keywords: '' },
  );
}

export function listAlerts({ db, profile }: AccountContext): Promise<AlertRow[]> {
  return db.select().from(alerts).where(eq(alerts.userId, profile.id)).orderBy(desc(alerts.number));
}

export async function readAlert(ctx: AccountContext, id: string): Promise<AlertRow> {
  return found(await ctx.db.select().from(alerts).where(isOwn(ctx, id)));
}

export async function createAlert(
  ctx: AccountContext,
  { body }: ParsedInput<typeof alertRoutes.create>,
): Promise<AlertRow> {
  const { db, profile, now } = ctx;
  const alert = { ...NO_CRITERIA, active: true, ...body, ...placeIn(body) };
  await lockProfile(ctx, profile.id);
  enforce(checkMeaning(alert) ?? checkRoom(alert, await listAlerts(ctx)));
  return only(
    await db
      .insert(alerts)
      .values({ ...alert, userId: profile.id, activeSince: now, createdAt: now })
      .returning(),
  );
}

export async function updateAlert(
  ctx: AccountContext,
  { params: { id }, body }: ParsedInput<typeof alertRoutes.update>,
): Promise<AlertRow> {
  const { db, profile, now } = ctx;
  await lockProfile(ctx, profile.id);
  const own = await listAlerts(ctx);
  const before = found(own.filter((alert) => alert.id === id));
  const others = own.filter((alert) => alert !== before);
  const changes = {
    ...body,
    ...placeIn(body),
    activeSince: before.active ? before.activeSince : now,
  };
  const after = { ...before, ...changes };
  enforce((after.active ? checkMeaning(after) : checkCriteria(after)) ?? checkRoom(after, others));

  // What is waiting may be due sooner under the new frequency.
  await db.update(alertFinds).set({ dueAt: now }).where(eq(alertFinds.alertId, id));
  return found(await db.update(alerts).set(changes).where(eq(alerts.id, id)).returning());
}

export async function deleteAlert(ctx: AccountContext, id: string): Promise<void> {
  found(await ctx.db.delete(alerts).where(isOwn(ctx, id)).returning());
}
