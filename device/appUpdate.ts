/**
 * Fetches the newest app and restarts on it, unless `isSafe`, asked at the last moment, says no.
 * Rejects if the app cannot be fetched, and the running one carries on.
 */
export type UpdateApp = (isSafe: () => Promise<boolean>) => Promise<'restarting' | 'unsafe'>;

/** Null on a phone, where updates come from the store. */
export const updateApp: UpdateApp | null = null;
