import { idsWithin, kinOf, turnsIn } from './children';
import { factsOf } from './said';
import type { Ladder, SetScale } from './scales';
import type { Tap } from './tap';

export interface Stamp {
  at: number;
  /** Above 0 for a stamp that was pulled back from the future: its place among those. */
  pulledBack: number;
  tapId: string;
}

/** A tap that the server has accepted. */
export interface Said extends Tap {
  stamp: Stamp;
}

/** What it takes to judge changes to a league, athlete, tryout, event or skill. */
export interface Thing {
  id: string;
  kind: string;
  parentId?: string;
  tryoutId?: string;
  isDeleted: boolean;
  isErased?: boolean;
  status?: string;
  addedBy?: string;
  /** A walk-up's turn in their bib, as it stood when their tryout was erased. */
  turn?: number;
  created: Stamp;
  stamps: Record<string, Stamp>;
  closedAt?: number;
  /** Who had joined when it closed. Without this, anyone may have. */
  membersThen?: string[];
  /** The closing times that came back after a restore. */
  firstClosings?: number[];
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
  /** Everyone who is or was a member. */
  coaches: Map<string, { name: string; firstJoinedAt: number }>;
  things: Map<string, Thing>;
  /** By subject, the latest stamps of check-ins, leave-outs and "different children". */
  subjects: Map<string, Pick<Thing, 'stamps'>>;
  cells: Map<string, Cell>;
  /** By tap id. */
  accepted: Map<string, Said>;
  /** By tap id, the stamp that a future-stamped change was given when it first arrived. */
  pulledBack: Map<string, Stamp>;
}

export function emptyBook(leagueId: string, ownerId: string, name: string): Book {
  const members = new Set([ownerId]);
  return {
    leagueId,
    ownerId,
    members,
    coaches: new Map([[ownerId, { name, firstJoinedAt: 0 }]]),
    things: new Map(),
    subjects: new Map(),
    cells: new Map(),
    accepted: new Map(),
    pulledBack: new Map(),
  };
}

export function erase(book: Book, id: string, withKin = true) {
  if (book.things.get(id)?.kind === 'tryout' && !book.things.get(id)!.isErased)
    for (const [walkUpId, turn] of turnsIn(factsOf(book), id))
      book.things.get(walkUpId)!.turn = turn;
  const kin = withKin && kinOf(factsOf(book)).get(id);
  const ids = kin ? idsWithin(kin) : [id];
  const goes = (one?: string): boolean =>
    !!one && (ids.includes(one) || goes(book.things.get(one)?.parentId));
  for (const [key, { athleteId, skillId, tryoutId }] of book.cells) {
    if (goes(athleteId) || goes(skillId ?? tryoutId)) book.cells.delete(key);
  }
  for (const thing of book.things.values()) {
    if (goes(thing.id)) thing.isDeleted = thing.isErased = true;
  }
}

export function holdsSkills({ things }: Book, id: string) {
  return [...things.values()].some(
    ({ kind, parentId, isErased }) => kind === 'skill' && parentId === id && !isErased,
  );
}

export function hasAccess(book: Book, userId: string) {
  return book.members.has(userId) && book.things.get(book.leagueId)?.isDeleted === false;
}
