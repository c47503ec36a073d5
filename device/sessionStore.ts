import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Session } from '@/core/accounts/account';
import { decodeSession, encodeSession, SESSION_KEY, SIGNED_OUT_KEY } from './storedSession';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. This empty file does not, so it tells a reinstall. */
function installMark(): File {
  return new File(Paths.document, 'signed-in-once');
}

/** Rejects while the keychain is locked, which is not the same as being signed out. */
export async function loadSession(): Promise<Session | null> {
  const text = await SecureStore.getItemAsync(SESSION_KEY, options);
  if (text === null || installMark().exists) return decodeSession(text);
  await clearSession();
  return null;
}

export async function saveSession(session: Session): Promise<void> {
  await SecureStore.setItemAsync(SESSION_KEY, encodeSession(session), options);
  const mark = installMark();
  if (!mark.exists) mark.create();
}

export function clearSession(): Promise<void> {
  return SecureStore.deleteItemAsync(SESSION_KEY, options);
}

/** Reports a sign-in or sign-out in another browser tab. A phone has no other tab. */
export function watchSession(_onChange: (session: Session | null) => void): () => void {
  return () => undefined;
}

export async function loadSignedOutTokens(): Promise<string[]> {
  return JSON.parse((await SecureStore.getItemAsync(SIGNED_OUT_KEY, options)) ?? '[]');
}

export async function saveSignedOutTokens(tokens: string[]): Promise<void> {
  if (tokens.length > 0)
    await SecureStore.setItemAsync(SIGNED_OUT_KEY, JSON.stringify(tokens), options);
  else await SecureStore.deleteItemAsync(SIGNED_OUT_KEY, options);
}
