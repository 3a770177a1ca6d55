import { sql, type Placeholder } from 'drizzle-orm';
import type { Database } from './client';

interface Statement<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>;
}

export interface Preparable<Rows> {
  prepare(name: string): Statement<Rows>;
}

let declared = 0;

/**
 * A query that Drizzle builds once, and PostgreSQL plans once for each connection. Both cost more
 * than running a small one, so it suits what most requests ask. Declare it at a module's top.
 */
export function prepared<const Name extends string, Rows>(
  names: Name[],
  build: (db: Database, values: Record<Name, Placeholder>) => Preparable<Rows>,
): (db: Database, values: Record<Name, string>) => Promise<Rows> {
  const title = `query ${++declared}`;
  const placeholders = Object.fromEntries(
    names.map((name) => [name, sql.placeholder<string>(name)]),
  );
  // A statement is tied to the pool or the transaction that it was built on.
  const statements = new WeakMap<Database, Statement<Rows>>();
  return (db, values) => {
    const statement =
      statements.get(db) ?? build(db, placeholders as Record<Name, Placeholder>).prepare(title);
    statements.set(db, statement);
    return statement.execute(values);
  };
}
