import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands before a test's own inbox, so that the mail server can go away, stall and come back. */
export async function startRelay(inboxUrl: string) {
  const inbox = new URL(inboxUrl);
  let gate = Promise.resolve();
  const relay = createServer(async (sender) => {
    sender.on('error', () => sender.destroy());
    await gate;
    if (sender.destroyed) return;
    const receiver = connect(Number(inbox.port), inbox.hostname);
    receiver.on('error', () => sender.destroy());
    sender.pipe(receiver).pipe(sender);
  });
  const listen = (port: number) => once(relay.listen(port, inbox.hostname), 'listening');
  await listen(0);
  const { port } = relay.address();

  return {
    url: `smtp://${inbox.hostname}:${port}`,
    takeAway: () => void relay.close(),
    bringBack: () => listen(port),
    /** Leaves senders waiting for a greeting, until what it gives is called. */
    stall() {
      let resume: () => void;
      gate = new Promise((resolve) => (resume = resolve));
      return resume;
    },
  };
}
