import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** What the system, PostgreSQL and the mail server say of a failure, without quoting any value. */
const TELLING_FIELDS = ['code', 'syscall', 'table', 'constraint', 'command', 'responseCode'];

interface RootError extends Error {
  code?: string;
  /** The SMTP command that failed, and the mail server's answer to it. */
  command?: string;
  responseCode?: number;
}

/** The driver's own error, without Drizzle's wrapper, whose message lists the query's values. */
export function rootError(error: unknown): RootError {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : new Error(String(inner));
}

/** An error's message can quote an address or a row, so only its kind and its frames are logged. */
function describeError(error: unknown): object {
  const root = rootError(error);
  const lines = root.stack?.replace(root.message, '').split('\n');
  return {
    name: root.name,
    ...Object.fromEntries(Object.entries(root).filter(([field]) => TELLING_FIELDS.includes(field))),
    frames: lines?.filter((line) => line.startsWith('    at ')),
  };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
