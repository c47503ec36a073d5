import fc from 'fast-check';
import { clashWords } from '@/core/checkIn/clashes';
import { checkingIn } from '@/core/checkIn/desk';
import { upsert } from '@/scripts/lib/leaguePlan';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { turnoutOf } from './queries';

/** Besides Mina (7) and Tess (15) in U10 and José (12) in U12, these have no bib. */
const UNNUMBERED = { Ada: 'U8', Bo: 'U8', Cy: 'U8', Di: 'U10' };

async function field() {
  const owner = await sampleOwner();
  const { client, leagueId, tryoutId } = owner;
  for (const [firstName, ageGroup] of Object.entries(UNNUMBERED)) {
    client.submit(leagueId, [
      upsert('athlete', { id: client.newId(), leagueId, firstName, lastName: 'Finch', ageGroup }),
    ]);
  }
  await client.syncNow();

  function deskOn(device) {
    const view = device.league(leagueId);
    const read = () => view.queries.ask(turnoutOf, view, tryoutId);
    const named = (name) => view.athletesIn(tryoutId).find(({ firstName }) => firstName === name);
    const set = (name, edits) =>
      device.submit(leagueId, [checkingIn(tryoutId, named(name).id, edits)]);
    function checkIn(name, bib = read().desk.bibFor(named(name))) {
      set(name, { attendance: 'here', bib });
      return bib;
    }
    return { read, set, checkIn, clashes: () => read().clashes.map(clashWords).sort() };
  }
  return { ...owner, ...deskOn(client), deskOn };
}

test('an athlete keeps the league’s bib, and the others get the next of their age group', async () => {
  const { checkIn, view } = await field();
  expect(['Mina', 'Ada', 'Bo', 'Di'].map((name) => checkIn(name))).toEqual(['7', '1', '2', '16']);
  expect(view.athletes().filter(({ bib }) => bib)).toHaveLength(3);
});

test('bibs count on from a typed one, and one that is taken back is free again', async () => {
  const { checkIn, set, client, leagueId, tryoutId } = await field();
  client.submit(leagueId, [
    upsert('walkUp', { id: client.newId(), tryoutId, bib: '102', ageGroup: 'U8' }),
  ]);
  expect(checkIn('Ada')).toBe('1');
  checkIn('Ada', '101');
  expect(checkIn('Bo')).toBe('103');
  set('Bo', { attendance: null, bib: null });
  expect(checkIn('Cy')).toBe('103');
});

test('an absent child’s bib can be handed on, and they get another if they come after all', async () => {
  const { checkIn, set, clashes } = await field();
  checkIn('Di', '7');
  expect(clashes()).toEqual(['Di Finch and Mina Okoro share bib 7 in U10.']);
  set('Mina', { attendance: 'absent' });
  expect(clashes()).toEqual([]);
  expect(checkIn('Mina')).toBe('8');
});

test('a bib that two offline phones hand out clashes on both', async () => {
  const first = await field();
  const device = await first.openDevice();
  const second = first.deskOn(device);
  first.checkIn('Ada');
  second.checkIn('Bo');
  for (const client of [first.client, device, first.client]) await client.syncNow();
  for (const desk of [first, second]) {
    expect(desk.clashes()).toEqual(['Ada Finch and Bo Finch share bib 1 in U8.']);
  }
});

test('following check-ins one by one gives what reading them afresh does', async () => {
  const { client, view, leagueId, tryoutId, read } = await field();
  client.submit(leagueId, [upsert('tryout', { id: tryoutId, ageGroups: ['U10'] })]);
  const shown = ({ here, absent, clashes, athletes }) => [
    here,
    absent,
    clashes.map(clashWords).sort(),
    athletes.map(({ id }) => id),
  ];
  const edit = fc.tuple(
    fc.constantFrom('Ada', 'Bo', 'Di', 'Mina', 'Tess'),
    fc.record({
      attendance: fc.constantFrom('here', 'absent', null),
      bib: fc.constantFrom('1', '7', '15', null),
    }),
  );
  for (const [name, edits] of fc.sample(edit, { seed: 16, numRuns: 150 })) {
    const { id } = view.athletes().find(({ firstName }) => firstName === name);
    client.submit(leagueId, [checkingIn(tryoutId, id, edits)]);
    expect(shown(read())).toEqual(shown(view.read(turnoutOf, view, tryoutId)));
  }
});

test('a reopened tryout’s desk follows newcomers and corrections', async () => {
  const { client, leagueId, tryoutId, read } = await field();
  const athleteId = client.newId();
  client.submit(leagueId, [
    upsert('tryout', { id: tryoutId, status: 'closed' }),
    upsert('athlete', { id: athleteId, leagueId, firstName: 'Eve', lastName: 'Lowe' }),
    upsert('tryout', { id: tryoutId, status: 'open' }),
  ]);
  const listed = () => read().athletes.find(({ id }) => id === athleteId);
  expect(listed()).toBeUndefined();
  client.submit(leagueId, [upsert('listing', { tryoutId, athleteId })]);
  expect(listed()).toMatchObject({ firstName: 'Eve' });
  client.submit(leagueId, [upsert('listing', { tryoutId, athleteId, ageGroup: 'U8' })]);
  expect(listed()).toMatchObject({ ageGroup: 'U8' });
});

test('a check-in does not read the list again', async () => {
  const { client, leagueId, tryoutId, read, view } = await field();
  const { athletes } = read();
  const lists = jest.spyOn(view.state, 'all');
  client.submit(leagueId, [checkingIn(tryoutId, athletes[0].id, { attendance: 'here', bib: '4' })]);
  expect([read().here, read().athletes === athletes, lists.mock.calls]).toEqual([1, true, []]);
});
