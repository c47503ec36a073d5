import { JOIN_PATH, normalizeCode } from '@/core/accounts/codes';

// A cookie outlasts the browser, and is all that an iPhone copies to a new Home Screen app.
const COOKIE = 'invite';
const WEEK_SECONDS = 7 * 24 * 60 * 60;

/** The addresses that an invite may lead away from. A reload while scoring stays where it is. */
const STARTS = {
  signedOut: /^\/(app\/join)?$/,
  signedIn: /^\/(app\/(join|sign-in|create-account|reset-password))?$/,
};

function hold(code: string, seconds: number): void {
  document.cookie = `${COOKIE}=${code}; Path=/; Max-Age=${seconds}; SameSite=Lax`;
}

export const heldInvite = (): string | undefined =>
  new RegExp(`(?:^|; )${COOKIE}=(\\w+)`).exec(document.cookie)?.[1];

export function followInvite(isSignedIn: boolean): void {
  const linked = normalizeCode(new URLSearchParams(location.search).get('code') ?? '');
  // A mail app may take the full stop after a link for part of it.
  const code = /^\w{1,8}/.exec(linked)?.[0] ?? heldInvite();
  if (!code) return;
  if (linked) hold(code, WEEK_SECONDS);
  if (!STARTS[isSignedIn ? 'signedIn' : 'signedOut'].test(location.pathname)) return;
  // The code stays in the address, for a chat app's "Open in browser".
  history.replaceState(null, '', `${isSignedIn ? JOIN_PATH : '/app/create-account'}?code=${code}`);
}

export const dropInvite = (): void => hold('', 0);
