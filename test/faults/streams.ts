import { liveRoutes } from '@shared/identity/live/routes';
import { createClient } from '../../dev/client';

/** A user's live stream, past the signal that opens it. */
export async function openStream({ token }, url: string) {
  const { body } = await createClient(url, token).fetch(liveRoutes.stream);
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  async function next() {
    const { done, value } = await reader.read();
    return done ? null : (/event: (\w+)/.exec(value)?.[1] ?? next());
  }
  const ends = async () => (await next()) === null || ends();
  await next();
  return { next, ends };
}
