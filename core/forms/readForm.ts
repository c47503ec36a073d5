import { Refusal } from '../protocol/errors';
import { withoutGuards } from '../export/csv';
import { LIMITS } from '../fields/limits';
import { readRecords, STRAY_QUOTE } from '../roster/records';
import type { FormReading } from './form';
import { gridOutline, headsAthletes, skillsAcross, withWeightsMarked } from './grid';
import { headerColumns } from './header';
import { listIn } from './label';
import { unreadLine, type CellLine, type SourceLine } from './lines';
import { readOutline } from './outline';
import { readTable } from './table';

const MOST_MEGABYTES = 4;
const MOST_LINES = 5000;
const LONGEST_OUTLINE = 100_000;
const LONGEST_LINE = 2 * LIMITS.guidance;
/** How far down a header row is looked for. */
const OPENING_ROWS = 30;
const OPENING_CHARACTERS = 16 * 1024;
const SEPARATORS = ['\t', ',', ';', '|'];

const TOO_MANY = `A tryout can have at most ${LIMITS.eventsPerTryout} events and ${LIMITS.skillsPerTryout} skills, and this has more.`;
const NOT_TEXT =
  'This file is not plain UTF-8 text. Open it, copy the form and paste it here, or save it as CSV UTF-8.';
/** PDF, RTF, HTML, XML and JSON, or the zero bytes of a workbook or of UTF-16. */
const OTHER_FORMAT = /^\s*(%PDF|\{|<[a-z!?])|\0/i;

function refuse(message: string): never {
  throw new Refusal('invalid', message);
}

/** Call it with the size that the picker reports, so that a huge file is never read. */
export function checkFormSize(byteCount: number): void {
  if (byteCount <= MOST_MEGABYTES * 1024 * 1024) return;
  refuse(`This is larger than ${MOST_MEGABYTES} MB. Copy only the events and skills.`);
}

function checkLength(lines: number, texts: readonly string[]): void {
  if (lines > MOST_LINES)
    refuse(`This has more than ${MOST_LINES} lines. Copy only the events and skills.`);
  if (texts.some((text) => text.length > LONGEST_LINE)) {
    refuse(`A line has more than ${LONGEST_LINE} characters. Put each skill on a line of its own.`);
  }
}

function rowsOf(text: string, separator: string, most: number): CellLine[] {
  // A Markdown table has bars around its rows, and a rule under its header.
  const bare = separator === '|' ? text.replace(/^[|: -]+$|^ *\||\*\*/gm, '') : text;
  return readRecords(bare, separator, most).map(({ line, cells: written }) => {
    const cells = written
      .slice(0, LIMITS.rosterColumns)
      .map((cell) =>
        (cell.length > LONGEST_LINE ? cell : withoutGuards(cell)).replace(STRAY_QUOTE, '"'),
      );
    return { line, cells, text: cells.join('\t') };
  });
}

function allRows(text: string, separator: string): CellLine[] {
  const rows = rowsOf(text, separator, MOST_LINES + 1);
  checkLength(
    rows.length,
    rows.flatMap(({ cells }) => cells),
  );
  return rows;
}

/** Rows as lines of an outline, with the blank lines between them put back. */
function spaced(rows: readonly CellLine[]): SourceLine[] {
  return rows.flatMap((row, index) =>
    row.line > (rows[index - 1]?.line ?? 0) + 1 ? [{ line: row.line - 1, text: '' }, row] : [row],
  );
}

interface Header {
  separator: string;
  index: number;
}

/** The topmost row that `isHeader` under any separator. */
function findHeader(text: string, isHeader: (row: CellLine) => unknown): Header | undefined {
  const found = SEPARATORS.flatMap((separator) => {
    const opening = text.includes(separator)
      ? rowsOf(text.slice(0, OPENING_CHARACTERS), separator, OPENING_ROWS)
      : [];
    const index = opening.findIndex(
      (row) => row.cells.every((cell) => cell.length <= LIMITS.rubricText) && isHeader(row),
    );
    return index < 0 ? [] : [{ separator, index, line: opening[index]!.line }];
  });
  return found.sort((a, b) => a.line - b.line)[0];
}

function readSkillsDown(text: string, { separator, index }: Header): FormReading {
  const rows = allRows(text, separator);
  if (rows.length > 2 * LIMITS.skillsPerTryout) refuse(TOO_MANY);
  const table = readTable(rows, index);
  if (rows.slice(index + 1).some(({ cells }) => cells.length > 1)) return table;
  // With names alone in one column, only their look tells an event from a skill.
  const { form, unread } = readOutline(spaced(rows).filter((row) => row !== rows[index]));
  return { form: { ...table.form, ...form }, unread };
}

function readSkillsAcross(text: string, { separator, index }: Header): FormReading {
  const rows = rowsOf(text, separator, index + 2);
  const header = rows[index]!;
  const above = rows[index - 1]?.cells[0] === '' ? rows[index - 1] : undefined;
  const { form, unread } = readOutline(skillsAcross(header, above));
  const others = rows.filter((row) => row !== above && row !== header);
  const reason = `Only the headings on line ${header.line} were read as skills.`;
  return { form, unread: [...unread, ...others.map((row) => unreadLine(row, reason))] };
}

function readAnyLayout(text: string): FormReading {
  const down = findHeader(text, ({ cells }) => headerColumns(cells));
  if (down) return readSkillsDown(text, down);
  const across = findHeader(text, headsAthletes);
  if (across) return readSkillsAcross(text, across);

  const lines = text.split('\n');
  checkLength(lines.length, lines);
  if (text.length > LONGEST_OUTLINE)
    refuse('This has more than 100,000 characters. Copy only the events and skills.');
  return readWithoutHeader(withWeightsMarked(text));
}

function readWithoutHeader(text: string): FormReading {
  const isOneList = /^[^\n:(/]*$/.test(text.trim());
  const lines = (isOneList && listIn(text)) || text.split('\n');
  const filled = lines.filter((line) => line.trim());
  for (const separator of SEPARATORS) {
    // Prose has commas too, but with a space after them, and not on every line.
    const between = new RegExp(`[${separator}]${/[,;]/.test(separator) ? '(?! )' : ''}`);
    if (filled.filter((line) => between.test(line)).length < 0.7 * filled.length) continue;
    const rows = allRows(text, separator);
    const outline = gridOutline(rows) ?? (separator === '\t' ? undefined : spaced(rows));
    if (outline) return readOutline(outline);
  }
  // A spreadsheet quotes a cell of its only column if the cell has a comma.
  const unquoted = (line: string): string => line.replace(/^"([^"]*)"$/, '$1');
  return readOutline(lines.map((line, index) => ({ line: index + 1, text: unquoted(line) })));
}

/** Reads a form pasted from a document or a spreadsheet, or refuses it with the cause and the cure. */
export function readForm(pasted: string): FormReading {
  checkFormSize(pasted.length);
  if (OTHER_FORMAT.test(pasted)) refuse(NOT_TEXT);
  const text = pasted
    .replace(/^\ufeff?(sep=.(?=[\r\n]))?/, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const { form, unread } = readAnyLayout(text);

  const events = form.events.length;
  const skills = form.events.reduce((count, event) => count + event.skills.length, 0);
  if (skills === 0) {
    refuse(
      'No skills were found. Put each event on a line with its skills under it, or use columns headed Event and Skill.',
    );
  }
  if (events > LIMITS.eventsPerTryout || skills > LIMITS.skillsPerTryout) {
    refuse(TOO_MANY);
  }
  return { form, unread: unread.sort((a, b) => a.line - b.line) };
}

export function readFormFile(bytes: Uint8Array): FormReading {
  checkFormSize(bytes.length);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    refuse(NOT_TEXT);
  }
  return readForm(text);
}
