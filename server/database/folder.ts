import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { MONGODB_SERIES } from './binary';
import { isRunning } from './isRunning';
import { textOf } from './platform';

const FORMAT = 1;

const recordSchema = z.object({
  format: z.number(),
  mongodb: z.string(),
  password: z.string(),
  /** Where the database last listened, and the process that ran it. */
  lastRun: z.object({ port: z.number(), pid: z.number() }).optional(),
});
export type FolderRecord = z.infer<typeof recordSchema>;

export interface DatabaseFolder {
  root: string;
  dbPath: string;
  keyFile: string;
  record: FolderRecord;
}

/** Opens the database's part of the data folder, making it and its credentials the first time. */
export async function openFolder(dataDir: string): Promise<DatabaseFolder> {
  const root = rootIn(dataDir);
  const dbPath = join(root, 'files');
  await mkdir(dbPath, { recursive: true, mode: 0o700 });
  if (!existsSync(recordPath(root))) {
    const first = { format: FORMAT, mongodb: MONGODB_SERIES, password: secret() };
    // A link never replaces a file: of two copies that start at once, one password wins.
    await writePrivately(recordPath(root), JSON.stringify(first), link).catch((error) => {
      if (error.code !== 'EEXIST') throw error;
    });
  }
  const record = await readRecord(dataDir);
  // A lone member shares its key with nobody, and a new file has the mode that mongod insists on
  // even when the folder came out of a backup.
  const keyFile = join(root, 'member.key');
  await writePrivately(keyFile, secret(), rename);
  return { root, dbPath, keyFile, record };
}

export async function readRecord(dataDir: string): Promise<FolderRecord> {
  const path = recordPath(rootIn(dataDir));
  let record: FolderRecord;
  try {
    record = recordSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch {
    throw new Error(`${path} is missing or damaged. Check DATA_DIR, or restore it from a backup.`);
  }
  if (record.format !== FORMAT || record.mongodb !== MONGODB_SERIES) {
    throw new Error(
      `${dataDir} holds format ${record.format} on MongoDB ${record.mongodb}, but this release ` +
        `reads format ${FORMAT} on MongoDB ${MONGODB_SERIES}. Run the release that wrote it.`,
    );
  }
  return record;
}

export async function recordRun({ root, record }: DatabaseFolder, port: number): Promise<void> {
  const next: FolderRecord = { ...record, lastRun: { port, pid: process.pid } };
  await writePrivately(recordPath(root), JSON.stringify(next), rename);
}

/** Whether a mongod is running on this folder. One that stops empties its lock file. */
export function isFolderOpen(dataDir: string): boolean {
  const pid = Number(textOf(join(rootIn(dataDir), 'files', 'mongod.lock')));
  return pid > 0 && isRunning(pid);
}

function rootIn(dataDir: string): string {
  return join(dataDir, 'mongodb');
}

function recordPath(root: string): string {
  return join(root, 'database.json');
}

function secret(): string {
  return randomBytes(32).toString('hex');
}

async function writePrivately(path: string, text: string, publish: typeof rename): Promise<void> {
  const draft = `${path}.${randomBytes(6).toString('hex')}`;
  await writeFile(draft, text, { mode: 0o600, flush: true });
  await publish(draft, path).finally(() => rm(draft, { force: true }));
}
