import cors from '@fastify/cors';
import { sql } from 'drizzle-orm';
import { realAdapters } from '@server/adapters';
import { buildServer, type Server } from '@server/app';
import { readSettings } from '@server/platform/config/settings';
import type { Services } from '@server/platform/context';
import type { Adapters } from '@server/platform/context/adapters';
import { redrawPhoto } from '@server/platform/files/redraw';
import * as pdf from '@server/platform/pdf/tools';
import { until } from './until';

export type Environment = Record<string, string>;

/** The settings that are the same for every server run on a developer's machine. */
export const LOCAL_SETTINGS: Environment = {
  HOST: '127.0.0.1',
  MAIL_FROM: 'Jalon <jalon@agence.example>',
  SUPPORT_EMAIL: 'aide@agence.example',
  APP_STORE_URL: 'https://app-store.example/jalon',
  PLAY_STORE_URL: 'https://play-store.example/jalon',
  AGENCY_NAME: 'Jalon Intérim',
  AGENCY_EMAIL: 'contact@agence.example',
  AGENCY_PHONE: '04 65 71 20 00',
  AGENCY_ADDRESS: '12 rue de l’Exemple, 69007 Lyon',
  TRUSTED_PROXIES: '0',
  LOG_LEVEL: 'error',
};

/** The real server, with stand-ins handed in, and open to the browser preview's origin. */
export async function startLocalServer(
  env: Environment,
  standIns: Partial<Adapters>,
): Promise<Server & { url: string }> {
  const settings = readSettings(env);
  // The entries that handle PDFs, photos and imports apart only exist once built.
  const server = await buildServer({
    ...realAdapters(settings),
    pdf,
    redrawPhoto,
    importProgram: null,
    ...standIns,
  });
  await server.http.register(cors, { methods: '*', exposedHeaders: '*', maxAge: 7200 });
  const url = await server.http.listen({ host: settings.HOST, port: settings.PORT });
  return { ...server, url };
}

/** Waits until no job is due or running. */
export async function jobsDone({ db }: Services): Promise<void> {
  await until('the jobs to finish', async () => {
    // `now()` is read before the rows are, and would miss a job that the last one has just queued.
    const { rowCount } = await db.execute(sql`
      select from pgboss.job
      where state < 'completed' and start_after <= clock_timestamp() and name not like '%pgboss%'`);
    return rowCount === 0;
  });
}
