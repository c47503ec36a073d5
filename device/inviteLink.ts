// An invite's link opens the web app. In a phone's app, the message is pasted into Join instead.

/** The code of the link that the app was opened with, until the user joins or turns away. */
export const heldInvite = (): string | undefined => undefined;

/** Makes the next navigator start on the held invite's next step: an account, and then Join. */
export function followInvite(_isSignedIn: boolean): void {}

export function dropInvite(): void {}
