// Syncing is nearly all of the traffic, and looking up its session would be its dearest step.

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Also how long a session that another process ended can linger here while the change feed is down. */
const REMEMBER_MS = 10_000;

/** By session id. A look-up is entered before it is answered, so a sign-out meanwhile removes it. */
const lookUps = new Map<string, Promise<Caller>>();

export function recentCaller(sessionId: string, lookUp: () => Promise<Caller>): Promise<Caller> {
  const known = lookUps.get(sessionId);
  if (known) return known;
  const started = lookUp();
  const forget = (): unknown => lookUps.get(sessionId) === started && lookUps.delete(sessionId);
  lookUps.set(sessionId, started);
  started.then(() => setTimeout(forget, REMEMBER_MS).unref(), forget);
  return started;
}

/** Call once the session is gone from the database. */
export function forgetCaller(sessionId: string): void {
  lookUps.delete(sessionId);
}

/** For when it is not known which sessions have ended. */
export function forgetCallers(): void {
  lookUps.clear();
}
