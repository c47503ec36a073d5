import type { Page } from '@playwright/test';

/** Lets the next call to this path reach the server, and drops its answer. */
export function loseFirstAnswer(page: Page, path: string) {
  return page.context().route(
    ({ pathname }) => pathname === path,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
}
