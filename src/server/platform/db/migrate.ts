import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

// The build copies this folder beside the bundle, so one relative address serves both.
const migrationsFolder = fileURLToPath(new URL('./migrations', import.meta.url));

/** Instances that start together take turns. `then` runs before the next one is let in. */
export async function migrateUnderLock(pool: pg.Pool, then: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(drizzle({ client }), { migrationsFolder });
    await then();
  } finally {
    // Closing the connection gives the lock back, whatever happened.
    client.release(true);
  }
}
