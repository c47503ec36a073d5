import { joinFacts } from '../text/phrases';
import { fold } from '../text/fold';
import type { FormSkill } from '../forms/form';
import type { PlacedSkill, Setup } from '../reading/setup';
import { DEFAULT_SCALE, type Scale } from '../skills/scale';
import type { Band, EarlierRatings, Placing } from './bands';
import { plainScale, tryoutScaleDraftOf, validScaleOf, type ScaleDraft } from './scaleDraft';
import { kindOf, ownScaleOf, scoringDraftOf, scoringText, type ScoringDraft } from './scoringDraft';

// A tryout's set-up as the editor's form holds it: text as typed, and not yet valid.

export type NewId = () => string;

export interface SkillDraft {
  id: string;
  name: string;
  weight: string;
  guidance: string;
  scoring: ScoringDraft;
  rubric: readonly Band[];
  /** What a change of its own scale does. One that stays on the tryout's goes by the tryout's choice. */
  earlierRatings: EarlierRatings;
  hadOwnScale: boolean;
  /** Whether it has been saved before. */
  isStored: boolean;
}

export interface EventDraft {
  id: string;
  name: string;
  optional: boolean;
  skills: readonly SkillDraft[];
  /** The line under the list. It counts as a skill once it has a name, with or without Return. */
  next: SkillDraft;
  isStored: boolean;
}

/** By id, how many ratings the owner was told that a change would hide. */
export type RatingsShown = Readonly<Record<string, number>>;

export interface Draft {
  id: string;
  name: string;
  date: string;
  scale: ScaleDraft;
  /** Whether it is a points sheet. */
  total: boolean;
  events: readonly EventDraft[];
  /** The stored events and skills that saving deletes. An event takes its own skills along. */
  removed: RatingsShown;
  /** By id, the skills that were moved into one of those events, and so are deleted with it. */
  movedInto: Readonly<Record<string, string>>;
  earlierRatings: EarlierRatings;
  /** By event id, the percentages that were typed, so that typing the next leaves them be. */
  shares: Readonly<Record<string, number>>;
  isStored: boolean;
}

export interface Editing {
  /** The form without the owner's edits: the tryout as this device has it, or a blank one. */
  opened: Draft;
  draft: Draft;
}

type SkillSource = Partial<FormSkill> & { name: string };

interface EventSource {
  name: string;
  optional?: boolean;
  skills: readonly SkillSource[];
}

/** `scale` is that of the form that it comes from. */
export function newSkill(
  source: SkillSource,
  id: string,
  scale: Scale = DEFAULT_SCALE,
): SkillDraft {
  const { name, weight = 1, guidance = '', rubric = [] } = source;
  const on = plainScale(source.scale ?? scale);
  return {
    id,
    name,
    weight: String(weight),
    guidance,
    scoring: scoringDraftOf(source, scale),
    rubric: rubric.map((band) => ({ ...band, on })),
    earlierRatings: 'undo',
    hadOwnScale: !!source.scale,
    isStored: false,
  };
}

export function newEvent(source: EventSource, newId: NewId, scale?: Scale): EventDraft {
  return {
    id: newId(),
    name: source.name,
    optional: !!source.optional,
    skills: source.skills.map((skill) => newSkill(skill, newId(), scale)),
    next: newSkill({ name: '' }, newId()),
    isStored: false,
  };
}

export const BLANK_EVENT = { name: '', skills: [] };

/** What to call an event or skill on screen, even while its name is empty. */
export function titleOf(item: EventDraft | SkillDraft): string {
  return item.name.trim() || `Unnamed ${'skills' in item ? 'event' : 'skill'}`;
}

/** An event's skills, with the one that is still being typed. */
export function skillsIn({ skills, next }: EventDraft): readonly SkillDraft[] {
  return next.name.trim() ? [...skills, next] : skills;
}

export function skillCount(events: readonly EventDraft[]): number {
  return events.reduce((count, event) => count + skillsIn(event).length, 0);
}

/** An event that was added and never filled in is left out, and is no mistake. */
export function isFilledIn(event: EventDraft): boolean {
  return event.isStored || event.name.trim() !== '' || skillsIn(event).length > 0;
}

/** The first of `nameFor(1)`, `nameFor(2)`… that none of `others` has. */
export function freeName(
  others: readonly { name: string }[],
  nameFor: (number: number) => string,
): string {
  const taken = new Set(others.map(({ name }) => fold(name)));
  let number = 1;
  while (taken.has(fold(nameFor(number)))) number += 1;
  return nameFor(number);
}

