import { and, eq, exists, inArray, isNull, not, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { commonRefusals } from '@shared/api/refusals';
import type { AssignmentInput } from '@shared/work/assignments/assignment';
import type { ProposalInput } from '@shared/work/proposals/proposal';
import { proposalRefusals } from '@shared/work/proposals/refusals';
import { transact, type Context } from '../../platform/context';
import { takeTurn } from '../../platform/db/client';
import { found } from '../../platform/db/rows';
import type { Job } from '../../platform/jobs/job';
import { putAssignment } from '../assignments/agency';
import { assignments } from '../assignments/tables';
import { hasKey, lockWorker } from '../workers/records';
import { cancelProposal, putProposal } from './agency';
import { proposalCalls, proposals, type CallRow, type ProposalRow } from './tables';

/** A call locks several workers. Taking turns keeps two calls from locking them in opposite orders. */
const TURN = 'proposal calls';

function hasAssignment(condition?: SQL): SQL<boolean> {
  const namesIt = and(
    eq(assignments.workerRef, proposals.workerRef),
    eq(assignments.proposalRef, proposals.ref),
  );
  return exists(
    new QueryBuilder()
      .select({ id: assignments.id })
      .from(assignments)
      .where(and(namesIt, condition)),
  ).mapWith(Boolean);
}

export const HAS_ASSIGNMENT = hasAssignment();
export const HOLDS_A_PLACE = hasAssignment(isNull(assignments.cancelledAt));

/** Sends one proposal to several workers. The same reference again sends nothing. */
export async function sendCall(
  ctx: Context,
  call: Pick<CallRow, 'ref' | 'places' | 'site'>,
  proposal: ProposalInput,
  workerRefs: string[],
): Promise<void> {
  const { db, now } = ctx;
  await takeTurn(db, TURN);
  const { rowCount } = await db
    .insert(proposalCalls)
    .values({ ...call, proposal, createdAt: now })
    .onConflictDoNothing();
  if (!rowCount) return;
  for (const workerRef of workerRefs) {
    const { row, previous } = await putProposal(ctx, { workerRef, ref: call.ref }, proposal);
    if (previous) throw proposalRefusals.reference_taken();
    await db.update(proposals).set({ callRef: call.ref }).where(eq(proposals.id, row.id));
  }
}

/** Makes an accepted proposal the assignment `ref`. If that takes a call's last place, it closes. */
export async function confirmProposal(
  ctx: Context,
  { id, workerRef, callRef }: ProposalRow,
  ref: string,
  assignment: AssignmentInput,
): Promise<void> {
  const { db } = ctx;
  await takeTurn(db, TURN);
  await lockWorker(ctx, workerRef);
  const stillWaits = await db.$count(proposals, and(eq(proposals.id, id), awaitsConfirmation()));
  if (!stillWaits || (callRef && (await isFull(ctx, callRef))))
    throw commonRefusals.already_decided();
  if (await db.$count(assignments, hasKey(assignments, { workerRef, ref })))
    throw proposalRefusals.reference_taken();

  await putAssignment(ctx, { workerRef, ref }, assignment);
  await settleConfirmed(ctx, eq(proposals.id, id));
}

const IS_UNSETTLED = and(eq(proposals.status, 'accepted'), not(proposals.settled));

export function awaitsConfirmation(): SQL | undefined {
  return and(IS_UNSETTLED, not(HAS_ASSIGNMENT));
}

/** An assignment may also name its proposal through the API or in a file. */
export const settleProposalsJob: Job = {
  name: 'settle-proposals',
  cron: '* * * * *',
  run: (services) =>
    transact(services, async (ctx) => {
      await takeTurn(ctx.db, TURN);
      await settleConfirmed(ctx);
    }),
};

async function settleConfirmed(ctx: Context, among?: SQL): Promise<void> {
  const settled = await ctx.db
    .update(proposals)
    .set({ settled: true })
    .where(and(among, IS_UNSETTLED, HAS_ASSIGNMENT))
    .returning({ callRef: proposals.callRef });
  for (const callRef of new Set(settled.map((row) => row.callRef))) {
    if (callRef && (await isFull(ctx, callRef))) await closeCall(ctx, callRef);
  }
}

async function isFull(ctx: Context, ref: string): Promise<boolean> {
  const { places } = await readCall(ctx, ref);
  return (await ctx.db.$count(proposals, and(eq(proposals.callRef, ref), HOLDS_A_PLACE))) >= places;
}

export async function readCall({ db }: Context, ref: string): Promise<CallRow> {
  return found(await db.select().from(proposalCalls).where(eq(proposalCalls.ref, ref)));
}

/** Withdraws it from all who are not confirmed, and tells those who were still hoping. */
export async function closeCall(ctx: Context, ref: string): Promise<void> {
  await takeTurn(ctx.db, TURN);
  const open = and(
    eq(proposals.callRef, ref),
    inArray(proposals.status, ['pending', 'accepted']),
    not(HAS_ASSIGNMENT),
  );
  for (const { workerRef } of await ctx.db.select().from(proposals).where(open)) {
    await cancelProposal(ctx, { workerRef, ref });
  }
}
