import { customType, date, uuid } from 'drizzle-orm/pg-core';
import type { Instant } from '@shared/time';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers column types from the builder chain. */

/** Read and written as ISO 8601, so a row is already what the API sends. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export function day() {
  return date({ mode: 'string' });
}

export function randomId() {
  return uuid().primaryKey().defaultRandom();
}

/** Both come from `ctx.now`, never from SQL's `now()`. */
export function timestamps() {
  return { createdAt: instant().notNull(), updatedAt: instant().notNull() };
}
