import { readFileSync } from 'node:fs';
import { mongo } from 'mongoose';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import { Store } from '@/sync/store';
import { freshDatabaseUri } from '../support/database';
import { testEnvironment } from '../support/environment';
import { memoryStorage } from '../support/memoryStorage';
import { startTestServer } from '../support/server';

// v1/ holds a database and one coach's device as release 1.0.0 wrote them. Never edit those files:
// a later format must still open them. The tryout went from 1–5 to 0–8 by converting, one coach has
// been removed, and an athlete and a skill have been deleted.
const fixture = (name) => readFileSync(`${__dirname}/v1/${name}.json`, 'utf8');
const database = mongo.BSON.EJSON.parse(fixture('database'));
const coach = database.users.find(({ email }) => email === 'coach@example.org');
const user = { id: coach._id, email: coach.email, displayName: coach.displayName };

function device(api) {
  const storage = memoryStorage(new Map(Object.entries(JSON.parse(fixture('device')))));
  return testEnvironment(api, { storage, setTimer: () => () => {} });
}

async function startSavedServer() {
  const mongoUri = freshDatabaseUri();
  const client = new mongo.MongoClient(mongoUri);
  for (const [name, documents] of Object.entries(database)) {
    if (documents.length > 0) await client.db().collection(name).insertMany(documents);
  }
  await client.close();
  return startTestServer({ mongoUri });
}

/** By bib, each skill's mean and the notes. */
function results(client) {
  const [view] = client.leagues();
  const [tryout] = view.tryouts();
  return Object.fromEntries(
    view.athletes().map(({ id, bib }) => {
      const { means, myNote, otherNotes } = view.scorecard(tryout.id, id);
      return [bib, [means, ...[myNote, ...otherNotes.map(({ text }) => text)].filter(Boolean)]];
    }),
  );
}

const none = undefined;
const SAVED = {
  7: [[4, 0, none], 'Quick off the mark'],
  12: [[none, none, none]],
  15: [[6, none, none]],
};
const WITH_WAITING = {
  ...SAVED,
  7: [[4, none, none], 'Quick off the mark'],
  12: [[7, none, none], 'Strong arm, needs a glove'],
};

test('a version 1 device opens whole with no server', async () => {
  const env = device(httpApi('http://127.0.0.1', () => Promise.reject(new Error('No signal'))));
  const client = await Client.open(env, { token: '', user });
  const [view] = client.leagues();
  const { scale, tryout, skills } = view.setup(view.tryouts()[0].id);

  expect(view.league().name).toBe('Spring U10');
  expect(
    view
      .members()
      .map(({ displayName }) => displayName)
      .sort(),
  ).toEqual(['Former coach', 'Sample Coach', 'Sample Owner']);
  expect({ ...tryout, ...scale }).toMatchObject({ status: 'open', lowLabel: 'Learning', max: 8 });
  expect(skills.map(({ name, weight }) => `${name} ×${weight}`)).toEqual([
    'Sprint 40m ×1',
    'Agility ×1',
    'Accuracy ×2',
  ]);
  expect(results(client)).toEqual(WITH_WAITING);
  expect(client.status()).toMatchObject({ waiting: 3, hasDamage: false });
  expect(client.notSaved()).toMatchObject([
    { label: { name: 'Sample Withdrawn', skill: 'Sprint 40m' }, problem: { code: 'deleted' } },
  ]);
  expect(await new Store(env, user).replayLog.read(view.id)).toHaveLength(103);
});

test('a version 1 database opens whole, and takes that device’s waiting changes', async () => {
  const server = await startSavedServer();
  try {
    const api = httpApi(server.url);
    const signIn = (email) => api.signIn({ email, password: PASSWORD });
    const ownersDevice = testEnvironment(api, { setTimer: () => () => {} });
    const owner = await Client.open(ownersDevice, await signIn('owner@example.org'));
    await owner.syncNow();
    expect(results(owner)).toEqual(SAVED);

    const waiting = await Client.open(device(api), await signIn(coach.email));
    await waiting.syncNow();
    await owner.syncNow();
    expect(waiting.status()).toMatchObject({ waiting: 0, notSaved: 1 });
    expect(results(owner)).toEqual(WITH_WAITING);
  } finally {
    await server.close();
  }
});
