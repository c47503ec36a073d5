import type { NewChange } from '../changes/change';
import type { SkillRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { ratingsOfTryout } from '../reading/ratings';
import { earlierScaleChange, latestScaleChange, type ScaleChange } from '../reading/rescales';
import { setupOf, skillsOnScaleOf, tryoutOf } from '../reading/setup';
import type { Labels } from '../reading/skills';
import { isIdentical } from '../rules/rescale';
import { convertValue, isOnScale, scaleValues, type Scale } from '../skills/scale';
import { isTryoutsScale, type ScaleVersion } from '../skills/scaleHistory';
import type { EarlierRatings } from './bands';
import {
  allSkills,
  byId,
  earlierRatingsOf,
  idsOf,
  scaleFor,
  type Draft,
  type Editing,
  type RatingsShown,
  type SkillDraft,
} from './draft';
import { editSkill } from './edits';
import { countsBy } from './removal';
import { scaleOf, validScaleOf, wordsOf, type ScaleDraft } from './scaleDraft';

/** A change of scale that saving would make. */
export interface Rescale {
  row: TryoutRow | SkillRow;
  from: Scale;
  to: Scale;
  fromWords: Labels;
  toWords: Labels;
  /** What it does to earlier ratings. */
  choice: EarlierRatings;
  /** The skills whose ratings it reaches. */
  skillIds: readonly string[];
  /** The latest change, if this one leads back to the scale before it. */
  reverses?: ScaleChange;
}

/** The saved changes of this scale that can be undone, the latest last. A draft needs none. */
export function undoableOf(state: LeagueState, row: TryoutRow | SkillRow): ScaleChange[] {
  if (tryoutOf(state, row).status === 'draft') return [];
  return [earlierScaleChange(state, row), latestScaleChange(state, row)].filter((made) => !!made);
}

export function withChoice(draft: Draft, { row }: Rescale, earlierRatings: EarlierRatings): Draft {
  return row.kind === 'tryout'
    ? { ...draft, earlierRatings }
    : editSkill(draft, row.id, { earlierRatings });
}

export function rescalesOf(state: LeagueState, { opened, draft }: Editing): Rescale[] {
  const tryout = state.get('tryout', draft.id);
  if (!tryout || !draft.isStored) return [];
  const rescales: Rescale[] = [];
  const following: string[] = [];

  function add(row: Rescale['row'], was: ScaleDraft, now: ScaleDraft, skill?: SkillDraft): void {
    const [from, to] = [scaleOf(was), validScaleOf(now)];
    if (!to || isIdentical(from, to)) return;
    const leadsBack = (made: ScaleChange): boolean =>
      isIdentical(made.from, to) &&
      isTryoutsScale(made.from) === (now === draft.scale) &&
      // Repeating a change that was undone is a new decision, unless the undo cleared something.
      (!made.isUndo || !!made.to.ratingsShown);
    const reverses = undoableOf(state, row).find(leadsBack);
    const picked = (skill ?? draft).earlierRatings;
    // The number under a word means nothing on another scale, so only converting keeps its meaning.
    const usual = was.wordsOnChips || now.wordsOnChips ? 'convert' : 'clear';
    const choice = picked === 'undo' && !reverses ? usual : picked;
    const fromWords = wordsOf(was, 'clear');
    const toWords = wordsOf(now, earlierRatingsOf(draft, skill));
    const skillIds = skill ? [skill.id] : following;
    rescales.push({ row, from, to, fromWords, toWords, choice, skillIds, reverses });
  }

  const before = byId(allSkills(opened));
  for (const skill of allSkills(draft)) {
    const old = before.get(skill.id);
    const [was, now] = [old && scaleFor(old, opened.scale), scaleFor(skill, draft.scale)];
    if (was === opened.scale && now === draft.scale) following.push(skill.id);
    else if (was && now && old?.scoring !== skill.scoring) {
      const row = state.get('skill', skill.id);
      if (row) add(row, was, now, skill);
    }
  }
  add(tryout, opened.scale, draft.scale);
  return rescales;
}

/** What a change of scale does to the ratings that this device knows. */
export interface Outlook {
  /** The values that count today. */
  values: number[];
  cleared: number;
  /** The same, by the id of each tryout or skill that changes. */
  clearedBy: RatingsShown;
  /** Those that an earlier change cleared, and that count again. */
  returned: number;
}

type Trial = Pick<Rescale, 'row' | 'skillIds'> & { next: ScaleVersion };

/** Reads the ratings as they are, and as they would be with each `next` in their history. */
function outlook(state: LeagueState, trials: readonly Trial[]): Outlook {
  const { tryout, skills } = setupOf(state, tryoutOf(state, trials[0]!.row));
  const nextOf = new Map(trials.flatMap(({ skillIds, next }) => skillIds.map((id) => [id, next])));
  const reached = skills.filter(({ id }) => nextOf.has(id));
  const changed = reached.map((skill) => {
    const next = nextOf.get(skill.id)!;
    return {
      ...skill,
      history: [...skill.history, next],
      skillKind: next.kind ?? ('rating' as const),
    };
  });
  const now = ratingsOfTryout(state, tryout, reached);
  const after = new Set(ratingsOfTryout(state, tryout, changed).map(({ stored }) => stored));
  const cleared = now.filter(({ stored }) => !after.has(stored));
  return {
    values: now.map(({ value }) => value),
    cleared: cleared.length,
    clearedBy: countsBy(
      trials.map(({ row, skillIds }) => [row.id, skillIds]),
      cleared,
    ),
    returned: after.size - (now.length - cleared.length),
  };
}

function undoing({ from, to }: ScaleChange): ScaleVersion {
  return { ...from, id: '', earlierRatings: to.earlierRatings, undoes: to.id };
}

/** Needs at least one rescale. With `instead`, it is as if that were the choice for each. */
export function outlookOf(
  state: LeagueState,
  rescales: readonly Rescale[],
  instead?: EarlierRatings,
): Outlook {
  const trials = rescales.map(({ row, skillIds, to, reverses, ...own }): Trial => {
    const choice = instead ?? own.choice;
    const earlierRatings = choice === 'convert' ? choice : 'clear';
    const isUndo = reverses && choice === 'undo';
    return {
      row,
      skillIds,
      next: isUndo ? undoing(reverses) : { ...to, id: '', at: 0, earlierRatings },
    };
  });
  return outlook(state, trials);
}

/** The change that takes a change of scale back, and what it does. */
export function undoOf(
  state: LeagueState,
  row: TryoutRow | SkillRow,
  latest: ScaleChange,
): Outlook & { change: NewChange } {
  const skillIds = idsOf(skillsOnScaleOf(state, row));
  const result = outlook(state, [{ row, skillIds, next: undoing(latest) }]);
  const payload = { id: row.id, undoScale: latest.to.id, ratingsShown: result.cleared };
  return { ...result, change: { entity: row.kind, op: 'upsert', payload } };
}

/** The plainest example of a value that would be kept, yet mean something else. */
export function mostShifted(from: Scale, to: Scale): number | undefined {
  const shift = (value: number): number => Math.abs(convertValue(value, from, to) - value);
  return scaleValues(from)
    .filter((value) => isOnScale(to, value) && shift(value) > 0)
    .sort((a, b) => shift(b) - shift(a))[0];
}
