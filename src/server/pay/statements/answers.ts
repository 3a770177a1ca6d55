import { enforce } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { statementRefusals } from '@shared/pay/statements/refusals';
import { checkDispute, disputedDays } from '@shared/pay/statements/rules';
import type { DisputeInput } from '@shared/pay/statements/statement';
import type { WorkerContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import type { Context } from '../../platform/context';
import { changeRow } from '../../platform/db/rows';
import { lockWorker } from '../../work/workers/records';
import { announceStatement } from './notices';
import { findStatement } from './reads';
import { reviewStatement } from './review';
import { statements, type StatementRow } from './tables';

export async function signStatement(
  ctx: WorkerContext,
  id: string,
  version: number,
): Promise<StatementRow> {
  const statement = await lockShownVersion(ctx, id, version);
  if (statement.status === 'signed') return statement;
  if (statement.status !== 'toSign') throw commonRefusals.already_decided();
  await tellAgency(ctx, 'statement.signed', statement);
  return changeRow(ctx, statements, id, { status: 'signed', signedAt: ctx.now });
}

export async function disputeStatement(
  ctx: WorkerContext,
  id: string,
  input: DisputeInput,
): Promise<StatementRow> {
  const statement = await lockShownVersion(ctx, id, input.version);
  if (statement.status !== 'toSign') throw commonRefusals.already_decided();
  enforce(checkDispute(await reviewStatement(ctx, statement), input.days));
  const days = disputedDays(statement, input.days);
  await tellAgency(ctx, 'statement.disputed', statement);
  return changeRow(ctx, statements, id, {
    status: 'disputed',
    dispute: { ...input, days, status: 'open', reason: null, createdAt: ctx.now },
  });
}

/** The statement goes back to the worker as it was, to sign or to dispute again. */
export async function turnDownDispute(
  ctx: Context,
  id: string,
  reason: string | null | undefined,
): Promise<StatementRow> {
  await lockWorker(ctx, (await findStatement(ctx, id)).workerRef);
  const statement = await findStatement(ctx, id);
  const { dispute } = statement;
  if (!reason) throw commonRefusals.required().at('reason');
  if (dispute?.status === 'refused') return statement;
  if (dispute?.status !== 'open') throw commonRefusals.already_decided();
  await announceStatement(ctx, statement, 'upheld');
  return changeRow(ctx, statements, id, {
    status: 'toSign',
    dispute: { ...dispute, status: 'refused', reason },
  });
}

async function lockShownVersion(
  ctx: WorkerContext,
  id: string,
  version: number,
): Promise<StatementRow> {
  await lockWorker(ctx, ctx.workerRef);
  const statement = await findStatement(ctx, id, ctx.workerRef);
  if (statement.version !== version) throw statementRefusals.statement_changed();
  return statement;
}

function tellAgency(
  ctx: Context,
  type: 'statement.signed' | 'statement.disputed',
  { id, ref, workerRef }: StatementRow,
): Promise<void> {
  return recordEvent(ctx, type, { statementId: id, statementRef: ref, workerRef });
}
