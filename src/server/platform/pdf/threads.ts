import { Piscina } from 'piscina';
import { commonRefusals } from '@shared/api/refusals';
import type * as tools from './tools';

const IDLE_MS = 10_000;
const TASK_MS = 15_000;

export type PdfTools = typeof tools;

/** The tools of the module at `entry`, run where they hold up no request. */
export function pdfThreads(entry: URL): PdfTools {
  // One each, so that an upload that is slow to open delays no signature.
  const [writer, reader] = [threadFor(entry), threadFor(entry)];
  return {
    write: (content) => run(writer, 'write', content),
    firstUnprintable: (text) => run(writer, 'firstUnprintable', text),
    faultOf: (content) => run(reader, 'faultOf', content),
    readPages: (task) => run(reader, 'readPages', task),
    join: (contents) => run(reader, 'join', contents),
  };
}

/** It starts with its first task, and gives its memory back when it has had none for a while. */
function threadFor(entry: URL): Piscina {
  return new Piscina({
    filename: entry.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
}

async function run<T>(thread: Piscina, name: keyof PdfTools, input: unknown): Promise<T> {
  const signal = AbortSignal.timeout(TASK_MS);
  try {
    return (await thread.run(input, { name, signal })) as T;
  } catch (error) {
    throw signal.aborted ? commonRefusals.server_busy() : error;
  }
}
