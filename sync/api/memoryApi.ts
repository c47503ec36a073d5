import { nameFields } from '@/core/accounts/account';
import { makeCode, normalizeCode } from '@/core/accounts/codes';
import type { Commit } from '@/core/commit/commit';
import { Refusal } from '@/core/protocol/errors';
import {
  isUsable,
  joinLeague,
  makeInvite,
  previewOf,
  publicInvite,
  type Invite,
} from '@/core/league/invites';
import {
  deleteLeague,
  leaveLeague,
  removeMember,
  renameMember,
  requireOwner,
  roleOf,
  withdrawAccount,
  type Person,
} from '@/core/league/members';
import type { DeletableRow } from '@/core/league/rows';
import { parseOrRefuse } from '@/core/fields/parse';
import { eraseNow } from '@/core/rules/erasing';
import { isoTime, leagueSummary, publicMembers } from '@/core/reading/entities';
import type { Environment } from '../environment';
import { IdMaker, randomHex } from '../ids';
import type { Api, SignedInApi } from './api';
import { MemoryAccounts } from './memoryAccounts';
import { MemoryLeagues } from './memoryLeagues';
import { memorySync, overTheWire } from './memorySync';

/** The whole server in memory, on the real server's rules. */
export class MemoryApi implements Api {
  readonly accounts: MemoryAccounts;
  readonly leagues: MemoryLeagues;
  private readonly invites = new Map<string, Invite>();
  /** By league and request id. */
  private readonly requestedInvites = new Map<string, Invite>();

  constructor(private readonly env: Pick<Environment, 'now' | 'randomBytes'>) {
    const ids = new IdMaker(env);
    this.accounts = new MemoryAccounts(
      env.now,
      () => ids.next(),
      () => this.newCode(),
    );
    this.leagues = new MemoryLeagues(env.now, () => randomHex(env, 6));
  }

  ping: Api['ping'] = async () => undefined;
  signUp: Api['signUp'] = async (fields) => this.accounts.signUp(fields);
  signIn: Api['signIn'] = async (fields) => this.accounts.signIn(fields);
  forgotPassword: Api['forgotPassword'] = async (email, requestId) =>
    this.accounts.forgotPassword({ email, requestId });
  resetPassword: Api['resetPassword'] = async (fields) => this.accounts.resetPassword(fields);

  as(token: string): SignedInApi {
    const { accounts, leagues, env } = this;
    function caller(): Person | undefined {
      const user = accounts.userOf(token);
      if (!user) return undefined;
      const leagueCount = leagues.all().filter((state) => roleOf(state, user.id)).length;
      return { userId: user.id, displayName: user.displayName, leagueCount };
    }
    const commit = (leagueId: string, userId: string, work: (commit: Commit) => void): unknown =>
      leagues.commit(leagueId, { userId, kinds: ['member'] }, work);
    const signedIn =
      <Inputs extends unknown[], Answer>(action: (me: Person, ...inputs: Inputs) => Answer) =>
      async (...inputs: Inputs): Promise<Awaited<Answer>> => {
        const me = caller();
        if (!me) throw accounts.refusalFor(token);
        return overTheWire<Awaited<Answer>>(await action(me, ...overTheWire<Inputs>(inputs)));
      };

    return {
      ...memorySync(leagues, caller, () => accounts.refusalFor(token)),
      signOut: signedIn(() => accounts.endSession(token)),
      rename: signedIn(({ userId }, typed: string) => {
        const { displayName } = parseOrRefuse(nameFields, { displayName: typed });
        for (const { leagueId } of leagues.all()) {
          commit(leagueId, userId, ({ state }) => renameMember(state, userId, displayName));
        }
        return { user: Object.assign(accounts.userOf(token)!, { displayName }) };
      }),
      deleteAccount: signedIn(({ userId }) => {
        for (const { leagueId } of leagues.all()) {
          commit(leagueId, userId, ({ state, now }) => withdrawAccount(state, userId, now));
        }
        accounts.remove(accounts.userOf(token)!);
      }),
      listLeagues: signedIn(({ userId, displayName }) => ({
        displayName,
        leagues: leagues
          .all()
          .filter((state) => roleOf(state, userId))
          .map((state) => leagueSummary(state, userId)),
        serverTime: isoTime(env.now()),
      })),
      deleteLeague: signedIn(({ userId }, id: string) => {
        requireOwner(leagues.state(id), userId);
        commit(id, userId, ({ state, now }) => deleteLeague(state, now));
      }),
      erase: signedIn(({ userId }, kind: DeletableRow['kind'], id: string) => {
        leagues.commit(leagues.leagueOf(id) ?? id, { userId, erases: [id] }, ({ state }) =>
          eraseNow(state, userId, kind, id),
        );
      }),
      listMembers: signedIn(({ userId }, id: string) => ({
        members: publicMembers(leagues.state(id), userId, (memberId) => accounts.emailOf(memberId)),
      })),
      leaveLeague: signedIn(({ userId }, id: string) => {
        commit(id, userId, ({ state, now }) => leaveLeague(state, userId, now));
      }),
      removeMember: signedIn(({ userId }, id: string, removedId: string) => {
        commit(id, userId, ({ state, now }) => removeMember(state, userId, removedId, now));
      }),
      createInvite: signedIn(({ userId }, id: string, requestId?: string) => {
        requireOwner(leagues.state(id), userId);
        const invite =
          this.requestedInvites.get(`${id} ${requestId}`) ??
          makeInvite(this.newCode(), leagues.state(id), userId, env.now());
        if (requestId) this.requestedInvites.set(`${id} ${requestId}`, invite);
        this.invites.set(invite.code, invite);
        return publicInvite(invite);
      }),
      listInvites: signedIn(({ userId }, id: string) => {
        requireOwner(leagues.state(id), userId);
        return [...this.invites.values()]
          .filter((invite) => invite.leagueId === id && isUsable(invite, env.now()))
          .map(publicInvite);
      }),
      revokeInvite: signedIn(({ userId }, id: string, code: string) => {
        requireOwner(leagues.state(id), userId);
        const invite = this.findInvite(code);
        if (invite.leagueId !== id) throw new Refusal('unknown_code');
        invite.revoked = true;
      }),
      previewInvite: signedIn(({ userId }, code: string) => {
        const invite = this.findInvite(code);
        return previewOf(leagues.state(invite.leagueId), invite, userId, env.now());
      }),
      join: signedIn((me, code: string) => {
        const invite = this.findInvite(code);
        commit(invite.leagueId, me.userId, ({ state, now }) => joinLeague(state, invite, me, now));
        return leagueSummary(leagues.state(invite.leagueId), me.userId);
      }),
    };
  }

  private findInvite(typed: string): Invite {
    const invite = this.invites.get(normalizeCode(typed));
    if (!invite) throw new Refusal('unknown_code');
    return invite;
  }

  private newCode(): string {
    return makeCode((bound) => this.env.randomBytes(1)[0]! % bound);
  }
}
