import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { newcomer } from '@/scripts/lib/apiCaller';
import { SERVER_BUNDLE } from '@/scripts/lib/paths';
import { bundleServer } from '@/scripts/lib/serverBundle';
import { machineEnvironment, spawnServer, type ServerProcess } from '@/scripts/lib/serverProcess';

export const ACCOUNT = newcomer();

/** Lets a test file run real copies of the command, and leaves none of them or their data behind. */
export function realCopies() {
  const started: ServerProcess[] = [];
  const folders: string[] = [];

  jest.setTimeout(120_000);
  beforeAll(bundleServer);
  afterEach(async () => {
    await Promise.all(started.splice(0).map((copy) => copy.stop()));
    for (const folder of folders.splice(0)) {
      rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
    }
  });

  return {
    newFolder() {
      folders.push(mkdtempSync(join(tmpdir(), 'tryout-process-')));
      return folders.at(-1)!;
    },
    async start(
      folder: string,
      settings: Record<string, string> = {},
      command: [string, ...string[]] = [process.execPath, SERVER_BUNDLE],
    ) {
      const copy = await spawnServer(command, folder, settings);
      started.push(copy);
      return copy;
    },
  };
}

/** Runs one of the commands that end by themselves. It rejects with what the command printed. */
export function command(folder: string, words: string, settings: Record<string, string> = {}) {
  const options = { cwd: folder, env: { ...machineEnvironment(), ...settings } };
  return promisify(execFile)(process.execPath, [SERVER_BUNDLE, ...words.split(' ')], options);
}

/** The process that holds the folder's database, or 0 after it has shut down cleanly. */
export function mongodPid(folder: string) {
  return Number(readFileSync(join(folder, 'data/mongodb/files/mongod.lock'), 'utf8'));
}
