import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importOffers } from '@server/offers/import/importOffers';
import { agencyOfferRoutes } from '@shared/offers/routes';
import { writeOffersCsv } from '../offers/file';
import { generateOffers } from '../offers/generate';
import type { Desk, DeskTools } from './desk';

const DEMO_OFFERS = 5000;

function publishWelder({ agency, ctx }: DeskTools): Promise<unknown> {
  const { now } = ctx();
  const [offer] = generateOffers({ count: 1, now, seed: randomInt(2, 1_000_000) });
  return agency.call(agencyOfferRoutes.put, {
    params: offer!,
    body: { ...offer!, publishedAt: now },
  });
}

export const offersDesk: Desk = {
  title: 'Offers',

  // The same offers at every start, dated anew so that some are always today's.
  async seed({ ctx }) {
    const folder = await mkdtemp(join(tmpdir(), 'jalon-offers-'));
    const file = join(folder, 'offers.csv');
    try {
      await writeOffersCsv(file, generateOffers({ count: DEMO_OFFERS, now: ctx().now }));
      await importOffers(ctx(), file, { source: 'demo' });
    } finally {
      await rm(folder, { recursive: true });
    }
  },

  rows: async (tools) => [
    {
      id: 'welder',
      label: 'A new welder’s job around Lyon',
      actions: { Publish: () => publishWelder(tools) },
    },
  ],
};
