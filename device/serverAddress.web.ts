/** The API serves the web app, so they share an origin. */
export function serverAddress(): string {
  return location.origin;
}
