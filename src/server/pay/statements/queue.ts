import { eq } from 'drizzle-orm';
import { commonRefusals } from '@shared/api/refusals';
import { capitalised } from '@shared/format';
import { minutesOn } from '@shared/pay/statements/rules';
import { refusing } from '../../identity/queue/choices';
import { defineQueueKind } from '../../identity/queue/kind';
import type { Context } from '../../platform/context';
import type { Words } from '../../platform/pages/field';
import { namedAssignment } from '../../work/assignments/find';
import { lockWorker } from '../../work/workers/records';
import { turnDownDispute } from './answers';
import { findStatement } from './reads';
import { statements, type StatementRow } from './tables';
import { correctDays } from './versions';

const NO_HOURS_CLAIMED = {
  fr: 'Ce ne sont pas les heures qui sont contestées. Pour lui donner raison, déposez le relevé corrigé dans « Fichiers ».',
  en: 'It is not the hours that are disputed. To agree, drop the corrected timesheet under “Files”.',
};

/** Sends a new version to sign, with the hours that the worker says they did. */
async function grantDispute(ctx: Context, { id, workerRef }: StatementRow): Promise<void> {
  await lockWorker(ctx, workerRef);
  const statement = await findStatement(ctx, id);
  const { dispute, days } = statement;
  if (dispute?.status !== 'open') throw commonRefusals.already_decided();

  const byDate = new Map(days.map((day) => [day.date, day]));
  for (const { date, minutes } of dispute.days) {
    const stated = byDate.get(date);
    const nightMinutes = stated?.nightMinutes && Math.min(stated.nightMinutes, minutes);
    // Hours that were worked are no longer a holiday off.
    const added = Math.max(0, minutes - minutesOn(days, date));
    const holidayMinutes = stated?.holidayMinutes && Math.max(0, stated.holidayMinutes - added);
    byDate.set(date, { ...stated, date, minutes, nightMinutes, holidayMinutes });
  }
  const corrected = [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
  await correctDays(ctx, statement, corrected);
}

export const disputeQueue = [
  defineQueueKind({
    name: 'disputes',
    title: { fr: 'Relevé contesté', en: 'Disputed statement' },
    role: 'payroll',
    rank: 'normal',
    table: statements,
    waiting: () => eq(statements.status, 'disputed'),
    since: statements.updatedAt,
    sender: { workerRef: statements.workerRef },
    async describe(statement, { date, weekdayDate, duration }, reader) {
      const { workerRef, assignmentRef, weekStart, days, dispute } = statement;
      const { title, client } = await namedAssignment(reader, workerRef, assignmentRef);
      const claims = (dispute?.days ?? []).map((day): [Words, Words] => {
        const [claimed, stated] = [day.minutes, minutesOn(days, day.date)].map(duration);
        return [
          capitalised(weekdayDate(day.date)),
          { fr: `${claimed} au lieu de ${stated}`, en: `${claimed} instead of ${stated}` },
        ];
      });
      const grant = {
        name: 'correct',
        label: { fr: 'Corriger avec ces heures', en: 'Correct with these hours' },
        decide: (ctx: Context): Promise<void> => grantDispute(ctx, statement),
      };
      return {
        summary: { fr: `Semaine du ${date(weekStart)}`, en: `Week of ${date(weekStart)}` },
        facts: [
          [{ fr: 'Mission', en: 'Assignment' }, `${title}, ${client}`],
          ...claims,
          [{ fr: 'Commentaire', en: 'Comment' }, dispute?.comment ?? null],
        ],
        warning: claims.length > 0 ? null : NO_HOURS_CLAIMED,
        choices: [
          ...(claims.length > 0 ? [grant] : []),
          refusing((ctx, reason) => turnDownDispute(ctx, statement.id, reason)),
        ],
      };
    },
  }),
];
