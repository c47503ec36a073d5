import { rulesOf } from '../changes/change';
import { namesOf } from '../fields/field';
import { leftOutField } from '../league/keys';
import type { EntityRow, LeftOut } from '../league/rows';
import { winsUnsetField, type Stamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { lineageOf } from '../reading/lineage';
import { eventsOf, skillsOf } from '../reading/setup';
import { columnsOf, hasExtras } from '../rules/extraColumns';
import { historyOf } from '../skills/scaleHistory';
import { groupedBy } from '../utils/lists';
import { idIn, say, type Said } from './said';

const REQUIRED = ['name', 'date', 'firstName', 'lastName'];
/** Each names the scale that it was written for, and so needs a change of its own. */
const WORDS = ['stepLabels', 'rubric'];

const fieldsOf = ({ kind }: EntityRow): string[] => namesOf(rulesOf({ entity: kind }).fields!);

/** What a change carries to give these fields the values that they have. */
function setting(state: LeagueState, row: EntityRow, names: string[], empty?: null): object {
  const values = row as unknown as Record<string, unknown>;
  const payload = Object.fromEntries(names.map((name) => [name, values[name] ?? empty]));
  // Another device may have put other columns in these places.
  if (hasExtras(payload) || hasExtras(payload.imported)) payload.columnsSeen = columnsOf(state);
  if (row.kind !== 'tryout' && row.kind !== 'skill') return payload;
  if (payload.measure) payload.bandsScaleId = values.bandsScaleId;
  const words = WORDS.find((name) => payload[name]);
  const history =
    row.kind === 'skill' ? historyOf(state.get('tryout', row.tryoutId)!, row) : row.scales;
  if (words) payload.scaleId = history[Number(values[`${words}On`] ?? 0)]?.id;
  return payload;
}

/** The change that makes a row, with the fields that nobody has edited since. */
export function creation(state: LeagueState, row: EntityRow, more: object): Said {
  const names = fieldsOf(row).filter((name) => !row.stamps[name] || REQUIRED.includes(name));
  // A change of scale keeps its id, which may be the lesser if both were pulled back to one time.
  const [at, tie] = row.stamps.created;
  const scales = ('scales' in row && row.scales) || [];
  const wouldWin = scales.some((one) => one.at === at && one.id < (idIn(tie) ?? ''));
  return say([wouldWin ? at - 1 : at, tie], row.kind, {
    id: row.id,
    ...setting(state, row, names),
    ...more,
  });
}

/** The change behind a stamp that is no declared field's. Scales, statuses and deletes are not here. */
function otherEdit(state: LeagueState, row: EntityRow, name: string, stamp: Stamp): Said | [] {
  const { id, kind } = row;
  const [field, firstId = '', secondId] = name.split('/');
  const opFor = (stands?: boolean): 'upsert' | 'delete' => (stands ? 'upsert' : 'delete');
  if (field === 'deleted' && kind !== 'league' && !row.deleted) {
    // A skill may have moved into a deleted event since, and its restore must not bring that back.
    const wouldRevive = lineageOf(state, row).some(
      (one) => one.deleted && winsUnsetField(one, field, stamp),
    );
    return wouldRevive ? [] : say(stamp, kind, { id, restore: true });
  }
  if (kind === 'athlete' && field === 'mergedInto')
    return say(stamp, kind, { id, mergedInto: row.mergedInto ?? null });
  if (kind === 'athlete' && field === 'differentFrom') {
    const op = opFor(row.differentFrom?.includes(firstId));
    return say(stamp, 'different', { id, otherId: firstId }, op);
  }
  if (kind === 'tryout' && field === 'leftOut') {
    const whose: LeftOut = { coachId: firstId, athleteId: secondId || undefined };
    const op = opFor(row.leftOut?.some((one) => leftOutField(one) === name));
    return say(stamp, 'leaveOut', { tryoutId: id, ...whose }, op);
  }
  if (kind === 'tryout' && field === 'setAside') {
    const times = row.setAside?.find(({ coachId }) => coachId === firstId);
    return say(stamp, 'setAside', { tryoutId: id, coachId: firstId, ...times }, opFor(!!times));
  }
  if ((kind === 'tryout' || kind === 'event') && field === 'order') {
    const order = row.order ?? (kind === 'tryout' ? eventsOf : skillsOf)(state, id).map(idOf);
    return say(stamp, kind, { id, [kind === 'tryout' ? 'eventOrder' : 'skillOrder']: order });
  }
  return kind === 'skill' && field === 'eventId'
    ? say(stamp, kind, { id, eventId: row.eventId })
    : [];
}

const idOf = ({ id }: { id: string }): string => id;

/** The edits that still stand in a row. */
export function editsOf(state: LeagueState, row: EntityRow): Said[] {
  const { id, kind, stamps } = row;
  const edited = fieldsOf(row).filter((name) => stamps[name]);
  const together = groupedBy(edited, (name) => `${stamps[name]}${WORDS.indexOf(name)}`);
  return [
    ...[...together.values()].map((names) =>
      say(stamps[names[0]!]!, kind, { id, ...setting(state, row, names, null) }),
    ),
    ...Object.entries(stamps).flatMap(([name, stamp]) => otherEdit(state, row, name, stamp!)),
  ];
}
