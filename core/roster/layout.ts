import { LIMITS } from '../fields/limits';
import { hasSeveralWords } from './fullName';
import { meaningOf, type RosterField } from './headings';
import { readRecords, type CsvRecord } from './records';

/** How far down the header row is looked for. */
export const OPENING_ROWS = 50;
const OPENING_CHARACTERS = 64 * 1024;

export const SEPARATOR_NAMES: Record<string, string> = {
  ',': 'comma',
  ';': 'semicolon',
  '\t': 'tab',
  '|': 'bar',
};

/** Headings that are also answers (a role, a base, "No", "Group 1"), or labels in a title. */
const DOUBTFUL_HEADING = /^(first|last|no|(div|division|group|year|category) ?1)$|:$/i;
const NAME_WORD = /name|nom|first/i;
const NUMBER_DATE_OR_EMAIL = /^\d[\d/.-]*$|\w@\w/;

export interface Layout {
  separator: string;
  headerRow: number;
  /** Whether any heading has a usual name. */
  isRecognised: boolean;
}

export function filledCount(record: CsvRecord): number {
  return record.cells.filter(Boolean).length;
}

export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}

export function holdsData({ cells }: CsvRecord): boolean {
  return cells.some((cell) => NUMBER_DATE_OR_EMAIL.test(cell));
}

/** How many fields the row names, and whether it could not be an athlete's row or a title. */
export function headingsIn(record: CsvRecord): { count: number; isSure: boolean } {
  const fields = new Set<RosterField>();
  let isSure = false;
  for (const cell of record.cells.slice(0, LIMITS.rosterColumns)) {
    const field = meaningOf(cell)?.field;
    if (!field) continue;
    fields.add(field);
    const isRole = field === 'fullName' && !NAME_WORD.test(cell);
    isSure ||= !isRole && !DOUBTFUL_HEADING.test(cell);
  }
  isSure ||=
    fields.size === filledCount(record) || (fields.has('firstName') && fields.has('lastName'));
  return { count: fields.size, isSure };
}

/** "Player" is a heading if it has full names under it. */
function headsNames(header: CsvRecord, records: CsvRecord[]): boolean {
  const column = header.cells
    .slice(0, LIMITS.rosterColumns)
    .findIndex((cell) => meaningOf(cell)?.field === 'fullName');
  const below = records
    .filter(({ row }) => row > header.row)
    .map(({ cells }) => cells[column] ?? '');
  return below.filter(hasSeveralWords).length * 2 > below.length;
}

const SCORE = { data: 0, words: 1, doubtful: 2, sure: 20 };

/**
 * A sure header wins wherever it is. Failing that, the first full row of words does, so that a later
 * row is never taken for the header because one of its answers is "Player".
 */
function bestHeader(records: CsvRecord[], usual: number): { row: number; score: number } {
  let best = { row: 0, score: -1 };
  let widestWords = 0;
  for (const record of records) {
    const filled = filledCount(record);
    if (filled * 2 <= usual) continue;
    const { count, isSure } = headingsIn(record);
    const isWords = !holdsData(record) && !record.cells[0]?.endsWith(':');
    const named = count + count / filled;
    let score = SCORE.data;
    if (isSure) score = SCORE.sure + named;
    else if (isWords && widestWords < usual && headsNames(record, records))
      score = SCORE.doubtful + named;
    else if (isWords && filled >= usual) score = SCORE.words;
    if (isWords) widestWords = Math.max(widestWords, filled);
    if (score > best.score) best = { row: record.row, score };
  }
  return best;
}

/** Finds the separator and the header row together, since a title can mislead about either. */
export function findLayout(text: string): Layout | null {
  const opening = text.slice(0, OPENING_CHARACTERS);
  if (!/[^\s,;|"]/.test(opening)) return null;
  const tried = Object.keys(SEPARATOR_NAMES)
    .filter((separator) => separator === ',' || opening.includes(separator))
    .map((separator) => {
      const records = readRecords(opening, separator, OPENING_ROWS);
      const usual = median(records.map(filledCount));
      const { row, score } = bestHeader(records, usual);
      // With the wrong separator every line is one cell of words, so words alone prove nothing.
      return { separator, usual, row, score: score > SCORE.words ? score : 0 };
    });
  const { separator, row, score } = tried.sort(
    (a, b) => b.score - a.score || b.usual - a.usual,
  )[0]!;
  return { separator, headerRow: row, isRecognised: score > 0 };
}
