import { parseDecimal } from '../editing/decimal';
import { fold } from '../text/fold';
import { asGrades } from './grades';
import { guessOutline } from './guessOutline';
import { isPaperwork, isProse, isTitle, partAlone } from './guessAlone';
import { readLabel, wordCount } from './label';
import { isDropped, linesOf, mostly, runsOf, type Line, type Part, type Row } from './lines';
import { stepsIn } from './scaleKey';
import { split } from './splits';
import { traitsIn } from './traits';

// The first guess at cells. Each becomes a line that plays the part of its column.

const HEADINGS = {
  event: /^(skill )?(event|categor(y|ie)|station|section|area|group|domain|heading)s?$/,
  skill: /^(sub ?)?(skill|criteri(a|on)|item|test|attribute|element|metric|trait|drill)s?$|^subcat/,
  weight: /^(weight(s|ing)?|wt|multiplier|factor|importance|share)$/,
  description:
    /^(description|guidance|detail|definition|note|cue|(coaching|key) point)s?$|look for/,
  scoring:
    /^(scor(ed as|ing)|type|units?|attempts|choices|optional|scale|min|max|out of)|points|pts/,
  /** Left blank for the coach, or only numbering the rows. */
  leftOut: /^(#|no|ratings?|scores?|result|mark|comments?|total)$/,
};

const SAMPLE_ROWS = 30;

function partOfHeading(heading: string): Part | undefined {
  const words = fold(heading.replace(/\(.*\)|name$|[_:.*%-]/gi, ' '));
  const named = Object.entries(HEADINGS).find(([, pattern]) => pattern.test(words))?.[0] as Part;
  // "Score (1–5)"
  if (named === 'leftOut') return readLabel(heading).phrases[0] ? 'key' : named;
  return stepsIn(heading).length === 1 ? 'step' : wordCount(words) > 4 ? undefined : named;
}

const isName = (cell: string = ''): boolean =>
  /[^\s\d_./]{2}/.test(cell) &&
  !traitsIn(cell.replace(/_/g, '')) &&
  wordCount(readLabel(cell).name) <= 5;

/** Whether a row names the columns of a table that has a row for each skill. */
export function isHeader({ cells }: Row): boolean {
  const parts = cells.map(partOfHeading).filter(Boolean);
  const areSteps = parts.filter((part) => part === 'step').length > 2 || !!asGrades(cells.slice(1));
  const names = parts.includes('skill') || parts.includes('event');
  return names ? areSteps || parts.length > 1 : areSteps && (!cells[0] || /\)$/.test(cells[1]!));
}

/** Whether a row heads a grid with a row for each athlete: "Name, Bib, Speed, Agility". */
export function headsAthletes({ cells }: Row): boolean {
  const skills = cells.filter((cell) => isName(cell) && !isPaperwork(cell));
  return isPaperwork(cells[0]!) && !/[:_]/.test(cells[0]!) && skills.length > 1;
}

/** By its heading or, where that says nothing, by what it holds. */
function columnParts(header: Row | undefined, rows: readonly Row[]): Part[] {
  const headings = header?.cells ?? [];
  const body = rows.filter(({ line }) => line > (header?.line ?? 0)).slice(0, SAMPLE_ROWS);
  const length = Math.max(headings.length, ...body.map(({ cells }) => cells.length));
  const grades = asGrades(headings.slice(1).filter((heading) => !partOfHeading(heading))) ?? [];
  const named = headings.map((text) => (grades.includes(text) ? 'step' : partOfHeading(text)));
  const parts = Array.from({ length }, (_, column): Part => {
    const cells = body.flatMap((row) => row.cells[column] || []);
    const [part, followsSkill] = [named[column], named.slice(0, column).includes('skill')];
    // Beside "Skill", "Criteria" describes it. A blank for the score may say "/10".
    if (part === 'skill' && followsSkill && !/^sub/i.test(headings[column]!)) return 'description';
    if (part === 'leftOut' && mostly(cells, (cell) => partAlone(cell) === 'scoring'))
      return 'scoring';
    if (part || !cells[0]) return part ?? 'leftOut';
    if (mostly(cells, isName)) return followsSkill ? 'description' : 'skill';
    if (mostly(cells, (cell) => wordCount(cell) > 4)) return 'description';
    if (header || column === 0) return 'leftOut';
    return cells.some((cell) => parseDecimal(cell) < 2) ? 'weight' : 'scoring';
  });
  const first = parts.indexOf('skill');
  if (first < parts.lastIndexOf('skill'))
    parts[first] = parts.includes('event') ? 'group' : 'event';
  if (first < 0) parts[Math.max(parts.indexOf('event'), 0)] = 'skill';
  return parts;
}

