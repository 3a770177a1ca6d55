import { and, eq, getTableColumns, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { alias, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { dayField, line } from '@shared/api/fields';
import type { Page } from '@shared/api/list';
import { parseOrRefuse } from '@shared/api/refusals';
import { plainWords } from '@shared/plainWords';
import { agencyDay, type Day } from '@shared/time';
import { STANDING_LEAVE_STATUSES } from '@shared/work/leave/leave';
import {
  CERTIFICATE_KEY,
  documents,
  IS_CERTIFICATE,
  type DocumentRow,
} from '../../hiring/documents/tables';
import { profiles } from '../../identity/profiles/tables';
import { readPage } from '../../platform/db/page';
import { holdsDaysIn } from '../../work/assignments/find';
import { assignments } from '../../work/assignments/tables';
import { availability } from '../../work/availability/tables';
import { leaveRequests } from '../../work/leave/tables';
import { workers, type WorkerRow } from '../../work/workers/tables';
import { inChosenBranch } from '../kit/branches';
import type { Slice } from '../kit/excel';
import { inIndexOrder } from '../kit/indexOrder';
import type { DeskContext } from '../kit/route';
import { answersTo, knownCertificates } from './certificates';

const searchSchema = z.object({ q: line(), day: dayField, certificate: line() }).partial();

const ACCENTED: Record<string, string> = {
  a: 'àáâãäå',
  c: 'ç',
  e: 'èéêë',
  i: 'ìíîï',
  n: 'ñ',
  o: 'òóôõö',
  u: 'ùúûü',
  y: 'ýÿ',
};

export interface FoundWorker extends WorkerRow {
  profileId: string | null;
  accountPhone: string | null;
  /** They marked the day as available. */
  volunteers: boolean;
  certificate?: Pick<DocumentRow, 'type' | 'label' | 'expiresOn'>;
}

/**
 * Whether the worker has such a record. `offset 0` has PostgreSQL ask worker by worker, and stop
 * once the page is full, where it might otherwise read everyone's records first.
 */
function has(
  table: PgTable & { workerRef: PgColumn },
  ...conditions: (SQL | undefined)[]
): SQL<boolean> {
  return sql`exists (select from ${table} where ${and(eq(table.workerRef, workers.workerRef), ...conditions)} offset 0)`;
}

function marked(day: Day, kind: 'available' | 'unavailable'): SQL<boolean> {
  return has(
    availability,
    eq(availability.kind, kind),
    lte(availability.from, day),
    gte(availability.to, day),
  );
}

/** Whether their names or reference hold a word, with or without accents. It has only letters and digits. */
function isNamedWith(word: string): SQL {
  const letters = [...word].map((letter) => `[${letter}${ACCENTED[letter] ?? ''}]`);
  return sql`concat_ws(' ', ${workers.firstName}, ${workers.lastName}, ${workers.workerRef}) ~* ${letters.join('')}`;
}

function isFreeOn(day: Day): SQL {
  const onLeave = has(
    leaveRequests,
    inArray(leaveRequests.status, STANDING_LEAVE_STATUSES),
    lte(leaveRequests.from, day),
    gte(leaveRequests.to, day),
  );
  const atWork = has(assignments, holdsDaysIn({ from: day, to: day }));
  return sql`not (${atWork} or ${onLeave} or ${marked(day, 'unavailable')})`;
}

export function findWorkers(ctx: DeskContext, slice: Slice): Promise<Page<FoundWorker>> {
  return inIndexOrder(ctx.db, (db) => readMatches({ ...ctx, db }, slice));
}

/** By name or, where one is asked for, by certificate: either way, in the order of an index. */
async function readMatches(ctx: DeskContext, slice: Slice): Promise<Page<FoundWorker>> {
  const { db } = ctx;
  const { q = '', day, certificate } = parseOrRefuse(searchSchema, ctx.query);
  const words = plainWords(q).split(' ').filter(Boolean);
  const wanted = and(
    inChosenBranch(ctx),
    day ? isFreeOn(day) : undefined,
    ...words.map(isNamedWith),
  );
  const columns = {
    ...getTableColumns(workers),
    profileId: profiles.id,
    accountPhone: profiles.phone,
    volunteers: day ? marked(day, 'available') : sql<boolean>`false`,
  };
  const isLinked = eq(profiles.workerRef, workers.workerRef);

  if (!certificate) {
    const { lastName, firstName, workerRef } = workers;
    const everyone = db.select(columns).from(workers).leftJoin(profiles, isLinked).$dynamic();
    return readPage(everyone, {
      ...slice,
      where: wanted,
      by: { lastName, firstName, workerRef },
      direction: 'asc',
    });
  }

  const keys = (await knownCertificates(ctx))
    .filter((known) => answersTo(known, certificate))
    .map(({ key }) => key);
  // Its columns name no table, so that it reads the same of a worker's other documents.
  const qualifies = sql`${IS_CERTIFICATE} and ${inArray(CERTIFICATE_KEY, keys)} and coalesce(expires_on >= ${day ?? agencyDay(ctx.now)}, true)`;
  const other = alias(documents, 'other');
  const isTheirFirst = sql`not exists (select from ${documents} other
    where ${qualifies} and ${other.userId} = ${documents.userId} and ${other.id} < ${documents.id} offset 0)`;
  const order = { key: CERTIFICATE_KEY, documentId: documents.id };
  const { type, label, expiresOn } = documents;
  const holders = db
    .select({ ...columns, ...order, certificate: { type, label, expiresOn } })
    .from(documents)
    .innerJoin(profiles, eq(profiles.id, documents.userId))
    .innerJoin(workers, isLinked)
    .$dynamic();
  return readPage(holders, {
    ...slice,
    where: and(qualifies, isTheirFirst, wanted),
    by: order,
    direction: 'asc',
  });
}
