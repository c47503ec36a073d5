import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { athletesIn, athletesOf, knownChildren } from './athletes';
import { fullName } from './names';
import { ratingsOfTryout } from './ratings';

function field() {
  const league = ruledLeague();
  const { leagueId, state, newId, apply } = league;
  const [tryoutId, eventId, skillId] = [newId(), newId(), newId()];
  const edit = (entity, payload, userId?, at?) => (
    apply([upsert(entity, payload)], userId, at),
    payload.id
  );
  edit('tryout', { id: tryoutId, leagueId, name: 'Day one', date: '2027-03-14' });
  edit('event', { id: eventId, tryoutId, name: 'Drills' });
  edit('skill', { id: skillId, eventId, name: 'Sprint' });
  edit('tryout', { id: tryoutId, status: 'open' });
  const tryout = () => state.get('tryout', tryoutId);
  return {
    ...{ edit, tryoutId, now: league.now, coaches: [league.addCoach(), league.addCoach()] },
    add: (firstName, bib, ageGroup) =>
      edit('athlete', { id: newId(), leagueId, firstName, lastName: 'X', bib, ageGroup }),
    walkUp: (coach, bib, ageGroup, at?) =>
      edit('walkUp', { id: newId(), tryoutId, bib, ageGroup }, coach, at),
    takeBack: (coach, id) =>
      apply([{ entity: 'walkUp', op: 'delete', payload: { id, tryoutId } }], coach),
    callBack(...athleteIds) {
      const id = newId();
      edit('tryout', { id, leagueId, name: 'Call-backs', date: '2027-03-21', athleteIds });
      return athletesIn(state, state.get('tryout', id)).map((athlete) => athlete.id);
    },
    known: () => [athletesOf(state).length, knownChildren(state).length],
    rate: (coach, athleteId, value) =>
      apply(
        [
          {
            entity: 'rating',
            op: value ? 'upsert' : 'delete',
            payload: { tryoutId, athleteId, skillId, value },
          },
        ],
        coach,
      ),
    /** Each listed athlete's name, age group, bib and ratings. */
    list: () =>
      athletesIn(state, tryout()).map((athlete) => {
        const ratings = ratingsOfTryout(state, tryout()).filter(
          ({ athleteId }) => athleteId === athlete.id,
        );
        return [
          fullName(athlete),
          athlete.ageGroup,
          `#${athlete.bib}`,
          ...ratings.map(({ value }) => value).sort(),
        ].join(' ');
      }),
  };
}

test('walk-ups with one bib and age group are one child, who can be matched and unmatched', () => {
  const {
    add,
    walkUp,
    rate,
    edit,
    list,
    coaches: [ada, bo],
  } = field();
  const mina = add('Mina', '7', 'U10');
  const first = walkUp(ada, '61', 'U10');
  rate(ada, mina, 1);
  rate(ada, first, 3);
  rate(bo, walkUp(bo, '#061', 'u10'), 5);
  walkUp(bo, '61', 'U12');
  const apart = ['Mina X U10 #7 1', 'Walk-up U10 #61 3 5', 'Walk-up U12 #61'];
  expect(list()).toEqual(apart);

  edit('athlete', { id: first, mergedInto: mina });
  expect(list()).toEqual(['Mina X U10 #61 3 5', 'Walk-up U12 #61']);
  edit('athlete', { id: first, mergedInto: null });
  expect(list()).toEqual(apart);
});

test('a rating that is moved between two athletes survives their merge', () => {
  const {
    add,
    rate,
    edit,
    list,
    coaches: [ada],
  } = field();
  const [mina, double] = [add('Mina', '7', 'U10'), add('Mina', '8', 'U10')];
  edit('athlete', { id: double, mergedInto: mina });
  rate(ada, double, 4);
  rate(ada, mina, undefined);
  expect(list()).toEqual(['Mina X U10 #7 4']);
});

test('a narrowed list keeps whoever came or was rated', () => {
  const {
    add,
    rate,
    edit,
    list,
    tryoutId,
    coaches: [ada],
  } = field();
  add('Young', '1', 'u8');
  const [picked, rated, came] = ['Picked', 'Rated', 'Came', 'Other'].map((name) =>
    add(name, '2', 'U10'),
  );
  edit('tryout', { id: tryoutId, ageGroups: ['U8'], athleteIds: [picked] });
  rate(ada, rated, 4);
  edit('checkIn', { tryoutId, athleteId: came, attendance: 'here', bib: '30' }, ada);
  expect(list()).toEqual([
    'Young X u8 #1',
    'Picked X U10 #2',
    'Rated X U10 #2 4',
    'Came X U10 #30',
  ]);
});