const cellsOf = (rows: readonly Row[]): Line[] =>
  linesOf(rows.flatMap(({ line, cells }) => cells.map((text, column) => ({ line, text, column }))));

function wholeRows(rows: readonly Row[]): Line[] {
  const gaps = rows.map(({ line }, at) => at && line - rows[at - 1]!.line - 1);
  const texts = rows.map(({ line, cells }) => ({ line, text: cells.join('\t') }));
  return linesOf(texts.map((row, at) => ({ ...row, gap: gaps[at] })));
}

/** Whether a row starts as the header does, and so starts a table too. */
const repeats = (row: Row, header?: Row): boolean =>
  row === header || ([0, 1].every((at) => row.cells[at] === header?.cells[at]) && isHeader(row));

/** A row for each skill, under any header. */
export function skillsDown(all: readonly Row[], found?: number): Line[] {
  const isHeaded = isHeader(all[0]!) || /skill|event/.test(`${partOfHeading(all[0]!.cells[0]!)}`);
  const top = found ?? (isHeaded ? 0 : -1);
  const rows = all.slice(Math.max(top, 0));
  const opening = guessOutline(wholeRows(all.slice(0, -rows.length)));
  const headers = new Map(rows.flatMap((row) => (repeats(row, all[top]) ? [[row.line, row]] : [])));
  const body = rows.filter(({ line }) => !headers.has(line));
  const table = runsOf(cellsOf(rows), (above, below) => above.line === below.line);
  // With names alone in one column, only their look tells an event from a skill.
  if (body.every(({ cells }) => cells.length === 1))
    return [...wholeRows(all.slice(0, top + 1)), ...guessOutline(wholeRows(all.slice(top + 1)))];

  let parts = columnParts(all[top], body);
  const hasHeadingRows = table[top < 0 ? 0 : 1]?.length === 1;
  table.forEach((cells, at) => {
    const [header, next] = [headers.get(cells[0]!.line), table[at + 1] ?? []];
    if (header) parts = columnParts(header, body);
    for (const line of cells)
      Object.assign(line, { part: parts[line.column!] ?? 'leftOut', isHeading: !!header });
    const name = cells.findLast(({ part }) => part === 'skill' || part === 'event');
    if (!name || header) return;
    const aside = partAlone(name.text) ?? (!cells[1] && isProse(name.text) && 'leftOut');
    if (aside === 'total' || aside === 'leftOut' || (aside === 'key' && !cells[1])) {
      for (const line of cells) Object.assign(line, { part: aside, column: undefined });
    } else if (!cells[1] && next[1] && !parts.includes('event')) {
      if (hasHeadingRows || headers.has(next[0]!.line)) name.part = 'event';
    }
  });
  // Above a table stand its title and key, and perhaps the name of its event.
  const lacksEvent = !parts.includes('event') && !hasHeadingRows;
  for (const line of opening.some(({ part }) => part === 'event') ? [] : opening) {
    const isEvent = lacksEvent && line === opening.at(-1) && !isTitle(line.text);
    if (line.part === 'skill') line.part = isEvent ? 'event' : 'leftOut';
  }
  return [...opening, ...table.flat()];
}

/** Reads cells down their columns: the top row holds events, and the rest their skills. */
export function downColumns(cells: readonly Line[]): Line[] {
  const partOf = (cell: Line): Part =>
    isDropped(cell) ? 'leftOut' : cell.line === cells[0]!.line ? 'event' : 'skill';
  const sorted = [...cells].sort((a, b) => a.column! - b.column!);
  return sorted.map(({ column: _, isHeading: __, ...line }) => ({ ...line, part: partOf(line) }));
}

/** A column for each skill. Its event is in a merged cell above, or before a colon. */
export function skillsAcross(rows: readonly Row[], header: number): Line[] {
  const top = rows[header - 1]?.cells[0] === '' ? header - 1 : header;
  const headings = downColumns(cellsOf(rows.slice(top, header + 1))).flatMap((line) => {
    if (top === header) line.part = 'skill';
    if (partAlone(line.text) || /^(average|avg|rank)$/i.test(line.text)) line.part = 'leftOut';
    return line.part === 'skill' && line.text.includes(': ') ? split(line, 'eventAndSkill') : line;
  });
  return [...wholeRows(rows.slice(0, top)), ...headings, ...wholeRows(rows.slice(header + 1))];
}

/** Rows with no header are a table if most start with a name. Else their tabs only lay out a page. */
export function isTable(rows: readonly Row[]): boolean {
  const isPair = ({ cells: [first, second, third] }: Row): boolean =>
    first ? isName(first) && !!second && third !== '2' : isName(second);
  return mostly(rows, isPair) && rows.some(({ cells }) => cells[0]);
}
