import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { Invite } from '@/server/models/Invite';
import { leaguePlan, outcomeOf, put, remove, untilStampsPass } from '@/tests/support/changes';
import { makeLeague, serverForTests, sync, syncAll } from '@/tests/support/overHttp';

// The API as an outside client uses it: none of the app's optional fields are sent.

const UUID = expect.stringMatching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

const server = serverForTests();
let owner, coach;
beforeAll(async () => {
  [owner, coach] = await Promise.all([server.signUp('Owner'), server.signUp('Coach')]);
});

const outcome = async (...call) => outcomeOf(await owner.call(...call));
async function create(path, fields) {
  const { status, body } = await owner.call('POST', path, fields);
  expect(status).toBe(201);
  return body;
}

test('health, sign-up, sign-in, forgot, sign-out and deleting the account', async () => {
  const post = (path, body) => server.call('POST', path, { body });
  const fields = { email: 'contract@example.org', password: PASSWORD };
  const user = { id: UUID, email: fields.email, displayName: 'Sam', createdAt: TIME };
  expect((await server.call('GET', '/health')).status).toBe(200);

  const first = await post('/auth/signup', { ...fields, displayName: 'Sam' });
  const second = await post('/auth/login', fields);
  expect([first.status, second.status]).toEqual([201, 200]);
  for (const { body } of [first, second]) expect(body).toEqual({ token: expect.any(String), user });
  expect((await post('/auth/signup', { ...fields, displayName: 'Sam' })).status).toBe(409);
  expect((await post('/auth/login', { ...fields, password: 'not this one' })).status).toBe(401);
  for (const email of [fields.email, 'unknown@example.org']) {
    expect((await post('/auth/forgot', { email })).status).toBe(204);
  }

  for (const [{ token }, method, path] of [
    [first.body, 'POST', '/auth/logout'],
    [second.body, 'DELETE', '/account'],
  ]) {
    expect((await server.call(method, path, { token })).status).toBe(204);
    expect(await server.call('GET', '/leagues', { token })).toMatchObject({
      status: 401,
      body: { error: { code: 'unauthorized', message: expect.any(String) } },
    });
  }
});

test('each entity is created, edited and deleted, under an id that the server makes', async () => {
  const league = await create('/leagues', { name: ' Spring U10 ', sport: 'Soccer' });
  const leagueId = league.id;
  expect(league).toEqual({
    ...{ id: UUID, name: 'Spring U10', sport: 'Soccer', ownerId: owner.user.id },
    ...{ createdAt: TIME, updatedAt: TIME, role: 'owner', tryoutCount: 0 },
  });
  const child = { leagueId, firstName: 'Mina', lastName: 'Okoro', bib: '007', birthYear: 2016 };
  const athlete = await create('/athletes', child);
  expect(athlete).toEqual({ ...child, id: UUID, createdAt: TIME });
  const day = { leagueId, name: 'Day one', date: '2027-03-14', scaleMin: 0, scaleMax: 10 };
  const tryout = await create('/tryouts', { ...day, scaleStep: 0.5, status: 'open' });
  expect(tryout).toEqual({ ...day, id: UUID, scaleId: UUID, scaleStep: 0.5, status: 'draft' });
  const event = await create('/events', { tryoutId: tryout.id, name: 'Running' });
  expect(event).toEqual({ id: UUID, tryoutId: tryout.id, name: 'Running', position: 0 });
  const skill = await create('/skills', { eventId: event.id, name: 'Sprint' });
  expect(skill).toEqual({
    id: UUID,
    eventId: event.id,
    name: 'Sprint',
    position: 0,
    weight: 1,
    kind: 'rating',
    scaleId: tryout.scaleId,
  });
  const { leagues } = (await owner.call('GET', '/leagues')).body;
  expect(leagues).toContainEqual({ ...league, tryoutCount: 1 });

  for (const [path, entity, edit, derived] of [
    ['/skills', skill, { weight: 2.5 }],
    ['/events', event, { name: 'Speed' }],
    ['/tryouts', tryout, { lowLabel: 'New', date: '2027-03-15' }],
    ['/athletes', athlete, { lastName: 'Peña', bib: null }, { bib: undefined }],
    ['/leagues', league, { season: '2027' }, { updatedAt: TIME }],
  ]) {
    const address = `${path}/${entity.id}`;
    const { status, body } = await owner.call('PATCH', address, edit);
    expect([status, body]).toEqual([200, { ...entity, ...edit, ...derived }]);
    expect(await outcome('DELETE', address)).toBe('204');
    expect(await outcome('DELETE', address)).toBe('404 deleted');
    expect(await outcome('PATCH', address, edit)).toBe('404 deleted');
    expect(await outcome('PATCH', `${path}/${randomUUID()}`, edit)).toBe('404 not_found');
    expect(await outcome('DELETE', `${path}/not-an-id`)).toBe('404 not_found');
  }
});

