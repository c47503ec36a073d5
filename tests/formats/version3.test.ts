import Papa from 'papaparse';
import { resultsCsv } from '@/core/export/results';
import { recentlyDeleted } from '@/core/reading/deleted';
import { runJob } from '@/core/utils/job';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import { testEnvironment } from '../support/environment';
import { openEveryTryout } from '../support/openEveryTryout';
import { startTestServer } from '../support/server';
import { saved } from './saved';

// An imported roster has an extra column, a child off the roster, one deleted and one erased. First day
// has walk-ups, a merge, a leave-out and a converted scale, and is closed. Final is evened, counts First
// day with it, and has measures by place and in bands, a choice of several, and entries set aside.
// The device is the coach's. A rating and a note wait, and a rating after the closing is in Not saved.
const { user, fixture, device, loadDatabase, setClock } = saved('v3');

beforeEach(() => setClock());
afterEach(() => jest.restoreAllMocks());

/** The saved times are in UTC, and an export's are local. */
function linesOf(csv, zone) {
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  return data.map(({ Time, ...rest }) => ({ ...rest, at: Time && Date.parse(Time + zone) }));
}

async function expectSameExports(client) {
  await openEveryTryout(client);
  const [view] = client.leagues();
  const exports = JSON.parse(fixture('exports'));
  expect(view.tryouts()).toHaveLength(2);
  for (const { id, name } of view.tryouts()) {
    for (const [form, before] of Object.entries(exports[name])) {
      const after = await runJob(resultsCsv(view.state, view.setup(id), form), () => {});
      expect(linesOf(after, '')).toEqual(linesOf(before, 'Z'));
    }
  }
}

test('a version 3 device opens whole with no server', async () => {
  const client = await Client.open(device(), { token: '', user });
  await expectSameExports(client);
  expect(client.status()).toMatchObject({ waiting: 2, notSaved: 1, hasDamage: false });
});

test('a version 3 database opens whole, and takes that device’s changes', async () => {
  const server = await startTestServer({ mongoUri: await loadDatabase() });
  try {
    const api = httpApi(server.url);
    const signIn = (email) => api.signIn({ email, password: PASSWORD });
    const coach = await Client.open(device(api), await signIn(user.email));
    await coach.syncNow();
    expect(coach.status()).toMatchObject({ waiting: 0, notSaved: 1 });

    const newDevice = testEnvironment(api, { setTimer: () => () => {} });
    const owner = await Client.open(newDevice, await signIn('owner@example.org'));
    await owner.syncNow();
    await expectSameExports(owner);
    expect(owner.leagues()[0].read(recentlyDeleted)).toMatchObject([{ firstName: 'Fay' }]);
  } finally {
    await server.close();
  }
});
