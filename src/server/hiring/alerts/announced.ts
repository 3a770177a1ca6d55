import { and, eq, sql } from 'drizzle-orm';
import type { ParsedInput, RouteOutput } from '@shared/api/route';
import type { alertRoutes } from '@shared/hiring/alerts/routes';
import { DAY_MS, shiftInstant } from '@shared/time';
import type { AccountContext } from '../../identity/access/callers';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { found, only } from '../../platform/db/rows';
import { CARD_COLUMNS, isOpen } from '../offers/offers';
import { offers } from '../offers/tables';
import { alertNotices, type AlertRow } from './tables';

/** Longer than an offer is news, so that no other alert can announce it once its notice is gone. */
const NOTICE_KEPT_MS = 90 * DAY_MS;

/** Those of these offers that none of the user's alerts has told them of. */
export async function notYetAnnounced(
  { db }: Context,
  userId: string,
  offerIds: string[],
): Promise<string[]> {
  const notices = await db
    .select({ offerIds: alertNotices.offerIds })
    .from(alertNotices)
    .where(eq(alertNotices.userId, userId));
  const announced = new Set(notices.flatMap((notice) => notice.offerIds));
  return offerIds.filter((id) => !announced.has(id));
}

/** Gives the notice's id. */
export async function recordNotice(
  { db, now }: Context,
  { id: alertId, userId }: Pick<AlertRow, 'id' | 'userId'>,
  offerIds: string[],
): Promise<string> {
  const expiresAt = shiftInstant(now, NOTICE_KEPT_MS);
  const rows = await db
    .insert(alertNotices)
    .values({ userId, alertId, offerIds, sentAt: now, expiresAt })
    .returning({ id: alertNotices.id });
  return only(rows).id;
}

export async function listNoticeOffers(
  { db, now, profile }: AccountContext,
  { params, query }: ParsedInput<typeof alertRoutes.notice>,
): Promise<RouteOutput<typeof alertRoutes.notice>> {
  const { id, alertId, userId } = alertNotices;
  const { offerIds, sentAt } = found(
    await db
      .select()
      .from(alertNotices)
      .where(and(eq(id, params.noticeId), eq(alertId, params.id), eq(userId, profile.id))),
  );
  const where = and(sql`${offers.id} = any(${sql.param(offerIds)})`, isOpen(now));
  const page = await readPage(db.select(CARD_COLUMNS).from(offers).$dynamic(), {
    where,
    by: { publishedAt: offers.publishedAt, id: offers.id },
    cursor: query.cursor,
  });
  return { ...page, total: await db.$count(offers, where), sentAt };
}
