import { run } from '@/scripts/lib/run';
import { startScratchServer } from '@/scripts/lib/scratchServer';
import { privateDatabaseUri } from '@/server/database/privateDatabase';

/** Builds what is stale and starts the real server once. Returns how to stop it. */
export default async function setUpServer() {
  await run(process.execPath, ['scripts/run.js', 'build']);
  const { url, dataDir, child, stop } = await startScratchServer({ LOG_LEVEL: 'warn' });
  child.stdout?.pipe(process.stdout);
  child.stderr?.pipe(process.stderr);
  process.env.E2E_URL = url;
  process.env.E2E_DATA_DIR = dataDir;
  process.env.E2E_MONGODB_URI = await privateDatabaseUri(dataDir);
  return () => stop();
}
