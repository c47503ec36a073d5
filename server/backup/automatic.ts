import { setTimeout as sleep } from 'node:timers/promises';
import type { mongo } from 'mongoose';
import { FORMAT_VERSION } from '@/server/config/migrate';
import { Installation } from '@/server/models/Installation';
import { logFault } from '@/server/utils/log';
import { claimForServer, refuseHalfRestored } from './claims';
import { HOUR_MS, hourlyBackup, keepBackup } from './folder';

/** Sooner than an hour, for a server that never runs so long. */
const FIRST_AFTER_MS = 5 * 60 * 1000;

/** Backs up data that is about to be migrated, and then every hour. Returns how to stop. */
export async function startBackups(db: mongo.Db, dataDir: string): Promise<() => Promise<void>> {
  const release = await claimForServer(db);
  try {
    await refuseHalfRestored(db);
    if (await Installation.exists({ formatVersion: { $lt: FORMAT_VERSION } })) {
      await keepBackup(db, dataDir, 'before-migration');
    }
  } catch (error) {
    await release();
    throw error;
  }

  const stopping = new AbortController();
  const { signal } = stopping;
  async function repeat(): Promise<void> {
    for (let pause = FIRST_AFTER_MS; !signal.aborted; pause = HOUR_MS) {
      await sleep(pause, undefined, { signal })
        .then(() => hourlyBackup(db, dataDir, signal))
        .catch((error: unknown) => {
          if (!signal.aborted) logFault('The hourly backup failed. Is 1 GB of disk free?', error);
        });
    }
  }
  const repeating = repeat();
  return async () => {
    stopping.abort();
    await Promise.all([repeating, release()]);
  };
}
