import type { z } from 'zod';
import { eventFields, skillFields, tryoutFields } from '../fields/schemas';
import { fold } from '../text/fold';
import { scaleErrors } from '../skills/scale';
import { unreadWords } from '../scoring/measures';
import { meritOf, type Choice, type Measure } from '../skills/skill';
import { filledBands, type EarlierRatings } from './bands';
import {
  allSkills,
  countedOn,
  earlierRatingsOf,
  isFilledIn,
  scaleFor,
  skillCount,
  skillsIn,
  titleOf,
  type Draft,
  type EventDraft,
  type SkillDraft,
} from './draft';
import { remembered } from '../utils/remembered';
import { scaleOf, wordsOf, type ScaleDraft } from './scaleDraft';
import { measureOf, type MeasureDraft } from './measureDraft';
import { kindOf, ownScaleOf, type ScoringDraft } from './scoringDraft';
import { skillWeight, typedWeight } from './weights';

const tryoutWords = tryoutFields.omit({ name: true, date: true });

type Errors<Field extends string> = Partial<Record<Field, string>>;

function errorOf(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

function firstOf(errors: Errors<string>): string | undefined {
  return Object.values(errors).find(Boolean);
}

export function detailErrors(name: string, date: string): Errors<'name' | 'date'> {
  const { shape } = tryoutFields;
  return { name: errorOf(shape.name, name), date: errorOf(shape.date, date) };
}

/** The error of a text that is too long, as the server words it. */
export const textError = {
  guidance: (text: string) => errorOf(skillFields.shape.guidance, text),
  word: (label: string) =>
    label.trim() ? errorOf(skillFields.shape.stepLabels, [{ value: 0, label }]) : undefined,
  rubric: (text: string) =>
    text.trim() ? errorOf(skillFields.shape.rubric, [{ from: 0, to: 0, text }]) : undefined,
};

export const measureErrors = remembered((draft: MeasureDraft): Errors<keyof MeasureDraft> => {
  const measure = { ...measureOf(draft), lowIsBest: draft.lowIsBest };
  const issues = skillFields.shape.measure.safeParse(measure).error?.issues ?? [];
  const errors = Object.fromEntries(
    issues.reverse().map(({ path, message }) => [path[0], message]),
  );
  for (const end of ['worst', 'best'] as const) {
    if (Number.isNaN(measure[end])) errors[end] = unreadWords(measure, draft[end]);
  }
  return { ...errors, bands: bandsError(draft, measure) ?? errors.bands };
});

/** Each limit must be readable, and a better step must take a better result. */
function bandsError({ bands: typed }: MeasureDraft, measure: Measure): string | undefined {
  const bands = [...(measure.bands ?? [])];
  if (typed?.on.lowIsBest) bands.reverse();
  for (const [at, { limit, value }] of bands.entries()) {
    const better = bands[at - 1];
    if (Number.isNaN(limit)) return unreadWords(measure, typed!.limits[value]!);
    if (better && meritOf(measure, limit) > meritOf(measure, better.limit))
      return `The limit for ${better.value} must be harder to reach than that for ${value}.`;
  }
  return undefined;
}

/** What is wrong with one line of a skill's choices. */
export function choiceError(choices: readonly Choice[], choice: Choice): string | undefined {
  if (!choice.label.trim()) return undefined;
  const first = choices.find(({ label }) => fold(label) === fold(choice.label));
  if (first !== choice) return `“${choice.label.trim()}” is listed twice.`;
  return errorOf(skillFields.shape.choices, [choice]);
}

const scoringError = remembered((scoring: ScoringDraft): string | undefined => {
  const own = ownScaleOf(scoring);
  if (own) return firstOf(scaleErrors(scaleOf(own)));
  if (kindOf(scoring) === 'measure') return firstOf(measureErrors(scoring.measure));
  if (kindOf(scoring) !== 'choice') return undefined;
  const { choices } = scoring;
  if (choices.length === 0) return 'Add the words to choose from.';
  if (choices.some(({ label }) => !label.trim())) return 'A choice is empty. Name or remove it.';
  return choices.map((choice) => choiceError(choices, choice)).find(Boolean);
});

export const skillErrors = remembered((skill: SkillDraft): Errors<keyof SkillDraft> => ({
  name: errorOf(skillFields.shape.name, skill.name),
  weight: errorOf(skillFields.shape.weight, typedWeight(skill)),
  scoring: scoringError(skill.scoring),
  guidance: textError.guidance(skill.guidance),
}));

function scaleProblem(scale: ScaleDraft, earlierRatings: EarlierRatings): string | undefined {
  return (
    firstOf(scaleErrors(scaleOf(scale))) ?? errorOf(tryoutWords, wordsOf(scale, earlierRatings))
  );
}

/** What is wrong in a skill's sheet. The tryout's scale must be valid. */
function sheetProblem(skill: SkillDraft, draft: Draft): string | undefined {
  const { scoring, guidance } = skillErrors(skill);
  const scale = scaleFor(skill, draft.scale);
  if (scoring || guidance || !scale) return scoring ?? guidance;
  const placing = { scale: scaleOf(scale), earlierRatings: earlierRatingsOf(draft, skill) };
  return (
    (scale === draft.scale ? undefined : scaleProblem(scale, placing.earlierRatings)) ??
    errorOf(skillFields.shape.rubric, filledBands(skill.rubric, placing))
  );
}

/** Points add up, so a points sheet can count nothing that is better when low. */
export function pointsProblem(draft: Draft): string | undefined {
  if (!draft.total) return undefined;
  const low = allSkills(draft).find(
    (skill) =>
      skillWeight(skill) > 0 && (countedOn(skill, draft.scale) ?? skill.scoring.measure).lowIsBest,
  );
  return (
    low &&
    `A points sheet cannot count “${titleOf(low)}”, where lowest is best. Give it weight 0, or turn off the points sheet.`
  );
}

type Named = EventDraft | SkillDraft;

const foldedName = remembered(({ name }: Named) => fold(name));

/** By id, the message for each item that has the name of an earlier one. */
function namesakes(items: readonly Named[], kind: string): ReadonlyMap<string, string> {
  const seen = new Set<string>();
  const messages = new Map<string, string>();
  for (const item of items) {
    const name = foldedName(item);
    if (name && seen.has(name)) {
      const clash = `Two ${kind} are named “${item.name.trim()}”`;
      messages.set(item.id, `${clash} and would share a column in the export. Rename one.`);
    }
    seen.add(name);
  }
  return messages;
}

export const skillNamesakes = remembered((event: EventDraft) =>
  namesakes(skillsIn(event), 'skills'),
);

export const eventNamesakes = remembered((events: readonly EventDraft[]) =>
  namesakes(events, 'events'),
);

export const eventNameError = remembered((event: EventDraft) =>
  isFilledIn(event) ? errorOf(eventFields.shape.name, event.name) : undefined,
);

/** The first of an event's skills that needs correcting. */
export const skillProblem = remembered((event: EventDraft) => {
  for (const [skillIndex, skill] of skillsIn(event).entries()) {
    const message = firstOf(skillErrors(skill)) ?? skillNamesakes(event).get(skill.id);
    if (message) return { skillIndex, message };
  }
  return undefined;
});

/** Why the form cannot be saved, and where to look. */
export interface FormProblem {
  message: string;
  section: 'details' | 'events' | 'scale';
  eventId?: string;
  skillIndex?: number;
  /** Set if it is mended in this skill's sheet. */
  skillId?: string;
}

function eventProblem(event: EventDraft, draft: Draft): Omit<FormProblem, 'section'> | undefined {
  const ofName = eventNameError(event) ?? eventNamesakes(draft.events).get(event.id);
  if (ofName) return { message: ofName };
  for (const [skillIndex, skill] of event.skills.entries()) {
    const message = sheetProblem(skill, draft);
    if (message) return { message: `${titleOf(skill)}: ${message}`, skillIndex, skillId: skill.id };
  }
  return skillProblem(event);
}

export function firstProblem(draft: Draft, isOpen: boolean): FormProblem | undefined {
  const ofDetails = firstOf(detailErrors(draft.name, draft.date));
  if (ofDetails) return { section: 'details', message: ofDetails };
  const ofScale = scaleProblem(draft.scale, earlierRatingsOf(draft)) ?? pointsProblem(draft);
  if (ofScale) return { section: 'scale', message: ofScale };

  for (const event of draft.events) {
    const problem = eventProblem(event, draft);
    if (problem) return { section: 'events', eventId: event.id, ...problem };
  }
  return isOpen && skillCount(draft.events) === 0
    ? { section: 'events', message: 'An open tryout needs at least one skill. Add one.' }
    : undefined;
}
