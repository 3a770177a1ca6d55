import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { newEmail } from '../../../../dev/fixtures/people';
import { prepareSite } from '../../../../dev/site';
import { realAdapters } from '../../adapters';
import { openServices } from '../../services';
import { readSettings } from '../config/settings';
import { contextOf } from '../context';
import { databaseOn } from '../db/client';
import { noticeMailJob, queueMail } from '../mail/outbox';
import { startWorkers } from './workers';

test('a job that is being fetched as the server stops is run, and recorded as done', async () => {
  const site = await prepareSite();
  onTestFinished(site.remove);
  const services = await openServices(realAdapters(readSettings(site.env)));
  const client = new pg.Client(site.env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());

  await client.query('begin; lock table pgboss.job in exclusive mode');
  const mail = { to: newEmail(), subject: 'Last one', text: '' };
  await queueMail({ ...contextOf(services), db: databaseOn(client) }, mail);
  const closing = startWorkers(services, [noticeMailJob]).stopAll().then(services.close);
  // Time enough for a stop that overlooks the fetch to close the pool.
  await setTimeout(200);
  await client.query('commit');
  await closing;

  expect(site.inbox.mails).toMatchObject([{ subject: 'Last one' }]);
  const jobs = await client.query('select state from pgboss.job where name = $1', [
    noticeMailJob.name,
  ]);
  expect(jobs.rows).toEqual([{ state: 'completed' }]);
});
