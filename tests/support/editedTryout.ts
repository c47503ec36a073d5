import { blankDraft, draftOf } from '@/core/editing/draft';
import { removeItem } from '@/core/editing/edits';
import { follow } from '@/core/editing/follow';
import { withForm } from '@/core/editing/forms';
import { countsBy, deletedWith } from '@/core/editing/removal';
import { rescalesOf } from '@/core/editing/rescales';
import { saveChanges } from '@/core/editing/save';
import { ratingsOfTryout, type LiveRating } from '@/core/reading/ratings';
import { upsert } from '@/scripts/lib/leaguePlan';
import { ruledLeague } from './ruledLeague';

/** An Open tryout that the editor's Save has made from a form, under the real rules. */
export function editedTryout(form) {
  const league = ruledLeague();
  const { leagueId, newId, apply, state } = league;
  const blank = blankDraft([], '2027-03-14', newId);
  const tryoutId = blank.id;
  apply(saveChanges({ leagueId, opened: blank, draft: withForm(blank, form, newId) }));
  apply([upsert('tryout', { id: tryoutId, status: 'open' })]);

  const stored = () => league.setup(tryoutId);
  const open = () => draftOf(stored(), newId);
  const followed = (opened, draft) => follow({ opened, draft }, stored(), newId);
  function changes(opened, draft) {
    const editing = followed(opened, draft);
    return saveChanges({ ...editing, leagueId, rescales: rescalesOf(state, editing) });
  }

  return {
    ...{ ...league, tryoutId, stored, open, changes, follow: followed },
    ratings: () => ratingsOfTryout(state, stored().tryout),
    /** Opens the editor, edits and saves. */
    edit(change) {
      const opened = open();
      apply(changes(opened, change(opened)));
    },
    /** Gives each value to a new athlete. */
    rate(skillName, values) {
      const skillId = stored().skills.find(({ name }) => name === skillName)!.id;
      for (const value of values) {
        apply([upsert('rating', { tryoutId, athleteId: league.addAthlete(), skillId, value })]);
      }
    },
  };
}

/** The draft once the owner has confirmed a delete. */
export const removed = (editing, id, ratings: LiveRating[] = []) =>
  removeItem(editing, id, countsBy(deletedWith(editing, id), ratings));
