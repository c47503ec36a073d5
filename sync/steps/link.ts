import type { SignedInApi } from '../api/api';
import type { RefusedChange } from '../queue/queuedChange';
import type { Store } from '../store';

/** Things that the coach is told once. */
export type Notice =
  | { type: 'refused'; entries: readonly RefusedChange[] }
  | { type: 'leagueGone'; name: string; wasRemoved: boolean }
  | { type: 'sessionEnded' };

/** What the loop lends to each of its steps. */
export interface Link {
  store: Store;
  /** Makes a call. Once the loop has stopped it rejects, so a late answer writes nothing. */
  call<Answer extends { serverTime: string }>(
    action: (api: SignedInApi) => Promise<Answer>,
  ): Promise<Answer>;
  markStale(leagueId: string): void;
  /** The league has moved only by ratings and notes that are on screen already. */
  markStaleSoon(leagueId: string): void;
  notify(notice: Notice): void;
}
