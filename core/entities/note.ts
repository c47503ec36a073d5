import { evaluationKey } from '../league/keys';
import { NOTE_SLOT } from '../league/rows';
import { LIMITS } from '../fields/limits';
import { requireOpen } from '../rules/closing';
import type { Edit } from '../rules/edit';
import { enter, lastEnteredAt, othersHolding } from '../rules/evaluating';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ z, byAthlete }) => ({
  upsert: byAthlete.extend({
    text: z.string().max(LIMITS.note, `A note can have at most ${LIMITS.note} characters.`),
  }),
  delete: byAthlete,
})) satisfies Schemas;

type Payload = PayloadIn<typeof schemas>;

const textOf = (payload: Payload): string => ('text' in payload ? payload.text : '');

function write(edit: Edit, payload: Payload): void {
  enter(edit, payload, NOTE_SLOT, () => ({ note: { text: textOf(payload), at: edit.stamp[0] } }));
}

export const note: EntityRules<typeof schemas> = {
  schemas,
  writer: 'member',
  key: ({ tryoutId, athleteId }) => `${tryoutId}/${athleteId}/note`,
  names: ({ tryoutId, athleteId }) => [tryoutId, athleteId],
  onlyRow: ({ tryoutId, athleteId }, userId) => evaluationKey(tryoutId, athleteId, userId),
  setsWholeValue: true,
  editedAt: (state, payload, userId) => lastEnteredAt(state, payload, userId, NOTE_SLOT),

  prepare(state, payload, userId) {
    const tryout = state.get('tryout', payload.tryoutId);
    if (tryout) requireOpen(tryout);
    // The coach edited every record's note as one text.
    const others = othersHolding(state, payload, userId, ({ note }) => !!note?.text);
    return [payload, ...others.map((place) => ({ ...place, text: '' }))];
  },

  upsert: write,
  delete: write,
};
