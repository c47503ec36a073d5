import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { mongo } from 'mongoose';
import { DRAFT_ENDING, roomIn, writeBackup } from './file';

export const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-([a-z-]+)\.gz(\.\w+\.part)?$/;

type Reason = 'hourly' | 'before-migration' | 'before-restore' | 'before-upgrade';

async function folderIn(dataDir: string): Promise<string> {
  const folder = join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

type Backup = { file: string; time: number; reason: string };

const newestOf = (all: Backup[]): Backup | undefined =>
  all.findLast(({ file }) => !file.endsWith(DRAFT_ENDING));

/** Oldest first. A file of any other name is the host's own, and is left alone. */
async function list(dataDir: string): Promise<Backup[]> {
  const folder = await folderIn(dataDir);
  return (await readdir(folder)).sort().flatMap((name) => {
    const [, hour, minute, second, reason] = NAME.exec(name) ?? [];
    const time = Date.parse(`${hour}:${minute}:${second}`);
    return reason ? { file: join(folder, name), time, reason } : [];
  });
}

/**
 * Adds a backup to the data folder's own, and returns its path. It replaces the last if that had the
 * same reason and data, so that a start that keeps failing cannot fill the disk. Its 30 days then run
 * from when the data was last like that, and a slip after quiet months can still be undone.
 */
export async function keepBackup(
  db: mongo.Db,
  dataDir: string,
  reason: Reason,
  signal?: AbortSignal,
): Promise<string> {
  const time = new Date(Date.now()).toISOString().replaceAll(':', '');
  const file = join(await folderIn(dataDir), `${time}-${reason}.gz`);
  const last = newestOf(await list(dataDir));
  await writeBackup(db, file, signal);
  // A restore may be reading the one that was kept before the last restore.
  if (last?.reason === reason && reason !== 'before-restore' && last.file !== file) {
    if ((await digestOf(last.file)) === (await digestOf(file))) await rm(last.file);
  }
  return file;
}

/** Leaves all of the last two days, and the first of each day of 30. */
async function thin(dataDir: string): Promise<void> {
  const all = await list(dataDir);
  const newest = newestOf(all)?.file;
  const older = new Map<string | number, string>();
  for (const { file, time, reason } of all.filter(({ file }) => file !== newest)) {
    const age = Date.now() - time;
    const slot = reason === 'hourly' && age >= 2 * DAY_MS ? Math.floor(time / DAY_MS) : file;
    if (file.endsWith(DRAFT_ENDING)) {
      if (age > HOUR_MS) await rm(file, { force: true });
    } else if (older.has(slot) || age > 30 * DAY_MS - HOUR_MS) await rm(file, { force: true });
    else older.set(slot, file);
  }
  const needed = newest ? 2 * (await stat(newest)).size : 0;
  for (const file of older.values()) {
    if ((await roomIn(dirname(file))) < needed) await rm(file, { force: true });
  }
}

async function digestOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** Thins the folder first too, which makes room on a full disk. */
export async function hourlyBackup(
  db: mongo.Db,
  dataDir: string,
  signal?: AbortSignal,
): Promise<void> {
  await thin(dataDir);
  await keepBackup(db, dataDir, 'hourly', signal);
  await thin(dataDir);
}
