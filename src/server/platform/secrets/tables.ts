import { pgTable, text } from 'drizzle-orm/pg-core';

export const dataKeys = pgTable('data_keys', { keyId: text().primaryKey() });
