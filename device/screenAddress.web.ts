/** Makes the next navigator start at its first screen, and not at the one in the address bar. */
export function forgetScreenAddress(): void {
  history.replaceState(null, '', '/');
}
