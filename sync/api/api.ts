import type {
  ResetFields,
  Session,
  SignInFields,
  SignUpFields,
  User,
} from '@/core/accounts/account';
import type { Invite, InvitePreview } from '@/core/league/invites';
import type { DeletableRow } from '@/core/league/rows';
import type { Page, PullRequest, PushAnswer, PushRequest } from '@/core/protocol/wire';
import type { LeagueSummary, Member } from '@/core/reading/entities';

/** No answer of our own arrived: no signal, a timeout, a server fault or a Wi-Fi portal's page. */
export class NoConnection extends Error {
  constructor(readonly reason: 'unreachable' | 'unreadable' | 'server') {
    super('No connection');
    this.name = 'NoConnection';
  }
}

/** The server, as the app sees it. Every call rejects with a `Refusal` or a `NoConnection`. */
export interface Api {
  /** Resolves if the server can be reached. */
  ping(): Promise<unknown>;
  signUp(fields: SignUpFields): Promise<Session>;
  signIn(fields: SignInFields): Promise<Session>;
  /** A repeat with the same `requestId` sends no second code. */
  forgotPassword(email: string, requestId?: string): Promise<void>;
  resetPassword(fields: ResetFields): Promise<Session>;
  as(token: string): SignedInApi;
}

export interface SignedInApi extends SyncApi {
  signOut(): Promise<void>;
  rename(displayName: string): Promise<{ user: User }>;
  deleteAccount(): Promise<void>;
  listLeagues(): Promise<{ leagues: LeagueSummary[]; displayName?: string; serverTime: string }>;
  deleteLeague(leagueId: string): Promise<void>;
  /** Erases something in Recently deleted, for good. */
  erase(kind: DeletableRow['kind'], id: string): Promise<void>;
  listMembers(leagueId: string): Promise<{ members: Member[] }>;
  leaveLeague(leagueId: string): Promise<void>;
  removeMember(leagueId: string, userId: string): Promise<void>;
  /** A repeat with the same `requestId` gives the same invite. */
  createInvite(leagueId: string, requestId?: string): Promise<Invite>;
  /** The invites that can still be used. */
  listInvites(leagueId: string): Promise<Invite[]>;
  revokeInvite(leagueId: string, code: string): Promise<void>;
  previewInvite(code: string): Promise<InvitePreview>;
  join(code: string): Promise<LeagueSummary>;
}

export interface LiveUpdates {
  /** A few rows come as a page. */
  onMoved(leagueId: string, page?: Page): void;
  /** Whatever was sent while disconnected is gone for good. */
  onConnect(): void;
  /** The server has hung up, as it does when the session ends. */
  onDropped?(): void;
}

/** The calls that keep a device and the server in step. */
export interface SyncApi {
  push(request: PushRequest): Promise<PushAnswer>;
  pull(leagueId: string, request: PullRequest): Promise<Page>;
  /** Returns how to stop listening. */
  listen(updates: LiveUpdates): () => void;
}
