import type { Session, SignInFields } from '@/core/accounts/account';
import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import type { Environment } from '../environment';
import { randomHex } from '../ids';
import { NoConnection, type Api, type SignedInApi } from './api';

const isRefusal = (error: unknown, code: ErrorCode): error is Refusal =>
  error instanceof Refusal && error.problem.code === code;

/** `done` is the refusal which shows that the call had worked already. */
function twice<Answer>(call: () => Promise<Answer>, done?: ErrorCode): Promise<Answer> {
  return call()
    .catch((error: unknown) => (error instanceof NoConnection ? call() : Promise.reject(error)))
    .catch((error: unknown) =>
      done && isRefusal(error, done) ? (undefined as Answer) : Promise.reject(error),
    );
}

/**
 * A call that got no answer may have worked. This `Api` makes each call that changes something a
 * second time, in a way that is safe to repeat, and reports what came of the two together.
 */
export function findingLostAnswers(env: Environment): Api {
  const { api } = env;
  /** By subject, the id of a request that has had no answer. The user's next try repeats it too. */
  const unanswered = new Map<string, string>();

  function request<Answer>(
    subject: string,
    call: (requestId: string, isRepeat: boolean) => Promise<Answer>,
  ): Promise<Answer> {
    return twice(() => {
      const earlierId = unanswered.get(subject);
      const id = earlierId ?? randomHex(env, 16);
      unanswered.delete(subject);
      return call(id, !!earlierId).catch((error: unknown) => {
        if (error instanceof NoConnection) unanswered.set(subject, id);
        throw error;
      });
    });
  }

  /** A repeat of a call that set a password is refused. Signing in tells whether that is why. */
  const settingPassword =
    <Fields extends SignInFields>(call: (fields: Fields) => Promise<Session>, done: ErrorCode) =>
    (fields: Fields): Promise<Session> =>
      request(`password ${fields.email}`, (_id, isRepeat) =>
        call(fields).catch(async (error: unknown) => {
          if (!isRepeat || !isRefusal(error, done)) throw error;
          return api.signIn(fields).catch((second: unknown) => {
            throw second instanceof Refusal ? error : second;
          });
        }),
      );

  const signedIn = (me: SignedInApi): SignedInApi => ({
    ...me,
    signOut: () => twice(() => me.signOut(), 'unauthorized'),
    rename: (name) => twice(() => me.rename(name)),
    deleteAccount: () =>
      twice(() => me.deleteAccount()).catch((error: unknown) => {
        if (!isRefusal(error, 'unauthorized') || !error.problem.accountDeleted) throw error;
      }),
    deleteLeague: (id) => twice(() => me.deleteLeague(id), 'deleted'),
    erase: (kind, id) => twice(() => me.erase(kind, id)),
    leaveLeague: (id) => twice(() => me.leaveLeague(id), 'not_member'),
    removeMember: (id, userId) => twice(() => me.removeMember(id, userId), 'not_found'),
    createInvite: (id) => request(`invite ${id}`, (requestId) => me.createInvite(id, requestId)),
    // The list shows any code whose answer was lost, so the next one asked for is a new one.
    listInvites: (id) => me.listInvites(id).then((all) => (unanswered.delete(`invite ${id}`), all)),
    revokeInvite: (id, code) => twice(() => me.revokeInvite(id, code)),
    join: (code) => twice(() => me.join(code)),
  });

  return {
    ping: () => api.ping(),
    signIn: (fields) => api.signIn(fields),
    signUp: settingPassword((fields) => api.signUp(fields), 'email_taken'),
    resetPassword: settingPassword((fields) => api.resetPassword(fields), 'bad_reset_code'),
    forgotPassword: (email) => request(`mail ${email}`, (id) => api.forgotPassword(email, id)),
    as: (token) => signedIn(api.as(token)),
  };
}
