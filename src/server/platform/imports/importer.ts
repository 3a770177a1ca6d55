import type { Language, Translated } from '@shared/language';
import type { Entry } from './entry';
import type { ImportContext, ImportKind, Writing } from './kind';
import type { Answers } from './questions';

/** Declared once, in a domain's `imports`. The commands and the desk are made from it. */
export interface Importer {
  /** The command is `<name> import`. */
  name: string;
  title: Translated;
  /** Whose job it is. What is `payroll` is closed to recruiters. */
  job: 'recruiting' | 'payroll';
  options?: ImportOption[];
  /** A file is read as whichever its headers fit best. */
  kinds: ImportKind[];
  /** For an importer that also takes one PDF, whose pages are then reported as rows. */
  pdf?: Writing<unknown> & { read(ctx: ImportContext): Promise<Entry[]> };
}

export interface ImportOption {
  name: string;
  /** An option without one is a switch. A `path` is on the server's disk, so no web form may set it. */
  value?: 'name' | 'month' | 'path';
  text: Translated;
}

export interface ImportRequest {
  dryRun?: boolean;
  /** That of the report. */
  language?: Language;
  options?: ImportContext['options'];
  /** Unless it is a dry run, they are kept for later files with the same headers. */
  answers?: Answers;
  /** In rows, or in pages. It is called for every record, so it must be cheap. */
  onProgress?(done: number, total: number): void;
}
