import { parseDecimal } from '../editing/decimal';
import { fold } from '../text/fold';
import { asGrades } from './grades';
import { guessOutline } from './guessOutline';
import { isPaperwork, isProse, partAlone } from './kinds';
import { readLabel, wordCount } from './label';
import { linesOf, type Line, type Part, type Row } from './lines';
import { stepsIn } from './scaleKey';
import { split } from './splits';
import { traitsIn } from './traits';

// The first guess at cells. Each becomes a line that plays the part of its column.

const HEADINGS: [Part, RegExp][] = [
  ['event', /^(skill )?(event|categor(y|ie)|station|section|area|group|domain|heading)s?$/],
  [
    'skill',
    /^(sub ?)?(skill|criteri(a|on)|item|test|attribute|element|metric|trait|competency|subcategory)s?$/,
  ],
  ['weight', /^(weight(s|ing)?|wt|multiplier|factor|importance|share)$/],
  [
    'description',
    /^(descriptions?|guidance|(what to )?look fors?|details?|definitions?|notes?|cues|(coaching|key) points)$/,
  ],
  [
    'scoring',
    /^(scored as|type|kind|scoring|units?|attempts|tries|trials|choices|options|optional( event)?|low(er|est)? is (best|better)|((rating|score) )?(scale|range)|m(in|ax)(imum)?( score| points| pts)?|(possible |total )?(points|pts)( possible| available)?|out of|possible)$/,
  ],
  // Left blank for the coach, or only numbering the rows.
  ['leftOut', /^(#|no|ratings?|scores?|result|mark|comments?|total)$/],
];

function partOfHeading(heading: string): Part | undefined {
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(.*\)|[_:.*%-]/g, ' '));
  const named = HEADINGS.find(([, pattern]) => pattern.test(words.replace(/ name$/, '')))?.[0];
  if (named === 'leftOut' && readLabel(heading).phrases[0]) return 'scoring';
  return named ?? (stepsIn(heading).length === 1 ? 'step' : undefined);
}

function isName(cell: string | undefined): boolean {
  if (!cell || !/[^\s\d_./]{2}/.test(cell) || /^[ivx]+[.)]$/i.test(cell)) return false;
  return !traitsIn(cell.replace(/_/g, '')) && wordCount(readLabel(cell).name) <= 4;
}

/** Whether a row names the columns of a table that has a row for each skill. */
export function isHeader({ cells }: Row): boolean {
  const parts = cells.map(partOfHeading);
  const areSteps = parts.filter((part) => part === 'step').length > 2 || !!asGrades(cells.slice(1));
  const names = parts.includes('skill') || parts.includes('event');
  return names
    ? areSteps ||
        parts.filter(Boolean).length > 1 ||
        (/^(name|drill)$/i.test(cells[0]!) && cells.length === 2)
    : areSteps && !cells[0];
}

/** Whether a row heads a grid with a row for each athlete: "Name, Bib, Speed, Agility". */
export function headsAthletes({ cells }: Row): boolean {
  const skills = cells.filter((cell) => isName(cell) && !isPaperwork(cell));
  return isPaperwork(cells[0]!) && !/[:_]/.test(cells[0]!) && skills.length > 1;
}

/** By its heading or, where that says nothing, by what it holds. */
function columnParts(headings: readonly string[], body: readonly Row[]): Part[] {
  const width = Math.max(headings.length, ...body.map(({ cells }) => cells.length));
  const grades = asGrades(headings.slice(1).filter((heading) => !partOfHeading(heading))) ?? [];
  const named = Array.from({ length: width }, (_, column) => {
    const heading = headings[column] ?? '';
    return grades.includes(heading) ? 'step' : partOfHeading(heading);
  });
  const parts = named.map((part, column): Part => {
    const cells = body.flatMap((row) => row.cells[column] || []);
    const mostly = (test: (cell: string) => unknown): boolean =>
      cells.filter(test).length * 2 > cells.length;
    // Beside "Skill", "Criteria" describes it.
    if (part === 'skill' && named.indexOf(part) < column && !/^sub/i.test(headings[column]!))
      return 'description';
    if (
      part === 'leftOut' &&
      mostly((cell) => /[^\d.,]/.test(cell) && partAlone(cell) === 'scoring')
    )
      return 'scoring';
    if (part) return part;
    if (mostly(isName))
      return named.includes('skill') && column > named.indexOf('skill') ? 'leftOut' : 'skill';
    if (mostly(isProse) || mostly((cell) => wordCount(cell) > 4)) return 'description';
    if (headings[0] !== undefined || column === 0) return 'leftOut';
    return cells.some((cell) => parseDecimal(cell) < 2) ? 'weight' : 'scoring';
  });
  const [first, last] = [parts.indexOf('skill'), parts.lastIndexOf('skill')];
  if (first < last) parts[first] = parts.includes('event') ? 'group' : 'event';
  if (first < 0) parts[Math.max(parts.indexOf('event'), 0)] = 'skill';
  return parts;
}

