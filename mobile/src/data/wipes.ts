import type { Services } from '../services';

type Wipe = (services: Services) => void | Promise<void>;
const wipes: Wipe[] = [];

/** Whatever keeps personal data on the phone says here, at its top level, how to erase it. */
export function onWipe(wipe: Wipe): void {
  wipes.push(wipe);
}

export async function runWipes(services: Services): Promise<void> {
  await Promise.all(wipes.map((wipe) => wipe(services)));
}
