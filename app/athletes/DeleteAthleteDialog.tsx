import type { ReactElement } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Dialog } from '@/components/ui/Dialog';
import type { AthleteRow } from '@/core/league/rows';
import { LIMITS } from '@/core/fields/limits';
import { tryoutsOf } from '@/core/reading/setup';
import { countOf } from '@/core/text/phrases';
import { fullName } from '@/core/reading/names';
import { ratingsOfAthlete } from '@/core/reading/ratings';
import { useAnswer } from '@/hooks/useAnswer';
import { useStoredRatings } from '@/hooks/useLeague';
import { closedRanksWarning } from '@/hooks/useClosedRanks';
import { Notice } from '@/components/ui/Notice';
import { useDelete } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';

interface Props {
  view: LeagueView;
  athlete: AthleteRow;
  onCancel(): void;
  onDeleted(): void;
}

export function DeleteAthleteDialog({ view, athlete, onCancel, onDeleted }: Props): ReactElement {
  const remove = useDelete(view.id);
  const { id } = athlete;
  const name = fullName(athlete);
  const tryoutIds = useAnswer(view, tryoutsOf).map((tryout) => tryout.id);
  const atLeast = useStoredRatings(view, tryoutIds) ? '' : 'at least ';
  const ratings = useAnswer(view, (state) => ratingsOfAthlete(state, id).length);
  const warning = useAnswer(view, () =>
    closedRanksWarning(view, [{ entity: 'athlete', op: 'delete', payload: { id } }]),
  );

  function deleteAthlete(): void {
    if (remove({ entity: 'athlete', id, ratingsShown: ratings }, `${name} deleted`)) onDeleted();
  }

  return (
    <Dialog
      danger
      title="Delete athlete?"
      message={`This deletes ${name}, with ${atLeast}${countOf(ratings, 'rating')} and any coach’s notes. They stay in Recently deleted for ${LIMITS.deletedDays} days.`}
      confirmLabel="Delete"
      onConfirm={deleteAthlete}
      onCancel={onCancel}
    >
      {!!warning && (
        <Notice tone="warning">
          {warning} To keep past results as they are, take them off the roster instead.
        </Notice>
      )}
      <CoachSyncList view={view} />
    </Dialog>
  );
}
