import type { Page, Request } from '@playwright/test';
import { JOIN_PATH } from '@/core/accounts/codes';

export const FIRST_VISIT_BYTES = 350_000;
/** The form shows before the code is looked up, so any will do. */
export const INVITE_PATH = `${JOIN_PATH}?code=ABCD2345`;

/** The bytes, headers included, of all that a new browser asks for until the form has its fonts. */
export async function bytesToForm(page: Page): Promise<number> {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  await page.goto(INVITE_PATH);
  await page.getByLabel('Password', { exact: true }).last().waitFor();
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.responseHeadersSize + size.responseBodySize, 0);
}
