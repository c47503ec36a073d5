import { median } from './layout';
import type { CsvRecord } from './records';

export interface LineFault {
  line: number;
  reason: string;
}

/** Two stray quotes, such as ditto marks, make valid CSV with whole rows inside one cell. */
function swallowedLines(record: CsvRecord, header: CsvRecord, separator: string): number[] {
  const separatorsIn = (text: string): number => text.split(separator).length - 1;
  // In prose, a space and more words follow every comma.
  const suspects = record.spanning.filter(({ text }) =>
    text.split(separator).some((after, i) => i > 0 && !/^\s+\S/.test(after)),
  );
  if (suspects.length === 0) return [];
  const holdsRows =
    record.width !== header.width ||
    separatorsIn(record.cells.join('')) >= header.cells.length - 1 ||
    // The quotes open and close in the same column.
    suspects.some(
      ({ column, text }) =>
        column > 0 && separatorsIn(text.slice(text.lastIndexOf('\n'))) === column,
    );
  if (!holdsRows) return [];
  const lines = record.spanning
    .map(({ text }) => text)
    .join('')
    .split('\n');
  return lines.map((_, offset) => record.line + offset);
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

/** Gives a check for rows whose cells may not be under their headings. It lists their lines. */
export function alignmentCheck(
  header: CsvRecord,
  body: CsvRecord[],
  separator: string,
): (record: CsvRecord) => LineFault[] {
  // Some programs end every row but the header with a separator.
  const usualWidth = Math.max(header.width, median(body.map(({ width }) => width)));
  const separatorName = separator === ',' ? 'comma' : 'semicolon';
  let shapes: Set<string>[] | undefined;

  return (record) => {
    const { line } = record;
    const swallowed = swallowedLines(record, header, separator);
    if (swallowed.length > 0) {
      const reason = `A quotation mark (") joins lines ${line} to ${swallowed.at(-1)} into one row. Remove it.`;
      return swallowed.map((each) => ({ line: each, reason }));
    }
    if (record.hasStrayQuote) {
      return [{ line, reason: 'A quotation mark (") is out of place. Remove it.' }];
    }
    const widths = `This row has ${record.width} cells, but the header has ${header.width}.`;
    if (record.cells.length > header.width || record.width > usualWidth) {
      const cure = `Remove the extra ${separatorName}, or put the text that has it in quotation marks.`;
      return [{ line, reason: `${widths} ${cure}` }];
    }
    if (record.width < header.cells.length) {
      shapes ??= columnShapes(header, body);
      const cure = `Add a ${separatorName} for each empty cell.`;
      if (hasSlidLeft(record, shapes)) return [{ line, reason: `${widths} ${cure}` }];
    }
    return [];
  };
}
