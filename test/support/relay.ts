import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** Stands before a test's own inbox or database, which can then go away, stall and come back. */
export async function startRelay(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let gate = Promise.resolve();

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    const pass = (act: () => void) => void gate.then(() => sockets.has(from) && act());
    from.on('data', (chunk) => pass(() => to.write(chunk)));
    from.on('end', () => pass(() => to.end()));
    from.on('error', () => pass(() => to.destroy()));
  }

  const options = { allowHalfOpen: true, noDelay: true };
  const relay = createServer(options, (caller) => {
    const port = Number(target.port || defaultPort);
    const callee = connect({ ...options, port, host: target.hostname });
    forward(caller, callee);
    forward(callee, caller);
  });
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = relay.address();
  const silenced: Socket[] = [];

  return {
    url: Object.assign(new URL(target), { hostname: '127.0.0.1', port }).href,
    takeAway() {
      relay.close();
      for (const socket of [...sockets, ...silenced]) socket.destroy();
    },
    bringBack: () => listen(port),
    /** Holds back whatever is sent, until what it gives is called. */
    stall() {
      let resume: () => void;
      gate = new Promise((resolve) => (resume = resolve));
      return resume;
    },
    /** The open connections stay open, and never pass anything again. New ones work. */
    silence() {
      silenced.push(...sockets);
      sockets.clear();
    },
  };
}
