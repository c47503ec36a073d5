import { ONE_TO_FIVE, ratedTryout } from '@/tests/support/ratedTryout';
import { eventColumn, rankedByText, scoreColumn, skillColumn } from './columns';
import { missedAStation, missingParts } from './coverage';
import { bestFirst, resultsOf } from './results';

/** One coach gives athlete n the ratings `rows[n]`. */
function resultsFor(rows, plan = {}) {
  const { state, setup } = ratedTryout({
    athletes: rows.map(() => ({})),
    evaluations: rows.map((values, athlete) => [athlete, 0, values]),
    ...plan,
  });
  const { groups } = resultsOf(state, setup);
  const all = groups.flatMap(({ athletes }) => athletes);
  const ranks = all.map(({ athlete, plain }) => `${plain.rank ?? '–'} ${athlete.id}`);
  return { setup, groups, all, ranks };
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

test('an average shows one decimal, and its rank is explained with two', () => {
  const { setup, all, ranks } = resultsFor(
    [
      [4, 4],
      [4, 5],
    ],
    { skills: [{ weight: 2.4 }, { weight: 0.1 }] },
  );
  expect(ranks).toEqual(['1 a1', '2 a0']);
  expect(all.map(scoreColumn(setup, 'plain').text)).toEqual(['4.0', '4.0']);
  expect(all.map((result) => rankedByText(setup, result, 'plain'))).toEqual([
    'Ranked by the average to two decimals: 4.04',
    'Ranked by the average to two decimals: 4.00',
  ]);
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
  expect(all.map(({ plain }) => plain.average)).toEqual([1.5, 3.5, 3.5]);
});

test('a points sheet ranks by its total, not by its average', () => {
  const skills = [{ scale: { min: 0, max: 20, step: 1 } }, { scale: { min: 0, max: 5 } }];
  const rows = [
    [10, 5],
    [18, 1],
  ];
  expect(resultsFor(rows, { skills }).ranks).toEqual(['1 a0', '2 a1']);
  const { setup, all, ranks } = resultsFor(rows, { skills, tryout: { total: true } });
  expect(ranks).toEqual(['1 a1', '2 a0']);
  expect(all.map(scoreColumn(setup, 'plain').text)).toEqual(['19 of 25', '15 of 25']);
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
    all.map(({ card, plain }) => [
      plain.rank,
      plain.average,
      card.isPartial,
      missingParts(setup, card),
    ]),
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
  expect(sortedBy(eventColumn(setup, setup.events[2]))).toEqual(['4.0', '2.0', '–']);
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