test('an id from the client is kept, in any case, and cannot be used twice', async () => {
  const { leagueId, eventId, athleteIds } = await makeLeague(owner);
  const id = randomUUID();
  expect((await create('/skills', { id: id.toUpperCase(), eventId, name: 'A' })).id).toBe(id);
  expect(await outcome('POST', '/skills', { id, eventId, name: 'B' })).toBe('409 exists');
  expect(await outcome('POST', '/leagues', { id: leagueId, name: 'B' })).toBe('409 exists');
  expect(await outcome('POST', '/leagues', { id: athleteIds[0], name: 'B' })).toBe('409 exists');
});

test.each(['event', 'skill'])(
  'a new %s goes last, and its position can be patched',
  async (kind) => {
    const league = await makeLeague(owner, [], { skills: 1 });
    const parent = kind === 'event' ? { tryoutId: league.tryoutId } : { eventId: league.eventId };
    const a = kind === 'event' ? league.eventId : league.skillIds[0];
    const b = await create(`/${kind}s`, { ...parent, name: 'B', position: 0 });
    const c = await create(`/${kind}s`, { ...parent, name: 'C' });
    expect([b.position, c.position]).toEqual([1, 2]);
    async function order() {
      const rows = (await league.contents()).filter((row) => row.kind === kind && !row.deleted);
      return rows.sort((x, y) => x.position - y.position).map(({ id }) => id);
    }

    expect((await owner.call('PATCH', `/${kind}s/${c.id}`, { position: 0 })).body.position).toBe(0);
    expect(await order()).toEqual([c.id, a, b.id]);
    expect((await owner.call('PATCH', `/${kind}s/${a}`, { position: 99 })).body.position).toBe(2);
    await owner.call('DELETE', `/${kind}s/${c.id}`);
    expect(await order()).toEqual([b.id, a]);
    expect((await owner.call('PATCH', `/${kind}s/${a}`, { name: 'A' })).body.position).toBe(1);
  },
);

test('a tryout needs a skill to open, and goes Draft, Open, Closed, Open', async () => {
  const { leagueId } = await makeLeague(owner);
  const { id } = await create('/tryouts', { leagueId, name: 'Day two', date: '2027-03-15' });
  const setStatus = (status) => outcome('PATCH', `/tryouts/${id}`, { status });
  expect(await setStatus('open')).toBe('400 no_skills');
  const event = await create('/events', { tryoutId: id, name: 'Running' });
  await create('/skills', { eventId: event.id, name: 'Sprint' });
  expect(await setStatus('closed')).toBe('400 bad_status');
  expect([await setStatus('open'), await setStatus('closed')]).toEqual(['200', '200']);
  expect(await outcome('DELETE', `/events/${event.id}`)).toBe('403 tryout_closed');
  expect(await outcome('PATCH', `/tryouts/${id}`, { scaleMax: 7 })).toBe('403 tryout_closed');
  expect(await setStatus('open')).toBe('200');
});

