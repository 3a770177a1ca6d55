import { lt } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { shiftInstant } from '@shared/time';
import type { Job } from './job';

/** An hourly job that deletes a table's expired rows. Readers never rely on it having run. */
export function sweepJob(table: PgTable & { expiresAt: PgColumn }, keptForMs = 0): Job {
  return {
    name: `sweep-${getTableConfig(table).name.replaceAll('_', '-')}`,
    cron: '17 * * * *',
    async run({ db, now }) {
      await db.delete(table).where(lt(table.expiresAt, shiftInstant(now, -keptForMs)));
    },
  };
}
