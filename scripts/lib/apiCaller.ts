import { randomUUID } from 'node:crypto';
import type { Session, SignUpFields } from '@/core/accounts/account';

export const PASSWORD = 'orange cones at noon';

export interface CallOptions {
  token?: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is. */
  raw?: RequestInit['body'];
  headers?: Record<string, string>;
}

/** Calls the HTTP API as any client would. */
export async function callApi<Body>(
  url: string,
  method: string,
  path: string,
  { token, body, raw = JSON.stringify(body), headers }: CallOptions = {},
): Promise<{ status: number; headers: Headers; body: Body }> {
  const response = await fetch(url + path, {
    method,
    body: raw,
    headers: {
      ...(raw !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** Resolves to the answer's body, and throws when the server refuses. */
export type Call = <Answer = { id: string }>(
  method: string,
  path: string,
  body?: object,
) => Promise<Answer>;

export function apiCaller(url: string, token?: string): Call {
  return async <Answer>(method: string, path: string, sent?: object) => {
    const { status, body } = await callApi<Answer>(url, method, path, { token, body: sent });
    if (status >= 400)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
}

/** Someone whom no server has seen. */
export function newcomer(displayName: string = 'Sample Coach'): SignUpFields {
  return { email: `${randomUUID()}@example.org`, password: PASSWORD, displayName };
}

export async function enter(
  url: string,
  door: 'signup' | 'login',
  account: SignUpFields,
): Promise<Session & { call: Call }> {
  const session = await apiCaller(url)<Session>('POST', `/auth/${door}`, account);
  return { ...session, call: apiCaller(url, session.token) };
}
