import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { publishOffer } from '../../dev/fixtures/offers';
import { newOwner, WORKER } from '../../dev/fixtures/owner';
import { newEmail } from '../../dev/fixtures/people';
import { sendCall, type KeptRelease } from '../../dev/kept';
import { startTestServer } from '../../dev/testServer';
import { downloadEverything, readEverything } from './answers';
import { phoneStorageOf } from './phone';
import { makeRecords, notePuts } from './records';

// Keeps what this commit stores, for the upgrade tests of every later one.

const [format] = process.argv.slice(2);
if (!format) throw new Error('Give the number of the stored format: npm run keep-release -- 2');
const folder = `test/upgrade/formats/${format}`;

const server = await startTestServer();
try {
  const puts = notePuts(server);
  const owner = await newOwner(server);
  await makeRecords(owner, puts);

  const {
    url,
    agency: { bearer },
  } = server;
  const path = '/agency/v1/workers/unlinked';
  await sendCall(url, { method: 'PUT', path, bearer, body: WORKER });
  const link = await sendCall(url, { method: 'POST', path: `${path}/link-codes`, bearer });
  const phone = await phoneStorageOf(owner);
  await server.settle();

  // The server is stopped with a mail to send, and an offer that an alert has yet to find.
  await server.workers.stopAll();
  const signingIn = newEmail();
  await sendCall(url, {
    method: 'POST',
    path: '/v1/auth/codes',
    bearer: undefined,
    body: { email: signingIn },
  });
  await publishOffer(server, { title: 'Ébéniste' });

  const release: KeptRelease = {
    dataKey: server.env.DATA_KEY!,
    worker: { email: owner.email, token: owner.token },
    puts,
    reads: await readEverything(owner),
    downloads: await downloadEverything(owner),
    linkCode: ((await link.json()) as { code: string }).code,
    signingIn,
    at: server.ctx().now,
  };
  const dump = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', server.env.DATABASE_URL!],
    { encoding: 'utf8', maxBuffer: Infinity },
  );

  await mkdir(folder, { recursive: true });
  // Lines that start with a backslash are for psql, which the tests do without.
  await writeFile(join(folder, 'database.sql.gz'), gzipSync(dump.replace(/^\\.*$/gm, '')), {
    flag: 'wx',
  });
  await cp(server.env.FILES_DIR!, join(folder, 'files'), { recursive: true });
  await writeFile(join(folder, 'release.json'), JSON.stringify(release, null, 1));
  await writeFile(join(folder, 'phone.json'), JSON.stringify(phone, null, 1));
} finally {
  await server.stop();
}
