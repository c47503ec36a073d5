import { fold } from '../text/fold';
import type { LeagueRow } from '../league/rows';
import { LIMITS } from '../fields/limits';
import { ROSTER_FIELDS } from './headings';
import { suggestMapping, type Mapping } from './mapping';
import { readTable, type RosterRow, type RosterTable } from './table';

type ColumnChoices = NonNullable<LeagueRow['columnChoices']>;

export interface MappedTable {
  table: RosterTable;
  mapping: Mapping;
  isRemembered: boolean;
}

/** The same in any order or case. A hash, since a row that was taken for the header may be a child's. */
function hashOf({ cells }: RosterRow): number {
  let hash = 0;
  for (const character of cells.filter(Boolean).map(fold).sort().join('\n')) {
    hash = (Math.imul(hash, 31) + character.codePointAt(0)!) >>> 0;
  }
  return hash;
}

/** Choices are stored as places in this order, so that they follow a column that moves. */
function columnsByHeading({ headers }: RosterTable): number[] {
  const keys = headers.map(fold);
  return [...keys.keys()].sort((a, b) => Number(keys[a]! > keys[b]!) - Number(keys[a]! < keys[b]!));
}

/** Reads a file with the header and columns chosen for its headings before, or else those suggested. */
export function openRoster(
  bytes: Uint8Array,
  choices: ColumnChoices = [],
  headerRow?: number,
): MappedTable {
  const choiceFor = (row: RosterRow): ColumnChoices[number] | undefined => {
    const hash = choices.length > 0 && hashOf(row);
    return choices.find(({ headings }) => headings === hash);
  };
  const table = readTable(bytes, headerRow);
  const known = headerRow === undefined && table.opening.find(choiceFor);
  if (known) return openRoster(bytes, choices, known.row);

  const choice = choiceFor(table.header);
  const mapping = suggestMapping(table);
  const order = columnsByHeading(table);
  // A field that is newer than the choice keeps its suggestion.
  ROSTER_FIELDS.slice(0, choice?.columns.length ?? 0).forEach((field, at) => {
    mapping[field] = order[choice!.columns[at] ?? -1] ?? null;
  });
  return { table, mapping, isRemembered: !!choice };
}

export function withChoice(
  choices: ColumnChoices = [],
  { table, mapping }: MappedTable,
): { headings: number; columns: (number | null)[] }[] {
  const headings = hashOf(table.header);
  const order = columnsByHeading(table);
  const columns = ROSTER_FIELDS.map((field) => {
    const column = mapping[field];
    return column === null ? null : order.indexOf(column);
  });
  // A row that was chosen as the header by mistake must not be taken for it again.
  const replaced = new Set(table.opening.map(hashOf));
  const others = choices
    .filter((choice) => !replaced.has(choice.headings))
    .map((choice) => ({ ...choice, columns: [...choice.columns] }));
  return [{ headings, columns }, ...others].slice(0, LIMITS.columnChoices);
}
