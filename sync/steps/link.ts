import type { SignedInApi } from '../api/api';
import type { Notice } from '../notices';
import type { Store } from '../store';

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
export type { Notice };
