import { once } from 'node:events';
import { io } from 'socket.io-client';
import { schemaParts } from '@/core/changes/schemaParts';
import { ENTITIES as TABLE } from '@/core/entities/table';
import { PROTOCOL } from '@/core/protocol/wire';
import { createApp } from '@/server/app';
import { newIds, outcomeOf, put, untilStampsPass } from '@/tests/support/changes';
import { eventually } from '@/tests/support/eventually';
import { makeLeague, serverForTests, sync, syncAll } from '@/tests/support/overHttp';

const server = serverForTests();
let owner, coach, removed, stranger;
beforeAll(async () => {
  [owner, coach, removed, stranger] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
});

async function newLeague() {
  const league = await makeLeague(owner, [coach, removed]);
  const { leagueId, tryoutId, eventId, skillIds, athleteIds } = league;
  await owner.call('DELETE', `/leagues/${leagueId}/members/${removed.user.id}`);
  const ids = { league: leagueId, tryout: tryoutId, event: eventId };
  // Each schema keeps its own fields, so one body serves every call.
  const body = {
    ...{ ...league.cell(), leagueId, eventId, name: 'A', firstName: 'A', lastName: 'B' },
    ...{ date: '2027-03-15', value: 4, text: 'Quick' },
  };
  return { ...league, body, ids: { ...ids, skill: skillIds[0], athlete: athleteIds[0] } };
}

const ENTITIES = ['league', 'athlete', 'tryout', 'event', 'skill'];
const OPEN = [
  'GET /health',
  ...['signup', 'login', 'forgot', 'reset'].map((to) => `POST /auth/${to}`),
];
const ANY_ACCOUNT = [
  ...[
    'POST /auth/logout',
    'GET /account',
    'PATCH /account',
    'DELETE /account',
    'GET /leagues',
    'POST /leagues',
  ],
  ...['GET /join/:code', 'POST /join', 'POST /sync'],
  // Only a coach's goes through, which tests/contract/accounts.test.ts shows.
  'POST /leagues/:id/leave',
];
const MEMBERS = [
  'GET /leagues/:id/changes',
  'GET /leagues/:id/members',
  'GET /tryouts/:id/ratings',
];
const OWNER = [
  ...ENTITIES.flatMap((kind) => [`PATCH /${kind}s/:id`, `DELETE /${kind}s/:id`]),
  ...ENTITIES.slice(1).flatMap((kind) =>
    ['', '/:id/restore', '/:id/erase'].map((end) => `POST /${kind}s${end}`),
  ),
  ...['POST /leagues/:id/invites', 'GET /leagues/:id/invites', 'DELETE /leagues/:id/invites/:code'],
  'DELETE /leagues/:id/members/:userId',
];

function routesIn({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesIn(handle),
  );
}

/** Tries as each outsider, sees that nothing changed, then tries as those who may. */
async function expectAccess(league, isForCoaches, attempt) {
  const before = await league.contents();
  expect([await attempt(removed), await attempt(stranger)]).toEqual([
    '403 not_member',
    '403 not_member',
  ]);
  if (!isForCoaches) expect(await attempt(coach)).toBe('403 not_owner');
  expect(await league.contents()).toEqual(before);
  if (isForCoaches) expect(await attempt(coach)).toBe('200');
  expect(await attempt(owner)).toMatch(/^20[014]$/);
}

test('the table holds every route', () => {
  const { router } = createApp({ settings: server.settings, mailer: { post() {} } });
  expect(routesIn(router).sort()).toEqual([...OPEN, ...ANY_ACCOUNT, ...MEMBERS, ...OWNER].sort());
});

test('without a token, every route but the open ones is 401', async () => {
  for (const route of [...OPEN, ...ANY_ACCOUNT, ...MEMBERS, ...OWNER]) {
    const { status } = await server.call(...route.split(' '));
    expect([route, status === 401]).toEqual([route, !OPEN.includes(route)]);
  }
});

