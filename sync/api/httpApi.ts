import { packChange } from '@/core/changes/packing';
import type { Invite } from '@/core/league/invites';
import { TextTable } from '@/core/textTable';
import type { PushRequest } from '@/core/wire';
import type { Api, LiveUpdates, SignedInApi } from './api';
import { request, type Call } from './request';

/** Two thousand ratings would be 800 KB to send over a weak signal. Packed, they are 170. */
function packed(push: PushRequest): object {
  const table = new TextTable();
  const changes = push.changes.map((change) => packChange(change, table));
  return { ...push, changes, ids: table.texts };
}

/** The `Api` of the server at `address`, which has no trailing slash. */
export function httpApi(address: string, send: typeof fetch = fetch, socketAfterMs = 0): Api {
  const caller =
    (token?: string) =>
    <Answer>(
      method: Call['method'],
      path: string,
      rest?: Pick<Call, 'body' | 'expect'>,
    ): Promise<Answer> =>
      request(send, { method, url: address + path, token, ...rest });

  function listen(token: string, updates: LiveUpdates): () => void {
    let isStopped = false;
    let stop: (() => void) | undefined;
    const connect = (): Promise<void> =>
      import('./liveUpdates').then(
        ({ listenOverSocket }) => {
          if (!isStopped) stop = listenOverSocket(address, token, updates);
        },
        // Without the socket, the loop's own timer still pulls.
        () => {},
      );
    const timer = setTimeout(connect, socketAfterMs);
    return () => {
      isStopped = true;
      clearTimeout(timer);
      stop?.();
    };
  }

  function as(token: string): SignedInApi {
    const call = caller(token);
    return {
      signOut: () => call('POST', '/auth/logout'),
      deleteAccount: () => call('DELETE', '/account'),
      listLeagues: () => call('GET', '/leagues', { expect: 'leagues' }),
      push: (push) => call('POST', '/sync', { body: packed(push), expect: 'push' }),
      pull: (id, { after, known = '' }) =>
        call('GET', `/leagues/${id}/changes?after=${after}&known=${known}`, { expect: 'pull' }),
      deleteLeague: (id) => call('DELETE', `/leagues/${id}`),
      erase: (kind, id) => call('POST', `/${kind}s/${id}/erase`),
      removeMember: (id, userId) => call('DELETE', `/leagues/${id}/members/${userId}`),
      createInvite: (id) => call('POST', `/leagues/${id}/invites`, { expect: 'invite' }),
      listInvites: async (id) =>
        (await call<{ invites: Invite[] }>('GET', `/leagues/${id}/invites`, { expect: 'invites' }))
          .invites,
      revokeInvite: (id, code) =>
        call('DELETE', `/leagues/${id}/invites/${encodeURIComponent(code)}`),
      previewInvite: (code) =>
        call('GET', `/join/${encodeURIComponent(code)}`, { expect: 'invitePreview' }),
      join: (code) => call('POST', '/join', { body: { code }, expect: 'league' }),
      listen: (updates) => listen(token, updates),
    };
  }

  const call = caller();
  return {
    signUp: (body) => call('POST', '/auth/signup', { body, expect: 'session' }),
    signIn: (body) => call('POST', '/auth/login', { body, expect: 'session' }),
    forgotPassword: (email) => call('POST', '/auth/forgot', { body: { email } }),
    resetPassword: (body) => call('POST', '/auth/reset', { body, expect: 'session' }),
    as,
  };
}
