import { toRow } from '@/server/commit/documents';
import { leagueRows } from '@/server/models/LeagueRow';
import { pullThrough, pullWhole } from '@/scripts/lib/pullWhole';
import { startTestServer, type TestAccount, type TestServer } from './server';
import { leaguePlan, outcomeOf } from './changes';

/** Runs the real server for the tests of a file or a `describe`. Filled in before the first. */
export function serverForTests() {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterAll(() => server.close());
  return server;
}

/** Sends changes, and returns each one's outcome. */
export async function sync(account: TestAccount, changes: unknown[]) {
  const answer = await account.call('POST', '/sync', { changes });
  if (answer.status !== 200) throw new Error(`/sync answered ${outcomeOf(answer)}`);
  return answer.body.results.map(outcomeOf) as string[];
}

/** Sends changes that must all be accepted, in as many requests as it takes. */
export async function syncAll(account: TestAccount, changes: unknown[]) {
  for (let from = 0; from < changes.length; from += 5000) {
    const outcomes = await sync(account, changes.slice(from, from + 5000));
    expect([...new Set(outcomes)]).toEqual(['200']);
  }
}

export function pullAs(account: TestAccount, leagueId: string, after?: string) {
  const call = async (method, path) => (await account.call(method, path)).body;
  return pullWhole(pullThrough(call), leagueId, after);
}

export async function makeLeague(
  owner: TestAccount,
  coaches: TestAccount[] = [],
  size?: Parameters<typeof leaguePlan>[0],
) {
  const plan = leaguePlan(size);
  await syncAll(owner, plan.changes);
  const { code } = (await owner.call('POST', `/leagues/${plan.leagueId}/invites`)).body;
  const joins = await Promise.all(coaches.map((coach) => coach.call('POST', '/join', { code })));
  expect(joins.map(outcomeOf)).toEqual(coaches.map(() => '200'));
  return {
    ...plan,
    code,
    ratings: async () =>
      (await owner.call('GET', `/tryouts/${plan.tryoutId}/ratings`)).body.ratings,
    /** All that is stored of it. Any commit moves its head, so even one with nothing to show is noticed. */
    contents: async () =>
      (
        await leagueRows()
          .find({ leagueId: plan.leagueId, kind: { $ne: 'syncTimes' } })
          .sort('_id')
          .toArray()
      ).map(toRow),
  };
}
