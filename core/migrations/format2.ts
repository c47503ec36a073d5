import type { KeptDetails } from '../fields/athlete';
import { leftOutField, listKey, splitEvaluationKey, walkUpsWith } from '../league/keys';
import type {
  AthleteRow,
  Attendance,
  CheckIn,
  CheckInRow,
  LeagueRow,
  ListLine,
  SharedRow,
  TryoutRow,
} from '../league/rows';
import { byStamp, NO_STAMP, withStamp, type Stamp, type Stamps } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { differentField, survivorOf } from '../reading/children';
import { groupedBy } from '../utils/lists';

// Format 2 numbered a league's closings, and each athlete kept their details as of each number.
// Two records were one child only if one was merged into the other.

type OldLeague = LeagueRow & { closings?: number };
type OldTryout = TryoutRow & { closing?: number };
type OldCheckIn = CheckInRow & { attendance?: Attendance; bib?: string; stamps?: Stamps };
interface OldAthlete extends AthleteRow {
  addedAfter?: number;
  past?: readonly (KeptDetails & { closings: number })[];
  mergedIds?: readonly string[];
}

/** The record that stood for a child, then the others. A deleted record stands for itself. */
type OldChild = [OldAthlete, ...OldAthlete[]];

/** Every kind that `fromFormat2` reads or writes. */
export const FORMAT_2_KINDS = ['league', 'member', 'athlete', 'tryout', 'checkIn', 'list'] as const;

const kept = ({ bib, birthYear, ageGroup }: KeptDetails): KeptDetails => ({
  bib,
  birthYear,
  ageGroup,
});

const latest = (stamps: (Stamp | undefined)[]): Stamp =>
  stamps
    .map((stamp) => stamp ?? NO_STAMP)
    .sort(byStamp)
    .at(-1)!;

function oldChildrenOf(state: LeagueState): OldChild[] {
  const heads = state.all('athlete').filter(({ mergedInto, deleted }) => !mergedInto || deleted);
  return heads.sort(byId).map((head) => {
    const records = [head];
    for (const { id } of records) {
      records.push(...state.under('athlete', id).filter(({ deleted }) => !deleted));
    }
    return [head, ...records.slice(1).sort(byId)];
  });
}

const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

function linesOf({ id: tryoutId, closing = Infinity }: OldTryout, child: OldChild): ListLine[] {
  const [head] = child;
  const wasInLeague = ({ addedAfter = 0 }: OldAthlete): boolean => addedAfter < closing;
  // A newcomer stands as they were added. With a line, a later merge would put their details first.
  if (child.length === 1 && !wasInLeague(head)) return [];
  const then = (record: OldAthlete): KeptDetails =>
    kept(record.past?.find(({ closings }) => closings >= closing) ?? record);
  const source =
    child.find(wasInLeague) ?? child.find(({ walkUp }) => walkUp?.tryoutId === tryoutId) ?? head;
  const shown = then(source);
  if (source.walkUp) shown.birthYear ??= head.birthYear;

  return child.map((record) => {
    // Readers fill the first record's blanks from the others, which format 2 did not.
    const own = Object.entries(then(record)).filter(([name]) => shown[name as keyof KeptDetails]);
    const details = record === head ? shown : Object.fromEntries(own);
    return { id: record.id, ...details, offRoster: wasInLeague(record) ? undefined : true };
  });
}

function toTryout(state: LeagueState, old: OldTryout, children: Map<string, OldChild>): TryoutRow {
  const stamps = { ...old.stamps };
  if (old.status === 'closed') stamps.list ??= stamps.status ?? stamps.created;
  // A leave-out covered the whole child, whenever they were merged, unless its record was deleted.
  for (const leftOut of old.leftOut ?? []) {
    const child = children.get(leftOut.athleteId ?? '');
    if (!child) continue;
    const field = leftOutField(leftOut);
    const merges = child.slice(1).map((record) => record.stamps.mergedInto);
    stamps[field] = child[0].mergedInto ? NO_STAMP : latest([stamps[field], ...merges]);
  }
  const { closedAt = 0 } = old;
  const joined = state.all('member').filter((one) => (one.firstJoinedAt ?? one.since) <= closedAt);
  const membersThen = closedAt ? joined.map(({ userId }) => userId).sort() : undefined;
  return { membersThen, ...old, ...{ closing: undefined }, stamps };
}

