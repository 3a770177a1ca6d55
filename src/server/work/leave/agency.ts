import { eq } from 'drizzle-orm';
import type { Decision } from '@shared/api/agencyRoutes';
import { commonRefusals } from '@shared/api/refusals';
import type { Translated } from '@shared/language';
import { linkTo } from '@shared/links';
import type { LeaveDecision } from '@shared/work/leave/leave';
import { notify } from '../../identity/notifications/notify';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { lockWorker } from '../workers/records';
import { leaveRequests, type LeaveRow } from './tables';

/** None names the type: an illness is nobody's business on a lock screen. */
const TITLES: Record<LeaveDecision, Translated> = {
  approved: { fr: 'Absence acceptée', en: 'Leave approved' },
  refused: { fr: 'Absence refusée', en: 'Leave refused' },
  cancelled: { fr: 'Absence annulée par l’agence', en: 'Leave cancelled by the agency' },
};

export async function readLeave({ db }: Context, id: string): Promise<LeaveRow> {
  return found(await db.select().from(leaveRequests).where(eq(leaveRequests.id, id)));
}

export async function decideLeave(
  ctx: Context,
  id: string,
  { status, reason }: Decision<LeaveDecision>,
): Promise<LeaveRow> {
  const { workerRef } = await readLeave(ctx, id);
  await lockWorker(ctx, workerRef);
  const held = await readLeave(ctx, id);
  if (held.status === status) return held;
  const allowed =
    held.status === 'pending' || (held.status === 'approved' && status === 'cancelled');
  if (!allowed) throw commonRefusals.already_decided();

  await notify(
    ctx,
    { workerRef },
    {
      topic: 'assignments',
      link: linkTo('LeaveRequests'),
      wording: ({ range }) => ({
        fr: { title: TITLES[status].fr, body: `Dates demandées\u00a0: ${range(held)}.` },
        en: { title: TITLES[status].en, body: `Dates requested: ${range(held)}.` },
      }),
    },
  );
  return changeRow(ctx, leaveRequests, id, { status, reason: reason || null });
}
