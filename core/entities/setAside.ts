import { LIMITS } from '../fields/limits';
import { setAsideField } from '../league/keys';
import type { SetAside } from '../league/rows';
import { find, type Edit } from '../rules/edit';
import { withWordOnCoach } from '../rules/wordsOnCoaches';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ z, byAthlete, uuid, listOf }) => {
  const whose = byAthlete.omit({ athleteId: true }).extend({ coachId: uuid });
  return {
    upsert: whose.extend({
      until: z.int(),
      ratingsUntil: z.int().optional(),
      keeps: listOf(uuid, LIMITS.walkUpsPerCoach).optional(),
    }),
    delete: whose,
  };
}) satisfies Schemas;

// The coach need not be a member, since a restored server may lack them and have their walk-ups.
function say(edit: Edit, whose: PayloadIn<typeof schemas, 'delete'>, now: SetAside[]): void {
  const tryout = withWordOnCoach(edit, find(edit, 'tryout', whose.tryoutId), setAsideField(whose));
  if (!tryout) return;
  const others = (tryout.setAside ?? []).filter(({ coachId }) => coachId !== whose.coachId);
  edit.state.put({ ...tryout, setAside: [...others, ...now] });
}

/** Takes what a coach has entered so far out of a tryout, closed or not. Deleting it puts that back. */
export const setAside: EntityRules<typeof schemas> = {
  schemas,
  writer: 'owner',
  key: (payload) => `${payload.tryoutId}/${setAsideField(payload)}`,
  names: ({ tryoutId }) => [tryoutId],
  editedAt: (state, payload) =>
    state.get('tryout', payload.tryoutId)?.stamps[setAsideField(payload)]?.[0] ?? 0,
  upsert(edit, payload) {
    const { coachId, until, ratingsUntil, keeps } = payload;
    say(edit, payload, [{ coachId, until, ratingsUntil, keeps }]);
  },
  delete: (edit, payload) => say(edit, payload, []),
};
