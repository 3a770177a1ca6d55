import { eq, getTableColumns } from 'drizzle-orm';
import type { ChangesQuery, Decision } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import type { ReceivedOpenApplication } from '@shared/hiring/openApplications/agencyRoutes';
import type { OpenApplicationDecision } from '@shared/hiring/openApplications/openApplication';
import { notify } from '../../identity/notifications/notify';
import { profiles } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { readChanges } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { decisionNotice } from './notices';
import { advance, lockOpenApplication } from './openApplications';
import { openApplications } from './tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function withCandidates({ db }: Context) {
  return db
    .select({ ...getTableColumns(openApplications), candidate: profiles })
    .from(openApplications)
    .innerJoin(profiles, eq(profiles.id, openApplications.userId))
    .$dynamic();
}

export function listReceived(
  ctx: Context,
  query: ChangesQuery,
): Promise<Page<ReceivedOpenApplication>> {
  return readChanges(withCandidates(ctx), openApplications, query);
}

export async function readReceived(ctx: Context, id: string): Promise<ReceivedOpenApplication> {
  return found(await withCandidates(ctx).where(eq(openApplications.id, id)));
}

/** The same decision sent again changes nothing, and tells nobody twice. */
export async function decide(
  ctx: Context,
  id: string,
  decision: Decision<OpenApplicationDecision>,
): Promise<ReceivedOpenApplication> {
  const current = await lockOpenApplication(ctx, await readReceived(ctx, id));
  if (current.status !== decision.status || current.reason !== (decision.reason || null)) {
    await advance(ctx, current, decision);
    await notify(ctx, { profileId: current.userId }, decisionNotice(current, decision.status));
  }
  return readReceived(ctx, id);
}
