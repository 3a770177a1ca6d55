import { and, eq, ne } from 'drizzle-orm';
import { enforce } from '@shared/api/refusal';
import { statementRefusals } from '@shared/pay/statements/refusals';
import { checkWeek, daysOfWeek, minutesOn } from '@shared/pay/statements/rules';
import { statementInputSchema, type StatementInput } from '@shared/pay/statements/statement';
import type { WorkerRecordKey } from '@shared/work/workers/record';
import type { Context } from '../../platform/context';
import { namedAssignment } from '../../work/assignments/find';
import { putWorkerRecord, type Put } from '../../work/workers/records';
import { announceStatement } from './notices';
import { statements, type StatementRow } from './tables';

type Content = Pick<StatementRow, 'assignmentId' | 'weekStart' | 'days' | 'hourlyRateCents'>;
type Progress = Pick<
  StatementRow,
  'version' | 'status' | 'signedAt' | 'dispute' | 'earlierVersions'
>;

/** Other hours or another rate make a new version to sign. The same ones, spelt otherwise, do not. */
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
    async (previous) => {
      const assignment = await namedAssignment(ctx, key.workerRef, sent.assignmentRef);
      const rated = previous?.assignmentId === assignment.id ? previous : assignment;
      const hourlyRateCents = sent.hourlyRateCents ?? rated.hourlyRateCents;
      const content = { ...sent, assignmentId: assignment.id, hourlyRateCents };
      await refuseDaysStatedTwice(ctx, key.ref, content);
      return { ...content, ...progressAfter(previous, content) };
    },
  );
  if (put.row.version !== put.previous?.version) {
    await announceStatement(ctx, put.row, put.previous ? 'corrected' : 'issued');
  }
  return put;
}

function progressAfter(previous: StatementRow | null, content: Content): Progress {
  const unsigned = { status: 'toSign', signedAt: null } as const;
  if (!previous) return { ...unsigned, version: 1, dispute: null, earlierVersions: [] };

  const { version, status, signedAt, dispute, earlierVersions, days, hourlyRateCents } = previous;
  if (isSame(previous, content)) return { version, status, signedAt, dispute, earlierVersions };
  return {
    ...unsigned,
    version: version + 1,
    dispute: dispute?.status === 'open' ? { ...dispute, status: 'corrected' } : dispute,
    earlierVersions: [...earlierVersions, { version, days, hourlyRateCents, signedAt }],
  };
}

function isSame(a: Content, b: Content): boolean {
  return (
    a.assignmentId === b.assignmentId &&
    a.weekStart === b.weekStart &&
    a.hourlyRateCents === b.hourlyRateCents &&
    daysOfWeek(a.weekStart).every((date) => minutesOn(a.days, date) === minutesOn(b.days, date))
  );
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
    const twice = days.find(({ date, minutes }) => minutes > 0 && minutesOn(other.days, date) > 0);
    if (twice) throw statementRefusals.day_already_stated({ date: twice.date, ref: other.ref });
  }
}
