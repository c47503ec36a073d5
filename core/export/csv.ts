import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

export type Cell = string | number | undefined;

/** Without it, Excel reads the file in a local code page. */
const BYTE_ORDER_MARK = '\ufeff';
export const LINE_END = '\r\n';

const SIGN = '[=+\\-@＝＋－＠]';
/**
 * Where a spreadsheet that splits at semicolons or tabs starts a new cell inside one of ours: it
 * ignores quotation marks that follow a comma.
 */
const INNER_START = '[;\\t\\r\\n](?:[^\\S\\t\\r\\n]|")*';
const INNER_FORMULA = new RegExp(`${INNER_START}(?=${SIGN})`, 'g');
const GUARD = new RegExp(`(^|${INNER_START})'(?='*${SIGN})`, 'g');

const QUOTING = {
  // Papa Parse's own pattern misses leading spaces, full-width signs and text of several lines.
  escapeFormulae: new RegExp(`^[\\t\\r]|^\\s*${SIGN}`),
  quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
};

/** Cells as part of a line: quoted where needed, and with an apostrophe before any formula. */
export function csvCells(cells: readonly Cell[]): string {
  const guarded = cells.map((cell) =>
    typeof cell === 'string' ? cell.replace(INNER_FORMULA, "$&'") : cell,
  );
  return Papa.unparse([guarded], QUOTING);
}

/** Doubles a typed apostrophe that `withoutGuards` would take for one of ours. */
export function keepingApostrophes(text: string): string {
  return text.replace(GUARD, "$&'");
}

/** A cell's text without the apostrophes that `csvCells` put before formulas. */
export function withoutGuards(cell: string): string {
  return cell.replace(GUARD, '$1');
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
