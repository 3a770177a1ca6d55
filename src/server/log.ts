import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** The driver's own error, without Drizzle's wrapper, whose message lists the query's values. */
export function rootError(error: unknown): Error & { code?: string } {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : new Error(String(inner));
}

/** An error's message can quote an address or a row, so only its kind and its frames are logged. */
function describeError(error: unknown): object {
  const { name, code, stack } = rootError(error);
  return { name, code, frames: stack?.split('\n').filter((line) => line.startsWith('    at ')) };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
