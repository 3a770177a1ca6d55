import { and, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { offerSchema, type Offer } from '@shared/hiring/offers/offer';
import { transact, type Context } from '../../platform/context';
import type { PutOutcome } from '../../platform/db/rows';
import { recountIfOutgrown } from '../../platform/db/statistics';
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
  return transact(ctx, async (tx) => {
    const outcomes = await writeOfferRows(tx, batch, source);
    const changed = batch.filter((_, index) => outcomes[index] !== 'unchanged');
    await indexOffers(tx.db, changed);
    await submitToAlerts(
      tx,
      changed.map(({ id }) => id),
    );
    return outcomes;
  });
}

/** `writeOffers` without search and alerts. Alone, it is only for a transaction that is rolled back. */
export async function writeOfferRows(
  { db, now }: Context,
  batch: Offer[],
  source: string | null,
): Promise<PutOutcome[]> {
  const stamp = { source, createdAt: now, updatedAt: now };
  const rows = batch.map((offer) => Object.assign({}, offer, stamp));
  const written = await db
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
  await recountIfOutgrown(db, { table: 'offers', key: 'id' }, written.length);
  const outcomes = new Map(written.map(({ id, outcome }) => [id, outcome]));
  return batch.map(({ id }) => outcomes.get(id) ?? 'unchanged');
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
