import { userInfo } from 'node:os';
import pg from 'pg';

/** The PostgreSQL server on which development, tests and benchmarks make their own databases. */
const POSTGRES_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;

export function databaseUrl(name: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: POSTGRES_URL, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const where = new URL(POSTGRES_URL).host;
    throw new Error(
      `No PostgreSQL to use at ${where} (${cause.message || cause.code}). Start it, or set DATABASE_URL.`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function databaseExists(name: string): Promise<boolean> {
  return (await administer('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await administer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