test.each([...MEMBERS, ...OWNER])('who may %s', async (route) => {
  const league = await newLeague();
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(':id', league.ids[pattern.split('/')[1].slice(0, -1)])
    .replace('/changes', `/changes?protocol=${PROTOCOL}`)
    .replace(':code', league.code)
    .replace(':userId', coach.user.id);
  if (/restore|erase/.test(path)) await owner.call('DELETE', path.replace(/\/\w+$/, ''));
  await expectAccess(league, MEMBERS.includes(route), async (who) =>
    outcomeOf(await who.call(method, path, method === 'GET' ? undefined : league.body)),
  );
});

test.each(
  Object.entries(TABLE).flatMap(([entity, { schemas }]) =>
    Object.keys(schemas(schemaParts)).map((op) => [entity, op]),
  ),
)('who may sync a %s %s, and not by way of their own league', async (entity, op) => {
  const league = await newLeague();
  const { athlete } = league.ids;
  const ids = { coachId: coach.user.id, checkInId: athlete, otherId: athlete };
  const fields = { ...league.body, bib: '61', until: 0, ...ids };
  // Only whoever added a walk-up can take them back.
  const adders = entity === 'walkUp' && op === 'delete' ? [coach, owner] : [];
  const walkUpIds = newIds(adders.length);
  for (const [at, who] of adders.entries())
    await sync(who, [put(entity, { ...fields, id: walkUpIds[at] })]);
  async function send(who, more = {}) {
    const id =
      walkUpIds[Number(who === owner)] ??
      league.ids[['different', 'erasure'].includes(entity) ? 'athlete' : entity] ??
      newIds(1)[0];
    const change = { ...put(entity, { ...fields, id }), op, ...more };
    await untilStampsPass();
    return (await sync(who, [change]))[0];
  }
  const own = await makeLeague(stranger);
  const before = await league.contents();
  // Discarding what was never refused does nothing, and so is never refused itself.
  expect(await send(stranger, { leagueId: own.leagueId })).toMatch(
    entity === 'refusal' ? '200' : /^40[39] /,
  );
  expect(await league.contents()).toEqual(before);
  await expectAccess(
    league,
    ['rating', 'note', 'refusal', 'checkIn', 'walkUp'].includes(entity),
    send,
  );
});

test('Rule 18: another league’s ids are no parents, even for the owner of both', async () => {
  const [mine, other] = [await newLeague(), await newLeague()];
  const before = [await mine.contents(), await other.contents()];
  const changes = [
    ...['tryoutId', 'athleteId', 'skillId'].map((key) =>
      put('rating', { ...mine.body, [key]: other.body[key] }),
    ),
    ...ENTITIES.slice(1).flatMap((kind) =>
      [mine.ids[kind], ...newIds(1)].map((id) => put(kind, { ...other.body, id })),
    ),
    put('tryout', { id: mine.tryoutId, eventOrder: [other.eventId] }),
    put('event', { id: mine.eventId, skillOrder: other.skillIds }),
  ].map((made) => ({ ...made, leagueId: mine.leagueId }));
  await untilStampsPass();
  expect(await sync(owner, changes)).toEqual(changes.map(() => '403 other_league'));
  expect([await mine.contents(), await other.contents()]).toEqual(before);
});

test('Rule 18: a socket needs a token, is silent for a removed coach, and ends at sign-out', async () => {
  const leaving = await server.signUp();
  const league = await newLeague();
  const sockets = [{}, owner, removed, leaving].map(({ token }) =>
    io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true }),
  );
  const heard = sockets.map(() => []);
  sockets.forEach((socket, at) => socket.on('moved', (id) => heard[at].push(id)));
  try {
    const [[error]] = await Promise.all(
      sockets.map((socket, at) => once(socket, at ? 'connect' : 'connect_error')),
    );
    expect(error.message).toBe('unauthorized');
    await syncAll(coach, [league.rate(0, 4)]);
    await eventually(() => expect(heard[1]).toContain(league.leagueId));
    const { leagueId } = await makeLeague(removed);
    await eventually(() => expect([...new Set(heard[2])]).toEqual([leagueId]));
    await leaving.call('POST', '/auth/logout');
    await eventually(() => expect(sockets[3].connected).toBe(false));
  } finally {
    for (const socket of sockets) socket.close();
  }
});
