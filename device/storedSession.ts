import type { Session } from '@/core/account';

export const SESSION_KEY = 'youth-sports-tryout.session';
const VERSION = 1;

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
