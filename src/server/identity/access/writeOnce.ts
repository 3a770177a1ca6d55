import { and, gt, inArray } from 'drizzle-orm';
import type { Access, Route } from '@shared/api/route';
import { DAY_MS, shiftInstant } from '@shared/time';
import { takeTurn } from '../../platform/db/client';
import { Content } from '../../platform/http/endpoint';
import { profiles } from '../profiles/tables';
import type { ContextFor } from './callers';
import { storedAnswers } from './tables';
import { transactRequest } from './transactRequest';

const KEPT_MS = DAY_MS;
const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

type Caller = ContextFor<Access>;
type Perform = (ctx: Caller) => Promise<Content | null>;

interface Write {
  route: Route;
  key: string | string[] | undefined;
  input: unknown;
}

/**
 * Runs a write in one transaction. Its answer is stored in that same transaction, so a retry with
 * the same key finds either nothing done or the answer, and never does the work twice.
 */
export function writeOnce(caller: Caller, write: Write, perform: Perform): Promise<Content | null> {
  return transactRequest(caller, (ctx) =>
    write.key && !write.route.secret ? replayOr(ctx, write, perform) : perform(ctx),
  );
}

async function replayOr(
  ctx: Caller,
  { route, key, input }: Write,
  perform: Perform,
): Promise<Content | null> {
  const { db, keyring, now } = ctx;
  const callerId = 'profile' in ctx ? ctx.profile.id : null;
  const who = callerId ?? ('agencyKeyId' in ctx ? ctx.agencyKeyId : 'public');
  const request = [who, route.method, route.path, JSON.stringify([key, input])];
  const scope = keyring.digest(...request);

  await takeTurn(db, scope);
  const [stored] = await db
    .select()
    .from(storedAnswers)
    .where(
      and(
        inArray(storedAnswers.scope, keyring.digests(...request)),
        gt(storedAnswers.expiresAt, now),
      ),
    );
  if (stored) {
    const replayed = JSON.parse(
      keyring.open(stored.sealed, stored.scope).toString(),
    ) as Content | null;
    return replayed && new Content(replayed.type, replayed.body);
  }

  const answer = await perform(ctx);
  const plain = JSON.stringify(answer);
  // An answer goes away with the account that it is about: its caller's, or else one that it names.
  const profileId = await firstProfileAmong(ctx, callerId ? [callerId] : (plain.match(IDS) ?? []));
  if (callerId && !profileId) return answer;

  const kept = {
    sealed: keyring.seal(Buffer.from(plain), scope),
    expiresAt: shiftInstant(now, KEPT_MS),
  };
  await db
    .insert(storedAnswers)
    .values({ scope, profileId, ...kept })
    .onConflictDoUpdate({ target: storedAnswers.scope, set: kept });
  return answer;
}

async function firstProfileAmong({ db }: Caller, ids: string[]): Promise<string | null> {
  if (ids.length === 0) return null;
  const [profile] = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(inArray(profiles.id, ids))
    .for('key share');
  return profile?.id ?? null;
}
