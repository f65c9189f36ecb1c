import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { PlatformTokens } from './platform';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts tokens with AES-256-GCM. They are bound to their farm, so a row copied to another does not open. */
export function sealTokens(key: Buffer, farmId: string, tokens: PlatformTokens): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(farmId));
  return Buffer.concat([nonce, cipher.update(JSON.stringify(tokens)), cipher.final(), cipher.getAuthTag()]);
}

/** Null if they were sealed with another key. */
export function openTokens(key: Buffer, farmId: string, sealed: Buffer): PlatformTokens | null {
  try {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
    decipher.setAAD(Buffer.from(farmId)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const json = Buffer.concat([decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
    return JSON.parse(json.toString()) as PlatformTokens;
  } catch {
    return null;
  }
}
