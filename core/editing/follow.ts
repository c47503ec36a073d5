import type { Setup } from '../reading/setup';
import { isIdentical } from '../rules/rescale';
import { scaleBefore, latestScale, type ScaleHistory } from '../skills/scaleHistory';
import { filledBands, type Band } from './bands';
import {
  allSkills,
  byId,
  draftOf,
  homesIn,
  idsOf,
  skillsIn,
  type Draft,
  type Editing,
  type EventDraft,
  type NewId,
  type SkillDraft,
} from './draft';
import { isSame } from './isSame';
import { plainScale, type ScaleDraft } from './scaleDraft';

// A three-way merge: `base` is what the form opened with, `mine` what it holds, and `theirs` what
// the tryout has become on another device.

/** Each field is theirs unless I have edited it. */
function fields<Value extends object>(base: Value, mine: Value, theirs: Value): Value {
  const untouched = (Object.keys(theirs) as (keyof Value)[]).filter((key) =>
    isSame(base[key], mine[key]),
  );
  return { ...mine, ...Object.fromEntries(untouched.map((key) => [key, theirs[key]])) };
}

type Bands = readonly Band[];

/** Text by text. Those that I wrote go along with their change of scale. */
function bands(base: Bands, mine: Bands, theirs: Bands, history: ScaleHistory): Bands {
  const missingFrom = (list: Bands) => (band: Band) => !list.some((one) => isSame(one, band));
  const scale = latestScale(history);
  const before = scaleBefore(history, scale.id);
  const written = mine.filter(missingFrom(base)).flatMap((band) => {
    const isCarried = before && isIdentical(band.on, before);
    const [moved] = isCarried ? filledBands([band], { ...scale, scale }) : [];
    return moved ? { ...moved, on: plainScale(scale) } : band;
  });
  const replaced = base.filter(missingFrom(mine));
  const isReplaced = ({ from, text, on }: Band): boolean =>
    replaced.some((old) => old.text === text && (old.from === from || !isSame(old.on, on)));
  return [...written, ...theirs.filter((band) => !isReplaced(band))];
}

/** The history, if its latest change is news to the form. Else only the scale that stands. */
function news(history: ScaleHistory, base: ScaleDraft, theirs: ScaleDraft): ScaleHistory {
  const isKnown = isSame([base.steps, base.lowIsBest], [theirs.steps, theirs.lowIsBest]);
  return isKnown ? [latestScale(history)] : history;
}

function scale(
  base: ScaleDraft,
  mine: ScaleDraft,
  theirs: ScaleDraft,
  history: ScaleHistory,
): ScaleDraft {
  const words = bands(base.words, mine.words, theirs.words, news(history, base, theirs));
  return { ...fields(base, mine, theirs), words };
}

function skill(
  base: SkillDraft,
  mine: SkillDraft,
  theirs: SkillDraft,
  history: ScaleHistory,
): SkillDraft {
  if (isSame(base, mine)) return theirs;
  const [was, my, their] = [base.scoring, mine.scoring, theirs.scoring];
  const scoring = {
    ...fields(was, my, their),
    scale: scale(was.scale, my.scale, their.scale, history),
    measure: fields(was.measure, my.measure, their.measure),
  };
  return {
    ...fields(base, mine, theirs),
    scoring: my.method === was.method ? scoring : my,
    rubric: bands(base.rubric, mine.rubric, theirs.rubric, news(history, was.scale, their.scale)),
  };
}

type Listed = readonly { id: string }[];

/** Their order unless I have changed it. What only the other list has follows its neighbour. */
function order(base: Listed = [], mine: Listed = [], theirs: Listed = []): string[] {
  const [was, my, their] = [idsOf(base), idsOf(mine), idsOf(theirs)];
  const isUntouched = isSame(
    my.filter((id) => was.includes(id)),
    was.filter((id) => my.includes(id)),
  );
  const [ids, others] = isUntouched ? [their, my] : [my, their];
  others.forEach((id, at) => {
    if (!ids.includes(id)) ids.splice(ids.indexOf(others[at - 1]!) + 1, 0, id);
  });
  return ids;
}

function events(base: Draft, mine: Draft, theirs: Draft, setup: Setup, newId: NewId): EventDraft[] {
  const index = (draft: Draft) =>
    ({
      events: byId(draft.events),
      skills: byId(allSkills(draft)),
      homes: homesIn(draft),
    }) as const;
  const [was, my, their] = [index(base), index(mine), index(theirs)];
  const stored = byId(setup.skills);

  /** The event that a skill ends up in, unless either of us has deleted it. */
  function homeOf(id: string): string | undefined {
    const [wasIn, mineIn, theirsIn] = [was, my, their].map(({ homes }) => homes.get(id));
    if (id in mine.removed || id in mine.movedInto || (wasIn && !theirsIn)) return undefined;
    const staysMine = !theirsIn || theirsIn in mine.removed || (mineIn && mineIn !== wasIn);
    return staysMine ? mineIn : theirsIn;
  }

  function skillOf(id: string): SkillDraft {
    const [a, b, c] = [was, my, their].map(({ skills }) => skills.get(id));
    return a && b && c ? skill(a, b, c, stored.get(id)!.history) : (b ?? c)!;
  }

  return order(base.events, mine.events, theirs.events).flatMap((id) => {
    const [a, b, c] = [was, my, their].map((side) => side.events.get(id));
    if (id in mine.removed) return [];
    const skillIds = order(a?.skills, b?.skills, c?.skills).filter((one) => homeOf(one) === id);
    const event = { ...(a && b && c ? fields(a, b, c) : (b ?? c)!), skills: skillIds.map(skillOf) };
    if (c || !a) return event;
    // They deleted it. What I put in it is not lost: a new event takes it.
    return skillsIn(event).length > 0 ? { ...event, id: newId(), isStored: false } : [];
  });
}

/** Brings the form up to date with the stored tryout. Only what the owner has edited stays. */
export function follow(editing: Editing, setup: Setup, newId: NewId): Editing {
  const { opened: base, draft: mine } = editing;
  const theirs = draftOf(setup, newId, base);
  if (isSame(base, theirs)) return editing;
  const draft = {
    ...fields(base, mine, theirs),
    scale: scale(base.scale, mine.scale, theirs.scale, setup.tryout.scales),
    events: events(base, mine, theirs, setup, newId),
  };
  return { opened: theirs, draft };
}
