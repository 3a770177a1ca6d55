import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BrokenSeal, createKeyring } from './keyring';

const [OLD, NEW] = [1, 2].map(() => randomBytes(32).toString('base64'));
const keyring = createKeyring(OLD);
const contents = fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' });
const sizes = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });

/** Opens `sealed` as it would come from a disk, in pieces of those sizes. */
async function openInPieces(sealed: Buffer, pieceSizes: number[]) {
  const pieces: Buffer[] = [];
  for (let at = 0; at < sealed.length; at += pieces.at(-1).length) {
    pieces.push(sealed.subarray(at, at + pieceSizes[pieces.length % pieceSizes.length]));
  }
  const given: Buffer[] = [];
  try {
    for await (const piece of keyring.openStream(Readable.from(pieces), 'a')) given.push(piece);
    return { plain: Buffer.concat(given) };
  } catch (error) {
    return { plain: Buffer.concat(given), error };
  }
}

test('sealed data opens as a stream, wherever it is cut into pieces', () =>
  fc.assert(
    fc.asyncProperty(contents, sizes, async (content, pieceSizes) => {
      const opened = await openInPieces(keyring.seal(content, 'a'), pieceSizes);
      expect(opened).toEqual({ plain: Buffer.from(content) });
    }),
  ));

test('data that is altered or cut short fails before all its bytes are given', () =>
  fc.assert(
    fc.asyncProperty(contents, sizes, fc.nat(), async (content, pieceSizes, place) => {
      const sealed = keyring.seal(content, 'a');
      const at = place % sealed.length;
      const altered = Buffer.from(sealed).fill(sealed[at] ^ 1, at, at + 1);
      for (const damaged of [altered, sealed.subarray(0, at)]) {
        const { plain, error } = await openInPieces(damaged, pieceSizes);
        expect(error).toBeInstanceOf(BrokenSeal);
        expect(plain.length).toBeLessThan(content.length);
      }
    }),
  ));

test('an old key reads what it made, and makes nothing more', () => {
  const both = createKeyring(NEW, [OLD]);
  const sealed = keyring.seal(Buffer.from('paie'), 'a');
  expect(String(both.open(sealed, 'a'))).toBe('paie');
  expect(() => both.open(sealed, 'b')).toThrow(BrokenSeal);
  expect(() => keyring.open(both.seal(Buffer.from('paie'), 'a'), 'a')).toThrow(BrokenSeal);
  expect(both.digests('code')).toEqual([createKeyring(NEW).digest('code'), keyring.digest('code')]);
});
