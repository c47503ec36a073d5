import type { SkillRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import {
  followScale,
  historyOf,
  isUndo,
  undoable,
  scaleBefore,
  type ScaleVersion,
} from '../skills/scaleHistory';
import { ratingsOfTryout } from './ratings';
import { skillsOnScaleOf, tryoutOf, type PlacedSkill } from './setup';

/** A change of scale. A change with `undoScale: to.id` takes it back. */
export interface ScaleChange {
  from: ScaleVersion;
  to: ScaleVersion;
  isUndo: boolean;
}

function undoableChanges(
  state: LeagueState,
  row: TryoutRow | SkillRow,
): (ScaleChange | undefined)[] {
  const history = historyOf(tryoutOf(state, row), row.kind === 'skill' ? row : undefined);
  return undoable(history).map((to) => {
    const isItsOwn = to && row.scales?.some(({ id }) => id === to.id);
    const from = isItsOwn && !row.stamps.created[1].endsWith(to.id) && scaleBefore(history, to.id);
    return from ? { from, to, isUndo: isUndo(history, to) } : undefined;
  });
}

/** The latest change of this tryout's scale, or of this skill's own scale or kind. */
export function latestScaleChange(
  state: LeagueState,
  row: TryoutRow | SkillRow,
): ScaleChange | undefined {
  return undoableChanges(state, row)[0];
}

/** After an undo: the change before the one undone, which can be undone next. */
export function earlierScaleChange(
  state: LeagueState,
  row: TryoutRow | SkillRow,
): ScaleChange | undefined {
  return undoableChanges(state, row)[1];
}

/** How many ratings counted before that change, and do not now. */
export function ratingsHiddenBy(
  state: LeagueState,
  row: TryoutRow | SkillRow,
  { from, to }: ScaleChange,
): number {
  const skills = new Map(skillsOnScaleOf(state, row).map((skill) => [skill.id, skill]));
  const asTheyWere = [...skills.values()].map((skill): PlacedSkill => {
    const history = skill.history.slice(
      0,
      skill.history.findIndex(({ id }) => id === to.id),
    );
    return { ...skill, history, skillKind: from.kind ?? 'rating' };
  });
  return ratingsOfTryout(state, tryoutOf(state, row), asTheyWere).filter(
    ({ skill, stored }) =>
      followScale(skills.get(skill.id)!.history, stored.scale, stored.value) === null,
  ).length;
}