function cellsOf(rows: readonly Row[], isHeading: (row: Row) => boolean = () => false): Line[][] {
  const cells = rows.flatMap((row) =>
    row.cells.flatMap((text, column) =>
      text ? [{ line: row.line, text, cell: { column, isHeading: isHeading(row) } }] : [],
    ),
  );
  const byRow = new Map(rows.map(({ line }) => [line, [] as Line[]]));
  for (const line of linesOf(cells)) byRow.get(line.line)!.push(line);
  return [...byRow.values()];
}

/** Rows as the lines of a document, with the blank lines between them put back. */
export function rowsAsLines(rows: readonly Row[]): Line[] {
  return linesOf(
    rows.flatMap(({ line, cells }, at) => {
      const text = { line, text: cells.join('\t') };
      return line > (rows[at - 1]?.line ?? 0) + 1 ? [{ line, text: '' }, text] : [text];
    }),
  );
}

/** A row for each skill. `hasHeader` is for the first row; later headers start tables of their own. */
export function skillsDown(rows: readonly Row[], hasHeader: boolean): Line[] {
  const headers = new Set(rows.filter((row, at) => hasHeader && (at === 0 || isHeader(row))));
  const body = rows.filter((row) => !headers.has(row));
  const lines = cellsOf(rows, (row) => headers.has(row));
  const isLone = (at: number): boolean => lines[at]?.length === 1;
  let parts = columnParts([], body);
  let hasHeadingRows = isLone(0);
  lines.forEach((cells, at) => {
    if (headers.has(rows[at]!))
      [parts, hasHeadingRows] = [columnParts(rows[at]!.cells, body), isLone(at + 1)];
    for (const line of cells) line.part = parts[line.cell!.column] ?? 'leftOut';
    const name = cells.findLast(({ part }) => part === 'skill' || part === 'event');
    if (!name || name.cell!.isHeading) return;
    const aside =
      isLone(at) && isProse(name.text) ? (partAlone(name.text) ?? 'leftOut') : partAlone(name.text);
    const headsNext =
      headers.has(rows[at + 1]!) || (hasHeadingRows && !isLone(at + 1) && !!lines[at + 1]);
    if (aside === 'total' || aside === 'leftOut' || (aside && isLone(at))) {
      for (const line of cells)
        line.part = aside === 'total' || aside === 'leftOut' ? aside : 'key';
    } else if (isLone(at) && headsNext && !parts.includes('event')) name.part = 'event';
  });
  // With names alone in one column, only their look tells an event from a skill.
  if (hasHeader && body.every(({ cells }) => cells.length === 1))
    return [...lines[0]!, ...guessOutline(rowsAsLines(body))];
  return lines.flat();
}

/** A column for each event, with its skills below. */
export function eventsAcross(rows: readonly Row[]): Line[] {
  return cellsOf(rows)
    .flatMap((cells, at) =>
      cells.map((line): Line => ({ ...line, part: at === 0 ? 'event' : 'skill' })),
    )
    .sort((a, b) => a.cell!.column - b.cell!.column);
}

/** A column for each skill. Its event is in a merged cell above, or before a colon. */
export function skillsAcross(rows: readonly Row[], header: number): Line[] {
  const top = rows[header - 1]?.cells[0] === '' ? header - 1 : header;
  const headings = eventsAcross(rows.slice(top, header + 1)).flatMap(({ cell, ...line }) => {
    if (partAlone(line.text) || /^(average|avg|rank)$/i.test(line.text))
      return [{ ...line, part: 'leftOut' as const }];
    const part = top === header ? 'skill' : line.part;
    return line.text.includes(': ') ? split(line, 'eventAndSkill') : [{ ...line, part }];
  });
  return [...rowsAsLines(rows.slice(0, top)), ...headings, ...rowsAsLines(rows.slice(header + 1))];
}

/** Cells with no header, or `undefined` if they are better read as a document with tabs. */
export function guessGrid(rows: readonly Row[]): Line[] | undefined {
  const [top, ...rest] = rows;
  const areLists = rest.every(({ cells }, at) =>
    cells.every(
      (cell, column) =>
        !cell || (isName(cell) && ![undefined, '', cell].includes(rows[at]!.cells[column])),
    ),
  );
  if (top && rest[0] && top.cells.length > 2 && top.cells.every(isName) && areLists)
    return eventsAcross(rows);
  const paired = rows.filter(({ cells: [first, second] }) =>
    first ? isName(first) && second && !(second === '1' && top!.cells.length > 3) : isName(second),
  );
  return paired.length * 2 > rows.length &&
    rows.some(({ cells }) => cells[0] && (cells[1] || /\S/.test(cells[0]))) &&
    !rows.some(({ cells }) => cells[2] === '2')
    ? skillsDown(rows, false)
    : undefined;
}
