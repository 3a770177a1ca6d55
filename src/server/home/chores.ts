import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';
import { needsReplacing } from '@shared/hiring/documents/rules';
import type { Chore } from '@shared/home/home';
import { DAY_MS, shiftInstant } from '@shared/time';
import { hasDaysLeft } from '@shared/work/assignments/schedule';
import { listDocuments } from '../hiring/documents/documents';
import type { WorkerContext } from '../identity/access/callers';
import { todayOf } from '../identity/access/today';
import { allowances } from '../pay/allowances/tables';
import type { PayDigest } from '../pay/check/digest';
import { openShortfalls } from '../pay/check/outlook';
import { statements } from '../pay/statements/tables';
import { prepared } from '../platform/db/prepared';
import { assignments } from '../work/assignments/tables';
import { contracts } from '../work/contracts/tables';
import { proposals } from '../work/proposals/tables';

/** How long a cancelled assignment stays in view, past its start or its cancellation. */
const CANCELLATION_SHOWN_MS = 3 * DAY_MS;

const cancellations = prepared(['workerRef', 'today', 'since'], (db, { workerRef, today, since }) =>
  db
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.workerRef, workerRef),
        gte(assignments.endAt, today),
        isNotNull(assignments.cancelledAt),
        gte(sql`greatest(${assignments.startAt}, ${assignments.cancelledAt})`, since),
      ),
    )
    .orderBy(assignments.startAt),
);

const contractsToSign = prepared(['workerRef'], (db, { workerRef }) =>
  db
    .select({
      id: contracts.id,
      title: sql<string>`coalesce(${contracts.title}, ${contracts.terms} ->> 'title')`,
      dueAt: assignments.startAt,
    })
    .from(contracts)
    .innerJoin(assignments, eq(assignments.id, contracts.assignmentId))
    .where(and(eq(contracts.workerRef, workerRef), eq(contracts.status, 'toSign')))
    .orderBy(assignments.startAt),
);

const proposalsToAnswer = prepared(['workerRef', 'now'], (db, { workerRef, now }) =>
  db
    .select({ id: proposals.id, respondBy: proposals.respondBy, dueAt: proposals.respondBy })
    .from(proposals)
    .where(
      and(
        eq(proposals.workerRef, workerRef),
        eq(proposals.status, 'pending'),
        gte(proposals.respondBy, now),
      ),
    )
    .orderBy(proposals.respondBy),
);

const weeksToSign = prepared(['workerRef'], (db, { workerRef }) =>
  db
    .select({ id: statements.id, weekStart: statements.weekStart })
    .from(statements)
    .where(and(eq(statements.workerRef, workerRef), eq(statements.status, 'toSign')))
    .orderBy(statements.weekStart),
);

const allowancesToPlace = prepared(['workerRef'], (db, { workerRef }) =>
  db
    .select({ id: allowances.id, amountCents: allowances.amountCents })
    .from(allowances)
    .where(and(eq(allowances.workerRef, workerRef), eq(allowances.choice, 'pending')))
    .orderBy(allowances.createdAt),
);

/** The others are read while the pay is worked out. */
export async function listChores(ctx: WorkerContext, pay: Promise<PayDigest>): Promise<Chore[]> {
  const { db, workerRef, now } = ctx;
  const since = shiftInstant(now, -CANCELLATION_SHOWN_MS);
  const [cancelled, toSign, toAnswer, weeks, toPlace, shortfalls, documents] = await Promise.all([
    cancellations(db, { workerRef, today: todayOf(ctx), since }),
    contractsToSign(db, { workerRef }),
    proposalsToAnswer(db, { workerRef, now }),
    weeksToSign(db, { workerRef }),
    allowancesToPlace(db, { workerRef }),
    pay.then((digest) => openShortfalls(ctx, digest)),
    listDocuments(ctx),
  ]);

  // Someone who is working their notice must not read that they are no longer expected.
  const calledOff = cancelled
    .filter((assignment) => !hasDaysLeft(assignment, ctx.profile.timeZone, now))
    .map(({ id, title }) => ({ id, title }));
  const withDeadline = [...choreOf('contract', toSign), ...choreOf('proposal', toAnswer)];
  return [
    ...choreOf('cancellation', calledOff),
    ...withDeadline.sort((a, b) => a.dueAt.localeCompare(b.dueAt)),
    ...choreOf('statement', weeks),
    ...choreOf(
      'shortfall',
      shortfalls.map((shortfall) => ({ ...shortfall, id: shortfall.salaryId })),
    ),
    ...choreOf('document', documents.filter(needsReplacing)),
    ...choreOf('allowance', toPlace),
  ];
}

function choreOf<Kind extends Chore['kind'], Row>(
  kind: Kind,
  rows: Row[],
): (Row & { kind: Kind; count: number })[] {
  return rows.slice(0, 1).map((first) => ({ ...first, kind, count: rows.length }));
}
