import fc from 'fast-check';
import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { formatAverage, scorecardOf } from './scorecard';

const COACHES = 4;

/** Each skill has a weight in tenths, and each coach's rating in halves, or null. */
function scorecardFor(skills) {
  const league = ruledLeague();
  const { leagueId, state, newId, apply } = league;
  const [tryoutId, eventId, athleteId] = [newId(), newId(), league.addAthlete()];
  const coaches = Array.from({ length: COACHES }, league.addCoach);
  const scale = { scaleMin: 0, scaleMax: 10, scaleStep: 0.5 };
  const ids = skills.map(newId);
  apply([
    upsert('tryout', { id: tryoutId, leagueId, name: 'Day one', date: '2027-03-14', ...scale }),
    upsert('event', { id: eventId, tryoutId, name: 'Drills' }),
    ...ids.map((id, at) =>
      upsert('skill', { id, eventId, name: id, weight: skills[at].tenths / 10 }),
    ),
    upsert('tryout', { id: tryoutId, status: 'open' }),
  ]);
  skills.forEach(({ halves }, at) =>
    halves.forEach((half, coach) => {
      const rating = { tryoutId, athleteId, skillId: ids[at], value: half / 2 };
      if (half !== null) apply([upsert('rating', rating)], coaches[coach]);
    }),
  );
  return scorecardOf(state, league.setup(tryoutId), state.all('member'), athleteId, coaches[0]);
}

/** The average as an exact fraction. Twelve is a multiple of any number of coaches up to four. */
function exactAverage(skills) {
  let [above, below] = [0, 0];
  for (const { tenths, halves } of skills) {
    const given = halves.filter((half) => half !== null);
    if (given.length === 0) continue;
    above += tenths * given.reduce((sum, half) => sum + half, 0) * (12 / given.length);
    below += tenths * 24;
  }
  return { above, below };
}

test('the average is the weighted mean of the rated skills’ means, shown with halves up', () => {
  const skill = fc.record({
    tenths: fc.oneof(fc.constantFrom(0, 10), fc.nat(1000)),
    halves: fc.array(fc.option(fc.nat(20), { freq: 3 }), { maxLength: COACHES }),
  });
  fc.assert(
    fc.property(fc.array(skill, { minLength: 1, maxLength: 8 }), (skills) => {
      const { average } = scorecardFor(skills);
      const { above, below } = exactAverage(skills);
      if (below === 0) return void expect(formatAverage(average)).toBe('–');
      expect(average).toBeCloseTo(above / below, 10);
      const tenths = (20n * BigInt(above) + BigInt(below)) / (2n * BigInt(below));
      expect(formatAverage(average)).toBe(`${tenths / 10n}.${tenths % 10n}`);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a skill of weight 0 is recorded but not counted', () => {
  const pitching = { tenths: 0, halves: [6, 10] };
  expect(scorecardFor([pitching])).toMatchObject({
    mine: [3],
    means: [4],
    average: undefined,
    isRatedByAnyone: true,
  });
  expect(scorecardFor([pitching, { tenths: 10, halves: [2] }]).average).toBe(1);
});

test('an average is partial only when a skill that counts is unrated', () => {
  const rated = { tenths: 10, halves: [4] };
  expect(scorecardFor([rated, { tenths: 0, halves: [] }]).isPartial).toBe(false);
  expect(scorecardFor([rated, { tenths: 1, halves: [] }]).isPartial).toBe(true);
});

test('an exact half rounds up, even where binary falls just short of it', () => {
  expect([4.35, 1.15, 8.25, 4].map(formatAverage)).toEqual(['4.4', '1.2', '8.3', '4.0']);
});
