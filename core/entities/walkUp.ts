import { bibKey } from '../bib';
import type { AthleteRow } from '../league/rows';
import { LIMITS } from '../limits';
import { survivorOf } from '../reading/merges';
import { findToUpsert } from '../rules/edit';
import { merge } from '../rules/merging';
import { requireInTime } from '../rules/closing';
import { newAthlete } from './athlete';
import type { EntityRules, Schemas } from './entity';

const schemas = (({ byId, uuid, athleteFields, optionalText, requiredText }) => ({
  upsert: byId.extend({
    tryoutId: uuid,
    bib: requiredText('Bib', LIMITS.bib),
    ageGroup: athleteFields.shape.ageGroup,
    firstName: optionalText('First name', LIMITS.name),
    lastName: optionalText('Last name', LIMITS.name),
  }),
})) satisfies Schemas;

/** An athlete whom any coach adds on the field. A second with that bib and age group is the same child. */
export const walkUp: EntityRules<typeof schemas> = {
  schemas,
  writer: 'member',
  key: ({ id }) => id,
  names: ({ tryoutId, id }) => [tryoutId, id],
  readsAll: () => ['athlete'],

  upsert(edit, payload) {
    const { state } = edit;
    const { id, tryoutId, bib } = payload;
    requireInTime(edit, tryoutId);
    findToUpsert({ ...edit, expects: 'new' }, 'athlete', id, tryoutId);

    const ageGroup = payload.ageGroup ?? undefined;
    const [firstName, lastName] = [payload.firstName ?? '', payload.lastName ?? ''];
    const worn = { tryoutId, bib, ageGroup };
    const key = bibKey(worn);
    const isSameChild = (other: AthleteRow): boolean =>
      other.walkUp?.tryoutId === tryoutId &&
      bibKey(other.walkUp) === key &&
      !!survivorOf(state, other.id);
    // The owner may have parted two, and rows come in no fixed order.
    const [earlier] = state
      .all('athlete')
      .filter(isSameChild)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const created = { ...newAthlete(edit, id, firstName, lastName), ageGroup, walkUp: worn };
    if (!earlier) return state.put(created);

    const first = survivorOf(state, earlier.id)!;
    const trial = state.layer();
    trial.put({ ...created, walkUp: earlier.walkUp });
    trial.put({
      ...first,
      firstName: first.firstName || firstName,
      lastName: first.lastName || lastName,
    });
    merge({ ...edit, state: trial }, id, first.id);
    for (const row of trial.written()) state.put(row);
  },
};
