import type { NewChange } from '../changes/change';
import { EXTRA_FIELDS } from '../fields/athlete';
import { namesOf } from '../fields/field';
import { LIMITS } from '../fields/limits';
import type { LeagueState } from '../league/state';
import { fold } from '../text/fold';
import type { RosterTable } from './table';

/** A heading for each extra field of an athlete, or `null` where it is free. */
export type ExtraColumns = readonly (string | null)[];

export interface Extra {
  cell: keyof typeof EXTRA_FIELDS;
  heading: string;
}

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

/** Stops keeping a column, and empties it for every record, the deleted and merged ones too. */
export function droppingExtra(state: LeagueState, { cell, heading }: Extra): NewChange[] {
  const { id, extraColumns: kept = [] } = state.get('league', state.leagueId)!;
  const extraColumns = kept.map((one) => (one === heading ? null : one));
  const emptying = state
    .all('athlete')
    .filter((one) => one[cell] ?? one.imported?.[cell])
    .map((one): NewChange => {
      const imported = one.imported && { ...one.imported };
      delete imported?.[cell];
      return { entity: 'athlete', op: 'upsert', payload: { id: one.id, [cell]: null, imported } };
    });
  return [...emptying, { entity: 'league', op: 'upsert', payload: { id, extraColumns } }];
}
