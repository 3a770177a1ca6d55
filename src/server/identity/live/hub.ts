import { PassThrough, type Readable } from 'node:stream';
import { HEARTBEAT_MS } from '@shared/identity/live/routes';
import type { Signal } from './signal';

const MAX_STREAMS_PER_PROFILE = 10;
const CHANGED = 'event: changed\ndata: {}\n\n';

/** The event streams open on this instance. */
export interface Hub {
  open(profileId: string): Readable;
  receive(payload: string): void;
  endAll(): void;
  stop(): void;
}

export function createHub(): Hub {
  const streams = new Map<string, Set<PassThrough>>();
  const everyStream = (): PassThrough[] => [...streams.values()].flatMap((own) => [...own]);
  const endAll = (): void => everyStream().forEach((stream) => stream.end());
  const heartbeat = setInterval(
    () => everyStream().forEach((stream) => write(stream, ':\n\n')),
    HEARTBEAT_MS,
  );

  return {
    endAll,
    open(profileId) {
      const own = streams.get(profileId) ?? new Set();
      const [oldest] = own;
      if (oldest && own.size >= MAX_STREAMS_PER_PROFILE) own.delete(oldest.end());

      const stream = new PassThrough({ highWaterMark: 1024 });
      streams.set(profileId, own.add(stream));
      stream.once('close', () => {
        if (own.delete(stream) && own.size === 0) streams.delete(profileId);
      });
      // Whatever happened while the phone was away is caught up by this first signal.
      write(stream, CHANGED);
      return stream;
    },
    receive(payload) {
      const [profileId, what] = payload.split(' ') as [string, Signal];
      for (const stream of streams.get(profileId) ?? []) {
        if (what === 'revoked') stream.end();
        else write(stream, CHANGED);
      }
    },
    stop() {
      clearInterval(heartbeat);
      endAll();
    },
  };
}

function write(stream: PassThrough, chunk: string): void {
  // A phone that has stopped reading already has a signal waiting for it.
  if (stream.writable && !stream.writableNeedDrain) stream.write(chunk);
}
