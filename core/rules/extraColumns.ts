// Two offline devices can each put a new column in the same place. So a change says which headings
// its device saw, and each value follows its heading.
import { EXTRA_FIELDS, type Extra } from '../fields/athlete';
import { namesOf } from '../fields/field';
import type { LeagueState } from '../league/state';

/** A heading for each extra field of an athlete, or `null` where it is free. */
export type ExtraColumns = readonly (string | null)[];

type Cells = Partial<Record<Extra['cell'], unknown>>;

export const EXTRA_CELLS = namesOf(EXTRA_FIELDS);

export function extrasOf(columns: ExtraColumns = []): Extra[] {
  return columns.flatMap((heading, at) => (heading ? { cell: EXTRA_CELLS[at]!, heading } : []));
}

export const columnsOf = (state: LeagueState): (string | null)[] => [
  ...(state.get('league', state.leagueId)?.extraColumns ?? []),
];

export const hasExtras = (values?: Cells | null): boolean =>
  EXTRA_CELLS.some((cell) => values?.[cell] !== undefined);

/** A column stays in its place, since the athletes' values do. Headings with no room are left out. */
export function withHeadings(
  columns: ExtraColumns = [],
  headings: ExtraColumns,
): (string | null)[] {
  const waiting = headings.filter((heading) => heading && !columns.includes(heading));
  return EXTRA_CELLS.map((_, at) => columns[at] ?? waiting.shift() ?? null);
}

/** Adds and drops what a device did, and leaves the columns that it had not seen. */
export function changedColumns(
  state: LeagueState,
  seen: ExtraColumns,
  wanted: ExtraColumns,
): (string | null)[] {
  const kept = columnsOf(state).map((one) =>
    seen.includes(one) && !wanted.includes(one) ? null : one,
  );
  const added = wanted.map((one) => (seen.includes(one) || kept.includes(one) ? null : one));
  const inPlace = EXTRA_CELLS.map((_, at) => kept[at] ?? added[at] ?? null);
  return withHeadings(inPlace, added);
}

/** Moves values to where their headings are now. Those of a column that is gone are left out. */
export function underHeadings<Values extends Cells>(
  state: LeagueState,
  seen: ExtraColumns,
  values: Values,
): Values {
  if (seen.length === 0) return values;
  const [moved, extras, columns] = [{ ...values }, extrasOf(seen), columnsOf(state)];
  for (const { cell } of extras) delete moved[cell];
  for (const { cell, heading } of extras) {
    const now = EXTRA_CELLS[columns.indexOf(heading)];
    if (now && values[cell] !== undefined) moved[now] = values[cell];
  }
  return moved;
}
