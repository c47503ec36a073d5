import mongoose from 'mongoose';
import { newcomer } from '@/scripts/lib/apiCaller';
import { forgetCaller } from '@/server/accounts/recentCallers';
import type { Api } from '@/sync/api/api';
import { httpApi } from '@/sync/api/httpApi';
import { memoryApi } from './environment';
import { backUpMemory } from './memoryBackup';
import { serverForTests } from './overHttp';

export interface Backend {
  api: Api;
  /** Returns how to put the leagues and accounts back as they are now. The real server keeps later sign-ins, unless told. */
  backUp(options?: { withSignIns: boolean }): Promise<() => unknown>;
}

async function backUpDatabase({ withSignIns = false } = {}) {
  const [rows, users, sessions] = ['leaguerows', 'users', 'sessions'].map((name) =>
    mongoose.connection.collection(name),
  );
  const saved = await rows.find({ kind: { $ne: 'syncTimes' } }).toArray();
  const people = await users.find().toArray();
  const signIns = withSignIns ? await sessions.find().toArray() : [];
  const userIds = people.map(({ _id }) => _id);
  return async () => {
    await users.deleteMany({});
    if (people.length > 0) await users.insertMany(people);
    for (const one of signIns) await sessions.replaceOne({ _id: one._id }, one);
    for (const { _id } of await sessions.find({ userId: { $nin: userIds } }).toArray()) {
      await sessions.deleteOne({ _id });
      forgetCaller(String(_id));
    }
    await rows.deleteMany({});
    if (saved.length > 0) await rows.insertMany(saved);
  };
}

/** Declares the same tests for the in-memory `Api` and for the real server. */
export function onBothServers(declareTests: (backend: Backend) => void) {
  afterEach(() => jest.restoreAllMocks());
  describe('in memory', () => {
    const api = memoryApi();
    declareTests({ api, backUp: async () => backUpMemory(api) });
  });
  describe('on the real server', () => {
    const server = serverForTests();
    const backend = { backUp: backUpDatabase } as Backend;
    beforeAll(() => void (backend.api = httpApi(server.url)));
    declareTests(backend);
  });
}

export const newAccount = (api: Api, displayName?: string) => api.signUp(newcomer(displayName));
