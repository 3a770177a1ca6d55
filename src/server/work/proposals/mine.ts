import { and, eq, inArray } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import type { Instant } from '@shared/time';
import { hasDaysLeft } from '@shared/work/assignments/assignment';
import { clashesWith } from '@shared/work/availability/calendar';
import { checkAnswerable, type MyProposal } from '@shared/work/proposals/proposal';
import { proposalRefusals } from '@shared/work/proposals/refusals';
import type { WorkerContext } from '../../identity/access/callers';
import { todayOf } from '../../identity/access/today';
import { recordEvent } from '../../identity/events/events';
import { signal } from '../../identity/live/signal';
import { readPage } from '../../platform/db/page';
import { changeRow, found, only } from '../../platform/db/rows';
import { assignments } from '../assignments/tables';
import { entriesSince } from '../availability/calendar';
import { lockWorker } from '../workers/records';
import { presentProposal } from './agency';
import { proposals, type ProposalRow } from './tables';

const NO_END = '9999-12-31';

type Answer = { status: 'accepted' } | { status: 'declined'; declineReason: string };

export async function listMyProposals(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<Page<MyProposal>> {
  const page = await readPage(ctx.db.select().from(proposals).$dynamic(), {
    where: eq(proposals.workerRef, ctx.workerRef),
    by: { respondBy: proposals.respondBy, id: proposals.id },
    cursor,
  });
  return { ...page, items: await presentMine(ctx, page.items) };
}

export async function readMyProposal(ctx: WorkerContext, id: string): Promise<MyProposal> {
  return only(await presentMine(ctx, [await myProposal(ctx, id)]));
}

/** `shown` is the `updatedAt` of the version on the worker's screen. */
export async function answerProposal(
  ctx: WorkerContext,
  id: string,
  answer: Answer,
  shown?: Instant,
): Promise<MyProposal> {
  const { workerRef, now } = ctx;
  await lockWorker(ctx, workerRef);
  const held = await myProposal(ctx, id);
  enforce(checkAnswerable(held, now));
  if (shown && shown !== held.updatedAt) throw proposalRefusals.proposal_changed();

  await changeRow(ctx, proposals, id, { ...answer, answeredAt: now });
  await recordEvent(ctx, `proposal.${answer.status}`, {
    proposalId: held.id,
    proposalRef: held.ref,
    workerRef,
  });
  await signal(ctx, { workerRef });
  return readMyProposal(ctx, id);
}

async function myProposal({ db, workerRef }: WorkerContext, id: string): Promise<ProposalRow> {
  return found(
    await db
      .select()
      .from(proposals)
      .where(and(eq(proposals.id, id), eq(proposals.workerRef, workerRef))),
  );
}

async function presentMine(ctx: WorkerContext, rows: ProposalRow[]): Promise<MyProposal[]> {
  const shown = rows.map((row) => presentProposal(ctx, row));
  const { id, proposalRef, cancelledAt, cancellation, workerRef, startAt, endAt } = assignments;
  const [named, calendar] = await Promise.all([
    ctx.db
      .select({ id, proposalRef, cancelledAt, cancellation, startAt, endAt })
      .from(assignments)
      .where(
        and(
          eq(workerRef, ctx.workerRef),
          inArray(
            proposalRef,
            rows.map(({ ref }) => ref),
          ),
        ),
      )
      .orderBy(startAt),
    shown.some(({ status }) => status === 'pending') ? entriesSince(ctx, todayOf(ctx)) : [],
  ]);

  // One that was cancelled with notice stands until its last day.
  const confirmations = named.map((assignment) =>
    hasDaysLeft(assignment, ctx.profile.timeZone, ctx.now)
      ? { ...assignment, cancelledAt: null }
      : assignment,
  );

  return shown.map((proposal) => {
    const own = confirmations.filter((assignment) => assignment.proposalRef === proposal.ref);
    const assignment = own.find((candidate) => !candidate.cancelledAt) ?? own[0] ?? null;
    const dates = { from: proposal.startDate, to: proposal.endDate ?? NO_END };
    const clashes = proposal.status === 'pending' ? clashesWith(calendar, dates) : [];
    return {
      ...proposal,
      assignment,
      clashes: clashes.filter((entry) => entry.id !== assignment?.id),
    };
  });
}
