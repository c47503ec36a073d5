import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { useConfirm } from '@/context/dialogs';
import { walkUpsBy } from '@/core/league/keys';
import type { MemberRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { ratingsOfAthlete } from '@/core/reading/ratings';
import { strayWalkUps } from '@/core/reading/strayWalkUps';
import { tryoutsOf } from '@/core/reading/setup';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { useRatings } from '@/hooks/useLeague';
import { restoring, useSubmit, useUndoToast } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';

/** Fewer than this are a day's work at the desk, not a device that has run away. */
const MANY = 100;

interface Props {
  view: LeagueView;
  member: MemberRow;
}

function straysOf(state: LeagueState, coachId: string): Record<string, string[] | undefined> {
  const added = state.under('athlete', walkUpsBy(coachId)).filter(({ deleted }) => !deleted);
  if (added.length < MANY) return {};
  return { ...strayWalkUps(state, coachId), tryoutIds: tryoutsOf(state).map(({ id }) => id) };
}

/** Lets the owner delete, in one step, the many walk-ups that one coach's device made. */
export function StrayWalkUps({ view, member }: Props): ReactElement | false {
  const submit = useSubmit(view.id);
  const confirm = useConfirm();
  const offerUndo = useUndoToast(view.id);
  const { unrated = [], rated = [], tryoutIds = [] } = useAnswer(view, straysOf, member.userId);
  // Ratings tell which are real children.
  const status = useRatings(view, ...tryoutIds);
  // The rated ones may be a real day's work, so they go apart, and only after a question.
  const ids = unrated.length >= MANY ? unrated : rated;
  const walkUps = countOf(ids.length, ids === unrated ? 'unrated walk-up' : 'walk-up');
  const title = `Delete ${walkUps} ${ids === unrated ? 'added' : 'added and rated only'} by ${member.displayName}`;

  async function deleteAll(): Promise<void> {
    const shown = ids.map((id) => ({ id, ratingsShown: view.read(ratingsOfAthlete, id).length }));
    const message = 'They go to Recently deleted, with their ratings and notes.';
    const question = { title: `Delete ${walkUps}?`, message, confirmLabel: 'Delete', danger: true };
    if (ids === rated && !(await confirm(question))) return;
    const undo = ids.map((id) => restoring('athlete', id));
    if (submit(shown.map((payload) => ({ entity: 'athlete', op: 'delete', payload }))))
      offerUndo(`${walkUps} deleted`, undo);
  }

  return (
    status === 'whole' &&
    ids.length >= MANY && (
      <LinkButton title={title} icon="trash-2" color="error" onPress={deleteAll} />
    )
  );
}
