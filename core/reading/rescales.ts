import type { SkillRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import {
  followScale,
  historyOf,
  latestScale,
  scaleBefore,
  type ScaleVersion,
} from '../scaleHistory';
import { ratingsOfTryout } from './ratings';
import { skillsOnScaleOf, tryoutOf, type PlacedSkill } from './setup';

/** A change of scale. A change with `undoScale: to.id` takes it back. */
export interface ScaleChange {
  from: ScaleVersion;
  to: ScaleVersion;
}

/** The change of this tryout's scale, or of this skill's own scale or kind, that can be undone. */
export function latestScaleChange(
  state: LeagueState,
  row: TryoutRow | SkillRow,
): ScaleChange | undefined {
  const history = historyOf(tryoutOf(state, row), row.kind === 'skill' ? row : undefined);
  const to = latestScale(history);
  const from = scaleBefore(history, to.id);
  const isItsOwn =
    row.scales?.some(({ id }) => id === to.id) && !row.stamps.created[1].endsWith(to.id);
  return from && isItsOwn ? { from, to } : undefined;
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
    ({ skillId, stored }) =>
      followScale(skills.get(skillId)!.history, stored.scale, stored.value) === null,
  ).length;
}
