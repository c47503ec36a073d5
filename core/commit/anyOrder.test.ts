import { Random } from '@/scripts/lib/random';
import { MemoryLeagues } from '@/sync/api/memoryLeagues';
import { leaguePlan, newIds, put } from '@/tests/support/changes';
import { changesScale } from '../changes/change';
import { parseChange } from '../changes/parseChange';
import { ENTITIES } from '../entities/table';
import { Refusal } from '../protocol/errors';
import { addMember } from '../league/members';
import { athletesIn } from '../reading/athletes';
import { ratingsUnder, recentlyDeleted } from '../reading/deleted';
import { publicEntity, publicRatings } from '../reading/entities';
import { setupOf, tryoutsOf } from '../reading/setup';
import { eraseNow } from '../rules/erasing';
import { judgeDirect, judgeQueued } from './judge';

const person = (userId) => ({ userId, displayName: 'Sample' });

function unlessRefused(action) {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return [];
  }
}

/** Sends well-formed changes that need make no sense. Returns how many were accepted. */
function sendAnything(seed: number) {
  const random = new Random(seed);
  const pick = (items) => random.pick(items);
  const { leagueId, tryoutId, eventId, skillIds, athleteIds, ...plan } = leaguePlan();
  const leagues = new MemoryLeagues(
    () => now,
    () => 'a',
  );
  let now = Date.now();
  const commit = (needs, work) => leagues.commit(leagueId, needs, work).result;
  const push = (userId, changes) =>
    commit({ userId, changes }, (next) => judgeQueued(next, person(userId), changes));
  push('owner', plan.changes);
  commit({ userId: 'coach', kinds: ['member'] }, ({ state }) =>
    addMember(state, person('coach'), 'coach', 0),
  );

  const athlete = [...athleteIds, ...newIds(3)];
  const ids = {
    league: [leagueId],
    athlete,
    walkUp: athlete,
    tryout: [tryoutId, tryoutId, ...newIds(1)],
    event: [eventId, ...newIds(1)],
    skill: [...skillIds, ...newIds(1)],
  };
  const idOf = (kind) =>
    pick(pick([...Array(20).fill(ids[kind] ?? athlete), Object.values(ids).flat()]));
  const scaleIds = plan.changes.filter(({ entity }) => entity === 'tryout').map(({ id }) => id);

  function anyChange() {
    const entity = pick([...Object.keys(ENTITIES), 'skill', 'skill', 'tryout', 'rating', 'rating']);
    const parents = { leagueId, tryoutId: idOf('tryout'), eventId: idOf('event') };
    const edits = [
      {},
      {},
      {},
      { ...parents, name: 'A', firstName: 'A', lastName: 'B', date: '2027-03-14' },
      { restore: true },
      { status: pick(['open', 'open', 'closed']), mergedInto: pick([idOf('athlete'), null]) },
      { scaleMax: pick([3, 10]), scale: pick([null, { min: 0, max: 4 }]) },
      { scaleMax: pick([3, 5]), scale: pick([null, { min: 1, max: 3 }]), confirmScale: 'convert' },
      { kind: pick(['rating', 'measure', 'choice']), lowIsBest: pick([true, false]) },
      { undoScale: pick(scaleIds.slice(-3)) },
      { scaleId: pick(scaleIds), stepLabels: [{ value: 1, label: 'Weak' }] },
      { position: 1, eventOrder: [idOf('event')], skillOrder: [idOf('skill')] },
    ];
    const place = !ENTITIES[entity].parent && {
      ...parents,
      athleteId: idOf('athlete'),
      skillId: idOf('skill'),
    };
    const others = { otherId: idOf('athlete'), checkInId: pick(scaleIds) };
    const payload = {
      id: idOf(entity),
      coachId: leagueId,
      value: 3,
      bib: '61',
      ...place,
      ...others,
    };
    const change = put(
      entity,
      { ...payload, ...pick(edits), ...pick(edits) },
      ++now + pick([-40, 0, 0, 900]),
    );
    const op = entity === 'league' ? 'upsert' : pick([...Array(9).fill('upsert'), 'delete']);
    return unlessRefused(() => {
      const parsed = parseChange({ ...change, op });
      if (changesScale(parsed)) scaleIds.push(parsed.id);
      return [parsed];
    });
  }

  let accepted = 0;
  for (let request = 0; request < 40; request++) {
    const userId = pick(['owner', 'owner', 'owner', 'owner', 'coach', 'stranger']);
    const changes = Array.from({ length: pick([1, 2, 8]) }).flatMap(anyChange);
    if (changes.length === 0) continue;
    accepted += push(userId, changes).filter(({ problem }) => !problem).length;
    for (const change of anyChange().filter(({ entity }) => ENTITIES[entity].parent)) {
      unlessRefused(() =>
        commit({ userId, changes: [change] }, (next) => {
          judgeDirect(next, person(userId), change, pick(['new', 'existing', 'existing']));
          publicEntity(next.state, next.state.row(change.payload.id), userId);
        }),
      );
    }

    const state = leagues.state(leagueId);
    for (const tryout of tryoutsOf(state)) {
      athletesIn(state, tryout);
      publicRatings(state, setupOf(state, tryout), state.under('evaluation', tryout.id));
    }
    for (const row of recentlyDeleted(state).slice(0, 1)) {
      ratingsUnder(state, row);
      if (pick([true, false, false, false])) {
        unlessRefused(() =>
          commit({ userId, erases: [row.id] }, (next) =>
            eraseNow(next.state, userId, row.kind, row.id),
          ),
        );
      }
    }
  }
  return accepted;
}

test('Rule 11: any changes, in any order and from anyone, are accepted or refused and never a fault', () => {
  for (let seed = 1; seed <= 40; seed++) expect(sendAnything(seed)).toBeGreaterThan(0);
});
