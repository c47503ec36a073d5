import type { TryoutRow } from './rows';

// A league is fetched, stored and loaded in parts. One holds the roster, the members and every
// set-up. Each tryout has two: my evaluations with its check-ins and list, and the other coaches'.

export const LEAGUE_PART = 'league';

/** A device fetches the ratings of a tryout that closed longer ago only when it is opened. */
const RECENT_MS = 30 * 24 * 60 * 60 * 1000;

export type Whose = 'mine' | 'others';

export function partName(tryoutId: string, whose: Whose): string {
  return `${tryoutId}.${whose}`;
}

export function splitPartName(part: string): [tryoutId: string, whose: Whose | undefined] {
  return part.split('.') as [string, Whose];
}

export const TRYOUT_PART_KINDS = ['evaluation', 'checkIn', 'list'] as const;

export function isInTryoutPart({ kind }: { kind: string }): boolean {
  return (TRYOUT_PART_KINDS as readonly string[]).includes(kind);
}

/** How the ids end of the rows in a coach's own part of a tryout. */
export function myEndings(userId: string): string[] {
  return [userId, 'checkIn', 'list'];
}

export function isMine(rowId: string, userId: string): boolean {
  return myEndings(userId).some((ending) => rowId.endsWith(ending));
}

/** The part of an evaluation, a check-in or a list. */
export function tryoutPartOf(rowId: string, userId: string): string {
  return partName(rowId.slice(0, rowId.indexOf('/')), isMine(rowId, userId) ? 'mine' : 'others');
}

export function isRecent({ closedAt = Infinity }: TryoutRow, now: number): boolean {
  return closedAt + RECENT_MS >= now;
}
