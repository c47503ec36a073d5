import { plainBib } from '../text/bib';
import { walkUpsWith } from '../league/keys';
import type { AthleteRow } from '../league/rows';
import { LIMITS } from '../fields/limits';
import { bibGivenBy } from '../reading/athletes';
import { survivorOf } from '../reading/merges';
import { find, findToUpsert, type Edit } from '../rules/edit';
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

/** An earlier walk-up with this bib and age group, unless they had been given another bib by then. */
function sameWalkUp(edit: Edit, worn: NonNullable<AthleteRow['walkUp']>): AthleteRow | undefined {
  const { state, stamp } = edit;
  const tryout = find(edit, 'tryout', worn.tryoutId);
  // The owner may have parted two, and rows come in no fixed order.
  return state
    .under('athlete', walkUpsWith(worn))
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .find(({ id }) => {
      const child = survivorOf(state, id);
      const bib = child && (bibGivenBy(state, tryout, child.id, stamp[0]) ?? worn.bib);
      return bib !== undefined && plainBib(bib) === plainBib(worn.bib);
    });
}

/** An athlete whom any coach adds on the field. A second with that bib and age group is the same child. */
export const walkUp: EntityRules<typeof schemas> = {
  schemas,
  writer: 'member',
  key: ({ id }) => id,
  names: ({ tryoutId, id }) => [tryoutId, id],
  readsAll: () => ['athlete', 'checkIn'],

  upsert(edit, payload) {
    const { state } = edit;
    const { id, tryoutId, bib } = payload;
    requireInTime(edit, tryoutId);
    findToUpsert({ ...edit, expects: 'new' }, 'athlete', id, tryoutId);

    const ageGroup = payload.ageGroup ?? undefined;
    const [firstName, lastName] = [payload.firstName ?? '', payload.lastName ?? ''];
    const worn = { tryoutId, bib, ageGroup };
    const earlier = sameWalkUp(edit, worn);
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
