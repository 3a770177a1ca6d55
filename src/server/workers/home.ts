import { firstFreeDay } from '@shared/availability/calendar';
import type { Home } from '@shared/workers/home';
import { todayOf } from '../accounts/today';
import { advanceBalance } from '../advances/balance';
import { assignmentsSince, entriesSince } from '../availability/calendar';
import type { WorkerContext } from '../http/access';
import { readLedger } from '../pay/ledger';
import { nextPayOf } from '../pay/outlook';
import { listChores } from './chores';
import { readWorker } from './workers';

export async function readHome(ctx: WorkerContext): Promise<Home> {
  const { db, workerRef } = ctx;
  const today = todayOf(ctx);
  const [[assignment = null], balance, ledger, calendar, branch] = await Promise.all([
    assignmentsSince(db, { workerRef, day: today }),
    advanceBalance(ctx, workerRef),
    readLedger(ctx),
    entriesSince(ctx, today),
    readWorker(ctx, workerRef),
  ]);
  return {
    assignment,
    branch,
    chores: await listChores(ctx, ledger),
    availableAdvanceCents: balance.availableCents,
    nextPay: nextPayOf(ctx, ledger, balance),
    freeFrom: firstFreeDay(calendar, today),
  };
}
