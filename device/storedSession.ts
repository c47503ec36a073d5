import type { Session } from '@/core/accounts/account';

export const SESSION_KEY = 'youth-sports-tryout.session';
const VERSION = 1;
/** Holds the tokens of sign-outs that the server has yet to hear of, as a JSON list. */
export const SIGNED_OUT_KEY = `youth-sports-tryout.signed-out.v${VERSION}`;

export function encodeSession(session: Session): string {
  return JSON.stringify({ version: VERSION, session });
}

/** A damaged value, or one in another format, only costs a sign-in: waiting changes are kept. */
export function decodeSession(text: string | null): Session | null {
  if (text === null) return null;
  try {
    const { version, session } = JSON.parse(text) as { version: number; session: Session };
    return version === VERSION && session.token && session.user.id ? session : null;
  } catch {
    return null;
  }
}
