import { getRandomValues } from 'expo-crypto';

/** Not `getRandomBytes`, which falls back to `Math.random` in a development build. */
export function randomBytes(count: number): Uint8Array {
  return getRandomValues(new Uint8Array(count));
}
