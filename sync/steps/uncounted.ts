import { childrenOf, recordsOf } from '@/core/reading/children';
import { evaluationsOf, latestRatings, valueOf } from '@/core/reading/ratings';
import { isSetAside } from '@/core/reading/setAside';
import { givenWords } from '@/core/scoring/edits';
import type { UncountedRating } from '../notices';
import type { Store } from '../store';
import type { LeagueView } from '../view/leagueView';

const keyOf = ({ athleteId, skillId, at }: UncountedRating): string => athleteId + skillId + at;

function uncountedIn(view: LeagueView, tryoutId: string, myId: string): UncountedRating[] {
  const { id: leagueId, state } = view;
  const { tryout, skills, skillsBySlot } = view.setup(tryoutId)!;
  const mayHide = skills.some(
    ({ history, offered = [], choices }) => history.length > 1 || offered.length > choices.length,
  );
  if (!mayHide && !isSetAside(tryout, myId, 0, true)) return [];
  return childrenOf(state).flatMap(({ id: athleteId }) =>
    latestRatings(
      evaluationsOf(state, tryoutId, recordsOf(state, athleteId)).filter(({ id }) =>
        id.endsWith(myId),
      ),
    )
      .flatMap(({ ratings }) => ratings)
      .flatMap((rating) => {
        const { slot, value, at } = rating;
        const skill = skillsBySlot.get(slot);
        if (!skill || value === null) return [];
        const worth = valueOf(skill, rating);
        if (worth !== null && !isSetAside(tryout, myId, at, true)) return [];
        const words =
          worth === null ? undefined : givenWords({ skill, value: worth, stored: rating });
        return { leagueId, tryoutId, athleteId, skillId: skill.id, value, words, at };
      }),
  );
}

/** Finds which of my ratings in these tryouts no longer count. */
export function noteUncounted(store: Store, view: LeagueView, tryoutIds: Iterable<string>): void {
  const { uncounted, me } = store;
  const dismissed = new Set(uncounted.items.filter((one) => one.isDismissed).map(keyOf));
  for (const tryoutId of tryoutIds) {
    const found = view.setup(tryoutId) ? uncountedIn(view, tryoutId, me.userId) : [];
    uncounted.replace(
      (one) => one.tryoutId === tryoutId,
      found.map((one) => (dismissed.has(keyOf(one)) ? { ...one, isDismissed: true } : one)),
    );
  }
}
