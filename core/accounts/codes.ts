/** No 0, O, 1, I or L: a code is read aloud and typed in the sun. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const CODE_LENGTH = 8;

/** An invite or reset code. `randomBelow(n)` gives a whole number from 0 to n − 1. */
export function makeCode(randomBelow: (bound: number) => number): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join('');
}

/** A code as typed, in any case and with spaces or dashes, in its stored form. */
export function normalizeCode(typed: string): string {
  return typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export const JOIN_PATH = '/app/join';

export function inviteLink(serverAddress: string, code: string): string {
  return `${serverAddress}${JOIN_PATH}?code=${code}`;
}

/** Whether a link leads to whichever computer opens it. */
export function opensOnlyHere(link: string): boolean {
  return /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(new URL(link).hostname);
}

/** The code in a pasted invite or link, if that is what the text is. The league's name comes before it. */
export function codeInInvite(text: string): string | undefined {
  return [...text.matchAll(/(?:code=|type\s+)([A-Z2-9]{8})\b/g)].at(-1)?.[1];
}
