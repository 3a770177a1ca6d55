import type { QueryConfig } from 'pg';

/** What stands for each `:name` in the SQL. */
export type Values = Record<string, unknown>;

const PLACEHOLDER = /(?<![:\w]):(\w+)/g;

const statements = new Map<string, { name: string; text: string; names: string[] }>();

/**
 * A query from SQL with `:name` placeholders. The SQL is written once for each `key`, and each
 * connection plans it once.
 */
export function statementFor(key: string, writeSql: () => string, values: Values): QueryConfig {
  if (!statements.has(key)) {
    statements.set(key, { name: `search ${statements.size}`, ...numbered(writeSql()) });
  }
  const { name, text, names } = statements.get(key)!;
  // The driver would send a missing value as NULL, and the search would quietly find nothing.
  const missing = names.find((placeholder) => values[placeholder] === undefined);
  if (missing) throw new Error(`The search's SQL names :${missing}, which has no value.`);
  return { name, text, values: names.map((placeholder) => values[placeholder]) };
}

/** Turns each `:name` into `$1`, `$2`…, and lists the names in that order. */
function numbered(sql: string): { text: string; names: string[] } {
  const names = [...new Set(Array.from(sql.matchAll(PLACEHOLDER), ([, name]) => name!))];
  return { text: sql.replace(PLACEHOLDER, (_, name) => `$${names.indexOf(name) + 1}`), names };
}
