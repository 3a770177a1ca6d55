import { index, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { LANGUAGES, type Translated } from '@shared/language';
import { staff } from '../../identity/staff/tables';
import { instant, randomId, timestamps } from '../../platform/db/columns';
import type { ImportContext } from '../../platform/imports';
import type { Answers } from '../../platform/imports/questions';
import type { ImportReport } from '../../platform/imports/report';

/** A file is tried with nothing written, as often as it takes, before it is imported. */
const STAGES = ['trying', 'tried', 'importing', 'imported'] as const;

/** A file dropped on the desk. Its JSON is kept as text, which takes whatever a cell may hold. */
export const deskImports = pgTable(
  'desk_imports',
  {
    id: randomId(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    fileName: text().notNull(),
    /** The file itself, and the PDFs that came with it. */
    files: json().$type<{ fileName: string; storageKey: string }[]>().notNull(),
    /** Null until it is recognised, or chosen. */
    importer: text(),
    options: json().$type<ImportContext['options']>().notNull(),
    answers: json().$type<Answers>().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    stage: text({ enum: STAGES }).notNull(),
    /** Counts its tries, so that a confirmation names the one that was shown. */
    run: integer().notNull(),
    rowsDone: integer().notNull().default(0),
    rowCount: integer().notNull().default(0),
    report: json().$type<ImportReport>(),
    fault: json().$type<Translated>(),
    ...timestamps(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.staffId)],
);
export type ImportRow = typeof deskImports.$inferSelect;
