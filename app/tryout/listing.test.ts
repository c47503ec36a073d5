import { upsert } from '@/scripts/lib/leaguePlan';
import { Client } from '@/sync/client';
import { tryoutDay } from '@/tests/rules/phones';
import { memoryApi, testEnvironment } from '@/tests/support/environment';
import { createScoringStore } from '../scoring/store/store';
import { listingOf, showsWhileLoading } from './listing';

globalThis.requestAnimationFrame = () => 0;

/** A restarted phone, after the other one has rated enough athletes to fill a file. */
async function restarted(who: 'owner' | 'coach') {
  const api = memoryApi();
  const day = await tryoutDay(api);
  const { owner, coach, leagueId, tryoutId } = day;
  const [me, other] = who === 'owner' ? [owner, coach] : [coach, owner];
  const ids = Array.from({ length: 40 }, () => owner.client.newId());
  const athlete = (id) => upsert('athlete', { id, leagueId, firstName: 'A', lastName: 'B' });
  day.submit(owner, ...ids.map(athlete));
  for (const phone of [owner, coach]) await phone.sync();
  for (const id of ids) day.tap(other, 0, 2, id);
  for (const phone of [other, me]) await phone.sync();
  await new Promise(setImmediate);
  await me.client.close();

  const env = testEnvironment(api, { storage: me.storage, setTimer: () => () => {} });
  me.client = await Client.open(env, me.session);
  const view = day.view(me);
  expect(view.copy.ratingsOf(tryoutId)).toBe('loading');
  const scoring = createScoringStore(view, tryoutId, me.client.preferences);
  return { scoring, view, tryoutId, rate: () => day.tap(me, 0, 4) };
}

test('a coach’s own list shows while the others’ ratings load, and they do not change it', async () => {
  const { scoring, view, tryoutId, rate } = await restarted('coach');
  rate();
  const shown = () => {
    const { rows, ...counts } = listingOf(scoring.now, 'bib', 'mine');
    return { ids: rows.map(({ id }) => id), ...counts };
  };
  expect(showsWhileLoading(scoring.now, 'mine')).toBe(true);
  const early = shown();
  expect(early.scored).toBe(1);
  await view.copy.open(tryoutId);
  expect(shown()).toEqual(early);
});

test('a list waits for the others’ ratings if it counts them or is in their order', async () => {
  const { scoring } = await restarted('coach');
  expect(showsWhileLoading(scoring.now, 'everyone')).toBe(false);
  scoring.choose({ sort: 'average' });
  expect(showsWhileLoading(scoring.now, 'mine')).toBe(false);
});

test('an owner who has rated nobody waits, since Everyone may be their first tab', async () => {
  const { scoring, rate } = await restarted('owner');
  expect(showsWhileLoading(scoring.now, 'mine')).toBe(false);
  rate();
  expect(showsWhileLoading(scoring.now, 'mine')).toBe(true);
});
