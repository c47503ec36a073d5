import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { livePage } from '@/core/commit/news';
import { unpackPage } from '@/core/packing/messages';
import { PROTOCOL } from '@/core/protocol/wire';
import { commits } from '@/server/commit/committer';
import { put, remove } from '@/tests/support/changes';
import { eventually } from '@/tests/support/eventually';
import { makeLeague, pullAs, serverForTests, syncAll } from '@/tests/support/overHttp';

const server = serverForTests();
const sockets = [];
let owner, coach, other, league;
beforeAll(async () => {
  [owner, coach, other] = await Promise.all([1, 2, 3].map(() => server.signUp()));
});
beforeEach(async () => void (league = await makeLeague(owner, [coach, other], { athletes: 40 })));
afterEach(() => {
  jest.restoreAllMocks();
  for (const socket of sockets.splice(0)) socket.close();
});

/** The news of the commits that `work` makes, kept from the sockets. */
async function newsOf(work) {
  const emit = jest.spyOn(commits, 'emit').mockReturnValue(true);
  await work();
  const news = emit.mock.calls.map(([, , one]) => one);
  emit.mockRestore();
  return news;
}

/** Announces commits in one instant, under a league that has been idle. */
const announce = (name, news) => news.forEach((one) => commits.emit('stored', name, one));

async function listen({ token }, name) {
  const auth = { token, protocol: PROTOCOL };
  const socket = io(server.url, { auth, transports: ['websocket'], forceNew: true });
  sockets.push(socket);
  const heard = [];
  socket.on('moved', (id, page, confirm) => {
    if (id === name) heard.push(page && { ...unpackPage(JSON.parse(page)), confirm });
  });
  await once(socket, 'connect');
  return heard;
}

test('Rule 12: an idle league’s commit goes at once, and the next go together, as a pull would bring them', async () => {
  const news = await newsOf(async () => {
    for (const nth of [0, 1, 2, 3]) await syncAll(coach, [league.rate(nth, 4)]);
  });
  const heard = await listen(other, 'busy');
  announce('busy', [news[0], news[2], news[1], news[3]]);
  await eventually(() => expect(heard).toHaveLength(2));
  const [first, second, third, last] = news.map(({ cursor }) => cursor);
  expect(heard).toMatchObject([
    { cursor: first },
    { after: first, via: [second, third], cursor: last },
  ]);
  expect(heard[1].rows).toEqual((await pullAs(other, league.leagueId, first)).rows);
});

test('Rules 18 and 23: a tick’s page goes by who is a member, and what is private, at its end', async () => {
  const gone = await server.signUp();
  await gone.call('POST', '/join', { code: league.code });
  const news = await newsOf(async () => {
    for (const nth of [0, 1]) await syncAll(coach, [league.rate(nth, 4)]);
    await syncAll(owner, [put('tryout', { id: league.tryoutId, ownRatingsOnly: true })]);
    await owner.call('DELETE', `/leagues/${league.leagueId}/members/${gone.user.id}`);
  });
  const heard = await Promise.all([owner, coach, other, gone].map((one) => listen(one, 'private')));
  announce('private', news);
  await eventually(() => expect(heard.map(({ length }) => length)).toEqual([2, 2, 2, 2]));
  const all = ['evaluation', 'tryout', 'member'];
  const kinds = heard.map(([, page]) => page?.rows.map(({ kind }) => kind));
  expect(kinds).toEqual([all, all, all.slice(1), undefined]);
});

test('Rule 14: no page skips a commit, or carries what a later one erased', async () => {
  const id = league.athleteIds[0];
  const [noted, deleted, erased] = await newsOf(async () => {
    await syncAll(coach, [put('note', { ...league.cell(), text: 'Planted' })]);
    await syncAll(owner, [remove('athlete', { id })]);
    await owner.call('POST', `/athletes/${id}/erase`);
  });
  const hasPage = (...news) => livePage(news, owner.user.id) !== undefined;
  expect([hasPage(noted, deleted), hasPage(erased)]).toEqual([true, true]);
  expect([hasPage(noted, deleted, erased), hasPage(erased, noted)]).toEqual([false, false]);
});

test('Rule 20: a socket that falls behind gets only word to pull, until it catches up', async () => {
  const note = (nth) =>
    put('note', { ...league.cell(nth), text: randomBytes(250).toString('hex') });
  const [news] = await newsOf(() =>
    syncAll(
      coach,
      Array.from({ length: 20 }, (_, nth) => note(nth)),
    ),
  );
  const heard = await listen(other, 'weak');
  announce('weak', [news, news]);
  await eventually(() => expect(heard.map(Boolean)).toEqual([true, false]));
  heard[0].confirm();
  await eventually(async () => {
    announce('weak', [news]);
    await once(sockets[0], 'moved');
    expect(heard.at(-1)).toBeDefined();
  });
});
