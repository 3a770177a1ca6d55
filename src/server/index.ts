import { setTimeout } from 'node:timers/promises';
import { realAdapters } from './adapters';
import { buildServer } from './app';
import { rootError } from './platform/config/log';
import { readSettings } from './platform/config/settings';

/** Requests get 20 seconds of it. A job that is cut then is tried again. */
const STOP_MS = 25_000;

try {
  const settings = readSettings(process.env);
  const { http, services } = await buildServer(realAdapters(settings));
  process.on('unhandledRejection', (err) =>
    services.log.error({ err }, 'a background task failed'),
  );
  await http.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await Promise.race([http.close(), setTimeout(STOP_MS)]);
      // A connection to a peer that has gone silent would keep the process alive.
      process.exit(0);
    });
  }
} catch (error) {
  const { message, code } = rootError(error);
  console.error(`Jalon cannot start.\n${message || code}`);
  process.exit(1);
}
