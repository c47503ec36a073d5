import { Random } from '@/scripts/lib/random';
import { ONE_TO_FIVE, ratedTryout } from '@/tests/support/ratedTryout';
import { groupedBy } from '../utils/lists';
import { separateGroupsIn } from './evening';
import { coachResultsOf } from './leans';
import { resultsOf } from './results';

jest.setTimeout(120_000);

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const normal = (random) =>
  Math.sqrt(-2 * Math.log(1 - random.next())) * Math.cos(2 * Math.PI * random.next());

function resultsFor(plan) {
  const { state, setup } = ratedTryout(plan);
  const results = resultsOf(state, setup);
  const evened = () =>
    resultsOf(state, { ...setup, tryout: { ...setup.tryout, rankBy: 'evened' } });
  return {
    ...results,
    evened,
    coaches: coachResultsOf(results),
    separate: separateGroupsIn(results.groups),
  };
}

/** Whole ratings of 1–5. `rates` says whether a coach rates that skill of that athlete. */
function day(
  random,
  {
    athletes,
    leans,
    skills,
    rates = () => true,
    upsideDown = -1,
    isSorted,
    taste = 0,
    tryout = {},
  }: any,
) {
  const abilities = times(athletes, () => 0.7 * normal(random));
  if (isSorted) abilities.sort((a, b) => a - b);
  const evaluations = abilities.flatMap((ability, athlete) =>
    leans.flatMap((lean, coach) => {
      const liking = taste && taste * normal(random);
      const values = times(skills, (skill) => {
        if (!rates(athlete, coach, skill)) return null;
        const value = Math.min(
          5,
          Math.max(1, Math.round(3 + ability + lean + liking + 0.45 * normal(random))),
        );
        return coach === upsideDown ? 6 - value : value;
      });
      return values.some(Boolean) ? [[athlete, coach, values]] : [];
    }),
  );
  const coaches = leans.map((_, coach) => `Coach ${coach}`);
  const blank = () => ({});
  return {
    abilities,
    ...resultsFor({
      athletes: times(athletes, blank),
      skills: times(skills, blank),
      coaches,
      evaluations,
      tryout,
    }),
  };
}

/** How far from the true order the evened one puts children, beside the plain one. */
function overDays(days, plan) {
  const random = new Random(17);
  const off = [0, 0];
  let [warnings, flags] = [0, 0];
  times(days, () => {
    const { abilities, groups, coaches, separate, evened } = day(random, plan);
    const truth = [...abilities].sort((a, b) => b - a);
    [groups, evened().groups].forEach(([{ athletes }], way) => {
      // Ties stand in bib order, which on a sorted day is no guess, so they share their mean place.
      const tied = groupedBy(athletes, ({ rank }) => rank);
      for (const { athlete, rank } of athletes) {
        const place = rank - 1 + (tied.get(rank).length - 1) / 2;
        off[way] += Math.abs(place - truth.indexOf(abilities[athlete.bib]));
      }
    });
    warnings += Number(separate.differ);
    flags += [...coaches.values()].filter(({ isOpposite }) => isOpposite).length;
  });
  return { placesOff: off[1] / off[0], warnings, flags };
}

describe.each([
  ['a station of three skills each', 45, 12, (coach, skill) => coach % 4 === skill % 4],
  ['all of five skills each', 45, 5, () => true],
  // With only four ratings of a child, most of the error is noise, which no evening removes.
  ['one rating each', 30, 1, () => true],
])(
  'Rules 16 and 17: 120 children in two lanes of four coaches, who give %s',
  (_, gain, skills, atStation) => {
    const rates = (athlete, coach, skill) =>
      athlete % 2 === Math.floor(coach / 4) && atStation(coach, skill);

    const over100Days = (leans) => overDays(100, { athletes: 120, leans, skills, rates });

    test(`with leans from −0.6 to +0.6, evening puts children at least ${gain}% fewer places off`, () => {
      const { placesOff, ...told } = over100Days(times(8, (coach) => -0.6 + (1.2 * coach) / 7));
      expect(placesOff).toBeLessThan(1 - gain / 100);
      expect(told.warnings).toBeGreaterThanOrEqual(98);
      expect(told.flags).toBe(0);
    });

    test('with no leans, it is at most 5% worse', () => {
      const { placesOff, ...told } = over100Days(times(8, () => 0));
      expect(placesOff).toBeLessThan(1.05);
      expect(told.warnings).toBeLessThanOrEqual(2);
      expect(told.flags).toBe(0);
    });
  },
);

describe.each([
  ['the same skills', () => true],
  ['other skills', (coach, skill) => !coach === skill < 2],
])('Rule 17: groups sorted by ability, and a coach who saw everyone on %s', (_, atStation) => {
  const rates = (athlete, coach, skill) =>
    (coach === 0 || Math.ceil(coach / 2) === 1 + Math.floor(athlete / 12)) &&
    atStation(coach, skill);
  const plan = { athletes: 36, skills: 5, isSorted: true, taste: 0.25, rates };

  test('with no leans, the evened order is at most 15% worse', () => {
    const { placesOff, warnings } = overDays(100, { ...plan, leans: times(7, () => 0) });
    expect(placesOff).toBeLessThan(1.15);
    expect(warnings).toBe(0);
  });

  test('where the weakest group had the kindest coaches, it is better', () => {
    const leans = [0, 0.6, 0.6, 0, 0, -0.6, -0.6];
    expect(overDays(30, { ...plan, leans }).placesOff).toBeLessThan(0.7);
  });
});

