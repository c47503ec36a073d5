import fc from 'fast-check';
import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { scorecardOf } from './scorecard';

/** Each skill is its fields and what each coach entered. An optional one gets an event of its own. */
function cardFor(skills, tryout = {}) {
  const league = ruledLeague();
  const { leagueId, state, newId, apply } = league;
  const [tryoutId, athleteId] = [newId(), league.addAthlete()];
  const coaches = [1, 2, 3].map(league.addCoach);
  apply([
    upsert('tryout', { id: tryoutId, leagueId, name: 'Day one', date: '2027-03-14', ...tryout }),
  ]);
  for (const [{ optional, ...fields }, ...entered] of skills) {
    const [eventId, skillId] = [newId(), newId()];
    apply([
      upsert('event', { id: eventId, tryoutId, name: 'Drills', optional }),
      upsert('skill', { id: skillId, eventId, name: 'Skill', ...fields }),
      upsert('tryout', { id: tryoutId, status: 'open' }),
    ]);
    entered.forEach((one, coach) => {
      const given = Array.isArray(one) ? { attempts: one } : { value: one };
      apply([upsert('rating', { tryoutId, athleteId, skillId, ...given })], coaches[coach]);
    });
  }
  return scorecardOf(state, league.setup(tryoutId), state.all('member'), athleteId, coaches[0]);
}

const outOf = (max) => ({ scale: { min: 0, max, step: 1 } });
const MIXED = [
  [{}, 4],
  [outOf(10), 4, 6],
  [{ weight: 2, measure: { unit: 's', worst: 6, best: 4 } }, [5.1, 4.5]],
  [{ measure: { unit: 'mph' } }, [41]],
  [{ choices: [{ value: 7, label: 'Left' }] }, 7],
];

test('each kind of skill is placed on the tryout’s scale, and keeps its own units', () => {
  expect(cardFor(MIXED)).toMatchObject({
    average: 3.75,
    means: [4, 5, 4.5, 41, undefined],
    isPartial: false,
  });
  expect(cardFor(MIXED, { lowIsBest: true }).average).toBe((4 + 3 + 2 * 2) / 4);
});

test('only an unrated skill that counts, in an event for everyone, makes an average partial', () => {
  const isPartialWithout = (fields) => cardFor([[{}, 4], [fields]]).isPartial;
  expect([{}, { optional: true }, { measure: {} }, { choices: [] }].map(isPartialWithout)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a points sheet adds weight × mean in each skill’s own points', () => {
  const skills = [
    [{ ...outOf(10), weight: 2 }, 8, 9],
    [outOf(5), 3],
    [outOf(20)],
    [{ ...outOf(10), optional: true }],
    [{ measure: {} }, [41]],
  ];
  expect(cardFor(skills, { total: true }).total).toEqual({ points: 20, outOf: 45 });
});

test('any mixed form averages as shares of each skill’s range would', () => {
  const step = fc.nat(10);
  const anySkill = fc.record({
    kind: fc.constantFrom('own', 'best', 'mean'),
    weight: fc.integer({ min: 1, max: 5 }),
    low: fc.nat(50),
    lowIsBest: fc.boolean(),
    coaches: fc.array(fc.array(step, { minLength: 1, maxLength: 5 }), {
      minLength: 1,
      maxLength: 3,
    }),
  });
  const meanOf = (values) => values.reduce((sum, value) => sum + value) / values.length;
  fc.assert(
    fc.property(
      fc.array(anySkill, { minLength: 1, maxLength: 5 }),
      fc.boolean(),
      (skills, isLowBest) => {
        // A measure's attempts run 5 past each end of its range of 10.
        const entered = skills.map(({ kind, weight, low, lowIsBest, coaches }) => {
          const [worst, best] = lowIsBest ? [low + 10, low] : [low, low + 10];
          return kind === 'own'
            ? [
                { weight, scale: { min: low, max: low + 10, lowIsBest } },
                ...coaches.map(([one]) => low + one),
              ]
            : [
                { weight, measure: { worst, best, take: kind } },
                ...coaches.map((all) => all.map((one) => low + 2 * one - 5)),
              ];
        });
        const shares = skills.flatMap(({ kind, weight, lowIsBest, coaches }) => {
          const good = coaches.map((all) => all.map((one) => (lowIsBest ? 10 - one : one)));
          const results = good.map((all) =>
            kind === 'own' ? all[0] : 2 * (kind === 'best' ? Math.max(...all) : meanOf(all)) - 5,
          );
          return Array(weight).fill(Math.max(0, Math.min(10, meanOf(results))) / 10);
        });
        const expected = isLowBest ? 5 - 4 * meanOf(shares) : 1 + 4 * meanOf(shares);
        expect(cardFor(entered, { lowIsBest: isLowBest }).average).toBeCloseTo(expected, 9);
      },
    ),
    { seed: 3, numRuns: 200 },
  );
});
