import { LIMITS } from '../fields/limits';
import { fold } from '../text/fold';
import type { Form, FormSkill } from '../forms/form';
import { isIdentical } from '../rules/rescale';
import { labelledSteps } from '../scoring/chips';
import { filledBands } from './bands';
import {
  allSkills,
  earlierRatingsOf,
  idsOf,
  isFilledIn,
  newEvent,
  placingOf,
  scaleFor,
  skillsIn,
  type Draft,
  type NewId,
  type SkillDraft,
} from './draft';
import { withinLimits } from './edits';
import { isSame } from './isSame';
import { bandedOn, measureDraftOf, measureOf } from './measureDraft';
import { scaleOf, tryoutScaleDraftOf, validScaleOf, wordsOf, type ScaleDraft } from './scaleDraft';
import { formScoringOf } from './scoringDraft';
import { typedWeight } from './weights';

// Between a draft and a form, which is what templates, pasted text and shared files hold.

/** A skill that has no problem left. */
export function formSkillOf(skill: SkillDraft, draft: Draft): FormSkill {
  const earlierRatings = earlierRatingsOf(draft, skill);
  const scale = scaleFor(skill, draft.scale);
  const rubric = scale ? filledBands(skill.rubric, { scale: scaleOf(scale), earlierRatings }) : [];
  const measure = bandedOn(skill.scoring.measure, placingOf(draft));
  return {
    name: skill.name.trim(),
    weight: typedWeight(skill),
    guidance: skill.guidance.trim() || undefined,
    ...formScoringOf({ ...skill.scoring, measure }, earlierRatings),
    rubric: rubric.length > 0 ? rubric : undefined,
  };
}

/** A draft that has no problem left. */
export function formOf(draft: Draft): Form {
  return {
    scale: scaleOf(draft.scale),
    ...wordsOf(draft.scale, earlierRatingsOf(draft)),
    total: draft.total || undefined,
    events: draft.events.filter(isFilledIn).map((event) => ({
      name: event.name.trim(),
      optional: event.optional || undefined,
      skills: skillsIn(event).map((skill) => formSkillOf(skill, draft)),
    })),
  };
}

/** A template says what the ends mean on any scale, unless the owner has said so. */
function withEndsOf({ lowLabel, highLabel }: Form, scale: ScaleDraft): ScaleDraft {
  const hasWords = scale.lowLabel || scale.highLabel || scale.words.some(({ text }) => text);
  if (hasWords || !lowLabel || !highLabel) return scale;
  const { lowIsBest } = scale;
  const ends = lowIsBest ? { lowLabel: highLabel, highLabel: lowLabel } : { lowLabel, highLabel };
  return { ...scale, ...ends, wasLowBest: lowIsBest };
}

/** Replaces the events, and the scale if the form has one. For a tryout that has no ratings. */
export function withForm(draft: Draft, form: Form, newId: NewId): Draft {
  const scale = form.scale ? tryoutScaleDraftOf(form.scale, form) : withEndsOf(form, draft.scale);
  const stored = draft.events.filter(({ isStored }) => isStored);
  return {
    ...draft,
    scale,
    total: !!form.total,
    events: form.events.map((event) => newEvent(event, newId, validScaleOf(scale))),
    removed: { ...draft.removed, ...Object.fromEntries(stored.map(({ id }) => [id, 0])) },
  };
}

function namesake<Item extends { name: string }>(
  items: readonly Item[],
  { name }: { name: string },
): Item | undefined {
  return items.find((item) => fold(item.name) === fold(name));
}

/** The form's scale as a skill's own, if it says something that the tryout's does not. */
function scaleToBring(draft: Draft, form: Form): Partial<FormSkill> | undefined {
  const { scale, wordsOnChips } = form;
  if (!scale) return undefined;
  const stepLabels = labelledSteps(scale, form);
  const isAlike =
    isIdentical(scale, scaleOf(draft.scale)) &&
    (stepLabels.length === 0 ||
      isSame(stepLabels, labelledSteps(scale, wordsOf(draft.scale, earlierRatingsOf(draft)))));
  return isAlike ? undefined : { scale, stepLabels, wordsOnChips };
}

/** Adds the skills that the draft lacks, to its event of the same name if it has one. */
export function withFormAdded(draft: Draft, form: Form, newId: NewId): Draft {
  const [brought, scale] = [scaleToBring(draft, form), validScaleOf(draft.scale)];
  function converted(skill: FormSkill): FormSkill {
    if (!skill.measure?.bands || !form.scale || !scale) return skill;
    const written = measureDraftOf(skill.measure, form.scale);
    return {
      ...skill,
      measure: measureOf(bandedOn(written, { scale, earlierRatings: 'convert' })),
    };
  }
  let events = draft.events.filter(isFilledIn);
  for (const source of form.events) {
    const home = namesake(events, source);
    const skills = source.skills
      .filter((skill) => !home || !namesake(skillsIn(home), skill))
      .map((skill) => (skill.kind || skill.scale ? skill : { ...skill, ...brought }));
    const added = newEvent({ ...source, skills: skills.map(converted) }, newId, scale);
    const grown = home && { ...home, skills: [...home.skills, ...added.skills] };
    events = grown ? events.map((event) => (event === home ? grown : event)) : [...events, added];
  }
  return withinLimits({ ...draft, events });
}

/** Takes out what `withFormAdded` put into `before` to make `after`, and keeps the edits made since. */
export function withoutAdded(draft: Draft, before: Draft, after: Draft): Draft {
  const idsIn = (one: Draft): string[] => idsOf([...one.events, ...allSkills(one)]);
  const added = new Set(idsIn(after));
  for (const id of idsIn(before)) added.delete(id);
  const events = draft.events
    .map((event) => ({ ...event, skills: event.skills.filter(({ id }) => !added.has(id)) }))
    .filter((event) => !added.has(event.id) || skillsIn(event).length > 0);
  return { ...draft, events };
}

/** Why no tryout can take the form, if none can. */
export function formProblem({ events }: Form): string | undefined {
  const { eventsPerTryout, skillsPerTryout, skillName } = LIMITS;
  const skills = events.flatMap((event) => event.skills);
  const long = [...events, ...skills].find(({ name }) => name.length > skillName);
  if (skills.length === 0) return 'No skills were found. Tap a line to make it one.';
  if (events.length > eventsPerTryout || skills.length > skillsPerTryout) {
    return `A tryout can have at most ${eventsPerTryout} events and ${skillsPerTryout} skills, and this has more.`;
  }
  if (!long) return undefined;
  return `“${long.name.slice(0, 30)}…” is over ${skillName} characters. Split it, or make it a description.`;
}

/** What `withFormAdded` will not bring. */
export function additionWarnings(draft: Draft, form: Form): string[] {
  const known = form.events.flatMap((event) => {
    const home = namesake(draft.events, event);
    return event.skills.flatMap((skill) => (home && namesake(home.skills, skill)?.name) || []);
  });
  const kept = `Adding leaves these skills as the tryout has them: ${known.join(', ')}.`;
  const off = 'This is a points sheet, but “Add to this tryout” will not turn Points sheet on.';
  return [...(form.total && !draft.total ? [off] : []), ...(known[0] ? [kept] : [])];
}
