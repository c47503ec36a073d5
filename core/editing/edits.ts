import { LIMITS } from '../limits';
import { requireRoom } from '../rules/edit';
import { freeName, newEvent, newSkill, skillCount, skillsIn } from './draft';
import type { Draft, EventDraft, NewId, SkillDraft } from './draft';

// Each edit returns a new draft that shares whatever it did not touch. One that would pass a limit
// throws the `Refusal` that the server would give.

function withinLimits(draft: Draft): Draft {
  requireRoom(draft.events.length - 1, LIMITS.eventsPerTryout, 'A tryout', 'events');
  requireRoom(skillCount(draft.events) - 1, LIMITS.skillsPerTryout, 'A tryout', 'skills');
  return draft;
}

function withEvent(draft: Draft, id: string, edit: (event: EventDraft) => EventDraft): Draft {
  return { ...draft, events: draft.events.map((event) => (event.id === id ? edit(event) : event)) };
}

function withSkills(
  draft: Draft,
  eventId: string,
  edit: (skills: readonly SkillDraft[]) => readonly SkillDraft[],
): Draft {
  return withEvent(draft, eventId, (event) => ({ ...event, skills: edit(event.skills) }));
}

function insertedAfter<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  added: readonly Item[],
): Item[] {
  return items.flatMap((item) => (item.id === id ? [item, ...added] : [item]));
}

function moved<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  index: number,
): Item[] {
  const others = items.filter((item) => item.id !== id);
  others.splice(index, 0, ...items.filter((item) => item.id === id));
  return others;
}

export interface SkillAddress {
  eventId: string;
  skillId: string;
}

export function addEvent(draft: Draft, event: EventDraft): Draft {
  return withinLimits({ ...draft, events: [...draft.events, event] });
}

export function renameEvent(draft: Draft, id: string, name: string): Draft {
  return withEvent(draft, id, (event) => ({ ...event, name }));
}

export function moveEvent(draft: Draft, id: string, index: number): Draft {
  return { ...draft, events: moved(draft.events, id, index) };
}

/** The copy goes under the original, with a name of its own and no ratings. */
export function duplicateEvent(draft: Draft, event: EventDraft, newId: NewId): Draft {
  const name = freeName(draft.events, (number) => {
    const suffix = ` ${number + 1}`;
    return event.name.trim().slice(0, LIMITS.name - suffix.length) + suffix;
  });
  const copy = newEvent({ name, skills: skillsIn(event) }, newId);
  return withinLimits({ ...draft, events: insertedAfter(draft.events, event.id, [copy]) });
}

export function editSkill(
  draft: Draft,
  { eventId, skillId }: SkillAddress,
  fields: Partial<Pick<SkillDraft, 'name' | 'weight' | 'guidance'>>,
): Draft {
  return withSkills(draft, eventId, (skills) =>
    skills.map((skill) => (skill.id === skillId ? { ...skill, ...fields } : skill)),
  );
}

const LINE_BREAK = /[\r\n\u2028\u2029]/;
const LIST_MARK = /^([•◦▪]|[-–*]\s|\d{1,3}[.)]\s)\s*/;

/** The lines of a pasted list, without their bullets or numbers. */
function namesIn(list: string): string[] {
  return list
    .split(LINE_BREAK)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARK, ''))
    .filter(Boolean);
}

function skillsNamed(names: readonly string[], newId: NewId): SkillDraft[] {
  // One past the limit is enough to be refused, however long the list.
  return names.slice(0, LIMITS.skillsPerTryout + 1).map((name) => newSkill({ name }, newId()));
}

/** Typing in a skill's name. A pasted list names it by the first line and adds the rest below. */
export function typeSkillName(draft: Draft, at: SkillAddress, text: string, newId: NewId): Draft {
  if (!LINE_BREAK.test(text)) return editSkill(draft, at, { name: text });
  const [name = '', ...rest] = namesIn(text);
  return withinLimits(
    withSkills(editSkill(draft, at, { name }), at.eventId, (skills) =>
      insertedAfter(skills, at.skillId, skillsNamed(rest, newId)),
    ),
  );
}

/** Typing in the line under an event's skills. A line break, typed or pasted, adds each line. */
export function typeNextSkill(draft: Draft, eventId: string, text: string, newId: NewId): Draft {
  const isEntered = LINE_BREAK.test(text);
  return withinLimits(
    withEvent(draft, eventId, (event) => ({
      ...event,
      skills: isEntered ? [...event.skills, ...skillsNamed(namesIn(text), newId)] : event.skills,
      next: { ...event.next, name: isEntered ? '' : text },
    })),
  );
}

export function moveSkill(draft: Draft, { eventId, skillId }: SkillAddress, index: number): Draft {
  return withSkills(draft, eventId, (skills) => moved(skills, skillId, index));
}

function withoutSkill(draft: Draft, { eventId, skillId }: SkillAddress): Draft {
  return withSkills(draft, eventId, (skills) => skills.filter(({ id }) => id !== skillId));
}

/** It goes last in the other event, and keeps its id and so its ratings. */
export function moveSkillToEvent(draft: Draft, at: SkillAddress, eventId: string): Draft {
  const skill = draft.events.flatMap(({ skills }) => skills).filter(({ id }) => id === at.skillId);
  return withSkills(withoutSkill(draft, at), eventId, (skills) => [...skills, ...skill]);
}

function noteRemoved(
  draft: Draft,
  items: readonly (EventDraft | SkillDraft)[],
  countedAt: string,
): Draft {
  const entries = items.filter(({ isStored }) => isStored).map(({ id }) => [id, countedAt]);
  return { ...draft, removed: { ...draft.removed, ...Object.fromEntries(entries) } };
}

/** `countedAt` is the cursor at which the owner was shown the number of ratings. */
export function removeSkill(
  draft: Draft,
  eventId: string,
  skill: SkillDraft,
  countedAt: string,
): Draft {
  return noteRemoved(withoutSkill(draft, { eventId, skillId: skill.id }), [skill], countedAt);
}

export function removeEvent(draft: Draft, event: EventDraft, countedAt: string): Draft {
  const events = draft.events.filter(({ id }) => id !== event.id);
  return noteRemoved({ ...draft, events }, [event, ...event.skills], countedAt);
}
