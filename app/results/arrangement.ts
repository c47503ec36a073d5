import type { Setup } from '@/core/reading/setup';
import { eventColumn, scoreColumn, skillColumn, type ResultColumn } from '@/core/results/columns';
import {
  bestFirst,
  byRank,
  type AthleteResult,
  type Basis,
  type GroupResults,
  type Results,
} from '@/core/results/results';
import type { Table } from './ResultLine';

/** How the reader has sorted and filtered the results. */
export interface Arrangement {
  /** A column's id. Without one, they go by rank. */
  sortId?: string;
  /** By a choice's skill id, the value to show. */
  chosen: Readonly<Record<string, number | undefined>>;
}

export const BY_RANK: Arrangement = { chosen: {} };

/** A smaller lean rounds to 0.0, and a column for it would be clutter. */
const VISIBLE_LEAN = 0.05;

/** A tablet has a column for each event. A phone has room for one beside the average. */
export function tableOf(
  setup: Setup,
  results: Results,
  basis: Basis,
  { sortId }: Arrangement,
  isWide: boolean,
): Table {
  const hasLeans = [...results.coaches.values()].some(
    ({ lean = 0 }) => Math.abs(lean) >= VISIBLE_LEAN,
  );
  const bases: Basis[] = hasLeans || basis === 'evened' ? ['plain', 'evened'] : ['plain'];
  const scores = bases.map((each) => scoreColumn(setup, each));
  const events = setup.events.flatMap(
    (event) => eventColumn(setup, event) ?? event.skills.map(skillColumn),
  );
  const isSort = ({ id }: ResultColumn): boolean => id === sortId;
  const sort = [...scores, ...events, ...setup.skills.map(skillColumn)].find(isSort);

  let columns = isWide ? [...scores, ...events] : scores;
  if (sort && !columns.some(isSort)) {
    columns = isWide ? [...scores, sort, ...events] : [scoreColumn(setup, 'plain'), sort];
  }
  return { setup, basis, columns, sortId: sort?.id ?? basis, isWide };
}

/** The filters that still name a choice of the form. */
export function filtersOf(
  { skills }: Setup,
  { chosen }: Arrangement,
): { index: number; value: number; label: string }[] {
  return skills.flatMap(({ id, index, choices }) =>
    choices.filter(({ value }) => value === chosen[id]).map((choice) => ({ ...choice, index })),
  );
}

/** Each group that has anyone to show, followed by those athletes. */
export function linesOf(
  groups: readonly GroupResults[],
  { columns, sortId, basis }: Table,
  isShown: (result: AthleteResult) => boolean,
): (GroupResults | AthleteResult)[] {
  const sort = columns.find(({ id }) => id === sortId && id !== basis);
  return groups.flatMap((group) => {
    const ranked = byRank(group.athletes.filter(isShown), basis);
    const sorted = sort ? bestFirst(ranked, sort.value, sort.lowIsBest) : ranked;
    return sorted.length > 0 ? [group, ...sorted] : [];
  });
}
