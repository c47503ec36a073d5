import { KEPT_FIELDS, type KeptDetails } from '../fields/athlete';
import { namesOf, valuesOf } from '../fields/field';
import { listKey } from '../league/keys';
import type { AthleteRow, Attendance, CheckIn, ListLine, ListRow, TryoutRow } from '../league/rows';
import { isLater, type Stamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { fold } from '../text/fold';
import { remembered } from '../utils/remembered';
import { attendanceBy, checkInsOf, isTakenBack, latestWith } from './checkIns';
import { childByRecord, childrenOf, type Child } from './children';
import { evaluationsOf } from './ratings';
import { isSetAside } from './setAside';

/** A child as one tryout has them: with its bib and, once it has closed, its own details. */
export interface ListedAthlete extends Child {
  attendance?: Attendance;
  /** When they were handed their bib, if that was at this tryout. */
  bibGivenAt?: number;
}

const KEPT = namesOf(KEPT_FIELDS);

/** The league's roster. */
export function athletesOf(state: LeagueState): Child[] {
  return childrenOf(state).filter(({ offRoster }) => !offRoster);
}

export const hasOwnList = ({ stamps }: TryoutRow): boolean => stamps.list !== undefined;

/** The roster as a closing keeps it. */
export function rosterToKeep(state: LeagueState, closing?: Stamp): ListLine[] {
  const children = childByRecord(state);
  return state
    .all('athlete')
    .filter(({ stamps }) => !closing || !isLater(stamps.created, closing))
    .map((record) => {
      const child = children.get(record.id) ?? record;
      // A merged record has a line of its own, in case it is parted later.
      const details = valuesOf(KEPT_FIELDS, child.id === record.id ? child : record);
      return { id: record.id, ...details, offRoster: child.offRoster || undefined };
    });
}

const linesOf = remembered(
  ({ athletes }: ListRow) => new Map(athletes.map((one) => [one.id, one])),
);

const narrowingOf = remembered(({ ageGroups, athleteIds }: TryoutRow) => ({
  isNarrowed: (ageGroups ?? athleteIds) !== undefined,
  groups: new Set(ageGroups?.map(fold)),
  picked: new Set(athleteIds),
}));

function isInvited(tryout: TryoutRow, { ageGroup = '' }: KeptDetails): boolean {
  const { isNarrowed, groups } = narrowingOf(tryout);
  return !isNarrowed || (groups.size > 0 && groups.has(fold(ageGroup)));
}

function recordsIn(state: LeagueState, child: Child): AthleteRow[] {
  const { id, mergedIds, walkUp } = child;
  if (!mergedIds && !walkUp) return [child];
  return [id, ...(mergedIds ?? [])].map((one) => state.get('athlete', one)!);
}

/** A child's details before any check-in, and whether they were on the roster that the tryout goes by. */
function onRoster(
  state: LeagueState,
  tryout: TryoutRow,
  child: Child,
  records: readonly AthleteRow[],
): { details: KeptDetails; isOn?: boolean } {
  const closing = tryout.stamps.list;
  const list = closing && state.get('list', listKey(tryout.id));
  // A list comes with its tryout's ratings. Until then, today's roster is the nearest thing.
  if (!list) {
    const isNew = closing && records.every(({ stamps }) => isLater(stamps.created, closing));
    return { details: child, isOn: isNew ? undefined : !child.offRoster };
  }
  const lines = linesOf(list);
  const kept = records.filter(({ id }) => lines.has(id));
  const late = records.filter(({ id, walkUp }) => !lines.has(id) && walkUp?.tryoutId === tryout.id);
  // Those whom the closing device had not heard of stand as they were added.
  const sources = kept.length + late.length > 0 ? [...kept, ...late] : records;
  const known = sources.map((record) => lines.get(record.id) ?? record.asAdded ?? record);
  const details: KeptDetails = Object.fromEntries(
    KEPT.map((name) => [name, known.find((one) => one[name])?.[name]]),
  );
  // Nobody asks a walk-up's birth year on the day, so it comes from whom they turned out to be.
  if (sources[0]!.walkUp) details.birthYear ??= child.birthYear;
  if (kept.length === 0) return { details };
  return { details, isOn: kept.some(({ id }) => !lines.get(id)!.offRoster) };
}

function withCorrections(details: KeptDetails, checkIns: readonly CheckIn[]): KeptDetails {
  const corrected = valuesOf(KEPT_FIELDS, details);
  const listings = checkIns.filter(({ isListing }) => isListing);
  for (const name of checkIns.length > 0 ? KEPT : []) {
    const latest = latestWith(name, checkIns);
    // A desk that takes its bib back uncovers the list's. Only the owner's correction empties one.
    const said = latest?.[name] ? latest : latestWith(name, listings);
    if (said) Object.assign(corrected, { [name]: said[name] ?? undefined });
  }
  return corrected;
}

function placeIn(
  state: LeagueState,
  tryout: TryoutRow,
  child: Child,
): { athlete: ListedAthlete; isListed: boolean } {
  const records = recordsIn(state, child);
  const checkIns = checkInsOf(state, tryout.id, records, tryout);
  const evaluations = evaluationsOf(state, tryout.id, records);
  const isRated = evaluations.some(({ id, ratings }) =>
    ratings.some(({ value, at }) => value !== null && !isSetAside(tryout, id, at, true)),
  );
  const attendance = isRated ? 'here' : attendanceBy(checkIns);
  const { details, isOn } = onRoster(state, tryout, child, records);
  const own = withCorrections(details, checkIns);
  // A walk-up who was taken back may have been rated all the same, and so be called back.
  const canBePicked = isOn !== false || !!child.isTakenBack;

  const isListed =
    attendance === 'here' ||
    (!!isOn && !child.isTakenBack && isInvited(tryout, own)) ||
    evaluations.some(({ id, note }) => note?.text && !isSetAside(tryout, id, note.at)) ||
    checkIns.some(
      ({ isListing, coachId, isRest }) => isListing || (child.isTakenBack && coachId && !isRest),
    ) ||
    records.some(
      (record) => record.walkUp?.tryoutId === tryout.id && !isTakenBack(state, record),
    ) ||
    (canBePicked && records.some(({ id }) => narrowingOf(tryout).picked.has(id)));
  if (!attendance && KEPT.every((name) => own[name] === child[name]))
    return { athlete: child, isListed };
  const bibGivenAt = latestWith('bib', checkIns)?.stamp[0];
  return { athlete: { ...child, ...own, attendance, bibGivenAt }, isListed };
}

/** A child as the tryout has them, on its list or not. The very same object, if it adds nothing. */
export function athleteIn(state: LeagueState, tryout: TryoutRow, child: Child): ListedAthlete {
  return placeIn(state, tryout, child).athlete;
}

/** The same, if they are on its list. Whoever came or was rated is, so that nothing hides a rating. */
export function listedIn(
  state: LeagueState,
  tryout: TryoutRow,
  child: Child,
): ListedAthlete | undefined {
  const { athlete, isListed } = placeIn(state, tryout, child);
  return isListed ? athlete : undefined;
}

export function athletesIn(state: LeagueState, tryout: TryoutRow): ListedAthlete[] {
  return childrenOf(state).flatMap((child) => listedIn(state, tryout, child) ?? []);
}

/** Every child, but for a walk-up who was taken back before anyone else said a thing of them. */
export function knownChildren(state: LeagueState): Child[] {
  return childrenOf(state).filter(
    (child) =>
      !child.isTakenBack || state.all('tryout').some((tryout) => listedIn(state, tryout, child)),
  );
}

/** Those who joined the roster after the tryout first closed, and would otherwise be on its list. */
export function joinedSince(state: LeagueState, tryout: TryoutRow): Child[] {
  return athletesOf(state).filter(
    (child) =>
      (!tryout.ageGroups || isInvited(tryout, child)) &&
      !onRoster(state, tryout, child, recordsIn(state, child)).isOn &&
      !listedIn(state, tryout, child),
  );
}
