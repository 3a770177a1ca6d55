import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Owner } from '../../dev/fixtures/owner';
import { probeFor, READS, rightfulCaller } from '../../dev/fixtures/probes';
import { sendCall, type KeptRelease } from '../../dev/kept';

/** What each route that answers in JSON says of the owner's records. */
export async function readEverything(owner: Owner): Promise<KeptRelease['reads']> {
  const reads: KeptRelease['reads'] = [];
  for (const route of READS.filter(({ output }) => output)) {
    const { fetch, bearer } = rightfulCaller(route, owner);
    const response = await fetch(route, await probeFor(route, owner));
    const path = response.url.slice(owner.server.url.length);
    if (response.ok) reads.push({ method: 'GET', path, bearer, answer: await response.json() });
  }
  return reads;
}

export async function downloadEverything({
  server,
  bearer,
}: Owner): Promise<KeptRelease['downloads']> {
  const { rows } = await server.db.execute(sql`select storage_key, purpose from files`);
  return Promise.all(
    rows.map(async ({ storage_key: key, purpose }) => {
      const call =
        purpose === 'agency'
          ? { method: 'GET', path: `/agency/v1/files/${key}`, bearer: server.agency.bearer }
          : { method: 'GET', path: `/v1/files/${key}`, bearer };
      const bytes = Buffer.from(await (await sendCall(server.url, call)).arrayBuffer());
      return { ...call, sha256: createHash('sha256').update(bytes).digest('hex') };
    }),
  );
}
