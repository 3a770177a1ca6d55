import { setTimeout } from 'node:timers/promises';

/** Asks again until the answer is truthy, and gives it. */
export async function until<T>(
  what: string,
  look: () => T | Promise<T>,
  timeoutMs = 30_000,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const answer = await look();
    if (answer) return answer;
    await setTimeout(20);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
