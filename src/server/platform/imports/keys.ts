import { sha256 } from '../secrets/hash';
import type { Values } from './columns';
import type { ImportKind } from './kind';

const SHORT_KEY = 64;
const UNREAD = new Error('A cell of the key could not be read.');

/** A million of them may be held, so a long one is hashed. */
export function keyText(parts: unknown[]): string {
  const text = JSON.stringify(parts);
  return text.length > SHORT_KEY ? sha256(text) : text;
}

/** A part is undefined if it needs a cell that could not be read. */
export function keyOf({ key }: ImportKind, values: Values): unknown[] {
  return key.map((part) => (typeof part === 'string' ? values[part] : workOut(part, values)));
}

function workOut(part: (row: Values) => unknown, values: Values): unknown {
  const guarded = new Proxy(values, {
    get(row, name: string) {
      if (row[name] === undefined) throw UNREAD;
      return row[name];
    },
  });
  try {
    return part(guarded);
  } catch (error) {
    if (error === UNREAD) return undefined;
    throw error;
  }
}
