import type { NewChange } from '../changes/change';
import { EXTRA_FIELDS, type Extra } from '../fields/athlete';
import { namesOf } from '../fields/field';
import { LIMITS } from '../fields/limits';
import type { LeagueState } from '../league/state';
import { fold } from '../text/fold';
import { editing } from './merging';
import type { RosterTable } from './table';

/** A heading for each extra field of an athlete, or `null` where it is free. */
export type ExtraColumns = readonly (string | null)[];

const EXTRA_CELLS = namesOf(EXTRA_FIELDS);

export function extrasOf(columns: ExtraColumns = []): Extra[] {
  return columns.flatMap((heading, at) => (heading ? { cell: EXTRA_CELLS[at]!, heading } : []));
}

export function leagueExtras(state: LeagueState): Extra[] {
  return extrasOf(state.get('league', state.leagueId)?.extraColumns);
}

export const shortHeading = (heading: string): string => heading.slice(0, LIMITS.name).trim();

/** Each is found by its heading. `column` is `null` if the file lacks it. */
export function extrasIn(
  { headers }: RosterTable,
  columns: ExtraColumns,
): (Extra & { column: number | null })[] {
  return extrasOf(columns).map((extra) => {
    const column = headers.findIndex((one) => fold(shortHeading(one)) === fold(extra.heading));
    return { ...extra, column: column < 0 ? null : column };
  });
}

/** A column stays in its place, since the athletes' values do. Headings with no room are left out. */
export function withHeadings(
  columns: ExtraColumns = [],
  headings: readonly string[],
): (string | null)[] {
  const waiting = headings.filter((heading) => !columns.includes(heading));
  return EXTRA_CELLS.map((_, at) => columns[at] ?? waiting.shift() ?? null);
}

/** Stops keeping columns, and empties them for every record, the deleted and merged ones too. */
export function droppingExtras(state: LeagueState, ...extras: Extra[]): NewChange[] {
  const { id, extraColumns: kept = [] } = state.get('league', state.leagueId)!;
  const cells = extras.map(({ cell }) => cell);
  const extraColumns = kept.map((one, at) => (cells.includes(EXTRA_CELLS[at]!) ? null : one));
  const emptied = Object.fromEntries(cells.map((cell) => [cell, null]));
  const emptying = state
    .all('athlete')
    .filter((one) => cells.some((cell) => one[cell] ?? one.imported?.[cell]))
    .map((one) => {
      const imported = one.imported && { ...one.imported };
      for (const cell of cells) delete imported?.[cell];
      return editing({ id: one.id, ...emptied, imported });
    });
  return [...emptying, { entity: 'league', op: 'upsert', payload: { id, extraColumns } }];
}
