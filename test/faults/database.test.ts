import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createLog } from '@server/platform/config/log';
import { readSettings } from '@server/platform/config/settings';
import { openPatientPool } from '@server/platform/db/pools';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { createClient } from '../../dev/client';
import { newEmail } from '../../dev/fixtures/people';
import { putProposal } from '../../dev/fixtures/workers';
import { startLocalServer } from '../../dev/server';
import { startTestServer } from '../../dev/testServer';
import { until } from '../../dev/until';
import { race } from '../support/race';
import { startRelay } from '../support/relay';
import { openStream } from './streams';
import { block } from './writes';

const server = await startTestServer();
afterAll(server.stop);

const HASTY = { ...server.env, DATABASE_TIMEOUT_SECONDS: '2', LOG_LEVEL: 'silent' };
const lockOf = ({ workerRef }) =>
  `select from workers where worker_ref = '${workerRef}' for update`;
const askAdvance = (client) => client.call(advanceRoutes.request, { body: { amountCents: 5000 } });

/** A second instance with short limits, which reaches the database through a relay. */
async function startHasty() {
  const relay = await startRelay(server.env.DATABASE_URL, 5432);
  const { http, url } = await startLocalServer({ ...HASTY, DATABASE_URL: relay.url }, {});
  onTestFinished(() => http.close().then(relay.takeAway));
  return { url, relay, close: () => http.close() };
}

test('however many requests wait for one worker’s row, everyone else is served', async () => {
  const [held, other] = await Promise.all([server.signUpWorker(), server.signUpWorker()]);
  const pausedImport = await block(server, lockOf(held));
  const waiting = race(30, () => askAdvance(held));
  await pausedImport.caught(1);

  await askAdvance(other);
  await held.call(advanceRoutes.list);
  await server.signUp();

  await pausedImport.release();
  expect(await waiting).toMatchObject({ ok: 1 });
  expect(await waiting).not.toHaveProperty('server_busy');
});

test('a write that waits too long for a row is told to try again', async () => {
  const [{ url }, worker] = await Promise.all([startHasty(), server.signUpWorker()]);
  await block(server, lockOf(worker));
  await expect(askAdvance(createClient(url, worker.token))).rejects.toMatchObject({
    status: 503,
    code: 'server_busy',
  });
});

test('a command that is paused in a transaction loses its locks', async () => {
  const worker = await server.signUpWorker();
  const pool = openPatientPool(readSettings(HASTY), createLog('silent'));
  const command = await pool.connect();
  onTestFinished(() => (command.release(true), pool.end()));
  await command.query(`begin; ${lockOf(worker)}`);
  await expect(askAdvance(worker)).resolves.toMatchObject({ status: 'requested' });
});

test('when open connections go silent, requests end, and then everything works again', async () => {
  const [{ url, relay }, worker] = await Promise.all([startHasty(), server.signUpWorker()]);
  const client = createClient(url, worker.token);
  const stream = await openStream(worker, url);
  await server.workers.stopAll();

  const reconnect = relay.stall();
  relay.silence();
  expect(await race(20, () => client.call(accountRoutes.read))).toEqual({ server_busy: 20 });
  expect((await fetch(`${url}/health`)).status).toBe(503);
  reconnect();

  expect(await stream.ends()).toBe(true);
  await until('a write to succeed', () => askAdvance(client).catch(() => null));
  const reopened = await openStream(worker, url);
  await putProposal(server, worker.workerRef);
  expect(await reopened.next()).toBe('changed');

  const email = newEmail();
  await createClient(url).call(accountRoutes.requestCode, { body: { email } });
  expect(await server.nextCode(email)).toMatch(/^\d{6}$/);
});

test('a server whose connections have gone silent still stops', async () => {
  const { relay, close } = await startHasty();
  relay.silence();
  await expect(close()).resolves.toBeUndefined();
});
