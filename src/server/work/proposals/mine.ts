import { and, eq, gte, inArray, not, type SQL } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import { enforce } from '@shared/api/refusal';
import type { ParsedInput } from '@shared/api/route';
import type { Instant } from '@shared/time';
import { hasDaysLeft } from '@shared/work/assignments/schedule';
import { checkAnswerable, type MyProposal } from '@shared/work/proposals/proposal';
import { proposalRefusals } from '@shared/work/proposals/refusals';
import type { proposalRoutes } from '@shared/work/proposals/routes';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { signal } from '../../identity/live/signal';
import { readPage } from '../../platform/db/page';
import { changeRow, found, only } from '../../platform/db/rows';
import { assignments } from '../assignments/tables';
import { lockWorker } from '../workers/records';
import { presentProposal } from './agency';
import { clashFinder } from './clashes';
import { proposals, type ProposalRow } from './tables';

type Answer = { status: 'accepted' } | { status: 'declined'; declineReason: string };

export async function listMyProposals(
  ctx: WorkerContext,
  { query: { cursor, assignmentId } }: ParsedInput<typeof proposalRoutes.list>,
): Promise<Page<MyProposal>> {
  const mine = and(
    eq(proposals.workerRef, ctx.workerRef),
    assignmentId ? isConfirmedBy(ctx, assignmentId) : undefined,
  );
  const isOpen = and(eq(proposals.status, 'pending'), gte(proposals.respondBy, ctx.now))!;
  const [open, page] = await Promise.all([
    cursor
      ? []
      : ctx.db
          .select()
          .from(proposals)
          .where(and(mine, isOpen))
          .orderBy(proposals.respondBy, proposals.id),
    readPage(ctx.db.select().from(proposals).$dynamic(), {
      where: and(mine, not(isOpen)),
      by: { respondBy: proposals.respondBy, id: proposals.id },
      cursor,
    }),
  ]);
  return { ...page, items: await presentMine(ctx, [...open, ...page.items]) };
}

function isConfirmedBy({ db, workerRef }: WorkerContext, assignmentId: string): SQL {
  const named = db
    .select({ ref: assignments.proposalRef })
    .from(assignments)
    .where(and(eq(assignments.workerRef, workerRef), eq(assignments.id, assignmentId)));
  return inArray(proposals.ref, named);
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
  const { proposalRef, workerRef, startAt } = assignments;
  const [named, clashesOf] = await Promise.all([
    ctx.db
      .select()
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
    shown.some(({ status }) => status === 'pending') ? clashFinder(ctx) : () => [],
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
    const clashes = proposal.status === 'pending' ? clashesOf(proposal) : [];
    return {
      ...proposal,
      assignment,
      clashes: clashes.filter((entry) => entry.id !== assignment?.id),
    };
  });
}
