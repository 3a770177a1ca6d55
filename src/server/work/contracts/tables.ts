import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { CONTRACT_STATUSES } from '@shared/work/contracts/contract';
import type { KeptTerms } from '@shared/work/contracts/terms';
import { files } from '../../identity/files/tables';
import { instant } from '../../platform/db/columns';
import { assignments } from '../assignments/tables';
import { workerRecordColumns, workerRecordIndexes } from '../workers/tables';

/** Who signed, as they were known at that moment. It outlives their account. */
export interface Signer {
  /** From the agency's record, which the signer cannot edit. */
  name: string;
  accountName: string;
  email: string;
  ip: string;
  timeZone: string;
}

export const contracts = pgTable(
  'contracts',
  {
    ...workerRecordColumns(),
    assignmentId: uuid()
      .notNull()
      .references(() => assignments.id),
    terms: jsonb().$type<KeptTerms>().notNull(),
    title: text(),
    pdfKey: uuid()
      .notNull()
      .references(() => files.storageKey),
    pdfSha256: text().notNull(),
    status: text({ enum: CONTRACT_STATUSES }).notNull().default('toSign'),
    openedAt: instant(),
    /** The profile that opened it. An account that is linked later has to open it too. */
    openedBy: uuid(),
    openedInAnotherApp: boolean().notNull().default(false),
    codeSentAt: instant(),
    signedAt: instant(),
    signer: jsonb().$type<Signer>(),
    signatureHash: text(),
    certificateKey: uuid().references(() => files.storageKey),
  },
  (table) => [
    ...workerRecordIndexes(table),
    index().on(table.workerRef, table.status, table.createdAt, table.id),
    index('contracts_unsigned')
      .on(table.createdAt, table.id)
      .where(sql`status = 'toSign'`),
    index().on(table.pdfSha256),
    index().on(table.pdfKey),
    index().on(table.certificateKey),
    check(
      'contracts_signed_with_evidence',
      sql`(status = 'signed') = (num_nulls(opened_at, code_sent_at, signed_at, signer, signature_hash, certificate_key) = 0)`,
    ),
  ],
);
export type ContractRow = typeof contracts.$inferSelect;
