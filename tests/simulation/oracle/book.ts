import type { Ladder, SetScale } from './scales';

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
  tryoutId?: string;
  isDeleted: boolean;
  isErased?: boolean;
  mergedInto?: string;
  fields: Record<string, any>;
  created: Stamp;
  stamps: Record<string, Stamp>;
  closedAt?: number;
  /** A closed tryout's athletes, each with the bib that they had at the closing. */
  closedWith?: Map<string, string | undefined>;
  /** The bib that an athlete came with. It stands for the tryouts that had closed by then. */
  firstBib?: string;
  ladder?: Ladder;
  /** If a skill has gone back to the tryout's scale since that last changed: its copy of it. */
  cameBackOn?: SetScale;
}

/** One coach's rating of a skill, as it was entered, or their note. `null` once cleared. */
export interface Cell {
  tryoutId: string;
  athleteId: string;
  coachId: string;
  skillId?: string;
  entered: number | number[] | string | null;
  scaleId?: string;
  stamp: Stamp;
}

/** A league as it would be kept on paper: plain data, which a backup can copy. */
export interface Book {
  leagueId: string;
  ownerId: string;
  members: Set<string>;
  firstJoinedAt: Map<string, number>;
  things: Map<string, Thing>;
  /** By tryout and athlete. */
  checkIns: Map<string, Pick<Thing, 'fields' | 'stamps'>>;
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
    firstJoinedAt: new Map(),
    things: new Map(),
    checkIns: new Map(),
    cells: new Map(),
    accepted: new Map(),
    pulledBack: new Map(),
  };
}

/** The athletes or tryouts that the screens list. */
export function living(book: Book, kind: string) {
  return [...book.things.values()].filter(
    (thing) => thing.kind === kind && !thing.isDeleted && !thing.mergedInto,
  );
}

/** The child that an athlete's ratings count for, if any. */
export function survivor(book: Book, id: string): Thing | undefined {
  const thing = book.things.get(id)!;
  if (thing.isDeleted) return undefined;
  return thing.mergedInto ? survivor(book, thing.mergedInto) : thing;
}

export function isWithin(book: Book, id: string | undefined, ancestorId: string): boolean {
  if (id === undefined) return false;
  const thing = book.things.get(id);
  return id === ancestorId || isWithin(book, thing?.mergedInto ?? thing?.parentId, ancestorId);
}

export function erase(book: Book, id: string) {
  for (const [key, { athleteId, skillId, tryoutId }] of book.cells) {
    if ([athleteId, skillId ?? tryoutId].some((own) => isWithin(book, own, id)))
      book.cells.delete(key);
  }
  for (const thing of book.things.values()) {
    if (isWithin(book, thing.id, id)) thing.isDeleted = thing.isErased = true;
  }
}

export function hasAccess(book: Book, userId: string) {
  return book.members.has(userId) && !book.things.get(book.leagueId)?.isDeleted;
}

/** The bib and attendance last given in a tryout, up to some time, to any of one child's rows. */
export function lastSaid(book: Book, tryoutId: string, rows: Thing[], until = Infinity) {
  const said: Record<string, [at: number, value: string][]> = { bib: [], attendance: [] };
  for (const { id, fields, created, stamps } of rows) {
    if (fields.walkedUpTo === tryoutId) {
      said.bib!.push([created.at, fields.wore]);
      said.attendance!.push([(stamps.mergedInto ?? created).at, 'here']);
    }
    const checkIn = book.checkIns.get(tryoutId + id);
    for (const [field, { at }] of Object.entries(checkIn?.stamps ?? {}))
      said[field]!.push([at, checkIn!.fields[field]]);
  }
  return Object.values(said).map(
    (all) =>
      all
        .sort((a, b) => a[0] - b[0] || (a[1] < b[1] ? -1 : 1))
        .findLast(([at]) => at <= until)?.[1],
  );
}
