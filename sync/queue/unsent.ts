import { ANY_USER, earlierKeys, isIn } from '../storage/keys';
import { fromFile } from '../storage/files';
import type { Storage } from '../storage/storage';
import type { QueuedChange } from './queuedChange';

/** Whether any account may have changes on this device that the server lacks. */
export async function hasUnsentChanges(storage: Storage): Promise<boolean> {
  const [keys, unmigrated] = await Promise.all([storage.keys(ANY_USER), earlierKeys(storage)]);
  const files = await storage.read(keys.filter((key) => isIn('queue', key)));
  return (
    unmigrated.length > 0 ||
    files.some((text) => fromFile<QueuedChange>(text)?.some(({ state }) => state !== 'accepted'))
  );
}
