import { PASSWORD } from '@/scripts/lib/apiCaller';
import { upsert } from '@/scripts/lib/leaguePlan';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import { beforeAndAfterRefill } from '../simulation/checks/givenBack';
import { testEnvironment } from '../support/environment';
import { openEveryTryout } from '../support/openEveryTryout';
import { startTestServer } from '../support/server';
import { forEachKill, withRoomFor } from './disks';
import { saved } from './saved';

// The tryout has each kind of skill. It went from 1–5 to 0–8 by converting, then to 0–3 and back by
// undoing. A walk-up is merged into José, a removed coach is left out, one athlete is deleted and one
// erased. After the device last synced, the owner closed it and moved Mina up to U12.
const { user, device, loadDatabase, setClock } = saved('v2');

beforeEach(() => setClock());
afterEach(() => jest.restoreAllMocks());

/** Each listed athlete's means, choice and notes. */
async function results(client) {
  await openEveryTryout(client);
  const [view] = client.leagues();
  const [tryout] = view.tryouts();
  return Object.fromEntries(
    view.athletesIn(tryout.id).map(({ id, firstName, ageGroup, bib }) => {
      const { means, chosen, myNote, otherNotes } = view.scorecard(tryout.id, id);
      const all = [...means, ...chosen.flat(), myNote, ...otherNotes.map(({ text }) => text)];
      return [`${firstName} ${ageGroup} #${bib}`, all.filter(Boolean)];
    }),
  );
}

const SAVED = { 'Mina U10 #101': [6, 5, 4.5, 1, 'Quick off the mark'], 'José U10 #61': [8] };
const WITH_WAITING = { ...SAVED, 'José U10 #61': [8, 5, 'Strong arm'] };

const openOffline = (env) => Client.open(env, { token: '', user });

async function expectWhole(env) {
  const client = await openOffline(env);
  const [view] = client.leagues();
  expect(await results(client)).toEqual(WITH_WAITING);
  expect(view.setup(view.tryouts()[0].id).skills[0]).toMatchObject({
    labels: { stepLabels: [{ value: 6, label: 'Good' }] },
    rubric: [{ from: 6, to: 8, text: 'Squares it up' }],
  });
  expect(client.status()).toMatchObject({ waiting: 2, notSaved: 1, hasDamage: false });
  // What its replay log held waits in the queue, until a sync finds it in the copy.
  expect(client['store'].queue.count('accepted')).toBeGreaterThan(110);
  expect(env.storage.values.get(`v3/${user.id}/record/account`)).toContain(user.email);
  expect([...env.storage.values.keys()].filter((key) => !key.startsWith('v3/'))).toEqual([]);
}

test('a version 2 device opens whole with no server, after a kill at any write of its migration', () =>
  forEachKill(device, openOffline, expectWhole));

test('its copy, with every kind of skill and scale, refills an empty server with the same exports', async () => {
  const client = await openOffline(device());
  await openEveryTryout(client);
  const { before, after, refused } = beforeAndAfterRefill(client.leagues()[0].state);
  expect([after, refused]).toEqual([before, []]);
});

test('it opens whole on a disk with no room for a second copy of a file', () =>
  expectWhole(withRoomFor(300, device())));

test('a kill on a full disk costs no waiting or refused change', () =>
  forEachKill(
    () => withRoomFor(0, device()),
    openOffline,
    async (env) =>
      expect((await openOffline(env)).status()).toMatchObject({ waiting: 2, notSaved: 1 }),
  ));

test('a version 2 database opens whole, takes that device’s changes, and restores', async () => {
  const server = await startTestServer({ mongoUri: await loadDatabase() });
  try {
    const api = httpApi(server.url);
    const open = async (env, email) =>
      Client.open(env, await api.signIn({ email, password: PASSWORD }));
    const owner = await open(
      testEnvironment(api, { setTimer: () => () => {} }),
      'owner@example.org',
    );
    await owner.syncNow();
    expect(await results(owner)).toEqual(SAVED);

    await (await open(device(api), user.email)).syncNow();
    const [view] = owner.leagues();
    const memberIds = view.members().map(({ userId }) => userId);
    expect(view.tryouts()[0].membersThen).toEqual(memberIds.sort());
    const { id } = view.state.all('athlete').find(({ deleted }) => deleted);
    owner.submit(view.id, [upsert('athlete', { id, restore: true })]);
    await owner.syncNow();
    expect(await results(owner)).toEqual({ ...WITH_WAITING, 'Sample U10 #15': [4] });
  } finally {
    await server.close();
  }
});
