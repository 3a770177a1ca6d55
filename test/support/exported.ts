import { unzipSync } from 'fflate';
import { privacyRoutes } from '@shared/privacy/routes';

/** The files of a user's export, by path. */
export async function exportOf(user, query = {}) {
  const answer = await user.fetch(privacyRoutes.export, { query });
  const entries = Object.entries(unzipSync(new Uint8Array(await answer.arrayBuffer())));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}
