import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { MONGODB_SERIES } from './binary';
import type { DatabaseFolder } from './folder';
import { REPLICA_SET, shutDown } from './replicaSet';

/** Stands between us and mongod. Its stdin closes however we end, `kill -9` included. */
const GUARD = `
const [program, ...args] = process.argv.slice(1);
const mongod = require('node:child_process').spawn(program, args, { stdio: ['ignore', 1, 1] });
mongod.on('exit', (code) => process.exit(code ?? 1));
process.stdin.on('close', () => mongod.kill()).resume();
process.on('SIGTERM', () => mongod.kill());
`;

const WAITING_FOR_CONNECTIONS = /"id":23016,/;
const FOLDER_LOCKED = 'DBPathInUse';
const COMPLAINT = /^[^{]|"s":"[EF]"/;
const SHUTDOWN_MS = 30_000;
const EXIT_PORT_BUSY = 48;
const EXIT_WRONG_VERSION = 62;

export class PortBusyError extends Error {}
export class FolderInUseError extends Error {}

export interface Mongod {
  /** Settles when the process has gone, for whatever reason. */
  ended: Promise<unknown>;
  stop(): Promise<void>;
}

/** Runs mongod on loopback, and resolves once it takes connections. */
export function runMongod(program: string, folder: DatabaseFolder, port: number): Promise<Mongod> {
  // Detached, so that Ctrl-C reaches only the server, which finishes its writes and then stops us.
  const guard = spawn(process.execPath, ['-e', GUARD, '--', program, ...options(folder, port)], {
    stdio: ['pipe', 'pipe', 'ignore'],
    detached: true,
    windowsHide: true,
  });
  const ended = once(guard, 'exit');
  const stop = async (): Promise<void> => {
    // On Windows the guard can only kill outright.
    if (process.platform === 'win32' && guard.exitCode === null) {
      await shutDown(port, folder.record.password);
      await Promise.race([ended, sleep(SHUTDOWN_MS, undefined, { ref: false })]);
    }
    guard.stdin.destroy();
    await ended;
  };

  return new Promise((resolve, reject) => {
    // The log quotes slow queries, names and all, so it is read until start-up ends and never kept.
    const log = createInterface({ input: guard.stdout });
    const complaints: string[] = [];
    log.on('line', (line) => {
      if (COMPLAINT.test(line)) complaints.push(line);
      if (!WAITING_FOR_CONNECTIONS.test(line)) return;
      log.close();
      guard.stdout.resume();
      resolve({ ended, stop });
    });
    guard.on('close', (code) => reject(explainExit(code, complaints.join('\n'), folder, port)));
    ended.catch(reject);
  });
}

function options({ dbPath, keyFile }: DatabaseFolder, port: number): string[] {
  return [
    `--dbpath=${dbPath}`,
    '--bind_ip=127.0.0.1',
    `--port=${port}`,
    `--replSet=${REPLICA_SET}`,
    `--keyFile=${keyFile}`,
    '--oplogSize=128',
    '--quiet',
    '--setParameter=diagnosticDataCollectionEnabled=false',
    // There is no other member to hand over to, so there is nothing to wait for.
    '--setParameter=shutdownTimeoutMillisForSignaledShutdown=0',
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
  ];
}

function explainExit(
  code: number | null,
  complaints: string,
  { root }: DatabaseFolder,
  port: number,
): Error {
  if (code === EXIT_PORT_BUSY) return new PortBusyError(`MongoDB's port ${port} is in use.`);
  if (code === EXIT_WRONG_VERSION) {
    return new Error(`${root} was written by a MongoDB other than ${MONGODB_SERIES}.`);
  }
  if (complaints.includes(FOLDER_LOCKED)) {
    return new FolderInUseError(
      `${root} is in use by another copy. Stop that one, or give this one its own DATA_DIR.`,
    );
  }
  return new Error(`MongoDB stopped while starting (exit code ${code}).\n${complaints}`);
}
