import type { NewChange } from '@/core/changes/change';
import type { DeletableRow, SkillRow, TryoutRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { ratingsUnder, recentlyDeleted } from '@/core/reading/deleted';
import { recordsOf } from '@/core/reading/children';
import {
  earlierScaleChange,
  latestScaleChange,
  ratingsHiddenBy,
  type ScaleChange,
} from '@/core/reading/rescales';
import { ratingsOfTryout } from '@/core/reading/ratings';
import { skillsOfTryout, skillsOnScaleOf, tryoutOf, tryoutsOf } from '@/core/reading/setup';
import { isOnScale, scaleValues } from '@/core/skills/scale';
import type { ScaleVersion } from '@/core/skills/scaleHistory';
import type { Choice } from '@/core/skills/skill';

/** A delete, a change of scale or kind, or a removed choice that hides more ratings than its confirmation showed. */
export interface Surprise {
  id: string;
  row: DeletableRow;
  hidden: number;
  shown: number;
  /** Not set for a delete. Changes of a scale are undone from the latest back. */
  rescale?: ScaleChange & { canUndo: boolean };
  choice?: Choice;
}

/** The tryouts in which an edit of these rows may hide ratings. */
export function tryoutIdsOf(state: LeagueState, rows: readonly DeletableRow[]): string[] {
  const own = rows.flatMap((row) => (row.kind === 'athlete' ? [] : tryoutOf(state, row)));
  const any = rows.some(({ kind }) => kind === 'athlete') ? tryoutsOf(state) : [];
  return [...new Set([...own, ...any].map(({ id }) => id))];
}

const removedChoices = (row: TryoutRow | SkillRow): readonly Choice[] =>
  (row.kind === 'skill' && row.removedChoices) || [];

function editedRows(state: LeagueState): (TryoutRow | SkillRow)[] {
  return tryoutsOf(state)
    .flatMap((tryout) => [tryout, ...skillsOfTryout(state, tryout.id)])
    .filter(
      (row) =>
        removedChoices(row).length > 0 ||
        row.scales?.some((version) => countShown(version) !== undefined),
    );
}

/** An undo asks nothing. Any other change without a count came from outside the app's dialog. */
function countShown({ ratingsShown, undoes }: ScaleVersion): number | undefined {
  return ratingsShown ?? (undoes ? 0 : undefined);
}

/** The tryouts whose ratings `surprisesIn` needs. */
export function tryoutIdsToCount(state: LeagueState): string[] {
  return tryoutIdsOf(state, [...recentlyDeleted(state), ...editedRows(state)]);
}

function touchesTryout(state: LeagueState, row: DeletableRow, tryoutId: string): boolean {
  if (row.kind !== 'athlete') return tryoutOf(state, row).id === tryoutId;
  return recordsOf(state, row.id)
    .flatMap(({ id }) => state.under('evaluation', id))
    .some(({ id }) => id.startsWith(tryoutId));
}

function ofDelete(state: LeagueState, row: DeletableRow): Surprise {
  const { at, ratingsShown = 0 } = row.deleted!;
  return { id: `${row.id}/${at}`, row, hidden: ratingsUnder(state, row), shown: ratingsShown };
}

function canHide({ from, to }: ScaleChange): boolean {
  if (from.kind !== to.kind) return true;
  return to.earlierRatings === 'clear' && scaleValues(from).some((value) => !isOnScale(to, value));
}

function ofScaleChanges(state: LeagueState, row: TryoutRow | SkillRow): Surprise[] {
  const { scales = [] } = row;
  return scales.flatMap((version, place) => {
    const { id } = version;
    const shown = countShown(version);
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

/** The editor removes no choice that it knows a rating of, so none was shown. */
function ofRemovedChoices(state: LeagueState, row: TryoutRow | SkillRow): Surprise[] {
  return removedChoices(row).map((choice) => {
    const asItWas = skillsOnScaleOf(state, row)
      .filter(({ skillKind }) => skillKind === 'choice')
      .map((skill) => ({ ...skill, choices: [choice] }));
    const hidden = ratingsOfTryout(state, tryoutOf(state, row), asItWas).length;
    return { id: `${row.id}/${choice.value}`, row, hidden, shown: 0, choice };
  });
}

/** The change that brings the hidden ratings back. */
export function undoing({ row, rescale, choice }: Surprise): NewChange {
  const { kind: entity, id } = row;
  const undo =
    choice && row.kind === 'skill'
      ? { choices: [...(row.choices ?? []), choice] }
      : rescale
        ? { undoScale: rescale.to.id }
        : { restore: true };
  return { entity, op: 'upsert', payload: { id, ...undo } } as NewChange;
}

/** Those of the whole league, or those that touch one tryout. */
export function surprisesIn(state: LeagueState, tryoutId?: string): Surprise[] {
  const isAsked = (row: DeletableRow): boolean => !tryoutId || touchesTryout(state, row, tryoutId);
  const deletes = recentlyDeleted(state)
    .filter(isAsked)
    .map((row) => ofDelete(state, row));
  const rescales = editedRows(state)
    .filter(isAsked)
    .flatMap((row) => [...ofScaleChanges(state, row), ...ofRemovedChoices(state, row)]);
  return [...deletes, ...rescales].filter(({ hidden, shown }) => hidden > shown);
}
