import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
// Jest applies no aliases to a global set-up file.
import { startPrivateDatabase } from '../../server/database/privateDatabase';

/** Starts the one MongoDB that the whole run shares, unless TEST_MONGODB_URI names another. */
export default async function setUpDatabase() {
  if (process.env.TEST_MONGODB_URI) return;
  const dataDir = await mkdtemp(join(tmpdir(), 'tryout-jest-'));
  const database = await startPrivateDatabase({
    dataDir,
    mongodPath: process.env.MONGOD_PATH,
    report: console.log,
  });
  process.env.TEST_MONGODB_URI = database.uri;
  globalThis.stopTestDatabase = async () => {
    delete process.env.TEST_MONGODB_URI;
    await database.stop();
    await rm(dataDir, { recursive: true, force: true });
  };
}

declare global {
  var stopTestDatabase: (() => Promise<void>) | undefined;
}