const leansIn = ({ coaches }) => [...coaches.keys()].sort().map((id) => coaches.get(id).lean);
const blanks = (count) => times(count, () => ({}));

describe('Rule 15: a coach who gives exactly 1 less than two others', () => {
  const apart = (children, plan = {}) =>
    resultsFor({
      athletes: blanks(children + 2),
      coaches: ['Ada', 'Bo', 'Stern'],
      skills: [{}, { kind: 'measure', measure: { worst: 0, best: 100 } }],
      evaluations: [
        ...times(children, (at) =>
          [0, 0, 1].map((less, coach) => [at, coach, [3 + (at % 3) - less]]),
        ).flat(),
        [children, 0, [null, 50]],
        // Nobody else saw this child, who therefore says nothing of the coach.
        [children + 1, 2, [5]],
      ],
      ...plan,
    });

  test('is 1.0 lower, also where lowest is best', () => {
    expect(leansIn(apart(5))).toEqual([0.5, 0.5, -1]);
    expect(leansIn(apart(5, { scales: [{ ...ONE_TO_FIVE, lowIsBest: true }] }))).toEqual([
      0.5, 0.5, -1,
    ]);
  });

  test('has no lean with four children in common', () => {
    expect(leansIn(apart(4))).toEqual([undefined, undefined, undefined]);
  });

  test('keeps it when left out, and then gives the others none', () => {
    expect(leansIn(apart(5, { tryout: { leftOut: [{ coachId: 'c2' }] } }))).toEqual([0, 0, -1]);
  });

  test('is evened only once the owner asks, and a measure never is', () => {
    const results = apart(60);
    const of = ({ groups }, id) => groups[0].athletes.find(({ athlete }) => athlete.id === id);
    expect(of(results, 'a61')).toMatchObject({ score: 5, evened: undefined });
    expect(of(results.evened(), 'a61').score).toBeCloseTo(5.65, 1);
    expect(of(results.evened(), 'a60').score).toBe(3);
  });
});

test('Rule 15: coaches on different skills have no lean, and neither runs opposite', () => {
  const results = resultsFor({
    athletes: blanks(20),
    coaches: ['Speed', 'Blocking'],
    skills: blanks(2),
    evaluations: times(20, (at) => [
      [at, 0, [1 + (at % 5)]],
      [at, 1, [null, 5 - (at % 5)]],
    ]).flat(),
  });
  const unflagged = { athletes: 20, lean: undefined, isOpposite: false, isLeftOut: false };
  expect([...results.coaches.values()]).toEqual([unflagged, unflagged]);
});

test('Rule 17: an older age group, or an easy skill that only the best tried, is not evened away', () => {
  const results = resultsFor({
    athletes: times(20, (at) => ({ ageGroup: at < 10 ? 'U8' : 'U14' })),
    coaches: ['Young', 'Old', 'Easy'],
    skills: blanks(2),
    evaluations: times(20, (at) => [
      [at, Math.floor(at / 10), [1 + (at % 2) + 2 * Math.floor(at / 10)]],
      ...(at % 2 ? [[at, 2, [null, 5]]] : []),
    ]).flat(),
  });
  const scores = ({ groups }) =>
    groups.flatMap(({ athletes }) => athletes.map(({ score }) => score.toFixed(2)));
  expect(scores(results.evened())).toEqual(scores(results));
  expect(results.separate).toEqual({ exist: false, differ: false });
});

test('Rule 16: groups that share no coach are pointed out only if they differ beyond chance', () => {
  const lanes = (gap, more = []) =>
    resultsFor({
      athletes: blanks(20),
      coaches: ['Ada', 'Bo', 'Timer'],
      skills: [{}, { kind: 'measure' }],
      evaluations: [
        ...times(20, (at) => [at, at % 2, [1 + (at % 3) + gap * (at % 2)]]),
        ...times(20, (at) => [at, 2, [null, 9]]),
        ...more,
      ],
    }).separate;
  expect(lanes(2)).toEqual({ exist: true, differ: true });
  expect(lanes(0.5)).toEqual({ exist: true, differ: false });
  expect(lanes(2, [[0, 1, [3]]])).toEqual({ exist: false, differ: false });
});

test.each([
  ['among four', 4, {}, ['c1']],
  ['among three', 3, {}, ['c1']],
  ['after being left out', 3, { tryout: { leftOut: [{ coachId: 'c1' }] } }, ['c1']],
  ['with the only other, since either may be right', 2, {}, ['c0', 'c1']],
])('Rule 15: an upside-down coach is flagged %s', (_, count, plan, expected) => {
  const random = new Random(17);
  times(20, () => {
    const { coaches } = day(random, {
      athletes: 30,
      leans: times(count, () => 0),
      skills: 8,
      upsideDown: 1,
      ...plan,
    });
    expect([...coaches].filter(([, { isOpposite }]) => isOpposite).map(([id]) => id)).toEqual(
      expected,
    );
  });
});