test.each([
  ['clear', { scaleMax: 3 }, [1, 3]],
  ['convert', { scaleMin: 0, scaleMax: 10 }, [0, 5, 10]],
])('a scale with ratings changes only with confirmScale: %s', async (confirmScale, scale, left) => {
  const { tryoutId, rate, ratings } = await makeLeague(owner);
  const values = async () => (await ratings()).map(({ value }) => value).sort((a, b) => a - b);
  await syncAll(owner, [rate(0, 1), rate(1, 3), rate(2, 5)]);
  const patch = (fields) => outcome('PATCH', `/tryouts/${tryoutId}`, fields);

  expect(await patch({ name: 'Renamed', scaleMin: 1, scaleMax: 5, scaleStep: 1 })).toBe('200');
  expect(await patch(scale)).toBe('409 confirm_scale');
  expect(await values()).toEqual([1, 3, 5]);
  expect(await patch({ ...scale, confirmScale })).toBe('200');
  expect(await values()).toEqual(left);
  expect(await sync(owner, [rate(3, scale.scaleMax), rate(4, scale.scaleMax + 1)])).toEqual([
    '200',
    '400 off_scale',
  ]);
});

test('an invite is previewed, used and outlived, and a member is removed', async () => {
  const { leagueId } = await makeLeague(owner);
  const invite = await create(`/leagues/${leagueId}/invites`);
  const { code } = invite;
  expect(code).toHaveLength(8);
  expect(invite).toEqual({
    code,
    leagueId,
    createdBy: owner.user.id,
    expiresAt: TIME,
    revoked: false,
  });
  expect((await coach.call('GET', `/join/${code}`)).body).toEqual({ leagueName: 'Spring U10' });
  expect(await coach.call('POST', '/join', { code })).toMatchObject({
    status: 200,
    body: { id: leagueId, name: 'Spring U10', role: 'coach' },
  });
  const member = `/leagues/${leagueId}/members/${coach.user.id}`;
  expect(await outcome('DELETE', member)).toBe('204');
  expect(await outcome('DELETE', member)).toBe('404 not_found');

  await Invite.updateOne({ _id: code }, { expiresAt: new Date(Date.now() - 1) });
  expect(await outcome('GET', `/join/${code}`)).toBe('410 code_expired');
  expect(await outcome('POST', '/join', { code })).toBe('410 code_expired');
  expect(await outcome('GET', '/join/ZZZZZZZZ')).toBe('404 unknown_code');
  expect(await outcome('POST', '/join', { code: 'ZZZZZZZZ' })).toBe('404 unknown_code');
});

test('a rating is set, replaced and cleared, one per coach', async () => {
  const { cell, rate, ratings } = await makeLeague(owner, [coach]);
  const set = rate(0, 4, Date.now() - 1000);
  const { status, body } = await coach.call('POST', '/sync', { changes: [set] });
  expect(status).toBe(200);
  expect(body).toMatchObject({ results: [{ id: set.id, status: 200 }], serverTime: TIME });
  expect(await ratings()).toEqual([{ ...set.payload, id: UUID, coachId: coach.user.id }]);

  await syncAll(owner, [rate(0, 2), rate(0, 3)]);
  await syncAll(coach, [remove('rating', cell())]);
  expect(await ratings()).toMatchObject([{ value: 3, coachId: owner.user.id }]);
});

test('Rule 12: requests that wait for one league share a commit', async () => {
  const { rate, ratings } = await makeLeague(owner, [], { athletes: 10 });
  const send = (nth) => owner.call('POST', '/sync', { changes: [rate(nth, 4)] });
  const answers = await Promise.all(Array.from({ length: 30 }, (_, nth) => send(nth)));
  expect(new Set(answers.map(({ body }) => body.results[0].commit)).size).toBeLessThan(30);
  expect(await ratings()).toHaveLength(30);
});

