import { randomUUID } from 'node:crypto';
import type { Posting } from '@shared/offers/posting';
import { agencyOfferRoutes } from '@shared/offers/routes';
import type { TestServer } from './server';

/** A welder's job in Lyon, published now. Another `city` needs a `postcode` only if it has namesakes. */
export function publishOffer(
  server: Pick<TestServer, 'agency' | 'clock'>,
  { id = `O-${randomUUID().slice(0, 8)}`, ...overrides }: Partial<Posting> & { id?: string } = {},
) {
  return server.agency.call(agencyOfferRoutes.put, {
    params: { id },
    body: {
      title: 'Soudeur TIG (H/F)',
      description: 'Vous rejoignez une équipe de dix personnes.',
      contractType: 'INTERIM',
      city: 'Lyon',
      publishedAt: server.clock.now().toISOString(),
      ...overrides,
    },
  });
}
