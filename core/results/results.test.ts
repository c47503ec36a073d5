import { upsert } from '@/scripts/lib/leaguePlan';
import { ONE_TO_FIVE, ratedTryout } from '@/tests/support/ratedTryout';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { callBacksOf } from '../checkIn/listChoice';
import { iceHockey } from '../templates/iceHockey';
import { eventColumn, figureColumns, skillColumn } from './columns';
import { missedAStation, missingParts } from './coverage';
import { bestFirst } from './ranks';
import { resultsOf } from './results';

/** One coach gives athlete n the ratings `rows[n]`. */
function resultsFor(rows, plan = {}) {
  const { state, setup } = ratedTryout({
    athletes: rows.map(() => ({})),
    evaluations: rows.map((values, athlete) => [athlete, 0, values]),
    ...plan,
  });
  const results = resultsOf(state, setup);
  const { groups } = results;
  const all = groups.flatMap(({ athletes }) => athletes);
  const ranks = all.map(({ athlete, rank }) => `${rank ?? '–'} ${athlete.id}`);
  const shown = all.map(figureColumns(results).at(-1).text);
  return { setup, results, groups, all, ranks, shown };
}

test('equal averages share a rank, and the unrated have none', () => {
  expect(resultsFor([[], [3], [4], [5], [4]]).ranks).toEqual([
    '1 a3',
    '2 a2',
    '2 a4',
    '4 a1',
    '– a0',
  ]);
});

test('Rule 11: the numbers that are shown explain the ranks', () => {
  const { ranks, shown } = resultsFor([[3.448], [4.75], [3.452], [4.83]]);
  expect(ranks).toEqual(['1 a3', '2 a1', '3 a0', '3 a2']);
  expect(shown).toEqual(['4.83', '4.75', '3.45', '3.45']);
});

const idsOf = (results) => results.map(({ athlete }) => athlete.id);

describe('Rule 12: too few ratings get no rank', () => {
  const skills = Array(12).fill({});

  test('a single 5 stands below a 4.8 over twelve skills, and is named in call-backs', () => {
    const { results, ranks, shown } = resultsFor([[], [5], [...Array(10).fill(5), 4, 4]], {
      skills,
    });
    expect(ranks).toEqual(['1 a2', '– a1', '– a0']);
    expect(shown).toEqual(['4.83', '5.00', '–']);
    const { top, unranked } = callBacksOf(results, 10);
    expect([top, unranked].map(idsOf)).toEqual([['a2'], ['a1']]);
  });

  test('exactly half of the median child’s weight is enough, and each age group has its own median', () => {
    const full = [3, 3, 3];
    const { ranks } = resultsFor([full, full, full, [4, 4], [null, 5], [null, 5]], {
      skills: [{ weight: 0.1 }, { weight: 0.2 }, { weight: 0.3 }],
      athletes: ['U8', 'U8', 'U8', 'U8', 'U8', 'U9'].map((ageGroup) => ({ ageGroup })),
    });
    expect(ranks).toEqual(['1 a3', '2 a0', '2 a1', '2 a2', '– a4', '1 a5']);
  });

  test('goalies who were rated only in goal are named, and can be called back by that event', () => {
    const rows = [3, 4, 5].map((value) => [value, value, value, null, ...Array(5).fill(value)]);
    const goalies = [2, 5, 3, 4].map((value) => [...Array(9).fill(null), value, value]);
    const { results, setup } = resultsFor([...rows, ...goalies], { events: iceHockey.events });
    const called = (...how) => Object.values(callBacksOf(results, ...how)).map(idsOf);
    expect(called(32)).toEqual([
      ['a2', 'a1', 'a0'],
      ['a3', 'a4', 'a5', 'a6'],
    ]);
    expect(called(2, setup.events[3])).toEqual([
      ['a4', 'a6'],
      ['a3', 'a5'],
    ]);
  });
});

test('Rule 18: leaving out the coach who held the stopwatch keeps the times and choices', () => {
  const choices = [{ value: 1, label: 'Left' }];
  const { setup, all } = resultsFor([[5, 4.5, 1]], {
    events: [
      { name: 'Bat', optional: true, skills: [{}] },
      {
        name: 'Run',
        skills: [
          { kind: 'measure', measure: { worst: 6, best: 4 } },
          { kind: 'choice', choices },
        ],
      },
    ],
    tryout: { leftOut: [{ coachId: 'c0' }] },
  });
  expect(setup.skills.map((skill) => skillColumn(skill).text(all[0]))).toEqual([
    '–',
    '4.5',
    'Left',
  ]);
  expect([all[0].score, missingParts(setup, all[0].card)]).toEqual([4, []]);
});

test('a choice alone is no turn at a station, unless the station has nothing else', () => {
  const throws = { name: 'Throws', kind: 'choice', choices: [{ value: 1, label: 'Right' }] };
  const { setup, all } = resultsFor([[null, 1, 1]], {
    events: [
      { name: 'Fielding', skills: [{}, throws] },
      { name: 'Desk', skills: [throws] },
    ],
  });
  expect(missingParts(setup, all[0].card)).toEqual(['Fielding']);
  expect(missedAStation(setup, () => all[0].card)(all[0].athlete)).toBe(true);
});

