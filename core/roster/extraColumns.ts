import type { NewChange } from '../changes/change';
import type { Extra } from '../fields/athlete';
import { LIMITS } from '../fields/limits';
import type { LeagueState } from '../league/state';
import { columnsOf, EXTRA_CELLS, extrasOf, type ExtraColumns } from '../rules/extraColumns';
import { fold } from '../text/fold';
import { editing } from './merging';
import type { RosterTable } from './table';

export function leagueExtras(state: LeagueState): Extra[] {
  return extrasOf(columnsOf(state));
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

/** Stops keeping columns, and empties them for every record, the deleted and merged ones too. */
export function droppingExtras(state: LeagueState, ...extras: Extra[]): NewChange[] {
  const cells = extras.map(({ cell }) => cell);
  const extraColumns = columnsOf(state).map((one, at) =>
    cells.includes(EXTRA_CELLS[at]!) ? null : one,
  );
  const emptied = Object.fromEntries(cells.map((cell) => [cell, null]));
  const emptying = state
    .all('athlete')
    .filter((one) => cells.some((cell) => one[cell] ?? one.imported?.[cell]))
    .map((one) => {
      const imported = one.imported && { ...one.imported };
      for (const cell of cells) delete imported?.[cell];
      return editing({ id: one.id, ...emptied, imported });
    });
  return [
    ...emptying,
    { entity: 'league', op: 'upsert', payload: { id: state.leagueId, extraColumns } },
  ];
}
