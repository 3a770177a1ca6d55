import PQueue from 'p-queue';
import type { Refusal } from '@shared/api/refusal';

interface LaneRules {
  atOnce: number;
  /** How many places one caller may hold or wait for. */
  maxEach?: number;
  maxWaitMs: number;
  refusal(): Refusal;
}

/** Bounds how much of one kind of work this process does at once. */
export interface Lane {
  /** Waits for a place, or refuses. It gives the function that frees the place. */
  enter(who: string): Promise<() => void>;
  run<T>(who: string, work: () => Promise<T>): Promise<T>;
}

export function createLane({ atOnce, maxEach = Infinity, maxWaitMs, refusal }: LaneRules): Lane {
  const queue = new PQueue({ concurrency: atOnce });
  const places = new Map<string, number>();

  function count(who: string, change: number): void {
    const held = (places.get(who) ?? 0) + change;
    if (held === 0) places.delete(who);
    else places.set(who, held);
  }

  async function enter(who: string): Promise<() => void> {
    const held = places.get(who) ?? 0;
    if (held >= maxEach) throw refusal();
    count(who, 1);
    const wait = new AbortController();
    const timer = setTimeout(() => wait.abort(refusal()), maxWaitMs);

    return new Promise((admit, refuse) => {
      function holdPlace(): Promise<void> {
        clearTimeout(timer);
        return new Promise((leave) => admit(() => leave()));
      }
      // Someone's first request goes ahead of someone else's second.
      queue
        .add(holdPlace, { priority: -held, signal: wait.signal })
        .finally(() => count(who, -1))
        .catch(refuse);
    });
  }

  return {
    enter,
    async run(who, work) {
      const leave = await enter(who);
      try {
        return await work();
      } finally {
        leave();
      }
    },
  };
}
