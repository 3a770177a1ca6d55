import type { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { Settings } from '../config/settings';
import { createLane, type Lane } from './lane';

/** The app gives up on a call after 30 seconds, and should get its answer before that. */
const QUEUED_MS = 20_000;
/** A transfer can last minutes, so a long wait for its place would seldom help. */
const BRIEF_MS = 2000;

/** All the work that could use up one instance's connections, memory or threads. */
export interface Lanes {
  /** Users' own data. On a payday they queue here, and not at the pool, ahead of searches and codes. */
  reads: Lane;
  /** With `lockedWrites`, it leaves part of the pool to reads. */
  writes: Lane;
  /** Writes that wait for a row which another transaction holds. */
  lockedWrites: Lane;
  /** The map's counts, which read every match where a search stops at a page. */
  mapCounts: Lane;
  /** Uploads that are in memory, to be checked and stored. */
  documents: Lane;
  /** The same for photos, each of which takes hundreds of megabytes to decode. */
  photos: Lane;
  /** The same for what is dropped on the desk, when it outweighs a document. */
  largeDrops: Lane;
  builtCvs: Lane;
  /** Stored files that are being read through, before they are sent. */
  fileChecks: Lane;
  downloads: Lane;
  archives: Lane;
}

export function createLanes(settings: Settings): Lanes {
  const partOfPool = (part: number, timeouts = 1): Lane =>
    createLane({
      atOnce: Math.max(1, Math.floor(settings.DATABASE_POOL_SIZE * part)),
      maxWaitMs: settings.DATABASE_TIMEOUT_SECONDS * 1000 * timeouts,
      refusal: commonRefusals.server_busy,
    });
  const refusal = (): Refusal => commonRefusals.too_many_requests({ minutes: 1 });

  return {
    reads: partOfPool(0.4, 2.5),
    writes: partOfPool(0.5),
    lockedWrites: partOfPool(0.3),
    mapCounts: partOfPool(0.2),
    documents: createLane({ atOnce: 3, maxWaitMs: QUEUED_MS, refusal }),
    photos: createLane({ atOnce: 1, maxWaitMs: QUEUED_MS, refusal }),
    largeDrops: createLane({ atOnce: 1, maxWaitMs: QUEUED_MS, refusal }),
    builtCvs: createLane({ atOnce: 1, maxWaitMs: QUEUED_MS, refusal }),
    fileChecks: createLane({ atOnce: 3, maxWaitMs: QUEUED_MS, refusal }),
    downloads: createLane({ atOnce: 200, maxEach: 50, maxWaitMs: BRIEF_MS, refusal }),
    archives: createLane({ atOnce: 50, maxEach: 10, maxWaitMs: BRIEF_MS, refusal }),
  };
}
