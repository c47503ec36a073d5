import type { Scale } from './tap';

export interface Stamp {
  at: number;
  /** Above 0 for a stamp that was pulled back from the future: its place among those. */
  pulledBack: number;
  tapId: string;
}

/** A league, athlete, tryout, event or skill. */
export interface Thing {
  id: string;
  kind: string;
  parentId?: string;
  isDeleted: boolean;
  fields: Record<string, any>;
  created: Stamp;
  stamps: Record<string, Stamp>;
  closedAt?: number;
  /** Each scale that a tryout has had, with the tap that set it. */
  scales: (Scale & { tapId: string; converts: boolean })[];
}

/** One coach's rating of a skill, always on today's scale, or their note. `null` once cleared. */
export interface Cell {
  tryoutId: string;
  athleteId: string;
  coachId: string;
  skillId?: string;
  value: number | string | null;
  stamp: Stamp;
  request: number;
  deviceId: string;
}

/** A league as it would be kept on paper: plain data, which a backup can copy. */
export interface Book {
  leagueId: string;
  ownerId: string;
  members: Set<string>;
  things: Map<string, Thing>;
  cells: Map<string, Cell>;
  /** By tap id, the time under which each accepted change was filed. */
  accepted: Map<string, number>;
  /** By tap id, the stamp that a future-stamped change was given when it first arrived. */
  pulledBack: Map<string, Stamp>;
}

export function emptyBook(leagueId: string, ownerId: string): Book {
  const members = new Set([ownerId]);
  return {
    leagueId,
    ownerId,
    members,
    things: new Map(),
    cells: new Map(),
    accepted: new Map(),
    pulledBack: new Map(),
  };
}

/** What still exists of a kind, anywhere under `ancestorId`. */
export function living(book: Book, kind: string, ancestorId = book.leagueId) {
  return [...book.things.values()].filter(
    (thing) => thing.kind === kind && !thing.isDeleted && isWithin(book, thing.id, ancestorId),
  );
}

function isWithin(book: Book, id: string | undefined, ancestorId: string): boolean {
  if (id === undefined) return false;
  return id === ancestorId || isWithin(book, book.things.get(id)?.parentId, ancestorId);
}

/** The cells that would go if this thing did. */
function cellsUnder(book: Book, id: string) {
  return [...book.cells].filter(([, { athleteId, skillId, tryoutId }]) =>
    [athleteId, skillId ?? tryoutId].some((own) => isWithin(book, own, id)),
  );
}

export function ratingsUnder(book: Book, id: string) {
  return cellsUnder(book, id)
    .map(([, cell]) => cell)
    .filter((cell): cell is Cell & { value: number } => typeof cell.value === 'number');
}

export function erase(book: Book, id: string) {
  for (const [key] of cellsUnder(book, id)) book.cells.delete(key);
  for (const thing of book.things.values()) {
    if (isWithin(book, thing.id, id)) thing.isDeleted = true;
  }
}

export function hasAccess(book: Book, userId: string) {
  return book.members.has(userId) && !book.things.get(book.leagueId)?.isDeleted;
}
