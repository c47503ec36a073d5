import type { Session } from '@/core/accounts/account';
import { decodeSession, encodeSession, SESSION_KEY, SIGNED_OUT_KEY } from './storedSession';

export async function loadSession(): Promise<Session | null> {
  return decodeSession(localStorage.getItem(SESSION_KEY));
}

export async function saveSession(session: Session): Promise<void> {
  localStorage.setItem(SESSION_KEY, encodeSession(session));
}

export async function clearSession(): Promise<void> {
  localStorage.removeItem(SESSION_KEY);
}

export function watchSession(onChange: (session: Session | null) => void): () => void {
  const listener = ({ key, newValue }: StorageEvent): void => {
    // The key is null when the whole store was cleared.
    if (key === SESSION_KEY || key === null) onChange(decodeSession(newValue));
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export async function loadSignedOutTokens(): Promise<string[]> {
  return JSON.parse(localStorage.getItem(SIGNED_OUT_KEY) ?? '[]');
}

export async function saveSignedOutTokens(tokens: string[]): Promise<void> {
  if (tokens.length > 0) localStorage.setItem(SIGNED_OUT_KEY, JSON.stringify(tokens));
  else localStorage.removeItem(SIGNED_OUT_KEY);
}
