import { httpApi } from '@/sync/api/httpApi';
import { outcomeOf } from '@/tests/support/changes';
import { eventually } from '@/tests/support/eventually';
import { makeLeague } from '@/tests/support/overHttp';
import { startServerProcess } from '@/tests/support/serverProcess';

jest.setTimeout(180_000);

const servers = [];
beforeAll(async () => {
  servers.push(await startServerProcess());
  servers.push(await startServerProcess({ mongoUri: servers[0].mongoUri }));
});
afterAll(() => Promise.all(servers.map(({ kill }) => kill())));

test('Rule 12: with two API processes, a lost race is retried and never answered with 500', async () => {
  const { token, ...owner } = await servers[0].signUp();
  const league = await makeLeague({ token, ...owner }, [], { athletes: 100, skills: 4 });
  const outcomes = await Promise.all(
    [0, 1, 2, 3].map(async (writer) => {
      const mine = [];
      for (let nth = writer; nth < 400; nth += 4) {
        const body = { changes: [league.rate(nth, 4)] };
        mine.push(outcomeOf(await servers[writer % 2].call('POST', '/sync', { token, body })));
      }
      return mine;
    }),
  );
  expect([...new Set(outcomes.flat())]).toEqual(['200']);
  expect(await league.ratings()).toHaveLength(400);
});

test('Rule 12: one account creates ten leagues at once', async () => {
  const { token, call } = await servers[0].signUp();
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, at) =>
      servers[at % 2].call('POST', '/leagues', { token, body: { name: `League ${at}` } }),
    ),
  );
  expect([...new Set(answers.map(outcomeOf))]).toEqual(['201']);
  expect((await call('GET', '/leagues')).body.leagues).toHaveLength(10);
});

test('Rule 12: a page reaches a socket on another process', async () => {
  const owner = await servers[0].signUp();
  const { rate } = await makeLeague(owner);
  const onMoved = jest.fn();
  const stop = httpApi(servers[1].url)
    .as(owner.token)
    .listen({ onMoved, onConnect() {} });
  await eventually(async () => {
    await owner.call('POST', '/sync', { changes: [rate(0, 4)] });
    expect(onMoved.mock.lastCall[1].rows).toMatchObject([{ ratings: [{ value: 4 }] }]);
  }).finally(stop);
});
