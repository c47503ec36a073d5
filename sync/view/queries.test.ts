import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { undeletedIn } from '@/core/league/keys';
import { Refusal } from '@/core/protocol/errors';
import { athleteIn, athletesIn, athletesOf } from '@/core/reading/athletes';
import { survivorOf } from '@/core/reading/children';
import { scorecardOf } from '@/core/reading/scorecard';
import { setupOf } from '@/core/reading/setup';
import { resultsOf } from '@/core/results/results';
import { isScored } from '@/core/scoring/station';
import { upsert } from '@/scripts/lib/leaguePlan';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { rating } from '../newChanges';
import { MOST_UNWATCHED } from './answers';
import { afterPaint } from './queries';

const frames: FrameRequestCallback[] = [];
globalThis.requestAnimationFrame = (callback) => frames.push(callback);

async function paint() {
  if (frames.length === 0) return;
  for (const frame of frames.splice(0)) frame(0);
  await new Promise((resolve) => setTimeout(resolve));
}

/** Queries of each sort, with how to work each out from the bare rows. */
function questionsOf({ view, client, tryoutId, eventId, athleteIds }) {
  const tryout = (state) => state.get('tryout', tryoutId);
  const setup = (state) => setupOf(state, tryout(state));
  const results = (state) => resultsOf(state, setup(state));
  const plain = [
    athletesOf,
    (state) => athletesIn(state, tryout(state)),
    (state) =>
      state
        .under('skill', undeletedIn(eventId))
        .map(({ id }) => id)
        .sort(),
    (state) => state.under('evaluation', tryoutId).length,
    // So many reads that the later ones are tracked in bulk.
    (state) =>
      [...Array(400).keys(), ...athleteIds].flatMap((id) => state.get('athlete', `${id}`) ?? []),
    (state) => [...Array(400).keys(), ...athleteIds].flatMap((id) => state.row(`${id}`) ?? []),
    ...athleteIds.map((id) => (state) => survivorOf(state, id)?.id),
  ];
  const card = (id) => (state) =>
    scorecardOf(state, setup(state), state.all('member'), id, client.user.id);
  return [
    ...plain.map((query) => [query, query]),
    [() => view.athletesIn(tryoutId), (state) => athletesIn(state, tryout(state))],
    ...athleteIds.map((id) => [() => view.scorecard(tryoutId, id), card(id)]),
    [afterPaint((state) => resultsOf(state, view.setup(tryoutId), view)), results],
    [
      () =>
        view
          .athletesIn(tryoutId)
          .filter(view.scoredByMe(view.setup(tryoutId), view.setup(tryoutId).skills)),
      (state) =>
        athletesIn(state, tryout(state)).filter(({ id }) =>
          isScored(card(id)(state), setup(state).skills),
        ),
    ],
    [
      afterPaint(() => athleteIds.map((id) => view.scorecard(tryoutId, id).average)),
      (state) => athleteIds.map((id) => card(id)(state).average),
    ],
  ];
}

const upTo = (most) => fc.integer({ min: 0, max: most });
const anyStep = fc.tuple(upTo(11), upTo(2), upTo(2), upTo(4), fc.boolean());

function changeOf({ tryoutId, athleteIds, skillIds }, [what, a, b, value]) {
  const [id, address] = [athleteIds[a], { tryoutId, athleteId: athleteIds[a] }];
  const deleting = (entity, gone) => ({ entity, op: 'delete', payload: { id: gone } });
  return (
    [
      upsert('checkIn', { ...address, attendance: ['here', 'absent', null][b], bib: `${value}` }),
      upsert('athlete', { id, ageGroup: `U${10 + b}` }),
      upsert('athlete', { id, mergedInto: a === b ? null : athleteIds[b] }),
      b ? upsert('athlete', { id, restore: true }) : deleting('athlete', id),
      b ? upsert('skill', { id: skillIds[a], restore: true }) : deleting('skill', skillIds[a]),
      upsert('tryout', { id: tryoutId, ageGroups: b ? [`U${9 + b}`] : null }),
    ][what] ?? rating(address, skillIds[b], value || undefined)
  );
}

