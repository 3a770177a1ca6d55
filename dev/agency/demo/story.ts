import type { Profile } from '@shared/identity/accounts/profile';
import { DEFAULT_TIME_ZONE, instantAt, type Day, type Instant } from '@shared/time';
import type { Worker } from '@shared/work/workers/worker';
import type { Client } from '../../client';
import type { MovableClock } from '../../clock';
import type { Books } from '../books';

export interface Person extends Client {
  profile: Profile;
}

export interface Employee extends Person {
  record: Worker;
  /** Filled in as the story is played. */
  books: Books;
  nextCode(): Promise<string>;
}

/** An interrupted story is played again from its start, so a scene must be safe to repeat. */
type Scene = (now: Instant) => Promise<unknown>;

export interface Story {
  agency: Client;
  today: Day;
  /** Adds a scene, unless its day is still to come. */
  on(day: Day, time: string, scene: Scene): void;
  /** Plays the scenes in order, each with the server's clock at its moment. */
  play(clock: MovableClock): Promise<void>;
}

export function createStory(agency: Client, today: Day): Story {
  const scenes: { at: Instant; scene: Scene }[] = [];
  return {
    agency,
    today,
    on(day, time, scene) {
      if (day < today) scenes.push({ at: instantAt(DEFAULT_TIME_ZONE, day, time), scene });
    },
    async play(clock) {
      for (const { at, scene } of scenes.toSorted((a, b) => a.at.localeCompare(b.at))) {
        clock.set(at);
        await scene(at);
      }
    },
  };
}
