import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';

const RECONNECT_MS = 500;

interface Listening {
  channels: Record<string, (payload: string) => void>;
  /** PostgreSQL keeps no notification for a listener that is away. */
  onReconnect(): void;
}

/** Holds one `LISTEN` connection open, and opens another whenever it is lost. */
export async function listen(
  { settings, log }: { settings: Settings; log: Logger },
  { channels, onReconnect }: Listening,
): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: 'jalon listener',
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: 10_000,
    });
    client.on('error', (err) => log.warn({ err }, 'the listening connection was lost'));
    client.on('notification', ({ channel, payload }) => channels[channel]?.(payload ?? ''));
    client.once('end', reconnectSoon);
    await client.connect();
    for (const name of Object.keys(channels))
      await client.query(`listen ${pg.escapeIdentifier(name)}`);
  }

  function reconnectSoon(): void {
    // A failed attempt ends its client too, which comes back here.
    retry = setTimeout(() => connect().then(onReconnect, () => client.end()), RECONNECT_MS);
  }

  await connect();
  return {
    async stop() {
      clearTimeout(retry);
      client.off('end', reconnectSoon);
      await client.end();
    },
  };
}