test('averages that are equal to two decimals rank alike', () => {
  const skills = [{ weight: 0.1 }, { weight: 0.2 }, { weight: 0.3 }, { weight: 0.001 }];
  expect(
    resultsFor(
      [
        [5, 5, 1, 3],
        [1, 1, 5, 4],
      ],
      { skills },
    ).ranks,
  ).toEqual(['1 a0', '1 a1']);
});

test('each age group is ranked by itself, youngest first', () => {
  const athletes = [{ ageGroup: 'U10' }, {}, { ageGroup: 'u10' }, { ageGroup: 'U8' }];
  const { groups, ranks } = resultsFor([[3], [5], [4], [1]], { athletes });
  expect(groups.map(({ name }) => name)).toEqual(['U8', 'U10', '']);
  expect(ranks).toEqual(['1 a3', '1 a2', '2 a0', '1 a1']);
});

test('where lowest is best, the lowest ranks first', () => {
  const plan = {
    scales: [{ ...ONE_TO_FIVE, lowIsBest: true }],
    skills: [{}, { scale: { min: 0, max: 10 } }],
  };
  const { all, ranks } = resultsFor(
    [
      [4, 5],
      [2, 0],
      [2, 10],
    ],
    plan,
  );
  expect(ranks).toEqual(['1 a2', '2 a0', '2 a1']);
  expect(all.map(({ score }) => score)).toEqual([1.5, 3.5, 3.5]);
});

test('a points sheet ranks by its total, not by its average', () => {
  const skills = [{ scale: { min: 0, max: 20, step: 1 } }, { scale: { min: 0, max: 5 } }];
  const rows = [
    [10, 5],
    [18, 1],
  ];
  expect(resultsFor(rows, { skills }).ranks).toEqual(['1 a0', '2 a1']);
  const { shown, ranks } = resultsFor(rows, { skills, tryout: { total: true } });
  expect(ranks).toEqual(['1 a1', '2 a0']);
  expect(shown).toEqual(['19 of 25', '15 of 25']);
});

const events = [
  { name: 'Bat', skills: [{ name: 'Contact' }, { name: 'Power' }] },
  {
    name: 'Run',
    skills: [{ name: 'Dash', kind: 'measure', measure: { unit: 's', worst: 6, best: 4 } }],
  },
  { name: 'Pitch', optional: true, skills: [{ name: 'Control', weight: 0 }] },
];

test('a partial average ranks, and says what is missing; an optional event never is', () => {
  const { setup, all } = resultsFor([[3, 3, 5], [5]], { events });
  expect(
    all.map(({ card, rank, score }) => [rank, score, card.isPartial, missingParts(setup, card)]),
  ).toEqual([
    [1, 5, true, ['Power (Bat)', 'Run']],
    [2, 3, false, []],
  ]);
});

test('sorting puts the fastest first, and works for an event of no weight', () => {
  const { setup, all } = resultsFor(
    [
      [5, 5, null, 2],
      [4, 4, 5.5],
      [1, 1, 4.25, 4],
    ],
    { events },
  );
  const sortedBy = (column) => bestFirst(all, column.value, column.lowIsBest).map(column.text);
  expect(sortedBy(skillColumn(setup.skills[2]))).toEqual(['4.25 s', '5.50 s', '–']);
  expect(sortedBy(eventColumn(setup, setup.events[2]))).toEqual(['4.00', '2.00', '–']);
});

test.each([
  ['without check-in', undefined],
  ['with one child checked in', 'here'],
])('all but the absent can miss a station, %s', (_, attendance) => {
  const athletes = [{}, {}, { attendance }, {}, { attendance: 'absent' }];
  const { setup, all } = resultsFor([[3, null, 5], [3], [], [], []], { events, athletes });
  const listed = all.map(({ athlete }) => athlete);
  const cardOf = (id) => all.find(({ athlete }) => athlete.id === id).card;
  expect(listed.filter(missedAStation(setup, cardOf)).map(({ id }) => id)).toEqual([
    'a1',
    'a2',
    'a3',
  ]);
});

test('Rule 19: a tryout is among those that it combines, each once and with a weight above 0', () => {
  const { apply, leagueId, newId } = ruledLeague();
  const [id, other] = [newId(), newId()];
  apply([upsert('tryout', { id, leagueId, name: 'Final', date: '2027-03-14' })]);
  const combining = (ids, weight) => () =>
    apply([upsert('tryout', { id, combine: ids.map((tryoutId) => ({ tryoutId, weight })) })]);
  expect(combining([other], 1)).toThrow('must be among');
  expect(combining([id, id], 1)).toThrow('only once');
  expect(combining([id, other], 0)).toThrow('above 0');
  expect(combining([id, other], 0.5)).not.toThrow();
});
