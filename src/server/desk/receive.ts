import type { FastifyRequest } from 'fastify';
import { Refusal } from '@shared/api/refusal';
import { commonRefusals } from '@shared/api/refusals';
import { maxBytesFor, MEGABYTE } from '@shared/platform/files/rules';
import { openSpool, type Spool } from '../platform/files/spool';
import { deskRefusals } from './kit/refusals';
import type { DeskRoute, DroppedFile, Outcome, Visit } from './kit/route';

type Allowed = NonNullable<DeskRoute['takesFiles']>;

/** A form's files follow one another in one spool. */
interface SpooledFile {
  name: string;
  start: number;
  end: number;
}

/** The files of a form, which wait on the disk until they are used or discarded. */
export interface Arrival {
  /** Waits for a place in memory, and holds it while `work` runs. */
  use(work: (dropped: DroppedFile[]) => Outcome | Promise<Outcome>): Promise<Outcome>;
  discard(): Promise<void>;
}

/** Reads a form that has files. Its other fields become the request's body, as any form's do. */
export async function receiveFiles(
  { settings, lanes, token }: Visit,
  request: FastifyRequest,
  allowed: Allowed,
): Promise<Arrival> {
  const spool = await openSpool(settings.FILES_DIR);
  const files = await spoolForm(request, allowed, spool).catch(async (error: unknown) => {
    await spool.close();
    throw error;
  });
  const isLarge = files.some(({ end }) => end > maxBytesFor('agency'));
  const lane = isLarge ? lanes.largeDrops : lanes.documents;

  async function load(): Promise<DroppedFile[]> {
    const all = await spool.readAll();
    return files.map(({ name, start, end }) => ({ name, content: all.subarray(start, end) }));
  }
  return {
    use: (work) => lane.run(token, async () => work(await load())).finally(spool.close),
    discard: spool.close,
  };
}

async function spoolForm(
  request: FastifyRequest,
  allowed: Allowed,
  spool: Spool,
): Promise<SpooledFile[]> {
  const maxBytes = allowed.megabytes * MEGABYTE;
  const limits = { fileSize: maxBytes + 1, fields: 20, fieldSize: 1000, parts: allowed.count + 21 };
  const fields = new Map<string, string>();
  const files: SpooledFile[] = [];
  let arrived = 0;
  try {
    // A sender who has already hung up would be waited for for ever.
    if (request.socket.destroyed) throw commonRefusals.bad_request();
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, String(part.value));
        continue;
      }
      const start = arrived;
      for await (const chunk of part.file) {
        // Only a file field that was left empty has no name.
        if (!part.filename) throw commonRefusals.required().at('file');
        arrived += chunk.length;
        if (arrived > maxBytes || files.length >= allowed.count)
          throw deskRefusals.too_many_files(allowed);
        await spool.append(chunk);
      }
      if (part.filename) files.push({ name: part.filename, start, end: arrived });
    }
  } catch (error) {
    throw error instanceof Refusal ? error : commonRefusals.bad_request().at('file');
  } finally {
    // A browser reads no answer until it has sent everything.
    request.raw.unpipe().resume();
  }
  request.body = Object.fromEntries(fields);
  return files;
}
