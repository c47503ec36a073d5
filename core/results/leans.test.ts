import { Random } from '@/scripts/lib/random';
import { ONE_TO_FIVE, ratedTryout } from '@/tests/support/ratedTryout';
import { resultsOf } from './results';

jest.setTimeout(120_000);

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const normal = (random) =>
  Math.sqrt(-2 * Math.log(1 - random.next())) * Math.cos(2 * Math.PI * random.next());

function resultsFor(plan) {
  const { state, setup } = ratedTryout(plan);
  return resultsOf(state, setup);
}

/** Whole ratings of 1–5. `rates` says whether a coach rates that skill of that athlete. */
function day(
  random,
  { athletes, leans, skills, rates = () => true, upsideDown = -1, tryout = {} }: any,
) {
  const abilities = times(athletes, () => 0.7 * normal(random));
  const evaluations = abilities.flatMap((ability, athlete) =>
    leans.flatMap((lean, coach) => {
      const values = times(skills, (skill) => {
        if (!rates(athlete, coach, skill)) return null;
        const value = Math.min(
          5,
          Math.max(1, Math.round(3 + ability + lean + 0.45 * normal(random))),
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

describe.each([
  ['a station of three skills each', 45, 12, (coach, skill) => coach % 4 === skill % 4],
  ['all of five skills each', 45, 5, () => true],
  // With only four ratings of a child, most of the error is noise, which no evening removes.
  ['one rating each', 30, 1, () => true],
])('120 children in two lanes of four coaches, who give %s', (_, gain, skills, atStation) => {
  const rates = (athlete, coach, skill) =>
    athlete % 2 === Math.floor(coach / 4) && atStation(coach, skill);

  function over200Days(leans) {
    const random = new Random(17);
    const off = { plain: 0, evened: 0 };
    let [warnings, flags] = [0, 0];
    times(200, () => {
      const { abilities, groups, coaches, leansMoveRanking } = day(random, {
        athletes: 120,
        leans,
        skills,
        rates,
      });
      const truth = [...abilities].sort((a, b) => b - a);
      for (const basis of ['plain', 'evened']) {
        [...groups[0].athletes]
          .sort((a, b) => a[basis].rank - b[basis].rank)
          .forEach(
            ({ athlete }, place) =>
              (off[basis] += Math.abs(place - truth.indexOf(abilities[athlete.bib]))),
          );
      }
      warnings += Number(leansMoveRanking);
      flags += [...coaches.values()].filter(({ isOpposite }) => isOpposite).length;
    });

    return { placesOff: off.evened / off.plain, warnings, flags };
  }

  test(`with leans from −0.6 to +0.6, evening puts children at least ${gain}% fewer places off`, () => {
    const { placesOff, ...told } = over200Days(times(8, (coach) => -0.6 + (1.2 * coach) / 7));
    expect(placesOff).toBeLessThan(1 - gain / 100);
    expect(told.warnings).toBeGreaterThanOrEqual(196);
    expect(told.flags).toBe(0);
  });

  test('with no leans, it is at most 5% worse', () => {
    const { placesOff, ...told } = over200Days(times(8, () => 0));
    expect(placesOff).toBeLessThan(1.05);
    expect(told.warnings).toBeLessThanOrEqual(4);
    expect(told.flags).toBe(0);
  });
});

describe('two coaches a point apart on the same children', () => {
  const apart = (children, plan = {}) =>
    resultsFor({
      athletes: times(children + 1, () => ({})),
      coaches: ['Kind', 'Stern'],
      skills: [{}, { kind: 'measure', measure: { worst: 0, best: 100 } }],
      evaluations: [
        ...times(children, (at) => [
          [at, 0, [4]],
          [at, 1, [3]],
        ]).flat(),
        [children, 0, [null, 50]],
      ],
      ...plan,
    });
  const leansIn = ({ coaches }) => [...coaches.values()].map(({ lean }) => lean);

  test('lean half a point each way, and less on few children', () => {
    expect(leansIn(apart(2))).toEqual([0.25, -0.25]);
    expect(leansIn(apart(98))).toEqual([0.49, -0.49]);
  });

  test('lean the same way where lowest is best', () => {
    expect(leansIn(apart(2, { scales: [{ ...ONE_TO_FIVE, lowIsBest: true }] }))).toEqual([
      0.25, -0.25,
    ]);
  });

  test('leave a measure alone', () => {
    expect(apart(8).groups[0].athletes.at(-1).evened.average).toBe(3);
  });

  test('have no lean between them once one is left out', () => {
    const results = apart(8, { tryout: { leftOut: [{ coachId: 'c1' }] } });
    expect(leansIn(results)).toEqual([0, -0.8]);
    expect(results.groups[0].athletes[0].evened.average).toBe(4);
  });
});

test('a stern coach shows on ten children of every ability, when all coaches saw them all', () => {
  const { coaches } = day(new Random(17), { athletes: 10, leans: [0, 0, -0.9], skills: 4 });
  // Against the mean of all three, their true lean is −0.6.
  expect(Math.abs(coaches.get('c2').lean + 0.6)).toBeLessThan(0.15);
});

test('a coach who has an older age group, or an easier skill, has no lean for it', () => {
  const { coaches } = resultsFor({
    athletes: times(20, (at) => ({ ageGroup: at < 10 ? 'U8' : 'U14' })),
    coaches: ['Young', 'Old', 'Easy'],
    skills: [{}, {}],
    evaluations: times(20, (at) => [
      at < 10 ? [at, 0, [2]] : [at, 1, [4]],
      [at, 2, [null, 5]],
    ]).flat(),
  });
  expect([...coaches.values()].map(({ lean }) => lean)).toEqual([0, 0, 0]);
});

test.each([
  ['among four', 4, {}, ['c1']],
  ['among three', 3, {}, ['c1']],
  ['at a station of their own', 4, { rates: (_, coach, skill) => skill % 4 === coach }, ['c1']],
  ['after being left out', 3, { tryout: { leftOut: [{ coachId: 'c1' }] } }, ['c1']],
  ['with the only other, since either may be right', 2, {}, ['c0', 'c1']],
])('an upside-down coach is flagged %s', (_, count, plan, expected) => {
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