/** A line about a skill: how it is scored, if not on the tryout's scale, and what coaches read. */
export function skillFacts({ scoring, rubric, guidance }: SkillDraft): string {
  const hasRubric = kindOf(scoring) === 'rating' && rubric.some(({ text }) => text);
  return joinFacts(scoringText(scoring), hasRubric && 'Rubric', guidance);
}

export function allSkills({ events }: Pick<Draft, 'events'>): SkillDraft[] {
  return events.flatMap(skillsIn);
}

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function idsOf(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** By skill id, the id of its event. The skills of one event come in their order. */
export function homesIn({ events }: Draft): Map<string, string> {
  return new Map(events.flatMap((event) => idsOf(event.skills).map((id) => [id, event.id])));
}

/** The scale that a skill is rated on: its own or the tryout's. Other kinds have none. */
export function scaleFor({ scoring }: SkillDraft, tryoutScale: ScaleDraft): ScaleDraft | undefined {
  return scoring.method === 'tryout' ? tryoutScale : ownScaleOf(scoring);
}

/** The scale that a skill counts on, if any. Bands and places count on the tryout's. */
export function countedOn(skill: SkillDraft, tryoutScale: ScaleDraft): ScaleDraft | undefined {
  const { scoring } = skill;
  const isPlaced = kindOf(scoring) === 'measure' && scoring.measure.way !== 'ends';
  return isPlaced ? tryoutScale : scaleFor(skill, tryoutScale);
}

/** What the owner's choice is for the ratings and texts of the tryout's scale, or of one skill. */
export function earlierRatingsOf(draft: Draft, skill?: SkillDraft): EarlierRatings {
  const isOwn = skill && (skill.hadOwnScale || skill.scoring.method !== 'tryout');
  const { earlierRatings } = isOwn ? skill : draft;
  const scale = isOwn ? scaleFor(skill, draft.scale) : draft.scale;
  // A word stands for a place on its scale, so by default it goes where that place goes.
  return earlierRatings === 'undo' && scale?.wordsOnChips ? 'convert' : earlierRatings;
}

export function placingOf(draft: Draft): Placing {
  return {
    scale: validScaleOf(draft.scale) ?? DEFAULT_SCALE,
    earlierRatings: earlierRatingsOf(draft),
  };
}

export function blankDraft(
  otherTryouts: readonly { name: string }[],
  today: string,
  newId: NewId,
): Draft {
  return {
    id: newId(),
    name: freeName(otherTryouts, (number) => `Tryout ${otherTryouts.length + number}`),
    date: today,
    scale: tryoutScaleDraftOf(DEFAULT_SCALE),
    total: false,
    events: [newEvent(BLANK_EVENT, newId)],
    removed: {},
    movedInto: {},
    earlierRatings: 'undo',
    shares: {},
    isStored: false,
  };
}

function storedSkill(skill: PlacedSkill, tryoutScale: Scale): SkillDraft {
  const { id, name, weight, guidance, skillKind: kind, scale, labels, measure, several } = skill;
  const source = {
    ...{ name, weight, guidance, kind, measure, several },
    ...{ rubric: [...skill.rubric], choices: [...skill.choices] },
    ...(kind === 'rating' &&
      !skill.isOnTryoutsScale && { scale, ...labels, stepLabels: labels.stepLabels?.slice() }),
  };
  return { ...newSkill(source, id, tryoutScale), isStored: true };
}

/** With an `earlier` draft of the same tryout, the result differs only where the tryout does. */
export function draftOf(setup: Setup, newId: NewId, earlier?: Draft): Draft {
  const { tryout, scale, labels, events } = setup;
  const earlierEvents = byId(earlier?.events ?? []);
  return {
    id: tryout.id,
    name: tryout.name,
    date: tryout.date,
    scale: tryoutScaleDraftOf(scale, labels),
    total: !!tryout.total,
    events: events.map(({ id, name, optional, skills }) => ({
      id,
      name,
      optional: !!optional,
      skills: skills.map((skill) => storedSkill(skill, scale)),
      next: earlierEvents.get(id)?.next ?? newSkill({ name: '' }, newId()),
      isStored: true,
    })),
    removed: {},
    movedInto: {},
    earlierRatings: 'undo',
    shares: {},
    isStored: true,
  };
}
