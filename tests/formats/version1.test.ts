import { PASSWORD } from '@/scripts/lib/apiCaller';
import { upsert } from '@/scripts/lib/leaguePlan';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import { testEnvironment } from '../support/environment';
import { openEveryTryout } from '../support/openEveryTryout';
import { startTestServer } from '../support/server';
import { forEachKill, withRoomFor } from './disks';
import { saved } from './saved';

// The tryout went from 1–5 to 0–8 by converting, one coach has been removed, and an athlete and a
// skill have been deleted.
const { user, device, loadDatabase } = saved('v1');

/** By bib, each skill's mean and the notes. */
async function results(client) {
  await openEveryTryout(client);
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

const offline = () => device();
const open = (env) => Client.open(env, { token: '', user });
const oldKeys = ({ storage }) => [...storage.values.keys()].filter((key) => key.startsWith('v1/'));

async function expectWhole(env) {
  const client = await open(env);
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
  expect(await results(client)).toEqual(WITH_WAITING);
  expect(client.status()).toMatchObject({ waiting: 3, hasDamage: false });
  expect(client.notSaved()).toMatchObject([
    { label: { name: 'Sample Withdrawn', skill: 'Sprint 40m' }, problem: { code: 'deleted' } },
  ]);
  // What its replay log held waits in the queue, until a sync finds it in the copy.
  expect(client['store'].queue.count('accepted')).toBeGreaterThanOrEqual(103);
  expect(client.preferences.get(`scoring/${tryout.id}`)).toHaveProperty('athleteId');
  expect(oldKeys(env)).toEqual([]);
}

test('a version 1 device opens whole with no server, and is migrated only once', async () => {
  const env = offline();
  await expectWhole(env);
  const write = jest.spyOn(env.storage, 'write');
  await expectWhole(env);
  expect(write).not.toHaveBeenCalled();
});

test('it opens whole after a kill at any write of its migration', () =>
  forEachKill(offline, open, expectWhole));

test('it opens whole on a disk with no room for a second copy of a page', () =>
  expectWhole(withRoomFor(300, offline())));

test('a kill on a full disk costs no waiting or refused change', () =>
  forEachKill(
    () => withRoomFor(0, offline()),
    open,
    async (env) => expect((await open(env)).status()).toMatchObject({ waiting: 3, notSaved: 1 }),
  ));

test('an account that is signed out is migrated too', async () => {
  const env = offline();
  const other = await Client.open(env, { token: '', user: { ...user, id: 'other', email: 'o' } });
  expect([other.status().waiting, oldKeys(env)]).toEqual([0, []]);
  await expectWhole(env);
});

test('a damaged page of its queue is still reported', async () => {
  const env = offline();
  env.storage.values.set(`v1/${user.id}/queue/0`, '[["cut');
  expect((await open(env)).status()).toMatchObject({ waiting: 3, hasDamage: true });
});

test('a version 1 database opens whole, and takes its devices’ waiting and refused changes', async () => {
  const server = await startTestServer({ mongoUri: await loadDatabase() });
  try {
    const api = httpApi(server.url);
    const signIn = (email) => api.signIn({ email, password: PASSWORD });
    const ownersDevice = testEnvironment(api, { setTimer: () => () => {} });
    const owner = await Client.open(ownersDevice, await signIn('owner@example.org'));
    await owner.syncNow();
    expect(await results(owner)).toEqual(SAVED);

    const waiting = await Client.open(device(api), await signIn(user.email));
    await waiting.syncNow();
    await owner.syncNow();
    expect(waiting.status()).toMatchObject({ waiting: 0, notSaved: 1 });
    expect(await results(owner)).toEqual(WITH_WAITING);

    const [view] = owner.leagues();
    const [{ id: tryoutId, scales }] = view.tryouts();
    const [, jose, tess] = view.athletes().toSorted((a, b) => a.bib - b.bib);
    const skillId = view.setup(tryoutId).skills[1].id;
    const rated = { tryoutId, athleteId: jose.id, skillId, value: 5, scaleId: scales[0].id };
    const refused = [
      ['confirm_again', 'athlete', 'delete', { id: tess.id, confirmedAt: '1.abc' }],
      ['scale_changed', 'rating', 'upsert', rated],
    ].map(([code, entity, op, fields]) => {
      const createdAt = new Date().toISOString();
      const payload = { ...fields, updatedAt: createdAt };
      const change = { id: owner.newId(), leagueId: view.id, entity, op, createdAt, payload };
      return { state: 'refused', change, label: {}, problem: { code, message: '' } };
    });
    await owner.close();
    ownersDevice.storage.values.set(
      `v1/${owner.user.id}/queue/0`,
      JSON.stringify([[], ...refused]),
    );
    const asked = await Client.open(ownersDevice, await signIn('owner@example.org'));
    expect(asked.status().notSaved).toBe(2);
    asked.sendAgain(refused.map(({ change }) => change.id));
    await asked.syncNow();
    await waiting.syncNow();
    expect(await results(waiting)).toEqual({
      7: WITH_WAITING[7],
      12: [[7, 8, none], 'Strong arm, needs a glove'],
    });
  } finally {
    await server.close();
  }
});

test('a rating that version 1 refused replaces a final one only when the coach sends it again', async () => {
  const server = await startTestServer({ mongoUri: await loadDatabase() });
  try {
    const api = httpApi(server.url);
    const session = await api.signIn({ email: 'owner@example.org', password: PASSWORD });
    const newDevice = () => testEnvironment(api, { setTimer: () => () => {} });
    const owner = await Client.open(newDevice(), session);
    await owner.syncNow();
    const [view] = owner.leagues();
    const [{ id: tryoutId, scales }] = view.tryouts();
    const athleteId = view.athletes().find(({ bib }) => bib === '12').id;
    const skillId = view.setup(tryoutId).skills[0].id;
    const place = { tryoutId, athleteId, skillId };
    owner.submit(view.id, [upsert('rating', { ...place, value: 5 })]);
    await owner.syncNow();

    // It was refused after a first closing. The tryout has been reopened and closed again since.
    const createdAt = new Date(owner.now() + 1).toISOString();
    const payload = { ...place, value: 1, scaleId: scales.at(-1).id, updatedAt: createdAt };
    const change = {
      ...upsert('rating', payload),
      id: owner.newId(),
      leagueId: view.id,
      createdAt,
    };
    const problem = { code: 'tryout_closed', message: '' };
    await new Promise((resume) => setTimeout(resume, 20));
    owner.submit(view.id, [upsert('tryout', { id: tryoutId, status: 'closed' })]);
    await owner.syncNow();

    const env = newDevice();
    const page = [[], { state: 'refused', change, label: {}, problem }];
    env.storage.values.set(`v1/${owner.user.id}/queue/0`, JSON.stringify(page));
    const upgraded = await Client.open(env, session);
    async function final() {
      for (const client of [upgraded, upgraded, owner]) await client.syncNow();
      return [(await results(owner))[12][0][0], upgraded.status().notSaved];
    }
    expect(await final()).toEqual([5, 1]);
    upgraded.sendAgain([change.id]);
    expect(await final()).toEqual([1, 0]);
  } finally {
    await server.close();
  }
});
