import { Readable } from 'node:stream';
import { chain } from 'stream-chain';
import { parser } from 'stream-json';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { FileError } from './faults';
import { MAX_ROW_CHARACTERS, type Sheet, type SourceRow } from './rows';
import type { TextFile } from './text';

const MAX_DEPTH = 32;

/** The list is the file itself, or France Travail's `resultats`, or the `items` of our own API. */
const LIST = /^(|resultats|items)$/;

export function isJson(text: TextFile): boolean {
  return /^\s*(\{\s*["}]|\[\s*[{\]])/.test(text.start);
}

/** Every object brings its own headers. Those of the first stand for the file's. */
export async function jsonSheet(text: TextFile): Promise<Sheet> {
  for await (const { headers } of readJson(text)) {
    return { name: null, headersVary: true, headers, rows: () => readJson(text) };
  }
  throw new FileError({
    fr: 'Le fichier ne contient aucune fiche. Il doit être une liste, ou en avoir une sous "resultats".',
    en: 'The file holds no record. It should be a list, or have one under "resultats".',
  });
}

async function* readJson(text: TextFile): AsyncGenerator<SourceRow> {
  const entries: AsyncIterable<{ key: number; value: unknown }> = chain([
    Readable.from(text.chunks()),
    parser({ streamValues: false, maxDepth: MAX_DEPTH, maxPackedLength: MAX_ROW_CHARACTERS }),
    pick({ filter: (path, token) => token.name === 'startArray' && LIST.test(path.join('.')) }),
    streamArray(),
  ]);
  try {
    for await (const { key, value } of entries) {
      const row: SourceRow = { number: key + 1, headers: [], cells: [], damage: null };
      flatten(value, '', row);
      yield row;
    }
  } catch (error) {
    const { message } = error as Error;
    throw new FileError({
      fr: `Le JSON est tronqué ou mal formé (${message}).`,
      en: `The JSON is cut short or malformed (${message}).`,
    });
  }
}

/** Names a nested value as a flattened CSV does: `lieuTravail.libelle`. A list stays JSON, in one cell. */
function flatten(value: unknown, path: string, row: SourceRow): void {
  if (value === null) return;
  if (typeof value === 'object' && !Array.isArray(value)) {
    for (const [name, inner] of Object.entries(value)) {
      flatten(inner, path ? `${path}.${name}` : name, row);
    }
  } else {
    row.headers.push(path);
    row.cells.push(Array.isArray(value) ? JSON.stringify(value) : String(value));
  }
}
