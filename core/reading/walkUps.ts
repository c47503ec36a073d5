import type { AthleteRow, CheckIn } from '../league/rows';
import { isLater } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { plainBib } from '../text/bib';
import { fold } from '../text/fold';
import { groupedBy } from '../utils/lists';
import { checkInsOf, latestWith } from './checkIns';
import { isNamed } from './names';

/** Those who wore a bib until it was given to someone else, and what the desks said of them. */
interface Wearers {
  records: AthleteRow[];
  checkIns: CheckIn[];
}

/** Whether they had neither been deleted nor given another bib when a newcomer was added. */
function stillWear({ records, checkIns }: Wearers, { stamps, walkUp }: AthleteRow): boolean {
  if (records.some((one) => one.deleted && isLater(stamps.created, one.stamps.deleted!)))
    return false;
  const byThen = checkIns.filter(({ stamp }) => !isLater(stamp, stamps.created));
  const bib = latestWith('bib', byThen)?.bib;
  return !bib || plainBib(bib) === plainBib(walkUp!.bib);
}

const nameKey = ({ firstName, lastName }: AthleteRow): string =>
  `${fold(firstName)}\n${fold(lastName)}`;

/** A name that is missing agrees with any, and the owner's "same child" settles it for two. */
function namesDisagree(records: readonly AthleteRow[]): boolean {
  const saidToBe = new Set(records.filter(hasAnyName).map(({ id, mergedInto = id }) => mergedInto));
  const differ = (part: 'firstName' | 'lastName'): boolean =>
    new Set(records.map((record) => fold(record[part])).filter(Boolean)).size > 1;
  return saidToBe.size > 1 && (differ('firstName') || differ('lastName'));
}

const hasAnyName = ({ firstName, lastName }: AthleteRow): boolean => !!(firstName || lastName);

function byChild(records: readonly AthleteRow[]): AthleteRow[][] {
  const hasDifferent = (some: readonly AthleteRow[]): boolean =>
    some.some(({ differentFrom }) => some.some(({ id }) => differentFrom?.includes(id)));
  if (!namesDisagree(records) && !hasDifferent(records)) return [[...records]];
  // With more than one child in the bib, whoever has no name could be any of them.
  const byName = groupedBy(records, (record) => (isNamed(record) ? nameKey(record) : record.id));
  return [...byName.values()].flatMap((same) =>
    hasDifferent(same) ? same.map((record) => [record]) : [same],
  );
}

/** Sorts walk-ups with one bib and age group in one tryout, given oldest first, by their turn in it. */
export function turnsOf(state: LeagueState, walkUps: readonly AthleteRow[]): AthleteRow[][] {
  const turns: Wearers[] = [];
  for (const record of walkUps) {
    let wearers = turns.find((earlier) => stillWear(earlier, record));
    if (!wearers) turns.push((wearers = { records: [], checkIns: [] }));
    // Once a walk-up is matched, the desks know them by that other record.
    const matched = state.get('athlete', record.mergedInto ?? record.id) ?? record;
    wearers.records.push(record);
    // A new bib counts even if it is set aside, or two children would become one.
    wearers.checkIns.push(...checkInsOf(state, record.walkUp!.tryoutId, [record, matched]));
  }
  return turns.map(({ records }) => records);
}

/** Sorts those same walk-ups into children. The record that stands for each child comes first. */
export function walkUpsByChild(state: LeagueState, walkUps: readonly AthleteRow[]): AthleteRow[][] {
  return turnsOf(state, walkUps)
    .flatMap(byChild)
    .map((same) => {
      const ids = new Set(same.map(({ id }) => id));
      const isMerged = ({ mergedInto = '' }: AthleteRow): number => Number(ids.has(mergedInto));
      return same.sort((a, b) => isMerged(a) - isMerged(b));
    });
}
