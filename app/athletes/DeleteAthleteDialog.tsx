import type { ReactElement } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Dialog } from '@/components/ui/Dialog';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { countOf } from '@/core/plural';
import { fullName } from '@/core/reading/names';
import { ratingsOfAthlete } from '@/core/reading/ratings';
import { useViewValue } from '@/hooks/useLeague';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';

interface Props {
  view: LeagueView;
  athlete: AthleteRow;
  onCancel(): void;
  onDeleted(): void;
}

export function DeleteAthleteDialog({ view, athlete, onCancel, onDeleted }: Props): ReactElement {
  const submit = useSubmit(view.id);
  const toast = useToast();
  const { id } = athlete;
  const name = fullName(athlete);
  // Read together, so that the cursor covers exactly the count on screen.
  const ratings = useViewValue(view, ({ state }) => ratingsOfAthlete(state, id).length);

  function deleteAthlete(): void {
    if (!submit([{ entity: 'athlete', op: 'delete', payload: { id, ratingsShown: ratings } }]))
      return;
    toast(`${name} deleted`);
    onDeleted();
  }

  return (
    <Dialog
      danger
      title="Delete athlete?"
      message={`This deletes ${name}, with ${countOf(ratings, 'rating')} and any coach’s notes. It cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={deleteAthlete}
      onCancel={onCancel}
    >
      <CoachSyncList view={view} />
    </Dialog>
  );
}
