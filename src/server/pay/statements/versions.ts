import { isDeepStrictEqual } from 'node:util';
import { and, eq, ne } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import { statementRefusals } from '@shared/pay/statements/refusals';
import { checkWeek } from '@shared/pay/statements/rules';
import {
  statementInputSchema,
  type StatedDay,
  type StatementInput,
} from '@shared/pay/statements/statement';
import { rateOn } from '@shared/work/wages/rates';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import type { Context } from '../../platform/context';
import { changeRow } from '../../platform/db/rows';
import { namedAssignment } from '../../work/assignments/find';
import type { AssignmentRow } from '../../work/assignments/tables';
import { putWorkerRecord, type Put } from '../../work/workers/records';
import { announceStatement } from './notices';
import { statements, type StatementRow } from './tables';

type Content = Pick<
  StatementRow,
  'assignmentId' | 'weekStart' | 'days' | 'extras' | 'hourlyRateCents'
>;
type Progress = Pick<
  StatementRow,
  'version' | 'status' | 'signedAt' | 'dispute' | 'earlierVersions'
>;

/** Other hours, sums or rates make a new version to sign. The same, spelt otherwise, do not. */
export async function putStatement(
  ctx: Context,
  key: WorkerRecordKey,
  sent: StatementInput,
): Promise<Put<StatementRow>> {
  enforce(checkWeek(sent));
  const put = await putWorkerRecord(
    ctx,
    statements,
    { ...key, sent, schema: statementInputSchema },
    (previous) => versionAfter(ctx, key, previous, sent),
  );
  if (put.row.version !== put.previous?.version) {
    await announceStatement(ctx, put.row, put.previous ? 'corrected' : 'issued');
  }
  return put;
}

/**
 * A correction made by hand, under the worker's lock. It leaves `lastSent` alone: the timesheet that
 * was wrong may be imported again, and must not undo it.
 */
export async function correctDays(
  ctx: Context,
  previous: StatementRow,
  days: StatedDay[],
): Promise<void> {
  const { id, assignmentRef, weekStart, extras } = previous;
  const corrected = { assignmentRef, weekStart, extras, days };
  enforce(checkWeek(corrected));
  const values = await versionAfter(ctx, previous, previous, corrected);
  await announceStatement(ctx, await changeRow(ctx, statements, id, values), 'corrected');
}

async function versionAfter(
  ctx: Context,
  { workerRef, ref }: WorkerRecordKey,
  previous: StatementRow | null,
  sent: StatementInput,
): Promise<Content & Progress & Pick<StatementRow, 'assignmentRef' | 'baseRateCents'>> {
  const assignment = await namedAssignment(ctx, workerRef, sent.assignmentRef);
  const rates = ratesOf(sent, assignment, previous);
  const content = { ...sent, ...rates, assignmentId: assignment.id };
  await refuseDaysStatedTwice(ctx, ref, content);
  return { ...content, ...progressAfter(previous, content) };
}

function progressAfter(previous: StatementRow | null, content: Content): Progress {
  const unsigned = { status: 'toSign', signedAt: null } as const;
  if (!previous) return { ...unsigned, version: 1, dispute: null, earlierVersions: [] };

  const { version, status, signedAt, dispute, earlierVersions, days, extras, hourlyRateCents } =
    previous;
  if (isSame(previous, content)) return { version, status, signedAt, dispute, earlierVersions };
  return {
    ...unsigned,
    version: version + 1,
    dispute: dispute?.status === 'open' ? { ...dispute, status: 'corrected' } : dispute,
    earlierVersions: [...earlierVersions, { version, days, extras, hourlyRateCents, signedAt }],
  };
}

function ratesOf(
  { hourlyRateCents, days, weekStart }: StatementInput,
  assignment: AssignmentRow,
  previous: StatementRow | null,
): Pick<StatementRow, 'hourlyRateCents' | 'baseRateCents'> {
  if (hourlyRateCents) return { hourlyRateCents, baseRateCents: null };
  const kept = previous?.assignmentId === assignment.id ? previous : null;
  if (kept?.baseRateCents === null)
    return { hourlyRateCents: kept.hourlyRateCents, baseRateCents: null };
  const baseRateCents = kept?.baseRateCents ?? assignment.hourlyRateCents;
  const firstDay = paidDays(days)[0]?.date ?? weekStart;
  return { hourlyRateCents: rateOn(assignment.rates, firstDay) ?? baseRateCents, baseRateCents };
}

function isSame(a: Content, b: Content): boolean {
  return isDeepStrictEqual(meaningOf(a), meaningOf(b));
}

function meaningOf({ assignmentId, weekStart, hourlyRateCents, days, extras }: Content): unknown {
  return {
    assignmentId,
    weekStart,
    hourlyRateCents,
    days: paidDays(days).map((day) => [
      day.date,
      day.minutes,
      day.nightMinutes ?? 0,
      day.holidayMinutes ?? 0,
      day.rateCents ?? hourlyRateCents,
    ]),
    extras: extras.map(({ label, kind, cents }) => `${kind} ${cents} ${label}`).sort(),
  };
}

/** The days that are not empty, in order. */
function paidDays(days: readonly StatedDay[]): StatedDay[] {
  return days
    .filter(({ minutes, holidayMinutes }) => minutes > 0 || holidayMinutes)
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** A week may come in two statements, but a day counted by both would be expected twice. */
async function refuseDaysStatedTwice(
  { db }: Context,
  ref: string,
  { assignmentId, weekStart, days }: Content,
): Promise<void> {
  const others = await db
    .select({ ref: statements.ref, days: statements.days })
    .from(statements)
    .where(
      and(
        eq(statements.assignmentId, assignmentId),
        eq(statements.weekStart, weekStart),
        ne(statements.ref, ref),
      ),
    );
  for (const other of others) {
    const taken = paidDays(other.days).map(({ date }) => date);
    const twice = paidDays(days).find(({ date }) => taken.includes(date));
    if (twice) throw statementRefusals.day_already_stated({ date: twice.date, ref: other.ref });
  }
}
