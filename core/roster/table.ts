import { Refusal } from '../protocol/errors';
import { LIMITS } from '../fields/limits';
import { alignmentCheck, faultOf, type RowFault } from './alignment';
import { meaningOf } from './headings';
import { filledCount, findLayout, headingsIn, holdsData, OPENING_ROWS } from './layout';
import { readRecords, type CsvRecord } from './records';
import { rosterText, SAVE_AS_CSV } from './text';

export type RosterRow = Pick<CsvRecord, 'line' | 'row' | 'cells'>;

export interface RosterTable {
  header: RosterRow;
  /** The file's first rows, any of which the user may choose as the header. */
  opening: RosterRow[];
  /** One for each column; a column without a heading is "Column 3". */
  headers: string[];
  rows: RosterRow[];
  /** Rows that no mapping can make sense of. */
  unreadable: RowFault[];
}

/** Leaves room for a title, and for a header repeated above every row. */
const MOST_RECORDS = OPENING_ROWS + 2 * LIMITS.rosterRows + 1;
/** HTML and XML, which some sites offer as a spreadsheet, and JSON. */
const OTHER_FORMAT = /^\s*(<[a-z!?]|(\[\s*)?\{)/i;

function refuse(message: string): never {
  throw new Refusal('invalid', message);
}

function refuseLength(): never {
  const most = LIMITS.rosterRows.toLocaleString('en-US');
  refuse(`This file has more than ${most} rows. Split it into smaller files.`);
}

/** Drops the header where it comes again, as it does in pasted exports and printed pages. */
function withoutRepeats(header: CsvRecord, records: CsvRecord[]): CsvRecord[] {
  const headings = header.cells.map((cell) => cell.toLowerCase());
  const usual = new Set(headings.filter((_, column) => meaningOf(header.cells[column] ?? '')));
  return records.filter((record) => {
    const lowered = record.cells.map((cell) => cell.toLowerCase());
    if (lowered.every((cell, column) => cell === headings[column])) return false;
    if (new Set(lowered.filter((cell) => usual.has(cell))).size < 2) return true;
    if (!headingsIn(record).isSure) return true;
    refuse(
      `Row ${record.row} starts another table with different columns. Save each table as its own file.`,
    );
  });
}

/** A title is passed over, but sorting a spreadsheet can also put athletes above the header. */
function faultsAbove(header: CsvRecord, records: CsvRecord[]): RowFault[] {
  const half = Math.max(1, filledCount(header) / 2);
  const reason = `This row is above the header in row ${header.row}. If it is an athlete, move it below.`;
  return records
    .filter((record) => filledCount(record) > half && !/^#|:$/.test(record.cells[0] ?? ''))
    .map((record) => faultOf(record, reason));
}

/** Reads a CSV file into headings and rows, or refuses it with the cause and the cure. */
export function readTable(bytes: Uint8Array, chosenHeaderRow?: number): RosterTable {
  const text = rosterText(bytes);
  if (OTHER_FORMAT.test(text)) refuse(`This is a web page or data file, not CSV. ${SAVE_AS_CSV}`);
  const { separator, headerRow, isRecognised } =
    findLayout(text) ?? refuse('This file is empty. Pick a file with a header row and athletes.');

  const records = readRecords(text, separator, MOST_RECORDS);
  if (records.length === MOST_RECORDS) refuseLength();
  const headerIndex = records.findIndex(({ row }) => row === (chosenHeaderRow ?? headerRow));
  const header = records[headerIndex];
  if (!header || header.hasStrayQuote) {
    refuse(`A quotation mark (") is out of place near row ${header?.row ?? headerRow}. Remove it.`);
  }
  const isGuess = !isRecognised && chosenHeaderRow === undefined;
  if (isGuess && holdsData(header)) {
    refuse(
      'This file has no header row. Add a first row that names the columns, such as “First name, Last name, Bib”.',
    );
  }
  const body = withoutRepeats(header, records.slice(headerIndex + 1));
  if (body.length > LIMITS.rosterRows) refuseLength();
  if (body.length === 0) refuse(`This file has no athletes below the header in row ${header.row}.`);

  const rows: RosterRow[] = [];
  const unreadable = faultsAbove(header, records.slice(0, headerIndex));
  if (isGuess) {
    const reason = 'This row was read as the header. If it is an athlete, add a header above it.';
    unreadable.push(faultOf(header, reason));
  }
  const alignmentOf = alignmentCheck(header, body, separator);
  for (const record of body) {
    const { isReadable, faults } = alignmentOf(record);
    if (isReadable) rows.push({ line: record.line, row: record.row, cells: record.cells });
    for (const fault of faults) unreadable.push(fault);
    if (rows.length + unreadable.length > MOST_RECORDS) refuseLength();
  }

  const columns = rows.reduce((most, row) => Math.max(most, row.cells.length), header.cells.length);
  if (columns > LIMITS.rosterColumns) {
    refuse(`This file has more than ${LIMITS.rosterColumns} columns. Delete those you don’t need.`);
  }
  const headers = Array.from(
    { length: columns },
    (_, column) => header.cells[column]?.replace(/\s+/g, ' ') || `Column ${column + 1}`,
  );
  return {
    header,
    opening: records.slice(0, OPENING_ROWS).filter(({ row }) => row > 0),
    headers,
    rows,
    unreadable,
  };
}
