import type { NewChange, Payload } from '../changes/change';
import { editedFields } from '../fields/editedFields';
import { eventFields } from '../fields/schemas';
import { LIMITS } from '../fields/limits';
import { byId, homesIn, idsOf, isFilledIn, skillsIn, type Editing } from './draft';
import { formSkillOf } from './forms';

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

/** The wanted order, unless it comes about by itself. */
function orderToSend(wanted: string[], unaided: readonly string[]): string[] | undefined {
  const isWanted = new Set(wanted);
  const isSame = unaided.filter((id) => isWanted.has(id)).every((id, at) => id === wanted[at]);
  return isSame ? undefined : wanted;
}

/** What is added, moved and deleted, and the edits of events, in an order that is safe. */
export function eventChanges({ opened, draft }: Editing): NewChange[] {
  const { removed } = draft;
  const stored = opened.events.filter(({ isStored }) => isStored);
  const events = draft.events.filter(isFilledIn);
  const skills = events.flatMap((event) => skillsIn(event).map((skill) => ({ skill, event })));
  const newEvents = events.filter(({ isStored }) => !isStored);
  const changes: NewChange[] = [];

  // Where each skill is by now. One that arrives in an event goes last.
  const homes = homesIn(opened);
  function place(eventId: string, skill: Fields<'skill'>): void {
    homes.delete(skill.id);
    homes.set(skill.id, eventId);
    changes.push(skillChange({ ...skill, eventId }));
  }
  function remove(entity: 'event' | 'skill', id: string): void {
    changes.push({ entity, op: 'delete', payload: { id, ratingsShown: removed[id] } });
  }
  const isInDoomedEvent = (skillId: string): boolean => (homes.get(skillId) ?? '') in removed;

  for (const id of homes.keys()) if (id in removed) remove('skill', id);
  for (const [id, eventId] of Object.entries(draft.movedInto)) {
    if (!homes.has(id)) continue;
    // Another device may have deleted that event already.
    if (idsOf(stored).includes(eventId)) place(eventId, { id });
    else remove('skill', id);
  }

  // Events are deleted last, once their skills have moved out, unless the new ones need the room.
  let doomed = idsOf(stored).filter((id) => id in removed);
  if (stored.length + newEvents.length > LIMITS.eventsPerTryout) {
    const shelter = (stored.find(({ id }) => !(id in removed)) ?? stored[0]!).id;
    for (const { skill } of skills) if (isInDoomedEvent(skill.id)) place(shelter, { id: skill.id });
    for (const id of doomed) if (id !== shelter) remove('event', id);
    doomed = doomed.filter((id) => id === shelter);
  }

  const openedEvents = byId(stored);
  for (const event of events) {
    const { id, isStored } = event;
    const fields = eventFields.parse(event);
    const edits = isStored
      ? editedFields(eventFields.parse(openedEvents.get(id)), fields)
      : { ...fields, tryoutId: draft.id };
    if (edits) changes.push(eventChange({ id, ...edits }));
  }

  for (const { skill, event } of skills) {
    const { id, isStored } = skill;
    if (isStored && homes.get(id) !== event.id) place(event.id, { id });
  }
  for (const id of doomed) remove('event', id);
  for (const { skill, event } of skills) {
    if (!skill.isStored) place(event.id, { id: skill.id, ...formSkillOf(skill, draft) });
  }

  for (const event of events) {
    const skillOrder = orderToSend(idsOf(skillsIn(event)), [...homes.keys()]);
    if (skillOrder) changes.push(eventChange({ id: event.id, skillOrder }));
  }
  const eventOrder = orderToSend(idsOf(events), idsOf([...stored, ...newEvents]));
  if (eventOrder) {
    changes.push({ entity: 'tryout', op: 'upsert', payload: { id: draft.id, eventOrder } });
  }
  return changes;
}
