import { fold } from '../text/fold';
import type { ListedAthlete } from '../reading/athletes';
import { compareBibs } from './athleteOrder';

export interface AgeGroup {
  /** The same for "U10" and "u10". */
  key: string;
  name: string;
  athletes: readonly ListedAthlete[];
}

/** The roster's age groups, youngest first: U8 before U10. */
export function ageGroupsOf(athletes: readonly ListedAthlete[]): AgeGroup[] {
  const groups = new Map<string, AgeGroup & { athletes: ListedAthlete[] }>();
  const keys = new Map<string, string>();
  for (const athlete of athletes) {
    const name = athlete.ageGroup;
    if (!name) continue;
    const key = keys.get(name) ?? fold(name);
    keys.set(name, key);
    if (!groups.has(key)) groups.set(key, { key, name, athletes: [] });
    groups.get(key)!.athletes.push(athlete);
  }
  return [...groups.values()].sort((a, b) => compareBibs(a.name, b.name));
}
