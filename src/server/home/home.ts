import type { Home } from '@shared/home/home';
import { shiftDay } from '@shared/time';
import { assignmentAtHand } from '@shared/work/assignments/atHand';
import { firstFreeDay } from '@shared/work/availability/calendar';
import type { WorkerContext } from '../identity/access/callers';
import { todayOf } from '../identity/access/today';
import { advanceBalance } from '../pay/advances/balance';
import { readPayDigest } from '../pay/check/digest';
import { outlookOf } from '../pay/check/outlook';
import { assignmentsSince, entriesSince } from '../work/availability/calendar';
import { readWorker } from '../work/workers/workers';
import { listChores } from './chores';

export async function readHome(ctx: WorkerContext): Promise<Home> {
  const { workerRef } = ctx;
  const today = todayOf(ctx);
  const digest = readPayDigest(ctx);
  const [standing, balance, pay, chores, calendar, branch] = await Promise.all([
    // Last night's shift may not be over.
    assignmentsSince(ctx, shiftDay(today, -1)),
    advanceBalance(ctx, workerRef),
    digest,
    listChores(ctx, digest),
    entriesSince(ctx, today),
    readWorker(ctx, workerRef),
  ]);
  return {
    assignment: assignmentAtHand(standing, ctx.profile.timeZone, ctx.now),
    branch,
    chores,
    availableAdvanceCents: balance.availableCents,
    nextPay: outlookOf(pay, balance).nextPay,
    freeFrom: firstFreeDay(calendar, today),
  };
}
