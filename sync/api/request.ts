import { Refusal, type Problem } from '@/core/protocol/errors';
import { answers } from './answers';
import { NoConnection } from './api';

/** A call fails once nothing has arrived for this long. */
const SILENCE_MS = 15_000;
/** `fetch` does not tell how an upload is going, so it is given the time that 16 kbit/s would need. */
const UPLOAD_MS_PER_BYTE = 0.5;
const LONGEST_PLAIN_BODY = 1200;

/** How long a call waits for its answer to begin, or to go on. */
export function patienceFor(bytesToSend: number): number {
  return SILENCE_MS + bytesToSend * UPLOAD_MS_PER_BYTE;
}

export interface Call<Answer = unknown> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  token?: string;
  body?: unknown;
  /** The answer's shape, or what reads it and throws if it is not ours. Without, it must be a 204. */
  expect?: keyof typeof answers | ((answer: never) => Answer);
}

async function encoded(body: unknown): Promise<string | Uint8Array<ArrayBuffer> | undefined> {
  const text = JSON.stringify(body);
  if (body === undefined || text.length <= LONGEST_PLAIN_BODY) return text;
  const { gzipSync, strToU8 } = await import('fflate');
  return gzipSync(strToU8(text), { mtime: 0 }) as Uint8Array<ArrayBuffer>;
}

async function textOf(response: Response, onBytes: () => void): Promise<string> {
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  for (let text = ''; ;) {
    onBytes();
    const piece = await reader?.read();
    if (!piece || piece.done) return text;
    text += decoder.decode(piece.value, { stream: true });
  }
}

function exchange(send: typeof fetch, call: Call): Promise<{ status: number; text: string }> {
  const { method, url, token } = call;
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function expectBytes(bytesToSend: number = 0): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), patienceFor(bytesToSend));
  }

  async function talk(): Promise<{ status: number; text: string }> {
    const body = await encoded(call.body);
    expectBytes(body?.length);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...(typeof body === 'object' && { 'content-encoding': 'gzip' }),
    };
    const response = await send(url, { method, signal: controller.signal, headers, body });
    return { status: response.status, text: await textOf(response, expectBytes) };
  }

  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new NoConnection('unreachable'));
    // On Android, a read of a body that has broken off may never settle, even after an abort.
    controller.signal.addEventListener('abort', fail);
    void talk()
      .then(resolve, fail)
      .finally(() => clearTimeout(timer));
  });
}

function read<Answer>(shape: NonNullable<Call<Answer>['expect']>, text: string): Answer {
  try {
    if (typeof shape === 'function') return shape(JSON.parse(text) as never);
    return answers[shape].parse(JSON.parse(text)) as Answer;
  } catch (error) {
    const isOldServer = error instanceof Refusal && error.problem.code === 'server_outdated';
    throw isOldServer ? error : new NoConnection('unreadable');
  }
}

/** Makes one call. Only our own well-formed answer resolves it or becomes a `Refusal`. */
export async function request<Answer>(send: typeof fetch, call: Call<Answer>): Promise<Answer> {
  const { status, text } = await exchange(send, call);
  if (status >= 500) throw new NoConnection('server');
  if (status >= 400) throw new Refusal(read<{ error: Problem }>('error', text).error);
  if (call.expect) return read(call.expect, text);
  if (status !== 204) throw new NoConnection('unreadable');
  return undefined as Answer;
}
