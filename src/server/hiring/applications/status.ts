import { and, eq } from 'drizzle-orm';
import type { Decision } from '@shared/api/agencyRoutes';
import { commonRefusals } from '@shared/api/refusals';
import { canMove, type ApplicationStatus } from '@shared/hiring/applications/application';
import { lockProfile } from '../../identity/profiles/lock';
import type { Context } from '../../platform/context';
import { changeRow, found } from '../../platform/db/rows';
import { applications, type ApplicationRow } from './tables';

/** The lock is the account's, so a decision also takes turns with the account's deletion. */
export async function lockApplication(
  ctx: Context,
  { id, userId }: Pick<ApplicationRow, 'id' | 'userId'>,
): Promise<ApplicationRow> {
  await lockProfile(ctx, userId);
  const wanted = and(eq(applications.id, id), eq(applications.userId, userId));
  return found(await ctx.db.select().from(applications).where(wanted));
}

export async function moveApplication(
  ctx: Context,
  locked: ApplicationRow,
  { status, reason }: Decision<ApplicationStatus>,
): Promise<ApplicationRow> {
  if (!canMove(locked.status, status)) throw commonRefusals.already_decided();
  const history = [...locked.history, { status, at: ctx.now }];
  return changeRow(ctx, applications, locked.id, { status, reason: reason || null, history });
}
