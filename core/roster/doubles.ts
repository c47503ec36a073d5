import { bibKey } from '../text/bib';
import type { AthleteRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { athletesIn, knownChildren } from '../reading/athletes';
import { areDifferent } from '../reading/children';
import type { Pair } from './merging';
import { isNamed } from '../reading/names';
import { joinName, nameKey } from './fullName';
import { bibClashes, type Clash } from '../checkIn/clashes';
import { groupedBy } from '../utils/lists';

/** Two athletes who may be one child. */
export interface Double extends Pair {
  /** `everything` is the name, birth year, bib and age group. A walk-up's `bib` may be one of `several`. */
  alike: 'everything' | 'name' | 'bib' | 'several';
}

/** The same on every device, so that two devices never merge a pair in opposite directions. */
function keptFirst(a: AthleteRow, b: AthleteRow): number {
  return Number(!!a.walkUp) - Number(!!b.walkUp) || (a.id < b.id ? -1 : 1);
}

function doublesAmong(namesakes: AthleteRow[]): Double[] {
  const copies = [
    ...groupedBy(
      namesakes.sort(keptFirst),
      (one) => `${one.birthYear} ${bibKey(one.walkUp ?? one)}`,
    ).values(),
  ];
  const doubles = copies.flatMap(([kept, ...extras]) =>
    extras.map((extra): Double => ({ extra, kept: kept!, alike: 'everything' })),
  );
  const firstByYear = new Map<number | undefined, AthleteRow>();
  for (const extra of copies.map((same) => same[0]!)) {
    const { birthYear } = extra;
    const kept = birthYear
      ? (firstByYear.get(birthYear) ?? firstByYear.get(undefined))
      : namesakes[0];
    if (kept && kept !== extra) doubles.push({ extra, kept, alike: 'name' });
    else firstByYear.set(birthYear, extra);
  }
  return doubles;
}

/**
 * Namesakes whose birth years do not differ, and unnamed walk-ups whose bib someone else has in that
 * tryout: an offline coach does not know the bibs that were handed out at check-in.
 */
export function likelyDoubles(
  athletes: readonly AthleteRow[],
  listOf: (tryoutId: string) => readonly AthleteRow[] = () => [],
): Double[] {
  const doubles = [
    ...groupedBy(athletes.filter(isNamed), (athlete) => nameKey(joinName(athlete))).values(),
  ]
    .filter((namesakes) => namesakes.length > 1)
    .flatMap(doublesAmong);

  const unnamed = athletes.filter((athlete) => athlete.walkUp && !isNamed(athlete));
  for (const tryoutId of new Set(unnamed.map(({ walkUp }) => walkUp!.tryoutId))) {
    doubles.push(...bibClashes(listOf(tryoutId)).flatMap(walkUpsIn));
  }
  return doubles;
}

/** The league's likely doubles, but for those whom the owner has told apart. */
export function doublesIn(state: LeagueState): Double[] {
  const listOf = (tryoutId: string): AthleteRow[] => {
    const tryout = state.get('tryout', tryoutId);
    return tryout && !tryout.deleted ? athletesIn(state, tryout) : [];
  };
  return likelyDoubles(knownChildren(state), listOf).filter(
    ({ extra, kept }) => !areDifferent(state, extra.id, kept.id),
  );
}

/** An unnamed walk-up is likely to be one of the named athletes in their bib. */
export function walkUpsIn(clash: Clash): Double[] {
  const alike = clash.length === 2 ? 'bib' : 'several';
  return clash
    .filter((athlete) => !isNamed(athlete))
    .flatMap((extra) => clash.filter(isNamed).map((kept) => ({ extra, kept, alike })));
}
