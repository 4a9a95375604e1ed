import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

export interface Keys {
  /** A keyed hash, which cannot be guessed offline from the database alone. `purpose` keeps uses apart. */
  sign(purpose: string, value: string): string;
  seal(text: string): string;
  unseal(sealed: string): string;
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** `clubKey` is in hex, as its file holds it. */
export function deriveKeys(clubKey: string): Keys {
  const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', Buffer.from(clubKey, 'hex'), '', use, 32));
  const signing = derive('sign');
  const sealing = derive('seal');
  return {
    sign: (purpose, value) => createHmac('sha256', signing).update(`${purpose}\n${value}`).digest('base64url'),
    seal(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealing, iv);
      const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', sealing, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)), decipher.final()]).toString();
    },
  };
}
