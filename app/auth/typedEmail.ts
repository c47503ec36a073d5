/** Passes the email from Sign in to the next form. As a route's parameter it would enter a browser's history. */
let email = '';

export const carriedEmail = (): string => email;

export function carryEmail(typed: string): void {
  email = typed.trim();
}
