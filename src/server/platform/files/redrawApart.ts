import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { commonRefusals } from '@shared/api/refusals';
import { MINUTE_MS } from '@shared/time';

const OPTIONS = { encoding: 'buffer', maxBuffer: Infinity, timeout: MINUTE_MS, env: {} } as const;

/**
 * Redraws a photo in a process of its own. Decoders take hundreds of
 * megabytes, and the memory allocator would not give them back before the process ends.
 */
export async function redrawApart(program: URL, content: Buffer, format: string): Promise<Buffer> {
  const run = promisify(execFile)(process.execPath, [fileURLToPath(program), format], OPTIONS);
  // A process that ends without reading it all fails the run too.
  run.child.stdin!.on('error', () => undefined).end(content);
  try {
    return (await run).stdout;
  } catch (error) {
    // It exits with 1 when the photo is at fault. Otherwise it was killed, or could not start.
    throw run.child.exitCode === 1 ? error : commonRefusals.server_busy();
  }
}
