import { LIMITS } from '../fields/limits';
import { requireRoom } from '../rules/edit';
import {
  freeName,
  homesIn,
  idsOf,
  newEvent,
  newSkill,
  skillCount,
  skillsIn,
  type Draft,
  type Editing,
  type EventDraft,
  type NewId,
  type RatingsShown,
  type SkillDraft,
} from './draft';
import { movedInto } from './removal';
import { freshChoiceValue, kindOf, METHODS, type ScoringDraft } from './scoringDraft';

// Each edit returns a new draft that shares whatever it did not touch. One that would pass a limit
// throws the `Refusal` that the server would give.

export function withinLimits(draft: Draft): Draft {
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

export function editEvent(
  draft: Draft,
  id: string,
  fields: Partial<Pick<EventDraft, 'name' | 'optional'>>,
): Draft {
  return withEvent(draft, id, (event) => ({ ...event, ...fields }));
}

export function moveEvent(draft: Draft, id: string, index: number): Draft {
  return { ...draft, events: moved(draft.events, id, index) };
}

/** The copy goes under the original, with a name of its own and no ratings. */
export function duplicateEvent(draft: Draft, event: EventDraft, newId: NewId): Draft {
  const name = freeName(draft.events, (number) => `${event.name.trim()} ${number + 1}`);
  const copy = {
    ...newEvent({ name, optional: event.optional, skills: [] }, newId),
    skills: skillsIn(event).map((skill) => ({ ...skill, id: newId(), isStored: false })),
  };
  return withinLimits({ ...draft, events: insertedAfter(draft.events, event.id, [copy]) });
}

type SkillEdit = Partial<Omit<SkillDraft, 'id' | 'isStored'>>;

export function editSkills(
  draft: Draft,
  ids: readonly string[],
  edit: (skill: SkillDraft) => SkillEdit,
): Draft {
  const isEdited = ({ id }: SkillDraft): boolean => ids.includes(id);
  const edited = (skill: SkillDraft): SkillDraft =>
    isEdited(skill) ? { ...skill, ...edit(skill) } : skill;
  const events = draft.events.map((event) =>
    skillsIn(event).some(isEdited)
      ? { ...event, skills: event.skills.map(edited), next: edited(event.next) }
      : event,
  );
  return { ...draft, events };
}

export function editSkill(draft: Draft, id: string, fields: SkillEdit): Draft {
  return editSkills(draft, [id], () => fields);
}

/** A skill that has ratings keeps its kind, so another kind goes in a new skill under it. */
export function addBeside(
  draft: Draft,
  skill: SkillDraft,
  scoring: ScoringDraft,
  id: string,
): Draft {
  const { title, kind } = METHODS[scoring.method];
  const word = kind === 'rating' ? kind : title.toLowerCase();
  const nameFor = (number: number): string =>
    `${skill.name.trim()} (${word}${number > 1 ? ` ${number}` : ''})`;
  return withinLimits(
    withSkills(draft, homesIn(draft).get(skill.id)!, (skills) =>
      insertedAfter(skills, skill.id, [
        { ...skill, id, name: freeName(skills, nameFor), scoring, isStored: false },
      ]),
    ),
  );
}

/** Whether a skill's ratings keep their meaning when it is scored as another is. */
export function canScoreAs({ scoring }: SkillDraft, model: SkillDraft): boolean {
  return kindOf(scoring) === 'rating' && kindOf(model.scoring) === 'rating';
}

/** Scores skills as `model` is. Those that have no rubric get its rubric too. */
export function scoreAs(
  draft: Draft,
  ids: readonly string[],
  model: SkillDraft,
  newId: NewId,
): Draft {
  return editSkills(draft, ids, ({ scoring, rubric, isStored }) => {
    // A saved skill's values stay with its own words, which an offline coach may have picked.
    const choices = model.scoring.choices.map(({ value, label }) => ({
      value: isStored
        ? (scoring.choices.find((own) => own.label === label)?.value ?? freshChoiceValue(newId()))
        : value,
      label,
    }));
    return {
      scoring: { ...model.scoring, choices },
      rubric: rubric.some(({ text }) => text) ? rubric : model.rubric,
      earlierRatings: model.earlierRatings,
    };
  });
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
  if (!LINE_BREAK.test(text)) return editSkill(draft, at.skillId, { name: text });
  const [name = '', ...rest] = namesIn(text);
  return withinLimits(
    withSkills(editSkill(draft, at.skillId, { name }), at.eventId, (skills) =>
      insertedAfter(skills, at.skillId, skillsNamed(rest, newId)),
    ),
  );
}

/** Typing in the line under an event's skills. A line break, typed or pasted, adds each line. */
export function typeNextSkill(draft: Draft, eventId: string, text: string, newId: NewId): Draft {
  return withinLimits(
    withEvent(draft, eventId, ({ skills, next, ...event }) => {
      if (!LINE_BREAK.test(text)) return { ...event, skills, next: { ...next, name: text } };
      const { scoring } = next;
      const added = skillsNamed(namesIn(text), newId).map((skill) => ({ ...skill, scoring }));
      return { ...event, skills: [...skills, ...added], next: { ...next, name: '' } };
    }),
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

/** Takes an event or a skill off the form. `shown` names what that deletes of the stored tryout. */
export function removeItem(editing: Editing, id: string, shown: RatingsShown): Draft {
  const { draft } = editing;
  const eventId = homesIn(draft).get(id);
  const { events } = eventId ? withoutSkill(draft, { eventId, skillId: id }) : draft;
  return {
    ...draft,
    events: events.filter((event) => event.id !== id),
    removed: { ...draft.removed, ...shown },
    movedInto: { ...draft.movedInto, ...movedInto(editing, id) },
  };
}

/** Undoes `removeItem(before, id, shown)`, and keeps the edits made since. */
export function putBack(draft: Draft, before: Draft, id: string, shown: RatingsShown): Draft {
  function into<Item extends { id: string }>(now: readonly Item[], was: readonly Item[]): Item[] {
    const index = idsOf(was).indexOf(id);
    return moved([...now, was[index]!], id, index);
  }
  const home = before.events.find(({ skills }) => idsOf(skills).includes(id));
  const { events } = home
    ? withSkills(draft, home.id, (skills) => into(skills, home.skills))
    : { events: into(draft.events, before.events) };
  const removed = Object.entries(draft.removed).filter(([other]) => !(other in shown));
  const others = Object.entries(draft.movedInto).filter(([, eventId]) => eventId !== id);
  const left = { removed: Object.fromEntries(removed), movedInto: Object.fromEntries(others) };
  return withinLimits({ ...draft, events, ...left });
}
