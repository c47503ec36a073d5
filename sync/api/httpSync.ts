import { packPush, unpackPage, unpackVerdicts } from '@/core/packing/messages';
import { PROTOCOL, type PullRequest } from '@/core/protocol/wire';
import { request } from './request';
import type { SyncApi } from './api';

export function pullPath(
  leagueId: string,
  { after, known, size, resume, fill }: PullRequest,
): string {
  const fields = {
    ...{ protocol: PROTOCOL, after, known, size },
    resume: resume && [resume.cursor, resume.commit, resume.id],
    fill: fill && [fill.part, fill.commit, fill.id],
  };
  const query = Object.entries(fields)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join('&');
  return `/leagues/${leagueId}/changes?${query}`;
}

export function httpSync(
  address: string,
  token: string,
  send: typeof fetch,
  socketAfterMs: number,
): SyncApi {
  return {
    push: (push) =>
      request(send, {
        method: 'POST',
        url: `${address}/sync`,
        token,
        body: packPush(push),
        expect: (answer) => unpackVerdicts(answer, push),
      }),

    pull: (leagueId, pull) =>
      request(send, {
        method: 'GET',
        url: address + pullPath(leagueId, pull),
        token,
        expect: unpackPage,
      }),

    listen(updates) {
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
    },
  };
}
