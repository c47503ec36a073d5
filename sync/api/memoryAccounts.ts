import {
  forgotFields,
  resetFields,
  SESSION_MS,
  signInFields,
  signUpFields,
  type Session,
  type User,
} from '@/core/accounts/account';
import { normalizeCode } from '@/core/accounts/codes';
import {
  ACCOUNT_DELETED,
  PASSWORD_RESET,
  problem,
  Refusal,
  SIGNED_OUT,
  type Problem,
} from '@/core/protocol/errors';
import { parseOrRefuse } from '@/core/fields/parse';
import { isoTime } from '@/core/reading/entities';

interface Account {
  user: User;
  password: string;
}

/** The in-memory server's accounts and sign-ins. */
export class MemoryAccounts {
  /** By email address: the code that the real server would have mailed. */
  readonly resetCodes = new Map<string, string>();
  private readonly resetRequests = new Map<string, string | undefined>();
  private readonly accounts = new Map<string, Account>();
  private readonly sessions = new Map<string, { user: User; usedAt: number }>();
  private readonly endedTokens = new Map<string, Problem>();

  constructor(
    private readonly now: () => number,
    private readonly newId: () => string,
    private readonly newCode: () => string,
  ) {}

  signUp(fields: unknown): Session {
    const { email, password, displayName } = parseOrRefuse(signUpFields, fields);
    if (this.accounts.has(email)) throw new Refusal('email_taken');
    const user = { id: this.newId(), email, displayName, createdAt: isoTime(this.now()) };
    this.accounts.set(email, { user, password });
    return this.startSession(user);
  }

  signIn(fields: unknown): Session {
    const { email, password } = parseOrRefuse(signInFields, fields);
    const account = this.accounts.get(email);
    if (account?.password !== password) throw new Refusal('wrong_credentials');
    return this.startSession(account.user);
  }

  forgotPassword(fields: unknown): void {
    const { email, requestId } = parseOrRefuse(forgotFields, fields);
    if (requestId && this.resetCodes.has(email) && this.resetRequests.get(email) === requestId)
      return;
    this.resetRequests.set(email, requestId);
    if (this.accounts.has(email)) this.resetCodes.set(email, this.newCode());
  }

  resetPassword(fields: unknown): Session {
    const { email, code, password } = parseOrRefuse(resetFields, fields);
    const user = this.accounts.get(email)?.user;
    if (!user || this.resetCodes.get(email) !== normalizeCode(code)) {
      throw new Refusal('bad_reset_code');
    }
    this.resetCodes.delete(email);
    this.accounts.set(email, { user, password });
    this.endSessions(user.id, PASSWORD_RESET);
    return this.startSession(user);
  }

  userOf(token: string): User | undefined {
    const session = this.sessions.get(token);
    if (!session || session.usedAt + SESSION_MS <= this.now()) return undefined;
    session.usedAt = this.now();
    return session.user;
  }

  endSession(token: string, why = SIGNED_OUT): void {
    this.sessions.delete(token);
    this.endedTokens.set(token, why);
  }

  private endSessions(userId: string, why: Problem): void {
    for (const [token, { user }] of this.sessions) {
      if (user.id === userId) this.endSession(token, why);
    }
  }

  /** Why a token has no user. */
  refusalFor(token: string): Refusal {
    const session = this.sessions.get(token);
    // Its last answer came a moment after that use.
    const unusedSince = session && session.usedAt + 1000;
    return new Refusal(this.endedTokens.get(token) ?? { ...problem('unauthorized'), unusedSince });
  }

  emailOf(userId: string): string | undefined {
    return [...this.accounts.values()].find(({ user }) => user.id === userId)?.user.email;
  }

  remove(user: User): void {
    this.endSessions(user.id, ACCOUNT_DELETED);
    this.accounts.delete(user.email);
  }

  private startSession(user: User): Session {
    const token = this.newId();
    this.sessions.set(token, { user, usedAt: this.now() });
    return { token, user: { ...user } };
  }
}
