import { Refusal } from '@shared/api/refusal';
import type { Access } from '@shared/api/route';
import { inTransaction } from '../../platform/db/client';
import { isLockTimeout } from '../../platform/db/timeouts';
import { nameOfCaller, type ContextFor } from './callers';

/** Longer than an ordinary write holds a row. */
const FIRST_LOCK_WAIT_MS = 100;

/**
 * Runs a request's transaction. If it meets a row that stays locked, as by an import, it is undone
 * and run again in a lane of its own, where its wait takes no connection that others need.
 */
export async function transactRequest<T>(
  caller: ContextFor<Access>,
  work: (ctx: ContextFor<Access>) => Promise<T>,
): Promise<T> {
  const { writes, lockedWrites } = caller.lanes;
  const who = nameOfCaller(caller);
  async function attempt(lockTimeoutMs?: number): Promise<T> {
    const outcome = await inTransaction(
      caller.db,
      // The body may have taken minutes to arrive, and a deadline may have passed meanwhile.
      (db) => work({ ...caller, db, now: caller.clock().toISOString() }).catch(holdIfItCommits),
      lockTimeoutMs,
    );
    if (outcome instanceof Refusal) throw outcome;
    return outcome;
  }

  try {
    return await writes.run(who, () => attempt(FIRST_LOCK_WAIT_MS));
  } catch (error) {
    if (!isLockTimeout(error)) throw error;
    return lockedWrites.run(who, attempt);
  }
}

function holdIfItCommits(error: unknown): Refusal {
  if (error instanceof Refusal && error.commits) return error;
  throw error;
}
