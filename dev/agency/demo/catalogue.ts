import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { offerImport } from '@server/hiring/postings/importOffers';
import { importFile } from '@server/platform/imports';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { agencyDay } from '@shared/time';
import { orNull } from '../../client';
import { writeOffersCsv } from '../../offers/file';
import { generateOffers } from '../../offers/generate';
import type { RunTools } from '../payrollRuns/run';

const DEMO_OFFERS = 5000;

/** Always the same offers, dated anew once a day so that some are always today's. */
export async function publishCatalogue({ agency, ctx }: RunTools): Promise<void> {
  const { now } = ctx();
  const offers = [...generateOffers({ count: DEMO_OFFERS, now })];
  const last = await orNull(agency.call(agencyOfferRoutes.read, { params: offers.at(-1)! }));
  if (last && agencyDay(last.updatedAt) === agencyDay(now)) return;

  const folder = await mkdtemp(join(tmpdir(), 'jalon-offers-'));
  const file = join(folder, 'offers.csv');
  try {
    await writeOffersCsv(file, offers);
    await importFile(ctx(), offerImport, file, { options: { source: 'demo' } });
  } finally {
    await rm(folder, { recursive: true });
  }
}
