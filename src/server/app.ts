import type { FastifyInstance } from 'fastify';
import { serveDesk } from './desk/serve';
import { DOMAINS, ENDPOINTS, JOBS } from './domains';
import { bindEndpoint } from './identity/access/bind';
import { requireFilesDir } from './identity/files/check';
import { liveEndpoint } from './identity/live/endpoint';
import { createHub } from './identity/live/hub';
import { LIVE_CHANNEL } from './identity/live/signal';
import type { Services } from './platform/context';
import type { Adapters } from './platform/context/adapters';
import { listen } from './platform/db/listen';
import { createHttpServer } from './platform/http/server';
import { JOB_CHANNEL } from './platform/jobs/job';
import { startWorkers, type Workers } from './platform/jobs/workers';
import { listenerName } from './platform/secrets/fingerprint';
import { openServices } from './services';

export interface Server {
  /** Not listening yet. Closing it stops everything. */
  http: FastifyInstance;
  services: Services;
  workers: Workers;
}

export async function buildServer(adapters: Adapters): Promise<Server> {
  const services = await openServices(adapters);
  await requireFilesDir(services).catch(async (error: unknown) => {
    await services.close();
    throw error;
  });
  const workers = startWorkers(services, JOBS);
  const hub = createHub();
  const listener = await listen(services, {
    name: listenerName(services.keyring),
    channels: { [LIVE_CHANNEL]: hub.receive, [JOB_CHANNEL]: workers.wake },
    // Signals were missed: phones reconnect, prove their token again and catch up.
    onReconnect: hub.endAll,
  });

  const http = await createHttpServer(services);
  for (const endpoint of [...ENDPOINTS, liveEndpoint(hub)]) bindEndpoint(http, services, endpoint);
  await serveDesk(http, services, DOMAINS);

  http.addHook('preClose', async () => {
    hub.stop();
    // Jobs finish while requests do.
    void workers.stopAll();
  });
  http.addHook('onClose', async () => {
    listener.stop();
    await workers.stopAll();
    await services.close();
  });
  return { http, services, workers };
}
