import { Readable } from 'node:stream';
import { chain } from 'stream-chain';
import { parser } from 'stream-json';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { MAX_ROW_CHARACTERS, type SourceRow } from './rows';
import type { TextFile } from './text';

const MAX_DEPTH = 32;

/** The list is the file itself, or France Travail's `resultats`, or the `items` of our own API. */
const LIST = /^(|resultats|items)$/;

export function isJson(text: TextFile): boolean {
  return /^\s*(\{\s*["}]|\[\s*[{\]])/.test(text.start);
}

export async function* readJson(text: TextFile): AsyncGenerator<SourceRow> {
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
    throw new Error(`The JSON is cut short or malformed (${(error as Error).message}).`);
  }
}

/** Names a nested value as a flattened CSV does: `lieuTravail.libelle`. */
function flatten(value: unknown, path: string, row: SourceRow): void {
  if (value === null || Array.isArray(value)) return;
  if (typeof value === 'object') {
    for (const [name, inner] of Object.entries(value)) {
      flatten(inner, path ? `${path}.${name}` : name, row);
    }
  } else {
    row.headers.push(path);
    row.cells.push(String(value));
  }
}
