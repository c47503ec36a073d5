import { checkInKey } from '../league/keys';
import type { CheckInRow } from '../league/rows';
import { withEdits } from '../league/stamps';
import { requireInTime } from '../rules/closing';
import { find } from '../rules/edit';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ z, byAthlete, athleteFields }) => ({
  upsert: byAthlete.extend({
    attendance: z.enum(['here', 'absent']).nullish(),
    bib: athleteFields.shape.bib,
  }),
})) satisfies Schemas;

export const checkIn: EntityRules<typeof schemas> = {
  schemas,
  writer: 'member',
  key: ({ tryoutId, athleteId }) => checkInKey(tryoutId, athleteId),
  names: ({ tryoutId, athleteId }) => [tryoutId, athleteId],
  onlyRow: ({ tryoutId, athleteId }) => checkInKey(tryoutId, athleteId),

  upsert(edit, { tryoutId, athleteId, attendance, bib }) {
    find(edit, 'athlete', athleteId);
    requireInTime(edit, tryoutId);
    const id = checkInKey(tryoutId, athleteId);
    const blank: CheckInRow = { kind: 'checkIn', id, stamps: { created: [0, ''] } };
    edit.state.put(
      withEdits(edit.state.get('checkIn', id) ?? blank, { attendance, bib }, edit.stamp),
    );
  },
};
