import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import Papa from 'papaparse';

/** On the Import screen, picks a file with this content. */
export async function chooseFile(page: Page, content: string | Buffer, name = 'roster.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).tap();
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Taps a button that exports, and reads the CSV file that the browser saves. */
export async function downloadFrom(button: Locator) {
  const started = button.page().waitForEvent('download');
  await button.tap();
  const download = await started;
  const text = await readFile(await download.path(), 'utf8');
  const rows = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;
  return { name: download.suggestedFilename(), text, rows };
}
