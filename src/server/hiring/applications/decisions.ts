import { eq, getTableColumns } from 'drizzle-orm';
import type { ChangesQuery, Decision } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import type { ReceivedApplication } from '@shared/hiring/applications/agencyRoutes';
import type { ApplicationDecision } from '@shared/hiring/applications/application';
import { notify } from '../../identity/notifications/notify';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { mapPage, readChanges } from '../../platform/db/page';
import { found } from '../../platform/db/rows';
import { presentApplication } from './applications';
import { decisionNotice } from './notices';
import { lockApplication, moveApplication } from './status';
import { applications, type ApplicationRow } from './tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function withCandidates({ db }: Context) {
  return db
    .select({ ...getTableColumns(applications), candidate: profiles })
    .from(applications)
    .innerJoin(profiles, eq(profiles.id, applications.userId))
    .$dynamic();
}

function present(row: ApplicationRow & { candidate: ProfileRow }): ReceivedApplication {
  return { ...presentApplication(row), candidate: row.candidate };
}

export async function listReceived(
  ctx: Context,
  query: ChangesQuery,
): Promise<Page<ReceivedApplication>> {
  return mapPage(await readChanges(withCandidates(ctx), applications, query), present);
}

export async function readReceived(ctx: Context, id: string): Promise<ReceivedApplication> {
  return present(found(await withCandidates(ctx).where(eq(applications.id, id))));
}

/** The same decision sent again changes nothing, and tells nobody twice. */
export async function decide(
  ctx: Context,
  id: string,
  decision: Decision<ApplicationDecision>,
): Promise<ReceivedApplication> {
  const { userId } = await readReceived(ctx, id);
  const current = await lockApplication(ctx, { id, userId });
  if (current.status !== decision.status || current.reason !== (decision.reason || null)) {
    await moveApplication(ctx, current, decision);
    await notify(ctx, { profileId: userId }, decisionNotice(current, decision.status));
  }
  return readReceived(ctx, id);
}
