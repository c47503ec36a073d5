import { eventsAcross, isHeader, skillsDown } from './guessTable';
import { isProse } from './kinds';
import { readLabel } from './label';
import { isSameLevel, joined, wholeText, type Line, type Part, type Row } from './lines';
import { readingOf, type Reading } from './reading';
import { split, type Split } from './splits';

/** What the owner can do to a line. */
export type Correction =
  | { part: Part }
  | { split: Split }
  | { join: true }
  | { leaveOut: 'above' | 'below' }
  /** From this line on, so many lines are one row of a table. */
  | { width: number }
  /** What a table has for each of its rows, or for each of its columns. */
  | { layout: 'skillsDown' | 'eventsAcross' };

/** What sets plain lines apart. */
function shapeOf({ text, gap }: Line): string {
  const { guidance, phrases } = readLabel(text);
  return isProse(text) ? 'prose' : [!guidance, !phrases[0], /^\d/.test(text), gap > 0].join();
}

/** The positions of the other lines that look like this one, and that the correction would change. */
export function likeLines(lines: readonly Line[], at: number, correction: Correction): number[] {
  const line = lines[at]!;
  const way = 'split' in correction ? correction.split : undefined;
  if (!('part' in correction || 'join' in correction || typeof way === 'string')) return [];
  const shape = shapeOf(line);
  const looksAlike = (other: Line): boolean =>
    line.cell || other.cell
      ? line.cell?.column === other.cell?.column && !other.cell?.isHeading
      : isSameLevel(line, other) && (!!line.style || shapeOf(other) === shape);
  return lines.flatMap((other, index) => {
    const changes =
      way === undefined ? index > 0 || !('join' in correction) : !!split(other, way)[1];
    return index !== at && other.part === line.part && looksAlike(other) && changes ? [index] : [];
  });
}

/** A gap wider than the usual one stands for empty cells. */
function folded(lines: readonly Line[], width: number): Row[] {
  const usual = Math.min(...lines.slice(1).map(({ gap }) => gap));
  const cells = lines.flatMap((line, at) => {
    const empty = at === 0 ? 0 : Math.floor((line.gap - usual) / (usual + 1));
    return [...Array<string>(empty).fill(''), wholeText(line)];
  });
  return Array.from({ length: Math.ceil(cells.length / width) }, (_, row) => ({
    line: lines[0]!.line + row,
    cells: cells.slice(row * width, (row + 1) * width),
  }));
}

function rowsOf(cells: readonly Line[]): Row[] {
  const rows = new Map<number, string[]>();
  for (const line of cells) {
    const row = rows.get(line.line) ?? [];
    row[line.cell!.column] = `${row[line.cell!.column] ?? ''} ${wholeText(line)}`.trim();
    rows.set(line.line, row);
  }
  return [...rows]
    .sort(([a], [b]) => a - b)
    .map(([line, row]) => ({ line, cells: Array.from(row, (cell) => cell ?? '') }));
}

const asTable = (rows: Row[]): Line[] => skillsDown(rows, isHeader(rows[0]!));

function corrected(
  lines: readonly Line[],
  chosen: readonly number[],
  correction: Correction,
): Line[] {
  const at = chosen[0]!;
  if ('width' in correction)
    return [...lines.slice(0, at), ...asTable(folded(lines.slice(at), correction.width))];
  if ('layout' in correction) {
    const [first, rows] = [
      lines.findIndex(({ cell }) => cell),
      rowsOf(lines.filter(({ cell }) => cell)),
    ];
    const table = correction.layout === 'skillsDown' ? asTable(rows) : eventsAcross(rows);
    return [...lines.slice(0, first), ...table, ...lines.slice(first).filter(({ cell }) => !cell)];
  }
  if ('leaveOut' in correction) {
    const isOut = (index: number): boolean =>
      correction.leaveOut === 'above' ? index <= at : index >= at;
    return lines.map((line, index) => (isOut(index) ? { ...line, part: 'leftOut' } : line));
  }
  // A column's heading speaks for its cells.
  const isChosen = new Set([
    ...chosen,
    ...(lines[at]!.cell?.isHeading && 'part' in correction ? likeLines(lines, at, correction) : []),
  ]);
  const result: Line[] = [];
  for (const [index, line] of lines.entries()) {
    if (!isChosen.has(index)) result.push(line);
    else if ('part' in correction) result.push({ ...line, part: correction.part });
    else if ('join' in correction) result.push(result[0] ? joined(result.pop()!, line) : line);
    else {
      const pieces = split(line, correction.split);
      // The skills in a description belong under what it described.
      const makesEvent =
        correction.split === 'list' && line.part === 'description' && pieces[0]!.part === 'skill';
      if (makesEvent && result.at(-1)?.part === 'skill')
        result.push({ ...result.pop()!, part: 'event' });
      result.push(...pieces);
    }
  }
  return result;
}

/** Applies one correction to the lines at the `chosen` positions. */
export function correct(
  reading: Reading,
  chosen: readonly number[],
  correction: Correction,
): Reading {
  return readingOf(corrected(reading.lines, chosen, correction));
}
