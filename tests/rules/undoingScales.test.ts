import { LeagueState } from '@/core/league/state';
import { earlierScaleChange, latestScaleChange } from '@/core/reading/rescales';
import { followScale, historyOf } from '@/core/skills/scaleHistory';
import { Random } from '@/scripts/lib/random';
import { applyMine } from '@/sync/copy/overlay';
import { leaguePlan, put } from '@/tests/support/changes';

const OWNER = { userId: 'owner', displayName: 'Owner' };
const STEPS = [1, 2, 3, 4, 5];
const RANGES = [
  { min: 1, max: 5 },
  { min: 1, max: 3 },
  { min: 2, max: 8 },
];

const { leagueId, tryoutId, skillIds, changes } = leaguePlan();
const morning = new LeagueState(leagueId);
for (const change of changes) applyMine(morning, OWNER, { ...change, leagueId });

/** What the first scale's steps are worth after random changes and undos, and then every undo on offer. */
function worthAfterUndoing(random: Random) {
  const state = morning.layer();
  const ids = { skill: skillIds[0], tryout: tryoutId };
  const rowOf = (kind) => state.get(kind, ids[kind]);
  let now = Date.now() + 1000;
  const send = (kind, fields) =>
    applyMine(state, OWNER, { ...put(kind, { id: ids[kind], ...fields }, ++now), leagueId });
  function undo(kind, mayRedo: boolean) {
    const latest = latestScaleChange(state, rowOf(kind));
    const isOffered = latest && (mayRedo || !latest.isUndo);
    const change = isOffered ? latest : earlierScaleChange(state, rowOf(kind));
    if (change) send(kind, { undoScale: change.to.id });
    return change;
  }

  for (let count = random.between(4, 9); count > 0; count--) {
    const [kind, { min, max }] = [random.pick(['skill', 'tryout']), random.pick(RANGES)];
    const scale = random.chance(0.4) ? null : { min, max, step: 1 };
    const asked = kind === 'skill' ? { scale } : { scaleMin: min, scaleMax: max };
    if (random.chance(0.35)) undo(kind, random.chance(0.3));
    else send(kind, { ...asked, confirmScale: random.pick(['clear', 'convert']) });
  }
  while (undo('skill', false) ?? undo('tryout', false));
  return STEPS.map((step) => followScale(historyOf(rowOf('tryout'), rowOf('skill')), 0, step));
}

test('Rule 17: changes to a tryout’s scale and a skill’s, in any order, can all be undone exactly', () => {
  const seeds = Array.from({ length: 3000 }, (_, index) => index + 1);
  const isExact = (seed) => `${worthAfterUndoing(new Random(seed))}` === `${STEPS}`;
  expect(seeds.filter((seed) => !isExact(seed))).toEqual([]);
});
