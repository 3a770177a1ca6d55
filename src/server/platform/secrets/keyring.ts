import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const KEY_ID_BYTES = 8;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that `DATA_KEY` is used for, each use under a key of its own. */
export interface Keyring {
  /** Names the key without revealing it. */
  keyId: string;
  /** Gives: format version, key id, nonce, ciphertext, tag. `label` must be given again to open it. */
  seal(plain: Uint8Array, label: string): Buffer;
  open(sealed: Buffer, label: string): Buffer;
  /** A keyed hash, for values that are short enough to guess: codes, addresses. */
  digest(...parts: string[]): string;
}

export function createKeyring(dataKey: string): Keyring {
  const derive = (use: string, length = 32): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(dataKey, 'base64'), '', `jalon ${use}`, length));
  const sealingKey = derive('sealing');
  const digestKey = derive('digest');
  const keyId = derive('id', KEY_ID_BYTES);
  const header = Buffer.concat([Buffer.of(FORMAT_VERSION), keyId]);

  return {
    keyId: keyId.toString('hex'),
    seal(plain, label) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(label));
      return Buffer.concat([
        header,
        nonce,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    open(sealed, label) {
      if (!sealed.subarray(0, header.length).equals(header)) {
        throw new Error('This data was encrypted with another DATA_KEY.');
      }
      const start = header.length + NONCE_BYTES;
      const decipher = createDecipheriv(CIPHER, sealingKey, sealed.subarray(header.length, start))
        .setAAD(Buffer.from(label))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(sealed.subarray(start, -TAG_BYTES)), decipher.final()]);
    },
    digest: (...parts) =>
      createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
  };
}
