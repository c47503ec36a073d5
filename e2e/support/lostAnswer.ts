import type { Page } from '@playwright/test';

/** Lets the next call to this path, by any method or by one, reach the server, and drops its answer. */
export function loseFirstAnswer(page: Page, path: string, method?: string) {
  let isLost = false;
  return page.context().route(
    ({ pathname }) => pathname === path,
    (route) => {
      if (isLost || (method && route.request().method() !== method)) return route.fallback();
      isLost = true;
      return route.fetch().then(() => route.abort());
    },
  );
}
