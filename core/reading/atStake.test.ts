import { upsert } from '@/scripts/lib/leaguePlan';
import { rating } from '@/sync/newChanges';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { ratingsAtStake } from './atStake';
import { ratingsOfTryout } from './ratings';

const remove = (entity, id) => ({ entity, op: 'delete', payload: { id } });
const ONE_TO_THREE = { scaleMin: 1, scaleMax: 3, scaleStep: 1, confirmScale: 'clear' };

test.each([
  ['an athlete', 3, ({ athleteIds }) => remove('athlete', athleteIds[0])],
  ['a skill', 2, ({ skillIds }) => remove('skill', skillIds[0])],
  ['an event', 4, ({ eventId }) => remove('event', eventId)],
  ['a tryout', 4, ({ tryoutId }) => remove('tryout', tryoutId)],
  ['a scale', 1, ({ tryoutId }) => upsert('tryout', { id: tryoutId, ...ONE_TO_THREE })],
  ['a new name', 0, ({ tryoutId }) => upsert('tryout', { id: tryoutId, name: 'Day two' })],
])('the count for %s is what the change then destroys', async (_, count, changeOf) => {
  const league = await sampleOwner();
  const { client, view, leagueId, tryoutId, athleteIds, skillIds } = league;
  client.submit(leagueId, [
    ...skillIds.map((id, at) => rating({ tryoutId, athleteId: athleteIds[0] }, id, at + 1)),
    rating({ tryoutId, athleteId: athleteIds[1] }, skillIds[0], 5),
  ]);
  expect(ratingsAtStake(view.state, changeOf(league))).toBe(count);

  client.submit(leagueId, [changeOf(league)]);
  const tryout = view.state.get('tryout', tryoutId);
  expect(tryout ? ratingsOfTryout(view.state, tryout) : []).toHaveLength(4 - count);
});