function toCheckIn(state: LeagueState, { id, stamps, attendance, bib }: OldCheckIn): CheckInRow {
  const [tryoutId, athleteId] = splitEvaluationKey(id);
  const record = state.get('athlete', athleteId);
  const isParted = record?.walkUp?.tryoutId === tryoutId && !record.mergedInto;
  const all: [string, Stamp | undefined, Partial<CheckIn>][] = [
    ['attendance', stamps!.attendance, { attendance: attendance ?? null }],
    ['bib', stamps!.bib, { bib: bib ?? null }],
    // Undoing a walk-up's merge checked them in again.
    ['parted', isParted ? record.stamps.mergedInto : undefined, { attendance: 'here' }],
  ];
  const said = all.flatMap(([name, stamp, what]) =>
    stamp ? { ...what, id: name, coachId: '', stamp } : [],
  );
  return { kind: 'checkIn', id, said };
}

/** Whether walk-ups with one bib were one child in just the way that readers now assume. */
function areOne(walkUps: readonly AthleteRow[]): boolean {
  return walkUps.some((first) =>
    walkUps.every(
      (other) =>
        other === first ||
        (!other.deleted &&
          other.mergedInto &&
          (other.mergedInto === first.id ||
            (other.mergedInto === first.mergedInto && !first.deleted))),
    ),
  );
}

/** Parts all other walk-ups with one bib, by so early a word that every merge still stands over it. */
function keepApart(state: LeagueState): void {
  const walkUps = state.all('athlete').filter(({ walkUp }) => walkUp);
  for (const same of groupedBy(walkUps, ({ walkUp }) => walkUpsWith(walkUp!)).values()) {
    if (areOne(same)) continue;
    const ids = same.sort(byId).map(({ id }) => id);
    for (let place = 1; place < ids.length; place++) {
      const differentFrom = ids.slice(0, place);
      const stamp = (row: AthleteRow, id: string): AthleteRow =>
        withStamp(row, differentField(id), NO_STAMP);
      state.put({ ...differentFrom.reduce(stamp, same[place]!), differentFrom });
    }
  }
}

/** An edit of a merged record did not show, so it must not now replace a detail that did. */
function keepDetails(state: LeagueState, child: OldChild): void {
  let head = state.get('athlete', child[0].id)!;
  const now = child.length > 1 && !head.deleted && survivorOf(state, head.id);
  for (const name of ['firstName', 'lastName', 'bib', 'birthYear', 'ageGroup'] as const) {
    if (!now || !head[name] || head[name] === now[name]) continue;
    const [at, tie] = latest(child.flatMap(({ stamps }) => [stamps[name], stamps.mergedInto]));
    state.put((head = withStamp(head, name, [at, `${tie}~`])));
  }
}

/**
 * The rows that bring a league from format 2 to format 3, for the server and the device. It can be
 * run again on its result, or on a league that has taken only some of the lists and check-ins.
 *
 * Every tryout and every linked record is among them, changed or not, since a device that is behind
 * may have worked out something else for it.
 */
export function fromFormat2(old: LeagueState): SharedRow[] {
  const state = old.layer();
  const children = oldChildrenOf(old);
  const byRecord = new Map(children.flatMap((child) => child.map(({ id }) => [id, child])));

  for (const league of old.all('league') as OldLeague[]) {
    if (league.closings) state.put({ ...league, ...{ closings: undefined } });
  }
  for (const tryout of old.all('tryout')) {
    state.put(toTryout(old, tryout, byRecord));
    const id = listKey(tryout.id);
    if (tryout.status !== 'closed' || old.get('list', id)) continue;
    state.put({ kind: 'list', id, athletes: children.flatMap((child) => linesOf(tryout, child)) });
  }
  for (const checkIn of old.all('checkIn')) if (!checkIn.said) state.put(toCheckIn(old, checkIn));
  for (const { addedAfter, past, mergedIds, ...record } of old.all('athlete') as OldAthlete[]) {
    if (addedAfter && past) record.asAdded = kept(past[0]!);
    if (addedAfter || past || mergedIds || record.mergedInto || record.walkUp) state.put(record);
  }
  keepApart(state);
  for (const child of children) keepDetails(state, child);
  return state.written() as SharedRow[];
}