test('after any changes, each watched answer is true, and wakes only if it differs', async () => {
  let wakes = 0;
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const owner = await sampleOwner();
      const { client, view, leagueId } = owner;
      const other = await owner.openDevice();
      const needless: unknown[] = [];
      const watched = questionsOf(owner).map(([query, afresh]) => {
        const watch = view.queries.watch(query);
        const one = { afresh, told: watch.get() };
        watch.subscribe(() => {
          wakes += 1;
          if (isDeepStrictEqual(watch.get(), one.told)) needless.push(one.told);
          one.told = watch.get();
        });
        return one;
      });
      for (const step of steps) {
        const device = step[4] ? client : other;
        try {
          if (step[0] < 9) device.submit(leagueId, [changeOf(owner, step)]);
          else await device.syncNow();
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        await paint();
        for (const { afresh, told } of watched) expect(told).toEqual(afresh(view.state));
      }
      expect(needless).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 21, numRuns: 6, endOnFailure: true });
  expect(wakes).toBeGreaterThan(100);
});

test('a tap works out only its own athlete’s queries, and the rest once it is painted', async () => {
  const { client, view, leagueId, tryoutId, athleteIds, skillIds } = await sampleOwner();
  const [ran, woken] = [[], []] as string[][];
  function watch(name, query, wrap = (plain) => plain) {
    const logged = wrap((state) => (ran.push(name), query(state)));
    view.queries.watch(logged).subscribe(() => woken.push(name));
  }
  athleteIds.forEach((id, at) => {
    watch(`card ${at}`, () => view.scorecard(tryoutId, id));
    if (at > 0)
      watch(`row ${at}`, (state) =>
        athleteIn(state, view.setup(tryoutId).tryout, view.athlete(id)),
      );
  });
  watch('setup', () => view.setup(tryoutId));
  watch('results', (state) => resultsOf(state, view.setup(tryoutId)), afterPaint);
  ran.length = 0;

  client.submit(leagueId, [rating({ tryoutId, athleteId: athleteIds[0] }, skillIds[0], 4)]);
  expect([ran, woken]).toEqual([['card 0'], ['card 0']]);
  await paint();
  expect(woken).toEqual(['card 0', 'results']);
});

test('a rating reads no other athlete of the tryout’s list', async () => {
  const { client, view, leagueId, tryoutId, athleteIds, skillIds } = await sampleOwner();
  view.athletesIn(tryoutId);
  client.submit(leagueId, [rating({ tryoutId, athleteId: athleteIds[0] }, skillIds[0], 4)]);
  const reads = jest.spyOn(view.state, 'under');
  const here = view.athletesIn(tryoutId).filter(({ attendance }) => attendance === 'here');
  expect(here.map(({ id }) => id)).toEqual([athleteIds[0]]);
  expect(reads.mock.calls).toEqual([['evaluation', athleteIds[0]]]);
});

test('an answer follows a rating that comes after thousands of other rows', async () => {
  const { client, view, leagueId, tryoutId, athleteIds, skillIds } = await sampleOwner();
  const watch = view.queries.watch(() => view.scorecard(tryoutId, athleteIds[0]).mine[0]);
  watch.subscribe(() => {});
  const row = view.state.get('athlete', athleteIds[1]);
  for (const value of [4, 5]) {
    for (let count = 0; count < 5000; count++) view.state.put({ ...row });
    expect(view.queries.answers.isReading).toBe(false);
    client.submit(leagueId, [rating({ tryoutId, athleteId: athleteIds[0] }, skillIds[0], value)]);
    expect(watch.get()).toBe(value);
  }
});

test('answers that nothing watches are dropped, and the watched ones still follow', async () => {
  const { client, view, leagueId, tryoutId, athleteIds, skillIds } = await sampleOwner();
  const watch = view.queries.watch(() => view.scorecard(tryoutId, athleteIds[0]).mine[0]);
  watch.subscribe(() => {});
  for (let at = 0; at < 2.5 * MOST_UNWATCHED; at++) view.queries.ask(survivorOf, `${at}`);
  expect(view.queries.answers.size).toBeLessThan(MOST_UNWATCHED);
  client.submit(leagueId, [rating({ tryoutId, athleteId: athleteIds[0] }, skillIds[0], 4)]);
  expect(watch.get()).toBe(4);
});
