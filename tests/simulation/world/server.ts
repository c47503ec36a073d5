import { gunzipSync } from 'node:zlib';
import { parsePull } from '@/core/commit/pull';
import { headKey } from '@/core/league/keys';
import { Refusal, statusOf } from '@/core/protocol/errors';
import { packPage, packVerdicts } from '@/core/packing/messages';
import { unpack } from '@/core/packing/unpack';
import type { Page } from '@/core/protocol/wire';
import { MemoryApi } from '@/sync/api/memoryApi';
import { backUpMemory } from '@/tests/support/memoryBackup';
import type { World } from './world';

export interface Request {
  method: string;
  /** With its query. */
  path: string;
  token?: string;
  body?: string;
  /** How long the body was as it travelled. */
  bytes?: number;
}

export interface Reply {
  status: number;
  text: string;
}

export type Hear = (leagueId: string, page?: Page) => void;

export interface Server {
  /** What this token's socket is sent. Returns how to stop. */
  listen?(token: string, hear: Hear): () => void;
  answer(request: Request): Promise<Reply>;
  /** Returns how to go back to this moment. */
  backUp?(): () => void;
  /** The time of a league's latest commit, which is ahead if the clock was. */
  committedAt?(leagueId: string): number;
}

/** A `fetch` that hands each request to `carry`, so that the app's own `httpApi` reads the reply. */
export function fetchThrough(carry: (request: Request) => Promise<Reply>) {
  const send = async (path: string, init: RequestInit) => {
    const token = (init.headers as Record<string, string>).authorization?.replace('Bearer ', '');
    const sent = init.body as string | Uint8Array | undefined;
    const body = typeof sent === 'object' ? gunzipSync(sent).toString() : sent;
    const request = { method: init.method!, path, token, body, bytes: sent?.length };
    const { status, text } = await carry(request);
    // Not a real stream, whose pieces would come by the real clock.
    const pieces = [{ value: Buffer.from(text ?? '') }, { done: true }];
    return { status, body: { getReader: () => ({ read: async () => pieces.shift() }) } };
  };
  return send as unknown as typeof fetch;
}

function route(api: MemoryApi, { method, path, token = '', body }: Request): Promise<unknown> {
  const [address = '', query] = path.split('?');
  const [, first, id = '', part, userId = ''] = address.split('/');
  const sent = body && JSON.parse(body);
  const me = api.as(token);
  if (address === '/auth/signup') return api.signUp(sent);
  if (address === '/auth/login') return api.signIn(sent);
  if (address === '/auth/logout') return me.signOut();
  if (address === '/sync')
    return me.push({ ...sent, changes: unpack(sent.packed) }).then(packVerdicts);
  if (address === '/account') return me.deleteAccount();
  if (address === '/join') return me.join(sent.code);
  if (address === '/leagues') return me.listLeagues();
  if (part === 'invites') return me.createInvite(id);
  if (part === 'erase') return me.erase(first!.slice(0, -1) as 'athlete', id);
  if (part === 'members') return me.removeMember(id, userId);
  if (part === 'changes') {
    return me.pull(id, parsePull(Object.fromEntries(new URLSearchParams(query)))).then(packPage);
  }
  if (first === 'leagues' && method === 'DELETE') return me.deleteLeague(id);
  throw new Error(`The simulation has no route for ${method} ${path}.`);
}

/** The in-memory `Api` behind the real server's addresses. */
export function memoryServer(world: World): Server {
  const api = new MemoryApi({ now: () => world.serverNow, randomBytes: world.random.bytes });
  return {
    listen: (token, onMoved) => api.as(token).listen({ onMoved, onConnect() {} }),
    backUp: () => backUpMemory(api),
    committedAt: (id) => api.leagues.state(id).get('head', headKey(id))?.at ?? 0,
    async answer(request) {
      try {
        const answer = await route(api, request);
        return answer ? { status: 200, text: JSON.stringify(answer) } : { status: 204, text: '' };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { problem } = error;
        return { status: statusOf(problem.code), text: JSON.stringify({ error: problem }) };
      }
    },
  };
}
