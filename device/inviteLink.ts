// An invite's link opens the web app. In a phone's app, the message is pasted into Join instead.

/** Keeps the invite that the app was opened with, while the user signs in or makes an account. */
export function holdInvite(): void {}

export const hasHeldInvite = (): boolean => false;

/** Makes the next navigator start on Join, if an invite is held. */
export function resumeInvite(): void {}
