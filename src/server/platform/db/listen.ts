import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';

const RECONNECT_MS = 500;

interface Listening {
  /** How the connection shows in `pg_stat_activity`. */
  name: string;
  channels: Record<string, (payload: string) => void>;
  /** PostgreSQL keeps no notification for a listener that is away. */
  onReconnect(): void;
}

/** Holds one `LISTEN` connection open, and opens another whenever it is lost or goes silent. */
export async function listen(
  { settings, log }: { settings: Settings; log: Logger },
  { name, channels, onReconnect }: Listening,
): Promise<{ stop(): void }> {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
  let client: pg.Client;
  let timer: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const opened = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: name,
      connectionTimeoutMillis: timeoutMs,
      query_timeout: timeoutMs,
    });
    client = opened;
    opened.on('error', (err) => log.warn({ err }, 'the listening connection was lost'));
    opened.on('notification', ({ channel, payload }) => channels[channel]?.(payload ?? ''));
    opened.once('end', reconnectSoon);
    try {
      await opened.connect();
      for (const channel of Object.keys(channels))
        await opened.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await opened.end();
      throw error;
    }
    probeSoon(opened);
  }

  /** A listener is sent nothing for hours, so only a question tells quiet from cut off. */
  function probeSoon(opened: pg.Client): void {
    const probe = (): Promise<void> =>
      opened.query('select').then(
        () => probeSoon(opened),
        () => opened.end(),
      );
    timer = setTimeout(probe, timeoutMs / 2).unref();
  }

  function reconnectSoon(): void {
    clearTimeout(timer);
    // A failed attempt ends its client too, which comes back here.
    timer = setTimeout(() => connect().then(onReconnect, () => undefined), RECONNECT_MS);
  }

  await connect();
  return {
    stop() {
      clearTimeout(timer);
      client.off('end', reconnectSoon);
      // Not awaited: a silent server would never confirm it.
      void client.end();
    },
  };
}
