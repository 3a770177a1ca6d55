import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import type { PutOutcome } from '../db/rows';
import { blaming, type Blame } from './blame';
import type { Rejected } from './entry';
import type { ImportRequest } from './importer';
import type { Warning, Writing, Written } from './kind';
import type { Answers, Followed, Question } from './questions';

/** Past this, rows are only counted: a million reasons would fill the memory. */
const MAX_LISTED = 100_000;

/** It counts records, and lists rejections by row. Its texts are in the language asked for. */
export interface ImportReport extends Record<PutOutcome, number> {
  rejected: { row: number; reason: string }[];
  /** How many more rows were rejected. */
  unlisted?: number;
  /** Set for a PDF, where each `row` is a page. */
  byPage?: true;
  ignoredColumns: string[];
  ignoredSheets?: string[];
  /** The rows that were skipped as totals or subtotals. */
  totalRows?: number[];
  /** If there are any, nothing was imported. */
  questions?: Question<string>[];
  /** Those by which the file was read, whether given now or remembered. */
  answers?: Answers;
  /** Those of them that bore on this file, in the words of each language. */
  followed?: Followed[];
  warnings?: (Omit<Warning, 'text'> & { row: number; message: string })[];
  totals?: Record<string, number>;
  withdrawn?: number;
  /** Why nothing was withdrawn, though the rows were imported. */
  notWithdrawn?: string;
}

export function acceptedIn({ created, updated, unchanged }: ImportReport): number {
  return created + updated + unchanged;
}

/** Fills in a report. */
export interface Tally {
  report: ImportReport;
  language: Language;
  /** Says how many rows there are to go through and, for a table, how it names a field. */
  expect(rowCount: number, blame?: Blame): void;
  reject(rows: number[], rejected: Rejected): void;
  accept<Item>(rows: number[], written: Written[], record: Item, writing: Writing<Item>): void;
  ask(questions: Question[]): void;
}

export function tallyIn(language: Language, onProgress: ImportRequest['onProgress']): Tally {
  const format = formatFor(language);
  const report: ImportReport = {
    created: 0,
    updated: 0,
    unchanged: 0,
    rejected: [],
    ignoredColumns: [],
  };
  let [rowsDone, rowCount] = [0, 0];
  let columnOf: Blame | undefined;

  function advance(rows: number[]): void {
    rowsDone += rows.length;
    onProgress?.(rowsDone, rowCount);
  }

  return {
    report,
    language,
    expect(count, blame) {
      rowCount = count;
      columnOf = blame;
    },
    reject(rows, { reason: why, field }) {
      advance(rows);
      const text = field ? blaming(columnOf?.(field), why) : why;
      // A copy, since a piece of a cell would keep a whole chunk of the file in memory.
      const reason = structuredClone(text[language]);
      for (const row of rows) {
        if (report.rejected.length < MAX_LISTED) report.rejected.push({ row, reason });
        else report.unlisted = (report.unlisted ?? 0) + 1;
      }
    },
    accept(rows, written, record, { totals = {} }) {
      advance(rows);
      for (const { outcome, warnings = [] } of written) {
        report[outcome] += 1;
        for (const { text, ...warning } of warnings) {
          (report.warnings ??= []).push({
            row: rows[0]!,
            ...warning,
            message: structuredClone(text(format)[language]),
          });
        }
      }
      for (const [name, total] of Object.entries(totals)) {
        report.totals ??= {};
        report.totals[name] = (report.totals[name] ?? 0) + total!.of(record);
      }
    },
    ask(questions) {
      report.questions = questions.map(({ id, text, choices }) => ({
        id,
        text: text[language],
        choices: choices.map((choice) => ({ ...choice, text: choice.text[language] })),
      }));
    },
  };
}
