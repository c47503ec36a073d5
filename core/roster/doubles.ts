import { bibKey } from '../text/bib';
import type { AthleteRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { athletesIn, knownChildren } from '../reading/athletes';
import { areDifferent } from '../reading/children';
import type { Pair } from './merging';
import { isNamed } from '../reading/names';
import { joinName, nameKey } from './fullName';
import { nearMatcher, type Near } from './near';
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

/** An import asks before it adds a near name, so two that files gave stood side by side in one. */
function mayBeOne(extra: AthleteRow, { one: kept, likeness }: Near<AthleteRow>): boolean {
  if (likeness === 'name' || extra.walkUp) return true;
  const [a, b] = [extra.imported, kept.imported];
  if (a?.playerId && b?.playerId) return a.playerId === b.playerId;
  // Two who were both typed in were asked about then.
  return likeness === 'twins' ? !a !== !b : likeness === 'letter' || !a || !b;
}

/**
 * Athletes with near names, and unnamed walk-ups whose bib someone else has in that tryout: an offline
 * coach does not know the bibs that were handed out at check-in.
 */
export function likelyDoubles(
  athletes: readonly AthleteRow[],
  listOf: (tryoutId: string) => readonly AthleteRow[],
  areApart: (pair: Pair) => boolean = () => false,
): Double[] {
  const copies = [
    ...groupedBy(
      athletes.filter(isNamed).sort(keptFirst),
      (one) => `${nameKey(joinName(one))} ${one.birthYear} ${bibKey(one.walkUp ?? one)}`,
    ).values(),
  ];
  const doubles = copies.flatMap(([kept, ...extras]) =>
    extras.map((extra): Double => ({ extra, kept: kept!, alike: 'everything' })),
  );
  const distinct = copies.map(([first]) => first!);
  const near = nearMatcher(distinct, (one) => one);
  for (const extra of distinct) {
    const kept = near(extra).find(
      (match) =>
        keptFirst(match.one, extra) < 0 &&
        mayBeOne(extra, match) &&
        !areApart({ extra, kept: match.one }),
    )?.one;
    if (kept) doubles.push({ extra, kept, alike: 'name' });
  }

  const unnamed = athletes.filter((athlete) => athlete.walkUp && !isNamed(athlete));
  for (const tryoutId of new Set(unnamed.map(({ walkUp }) => walkUp!.tryoutId))) {
    doubles.push(...bibClashes(listOf(tryoutId)).flatMap(walkUpsIn));
  }
  return doubles.filter((double) => !areApart(double));
}

/** The league's likely doubles, but for those whom the owner has told apart. */
export function doublesIn(state: LeagueState): Double[] {
  const listOf = (tryoutId: string): AthleteRow[] => {
    const tryout = state.get('tryout', tryoutId);
    return tryout && !tryout.deleted ? athletesIn(state, tryout) : [];
  };
  return likelyDoubles(knownChildren(state), listOf, ({ extra, kept }) =>
    areDifferent(state, extra.id, kept.id),
  );
}

/** An unnamed walk-up is likely to be one of the named athletes in their bib. */
export function walkUpsIn(clash: Clash): Double[] {
  const alike = clash.length === 2 ? 'bib' : 'several';
  return clash
    .filter((athlete) => !isNamed(athlete))
    .flatMap((extra) => clash.filter(isNamed).map((kept) => ({ extra, kept, alike })));
}
