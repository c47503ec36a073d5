export type Call = <Answer = { id: string }>(
  method: string,
  path: string,
  body?: object,
) => Promise<Answer>;

export interface Account {
  email: string;
  password: string;
  displayName: string;
}

/** Calls the HTTP API as any client would, and throws when it refuses. */
export function apiCaller(url: string, token?: string): Call {
  return async (method, path, body) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

export async function enter(
  url: string,
  door: 'signup' | 'login',
  account: Account,
): Promise<Call> {
  const { token } = await apiCaller(url)<{ token: string }>('POST', `/auth/${door}`, account);
  return apiCaller(url, token);
}
