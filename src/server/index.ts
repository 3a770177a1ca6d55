import { realAdapters } from './adapters';
import { buildServer } from './app';
import { rootError } from './log';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const { http } = await buildServer(realAdapters(settings));
  await http.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void http.close());
} catch (error) {
  const { message, code } = rootError(error);
  console.error(`Jalon cannot start.\n${message || code}`);
  process.exit(1);
}
