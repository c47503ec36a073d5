import Papa from 'papaparse';

/** One CSV record that is not blank. */
export interface CsvRecord {
  /** The line of the file on which it starts, from 1. */
  line: number;
  /** Its number in a spreadsheet, where a cell with line breaks stays on one row. */
  row: number;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
  /** How many cells were written, the empty ones at the end included. */
  width: number;
  hasStrayQuote: boolean;
  /** The cells that hold a line break, untrimmed. */
  spanning: { column: number; text: string }[];
}

/** Stands in a cell for an opening quote that never closes. */
export const STRAY_QUOTE = '\0';
/** What follows the opening quote in `"AJ" Arlo`. */
const NICKNAME_FIRST = /^[^"]+"[^"]+$/;

/**
 * Papa Parse reads from a stray opening quote through every later row, and overlooks an opening
 * quote that follows a space. This leaves a quote at the start of a cell only where it closes.
 */
function settleQuotes(text: string, separator: string): string {
  const end = `${separator}\\n`;
  const closed = `([^"]*(?:""[^"]*)*)" *(?=[${end}]|$)`;
  return text.replace(
    new RegExp(`(^|[${end}]) *"(?:${closed}|([^${end}]*))`, 'g'),
    (_, before: string, quoted: string | undefined, rest: string) => {
      if (quoted !== undefined) return `${before}"${quoted}"`;
      return before + (NICKNAME_FIRST.test(rest) ? ' "' : STRAY_QUOTE) + rest;
    },
  );
}

/** The first `most` records of a text that came from `rosterText`. */
export function readRecords(text: string, separator: string, most: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  let line = 1;
  // Excel hides the line that names the separator.
  let row = /^sep=.\n/i.test(text) ? -1 : 0;
  Papa.parse<string[]>(settleQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step: ({ data }, parser) => {
      const start = line++;
      row += 1;
      const spanning: CsvRecord['spanning'] = [];
      const cells = data.map((cell, column) => {
        if (cell.includes('\n')) {
          spanning.push({ column, text: cell });
          line += cell.split('\n').length - 1;
        }
        return cell.trim();
      });
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0) {
        const hasStrayQuote = cells.some((cell) => cell.startsWith(STRAY_QUOTE));
        records.push({ line: start, row, cells, width: data.length, hasStrayQuote, spanning });
      }
      if (records.length >= most) parser.abort();
    },
  });
  return records;
}
