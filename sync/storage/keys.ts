/** The device store's format. It begins every key, so a later one can be written beside it. */
const FORMAT = 'v1';

/** How the keys of everyone's data begin. */
export const ANY_USER = `${FORMAT}/`;

/** Where one user's data lives. The last three are prefixes. */
export interface UserKeys {
  all: string;
  preferences: string;
  queue: string;
  copies: string;
  replayLog: string;
}

export function keysOf(userId: string): UserKeys {
  const all = `${ANY_USER}${userId}/`;
  return {
    all,
    preferences: `${all}preferences`,
    queue: `${all}queue/`,
    copies: `${all}copy/`,
    replayLog: `${all}kept/`,
  };
}

/** Whether a key, of any user, holds only what the server has too. */
export function isReplaceable(key: string): boolean {
  const area = key.split('/')[2];
  return area === 'copy' || area === 'kept';
}
