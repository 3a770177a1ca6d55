import { and, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { offerSchema, type Offer } from '@shared/hiring/offers/offer';
import { transact, type Context } from '../../platform/context';
import type { PutOutcome } from '../../platform/db/rows';
import { submitToAlerts } from '../alerts/matching';
import { offers } from '../offers/tables';
import { indexOffers, unindexOffers } from '../search/indexing';

// Every write to `offers` is in this file, so that what mirrors the table can follow it.

const ROW_TYPE = sql.raw(
  Object.entries(getTableColumns(offers))
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join(', '),
);

const REPLACED = [...offerSchema.keyof().exclude(['id']).options, 'withdrawnAt', 'source'] as const;

function incoming(name: (typeof REPLACED)[number]): SQL {
  return name === 'source'
    ? sql`coalesce(excluded.source, ${offers.source})`
    : sql.raw(`excluded.${toSnakeCase(name)}`);
}

/**
 * Publishes offers with distinct ids in one statement, and says what became of each. One that is
 * open and the same as before is left alone.
 */
export function writeOffers(
  ctx: Context,
  batch: Offer[],
  source: string | null,
): Promise<PutOutcome[]> {
  const { now } = ctx;
  const stamp = { source, createdAt: now, updatedAt: now };
  const rows = batch.map((offer) => Object.assign({}, offer, stamp));
  return transact(ctx, async (tx) => {
    const written = await tx.db
      .insert(offers)
      // In the order of their ids, so that two batches cannot lock each other.
      .select(
        sql`select * from json_to_recordset(${JSON.stringify(rows)}) as sent(${ROW_TYPE}) order by id`,
      )
      .onConflictDoUpdate({
        target: offers.id,
        set: {
          ...Object.fromEntries(REPLACED.map((name) => [name, incoming(name)])),
          updatedAt: now,
        },
        setWhere: sql`${REPLACED.map((name) => offers[name])} is distinct from ${REPLACED.map(incoming)}`,
      })
      .returning({
        id: offers.id,
        outcome: sql<PutOutcome>`case when xmax = 0 then 'created' else 'updated' end`,
      });
    const outcomes = new Map(written.map(({ id, outcome }) => [id, outcome]));
    await indexOffers(
      tx.db,
      batch.filter(({ id }) => outcomes.has(id)),
    );
    await submitToAlerts(tx, [...outcomes.keys()]);
    return batch.map(({ id }) => outcomes.get(id) ?? 'unchanged');
  });
}

export function withdrawOffers(ctx: Context, ids: string[]): Promise<void> {
  return transact(ctx, async (tx) => {
    await tx.db
      .update(offers)
      .set({ withdrawnAt: tx.now, updatedAt: tx.now })
      .where(and(sql`${offers.id} = any(${sql.param(ids)})`, isNull(offers.withdrawnAt)));
    await unindexOffers(tx.db, ids);
  });
}