test('a closed tryout stands still, but for names and merges', () => {
  const {
    add,
    walkUp,
    rate,
    edit,
    list,
    tryoutId,
    coaches: [ada],
  } = field();
  const [mina, unknown] = [add('Mnia', '7', 'U10'), walkUp(ada, '61', 'U10')];
  rate(ada, unknown, 4);
  edit('tryout', { id: tryoutId, status: 'closed' });
  edit('athlete', { id: mina, firstName: 'Mina', bib: '20', ageGroup: 'U12' });
  edit('athlete', { id: mina, bib: '21' });
  add('Newcomer', '22', 'U12');
  edit('athlete', { id: unknown, mergedInto: add('Tess', '23', 'U12') });
  expect(list()).toEqual(['Mina X U10 #7', 'Tess X U10 #61 4']);
});

test('a closed tryout stands still for walk-ups who synced after the closing', () => {
  const { add, walkUp, edit, list, now, tryoutId, coaches } = field();
  const onTheField = now();
  edit('tryout', { id: tryoutId, status: 'closed' });
  const [named, matched] = ['61', '62'].map((bib) => walkUp(coaches[0], bib, 'U10', onTheField));
  edit('athlete', { id: named, firstName: 'Mina', lastName: 'X' });
  edit('athlete', { id: named, ageGroup: 'U12' });
  edit('athlete', { id: matched, mergedInto: add('Tess', '23', 'U12') });
  expect(list()).toEqual(['Mina X U10 #61', 'Tess X U10 #62']);
});

test('a bib that a walk-up has given back means another child from then on', () => {
  const { walkUp, rate, edit, list, now, tryoutId, coaches } = field();
  const [ada, bo] = coaches;
  const first = walkUp(ada, '61', 'U10');
  rate(ada, first, 5);
  const whileWorn = now();
  edit('checkIn', { tryoutId, athleteId: first, bib: '16' }, ada);
  rate(bo, walkUp(bo, '61', 'U10', whileWorn), 4);
  rate(ada, walkUp(ada, '61', 'U10'), 1);
  rate(bo, walkUp(bo, '61', 'U10'), 2);
  expect(list()).toEqual(['Walk-up U10 #16 4 5', 'Walk-up U10 #61 1 2']);
});

test('only the coach who added a walk-up takes them back, and can add them again', () => {
  const { walkUp, takeBack, list, known, edit, tryoutId, coaches } = field();
  const id = walkUp(coaches[0], '61', 'U10');
  expect(() => takeBack(coaches[1], id)).toThrow('Only the league’s owner');
  takeBack(coaches[0], id);
  expect([list(), known()]).toEqual([[], [0, 0]]);
  const again = walkUp(coaches[0], '61', 'U10');
  expect([list(), known()]).toEqual([['Walk-up U10 #61'], [1, 1]]);

  // The owner's closing had not heard of the Undo.
  const before = edit('tryout', { id: tryoutId, status: 'closed' });
  edit('tryout', { id: before, status: 'open' });
  takeBack(coaches[0], again);
  expect(list()).toEqual([]);
});

test('a walk-up whom two coaches added and both took back is not on the roster', () => {
  const { walkUp, takeBack, list, known, coaches } = field();
  const ids = coaches.slice(0, 2).map((coach) => walkUp(coach, '61', 'U10'));
  ids.forEach((id, at) => takeBack(coaches[at], id));
  expect([list(), known()]).toEqual([[], [0, 0]]);
});

describe.each(['before', 'after'])('a walk-up stays, if %s they are taken back', (when) => {
  test.each([
    ['another coach rates them', (f, id) => f.rate(f.coaches[1], id, 4), 'Walk-up U10 #61 4'],
    ['another adds that bib', (f) => f.walkUp(f.coaches[1], '61', 'U10'), 'Walk-up U10 #61'],
    [
      'another writes a note',
      (f, id) =>
        f.edit('note', { tryoutId: f.tryoutId, athleteId: id, text: 'Quick' }, f.coaches[1]),
      'Walk-up U10 #61',
    ],
    [
      'a desk gives them a bib',
      (f, id) => f.edit('checkIn', { tryoutId: f.tryoutId, athleteId: id, bib: '9' }, f.coaches[1]),
      'Walk-up U10 #9',
    ],
    [
      'the owner names them',
      (f, id) => f.edit('athlete', { id, firstName: 'Ravi' }),
      'Ravi U10 #61',
    ],
  ])('%s', (_, say, listed) => {
    const day = field();
    const id = day.walkUp(day.coaches[0], '61', 'U10');
    const steps = [() => say(day, id), () => day.takeBack(day.coaches[0], id)];
    for (const step of when === 'before' ? steps : steps.reverse()) step();
    expect(day.list()).toEqual([listed]);
    expect(day.known()[1]).toBe(1);
  });
});

test('a walk-up whom one coach rated and another took back can be called back, and named onto the roster', () => {
  const { walkUp, rate, takeBack, callBack, edit, known, coaches } = field();
  const id = walkUp(coaches[0], '61', 'U10');
  rate(coaches[1], id, 5);
  takeBack(coaches[0], id);
  expect(callBack(id)).toEqual([id]);
  edit('athlete', { id, firstName: 'Ravi' });
  expect(known()).toEqual([1, 1]);
});
