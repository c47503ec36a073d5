import type { Invite } from '@/core/league/invites';
import type { Api, SignedInApi } from './api';
import { httpSync } from './httpSync';
import { request, type Call } from './request';

/** The `Api` of the server at `address`, which has no trailing slash. */
export function httpApi(address: string, send: typeof fetch = fetch, socketAfterMs = 0): Api {
  const caller =
    (token?: string) =>
    <Answer>(
      method: Call['method'],
      path: string,
      rest?: Pick<Call<Answer>, 'body' | 'expect'>,
    ): Promise<Answer> =>
      request(send, { method, url: address + path, token, ...rest });

  function as(token: string): SignedInApi {
    const call = caller(token);
    return {
      ...httpSync(address, token, send, socketAfterMs),
      signOut: () => call('POST', '/auth/logout'),
      rename: (displayName) =>
        call('PATCH', '/account', { body: { displayName }, expect: 'account' }),
      deleteAccount: () => call('DELETE', '/account'),
      listLeagues: () => call('GET', '/leagues', { expect: 'leagues' }),
      deleteLeague: (id) => call('DELETE', `/leagues/${id}`),
      erase: (kind, id) => call('POST', `/${kind}s/${id}/erase`),
      listMembers: (id) => call('GET', `/leagues/${id}/members`, { expect: 'members' }),
      leaveLeague: (id) => call('POST', `/leagues/${id}/leave`),
      removeMember: (id, userId) => call('DELETE', `/leagues/${id}/members/${userId}`),
      createInvite: (id, requestId) =>
        call('POST', `/leagues/${id}/invites`, { body: { requestId }, expect: 'invite' }),
      listInvites: async (id) =>
        (await call<{ invites: Invite[] }>('GET', `/leagues/${id}/invites`, { expect: 'invites' }))
          .invites,
      revokeInvite: (id, code) =>
        call('DELETE', `/leagues/${id}/invites/${encodeURIComponent(code)}`),
      previewInvite: (code) =>
        call('GET', `/join/${encodeURIComponent(code)}`, { expect: 'invitePreview' }),
      join: (code) => call('POST', '/join', { body: { code }, expect: 'league' }),
    };
  }

  const call = caller();
  return {
    ping: () => call('GET', '/health', { expect: 'health' }),
    signUp: (body) => call('POST', '/auth/signup', { body, expect: 'session' }),
    signIn: (body) => call('POST', '/auth/login', { body, expect: 'session' }),
    forgotPassword: (email, requestId) =>
      call('POST', '/auth/forgot', { body: { email, requestId } }),
    resetPassword: (body) => call('POST', '/auth/reset', { body, expect: 'session' }),
    as,
  };
}