test('Rule 13: a REST edit is stamped on arrival, whatever it says', async () => {
  const { athleteIds } = await makeLeague(owner);
  const [id] = athleteIds;
  const patch = async (fields) => (await owner.call('PATCH', `/athletes/${id}`, fields)).body;
  const madeOffline = put('athlete', { id, bib: '1', ageGroup: 'U10' }, Date.now() - 1000);
  await patch({ bib: '2', updatedAt: '2020-01-01T09:00:00Z' });
  await syncAll(owner, [madeOffline]);
  expect(await patch({})).toMatchObject({ bib: '2', ageGroup: 'U10' });
});

test('a stamp with an offset, or without milliseconds, is the same moment', async () => {
  const { rate, ratings } = await makeLeague(owner);
  const stamped = (change, updatedAt) => ({ ...change, payload: { ...change.payload, updatedAt } });
  await syncAll(owner, [
    stamped(rate(0, 5), '2020-01-01T09:00:00Z'),
    stamped(rate(0, 1), '2020-01-01T10:00:00.123456+02:00'),
  ]);
  expect(await ratings()).toMatchObject([{ value: 5, updatedAt: '2020-01-01T09:00:00.000Z' }]);
});

test('one request makes a league, a tryout, an event, skills and athletes, and rates', async () => {
  const { tryoutId, changes, rate } = leaguePlan();
  await syncAll(owner, [...changes, rate(0, 4)]);
  const { ratings } = (await owner.call('GET', `/tryouts/${tryoutId}/ratings`)).body;
  expect(ratings).toMatchObject([{ value: 4 }]);
});

test('5,000 changes are taken; one more, or more than 4 MB, is 413 and changes nothing', async () => {
  const { rate, cell, ratings } = await makeLeague(owner, [], { athletes: 501, skills: 10 });
  const changes = Array.from({ length: 5001 }, (_, nth) => rate(nth, 1 + (nth % 5)));
  const heavy = [changes[0], put('note', { ...cell(), text: 'x'.repeat(4 * 1024 * 1024) })];
  expect(await outcome('POST', '/sync', { changes })).toBe('413 too_large');
  expect(await outcome('POST', '/sync', { changes: heavy })).toBe('413 too_large');
  expect(await ratings()).toEqual([]);

  const { results } = (await owner.call('POST', '/sync', { changes: changes.slice(1) })).body;
  expect(results.map(({ id, status }) => [id, status])).toEqual(
    changes.slice(1).map(({ id }) => [id, 200]),
  );
  expect(await ratings()).toHaveLength(5000);
  expect(await sync(owner, [])).toEqual([]);
});

