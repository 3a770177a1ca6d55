import { realAdapters } from './adapters';
import { buildServer } from './app';
import { rootError } from './platform/config/log';
import { readSettings } from './platform/config/settings';

try {
  const settings = readSettings(process.env);
  const { http, services } = await buildServer(realAdapters(settings));
  // pg-boss does not await the statement that ends a job, and its failure must not stop the server.
  process.on('unhandledRejection', (err) =>
    services.log.error({ err }, 'a background task failed'),
  );
  await http.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void http.close());
} catch (error) {
  const { message, code } = rootError(error);
  console.error(`Jalon cannot start.\n${message || code}`);
  process.exit(1);
}
