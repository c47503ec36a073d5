import { CELL_FIELDS, KEPT_FIELDS } from '../fields/athlete';
import { namesOf } from '../fields/field';
import type { AthleteFields } from '../fields/schemas';
import type { AthleteRow } from '../league/rows';
import { fold } from '../text/fold';
import { hashOf } from '../utils/hash';
import { joinName, nameKey } from './fullName';

// A record remembers what its row said last time. That tells a cell that the file has changed from a
// detail that the owner has.

export type Cell = keyof typeof CELL_FIELDS;
export type Hashes = NonNullable<AthleteRow['imported']>;

const CELLS = namesOf(CELL_FIELDS);
/** A prime of 24 bits: enough to notice a change, and less to send to every device. */
const CELL_HASHES = 16_777_213;

export function cellHash(cell: Cell, value?: string | number | null): number {
  const text = String(value ?? '');
  return hashOf(cell === 'ageGroup' ? fold(text) : text) % CELL_HASHES;
}

/** Of the cells that are filled. `name` is the same however the name is split or spelt with accents. */
export function hashesOf(athlete: AthleteFields, playerId?: string): Hashes {
  const hashes: Partial<Record<keyof Hashes, number>> = {
    name: hashOf(nameKey(joinName(athlete))),
  };
  for (const cell of CELLS) if (athlete[cell]) hashes[cell] = cellHash(cell, athlete[cell]);
  if (playerId) hashes.playerId = hashOf(fold(playerId));
  return hashes;
}

/** The same for the same hashes, in whatever order they were stored. */
export function keyOfHashes(hashes: Hashes = {}): string {
  return `${hashes.playerId},${hashes.name},${CELLS.map((cell) => hashes[cell]).join()}`;
}

/** A cell that the file has changed, and that differs from the child's detail. */
export interface CellChange {
  cell: Cell;
  /** The owner has changed that detail too. */
  isDisputed: boolean;
}

/** An empty cell says nothing, so it erases nothing. */
export function changesOf(
  { athlete, hashes }: { athlete: AthleteFields; hashes: Hashes },
  { record, child }: Record<'record' | 'child', AthleteRow>,
): CellChange[] {
  return CELLS.flatMap((cell) => {
    const [said, now, shown] = [record.imported?.[cell], hashes[cell], cellHash(cell, child[cell])];
    if (now === undefined || now === said || now === shown) return [];
    if (said !== undefined) return { cell, isDisputed: shown !== said };

    // No file has said it before, so only the record's own history can tell whose the detail is.
    const isName = cell.endsWith('Name');
    const hasName = (one: AthleteRow): boolean => hashesOf(one).name === hashes.name;
    if (isName ? hasName(record) || hasName(child) : now === cellHash(cell, record[cell]))
      return [];
    const isEdited = !!child.stamps[cell] || child[cell] !== record[cell];
    // Free text may have been typed when the child was added by hand.
    const isFreeText = !isName && !(cell in KEPT_FIELDS);
    return {
      cell,
      isDisputed: (isFreeText && !!child[cell]) || (isEdited && !cell.startsWith('extra')),
    };
  });
}
