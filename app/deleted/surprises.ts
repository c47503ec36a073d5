import type { DeletableRow, SkillRow, TryoutRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { ratingsUnder, recentlyDeleted } from '@/core/reading/deleted';
import { withMerged } from '@/core/reading/merges';
import {
  earlierScaleChange,
  latestScaleChange,
  ratingsHiddenBy,
  type ScaleChange,
} from '@/core/reading/rescales';
import { skillsOfTryout, tryoutOf, tryoutsOf } from '@/core/reading/setup';
import { isOnScale, scaleValues } from '@/core/scale';

/** A delete or a change of scale that hides more ratings than its confirmation showed. */
export interface Surprise {
  id: string;
  row: DeletableRow;
  hidden: number;
  shown: number;
  /** Not set for a delete. Changes of a scale are undone from the latest back. */
  rescale?: ScaleChange & { canUndo: boolean };
}

function touchesTryout(state: LeagueState, row: DeletableRow, tryoutId: string): boolean {
  if (row.kind !== 'athlete') return tryoutOf(state, row).id === tryoutId;
  return withMerged(state, row.id)
    .flatMap(({ id }) => state.under('evaluation', id))
    .some(({ id }) => id.startsWith(tryoutId));
}

function ofDelete(state: LeagueState, row: DeletableRow): Surprise {
  const { at, ratingsShown = 0 } = row.deleted!;
  return { id: `${row.id}/${at}`, row, hidden: ratingsUnder(state, row), shown: ratingsShown };
}

function canHide({ from, to }: ScaleChange): boolean {
  return to.earlierRatings === 'clear' && scaleValues(from).some((value) => !isOnScale(to, value));
}

function ofScaleChanges(state: LeagueState, row: TryoutRow | SkillRow): Surprise[] {
  const { scales = [] } = row;
  return scales.flatMap(({ id, ratingsShown, undoes }, place) => {
    // An undo asks nothing. Any other change without a count was not made in a dialog that had one.
    const shown = ratingsShown ?? (undoes ? 0 : undefined);
    if (shown === undefined || scales.some((later) => later.undoes === id)) return [];
    const asItWas = { ...row, scales: scales.slice(0, place + 1) } as typeof row;
    const then = state.layer();
    then.put(asItWas);
    const change = latestScaleChange(then, asItWas);
    if (change?.to.id !== id || !canHide(change)) return [];
    const undoable = [latestScaleChange(state, row), earlierScaleChange(state, row)];
    const rescale = { ...change, canUndo: undoable.some((one) => one?.to.id === id) };
    return { id, row, hidden: ratingsHiddenBy(then, asItWas, change), shown, rescale };
  });
}

/** Those of the whole league, or those that touch one tryout. */
export function surprisesIn(state: LeagueState, tryoutId?: string): Surprise[] {
  const isAsked = (row: DeletableRow): boolean => !tryoutId || touchesTryout(state, row, tryoutId);
  const deletes = recentlyDeleted(state)
    .filter(isAsked)
    .map((row) => ofDelete(state, row));
  const rescales = tryoutsOf(state)
    .filter(isAsked)
    .flatMap((tryout) => [tryout, ...skillsOfTryout(state, tryout.id)])
    .flatMap((row) => ofScaleChanges(state, row));
  return [...deletes, ...rescales].filter(({ hidden, shown }) => hidden > shown);
}
