import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '@/server/config/settings';
import { type ServerSettings, startServer } from '@/server/server';
import { freshDatabaseUri } from './database';

export const PASSWORD = 'orange cones at noon';

interface CallOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is. */
  raw?: string | Uint8Array;
  headers?: Record<string, string>;
}

/** Calls the API at `url` over real HTTP. */
export function clientOf(url: string) {
  async function call(method: string, path: string, options: CallOptions = {}) {
    const { token, body, raw = JSON.stringify(body), headers } = options;
    const response = await fetch(url + path, {
      method,
      body: raw,
      headers: {
        ...(raw === undefined ? {} : { 'content-type': 'application/json' }),
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** A new account, whose own `call` sends its token. */
  async function signUp(displayName = 'Sample Coach', email = `${randomUUID()}@example.org`) {
    const { status, body } = await call('POST', '/auth/signup', {
      body: { email, password: PASSWORD, displayName },
    });
    if (status !== 201) throw new Error(`Sign-up answered ${status}: ${JSON.stringify(body)}`);
    const { token, user } = body;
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
