import { commonRefusals } from '@shared/api/refusals';
import type { Application } from '@shared/hiring/applications/application';
import type { InterviewAnswer } from '@shared/hiring/applications/interview';
import { applicationRefusals } from '@shared/hiring/applications/refusals';
import type { AccountContext } from '../../identity/access/callers';
import { recordEvent } from '../../identity/events/events';
import { changeRow } from '../../platform/db/rows';
import { presentApplication } from './applications';
import { lockApplication } from './status';
import { applications } from './tables';

const EVENTS = {
  confirmed: 'interview.confirmed',
  changeRequested: 'interview.change-requested',
} as const;

export async function answerInterview(
  ctx: AccountContext,
  id: string,
  { at, answer, ...given }: InterviewAnswer,
): Promise<Application> {
  const profileId = ctx.profile.id;
  const current = await lockApplication(ctx, { id, userId: profileId });
  const { interview, offerId } = current;
  if (current.status !== 'interview' || !interview) throw commonRefusals.already_decided();
  if (interview.at !== at) throw applicationRefusals.interview_moved();

  const note = (answer === 'changeRequested' && given.note) || null;
  if (interview.answer === answer && interview.note === note) return presentApplication(current);
  await recordEvent(ctx, EVENTS[answer], { applicationId: current.id, profileId, offerId });
  return presentApplication(
    await changeRow(ctx, applications, id, { interview: { ...interview, answer, note } }),
  );
}
