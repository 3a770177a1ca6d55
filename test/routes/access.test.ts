import { subscribe } from 'node:diagnostics_channel';
import { expect, test } from 'vitest';
import { DESK_ROUTES } from '@server/desk/routes';
import { files } from '@server/identity/files/tables';
import type { Route } from '@shared/api/route';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import { fileRoutes } from '@shared/identity/files/routes';
import { linkRoutes } from '@shared/identity/notifications/linkRoutes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { signContract } from '../../dev/fixtures/contracts';
import { fieldsOf } from '../../dev/fixtures/fields';
import { newAccount, newOwner, newWorker, type Owner } from '../../dev/fixtures/owner';
import {
  callRightly,
  nameOf,
  probeFor,
  READS,
  rightfulCaller,
  ROUTES,
} from '../../dev/fixtures/probes';
import { answerOf } from '../../dev/fixtures/replies';
import { everyRow } from '../support/rows';
import { serverForSuite } from '../support/suite';

const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const served: string[] = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', (route) => served.push(nameOf(route))),
);
const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const { agency, stranger } = server;

/** The unlinked candidate used to hold the very worker record that is now the owner's. */
async function newCast() {
  const [user, unlinked, worker] = await Promise.all([
    newAccount(server),
    newWorker(server),
    newOwner(server),
  ]);
  await agency.call(agencyWorkerRoutes.unlink, { params: unlinked });
  return { owner: await newOwner(server, unlinked.workerRef), others: { user, unlinked, worker } };
}

const furnished = await newCast();
await furnished.owner.furnish();

async function rowsAbout(...owners: Owner[]) {
  const names = owners.flatMap(({ profile, workerRef }) => [profile.id, workerRef]);
  return everyRow(server.db, names.join('|'));
}

/** Null where the route is open to that caller, who then acts on their own account. */
function refusalDue({ access }: Route, who: string, namesOwner: boolean) {
  if (access === 'public') return null;
  if (access === 'agency' || who === 'stranger' || who === 'agency') return 401;
  if (access === 'worker' && who !== 'worker') return 403;
  return namesOwner ? 404 : null;
}

test('the server serves every declared route, and no other', () => {
  const modules = import.meta.glob(['../../src/shared/**/*.ts', '!**/*.test.ts'], { eager: true });
  const declared = Object.values(modules)
    .flatMap(Object.values)
    .flatMap((value) => (value?.constructor === Object ? [value, ...Object.values(value)] : []))
    .filter((value) => value?.method && value.path)
    .map(nameOf);
  expect(ROUTES.map(nameOf).sort()).toEqual(declared.sort());
  // The last is the browser preview's, which the release does not have.
  const extras = ['GET /health', 'GET /openapi.json', 'OPTIONS *'];
  expect(served.sort()).toEqual([...declared, ...DESK_ROUTES.map(nameOf), ...extras].sort());
});

test('only these routes are public, and only the agency’s take its key', () => {
  const at = (access) => ROUTES.filter((route) => route.access === access);
  expect(at('agency')).toEqual(ROUTES.filter(({ path }) => path.startsWith('/agency/')));
  expect(at('public').map(nameOf).sort()).toEqual([
    'GET /delete-account',
    'GET /keep-address/:profileId/:signature',
    'GET /legal',
    'GET /offers/:id',
    'GET /open',
    'GET /privacy',
    'GET /unsubscribe/:profileId/:topic/:signature',
    'GET /v1/cities',
    'GET /v1/job-titles',
    'GET /v1/nearest-city',
    'GET /v1/offer-spots',
    'GET /v1/offers',
    'GET /v1/offers/:id',
    'GET /v1/offers/:id/similar',
    'GET /v1/server-settings',
    'GET /v1/trades',
    'POST /keep-address/:profileId/:signature',
    'POST /unsubscribe/:profileId/:topic/:signature',
    'POST /v1/auth/codes',
    'POST /v1/auth/tokens',
  ]);
});

