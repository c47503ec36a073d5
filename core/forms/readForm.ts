import { withoutGuards } from '../export/csv';
import { LIMITS } from '../fields/limits';
import { Refusal } from '../protocol/errors';
import { readRecords, STRAY_QUOTE } from '../roster/records';
import { readShared } from './formCsv';
import { guessOutline } from './guessOutline';
import { headsAthletes, isHeader, isTable, skillsAcross, skillsDown } from './guessTable';
import { listIn } from './label';
import { linesOf, mostly, type Line, type Row } from './lines';
import { readingOf, type Reading } from './reading';

const MOST_MEGABYTES = 4;
const MOST_LINES = 5000;
/** Of a text that has to be guessed at. A shared form is bounded by its size alone. */
const MOST_CHARACTERS = 100_000;
const LONGEST_LINE = 2 * LIMITS.guidance;
/** Where a header row is looked for. */
const OPENING = { rows: 30, characters: 16 * 1024, cell: 200 };
const SEPARATORS = ['\t', '|', ',', ';', ' / '];

const COPY_LESS = 'Copy only the events and skills.';
const NOT_TEXT =
  'This file is not plain UTF-8 text. Open it, copy the form and paste it here, or save it as CSV UTF-8.';
/** PDF, RTF, HTML, XML and JSON, or the zero bytes of a workbook or of UTF-16. */
const OTHER_FORMAT = /^\s*(%PDF|\{|<[a-z!?])|\0/i;

function refuse(message: string): never {
  throw new Refusal('invalid', message);
}

/** Call it with the size that the picker reports, so that a huge file is never read. */
export function checkFormSize(byteCount: number): void {
  if (byteCount > MOST_MEGABYTES * 1024 * 1024)
    refuse(`This is larger than ${MOST_MEGABYTES} MB. ${COPY_LESS}`);
}

function checked(rows: Row[]): Row[] {
  const cells = rows.flatMap((row) => row.cells);
  if (rows.length > MOST_LINES) refuse(`This has more than ${MOST_LINES} lines. ${COPY_LESS}`);
  if (cells.some((text) => text.length > LONGEST_LINE))
    refuse(`A line has more than ${LONGEST_LINE} characters. Put each skill on a line of its own.`);
  if (cells.join(' ').length > MOST_CHARACTERS)
    refuse(`This has more than 100,000 characters. ${COPY_LESS}`);
  return rows;
}

function rowsOf(text: string, separator: string, most: number = MOST_LINES + 1): Row[] {
  if (separator === ' / ') return rowsOf(text.replaceAll(separator, '\t'), '\t', most);
  // A Markdown table has bars around its rows, and a rule under its header.
  const bare = separator === '|' ? text.replace(/^[|: -]+$|^ *\||\*\*/gm, '') : text;
  const plain = (cell: string): string =>
    (cell.length > LONGEST_LINE ? cell : withoutGuards(cell)).replace(STRAY_QUOTE, '"');
  const records = readRecords(bare, separator, most);
  return records.map(({ line, cells }) => ({ line, cells: cells.map(plain) }));
}

/** The rows under the separator that gives the topmost header, and that header's position. */
function findTable(text: string, test: (row: Row) => boolean): [Row[], number] | undefined {
  const isShort = ({ cells }: Row): boolean => cells.every(({ length }) => length < OPENING.cell);
  const [top] = SEPARATORS.flatMap((separator) => {
    const opening = rowsOf(text.slice(0, OPENING.characters), separator, OPENING.rows);
    const at = opening.findIndex((row) => row.cells[1] !== undefined && isShort(row) && test(row));
    return at < 0 ? [] : { separator, at, line: opening[at]!.line };
  }).sort((a, b) => a.line - b.line);
  return top && [rowsOf(text, top.separator), top.at];
}

function withoutHeader(text: string): Line[] {
  const texts = (/^[^\n:(/]*$/.test(text.trim()) && listIn(text)) || text.split('\n');
  checked(texts.slice(0, MOST_LINES + 1).map((cell) => ({ line: 0, cells: [cell] })));
  const filled = texts.filter((line) => line.trim());
  // Prose has commas too, but with a space after them.
  const separator = [/\t/, /\|/, /,(?! )/, /;(?! |$)/].findIndex((sign) =>
    mostly(filled, (line) => sign.test(line)),
  );
  const rows = separator < 0 ? [] : rowsOf(text, SEPARATORS[separator]!);
  if (isTable(rows)) return skillsDown(rows);
  // A spreadsheet quotes a cell of its only column if the cell has a comma. Markdown adds bars.
  const unquoted = texts.map((line) => line.replace(/^"([^"]*)"$|,+$|^\| ?|\|$/g, '$1'));
  return guessOutline(linesOf(unquoted.map((line, at) => ({ line: at + 1, text: line }))));
}

/** The first guess at a form from a document or a spreadsheet. Refuses what is too long, or not text. */
export function readForm(pasted: string): Reading {
  checkFormSize(pasted.length);
  if (OTHER_FORMAT.test(pasted)) refuse(NOT_TEXT);
  const text = pasted
    .replace(/^\ufeff?(sep=.(?=[\r\n]))?/, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const down = findTable(text, isHeader);
  const shared = down && !down[0][MOST_LINES] && readShared(down[0]);
  if (down) return shared || readingOf(skillsDown(checked(down[0]), down[1]));
  const across = findTable(text, headsAthletes);
  return readingOf(across ? skillsAcross(checked(across[0]), across[1]) : withoutHeader(text));
}

export function readFormFile(bytes: Uint8Array): Reading {
  checkFormSize(bytes.length);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    refuse(NOT_TEXT);
  }
  return readForm(text);
}
