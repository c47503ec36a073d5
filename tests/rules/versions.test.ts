import { PROTOCOL } from '@/core/protocol/wire';
import { httpApi } from '@/sync/api/httpApi';
import { outcomeOf } from '@/tests/support/changes';
import { makeLeague, serverForTests } from '@/tests/support/overHttp';
import { NONE, tryoutDay } from './phones';

const server = serverForTests();

const speaking = (version) => (url, init) =>
  fetch(url.replace(`protocol=${PROTOCOL}`, `protocol=${version}`), {
    ...init,
    body: init.body?.replace(`"protocol":${PROTOCOL}`, `"protocol":${version}`),
  });

test.each([
  ['an app that is older than its server', speaking(PROTOCOL - 1), 'update_needed'],
  ['an app that is newer than its server', speaking(PROTOCOL + 1), 'server_outdated'],
])(
  'Rule 21: %s says so, syncs nothing, and sends its queue after the update',
  async (_name, odd, mismatch) => {
    let send = fetch;
    const { owner, coach, tryoutId, tap, shown, view, onServer } = await tryoutDay(
      httpApi(server.url, (url, init) => send(url, init)),
    );
    tap(owner, 1, 2);
    await owner.sync();
    send = odd;
    await coach.sync();
    expect([coach.client.status().mismatch, view(coach).copy.isUpToDate]).toEqual([
      mismatch,
      false,
    ]);

    await coach.restart();
    coach.intercept.listLeagues = async () => Promise.reject(new Error('Only the push is tried.'));
    tap(coach, 0, 4);
    await coach.sync();
    expect(coach.client.status()).toMatchObject({ mismatch, waiting: 1, notSaved: 0 });
    expect(shown(coach)).toEqual([4, NONE, NONE]);
    const { body } = await server.call('GET', `/tryouts/${tryoutId}/ratings`, {
      token: owner.session.token,
    });
    expect(body.ratings).toHaveLength(1);

    [send, coach.intercept] = [fetch, {}];
    await coach.sync();
    expect([coach.client.status().mismatch, await onServer()]).toEqual([undefined, [4, 2, NONE]]);
  },
);

test('Rule 21: the first release’s pull and packed push are refused whole, so it keeps its queue', async () => {
  const owner = await server.signUp();
  const { leagueId, tryoutId, athleteIds, skillIds, rate, ratings } = await makeLeague(owner);
  const { id, createdAt } = rate(0, 4);
  const push = {
    changes: [[id, createdAt, 4, 0, 1, 2, 3, -1], rate(1, 2)],
    ids: [leagueId, tryoutId, athleteIds[0], skillIds[0]],
  };
  expect(outcomeOf(await owner.call('GET', `/leagues/${leagueId}/changes?after=&known=`))).toBe(
    '409 update_needed',
  );
  expect(outcomeOf(await owner.call('POST', '/sync', push))).toBe('409 update_needed');
  expect(await ratings()).toEqual([]);
});

test.each([
  [[2, ['plain', 1]], '400 invalid'],
  [[1e9, ['objects']], '413 too_large'],
  [[5001, ['objects']], '413 too_large'],
])('the packed push %j is answered with %s', async (packed, outcome) => {
  const { call } = await server.signUp();
  expect(outcomeOf(await call('POST', '/sync', { protocol: PROTOCOL, packed }))).toBe(outcome);
});
