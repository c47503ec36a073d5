import { forgetCommits, recordCommit, recordedPage, recordFrom } from './recentCommits';

const evaluation = (id, value) => ({
  kind: 'evaluation',
  id,
  marks: [[0, value, 1, 0]],
  origins: { 0: [] },
});
const commit = (follows, cursor, rows) =>
  recordCommit('league', follows, { head: { cursor, memberIds: ['coach'] }, rows });
const ask = (after, known?, userId = 'coach') => recordedPage('league', userId, { after, known });

beforeEach(() => {
  recordFrom('league', { bodies: [], cursor: '5.a', more: false, syncedAt: { coach: 1 } });
  commit('5.a', '6.b', [evaluation('x', 1), evaluation('y', 2)]);
  commit('6.b', '7.c', [evaluation('x', 3), { kind: 'commit', id: 'c' }]);
});
afterEach(() => forgetCommits('league'));

test('a pull gets the latest of each evaluation since its cursor, without origins', () => {
  const page = ask('5.a', '7.c');
  expect(page).toMatchObject({ cursor: '7.c', more: false, syncedAt: { coach: 1 } });
  expect(page.bodies.map((body) => JSON.parse(body))).toEqual([
    { kind: 'evaluation', id: 'x', marks: [[0, 3, 1, 0]] },
    { kind: 'evaluation', id: 'y', marks: [[0, 2, 1, 0]] },
  ]);
  expect(ask('6.b', '2.z').bodies).toHaveLength(1);
});

test.each([
  ['a stranger', () => ask('5.a', undefined, 'stranger')],
  ['a cursor from before the record', () => ask('4.z')],
  ['a cursor from another history', () => ask('6.z')],
  ['a verdict that the record lacks', () => ask('5.a', '8.d')],
  ['a pull with nothing new', () => ask('7.c')],
  ['a removal', () => (commit('7.c', '8.d', [{ kind: 'member', id: 'm' }]), ask('5.a'))],
  ['another process’s commit', () => (commit('8.d', '9.e', [evaluation('x', 4)]), ask('5.a'))],
])('%s is left to the database', (_, pull) => {
  expect(pull()).toBeUndefined();
});
