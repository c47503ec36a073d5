import { setTimeout as sleep } from 'node:timers/promises';
import { findMongod } from './binary';
import { openFolder, readRecord, recordRun, type DatabaseFolder } from './folder';
import { freePort } from './freePort';
import { isRunning } from './isRunning';
import { FolderInUseError, PortBusyError, runMongod, type Mongod } from './mongod';
import { connectionUri, prepareReplicaSet, shutDown } from './replicaSet';

const RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;
/** How long a locked folder is waited for, when its last server is alive and when it is gone. */
const PATIENCE_MS = { running: 4_000, gone: 60_000 };

export interface PrivateDatabaseOptions {
  dataDir: string;
  mongodPath?: string;
  report?: (line: string) => void;
}

export interface PrivateDatabase {
  uri: string;
  stop(): Promise<void>;
}

/** Runs a MongoDB that only this server can use, and restarts it whenever it dies. */
export async function startPrivateDatabase({
  dataDir,
  mongodPath,
  report = () => undefined,
}: PrivateDatabaseOptions): Promise<PrivateDatabase> {
  const program = await findMongod(mongodPath, report);
  const folder = await openFolder(dataDir);
  const { password } = folder.record;
  const { mongod, port } = await claimFolder(program, folder);
  try {
    await recordRun(folder, port);
    await prepareReplicaSet(port, password);
  } catch (error) {
    await mongod.stop();
    throw error;
  }
  // On the same port, since that is where the server's connections are retrying.
  const restart = async (): Promise<Mongod> => {
    await shutDown(port, password);
    return runMongod(program, folder, port);
  };
  return { uri: connectionUri(port, password), stop: keepRunning(mongod, restart, report) };
}

/** The address of the private database in `dataDir`, which answers while its server runs. */
export async function privateDatabaseUri(dataDir: string): Promise<string> {
  const { lastRun, password } = await readRecord(dataDir);
  if (!lastRun) throw new Error(`The database in ${dataDir} has not been started yet.`);
  return connectionUri(lastRun.port, password);
}

async function claimFolder(
  program: string,
  folder: DatabaseFolder,
): Promise<{ mongod: Mongod; port: number }> {
  const { lastRun, password } = folder.record;
  const abandoned = lastRun !== undefined && !isRunning(lastRun.pid);
  const deadline = Date.now() + (abandoned ? PATIENCE_MS.gone : PATIENCE_MS.running);
  let port = lastRun?.port ?? (await freePort());
  for (;;) {
    try {
      return { mongod: await runMongod(program, folder, port), port };
    } catch (error) {
      if (error instanceof PortBusyError && Date.now() < deadline + PATIENCE_MS.gone) {
        port = await freePort();
        continue;
      }
      // After a `kill -9`, the last mongod may still be closing its files.
      if (!(error instanceof FolderInUseError) || Date.now() > deadline) throw error;
      if (abandoned) await shutDown(lastRun.port, password);
      await sleep(RETRY_MS);
    }
  }
}

/** Returns the function that stops it for good. */
function keepRunning(
  first: Mongod,
  restart: () => Promise<Mongod>,
  report: (line: string) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopAsked = new Promise((resolve) => signal.addEventListener('abort', resolve));

  async function supervise(): Promise<void> {
    let mongod = first;
    let pause = RETRY_MS;
    for (;;) {
      await Promise.race([mongod.ended, stopAsked]);
      if (signal.aborted) return mongod.stop();
      report('MongoDB stopped unexpectedly. Starting it again');
      try {
        mongod = await restart();
        pause = RETRY_MS;
      } catch (error) {
        report((error as Error).message);
        await sleep(pause, undefined, { signal }).catch(() => undefined);
        pause = Math.min(pause * 2, LONGEST_RETRY_MS);
      }
    }
  }

  const supervised = supervise();
  return () => {
    stopping.abort();
    return supervised;
  };
}
