import Papa from 'papaparse';
import { resultsCsv } from '@/core/export/results';
import { runJob } from '@/core/utils/job';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { leagueRows } from '@/server/models/LeagueRow';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import { Copy } from '@/sync/copy/copy';
import { fromFile, toFiles } from '@/sync/storage/files';
import { beforeAndAfterRefill } from '../simulation/checks/givenBack';
import { testEnvironment } from '../support/environment';
import { openEveryTryout } from '../support/openEveryTryout';
import { startTestServer } from '../support/server';
import { forEachKill } from './disks';
import { saved } from './saved';

// Spring, Fall and Summer are closed, with roster edits and new athletes between them. Fall was closed
// twice, and Winter is reopened. Spring has absences, walk-ups who were merged unasked, parted and
// renumbered, a merge into a record with only a name, and leave-outs before and after a merge.
// The device is the owner's. A change of Summer's weights is in Not saved, and Winter's closing waits.
const { user, fixture, device, loadDatabase, setClock } = saved('v2seasons', 'owner@example.org');
const CLEARED_NOTE = 'Cleared note';

beforeEach(() => setClock());
afterEach(() => jest.restoreAllMocks());

/** The saved times are in UTC, and an export's are local. */
function linesOf(csv, zone) {
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  return data.map(({ Notes, Time, ...rest }) => ({ ...rest, at: Time && Date.parse(Time + zone) }));
}

/** An unnamed walk-up is now called so, and the evened average is empty until a tryout ranks by it. */
function asToday(line) {
  const evened = 'Evened average' in line && { 'Evened average': '' };
  return {
    ...line,
    ...evened,
    'First name': line['First name'] || (line['Last name'] ? '' : 'Walk-up'),
  };
}

async function expectSameExports(client) {
  await openEveryTryout(client);
  await client.syncNow();
  const [view] = client.leagues();
  const exports = Object.entries(JSON.parse(fixture('exports')));
  expect(exports).toHaveLength(3);
  for (const [name, files] of exports) {
    const setup = view.setup(tryoutNamed(client, name).id);
    for (const [form, before] of Object.entries(files)) {
      const after = await runJob(resultsCsv(view.state, setup, form), () => {});
      expect(linesOf(after, '')).toEqual(linesOf(before, 'Z').map(asToday));
    }
  }
}

const tryoutNamed = (client, name) =>
  client
    .leagues()[0]
    .tryouts()
    .find((tryout) => tryout.name === name);
const diskText = ({ storage }) => JSON.stringify([...storage.values.values()].map(fromFile));
const openOffline = (env) => Client.open(env, { token: '', user });

async function withServer(check) {
  const server = await startTestServer({ mongoUri: await loadDatabase() });
  try {
    const api = httpApi(server.url);
    const session = await api.signIn({ email: user.email, password: PASSWORD });
    await check(api, (env) => Client.open(env, session));
  } finally {
    await server.close();
  }
}

test('a device exports the same with no server, and keeps no cleared note, wherever it is killed', async () => {
  expect(diskText(device())).toContain(CLEARED_NOTE);
  await forEachKill(device, openOffline, async (env) => {
    const client = await openOffline(env);
    await expectSameExports(client);
    expect(client.status()).toMatchObject({ waiting: 1, notSaved: 1 });
    expect(client.preferences.get(`scoring/${tryoutNamed(client, 'Winter').id}`)).toBeDefined();
    expect(diskText(env)).not.toContain(CLEARED_NOTE);
  });
});

test('the server exports the same, takes a waiting closing, and is sent no refused edit', () =>
  withServer(async (api, open) => {
    expect(JSON.stringify(await leagueRows().find().toArray())).not.toContain(CLEARED_NOTE);
    const upgraded = await open(device(api));
    const takenForRestored = jest.spyOn(Copy.prototype, 'startOver');
    await upgraded.syncNow();
    await expectSameExports(upgraded);
    expect(upgraded.status()).toMatchObject({ waiting: 0, notSaved: 1 });
    expect(takenForRestored).not.toHaveBeenCalled();

    const fresh = await open(testEnvironment(api, { setTimer: () => () => {} }));
    await fresh.syncNow();
    await expectSameExports(fresh);
    const [view] = fresh.leagues();
    const winter = view.athletesIn(tryoutNamed(fresh, 'Winter').id);
    expect(tryoutNamed(fresh, 'Winter').stamps.list).toBeDefined();
    expect(winter.map(({ firstName }) => firstName)).toContain('Lou');
    for (const kind of ['athlete', 'tryout', 'checkIn', 'list']) {
      const rowsOf = ({ state }) => Object.fromEntries(state.all(kind).map((row) => [row.id, row]));
      expect(rowsOf(upgraded.leagues()[0])).toEqual(rowsOf(view));
    }
  }));

test('a device that has been upgraded refills an empty server with the same exports', async () => {
  const client = await openOffline(device());
  await openEveryTryout(client);
  const { before, after, refused } = beforeAndAfterRefill(client.leagues()[0].state);
  expect([after, refused]).toEqual([before, []]);
});

test('ratings that a device had erased by its own clock are fetched again', () =>
  withServer(async (api, open) => {
    const env = device(api);
    const { values } = env.storage;
    const key = [...values.keys()].find((one) => one.endsWith('.manifest'));
    const [manifest] = fromFile(values.get(key));
    const parts = manifest.parts.filter(({ name }) => !name.endsWith('others'));
    expect(parts.length).toBeLessThan(manifest.parts.length);
    values.set(key, [...toFiles([{ ...manifest, parts, erasedAt: 1 }])][0].text);
    const client = await open(env);
    await client.syncNow();
    await expectSameExports(client);
  }));

/** Makes the device one that joined long after, and has opened no tryout. */
function withoutRatings(env) {
  const { values } = env.storage;
  const key = [...values.keys()].find((one) => one.endsWith('.manifest'));
  const [manifest] = fromFile(values.get(key));
  for (const part of manifest.parts.filter(({ name }) => name !== 'league'))
    Object.assign(part, { files: [], unfiled: [], gaps: [{ commit: 0, id: '' }] });
  values.set(key, [...toFiles([manifest])][0].text);
  return env;
}

test('an old tryout that was never fetched stays so until it is opened', () =>
  withServer(async (api, open) => {
    for (const { _id, body } of await leagueRows().find({ kind: 'tryout' }).toArray()) {
      const longAgo = body.replace(/"closedAt":\d+/, '"closedAt":1');
      await leagueRows().updateOne({ _id }, { $set: { body: longAgo } });
    }
    const client = await open(withoutRatings(device(api)));
    await client.syncNow();
    const [{ copy, state }] = client.leagues();
    const { id } = tryoutNamed(client, 'Spring');
    expect(copy.ratingsOf(id)).toBe('absent');
    expect(state.under('evaluation', id)).toEqual([]);
    await expectSameExports(client);
  }));
