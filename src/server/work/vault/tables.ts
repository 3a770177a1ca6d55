import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { VAULT_KINDS, type AgencyVaultItem } from '@shared/work/vault/vaultItem';
import { files } from '../../identity/files/tables';
import { randomId, timestamps } from '../../platform/db/columns';
import { contracts } from '../contracts/tables';
import { ownerWorker, workerRecordColumns, workerRecordIndexes } from '../workers/tables';

export const vaultItems = pgTable(
  'vault_items',
  {
    ...workerRecordColumns(),
    kind: text({ enum: VAULT_KINDS }).notNull(),
    period: text().notNull(),
    title: text(),
    fileKey: uuid()
      .notNull()
      .references(() => files.storageKey),
    contractId: uuid().references(() => contracts.id),
    /** Once it is set, the worker no longer sees the item, and the row stays as the log. */
    retraction: jsonb().$type<AgencyVaultItem['retraction']>(),
  },
  (table) => [
    ...workerRecordIndexes(table),
    index().on(table.workerRef, table.period, table.createdAt, table.id),
    index().on(table.fileKey),
    uniqueIndex().on(table.contractId, table.kind),
  ],
);
export type VaultItemRow = typeof vaultItems.$inferSelect;

export const payslipObjections = pgTable(
  'payslip_objections',
  {
    id: randomId(),
    workerRef: ownerWorker(),
    objects: boolean().notNull(),
    /** What payroll last took note of, at the desk. */
    notedObjects: boolean().notNull().default(false),
    ...timestamps(),
  },
  (table) => [
    uniqueIndex().on(table.workerRef),
    index('payslip_objections_waiting')
      .on(table.updatedAt, table.id)
      .where(sql`objects <> noted_objects`),
    index().on(table.updatedAt, table.id),
  ],
);
