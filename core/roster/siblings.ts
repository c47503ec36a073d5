import { valueIn } from './cells';
import { joinName, splitFullName } from './fullName';
import { meaningOf, type RosterField } from './headings';
import type { RosterRow, RosterTable } from './table';

/** The name columns of one more child on the row, by field. */
type Sibling = Partial<Record<RosterField, number>>;

const ORDINAL = /\d(st|nd|rd|th)|second|third|fourth|fifth/i;
const WHICH_CHILD = new RegExp(`${ORDINAL.source}|#? ?\\d+|siblings?|brother|sister`, 'gi');

/** The "2" of "Player 2 first name". */
export const whichChild = (heading: string): string =>
  heading.match(WHICH_CHILD)?.join('').toLowerCase() ?? '';

/** Groups headings such as "athlete_2_first_name" and "Second child" by the child that they name. */
function unmappedSiblings({ headers }: RosterTable, mapped: (number | null)[]): Sibling[] {
  const siblings = new Map<string, Sibling>();
  headers.forEach((heading, column) => {
    const which = whichChild(heading);
    const meaning = which && meaningOf(heading.replace(WHICH_CHILD, ' '));
    if (!meaning || !meaning.field.endsWith('Name')) return;
    // A plain "Second name" is a surname.
    if (ORDINAL.test(which) && !meaning.isPlayers) return;
    siblings.set(which, { ...siblings.get(which), [meaning.field]: column });
  });
  return [...siblings.values()].filter((sibling) =>
    Object.values(sibling).every((column) => !mapped.includes(column)),
  );
}

function nameOf({ cells }: RosterRow, sibling: Sibling): string {
  const cell = (field: RosterField): string => valueIn(cells[sibling[field] ?? -1] ?? '');
  const parts = { firstName: cell('firstName'), lastName: cell('lastName') };
  return joinName(parts) || joinName(splitFullName(cell('fullName')));
}

/** A row gives one athlete, but some registration forms put a whole family on it. */
export function siblingsIn(
  table: RosterTable,
  mapped: (number | null)[],
): { line: number; row: number; name: string; reason: string }[] {
  const siblings = unmappedSiblings(table, mapped);
  if (siblings.length === 0) return [];
  return table.rows.flatMap((row) =>
    siblings.flatMap((sibling) => {
      const name = nameOf(row, sibling);
      if (!name) return [];
      const heading = table.headers[Object.values(sibling)[0]!];
      const cure = 'Give them a row of their own, or import the file again with their columns.';
      const reason = `This row also names ${name}, under “${heading}”. ${cure}`;
      return { line: row.line, row: row.row, name, reason };
    }),
  );
}
