import { unescape } from 'node:querystring';
import type { FastifyRequest } from 'fastify';
import { enforce, Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import type { FilePurpose } from '@shared/platform/files/file';
import { checkFileSize, maxBytesFor, MEGABYTE } from '@shared/platform/files/rules';
import { sha256 } from '../secrets/hash';
import { inspect } from './inspect';

/** Many clients read no answer until they have sent everything, so this much is let run to waste. */
const HANG_UP_BYTES = 64 * MEGABYTE;

export interface Upload {
  name: string;
  mime: string;
  content: Uint8Array;
}

export type ReceivedUpload = Upload & { digest: string };

/** Takes in the `file` field of a form, and gives what is to be stored. */
export async function receiveUpload(
  request: FastifyRequest,
  purpose: FilePurpose,
): Promise<ReceivedUpload> {
  const { name, content } = await readForm(request, maxBytesFor(purpose));
  enforce(checkFileSize(purpose, content.length));
  return { ...(await inspect(content, purpose)), name, digest: sha256(content) };
}

/** Stops reading one byte past `maxBytes`. */
async function readForm(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ name: string; content: Buffer }> {
  const { raw, socket } = request;
  let arrived = 0;
  raw.on('data', (chunk: Buffer) => {
    arrived += chunk.length;
    if (arrived > HANG_UP_BYTES) socket.destroy();
  });

  try {
    const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1000 };
    const part = await request.file({ limits });
    if (part?.fieldname !== 'file') throw commonRefusals.required().at('file');
    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of part.file) {
      chunks.push(chunk);
      size += chunk.length;
      if (size > maxBytes) break;
    }
    // React Native percent-encodes the name.
    return { name: unescape(part.filename ?? ''), content: Buffer.concat(chunks) };
  } catch (error) {
    throw error instanceof Refusal ? error : commonRefusals.bad_request().at('file');
  } finally {
    raw.unpipe().resume();
  }
}
