import { unescape } from 'node:querystring';
import type { FastifyRequest } from 'fastify';
import { enforce, Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { FilePurpose } from '@shared/platform/files/file';
import { checkFileSize, maxBytesFor, MEGABYTE } from '@shared/platform/files/rules';
import type { Services } from '../context';
import { sha256 } from '../secrets/hash';
import { inspect, mayBePhoto } from './inspect';
import { openSpool, type Spool } from './spool';

/** Many clients read no answer until they have sent everything, so this much is let run to waste. */
const HANG_UP_BYTES = 64 * MEGABYTE;
/** Enough to tell a document from a photo. */
const HEAD_BYTES = 4096;

export interface Upload {
  name: string;
  mime: string;
  content: Uint8Array;
}

/** It holds a place in memory until it is released. */
export type ReceivedUpload = Upload & { digest: string; release(): void };

/** Takes in the `file` field of a form from `who`, and gives what is to be stored. */
export async function receiveUpload(
  services: Services,
  request: FastifyRequest,
  { purpose, who }: { purpose: FilePurpose; who: string },
): Promise<ReceivedUpload> {
  const { settings, lanes } = services;
  const spool = await openSpool(settings.FILES_DIR);
  let release: (() => void) | undefined;
  try {
    const { name, head } = await spoolForm(request, purpose, spool);
    release = await ((await mayBePhoto(head)) ? lanes.photos : lanes.documents).enter(who);
    const content = await spool.readAll();
    const inspected = await inspect(content, purpose, services);
    return { ...inspected, name, digest: sha256(content), release };
  } catch (error) {
    release?.();
    throw error;
  } finally {
    await spool.close();
  }
}

async function spoolForm(
  request: FastifyRequest,
  purpose: FilePurpose,
  spool: Spool,
): Promise<{ name: string; head: Buffer }> {
  const form = { name: '', head: Buffer.alloc(0) };
  let size = 0;
  for await (const { name, chunk } of piecesOfForm(request, maxBytesFor(purpose))) {
    form.name = name;
    if (size < HEAD_BYTES) form.head = Buffer.concat([form.head, chunk]);
    size += chunk.length;
    if (size > maxBytesFor(purpose)) break;
    await spool.append(chunk);
  }
  enforce(checkFileSize(purpose, size));
  return form;
}

/** Gives the file up to one byte past `maxBytes`. */
async function* piecesOfForm(
  request: FastifyRequest,
  maxBytes: number,
): AsyncGenerator<{ name: string; chunk: Buffer }> {
  const { raw, socket } = request;
  let arrived = 0;
  raw.on('data', (chunk: Buffer) => {
    arrived += chunk.length;
    if (arrived > HANG_UP_BYTES) socket.destroy();
  });

  try {
    // A sender who has already hung up would be waited for for ever.
    if (socket.destroyed) throw commonRefusals.bad_request();
    const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1000 };
    const part = await request.file({ limits });
    if (part?.fieldname !== 'file') throw commonRefusals.required().at('file');
    // React Native percent-encodes the name.
    const name = unescape(part.filename ?? '');
    for await (const chunk of part.file) yield { name, chunk };
  } catch (error) {
    throw error instanceof Refusal ? error : commonRefusals.bad_request().at('file');
  } finally {
    raw.unpipe().resume();
  }
}
