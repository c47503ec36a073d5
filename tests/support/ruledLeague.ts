import { parseChange } from '@/core/changes/parseChange';
import { addMember } from '@/core/league/members';
import { LeagueState } from '@/core/league/state';
import { setupOf } from '@/core/reading/setup';
import { applyChange } from '@/core/rules/applyChange';
import { stamped, upsert } from '@/scripts/lib/leaguePlan';

/** A league under the real schemas and rules, with no device or server around it. Ids count up. */
export function ruledLeague() {
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
  const [leagueId, ownerId] = [newId(), newId()];
  const state = new LeagueState(leagueId);

  /** Throws the first refusal. With `at`, the changes were made then and arrive late. */
  function apply(changes, userId = ownerId, at?: number) {
    for (const change of changes) {
      const id = newId();
      const now = count;
      const sent = stamped(change, now, id);
      const sender = { userId, displayName: 'Sample Owner' };
      applyChange(
        {
          ...sender,
          state,
          changeId: id,
          stamp: [at ?? now, id],
          now,
          isInOtherLeague: () => false,
        },
        parseChange(JSON.parse(JSON.stringify(sent))),
      );
    }
  }
  apply([upsert('league', { id: leagueId, name: 'Spring U10' })]);

  return {
    leagueId,
    ownerId,
    state,
    newId,
    apply,
    now: () => count,
    setup: (tryoutId) => setupOf(state, state.get('tryout', tryoutId)!),
    addCoach() {
      const userId = newId();
      addMember(state, { userId, displayName: 'Sample Coach' }, 'coach', count);
      return userId;
    },
    addAthlete() {
      const id = newId();
      apply([upsert('athlete', { id, leagueId, firstName: 'Mina', lastName: 'Okoro' })]);
      return id;
    },
  };
}
