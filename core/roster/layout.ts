import { LIMITS } from '../limits';
import { meaningOf } from './headings';
import { readRecords, type CsvRecord } from './records';

/** How far down the header row is looked for. */
export const OPENING_ROWS = 50;
const OPENING_CHARACTERS = 64 * 1024;

/** Tabs and bars are tried only so that the refusal can name them. */
const SEPARATORS = [',', ';', '\t', '|'];

export interface Layout {
  separator: string;
  headerLine: number;
  /** Whether any heading has a usual name. */
  isRecognised: boolean;
}

export function filledCount(record: CsvRecord): number {
  return record.cells.filter(Boolean).length;
}

export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** The number of fields that the row names. Their share of the row settles a tie. */
function headerScore(record: CsvRecord): number {
  const meanings = record.cells.slice(0, LIMITS.rosterColumns).map(meaningOf);
  const fields = new Set(meanings.flatMap((meaning) => meaning?.field ?? [])).size;
  return fields + fields / filledCount(record);
}

/** Finds the separator and the header row together, since a title can mislead about either. */
export function findLayout(text: string): Layout | null {
  const opening = text.slice(0, OPENING_CHARACTERS);
  if (!/[^\s,;]/.test(opening)) return null;
  let best: { separator: string; headerLine: number; score: number; usual: number } | undefined;
  for (const separator of SEPARATORS) {
    if (best && !opening.includes(separator)) continue;
    const records = readRecords(opening, separator, OPENING_ROWS);
    const usual = median(records.map(filledCount));
    for (const record of records) {
      if (filledCount(record) * 2 <= usual) continue;
      const score = headerScore(record);
      if (!best || score > best.score || (score === best.score && usual > best.usual)) {
        best = { separator, headerLine: record.line, score, usual };
      }
    }
  }
  if (!best) return null;
  return { separator: best.separator, headerLine: best.headerLine, isRecognised: best.score > 0 };
}
