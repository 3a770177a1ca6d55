import type { FileService } from '../services/files';

type Wipe = () => void | Promise<void>;
const wipes: Wipe[] = [];

/** A module that holds personal data says here, at its top level, how to erase it. */
export function onWipe(wipe: Wipe): void {
  wipes.push(wipe);
}

export async function runWipes(files: FileService): Promise<void> {
  await Promise.all([...wipes.map((wipe) => wipe()), eraseFiles(files)]);
}

async function eraseFiles(files: FileService): Promise<void> {
  await files.clearCopies([]);
  await files.discardAll();
  for (const id of await files.keptIds()) await files.forget(id);
}
