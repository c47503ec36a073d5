import { bibKey } from '../text/bib';
import { groupedBy } from '../utils/lists';
import { remembered } from '../utils/remembered';
import type { ListedAthlete } from '../reading/athletes';
import { fullName } from '../reading/names';

/** Two or more athletes of one age group who have the same bib. */
export type Clash = readonly ListedAthlete[];

const NAMES_SHOWN = 3;

// A row is replaced when it is edited, so its key never goes stale.
export const wornKey = remembered<ListedAthlete, string>(bibKey);

/** Someone who is absent cannot be mistaken for anyone. */
export const wearsBib = ({ bib, attendance }: ListedAthlete): boolean =>
  !!bib && attendance !== 'absent';

export function bibClashes(athletes: readonly ListedAthlete[]): Clash[] {
  const wearers = groupedBy(athletes.filter(wearsBib), wornKey);
  return [...wearers.values()].filter((same) => same.length > 1);
}

/** "Mina Okoro and Tess Lindqvist share bib 7 in U10." */
export function clashWords(clash: Clash, isNameless = false): string {
  const { bib, ageGroup } = clash[0]!;
  const names = clash.slice(0, NAMES_SHOWN).map(fullName).sort();
  const last = clash.length > NAMES_SHOWN ? `${clash.length - NAMES_SHOWN} more` : names.pop();
  const who = isNameless ? `${clash.length} athletes` : `${names.join(', ')} and ${last}`;
  return `${who} share bib ${bib}${ageGroup ? ` in ${ageGroup}` : ''}.`;
}
