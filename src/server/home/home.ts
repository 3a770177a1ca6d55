import type { Home } from '@shared/home/home';
import { firstFreeDay } from '@shared/work/availability/calendar';
import type { WorkerContext } from '../identity/access/callers';
import { todayOf } from '../identity/access/today';
import { advanceBalance } from '../pay/advances/balance';
import { readLedger } from '../pay/check/ledger';
import { nextPayOf } from '../pay/check/outlook';
import { assignmentsSince, entriesSince } from '../work/availability/calendar';
import { readWorker } from '../work/workers/workers';
import { listChores } from './chores';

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
