import { Refusal } from '../protocol/errors';
import { leftOutField, memberKey } from '../league/keys';
import { winsUnsetField, withStamp } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { find, requireRoom, type Edit } from '../rules/edit';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ byAthlete, uuid }) => {
  const whose = byAthlete.extend({ coachId: uuid, athleteId: uuid.optional() });
  return { upsert: whose, delete: whose };
}) satisfies Schemas;

function setLeftOut(edit: Edit, payload: PayloadIn<typeof schemas>, isLeftOut: boolean): void {
  const { state, stamp } = edit;
  const { coachId, athleteId } = payload;
  const tryout = find(edit, 'tryout', payload.tryoutId);
  if (athleteId) find(edit, 'athlete', athleteId);
  if (!state.get('member', memberKey(state.leagueId, coachId))) {
    throw new Refusal('not_found', 'That coach was not found.');
  }
  const field = leftOutField(payload);
  if (!winsUnsetField(tryout, field, stamp)) return;
  if (!tryout.stamps[field]) {
    requireRoom(
      Object.keys(tryout.stamps).length,
      LIMITS.leftOutPerTryout,
      'A tryout',
      'sets of ratings left out',
    );
  }
  const others = (tryout.leftOut ?? []).filter((other) => leftOutField(other) !== field);
  const leftOut = isLeftOut ? [...others, { coachId, athleteId }] : others;
  state.put({ ...withStamp(tryout, field, stamp), leftOut });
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
