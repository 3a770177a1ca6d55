import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { commonRefusals } from '@shared/api/refusals';
import { MINUTE_MS } from '@shared/time';
import type { Settings } from '../config/settings';
import { isLoopback, networkOf } from '../limits/network';

/**
 * Adds `http.rateLimit()`, the hook of the routes that anyone may call. They share one count, which
 * each instance keeps in memory, so a flood costs the database nothing.
 */
export async function limitPublicRate(http: FastifyInstance, settings: Settings): Promise<void> {
  await http.register(rateLimit, {
    global: false,
    max: settings.PUBLIC_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: ({ ip }) => networkOf(ip),
    allowList: ({ ip }) => isLoopback(ip),
    errorResponseBuilder: () => commonRefusals.too_many_requests({ minutes: 1 }),
  });
}
