import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callApi, enter, newcomer, type CallOptions } from '@/scripts/lib/apiCaller';
import { readSettings } from '@/server/config/settings';
import { type ServerSettings, startServer } from '@/server/server';
import { freshDatabaseUri } from './database';

/** Calls the API at `url` over real HTTP, and gives refusals as answers. */
export function clientOf(url: string) {
  const call = (method: string, path: string, options?: CallOptions) =>
    callApi<any>(url, method, path, options);

  /** A new account, whose own `call` sends its token. */
  async function signUp(displayName?: string, email = newcomer().email) {
    const { token, user } = await enter(url, 'signup', { ...newcomer(displayName), email });
    return {
      token,
      user,
      email,
      call: (method: string, path: string, body?: unknown) => call(method, path, { token, body }),
    };
  }

  return { url, call, signUp };
}

/** The real server in this process, on a free port and a new database. One at a time. */
export async function startTestServer(overrides: Partial<ServerSettings> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tryout-server-'));
  const settings = {
    ...readSettings({ PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'error' }),
    mongoUri: freshDatabaseUri(),
    ...overrides,
  };
  const removeFolder = () => rm(dataDir, { recursive: true, force: true });
  const server = await startServer(settings).catch(async (error) => {
    await removeFolder();
    throw error;
  });
  return {
    ...clientOf(server.url),
    settings,
    close: () => server.close().then(removeFolder),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['signUp']>>;
