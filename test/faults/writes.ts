import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { files } from '@server/identity/files/tables';
import { fileRoutes } from '@shared/identity/files/routes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { createClient } from '../../dev/client';
import { putContract, signingCode } from '../../dev/fixtures/contracts';
import { makePdf } from '../../dev/fixtures/files';
import { eventsAbout } from '../../dev/fixtures/workers';
import { until } from '../../dev/until';
import type { Deployment } from '../support/deployment';

/**
 * An upload, a signature and an advance request, each by its own worker. `send` is what the app
 * does, retries included, and `times` says how often the write has taken effect, in full.
 */
export async function threeWrites(server: Deployment) {
  const [uploader, signer, asker] = await Promise.all([1, 2, 3].map(() => server.signUpWorker()));
  const file = { name: 'CV.pdf', content: await makePdf() };
  const contract = await putContract(server, signer.workerRef);
  const code = await signingCode(server, signer, contract.id);

  function sender({ token }, route, input) {
    const headers = { 'idempotency-key': randomUUID() };
    return ({ url = server.url, signal = undefined } = {}) =>
      createClient(url, token).call(route, { ...input, headers, signal });
  }
  const download = async (user, storageKey) =>
    Buffer.from(
      await (await user.fetch(fileRoutes.download, { params: { storageKey } })).arrayBuffer(),
    );
  const events = async ({ workerRef }, type) =>
    (await eventsAbout(server, workerRef)).filter((one) => one === type).length;

  const upload = {
    send: sender(uploader, fileRoutes.upload, { query: { purpose: 'cv' }, file }),
    async times() {
      const own = await server.db
        .select()
        .from(files)
        .where(eq(files.profileId, uploader.profile.id));
      for (const { storageKey } of own) {
        expect(await download(uploader, storageKey)).toEqual(file.content);
      }
      return own.length;
    },
  };
  const signature = {
    send: sender(signer, contractRoutes.sign, { params: contract, body: { code } }),
    async times() {
      const count = await events(signer, 'contract.signed');
      const { status } = await signer.call(contractRoutes.read, { params: contract });
      const { items } = await signer.call(vaultRoutes.list);
      expect([status, items.length]).toEqual([count ? 'signed' : 'toSign', 2 * count]);
      for (const { fileKey } of items) {
        expect(String(await download(signer, fileKey))).toMatch(/^%PDF/);
      }
      return count;
    },
  };
  const advance = {
    send: sender(asker, advanceRoutes.request, { body: { amountCents: 5000 } }),
    async times() {
      const count = await events(asker, 'advance.requested');
      expect((await asker.call(advanceRoutes.list)).items).toHaveLength(count);
      return count;
    },
  };

  const writes = [upload, signature, advance];
  return {
    /** Gives each answer, or else its status, or `'cut'` where none came. */
    send: (options?) =>
      Promise.all(writes.map(({ send }) => send(options).catch(({ status }) => status ?? 'cut'))),
    times: () => Promise.all(writes.map(({ times }) => times())),
  };
}

/** Takes a lock, to catch the server at a known point. */
export async function block(server: Deployment, statement: string) {
  const client = await server.db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; ${statement}`);
  return {
    caught: (count: number) =>
      until(`${count} statements to wait for the lock`, async () => {
        // An hourly sweep may be waiting too, and a write gives up its first, short wait.
        const { rowCount } = await server.db.execute(
          sql`select from pg_stat_activity where ${client.processID} = any(pg_blocking_pids(pid))
            and datname = current_database() and query not like 'delete%'
            and query_start < now() - interval '500 ms'`,
        );
        return rowCount >= count;
      }),
    release: () => client.query('rollback'),
  };
}

/** Storing its answer is the last thing that a write does before it commits. */
export const blockCommits = (server: Deployment) =>
  block(server, 'lock table stored_answers in share mode');
