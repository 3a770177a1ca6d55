import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** Past this, closing the connection undoes the transaction just as well. */
const ROLLBACK = { text: 'rollback', query_timeout: 1000 };

/** The pool or one transaction. Drizzle's own `transaction` hides the client that jobs must share. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool | pg.PoolClient };

export function databaseOn(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export async function inTransaction<T>(
  db: Database,
  work: (db: Database) => Promise<T>,
  lockTimeoutMs?: number,
): Promise<T> {
  if (!(db.$client instanceof pg.Pool)) return work(db);
  const client = await db.$client.connect();
  let broken = false;
  try {
    await client.query(
      lockTimeoutMs ? `begin; set local lock_timeout = ${lockTimeoutMs}` : 'begin',
    );
    const result = await work(databaseOn(client));
    const { command } = await client.query('commit');
    // PostgreSQL answers a commit with a silent rollback when an earlier error was swallowed.
    if (command !== 'COMMIT') throw new Error('The transaction had already failed.');
    return result;
  } catch (error) {
    await client.query(ROLLBACK).catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Makes transactions that give the same name take turns, where there is no row to lock. */
export async function takeTurn(db: Database, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Like `takeTurn`, but gives false rather than wait. */
export async function tryTurn(db: Database, name: string): Promise<boolean> {
  const { rowCount } = await db.execute(
    sql`select where pg_try_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
  return rowCount === 1;
}
