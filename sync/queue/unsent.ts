import { ANY_USER, earlierKeys, isIn } from '../storage/keys';
import { fromFile } from '../storage/files';
import type { Storage } from '../storage/storage';
import type { QueuedChange } from './queuedChange';

async function isQueued(storage: Storage, states: QueuedChange['state'][]): Promise<boolean> {
  const keys = await storage.keys(ANY_USER);
  const files = await storage.read(keys.filter((key) => isIn('queue', key)));
  return files.some((text) =>
    fromFile<QueuedChange>(text)?.some(({ state }) => states.includes(state)),
  );
}

/** Whether any account has changes on this device that its next sign-in would send. */
export function hasWaitingChanges(storage: Storage): Promise<boolean> {
  return isQueued(storage, ['waiting']);
}

/** Whether any account may have changes on this device that the server lacks. */
export async function hasUnsentChanges(storage: Storage): Promise<boolean> {
  return (await earlierKeys(storage)).length > 0 || isQueued(storage, ['waiting', 'refused']);
}
