import { and, eq, ne } from 'drizzle-orm';
import type { Page } from '@shared/api/list';
import type { ComparedContract, Contract } from '@shared/work/contracts/contract';
import { differencesBetween } from '@shared/work/contracts/differences';
import type { WorkerContext } from '../../identity/access/callers';
import { readPage } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { withAssignments, type WithAssignment } from '../assignments/find';
import { proposals } from '../proposals/tables';
import { hasKey } from '../workers/records';
import { contracts, type ContractRow } from './tables';

export type FullContract = WithAssignment<ContractRow>;

export async function myContract(ctx: WorkerContext, id: string): Promise<FullContract> {
  const mine = and(eq(contracts.workerRef, ctx.workerRef), eq(contracts.id, id));
  return found(await withAssignments(ctx, await ctx.db.select().from(contracts).where(mine)));
}

export async function listMyContracts(
  ctx: WorkerContext,
  cursor: string | undefined,
): Promise<Page<Contract>> {
  const page = await readPage(ctx.db.select().from(contracts).$dynamic(), {
    where: and(eq(contracts.workerRef, ctx.workerRef), ne(contracts.status, 'withdrawn')),
    // In descending order, `toSign` comes before `signed`.
    by: { status: contracts.status, createdAt: contracts.createdAt, id: contracts.id },
    cursor,
  });
  return { ...page, items: await withAssignments(ctx, page.items) };
}

export async function readMyContract(ctx: WorkerContext, id: string): Promise<ComparedContract> {
  const contract = await myContract(ctx, id);
  const { workerRef, proposalRef: ref } = contract.assignment;
  const [proposal] = ref
    ? await ctx.db.select().from(proposals).where(hasKey(proposals, { workerRef, ref }))
    : [];
  const differences =
    proposal?.status === 'accepted' ? differencesBetween(proposal, contract.assignment) : [];
  return { ...contract, differences };
}
