import type { RefusedChange } from './queue/queuedChange';

/** Things that the coach is told once. */
export type Notice =
  | { type: 'refused'; entries: readonly RefusedChange[] }
  | { type: 'leagueGone'; name: string; wasRemoved: boolean }
  | { type: 'sessionEnded' };
