import type { SignedInApi } from '../api/api';
import type { Notice } from '../notices';
import type { Store } from '../store';

/** What the loop lends to each of its steps. */
export interface Link {
  store: Store;
  api: SignedInApi;
  /** Whether the call that ended last was answered. */
  readonly hasSignal: boolean;
  /** Makes a call. Once the loop has stopped it rejects, so a late answer writes nothing. */
  call<Answer extends { serverTime: string }>(
    action: (api: SignedInApi) => Promise<Answer>,
  ): Promise<Answer>;
  markStale(leagueId: string): void;
  /** The league has moved by changes of mine, whose page the socket should bring. */
  expectPage(leagueId: string): void;
  notify(notice: Notice): void;
}
