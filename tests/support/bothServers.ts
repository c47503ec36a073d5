import mongoose from 'mongoose';
import { newcomer } from '@/scripts/lib/apiCaller';
import type { Api } from '@/sync/api/api';
import { httpApi } from '@/sync/api/httpApi';
import { memoryApi } from './environment';
import { serverForTests } from './overHttp';

export interface Backend {
  api: Api;
  /** Returns how to put the leagues back as they are now. */
  backUp(): Promise<() => unknown>;
}

async function backUpLeagueRows() {
  const rows = mongoose.connection.collection('leaguerows');
  const saved = await rows.find({ kind: { $ne: 'syncTimes' } }).toArray();
  return () => rows.deleteMany({}).then(() => rows.insertMany(saved));
}

/** Declares the same tests for the in-memory `Api` and for the real server. */
export function onBothServers(declareTests: (backend: Backend) => void) {
  afterEach(() => jest.restoreAllMocks());
  describe('in memory', () => {
    const api = memoryApi();
    declareTests({ api, backUp: async () => api.leagues.backUp() });
  });
  describe('on the real server', () => {
    const server = serverForTests();
    const backend = { backUp: backUpLeagueRows } as Backend;
    beforeAll(() => void (backend.api = httpApi(server.url)));
    declareTests(backend);
  });
}

export const newAccount = (api: Api, displayName?: string) => api.signUp(newcomer(displayName));
