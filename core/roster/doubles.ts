import { bibKey } from '../text/bib';
import type { NewChange } from '../changes/change';
import type { AthleteRow } from '../league/rows';
import { isNamed } from '../reading/names';
import { joinName, nameKey } from './fullName';
import { bibClashes, type Clash } from '../checkIn/clashes';
import { groupedBy } from '../utils/lists';

/** Two athletes who may be one child. */
export interface Double {
  extra: AthleteRow;
  kept: AthleteRow;
  /** `everything` is the name, birth year, bib and age group. `bib` is a walk-up's. */
  alike: 'everything' | 'name' | 'bib';
}

/** Says that one athlete is another or, with `null`, takes that back. */
export function merging(id: string, mergedInto: string | null): NewChange {
  return { entity: 'athlete', op: 'upsert', payload: { id, mergedInto } };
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
    for (const clash of bibClashes(listOf(tryoutId))) {
      const double = walkUpIn(clash);
      if (double) doubles.push(double);
    }
  }
  return doubles;
}

/** A clash between an unnamed walk-up and one named athlete is likely to be one child. */
export function walkUpIn(clash: Clash): Double | undefined {
  const [extra, kept] = [clash.find((athlete) => !isNamed(athlete)), clash.find(isNamed)];
  return extra && kept && clash.length === 2 ? { extra, kept, alike: 'bib' } : undefined;
}
