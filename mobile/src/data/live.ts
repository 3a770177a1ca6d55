import { createParser } from 'eventsource-parser';
import { HEARTBEAT_MS, liveRoutes } from '@shared/identity/live/routes';

const FIRST_RETRY_MS = 300;
const LAST_RETRY_MS = 15_000;

/** Holds the server's event stream open, reconnecting as needed. Returns the way to stop. */
export function followChanges(apiUrl: string, token: string, onChange: () => void): () => void {
  let stopped = false;
  let retryMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let controller = new AbortController();

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(action, ms);
  }

  // A mobile network drops a line without telling either end.
  const expectHeartbeat = (): void => after(2 * HEARTBEAT_MS, () => controller.abort());

  async function listen(): Promise<void> {
    controller = new AbortController();
    expectHeartbeat();
    const response = await fetch(apiUrl + liveRoutes.stream.path, {
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
    // The calls that follow a change are refused too, and end the session as their refusal says.
    if (response.status === 401) onChange();
    if (!response.ok || !response.body) return;

    retryMs = FIRST_RETRY_MS;
    const parser = createParser({ onEvent: onChange });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      expectHeartbeat();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function reconnectSoon(): void {
    after(retryMs * (1 + Math.random()), connect);
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
  }

  function connect(): void {
    void listen().then(reconnectSoon, reconnectSoon);
  }

  connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    controller.abort();
  };
}
