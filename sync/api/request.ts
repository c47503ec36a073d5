import { Refusal, type Problem } from '@/core/errors';
import { NoConnection } from './api';
import type { answers } from './answers';

const TIMEOUT_MS = 15_000;

export interface Call {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  token?: string;
  body?: unknown;
  /** The answer's shape. Without one, the answer must be a 204. */
  expect?: keyof typeof answers;
}

/** On Android, Expo's `text()` never settles if the body breaks off, even after an abort. */
function bodyOf(response: Response, timeout: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    timeout.addEventListener('abort', reject);
    response.text().then(resolve, reject);
  });
}

async function exchange(
  send: typeof fetch,
  { method, url, token, body }: Call,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await send(url, {
      method,
      signal: controller.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    return { status: response.status, text: await bodyOf(response, controller.signal) };
  } catch {
    throw new NoConnection('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

async function read<Answer>(shape: keyof typeof answers, text: string): Promise<Answer> {
  try {
    // Loaded on the first answer, so that zod costs an offline start nothing.
    const { answers: shapes } = await import('./answers');
    return shapes[shape].parse(JSON.parse(text)) as Answer;
  } catch {
    throw new NoConnection('unreadable');
  }
}

/** Makes one call. Only our own well-formed answer resolves it or becomes a `Refusal`. */
export async function request<Answer>(send: typeof fetch, call: Call): Promise<Answer> {
  const { status, text } = await exchange(send, call);
  if (status >= 500) throw new NoConnection('server');
  if (status >= 400) throw new Refusal((await read<{ error: Problem }>('error', text)).error);
  if (call.expect) return read(call.expect, text);
  if (status !== 204) throw new NoConnection('unreadable');
  return undefined as Answer;
}
