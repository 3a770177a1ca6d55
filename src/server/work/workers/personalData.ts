import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Domain } from '../../identity/access/domain';

/** A domain's `personalData`, where that is the linked worker's rows of one table. */
export function workerRowsAs(
  name: string,
  table: PgTable & { workerRef: PgColumn },
  schema: z.ZodType,
): Domain['personalData'] {
  return async ({ db, profile }) => {
    if (profile.workerRef === null) return {};
    const rows = await db.select().from(table).where(eq(table.workerRef, profile.workerRef));
    return { [name]: schema.array().parse(rows) };
  };
}
