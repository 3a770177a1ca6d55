import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Subject, SubjectKey, SubjectKind } from '@shared/messages/subject';
import { applications } from '../hiring/applications/tables';
import type { ProfileRow } from '../identity/profiles/tables';
import { salaries } from '../pay/salaries/tables';
import { statements } from '../pay/statements/tables';
import type { Context } from '../platform/context';
import { found } from '../platform/db/rows';
import { assignments } from '../work/assignments/tables';
import { contracts } from '../work/contracts/tables';
import { proposals } from '../work/proposals/tables';

interface Source {
  table: PgTable & { id: PgColumn } & ({ userId: PgColumn } | { workerRef: PgColumn });
  name: PgColumn | SQL;
}

const SOURCES: Record<SubjectKind, Source> = {
  application: { table: applications, name: sql`${applications.offerSnapshot} ->> 'title'` },
  proposal: { table: proposals, name: proposals.title },
  assignment: { table: assignments, name: assignments.title },
  contract: { table: contracts, name: sql`${contracts.terms} ->> 'title'` },
  statement: { table: statements, name: statements.weekStart },
  salary: { table: salaries, name: salaries.period },
};

/** The record that a message names, which must be its sender's. */
export async function findSubject(
  { db }: Context,
  sender: ProfileRow,
  { kind, id }: SubjectKey,
): Promise<Subject> {
  const { table, name } = SOURCES[kind];
  const isOwn =
    'userId' in table ? eq(table.userId, sender.id) : eq(table.workerRef, sender.workerRef);
  const named = await db
    .select({ name: sql<string>`(${name})::text` })
    .from(table)
    .where(and(eq(table.id, id), isOwn));
  return { kind, id, ...found(named, 'about.id') };
}
