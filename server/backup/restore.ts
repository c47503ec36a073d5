import type { mongo } from 'mongoose';
import { FORMAT_VERSION } from '@/server/config/migrate';
import { Installation } from '@/server/models/Installation';
import { dataCollections, refuseWhileServed, restoreClaim } from './claims';
import { readBackup } from './file';
import { keepBackup } from './folder';

const DOCUMENTS_PER_WRITE = 1000;

export async function checkBackup(file: string): Promise<void> {
  let format: number | undefined;
  for await (const [name, document] of readBackup(file)) {
    if (name === Installation.collection.name) format = document.formatVersion;
  }
  if (!format) throw new Error(`${file} holds no data of this app.`);
  if (format > FORMAT_VERSION) throw new Error(`${file} needs the newer release that made it.`);
}

/**
 * Replaces the data with that of a checked file, and returns the backup of what was there.
 * If it is killed part of the way, its claim keeps servers out until it is run again.
 */
export async function restoreBackup(
  db: mongo.Db,
  file: string,
  dataDir: string,
): Promise<string | undefined> {
  await refuseWhileServed(db);
  const unfinished = await restoreClaim.read(db);
  let keptIn = unfinished?.keptIn;
  if (!unfinished) {
    const isEmpty = (await dataCollections(db)).length === 0;
    if (!isEmpty) keptIn = await keepBackup(db, dataDir, 'before-restore');
    await restoreClaim.make(db, keptIn);
    await refuseWhileServed(db).catch(async (error: unknown) => {
      await restoreClaim.end(db);
      throw error;
    });
  }

  // Emptied rather than dropped, so that a sharded collection stays sharded.
  for (const collection of await dataCollections(db)) await collection.deleteMany();
  let batch = { name: '', documents: [] as mongo.Document[] };
  const write = async (): Promise<unknown> =>
    batch.name && db.collection(batch.name).insertMany(batch.documents);
  for await (const [name, document] of readBackup(file)) {
    if (name !== batch.name || batch.documents.length === DOCUMENTS_PER_WRITE) {
      await write();
      batch = { name, documents: [] };
    }
    batch.documents.push(document);
  }
  await write();
  await restoreClaim.end(db);
  return keptIn;
}
