import type { Page, Request } from '@playwright/test';

export const FIRST_VISIT_BYTES = 450_000;

/** The bytes, headers included, of all that a new browser asks for until the sign-in form is drawn. */
export async function bytesToSignIn(page: Page): Promise<number> {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  await page.goto('/');
  await page.getByLabel('Password', { exact: true }).waitFor();
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
}
