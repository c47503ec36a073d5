import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { mongo } from 'mongoose';
import { DRAFT_ENDING, roomIn, writeBackup } from './file';

export const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-([a-z-]+)\.gz(\.\w+\.part)?$/;

type Reason = 'hourly' | 'before-migration' | 'before-restore' | 'before-upgrade';

const folderIn = (dataDir: string): string => join(dataDir, 'backups');

/** Newest first. A file of any other name is the host's own, and is left alone. */
async function list(dataDir: string): Promise<{ file: string; time: number; reason: string }[]> {
  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  return (await readdir(folderIn(dataDir)))
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, hour, minute, second, reason] = NAME.exec(name) ?? [];
      const time = Date.parse(`${hour}:${minute}:${second}`);
      return reason ? { file: join(folderIn(dataDir), name), time, reason } : [];
    });
}

/** Adds a backup to the data folder's own, and returns its path. */
export async function keepBackup(
  db: mongo.Db,
  dataDir: string,
  reason: Reason,
  signal?: AbortSignal,
): Promise<string> {
  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  const time = new Date(Date.now()).toISOString().replaceAll(':', '');
  const file = join(folderIn(dataDir), `${time}-${reason}.gz`);
  await writeBackup(db, file, signal);
  return file;
}

/** Leaves an hourly backup for each hour of two days and each day of 30. Returns the newest. */
async function thin(dataDir: string): Promise<string | undefined> {
  const kept = new Map<string, string>();
  for (const { file, time, reason } of await list(dataDir)) {
    const age = Date.now() - time;
    const span = age < 2 * DAY_MS ? HOUR_MS : DAY_MS;
    const slot = reason === 'hourly' ? `${span} ${Math.floor(time / span)}` : file;
    if (file.endsWith(DRAFT_ENDING)) {
      if (age > HOUR_MS) await rm(file, { force: true });
    } else if (kept.size > 0 && (kept.has(slot) || age > 30 * DAY_MS - HOUR_MS)) {
      await rm(file, { force: true });
    } else kept.set(slot, file);
  }
  const [newest, ...older] = kept.values();
  const needed = newest ? 2 * (await stat(newest)).size : 0;
  for (const file of older.reverse()) {
    if ((await roomIn(folderIn(dataDir))) < needed) await rm(file, { force: true });
  }
  return newest;
}

async function digestOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/** Thins the folder, and adds a backup unless nothing has changed since the newest. */
export async function hourlyBackup(
  db: mongo.Db,
  dataDir: string,
  signal?: AbortSignal,
): Promise<void> {
  const newest = await thin(dataDir);
  const file = await keepBackup(db, dataDir, 'hourly', signal);
  if (newest && (await digestOf(newest)) === (await digestOf(file))) await rm(file);
  else await thin(dataDir);
}
