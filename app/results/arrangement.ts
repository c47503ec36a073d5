import type { Setup } from '@/core/reading/setup';
import { eventColumn, figureColumns, skillColumn, type ResultColumn } from '@/core/results/columns';
import { bestFirst } from '@/core/results/ranks';
import type { AthleteResult, GroupResults, Results } from '@/core/results/results';
import type { Table } from './ResultLine';

/** How the reader has sorted and filtered the results. */
export interface Arrangement {
  /** A column's id. Without one, they go by rank. */
  sortId?: string;
  /** By a choice's skill id, the value to show. */
  chosen: Readonly<Record<string, number | undefined>>;
}

export const BY_RANK: Arrangement = { chosen: {} };

/** A tablet has a column for each event, measure and choice. A phone has room for two in all. */
export function tableOf(results: Results, { sortId }: Arrangement, isWide: boolean): Table {
  const { setup, groups } = results;
  const figures = figureColumns(results);
  const ranking = figures.pop()!;
  const details = setup.events.flatMap((event) => [
    ...[eventColumn(setup, event) ?? []].flat(),
    ...event.skills.filter(({ skillKind }) => skillKind !== 'rating').map(skillColumn),
  ]);
  const isSort = ({ id }: ResultColumn): boolean => id === sortId;
  const sort = [...figures, ...details, ...setup.skills.map(skillColumn)].find(isSort);
  const hasValues = ({ value }: ResultColumn): boolean =>
    groups.some(({ athletes }) => athletes.some((result) => value(result) !== undefined));

  // On a phone the plain average stands beside a figure that was worked out from it.
  const isPlain = ranking.id === 'average' || ranking.id === 'total';
  const others = isWide
    ? [...figures, ...details].filter(hasValues)
    : figures.slice(0, isPlain || sort ? 0 : 1);
  const columns = [ranking, ...(sort && !others.includes(sort) ? [sort] : []), ...others];
  return { results, columns, sort, isWide };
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
  { sort }: Table,
  isShown: (result: AthleteResult) => boolean,
): (GroupResults | AthleteResult)[] {
  return groups.flatMap((group) => {
    const ranked = group.athletes.filter(isShown);
    const sorted = sort ? bestFirst(ranked, sort.value, sort.lowIsBest) : ranked;
    return sorted.length > 0 ? [group, ...sorted] : [];
  });
}
