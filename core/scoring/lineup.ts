import type { AthleteRow } from '../league/rows';
import { byBib, byName } from './athleteOrder';

export type SortOrder = 'bib' | 'name' | 'average';

/** Averages run from the highest down, and athletes without one come last. */
export function sortAthletes(
  athletes: readonly AthleteRow[],
  order: SortOrder,
  averageOf: (athlete: AthleteRow) => number | undefined,
): AthleteRow[] {
  if (order !== 'average') return [...athletes].sort(order === 'name' ? byName : byBib);
  return athletes
    .map((athlete) => ({ athlete, average: averageOf(athlete) ?? -1 }))
    .sort((a, b) => b.average - a.average || byBib(a.athlete, b.athlete))
    .map(({ athlete }) => athlete);
}

/** A list as it stood when the coach left it to score. */
export interface FrozenOrder {
  ids: readonly string[];
  /** Whom a filter hid, so that they are not taken for newcomers. */
  leftOut: readonly string[];
}

export function freezeOrder(
  listed: readonly AthleteRow[],
  drawnFrom: readonly AthleteRow[],
): FrozenOrder {
  const ids = new Set(listed.map(({ id }) => id));
  return { ids: [...ids], leftOut: drawnFrom.map(({ id }) => id).filter((id) => !ids.has(id)) };
}

/** The athletes that Previous and Next walk through. */
export interface Lineup {
  athletes: readonly AthleteRow[];
  places: ReadonlyMap<string, number>;
}

/** A frozen order with today's athletes: the deleted drop out, and newcomers join the end. */
export function lineupOf({ ids, leftOut }: FrozenOrder, today: readonly AthleteRow[]): Lineup {
  const rows = new Map(today.map((athlete) => [athlete.id, athlete]));
  const known = new Set([...ids, ...leftOut]);
  const newcomers = today
    .filter(({ id }) => !known.has(id))
    .sort((a, b) => a.stamps.created[0] - b.stamps.created[0] || byBib(a, b));
  const athletes = ids.flatMap((id) => rows.get(id) ?? []).concat(newcomers);
  return { athletes, places: new Map(athletes.map(({ id }, place) => [id, place])) };
}

/** The first athlete after a place who passes the test, going round to the start if need be. */
export function findAfter(
  { athletes }: Lineup,
  place: number,
  test: (athlete: AthleteRow) => boolean,
): AthleteRow | undefined {
  for (let step = 1; step <= athletes.length; step++) {
    const athlete = athletes[(place + step) % athletes.length]!;
    if (test(athlete)) return athlete;
  }
  return undefined;
}
