import type { NewChange, Payload } from '../changes/change';
import { editedFields } from '../fields/editedFields';
import type { Scale } from '../skills/scale';
import {
  allSkills,
  byId,
  earlierRatingsOf,
  type Editing,
  type RatingsShown,
  type SkillDraft,
} from './draft';
import { formSkillOf } from './forms';
import { isSame } from './isSame';
import type { Rescale } from './rescales';
import { eventChanges } from './saveEvents';
import { scaleOf, wordsOf } from './scaleDraft';
import { kindOf, ownScaleOf } from './scoringDraft';

/** A form that has no problem left. */
export interface Saving extends Editing {
  leagueId: string;
  rescales?: readonly Rescale[];
  ratingsShown?: RatingsShown;
}

type Entity = 'tryout' | 'skill';
type Fields = Partial<Payload<'tryout', 'upsert'> & Payload<'skill', 'upsert'>>;

/** The fields that differ. One that has gone is sent as `null`, which empties it. */
function edits(before: object, after: object): Fields | undefined {
  const emptied = Object.entries(after).map(([field, value]) => [field, value ?? null]);
  return editedFields<Fields>(before, Object.fromEntries(emptied));
}

function upserts(entity: Entity, id: string, parts: (Fields | undefined)[]): NewChange[] {
  return parts.flatMap((part) => (part ? { entity, op: 'upsert', payload: { id, ...part } } : []));
}

/** A new scale and its words are one change, so that they are refused or undone together. */
function rescaling(
  saving: Saving,
  id: string,
  scale: Fields,
  words?: Fields,
): (Fields | undefined)[] {
  const ratingsShown = saving.ratingsShown?.[id] ?? 0;
  const { reverses, choice } = saving.rescales?.find(({ row }) => row.id === id) ?? {};
  if (reverses && choice === 'undo') {
    // An undo brings back the old words. Typed ones replace them, and emptied fields do not.
    return [{ undoScale: reverses.to.id, ratingsShown }, words && edits({}, words)];
  }
  const confirmScale = choice === 'convert' ? 'convert' : 'clear';
  return [{ ...scale, ...words, confirmScale, ratingsShown }];
}

function scaleFields({ min, max, step, lowIsBest = false }: Scale): Fields {
  return { scaleMin: min, scaleMax: max, scaleStep: step, lowIsBest };
}

function tryoutChanges(saving: Saving): NewChange[] {
  const { leagueId, opened, draft } = saving;
  const [{ id }, earlierRatings] = [draft, earlierRatingsOf(draft)];
  const [was, now] = [opened, draft].map(({ name, date, total }) => ({
    name: name.trim(),
    date,
    total: total || undefined,
  }));
  const scale = scaleOf(draft.scale);
  const words = wordsOf(draft.scale, earlierRatings);
  if (!draft.isStored) {
    return upserts('tryout', id, [{ leagueId, ...now, ...scaleFields(scale), ...words }]);
  }

  // Stored words follow a change of scale by themselves, while the two labels stay put.
  const { steps, lowIsBest } = draft.scale;
  const unaided = { ...opened.scale, steps, lowIsBest, wasLowBest: lowIsBest };
  const edited = edits(wordsOf(unaided, earlierRatings), words);
  const isRescaled = !isSame(scale, scaleOf(opened.scale));
  return upserts('tryout', id, [
    edits(was!, now!),
    ...(isRescaled ? rescaling(saving, id, scaleFields(scale), edited) : [edited]),
  ]);
}

function skillChanges(saving: Saving, old: SkillDraft, skill: SkillDraft): NewChange[] {
  const { opened, draft } = saving;
  const was = formSkillOf(old, opened);
  const { name, weight, guidance, kind, scale, rubric, ...rest } = formSkillOf(
    skill,
    needsNewScale(skill, old) ? draft : opened,
  );

  // Its stored words and rubric follow a change of scale by themselves.
  const [oldScale, ownScale] = [ownScaleOf(old.scoring), ownScaleOf(skill.scoring)];
  const followed =
    oldScale &&
    ownScale &&
    wordsOf({ ...ownScale, words: oldScale.words }, earlierRatingsOf(draft, skill));
  const unaided = {
    ...was,
    stepLabels: followed?.stepLabels,
    rubric: formSkillOf({ ...skill, rubric: old.rubric }, draft).rubric,
  };
  const edited = edits(unaided, kind ? rest : { ...rest, rubric });
  // It may still hold the words of an own scale that it had long ago.
  const cleared = ownScale && !oldScale && { stepLabels: null, wordsOnChips: null };
  const newScale = { kind: kindOf(skill.scoring), scale: scale ?? null, ...cleared };
  const isRescaled = !isSame([kind, scale], [was.kind, was.scale]);
  return upserts('skill', skill.id, [
    edits(was, { name, weight, guidance }),
    ...(isRescaled ? rescaling(saving, skill.id, newScale, edited) : [edited]),
  ]);
}

/** New bands are typed for the tryout's new scale. Those that were left alone follow its change. */
const needsNewScale = ({ scoring }: SkillDraft, old: SkillDraft): boolean =>
  scoring.method === 'tryout' || !isSame(scoring.measure.bands, old.scoring.measure.bands);

/** Only what the form changed, so that another device's edits of other fields stand. */
export function saveChanges(saving: Saving): NewChange[] {
  const { opened, draft } = saving;
  const before = byId(allSkills(opened));
  const skillEdits = (isAfter: boolean): NewChange[] =>
    allSkills(draft).flatMap((skill) => {
      const old = before.get(skill.id);
      return old && needsNewScale(skill, old) === isAfter ? skillChanges(saving, old, skill) : [];
    });
  // A skill leaves the tryout's scale before that changes, and joins it after, so that its
  // ratings go through one change of scale and not two.
  return [
    ...skillEdits(false),
    ...tryoutChanges(saving),
    ...skillEdits(true),
    ...eventChanges(saving),
  ];
}
