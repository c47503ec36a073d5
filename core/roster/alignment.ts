import { median } from './layout';
import type { CsvRecord } from './records';

export interface LineFault {
  line: number;
  reason: string;
}

/** Two stray quotes, such as ditto marks, make valid CSV with whole rows inside one cell. */
function swallowedLines(record: CsvRecord, header: CsvRecord, separator: string): number[] {
  const spanning = record.cells.filter((cell) => cell.includes('\n')).join('');
  if (spanning === '') return [];
  // In prose a space follows the comma.
  const separators = spanning.split(separator).filter((part) => !part.startsWith(' ')).length - 1;
  if (separators < header.cells.length - 1) return [];
  return spanning.split('\n').map((_, offset) => record.line + offset);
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

  return (record) => {
    const { line } = record;
    if (record.hasStrayQuote) {
      return [{ line, reason: 'A quotation mark (") is out of place. Remove it.' }];
    }
    const swallowed = swallowedLines(record, header, separator);
    if (swallowed.length > 0) {
      const reason = `A quotation mark (") joins lines ${line} to ${swallowed.at(-1)} into one row. Remove it.`;
      return swallowed.map((each) => ({ line: each, reason }));
    }
    if (record.cells.length > header.width || record.width > usualWidth) {
      const reason = `This row has ${record.width} cells, but the header has ${header.width}. Remove the extra ${separatorName}, or put the text that has it in quotation marks.`;
      return [{ line, reason }];
    }
    return [];
  };
}
