import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '@/server/config/settings';
import type { ServerSettings } from '@/server/server';
import { freshDatabaseUri } from './database';
import { clientOf } from './server';

/** The real server in a process of its own, so that several can run, and one can be killed. */
export async function startServerProcess(
  overrides: Partial<ServerSettings> = {},
  nodeFlags: string[] = [],
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tryout-process-'));
  const settings = {
    ...readSettings({ PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'debug' }),
    ...overrides,
    mongoUri: overrides.mongoUri ?? freshDatabaseUri(),
  };
  const child = fork(require.resolve('./serverProcessMain'), {
    execArgv: ['--import', 'tsx', ...nodeFlags],
    silent: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(() => rm(dataDir, { recursive: true, force: true }));

  async function ask(message) {
    child.send(message);
    const answer = await Promise.race([once(child, 'message'), ended]);
    if (!answer) throw new Error(`The server process ended:\n${output}`);
    return answer[0];
  }

  return {
    ...clientOf(await ask(settings)),
    settings,
    /** All that it has logged or printed. */
    output: () => output,
    peakMemoryMb: () => ask('memory'),
    /** Ends it as `kill -9` does. */
    async kill() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
