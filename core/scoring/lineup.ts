import type { ListedAthlete } from '../reading/athletes';
import { byBib, byName } from './athleteOrder';

export type SortOrder = 'bib' | 'name' | 'average';

/** By average, the highest score comes first, and athletes without one come last. */
export function sortAthletes(
  athletes: readonly ListedAthlete[],
  order: SortOrder,
  scoreOf: (athlete: ListedAthlete) => number | undefined,
): ListedAthlete[] {
  if (order !== 'average') return [...athletes].sort(order === 'name' ? byName : byBib);
  return athletes
    .map((athlete) => ({ athlete, average: scoreOf(athlete) ?? -Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => b.average - a.average || byBib(a.athlete, b.athlete))
    .map(({ athlete }) => athlete);
}

/** A list as it stood when the coach left it to score. */
export interface FrozenOrder {
  ids: readonly string[];
  /** Whom a filter hid, so that they are not taken for newcomers. */
  leftOut: readonly string[];
  /** Set on a list of the absent, for a make-up day, so that Next does not pass over them. */
  isMakeUp?: boolean;
}

export function freezeOrder(
  listed: readonly ListedAthlete[],
  drawnFrom: readonly ListedAthlete[],
): FrozenOrder {
  const ids = new Set(listed.map(({ id }) => id));
  return { ids: [...ids], leftOut: drawnFrom.map(({ id }) => id).filter((id) => !ids.has(id)) };
}

/** The athletes that Previous and Next walk through. */
export interface Lineup {
  athletes: readonly ListedAthlete[];
  places: ReadonlyMap<string, number>;
  isMakeUp?: boolean;
}

/**
 * A frozen order with today's athletes: the deleted drop out, and newcomers join the end. With
 * `followsBibs`, those who were given another bib, as at check-in, move to its place.
 */
export function lineupOf(
  { ids, leftOut, isMakeUp }: FrozenOrder,
  today: readonly ListedAthlete[],
  followsBibs = false,
): Lineup {
  const rows = new Map(today.map((athlete) => [athlete.id, athlete]));
  const known = new Set([...ids, ...leftOut]);
  const kept = ids.flatMap((id) => rows.get(id) ?? []);
  if (followsBibs) kept.sort(byBib);
  const athletes = kept.concat(today.filter(({ id }) => !known.has(id)).sort(byBib));
  return { athletes, isMakeUp, places: new Map(athletes.map(({ id }, place) => [id, place])) };
}

export function isExpected({ attendance }: ListedAthlete): boolean {
  return attendance !== 'absent';
}

/** Next and the counts pass over those who are not. */
export function isDue({ isMakeUp }: Lineup, athlete: ListedAthlete): boolean {
  return !!isMakeUp || isExpected(athlete);
}

/** The first expected athlete at or beyond a place, going up or down the lineup. */
export function firstExpected(
  lineup: Lineup,
  from: number,
  step: 1 | -1,
): ListedAthlete | undefined {
  const { athletes } = lineup;
  let place = from;
  while (athletes[place] && !isDue(lineup, athletes[place]!)) place += step;
  return athletes[place];
}

/** The first athlete after a place who passes the test, going round to the start if need be. */
export function findAfter(
  { athletes }: Lineup,
  place: number,
  test: (athlete: ListedAthlete) => boolean,
): ListedAthlete | undefined {
  for (let step = 1; step <= athletes.length; step++) {
    const athlete = athletes[(place + step) % athletes.length]!;
    if (test(athlete)) return athlete;
  }
  return undefined;
}
