import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, SERVER_BUNDLE } from './paths';
import { spawnServer, type ServerProcess } from './serverProcess';

const PROBE = join(ROOT, 'scripts', 'lib', 'usageProbe.js');

export interface ScratchServer extends ServerProcess {
  dataDir: string;
  resourceUsage(): Promise<NodeJS.ResourceUsage>;
}

/** The built server, on a free port and in a new folder that is removed when it is stopped. */
export async function startScratchServer(
  settings: Record<string, string> = {},
  nodeFlags: string[] = [],
): Promise<ScratchServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'tryout-scratch-'));
  const removeFolder = (): Promise<void> => rm(dataDir, { recursive: true, force: true });
  const server = await spawnServer(
    [process.execPath, ...nodeFlags, '--require', PROBE, SERVER_BUNDLE],
    dataDir,
    { DATA_DIR: dataDir, ...settings },
  ).catch(async (error: unknown) => {
    await removeFolder();
    throw error;
  });
  return {
    ...server,
    dataDir,
    stop: (signal) => server.stop(signal).finally(removeFolder),
    async resourceUsage() {
      server.child.kill('SIGUSR2');
      const [line] = await once(server.child.stdout!, 'data');
      return JSON.parse(line);
    },
  };
}
