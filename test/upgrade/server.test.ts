import { afterAll, describe, expect, test } from 'vitest';
import { agencyKeys } from '@server/identity/keys/tables';
import { sha256 } from '@server/platform/secrets/hash';
import { searchRoutes } from '@shared/hiring/search/routes';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { MINUTE_MS } from '@shared/time';
import { workerRoutes } from '@shared/work/workers/routes';
import { sendCall, type KeptCall } from '../../dev/kept';
import { everyRow } from '../support/rows';
import { FORMATS, releaseOf, upgradeFrom } from './kept';

/** The server fills these again by itself. */
const REBUILT_TABLES = /^search_/;
/** Replaced by `last_sent`. */
const REPLACED_COLUMNS = ['fingerprint'];

/** Answers, and parts of answers, that are worked out rather than stored. */
const COMPUTED_PATHS =
  /^\/v1\/(work|next-pay|declarations|earnings|cities|job-titles|notifications\/unread)\b/;
const COMPUTED_FIELDS = ['check', 'nextPay', 'clashes'];
/** These move once the waiting alert has gone out. */
const MOVED_FIELDS = ['lastSentAt', 'nextCursor'];

const without = (names: string[], value: unknown) =>
  JSON.parse(JSON.stringify(value, (name, inner) => (names.includes(name) ? undefined : inner)));

/** Matches whatever holds all of this: a record may have gained fields, and a list records. */
function holding(kept: unknown, name = ''): unknown {
  if (kept === null || typeof kept !== 'object') return kept;
  if (Array.isArray(kept)) {
    const each = kept.map((item) => holding(item));
    return name === 'items' ? expect.arrayContaining(each) : each;
  }
  return expect.objectContaining(
    Object.fromEntries(Object.entries(kept).map(([key, inner]) => [key, holding(inner, key)])),
  );
}

async function readWhole(url: string, call: KeptCall, query = '') {
  const answer = await (await sendCall(url, { ...call, path: call.path + query })).json();
  if (!answer.nextCursor || answer.items.length === 0) return answer;
  const rest = await readWhole(url, call, `?cursor=${answer.nextCursor}`);
  return { ...answer, items: [...answer.items, ...rest.items] };
}

describe.each(FORMATS)('started on stored format %s', async (format) => {
  const release = releaseOf(format);
  const { server, before, after } = await upgradeFrom(format);
  afterAll(server.stop);

  test.each(Object.keys(before).filter((table) => !REBUILT_TABLES.test(table)))(
    '%s keeps every row, with every value',
    (table) => {
      expect(before[table]).not.toEqual([]);
      expect(without([], after[table])).toEqual(
        holding(without(REPLACED_COLUMNS, before[table]), 'items'),
      );
    },
  );

  test('search finds an offer by its sector and its contract', async () => {
    const query = { q: 'soudeur', sector: ['industry'], contractType: ['CDD'] };
    expect(await server.stranger.call(searchRoutes.offers, { query })).toMatchObject({
      total: 1,
      items: [{ title: 'Soudeuse TIG' }],
    });
  });

  test.each(
    release.reads.filter(({ path }) => !COMPUTED_PATHS.test(path)).map((call) => [call.path, call]),
  )('GET %s still says all that it said', async (path, call) => {
    const kept = without(
      [...MOVED_FIELDS, ...(path.startsWith('/v1') ? COMPUTED_FIELDS : [])],
      call.answer,
    );
    expect(await readWhole(server.url, call)).toEqual(holding(kept));
  });

  test.each(release.downloads)('$path has the same bytes', async (call) => {
    const response = await sendCall(server.url, call);
    expect(sha256(Buffer.from(await response.arrayBuffer()))).toBe(call.sha256);
  });

  test('the mail and the alert that were waiting go out', async () => {
    const { signingIn: email, worker } = release;
    const body = { email, code: await server.nextCode(email) };
    expect(await server.stranger.call(accountRoutes.signIn, { body })).toMatchObject({
      profile: { email },
    });
    expect((await server.nextMail(worker.email)).text).toContain('Ébéniste');
  });

  test('a link code that was given out works for as long as its key does', async () => {
    const user = await server.signUp({ firstName: 'Awa', lastName: 'Diallo' });
    const link = () => user.call(workerRoutes.link, { body: { code: release.linkCode } });
    await server.db.update(agencyKeys).set({ revokedAt: server.ctx().now });
    await expect(link()).rejects.toMatchObject({ code: 'link_code_wrong' });
    await server.db.update(agencyKeys).set({ revokedAt: null });
    expect((await link()).workerRef).toBe('unlinked');
  });

  test('the agency sends everything again: no row changes, and so nobody is told', async () => {
    await server.settle();
    const rows = await everyRow(server.db);
    server.clock.advance(MINUTE_MS);
    for (const call of release.puts) {
      expect.soft((await sendCall(server.url, call)).status, call.path).toBe(200);
    }
    expect(await everyRow(server.db)).toEqual(rows);
  });
});
