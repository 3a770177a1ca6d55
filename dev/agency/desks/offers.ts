import { randomInt } from 'node:crypto';
import { agencyOfferRoutes } from '@shared/hiring/postings/agencyRoutes';
import { generateOffers } from '../../offers/generate';
import type { Desk, DeskTools } from './desk';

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
  rows: async (tools) => [
    {
      id: 'welder',
      label: 'A new welder’s job around Lyon',
      actions: { Publish: () => publishWelder(tools) },
    },
  ],
};
