import {
  and,
  between,
  eq,
  exists,
  gte,
  inArray,
  isNull,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { commonRefusals } from '@shared/api/refusals';
import { balanceOf, type AdvanceBalance } from '@shared/pay/advances/advance';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import { found } from '../../platform/db/rows';
import { workers } from '../../work/workers/tables';
import { salaries } from '../salaries/tables';
import { advances } from './tables';

const later = alias(salaries, 'later');

/**
 * A salary summary deducts the advances that it names or, if it names none, those paid within its
 * period and by its pay day. One paid after that day waits for a later summary that deducts as much.
 * This is read from the summaries and never stored, so it follows their corrections, and does not
 * depend on whether the payment or the summary was reported first.
 */
export function isDeducted(workerRef: string | SQLWrapper = advances.workerRef): SQL<boolean> {
  const own = eq(salaries.workerRef, workerRef);
  // Where the worker is given, PostgreSQL lists these once for all of their advances.
  const named = sql`(select unnest(${salaries.advanceIds}) from ${salaries} where ${own})`;
  const takenLater = new QueryBuilder()
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.workerRef, workerRef),
        isNull(later.advanceIds),
        gte(later.paidOn, advances.paidOn),
        gte(later.advancesCents, advances.amountCents),
      ),
    );
  const covering = new QueryBuilder()
    .select({ id: salaries.id })
    .from(salaries)
    .where(
      and(
        own,
        isNull(salaries.advanceIds),
        between(advances.paidOn, salaries.periodFrom, salaries.periodTo),
        or(gte(salaries.paidOn, advances.paidOn), exists(takenLater)),
      ),
    );
  return sql`${or(inArray(advances.id, named), exists(covering))}`.mapWith(Boolean);
}

const ceilingAndOpenAdvances = prepared(['workerRef'], (db, { workerRef }) => {
  const open = and(
    inArray(advances.status, ['requested', 'approved', 'paid']),
    not(isDeducted(workerRef)),
  );
  return db
    .select({
      ceilingCents: workers.advanceCeilingCents,
      advance: { status: advances.status, amountCents: advances.amountCents },
    })
    .from(workers)
    .leftJoin(advances, and(eq(advances.workerRef, workers.workerRef), open))
    .where(eq(workers.workerRef, workerRef));
});

export async function advanceBalance({ db }: Context, workerRef: string): Promise<AdvanceBalance> {
  const rows = await ceilingAndOpenAdvances(db, { workerRef });
  return balanceOf(
    found(rows).ceilingCents,
    rows.flatMap(({ advance }) => advance ?? []),
  );
}

/** A salary summary can only deduct advances that the agency has granted to that worker. */
export async function checkDeductible(
  { db }: Context,
  workerRef: string,
  advanceIds: string[],
): Promise<void> {
  if (advanceIds.length === 0) return;
  const granted = and(
    eq(advances.workerRef, workerRef),
    inArray(advances.status, ['approved', 'paid']),
  );
  const count = await db.$count(advances, and(granted, inArray(advances.id, advanceIds)));
  if (count !== new Set(advanceIds).size) throw commonRefusals.not_found().at('advanceIds');
}
