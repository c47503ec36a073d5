import type { Payload } from '../changes/change';
import { Refusal } from '../errors';
import type { SkillRow, TryoutRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { LIMITS } from '../limits';
import { ratingsOfTryout } from '../reading/ratings';
import { skillsOf, skillsOfTryout } from '../reading/setup';
import { requireSeen } from './confirmation';
import { find, findToUpsert, required, requireRoom, type Edit } from './edit';
import { closeGaps, moveTo } from './order';
import { findEditableTryout } from './tryout';

export function upsertSkill(edit: Edit, payload: Payload<'skill', 'upsert'>): void {
  const { state, stamp } = edit;
  const { id, eventId, name, weight, guidance, position } = payload;
  const before = findToUpsert(edit, 'skill', id, eventId);
  const event = find(edit, 'event', required(eventId ?? before?.eventId, 'eventId'));
  const tryout = findEditableTryout(edit, event.tryoutId);
  const last = skillsOf(state, event.id).length;

  if (!before) {
    const count = skillsOfTryout(state, tryout.id).length;
    requireRoom(count, LIMITS.skillsPerTryout, 'A tryout', 'skills');
    const created: SkillRow = {
      kind: 'skill',
      id,
      tryoutId: tryout.id,
      eventId: event.id,
      name: required(name, 'Skill name'),
      position: last,
      weight: 1,
      slot: tryout.slots,
      stamps: { created: stamp },
    };
    state.put(withFields(created, { weight, guidance }));
    state.put({ ...tryout, slots: tryout.slots + 1 });
    return;
  }

  if (tryout.id !== before.tryoutId) {
    throw new Refusal('invalid', 'A skill cannot move to another tryout.');
  }
  const skill = withEdits(before, { name, weight, guidance, eventId }, stamp);
  if (skill.eventId === before.eventId) {
    state.put(skill);
  } else {
    state.put({ ...skill, position: last });
    closeGaps(state, find(edit, 'event', before.eventId));
  }
  if (position !== undefined) moveTo(edit, find(edit, 'event', skill.eventId), id, position);
}

export function deleteSkills(edit: Edit, tryout: TryoutRow, skills: readonly SkillRow[]): void {
  requireSeen(edit, tryout.id, () => ratingsOfTryout(edit.state, tryout, skills));
  for (const { id, slot } of skills) {
    edit.state.put({ kind: 'deleted', id, marks: { tryoutId: tryout.id, slot } });
  }
}

export function deleteSkill(edit: Edit, id: string): void {
  const skill = find(edit, 'skill', id);
  deleteSkills(edit, findEditableTryout(edit, skill.tryoutId), [skill]);
  closeGaps(edit.state, find(edit, 'event', skill.eventId));
}
