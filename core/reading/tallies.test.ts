import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { coachTallies } from './tallies';

test.each(['skill', 'athlete'])('a refused rating of a deleted %s is not missing', (entity) => {
  const { leagueId, ownerId, state, newId, apply, addAthlete } = ruledLeague();
  const [tryoutId, eventId, skillId, athleteId] = [newId(), newId(), newId(), addAthlete()];
  apply([
    upsert('tryout', { id: tryoutId, leagueId, name: 'Day one', date: '2027-03-14' }),
    upsert('event', { id: eventId, tryoutId, name: 'Drills' }),
    upsert('skill', { id: skillId, eventId, name: 'Sprint' }),
    ...['open', 'closed'].map((status) => upsert('tryout', { id: tryoutId, status })),
  ]);
  const refused = () =>
    coachTallies(state, state.get('tryout', tryoutId)).get(ownerId)?.refusedLate;
  expect(() => apply([upsert('rating', { tryoutId, athleteId, skillId, value: 4 })])).toThrow(
    'closed',
  );

  const id = entity === 'skill' ? skillId : athleteId;
  apply([upsert('tryout', { id: tryoutId, status: 'open' })]);
  apply([{ entity, op: 'delete', payload: { id } }]);
  expect(refused()).toBeUndefined();
  apply([upsert(entity, { id, restore: true })]);
  expect(refused()).toBe(1);
});