test('all that others can read, totals and archives too, stays the same as the owner gets records', async () => {
  const { owner, others } = await newCast();
  const reads = READS.filter(({ access }) => access === 'account' || access === 'worker');
  async function readAll() {
    const answers = {};
    for (const route of reads) {
      const input = await probeFor(route, furnished.owner);
      const calls = Object.values(others).map((other) => answerOf(other.fetch(route, input)));
      answers[nameOf(route)] = await Promise.all(calls);
    }
    return answers;
  }
  await others.worker.furnish();
  const before = await readAll();
  await owner.furnish();
  expect(await readAll()).toEqual(before);
});

test('the agency sees nothing of a diary, an alert, a saved offer or an unsubscription', async () => {
  const owner = await newOwner(server);
  const reads = READS.filter(({ access }) => access === 'agency');
  for (const route of reads) await probeFor(route, owner);
  const readAll = () => Promise.all(reads.map((route) => callRightly(route, owner)));
  const before = await readAll();
  await owner.furnish(['diary', 'alerts', 'saved-offers']);
  await callRightly(linkRoutes.unsubscribe, owner);
  expect(await readAll()).toEqual(before);
});

test('a file of any kind opens for its owner, and for the agency only if it was sent there', async () => {
  const { owner, others } = await newCast();
  await owner.furnish();
  await signContract(server, owner, (await owner.record('contracts')).id);
  const unsent = await owner.record('cvs');
  const owned = (await server.db.select().from(files)).filter(
    ({ profileId, workerRef }) => profileId === owner.profile.id || workerRef === owner.workerRef,
  );
  expect(owned).toHaveLength(9);

  for (const params of owned) {
    const statusFor = async (caller, route = fileRoutes.download) =>
      (await answerOf(caller.fetch(route, { params }))).status;
    expect(await statusFor(owner)).toBe(200);
    for (const other of Object.values(others)) expect(await statusFor(other)).toBe(404);
    const sent = params.storageKey !== unsent.storageKey;
    expect(await statusFor(agency, agencyFileRoutes.download)).toBe(sent ? 200 : 404);
  }
});

test.each(ROUTES.map((route) => [nameOf(route), route]))(
  '%s shows others nothing of the owner’s, and lets them change nothing',
  async (_name, route) => {
    // A write uses records and accounts up, so it gets its own.
    const { owner, others } = route.method === 'GET' ? furnished : await newCast();
    const input = await probeFor(route, owner);
    const idFields = fieldsOf(route.body).filter(({ format }) => format === 'uuid');
    for (const { path } of idFields) expect(input.body).toHaveProperty(path);

    await server.settle();
    const before = await rowsAbout(owner, furnished.owner);
    const ids = before.join().match(IDS);
    const secrets = [owner.email, ...ids.filter((id) => id !== others.unlinked.profile.id)];
    const secretsIn = (text: string) => secrets.filter((secret) => text.includes(secret));
    const namesOwner = secretsIn(JSON.stringify([input.params, input.body])).length > 0;

    // They know every id, but not what only the owner's mailbox holds.
    const theirs = {
      ...input,
      params: { ...input.params, signature: 'forged' },
      // A CV's address is only text, which its writer is given back.
      body:
        input.body?.email && route !== cvBuilderRoutes.build
          ? { ...input.body, email: owner.email }
          : input.body,
    };
    const callers = { stranger, ...others, ...(route.access !== 'agency' && { agency }) };
    for (const [who, caller] of Object.entries(callers)) {
      const { status, text } = await answerOf(caller.fetch(route, theirs));
      expect(status, who).toBe(refusalDue(route, who, namesOwner) ?? Math.min(status, 499));
      expect(secretsIn(text), who).toEqual([]);
    }

    if (input.params.workerRef) {
      if (input.body?.assignmentRef) await others.worker.record('assignments');
      const params = { ...input.params, workerRef: others.worker.workerRef };
      const { status, text } = await answerOf(agency.fetch(route, { ...input, params }));
      expect(namesOwner ? [404, 409] : [200, 204, 404], 'under another worker').toContain(status);
      expect(secretsIn(text), 'under another worker').toEqual([]);
    }
    expect(await rowsAbout(owner, furnished.owner)).toEqual(before);

    const answering = rightfulCaller(route, owner).fetch(route, input);
    const { status, text } = await answerOf(answering);
    expect(status, text).toBeLessThan(300);
    if (route.access !== 'public') {
      expect((await answering).headers.get('cache-control')).toBe('no-store');
    }
  },
);
