import { evaluationKey } from '../league/keys';
import { NOTE_SLOT } from '../league/rows';
import { withoutRefusal } from '../rules/evaluating';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ byAthlete, uuid }) => ({
  delete: byAthlete.extend({ skillId: uuid.optional() }),
})) satisfies Schemas;

/** A rating or, with no skill, a note that a closed tryout refused. Its coach deletes it by discarding. */
export const refusal: EntityRules<typeof schemas> = {
  schemas,
  writer: 'member',
  key: ({ tryoutId, athleteId, skillId = 'note' }) => `${tryoutId}/${athleteId}/${skillId}/refusal`,
  names: ({ tryoutId, skillId }) => [tryoutId, skillId],
  onlyRow: ({ tryoutId, athleteId }, userId) => evaluationKey(tryoutId, athleteId, userId),

  delete({ state, userId }, { tryoutId, athleteId, skillId }) {
    const evaluation = state.get('evaluation', evaluationKey(tryoutId, athleteId, userId));
    const slot = skillId ? state.get('skill', skillId)?.slot : NOTE_SLOT;
    if (evaluation && slot !== undefined) state.put(withoutRefusal(evaluation, slot, Infinity));
  },
};
