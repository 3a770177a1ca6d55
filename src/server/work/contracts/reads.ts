import { and, eq, ne } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import type { ParsedInput } from '@shared/api/route';
import type { ComparedContract, Contract } from '@shared/work/contracts/contract';
import { differencesBetween } from '@shared/work/contracts/differences';
import type { contractRoutes } from '@shared/work/contracts/routes';
import { changedTerms } from '@shared/work/contracts/terms';
import type { WorkerContext } from '../../identity/access/callers';
import type { Context } from '../../platform/context';
import { readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { withAssignments } from '../assignments/find';
import { proposals } from '../proposals/tables';
import { hasKey } from '../workers/records';
import { contracts, type ContractRow } from './tables';

export type FullContract = ContractRow & Contract & { proposalRef: string | null };

export async function presentContracts(ctx: Context, rows: ContractRow[]): Promise<FullContract[]> {
  return (await withAssignments(ctx, rows)).map(({ assignment, ...row }) => ({
    ...row,
    assignment: {
      ...row.terms,
      cancelledAt: assignment.cancelledAt,
      cancellation: assignment.cancellation,
    },
    assignmentNow: changedTerms(row.terms, assignment).length > 0 ? assignment : null,
    // The agency may name the proposal late, but cannot take it back.
    proposalRef: row.terms.proposalRef ?? assignment.proposalRef,
  }));
}

export async function myContract(ctx: WorkerContext, id: string): Promise<FullContract> {
  const mine = and(eq(contracts.workerRef, ctx.workerRef), eq(contracts.id, id));
  return found(await presentContracts(ctx, await ctx.db.select().from(contracts).where(mine)));
}

export async function listMyContracts(
  ctx: WorkerContext,
  { query: { cursor, assignmentId } }: ParsedInput<typeof contractRoutes.list>,
): Promise<Page<Contract>> {
  const page = await readPage(ctx.db.select().from(contracts).$dynamic(), {
    where: and(
      eq(contracts.workerRef, ctx.workerRef),
      ne(contracts.status, 'withdrawn'),
      assignmentId ? eq(contracts.assignmentId, assignmentId) : undefined,
    ),
    // In descending order, `toSign` comes before `signed`.
    by: { status: contracts.status, createdAt: contracts.createdAt, id: contracts.id },
    cursor,
  });
  return { ...page, items: await presentContracts(ctx, page.items) };
}

export async function readMyContract(ctx: WorkerContext, id: string): Promise<ComparedContract> {
  const contract = await myContract(ctx, id);
  const { workerRef, proposalRef: ref } = contract;
  const [proposal] = ref
    ? await ctx.db.select().from(proposals).where(hasKey(proposals, { workerRef, ref }))
    : [];
  // Not by its status, which the agency's cancellation replaces.
  const accepted = proposal?.answeredAt && proposal.declineReason === null;
  return { ...contract, differences: accepted ? differencesBetween(proposal, contract.terms) : [] };
}
