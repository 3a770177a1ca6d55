import { and, eq, gte, sql } from 'drizzle-orm';
import { clashesWith, type CalendarEntry } from '@shared/work/availability/calendar';
import type { Proposal } from '@shared/work/proposals/proposal';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { entriesSince } from '../availability/calendar';
import { awaitsConfirmation } from './calls';
import { proposals, type ProposalRow } from './tables';

const NO_END = '9999-12-31';

/** How long an accepted proposal with no end date holds its days, if it is never confirmed. */
const UNCONFIRMED_DAYS = 30;

/** Gives a function that says what already holds some of a proposal's days. */
export async function clashFinder(
  ctx: WorkerContext,
): Promise<(proposal: Proposal) => CalendarEntry[]> {
  const [calendar, accepted] = await Promise.all([
    entriesSince(ctx, todayOf(ctx)),
    awaitingConfirmation(ctx),
  ]);

  return ({ startDate: from, endDate }) => {
    const promised = accepted.map((other): CalendarEntry => ({
      id: other.id,
      kind: 'assignment',
      title: other.title,
      from: other.startDate,
      // With no end, it is shown as far as the first day that the two share.
      to: other.endDate ?? (other.startDate > from ? other.startDate : from),
      pending: true,
    }));
    return clashesWith([...calendar, ...promised], { from, to: endDate ?? NO_END });
  };
}

/** Once an assignment names a proposal, the calendar has its days. */
function awaitingConfirmation(ctx: WorkerContext): Promise<ProposalRow[]> {
  const { db, workerRef } = ctx;
  const heldUntil = sql`coalesce(${proposals.endDate}, ${proposals.startDate} + ${UNCONFIRMED_DAYS}::int)`;

  return db
    .select()
    .from(proposals)
    .where(
      and(eq(proposals.workerRef, workerRef), awaitsConfirmation(), gte(heldUntil, todayOf(ctx))),
    );
}
