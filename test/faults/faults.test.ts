import { rename, rm, writeFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { announceJob } from '@server/hiring/alerts/announcing';
import { alertFinds } from '@server/hiring/alerts/tables';
import { transact } from '@server/platform/context';
import { enqueue } from '@server/platform/jobs/job';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { DAY_MS, shiftInstant } from '@shared/time';
import { createClient } from '../../dev/client';
import { addAlert } from '../../dev/fixtures/alerts';
import { dropFiles, newColleague } from '../../dev/fixtures/desk';
import { blankImage, uploadFile } from '../../dev/fixtures/files';
import { HEIC } from '../../dev/fixtures/heic';
import { publishOffer } from '../../dev/fixtures/offers';
import { newEmail } from '../../dev/fixtures/people';
import { inboxTitles, putProposal } from '../../dev/fixtures/workers';
import { startDeployment } from '../support/deployment';
import { race } from '../support/race';
import { openStream } from './streams';
import { block, blockCommits, threeWrites } from './writes';

const server = await startDeployment();
afterAll(server.stop);
afterEach(() => expect(server.secretsInLog('Durand')).toEqual([]));

const ANSWERED = Array(3).fill(expect.any(Object));
const ACTIVE_MAIL = `from pgboss.job where state = 'active' and name in ('send-mail', 'mail-notification')`;

const activeMail = async () => (await server.db.execute(`select ${ACTIVE_MAIL}`)).rowCount;
const mailsTo = (email: string) => server.mails.filter(({ to }) => to === email).length;
const askForCode = (email: string, url = server.url) =>
  createClient(url).call(accountRoutes.requestCode, { body: { email } });

const dropConnections = () =>
  server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name like 'jalon%'`);

const expectHealth = () =>
  expect.poll(async () => (await fetch(`${server.url}/health`)).status).toBe(200);

test('killed in mid-work, it keeps what it acknowledged, and finishes the rest once', async () => {
  const [done, cut] = await Promise.all([threeWrites(server), threeWrites(server)]);
  await server.settle();
  const resumeMail = server.smtp.stall();
  const email = newEmail();
  await askForCode(email);
  await expect.poll(activeMail).toBe(1);

  const answers = await done.send();
  const commits = await blockCommits(server);
  const sending = cut.send();
  await commits.caught(3);
  await server.kill();
  expect(await sending).toEqual(['cut', 'cut', 'cut']);

  await commits.release();
  resumeMail();
  // Spares the test the wait after which a job's try is given up.
  await server.db.execute(sql`
    update pgboss.job set started_on = started_on - expire_in where state = 'active'`);
  await server.restart();

  expect(await done.times()).toEqual([1, 1, 1]);
  expect(await cut.times()).toEqual([0, 0, 0]);
  expect(await done.send()).toEqual(answers);
  expect(await cut.send()).toEqual(ANSWERED);
  expect([...(await done.times()), ...(await cut.times())]).toEqual([1, 1, 1, 1, 1, 1]);

  const body = { email, code: await server.nextCode(email) };
  await server.stranger.call(accountRoutes.signIn, { body });
  expect(mailsTo(email)).toBe(1);
}, 180_000);

test('a write whose answer is lost takes effect once, however often it is retried', async () => {
  const writes = await threeWrites(server);
  const commits = await blockCommits(server);
  const controller = new AbortController();
  const sending = writes.send(controller);
  await commits.caught(3);
  controller.abort();
  expect(await sending).toEqual(['cut', 'cut', 'cut']);

  const retrying = writes.send();
  await commits.release();
  expect(await retrying).toEqual(ANSWERED);
  expect(await writes.send()).toEqual(await retrying);
  expect(await writes.times()).toEqual([1, 1, 1]);
});

test('dropped database connections undo the writes under way, then all works again', async () => {
  const [writes, worker] = await Promise.all([threeWrites(server), server.signUpWorker()]);
  const stream = await openStream(worker, server.url);
  const commits = await blockCommits(server);
  const sending = writes.send();
  await commits.caught(3);
  await dropConnections();
  expect(await sending).toEqual([500, 500, 500]);
  await commits.release();

  // The stream may have missed a signal, so the phone is made to reconnect.
  expect(await stream.ends()).toBe(true);
  await expectHealth();
  expect(await writes.times()).toEqual([0, 0, 0]);
  expect(await writes.send()).toEqual(ANSWERED);
  expect(await writes.times()).toEqual([1, 1, 1]);

  const reopened = await openStream(worker, server.url);
  await putProposal(server, worker.workerRef);
  expect(await reopened.next()).toBe('changed');
  expect(server.log()).toMatch(/"code":"57P01".*"route":"\/v1\/advances"/);
});

test('a connection dropped just as a mail is marked as sent does not send it again', async () => {
  const { workerRef, email } = await server.signUpWorker();
  await server.settle();
  const resumeMail = server.smtp.stall();
  await putProposal(server, workerRef);
  await expect.poll(activeMail).toBe(1);
  const marking = await block(server, `select ${ACTIVE_MAIL} for update`);
  resumeMail();
  await marking.caught(1);
  await dropConnections();
  await marking.release();

  await server.settle();
  await expectHealth();
  expect(mailsTo(email), 'the sign-in code and the proposal').toBe(2);
});

test('while the mail server is away writes succeed, and their mail leaves on its return', async () => {
  const worker = await server.signUpWorker();
  const email = newEmail();
  server.smtp.takeAway();
  await askForCode(email);
  await putProposal(server, worker.workerRef);
  for (const job of ['send-mail', 'mail-notification']) {
    await expect.poll(server.log).toMatch(new RegExp(`"syscall":"connect".*"job":"${job}"`));
  }
  expect(await inboxTitles(worker)).toHaveLength(1);

  await server.smtp.bringBack();
  await Promise.all([server.nextCode(email), server.nextMail(worker.email)]);
  await server.settle();
  expect([mailsTo(email), mailsTo(worker.email)]).toEqual([1, 2]);
});

test('a file that cannot be written fails its write whole, and spends no code', async () => {
  const writes = await threeWrites(server);
  const folder = server.env.FILES_DIR;
  await rename(folder, `${folder}-away`);
  await writeFile(folder, '');
  const answers = await writes.send();
  await rm(folder);
  await rename(`${folder}-away`, folder);

  expect(answers).toEqual([500, 500, expect.any(Object)]);
  expect(await writes.times()).toEqual([0, 0, 1]);
  expect(await writes.send()).toEqual(ANSWERED);
  expect(await writes.times()).toEqual([1, 1, 1]);
  expect(server.log()).toMatch(/"code":"ENOTDIR".*"route":"\/v1\/files"/);
});

test('a row that the database turns down is logged by its constraint, without its values', async () => {
  const user = await server.signUp();
  await server.db.execute(sql`alter table profiles add constraint broken check (lat < 45)`);
  const body = { city: 'Lyon', lat: 45.7578, lng: 4.832 };
  await expect(user.call(accountRoutes.update, { body })).rejects.toMatchObject({
    code: 'server_error',
  });
  await expect.poll(server.log).toMatch(/"constraint":"broken".*"route":"\/v1\/me"/);
  expect(server.secretsInLog(body.lat, body.city, user.profile.id)).toEqual([]);
});

test('a photo or a PDF that cannot be opened fails its own upload, and no other', async () => {
  const user = await server.signUp();
  const photo = await blankImage(600, 400).jpeg().toBuffer();
  for (const broken of [photo.subarray(0, -500), Buffer.from('%PDF-1.7\n%%EOF')]) {
    await expect(uploadFile(user, 'document', broken)).rejects.toMatchObject({
      code: 'file_damaged',
    });
  }
  for (const whole of [photo, HEIC]) {
    expect(await uploadFile(user, 'document', whole)).toMatchObject({ mime: 'image/jpeg' });
  }
});

describe('with a second instance', () => {
  let twin;
  beforeAll(async () => void (twin = await server.startInstance()), 180_000);

  test('a change made through one reaches a stream on the other', async () => {
    const worker = await server.signUpWorker();
    const stream = await openStream(worker, twin.url);
    await putProposal(server, worker.workerRef);
    expect(await stream.next()).toBe('changed');
    await worker.call(accountRoutes.signOut);
    expect(await stream.ends()).toBe(true);
  });

  test('a write sent to both takes effect once', async () => {
    const writes = await threeWrites(server);
    const [here, there] = await Promise.all([writes.send(), writes.send(twin)]);
    expect(here).toEqual(there);
    expect(await writes.times()).toEqual([1, 1, 1]);
  });

  test('they share one limit', async () => {
    const email = newEmail();
    const ask = (index) => askForCode(email, index % 2 ? server.url : twin.url);
    expect(await race(12, ask)).toEqual({ ok: 5, too_many_requests: 7 });
  });

  test('a daily alert goes once', async () => {
    const hoursWest = new Date().getUTCHours() - 12;
    const whereItIsNoon = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
    const user = await server.signUp({ timeZone: whereItIsNoon });
    await addAlert(user, { frequency: 'daily' });
    await publishOffer(server);
    await expect.poll(() => server.db.$count(alertFinds)).toBe(1);

    await transact(server.ctx(), async (ctx) => {
      const yesterday = shiftInstant(ctx.now, -DAY_MS);
      await ctx.db.update(alertFinds).set({ foundAt: yesterday, dueAt: yesterday });
      for (let count = 0; count < 16; count += 1) await enqueue(ctx, announceJob, {});
    });
    await server.settle();
    expect(await inboxTitles(user)).toEqual(['1 new offer for “Soudure”']);
    expect(mailsTo(user.email), 'the sign-in code and the alert').toBe(2);
  });

  test('asked to stop, one ends its streams, answers the requests under way, and exits', async () => {
    const [writes, user] = await Promise.all([threeWrites(server), server.signUp()]);
    const stream = await openStream(user, twin.url);
    const commits = await blockCommits(server);
    const sending = writes.send(twin);
    await commits.caught(3);

    const exitCode = twin.kill('SIGTERM');
    expect(await stream.ends()).toBe(true);
    await commits.release();
    expect(await sending).toEqual(ANSWERED);
    expect(await exitCode).toBe(0);
    expect(await writes.times()).toEqual([1, 1, 1]);
  });
});

test('the built server reads a file dropped on the desk in a process apart', async () => {
  const payroll = await newColleague(server, 'payroll');
  const list = new File(['Matricule;Prénom;Nom\nD1;Léa;Roux'], 'liste.csv');
  const tried = await dropFiles(server, payroll, [list]);
  expect(tried.text()).toMatch(/what this file would do New ?1/);
  expect(server.log()).not.toContain('an import failed');
}, 120_000);
