import { Refusal } from '../protocol/errors';
import { leftOutField, memberKey } from '../league/keys';
import { find, type Edit } from '../rules/edit';
import { withWordOnCoach } from '../rules/wordsOnCoaches';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ byAthlete, uuid }) => {
  const whose = byAthlete.extend({ coachId: uuid, athleteId: uuid.optional() });
  return { upsert: whose, delete: whose };
}) satisfies Schemas;

function setLeftOut(edit: Edit, payload: PayloadIn<typeof schemas>, isLeftOut: boolean): void {
  const { state } = edit;
  const { coachId, athleteId } = payload;
  const before = find(edit, 'tryout', payload.tryoutId);
  if (athleteId) find(edit, 'athlete', athleteId);
  if (!state.get('member', memberKey(state.leagueId, coachId))) {
    throw new Refusal('not_found', 'That coach was not found.');
  }
  const field = leftOutField(payload);
  const tryout = withWordOnCoach(edit, before, field);
  if (!tryout) return;
  const others = (tryout.leftOut ?? []).filter((other) => leftOutField(other) !== field);
  const leftOut = isLeftOut ? [...others, { coachId, athleteId }] : others;
  state.put({ ...tryout, leftOut });
}

/** Takes a coach's ratings out of a tryout's results, closed or not. Deleting it puts them back. */
export const leaveOut: EntityRules<typeof schemas> = {
  schemas,
  writer: 'owner',
  key: (payload) => `${payload.tryoutId}/${leftOutField(payload)}`,
  names: ({ tryoutId, athleteId }) => [tryoutId, athleteId],
  readsAll: () => ['member'],
  editedAt: (state, payload) =>
    state.get('tryout', payload.tryoutId)?.stamps[leftOutField(payload)]?.[0] ?? 0,
  upsert: (edit, payload) => setLeftOut(edit, payload, true),
  delete: (edit, payload) => setLeftOut(edit, payload, false),
};
