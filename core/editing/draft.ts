import { fold } from '../fold';
import type { Setup } from '../reading/setup';
import { DEFAULT_SCALE } from '../scale';
import { scaleDraftOf, type ScaleDraft } from './scaleDraft';

// A tryout's set-up as the editor's form holds it: text as typed, and not yet valid.

export type NewId = () => string;

export interface SkillDraft {
  id: string;
  name: string;
  weight: string;
  guidance: string;
  /** Whether the form was opened with it. */
  isStored: boolean;
}

export interface EventDraft {
  id: string;
  name: string;
  skills: readonly SkillDraft[];
  /** The line under the list. It counts as a skill once it has a name, with or without Return. */
  next: SkillDraft;
  isStored: boolean;
}

export interface Draft {
  id: string;
  name: string;
  date: string;
  scale: ScaleDraft;
  events: readonly EventDraft[];
  /** By the id of each deleted event or skill, the cursor at which its ratings were counted. */
  removed: Readonly<Record<string, string>>;
}

interface SkillSource {
  name: string;
  weight?: number | string;
  guidance?: string;
}

/** What can be copied: an event of a template, of an earlier tryout, or of this form. */
export interface EventSource {
  name: string;
  skills: readonly SkillSource[];
}

export function newSkill({ name, weight = 1, guidance = '' }: SkillSource, id: string): SkillDraft {
  return { id, name, weight: String(weight), guidance, isStored: false };
}

export function newEvent({ name, skills }: EventSource, newId: NewId): EventDraft {
  return {
    id: newId(),
    name,
    skills: skills.map((skill) => newSkill(skill, newId())),
    next: newSkill({ name: '' }, newId()),
    isStored: false,
  };
}

export const BLANK_EVENT: EventSource = { name: '', skills: [] };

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

export function blankDraft(
  otherTryouts: readonly { name: string }[],
  today: string,
  newId: NewId,
): Draft {
  return {
    id: newId(),
    name: freeName(otherTryouts, (number) => `Tryout ${otherTryouts.length + number}`),
    date: today,
    scale: scaleDraftOf(DEFAULT_SCALE, {}),
    events: [newEvent(BLANK_EVENT, newId)],
    removed: {},
  };
}

export function draftOf({ tryout, scale, events }: Setup, newId: NewId): Draft {
  return {
    id: tryout.id,
    name: tryout.name,
    date: tryout.date,
    scale: scaleDraftOf(scale, tryout),
    events: events.map(({ id, name, skills }) => ({
      id,
      name,
      skills: skills.map((skill) => ({ ...newSkill(skill, skill.id), isStored: true })),
      next: newSkill({ name: '' }, newId()),
      isStored: true,
    })),
    removed: {},
  };
}
