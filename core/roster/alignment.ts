import { LIMITS } from '../fields/limits';
import { valueIn } from './cells';
import { median, SEPARATOR_NAMES } from './layout';
import { STRAY_QUOTE, type CsvRecord } from './records';

/** Enough for the file to be refused as too long. */
const MOST_LINES = 3 * LIMITS.rosterRows;

/** A row that cannot be imported. Its cells serve only to say whose it is. */
export interface RowFault extends Pick<CsvRecord, 'line' | 'row' | 'cells'> {
  reason: string;
}

export function faultOf({ line, row, cells }: CsvRecord, reason: string): RowFault {
  return { line, row, cells: cells.map((cell) => cell.replace(STRAY_QUOTE, '')), reason };
}

/** Tells a year from a bib, a date, an age group and a name. */
function shapeOf(cell: string): string {
  if (/^(19|20)\d\d$/.test(cell)) return 'year';
  if (/^\d+$/.test(cell)) return 'number';
  return /^\d+[/.-]\d/.test(cell) ? 'date' : /\d/.test(cell) ? 'code' : 'words';
}

/** The shapes that each column has in the rows where no cell is missing. */
function columnShapes(header: CsvRecord, body: CsvRecord[]): Set<string>[] {
  const shapes = header.cells.map(() => new Set<string>());
  for (const { cells, width } of body) {
    if (width < header.cells.length) continue;
    cells.forEach((cell, column) => cell && shapes[column]?.add(shapeOf(cell)));
  }
  return shapes;
}

/** A short row may only lack its last cells. It has slid if a cell suits the next column alone. */
function hasSlidLeft({ cells }: CsvRecord, shapes: Set<string>[]): boolean {
  return cells.some((cell, column) => {
    const [own, next] = [shapes[column], shapes[column + 1]];
    const shape = shapeOf(cell);
    return cell !== '' && own?.size !== 0 && !own?.has(shape) && next?.has(shape);
  });
}

/** Whether a line has no words where the other rows have numbers. */
function fitsColumns(cells: string[], shapes: Set<string>[]): boolean {
  const isText = (shape: string): boolean => shape === 'words' || shape === 'code';
  const fits = (seen: Set<string>, cell: string): boolean =>
    !cell || seen.size === 0 || !isText(shapeOf(cell)) || [...seen].some(isText);
  return shapes.every((seen, column) => fits(seen, valueIn(cells[column] ?? '')));
}

/**
 * Two stray quotes, such as ditto marks, make valid CSV with whole rows inside one cell. This gives
 * those rows, and none for an ordinary note of several lines.
 */
function swallowedRows(
  record: CsvRecord,
  header: CsvRecord,
  separator: string,
  shapes: () => Set<string>[],
): string[][] {
  // In prose, a space and more words follow every comma.
  const suspects = record.spanning.filter(({ text }) =>
    text.split(separator).some((after, i) => i > 0 && !/^\s+\S/.test(after)),
  );
  if (suspects.length === 0) return [];
  const written = [...record.cells, ...Array<string>(record.width - record.cells.length).fill('')];
  for (const { column, text } of record.spanning) written[column] = text;
  const lines = written
    .join(separator)
    .split('\n', MOST_LINES)
    .map((line) => line.split(separator).map((cell) => cell.trim()));
  const filled = lines.filter((cells) => cells.some(Boolean));
  const opensWithDitto = suspects.some(({ text }) => text.startsWith(separator));
  const rowCount = filled.filter(
    (cells) =>
      cells.length >= header.cells.length &&
      (record.width !== header.width || fitsColumns(cells, shapes())),
  ).length;
  return opensWithDitto || rowCount * 2 > filled.length ? lines : [];
}

export interface Alignment {
  isReadable: boolean;
  faults: RowFault[];
}

/** Gives a check for rows whose cells may not be under their headings. */
export function alignmentCheck(
  header: CsvRecord,
  body: CsvRecord[],
  separator: string,
): (record: CsvRecord) => Alignment {
  // Some programs end every row but the header with a separator.
  const usualWidth = Math.max(header.width, median(body.map(({ width }) => width)));
  const separatorName = SEPARATOR_NAMES[separator];
  let knownShapes: Set<string>[] | undefined;
  const shapes = (): Set<string>[] => (knownShapes ??= columnShapes(header, body));

  function misplacement(record: CsvRecord): string | undefined {
    if (record.hasStrayQuote) return 'A quotation mark (") is out of place. Remove it.';
    const widths = `This row has ${record.width} cells, but the header has ${header.width}.`;
    if (record.cells.length > header.width || record.width > usualWidth) {
      return `${widths} Remove the extra ${separatorName}, or put the text that has it in quotation marks.`;
    }
    const hasSlid = record.width < header.cells.length && hasSlidLeft(record, shapes());
    return hasSlid ? `${widths} Add a ${separatorName} for each empty cell.` : undefined;
  }

  return (record) => {
    const misplaced = misplacement(record);
    const swallowed = swallowedRows(record, header, separator, shapes);
    if (swallowed.length === 0) {
      return { isReadable: !misplaced, faults: misplaced ? [faultOf(record, misplaced)] : [] };
    }
    const { line, spanning } = record;
    const reason = `A quotation mark (") joins lines ${line} to ${line + swallowed.length - 1} of the file into one row. Remove it.`;
    const faults = swallowed.map((cells, at) =>
      faultOf({ ...record, line: line + at, cells }, reason),
    );
    // If the quote opens in the last column, the first athlete's own cells are all in place.
    const isReadable =
      !misplaced && spanning[0]!.column === header.width - 1 && /^\S/.test(spanning[0]!.text);
    return { isReadable, faults: faults.slice(Number(isReadable)) };
  };
}
