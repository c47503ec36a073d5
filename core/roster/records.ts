import Papa from 'papaparse';

/** One CSV record that is not blank. */
export interface CsvRecord {
  /** The line of the file on which it starts, from 1. */
  line: number;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
  /** How many cells were written, the empty ones at the end included. */
  width: number;
  hasStrayQuote: boolean;
}

const STRAY_QUOTE = '\0';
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
      return NICKNAME_FIRST.test(rest) ? `${before} "${rest}` : `${before}${STRAY_QUOTE}`;
    },
  );
}

function lineBreaksIn(cell: string): number {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** The first `most` records of a text that came from `rosterText`. */
export function readRecords(text: string, separator: string, most: number): CsvRecord[] {
  const records: CsvRecord[] = [];
  let line = 1;
  Papa.parse<string[]>(settleQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step: ({ data }, parser) => {
      const cells = data.map((cell) => cell.trim());
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0) {
        const hasStrayQuote = cells.includes(STRAY_QUOTE);
        records.push({ line, cells, width: data.length, hasStrayQuote });
      }
      line += data.reduce((lines, cell) => lines + lineBreaksIn(cell), 1);
      if (records.length >= most) parser.abort();
    },
  });
  return records;
}
