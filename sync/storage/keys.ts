import type { Storage } from './storage';

/** How every key begins. It names the stored format, so that a later one can be written beside it. */
export const ANY_USER = 'v3/';

/** The keys that have yet to be migrated, the newer format's first. */
export async function earlierKeys(storage: Storage): Promise<string[]> {
  return (await Promise.all([storage.keys('v2/'), storage.keys('v1/')])).flat();
}

/** The prefixes of one user's keys. */
export interface UserKeys {
  all: string;
  preferences: string;
  records: string;
  queue: string;
  copies: string;
  asItWas: string;
}

export function keysOf(userId: string): UserKeys {
  const all = `${ANY_USER}${userId}/`;
  return {
    all,
    preferences: `${all}preference/`,
    records: `${all}record/`,
    queue: `${all}queue/`,
    copies: `${all}copy/`,
    asItWas: `${all}asItWas/`,
  };
}

export function userOf(key: string): string {
  return key.split('/')[1]!;
}

export function isIn(area: keyof UserKeys, key: string): boolean {
  return key.startsWith(keysOf(userOf(key))[area]);
}

/** Whether a key, of any user, is of a copy, which gives way to a queue. */
export function isReplaceable(key: string): boolean {
  return isIn('copies', key) || isIn('asItWas', key);
}
