import { accountRoutes } from '@shared/identity/accounts/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { TOPICS } from '@shared/identity/notifications/topics';
import {
  agencyDay,
  DAY_MS,
  DEFAULT_TIME_ZONE,
  instantAt,
  shiftDay,
  shiftInstant,
  type Day,
} from '@shared/time';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import type { Worker } from '@shared/work/workers/worker';
import { orNull, type Client } from '../../client';
import type { MovableClock } from '../../clock';
import { LOGINS } from '../../logins';
import { jobsDone } from '../../server';
import { enrol } from '../branch';
import type { RunTools } from '../payrollRuns/run';
import { CAMILLE, candidateStory } from './candidate';
import { careerOf } from './career';
import { publishCatalogue } from './catalogue';
import { createStory, type Person } from './story';
import { KARIM, workerStory } from './worker';

/** Camille's record is linked to no account. It is written last, so it marks a finished seed. */
const WORKER_REFS = { worker: 'LY-10482', candidate: 'LY-11736' } as const;

const UNREAD_DAYS = 2;

/** A test server is one. */
export interface Stage extends RunTools {
  /** The server's own. */
  clock: MovableClock;
  signIn(email: string): Promise<Client>;
  nextCode(email: string): Promise<string>;
}

/**
 * Gives a server its offers, and the two test logins their past, with `years` of it for the worker.
 * It finishes a seed that was interrupted, and after that only keeps the offers fresh.
 */
export async function seedDemo(stage: Stage, { years = 1 } = {}): Promise<void> {
  const { agency, clock } = stage;
  await publishCatalogue(stage);
  if (await findWorker(stage, WORKER_REFS.candidate)) return;

  const offset = clock.now().getTime() - Date.now();
  try {
    await playPast(stage, years);
  } finally {
    clock.reset();
    clock.advance(offset);
  }
  await enrol(agency, WORKER_REFS.candidate, CAMILLE);
}

async function playPast(stage: Stage, years: number): Promise<void> {
  const { agency, clock, ctx } = stage;
  const { now } = ctx();
  // The oldest assignment may start some weeks before the years do.
  const seniorityMs = (365 * years + 130) * DAY_MS;
  const begun = await findWorker(stage, WORKER_REFS.worker);
  clock.set(shiftInstant(now, -seniorityMs));
  const record = begun ?? (await enrol(agency, WORKER_REFS.worker, KARIM));
  // A seed that is taken up on a later day must tell the same story.
  const today = agencyDay(shiftInstant(record.createdAt, seniorityMs));
  const career = careerOf(today, years);

  async function join(email: string, details: typeof KARIM, on: Day): Promise<Person> {
    // Codes asked for at the same past moment would count against one limit, however late the retry.
    clock.set(begun ? now : instantAt(DEFAULT_TIME_ZONE, on, '12:00'));
    const client = await stage.signIn(email);
    await setMail(client, false);
    const body = { ...details, language: 'fr' } as const;
    return { ...client, profile: await client.call(accountRoutes.update, { body }) };
  }
  const karim = await join(LOGINS.worker, KARIM, shiftDay(career[0]!.from, -7));
  const body = { profileId: karim.profile.id, email: LOGINS.worker };
  await agency.call(agencyWorkerRoutes.link, { params: record, body });
  const camille = await join(LOGINS.candidate, CAMILLE, shiftDay(today, -20));

  const story = createStory(agency, today);
  const books = { assignments: [], statements: [], allowances: [], advances: [] };
  const nextCode = (): Promise<string> => stage.nextCode(LOGINS.worker);
  workerStory(story, { ...karim, record, books, nextCode }, career);
  candidateStory(story, camille);
  await story.play(clock);

  await jobsDone(ctx());
  for (const person of [karim, camille]) {
    const until = shiftInstant(ctx().now, -UNREAD_DAYS * DAY_MS);
    await person.call(notificationRoutes.markRead, { body: { until } });
    await setMail(person, true);
  }
}

function findWorker({ agency }: Stage, workerRef: string): Promise<Worker | null> {
  return orNull(agency.call(agencyWorkerRoutes.read, { params: { workerRef } }));
}

function setMail(person: Client, wanted: boolean): Promise<unknown> {
  const body = Object.fromEntries(TOPICS.map((topic) => [topic, wanted]));
  return person.call(notificationRoutes.setToggles, { body });
}
