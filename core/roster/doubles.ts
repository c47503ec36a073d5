import { bibKey } from '../bib';
import type { NewChange } from '../changes/change';
import type { AthleteRow } from '../league/rows';
import { isNamed } from '../reading/names';
import { joinName, nameKey } from './fullName';
import { groupedBy } from '../grouped';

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

/** Namesakes whose birth years do not differ, and unnamed walk-ups who wore a roster athlete's bib. */
export function likelyDoubles(athletes: readonly AthleteRow[]): Double[] {
  const named = athletes.filter(isNamed);
  const doubles = [...groupedBy(named, (athlete) => nameKey(joinName(athlete))).values()]
    .filter((namesakes) => namesakes.length > 1)
    .flatMap(doublesAmong);

  let byBib: Map<string, AthleteRow[]> | undefined;
  for (const extra of athletes) {
    if (!extra.walkUp || isNamed(extra)) continue;
    byBib ??= groupedBy(named, bibKey);
    const [kept, another] = byBib.get(bibKey(extra.walkUp)) ?? [];
    if (kept && !another) doubles.push({ extra, kept, alike: 'bib' });
  }
  return doubles;
}
