import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';

// A key object, because jsonwebtoken parses a string secret anew on every call.
let key: KeyObject | undefined;

export function setSecret(secret: string): void {
  key = createSecretKey(secret, 'utf8');
}

export function secretKey(): KeyObject {
  if (!key) throw new Error('The server has not started.');
  return key;
}

/** Stands for a text in the database without showing it. */
export function fingerprint(text: string): string {
  // The prefix keeps a fingerprint from ever being a token's signature.
  return createHmac('sha256', secretKey()).update(`fingerprint ${text}`).digest('hex');
}
