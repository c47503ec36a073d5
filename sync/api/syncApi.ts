import type { Page, PullRequest, PushAnswer, PushRequest } from '@/core/protocol/wire';

export interface LiveUpdates {
  /** A small commit comes with its page. */
  onMoved(leagueId: string, page?: Page): void;
  /** Whatever was sent while disconnected is gone for good. */
  onConnect(): void;
}

/** The calls that keep a device and the server in step. */
export interface SyncApi {
  push(request: PushRequest): Promise<PushAnswer>;
  pull(leagueId: string, request: PullRequest): Promise<Page>;
  /** Returns how to stop listening. */
  listen(updates: LiveUpdates): () => void;
}
