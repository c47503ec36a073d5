import { downColumns, skillsDown } from './guessTable';
import { isProse } from './guessAlone';
import { gather, type Item } from './gather';
import { readLabel } from './label';
import { isDetail, isDropped, isSameLevel, joined, wholeText, type Line, type Part } from './lines';
import { readingOf, type Reading } from './reading';
import { split, type Split } from './splits';

/** What the owner can do to a line. It has one of these. */
export interface Correction {
  part?: Part;
  split?: Split;
  /** From this line on, so many lines are one row of a table. */
  width?: number;
  action?: 'join' | 'keepNumber' | 'leaveOutAbove' | 'leaveOutBelow' | 'downColumns';
}

/** What sets plain lines apart. */
function shapeOf({ text, gap }: Line): string {
  const { guidance, phrases } = readLabel(text);
  return isProse(text) ? 'prose' : [!guidance, !phrases[0], /^[^A-Z]/.test(text), gap > 0].join();
}

/** The positions of the other lines that look like this one, and can take the same correction. */
export function likeLines(lines: readonly Line[], at: number, correction: Correction): number[] {
  const { part, split: way, action } = correction;
  const [line, shape] = [lines[at]!, shapeOf(lines[at]!)];
  if (!part && typeof way !== 'string' && action !== 'join' && action !== 'keepNumber') return [];
  return lines.flatMap((other, index) => {
    const isPeer = other.column === line.column && (other.part === line.part || line.isHeading);
    const isAlike = isSameLevel(line, other) && (line.style || shapeOf(other) === shape);
    const canTake = index !== at && (!way || split(other, way)[1]);
    return isPeer && (isAlike || line.column !== undefined) && canTake ? index : [];
  });
}

/** The cells of a table that starts at this line. */
export const tableAt = (lines: readonly Line[], at: number): Line[] =>
  lines.slice(at).filter((line, index) => index === 0 || !isDropped(line));

/** Folds a table that arrived as one cell to a line. A gap wider than usual is an empty cell. */
function folded(lines: readonly Line[], width: number): Line[] {
  const usual = Math.min(...lines.slice(1).map(({ gap }) => gap));
  const cells = lines.flatMap((line, at) => {
    const empty = at === 0 ? 0 : Math.floor((line.gap - usual) / (usual + 1));
    return [...Array<string>(empty).fill(''), wholeText(line)];
  });
  const rows = Array.from({ length: Math.ceil(cells.length / width) }, (_, row) => ({
    line: lines[0]!.line + row,
    cells: cells.slice(row * width, (row + 1) * width),
  }));
  return skillsDown(rows);
}

/** What is said of the `named` items, which would pass to the skill above if they alone went. */
function detailsOf(items: readonly Item[], named: Set<Line | undefined>): Line[] {
  return items.flatMap(({ lines, children }) => [
    ...(named.has(lines[0]) ? lines.filter(isDetail) : []),
    ...detailsOf(children, named),
  ]);
}

/** Applies one correction to the lines at the `chosen` positions. */
export function correct({ lines }: Reading, chosen: number[], correction: Correction): Reading {
  const [[at = 0], { part, split: way, width, action }] = [chosen, correction];
  if (width) {
    const dropped = lines.slice(at + 1).filter(isDropped);
    return readingOf([...lines.slice(0, at), ...folded(tableAt(lines, at), width), ...dropped]);
  }
  // A column's heading speaks for its cells.
  const column = lines[at]!.isHeading && part ? likeLines(lines, at, correction) : [];
  const isChosen = new Set([...chosen, ...column]);
  const cells = action === 'downColumns' ? lines.filter((line) => line.column !== undefined) : [];
  const isColumn = lines[at]!.column !== undefined && isChosen.size > 1;
  const gone = part === 'leftOut' && !isColumn ? chosen.map((index) => lines[index]) : [];
  const details = new Set(gone[0] && detailsOf(gather(lines), new Set(gone)));
  const result: Line[] = [];
  for (const [index, line] of lines.entries()) {
    const isOut =
      action === 'leaveOutAbove' ? index <= at : action === 'leaveOutBelow' && index >= at;
    if (line === cells[0]) result.push(...downColumns(cells));
    if (cells[0] && line.column !== undefined) continue;
    if (isOut || details.has(line)) result.push({ ...line, part: 'leftOut', isCorrected: true });
    else if (!isChosen.has(index)) result.push(line);
    else if (action === 'join' && result[0]) result.push(joined(result.pop()!, line));
    else if (action === 'keepNumber') result.push({ ...line, marker: '', text: wholeText(line) });
    else if (way) {
      // The skills in a description belong under what it described.
      const isList = way === 'list' && line.part === 'description';
      if (isList && result.at(-1)?.part === 'skill')
        result.push({ ...result.pop()!, part: 'event' });
      result.push(...split(line, way));
    } else result.push({ ...line, part: part ?? line.part, isCorrected: true });
  }
  return readingOf(result);
}
