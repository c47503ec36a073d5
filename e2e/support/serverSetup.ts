import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SERVER_BUNDLE } from '@/scripts/lib/paths';
import { run } from '@/scripts/lib/run';
import { spawnServer } from '@/scripts/lib/serverProcess';
import { privateDatabaseUri } from '@/server/database/privateDatabase';

/** Builds what is stale and starts the real server once, on a port and a folder of its own. */
export default async function setUpServer() {
  await run(process.execPath, ['scripts/run.js', 'build']);
  const dataDir = await mkdtemp(join(tmpdir(), 'tryout-e2e-'));
  const server = await spawnServer([process.execPath, SERVER_BUNDLE], dataDir, {
    DATA_DIR: dataDir,
    LOG_LEVEL: 'warn',
  });
  server.child.stdout?.pipe(process.stdout);
  server.child.stderr?.pipe(process.stderr);
  process.env.E2E_URL = server.url;
  process.env.E2E_DATA_DIR = dataDir;
  process.env.E2E_MONGODB_URI = await privateDatabaseUri(dataDir);

  return async () => {
    await server.stop();
    await rm(dataDir, { recursive: true, force: true });
  };
}
