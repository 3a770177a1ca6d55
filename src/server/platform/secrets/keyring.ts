import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  type DecipherGCM,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const KEY_ID_BYTES = 8;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + KEY_ID_BYTES;
const PREFIX_BYTES = HEADER_BYTES + NONCE_BYTES;

/** Sealed data that was altered or cut short, or whose key this keyring lacks. */
export class BrokenSeal extends Error {
  override name = 'BrokenSeal';
}

/** Everything that `DATA_KEY` is used for. An old key only reads what was made with it. */
export interface Keyring {
  /** Names the current key without revealing it. */
  keyId: string;
  /** The current key's id, then the old ones'. */
  keyIds: string[];
  /** Gives: format version, key id, nonce, ciphertext, tag. `label` must be given again to open it. */
  seal(plain: Uint8Array, label: string): Buffer;
  /** Whether these first bytes of sealed data name the current key. */
  isCurrent(sealed: Buffer): boolean;
  open(sealed: Buffer, label: string): Buffer;
  /** The tag is checked before the last piece is given: a reader must get to the end to trust any. */
  openStream(sealed: AsyncIterable<Buffer>, label: string): AsyncGenerator<Buffer>;
  /** A keyed hash, for values that are short enough to guess: codes, addresses. */
  digest(...parts: string[]): string;
  /** The hash under each key, to find what was stored or mailed before the key was replaced. */
  digests(...parts: string[]): string[];
}

interface Key {
  id: string;
  header: Buffer;
  sealing: Buffer;
  digest(parts: string[]): string;
}

export function createKeyring(dataKey: string, oldKeys: string[] = []): Keyring {
  const current = deriveKey(dataKey);
  const keys = [current, ...oldKeys.map(deriveKey)];
  const keyOf = (sealed: Buffer): Key | undefined =>
    keys.find(({ header }) => header.equals(sealed.subarray(0, HEADER_BYTES)));

  function decipherFor(sealed: Buffer, label: string): DecipherGCM {
    const key = keyOf(sealed);
    if (!key || sealed.length < PREFIX_BYTES) throw new BrokenSeal();
    const nonce = sealed.subarray(HEADER_BYTES, PREFIX_BYTES);
    const decipher = createDecipheriv(CIPHER, key.sealing, nonce, { authTagLength: TAG_BYTES });
    return decipher.setAAD(Buffer.from(label));
  }

  function open(sealed: Buffer, label: string): Buffer {
    return decipherEnd(decipherFor(sealed, label), sealed.subarray(PREFIX_BYTES));
  }

  return {
    keyId: current.id,
    keyIds: keys.map(({ id }) => id),
    seal(plain, label) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, current.sealing, nonce).setAAD(Buffer.from(label));
      const body = [cipher.update(plain), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat([current.header, nonce, ...body]);
    },
    isCurrent: (sealed) => keyOf(sealed) === current,
    open,
    async *openStream(sealed, label) {
      let decipher: DecipherGCM | undefined;
      let held: Buffer = Buffer.alloc(0);
      for await (const chunk of sealed) {
        // What is held can be given once the tag, and a last byte, are known to come after it.
        if (chunk.length <= TAG_BYTES || held.length < PREFIX_BYTES) {
          held = Buffer.concat([held, chunk]);
          continue;
        }
        const ciphertext = decipher ? held : held.subarray(PREFIX_BYTES);
        decipher ??= decipherFor(held, label);
        held = chunk;
        yield decipher.update(ciphertext);
      }
      yield decipher ? decipherEnd(decipher, held) : open(held, label);
    },
    digest: (...parts) => current.digest(parts),
    digests: (...parts) => keys.map((key) => key.digest(parts)),
  };
}

/** Each use gets a key of its own. */
function deriveKey(dataKey: string): Key {
  const derive = (use: string, length = 32): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(dataKey, 'base64'), '', `jalon ${use}`, length));
  const id = derive('id', KEY_ID_BYTES);
  const digestKey = derive('digest');
  return {
    id: id.toString('hex'),
    header: Buffer.concat([Buffer.of(FORMAT_VERSION), id]),
    sealing: derive('sealing'),
    digest: (parts) =>
      createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
  };
}

/** `end` is the rest of the ciphertext, then the tag. */
function decipherEnd(decipher: DecipherGCM, end: Buffer): Buffer {
  try {
    decipher.setAuthTag(end.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(end.subarray(0, -TAG_BYTES)), decipher.final()]);
  } catch {
    throw new BrokenSeal();
  }
}
