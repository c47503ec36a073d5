/** The cursor of a device that has pulled nothing. */
export const START = '';

/** A cursor is a commit's number and a random token, since a restore uses numbers again. */
export function makeCursor(commit: number, token: string): string {
  return `${commit}.${token}`;
}

export function commitOf(cursor: string): number {
  return Number.parseInt(cursor, 10) || 0;
}
