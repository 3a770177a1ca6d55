import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/db/client';
import { prepared, type Preparable } from '../../platform/db/prepared';
import { profiles } from '../profiles/tables';

export const LIVE_CHANNEL = 'jalon_live';

/** `revoked` ends the open streams, so that each phone has to show its token again. */
export type Signal = 'changed' | 'revoked';

/** A profile, or whichever profile a worker is linked to, if any. */
export type Audience = { profileId: string } | { workerRef: string };

export function isAudience(audience: Audience): ReturnType<typeof eq> {
  return 'profileId' in audience
    ? eq(profiles.id, audience.profileId)
    : eq(profiles.workerRef, audience.workerRef);
}

/** Prepares a query on the profile of an audience, which has one more value. */
export function preparedFor<Rows>(
  build: (db: Database, isTheirs: SQL, value: Placeholder) => Preparable<Rows>,
): (db: Database, audience: Audience, value?: string) => Promise<Rows> {
  const [byId, byWorker] = [profiles.id, profiles.workerRef].map((column) =>
    prepared(['who', 'value'], (db, { who, value }) => build(db, eq(column, who), value)),
  );
  return (db, audience, value = '') =>
    'profileId' in audience
      ? byId!(db, { who: audience.profileId, value })
      : byWorker!(db, { who: audience.workerRef, value });
}

const sendSignal = preparedFor((db, isTheirs, what) =>
  db
    .select({ sent: sql`pg_notify(${LIVE_CHANNEL}, ${profiles.id} || ' ' || ${what})` })
    .from(profiles)
    .where(isTheirs),
);

/** Once the transaction commits, has that person's open screens read their data again. */
export async function signal(
  { db }: Pick<Context, 'db'>,
  audience: Audience,
  what: Signal = 'changed',
): Promise<void> {
  await sendSignal(db, audience, what);
}