test('bad input gets a coded error and changes nothing', async () => {
  const { leagueId, tryoutId, eventId, skillIds, rate, cell, contents } = await makeLeague(owner);
  const before = await contents();
  const tryout = { leagueId, name: 'Day two', date: '2027-03-15' };
  const athlete = { leagueId, firstName: 'Mina', lastName: 'Okoro' };
  const badScales = [
    { scaleMin: 5, scaleMax: 1 },
    { scaleMin: -1 },
    { scaleMin: 1.5 },
    { scaleMin: 90, scaleMax: 101 },
    { scaleMax: 22 },
    { scaleMax: 12, scaleStep: 0.5 },
    { scaleStep: 2 },
    { scaleStep: 0 },
    { scaleMax: '7' },
  ];
  for (const call of [
    ['POST', '/leagues', {}],
    ...['   ', '\u200b\u2060', '\u3164', '\u00ad \ufe0f'].map((name) => [
      'POST',
      '/leagues',
      { name },
    ]),
    ['POST', '/leagues', { id: 'league-1', name: 'A' }],
    ['PATCH', `/leagues/${leagueId}`, { name: null }],
    ['POST', '/athletes', { ...athlete, leagueId: undefined }],
    ['POST', '/athletes', { ...athlete, lastName: undefined }],
    ...[1989, 3000, 2016.5].map((birthYear) => ['POST', '/athletes', { ...athlete, birthYear }]),
    ['POST', '/tryouts', { ...tryout, date: undefined }],
    ...['2027-02-30', '0027-03-14', '9027-03-14'].map((date) => [
      'POST',
      '/tryouts',
      { ...tryout, date },
    ]),
    ...badScales.map((scale) => ['POST', '/tryouts', { ...tryout, ...scale }]),
    ...badScales.map((scale) => ['PATCH', `/tryouts/${tryoutId}`, { name: 'New', ...scale }]),
    ['PATCH', `/tryouts/${tryoutId}`, { status: 'finished' }],
    ['PATCH', `/tryouts/${tryoutId}`, { scaleMax: 7, confirmScale: true }],
    ['POST', '/events', { tryoutId }],
    ['POST', '/skills', { eventId }],
    ['PATCH', `/skills/${skillIds[0]}`, { weight: -1 }],
    ['PATCH', `/skills/${skillIds[0]}`, { name: 'New', position: -1 }],
    ...[
      { kind: 'essay' },
      { scale: { min: 1, max: 25, step: 1 } },
      { kind: 'measure', scale: { min: 1, max: 5, step: 1 } },
      { measure: { attempts: 6 } },
      { measure: { worst: 4, best: 4 } },
      { measure: { worst: 4, best: 6, lowIsBest: true } },
      { rubric: [{ from: 3, to: 1, text: 'Backwards' }] },
      { choices: ['Left', 'Right'].map((label) => ({ value: 0, label })) },
    ].map((fields) => ['POST', '/skills', { eventId, name: 'New', ...fields }]),
    ['POST', '/join', {}],
    ['POST', '/sync', {}],
    ['POST', '/sync', { changes: 'all' }],
  ]) {
    expect([call, await outcome(...call)]).toEqual([call, '400 invalid']);
  }
  expect(await outcome('POST', '/events', { tryoutId: eventId, name: 'A' })).toBe('404 not_found');

  const malformed = [
    ...[null, 7, [], {}],
    { ...rate(0, 4), id: 'change-1' },
    { ...rate(0, 4), entity: 'constructor' },
    { ...rate(0, 4), op: 'toggle' },
    { ...rate(0, 4), payload: null },
    { ...rate(0, 4), payload: { ...cell(), value: 4, updatedAt: 'noon' } },
    rate(0, '4'),
    rate(0, undefined),
  ];
  await untilStampsPass();
  expect(await sync(owner, malformed)).toEqual(malformed.map(() => '400 invalid'));
  const offScale = [0, 6, 2.5, 1e308].map((value) => rate(0, value));
  await untilStampsPass();
  expect(await sync(owner, offScale)).toEqual(offScale.map(() => '400 off_scale'));
  expect(await contents()).toEqual(before);
});

test('Rule 23: with ownRatingsOnly, a coach reads only their own ratings, and cannot switch it off', async () => {
  const { tryoutId, rate } = await makeLeague(owner, [coach]);
  await syncAll(owner, [rate(0, 5)]);
  await syncAll(coach, [rate(0, 2)]);
  const path = `/tryouts/${tryoutId}`;
  const seenBy = async ({ call }) =>
    (await call('GET', `${path}/ratings`)).body.ratings.map(({ value }) => value).sort();

  const { body } = await owner.call('PATCH', path, { ownRatingsOnly: true });
  expect(body.ownRatingsOnly).toBe(true);
  expect([await seenBy(owner), await seenBy(coach)]).toEqual([[2, 5], [2]]);
  expect((await coach.call('PATCH', path, { ownRatingsOnly: false })).status).toBe(403);
  await owner.call('PATCH', path, { ownRatingsOnly: false });
  expect(await seenBy(coach)).toEqual([2, 5]);
});
