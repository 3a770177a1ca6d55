import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { cvBuilderRoutes } from '@shared/hiring/cvBuilder/builder';
import { searchRoutes } from '@shared/hiring/search/routes';
import { fileRoutes } from '@shared/identity/files/routes';
import { MIMES } from '@shared/platform/files/file';
import { HEIC } from '../../dev/fixtures/heic';
import { LOGINS, signInByMail } from '../../dev/logins';
import { writeOffersCsv } from '../../dev/offers/file';
import { generateOffers } from '../../dev/offers/generate';
import { withServerIn, type BuiltServer } from '../builtServer';
import { run } from './run';
import { checkSourceMapOf } from './sources';

/** All that a host needs. */
const SHIPPED = ['dist', 'package.json', 'package-lock.json'];
const OFFERS = 200;

/** Builds the server, installs it in `host` with no source and no dev dependency, and uses it. */
export async function checkServer(clone: string, host: string): Promise<void> {
  run(clone, ['npm', 'run', 'build']);
  for (const name of SHIPPED) await cp(join(clone, name), join(host, name), { recursive: true });
  const code = (await readdir(join(host, 'dist'))).filter((name) => name.endsWith('.js'));
  await checkSourceMapOf(...code.map((name) => join(host, 'dist', name)));

  run(host, ['npm', 'ci', '--omit=dev']);
  for (const name of ['tsx', 'react-native']) {
    assert(!existsSync(join(host, 'node_modules', name)), `The server installs ${name}.`);
  }
  await withServerIn(host, exercise);
  console.log('The server imports, signs in, searches, writes a PDF and converts a HEIC.');
}

/** Each step needs something that is read from the disk at run time, which a build can leave out. */
async function exercise({ url, folder, inbox, agency }: BuiltServer): Promise<void> {
  const catalogue = join(folder, 'offers.csv');
  await writeOffersCsv(catalogue, generateOffers({ count: OFFERS, now: new Date().toISOString() }));
  const report = await agency('offers', 'import', catalogue, '--json');
  assert.equal(JSON.parse(report.trim().split('\n').at(-1)!).created, OFFERS);

  const email = LOGINS.candidate;
  const user = await signInByMail(url, inbox, email);
  const { items } = await user.call(searchRoutes.offers, { query: { q: 'cariste' } });
  assert.match(items[0]?.title ?? '', /cariste/i);

  const body = { name: 'Camille Nguyễn', email, headline: 'Cariste' };
  assert.equal((await user.call(cvBuilderRoutes.build, { body })).mime, MIMES.pdf);

  const file = { name: 'carte.heic', content: HEIC };
  const photo = await user.call(fileRoutes.upload, { query: { purpose: 'document' }, file });
  assert.equal(photo.mime, MIMES.jpg);
}
