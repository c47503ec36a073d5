import type { NewChange, Payload } from '../changes/change';
import { editedFields } from '../editedFields';
import { eventFields, skillFields } from '../fields';
import { LIMITS } from '../limits';
import type { PlacedEvent } from '../reading/setup';
import { isFilledIn, skillsIn } from './draft';
import type { Draft, EventDraft, NewId, SkillDraft } from './draft';
import { typedWeight } from './weights';

type Fields<Entity extends 'event' | 'skill'> = Omit<Payload<Entity, 'upsert'>, 'updatedAt'>;

const eventChange = (payload: Fields<'event'>): NewChange => ({
  entity: 'event',
  op: 'upsert',
  payload,
});

const skillChange = (payload: Fields<'skill'>): NewChange => ({
  entity: 'skill',
  op: 'upsert',
  payload,
});

function fieldsOf(skill: SkillDraft): Omit<Fields<'skill'>, 'id'> {
  return skillFields.parse({ ...skill, weight: typedWeight(skill) });
}

function idsOf(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** By skill id, the id of its event. The skills of one event come in their order. */
function homesIn(events: readonly (EventDraft | PlacedEvent)[]): Map<string, string> {
  return new Map(events.flatMap((event) => idsOf(event.skills).map((id) => [id, event.id])));
}

/** The wanted order, unless it comes about by itself. */
function orderToSend(wanted: string[], unaided: readonly string[]): string[] | undefined {
  const isWanted = new Set(wanted);
  const isSame = unaided.filter((id) => isWanted.has(id)).every((id, at) => id === wanted[at]);
  return isSame ? undefined : wanted;
}

/**
 * The form's events without what another device has deleted meanwhile, since deleting is final.
 * Skills of such an event that have nowhere else to be are not lost: a new event takes them.
 */
function surviving(
  opened: Draft,
  draft: Draft,
  stored: readonly PlacedEvent[],
  newId: NewId,
): EventDraft[] {
  const openedHomes = homesIn(opened.events);
  const storedHomes = homesIn(stored);
  const exists = new Set([...idsOf(stored), ...storedHomes.keys()]);
  const isAlive = ({ id, isStored }: EventDraft | SkillDraft): boolean =>
    !isStored || exists.has(id);

  return draft.events.filter(isFilledIn).flatMap((event) => {
    const skills = skillsIn(event).filter(isAlive);
    if (isAlive(event)) return [{ ...event, skills }];
    const homeless = skills.filter(
      ({ id }) => openedHomes.get(id) !== event.id || storedHomes.get(id)! in draft.removed,
    );
    return homeless.length > 0
      ? [{ ...event, id: newId(), isStored: false, skills: homeless }]
      : [];
  });
}

/** The edited fields of the skills that still exist, wherever those are now. */
function skillEdits(opened: Draft, draft: Draft, stored: readonly PlacedEvent[]): NewChange[] {
  const storedHomes = homesIn(stored);
  const before = new Map(opened.events.flatMap(skillsIn).map((skill) => [skill.id, skill]));
  return draft.events.flatMap(skillsIn).flatMap((skill) => {
    const { id } = skill;
    const edits = storedHomes.has(id) && editedFields(fieldsOf(before.get(id)!), fieldsOf(skill));
    return edits ? [skillChange({ id, ...edits })] : [];
  });
}

/** The edits of events and skills that lead from `opened` to `draft`, in an order that is safe. */
export function eventChanges(
  opened: Draft,
  draft: Draft,
  stored: readonly PlacedEvent[],
  newId: NewId,
): NewChange[] {
  const { removed } = draft;
  const events = surviving(opened, draft, stored, newId);
  const skills = events.flatMap((event) => event.skills.map((skill) => ({ skill, event })));
  const newEvents = events.filter(({ isStored }) => !isStored);
  const storedHomes = homesIn(stored);
  const changes: NewChange[] = [];

  // Where each skill will be, as far as this form knows. One that arrives in an event goes last.
  const homes = homesIn(opened.events);
  function place(eventId: string, skill: Fields<'skill'>): void {
    homes.delete(skill.id);
    homes.set(skill.id, eventId);
    storedHomes.set(skill.id, eventId);
    changes.push(skillChange({ ...skill, eventId }));
  }
  function remove(entity: 'event' | 'skill', id: string): void {
    changes.push({ entity, op: 'delete', payload: { id } });
  }
  const isInDoomedEvent = (skillId: string): boolean => (storedHomes.get(skillId) ?? '') in removed;

  // An event takes its own skills along, as one change that is accepted or refused whole.
  for (const id of storedHomes.keys()) {
    if (id in removed && !isInDoomedEvent(id)) remove('skill', id);
  }

  // Events are deleted last, once their skills have moved out, unless the new ones need the room.
  let doomed = idsOf(stored).filter((id) => id in removed);
  if (stored.length + newEvents.length > LIMITS.eventsPerTryout) {
    const shelter = (stored.find(({ id }) => !(id in removed)) ?? stored[0]!).id;
    for (const { skill } of skills) if (isInDoomedEvent(skill.id)) place(shelter, { id: skill.id });
    for (const id of doomed) if (id !== shelter) remove('event', id);
    doomed = doomed.filter((id) => id === shelter);
  }

  const openedEvents = new Map(opened.events.map((event) => [event.id, event]));
  for (const event of events) {
    const { id, isStored } = event;
    const fields = eventFields.parse(event);
    const edits = isStored
      ? editedFields(eventFields.parse(openedEvents.get(id)), fields)
      : { ...fields, tryoutId: draft.id };
    if (edits) changes.push(eventChange({ id, ...edits }));
  }

  changes.push(...skillEdits(opened, draft, stored));
  for (const { skill, event } of skills) {
    const { id, isStored } = skill;
    if (isStored && (homes.get(id) !== event.id || isInDoomedEvent(id))) place(event.id, { id });
  }
  for (const id of doomed) remove('event', id);
  for (const { skill, event } of skills) {
    if (!skill.isStored) place(event.id, { id: skill.id, ...fieldsOf(skill) });
  }

  for (const event of events) {
    const skillOrder = orderToSend(idsOf(event.skills), [...homes.keys()]);
    if (skillOrder) changes.push(eventChange({ id: event.id, skillOrder }));
  }
  const storedEvents = opened.events.filter(({ isStored }) => isStored);
  const eventOrder = orderToSend(idsOf(events), idsOf([...storedEvents, ...newEvents]));
  if (eventOrder) {
    changes.push({ entity: 'tryout', op: 'upsert', payload: { id: draft.id, eventOrder } });
  }
  return changes;
}
