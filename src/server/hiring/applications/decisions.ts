import { eq, getTableColumns } from 'drizzle-orm';
import type { ChangesQuery } from '@shared/api/agencyRoutes';
import type { Page } from '@shared/api/list';
import { commonRefusals } from '@shared/api/refusals';
import type {
  DecisionOnApplication,
  ReceivedApplication,
} from '@shared/hiring/applications/agencyRoutes';
import { arrange, isSameInterview } from '@shared/hiring/applications/interview';
import { notify } from '../../identity/notifications/notify';
import { profiles, type ProfileRow } from '../../identity/profiles/tables';
import type { Context } from '../../platform/context';
import { mapPage, readChanges } from '../../platform/db/page';
import { changeRow, found } from '../../platform/db/rows';
import { presentApplication } from './applications';
import { decisionNotice, interviewNotice } from './notices';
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
  decision: DecisionOnApplication,
): Promise<ReceivedApplication> {
  const { status, interview } = decision;
  if (interview && status !== 'interview')
    throw commonRefusals.invalid({ expected: 'interviewStatus' }).at('interview');
  const { userId } = await readReceived(ctx, id);
  const current = await lockApplication(ctx, { id, userId });
  const reason = decision.reason || null;
  const isRepeat =
    current.status === status &&
    current.reason === reason &&
    (!interview || isSameInterview(interview, current.interview));
  if (isRepeat) return readReceived(ctx, id);

  // An interview that is set or moved afterwards is no new step of the application.
  const isNewStep = status !== 'interview' || current.status !== 'interview';
  if (isNewStep) await moveApplication(ctx, current, decision);
  const arranged = interview ? arrange(interview, current.interview) : current.interview;
  const decided = await changeRow(ctx, applications, id, { reason, interview: arranged });
  const notice =
    status === 'interview'
      ? interviewNotice(decided, current.interview, ctx.settings.AGENCY_PHONE)
      : decisionNotice(decided, status);
  await notify(ctx, { profileId: userId }, notice);
  return readReceived(ctx, id);
}
