import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

export type Cell = string | number | undefined;

/** Without it, Excel reads the file in a local code page. */
const BYTE_ORDER_MARK = '\ufeff';
export const LINE_END = '\r\n';

/** Papa Parse's own pattern misses leading spaces, full-width signs and text of several lines. */
const QUOTING = { escapeFormulae: /^[\t\r]|^\s*[=+\-@＝＋－＠]/ };

/** Cells as part of a line: quoted where needed, and with an apostrophe before any formula. */
export function csvCells(cells: readonly Cell[]): string {
  return Papa.unparse([cells], QUOTING);
}

/** Each block is one or more lines, with their line ends. */
export function csvFile(headings: readonly string[], blocks: readonly string[]): string {
  return BYTE_ORDER_MARK + csvCells(headings) + LINE_END + blocks.join('');
}

const MINUTE_MS = 60_000;

/** Gives a writer of local times in the form that spreadsheets read as a time in any language. */
export function timeWriter(): (at: number) => string {
  // A tryout has many ratings in each minute, and formatting is the dearest part of a row.
  const minutes = new Map<number, string>();
  return (at) => {
    const minute = Math.floor(at / MINUTE_MS);
    let start = minutes.get(minute);
    if (start === undefined) minutes.set(minute, (start = lightFormat(at, 'yyyy-MM-dd HH:mm:')));
    const seconds = Math.floor((at - minute * MINUTE_MS) / 1000);
    return start + (seconds < 10 ? `0${seconds}` : seconds);
  };
}
