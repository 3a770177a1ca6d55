import { MINUTE_MS } from '@shared/time';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 10_000;
/** More than one, so that a recipient who hangs does not hold up the rest. */
const FEW = 3;

/** How many notices the mail server is offered at once. */
export interface Pace {
  /** Zero during a pause. */
  atOnce(): number;
  /** Whether the server has put a mail off, and taken none since. */
  isRecovering(): boolean;
  taken(): void;
  putOff(): void;
}

/** Each mail that is taken makes room for one more. One that is put off starts a pause. */
export function createPace(
  { maxAtOnce, perMinute = Infinity }: { maxAtOnce: number; perMinute?: number },
  nowMs = (): number => performance.now(),
): Pace {
  let atOnce = FEW;
  let pauseMs = 0;
  let resumesAt = 0;
  const isPaused = (): boolean => nowMs() < resumesAt;

  let minute = { endsAt: 0, left: 0 };
  function thisMinute(): typeof minute {
    if (nowMs() >= minute.endsAt) minute = { endsAt: nowMs() + MINUTE_MS, left: perMinute };
    return minute;
  }

  // Answers that come during a pause are to mail that was offered before it, and so say nothing new.
  return {
    atOnce: () => (isPaused() ? 0 : Math.min(atOnce, maxAtOnce, thisMinute().left)),
    isRecovering: () => pauseMs > 0,
    taken() {
      thisMinute().left -= 1;
      if (isPaused()) return;
      pauseMs = 0;
      atOnce += 1;
    },
    putOff() {
      if (isPaused()) return;
      pauseMs = Math.min(pauseMs * 2 || FIRST_PAUSE_MS, LONGEST_PAUSE_MS);
      resumesAt = nowMs() + pauseMs;
      atOnce = FEW;
    },
  };
}
