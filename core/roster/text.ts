import { Refusal } from '../protocol/errors';
import { LIMITS } from '../fields/limits';

export const SAVE_AS_CSV = 'Save it as CSV UTF-8 and pick the new file.';

/** How .xlsx, .ods and .numbers files begin, and how .xls files do. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Call it with the size that the picker reports, so that a huge file is never read. */
export function checkRosterSize(byteCount: number): void {
  if (byteCount <= LIMITS.rosterBytes) return;
  throw new Refusal(
    'invalid',
    `This file is larger than ${LIMITS.rosterBytes / 1024 / 1024} MB. Delete the columns you don’t need, or split it into smaller files.`,
  );
}

/** The file's text, with every line end as `\n`. It never holds a NUL. */
export function rosterText(bytes: Uint8Array): string {
  checkRosterSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, i) => bytes[i] === byte))) {
    throw new Refusal('invalid', `This is a workbook, not a CSV file. ${SAVE_AS_CSV}`);
  }
  // UTF-16 without a byte-order mark can pass for UTF-8, but no CSV text has a zero byte.
  if (bytes.includes(0)) {
    throw new Refusal('invalid', `This file is UTF-16 or is not text. ${SAVE_AS_CSV}`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Refusal('invalid', `This file is not UTF-8 text. ${SAVE_AS_CSV}`);
  }
}
