import { parseDecimal } from '../editing/decimal';
import { readLabel, wordCount } from './label';
import { isPaperwork, isTotal, type CellLine, type SourceLine } from './lines';
import { traitsIn } from './traits';

// Spreadsheets with no "Skill" column, rewritten as the outline that they stand for.

const under = (line: number, text: string): SourceLine => ({ line, text: `\t${text}` });

function isName(cell: string | undefined): boolean {
  if (!cell || !/[^\s\d_./]{2}/.test(cell) || /^[ivx]+[.)]$/i.test(cell)) return false;
  return !traitsIn(cell.replace(/_/g, '')) && wordCount(readLabel(cell).name) <= 4;
}

/** Whether a row heads a grid with a line for each athlete: "Name, Bib, Speed, Agility". */
export function headsAthletes({ cells }: CellLine): boolean {
  const [first = ''] = cells;
  const skills = cells.filter((cell) => isName(cell) && !isPaperwork(cell));
  return isPaperwork(first) && !/[:_]/.test(first) && skills.length > 1;
}

/** Its events are in merged cells `above`, or before a colon as in this app's export. */
export function skillsAcross({ line, cells }: CellLine, above?: CellLine): SourceLine[] {
  let current: string | undefined;
  return cells.flatMap((cell, column) => {
    if (!cell || isPaperwork(cell) || isTotal(cell) || /^(average|avg|rank)$/i.test(cell))
      return [];
    const [, event = above?.cells[column] || current, skill = cell] =
      /^(.+?): (.+)$/.exec(cell) ?? [];
    const heading = event && event !== current ? [{ line, text: event }] : [];
    current = event;
    return [...heading, under(line, skill)];
  });
}

/** Each column is an event with its skills below, so none has a hole or repeats its heading. */
function hasEventsAcross([top, ...rows]: readonly CellLine[]): boolean {
  if (!top || top.cells.length < 3 || rows.length === 0 || !top.cells.every(isName)) return false;
  return rows.every(({ cells }, index) =>
    cells.every((cell, column) => {
      const above = (rows[index - 1] ?? top).cells[column];
      return !cell || (isName(cell) && above && above !== cell);
    }),
  );
}

/** Numbers under no heading are points, unless one is too small to be: then all are weights. */
export function withWeightsMarked(text: string): string {
  const lone = /(^[^\d\n]+\t)(\d+(?:[.,]\d+)?)(?=$|\t[^\d\n]*$)/gm;
  const areWeights = [...text.matchAll(lone)].some(([, , number]) => parseDecimal(number!) < 2);
  return areWeights ? text.replace(lone, '$1x$2') : text;
}

/** `undefined` when the cells are not laid out as events beside or above their skills. */
export function gridOutline(rows: readonly CellLine[]): SourceLine[] | undefined {
  if (hasEventsAcross(rows)) {
    return rows[0]!.cells.flatMap((_, column) =>
      rows.map(({ line, cells: { [column]: text = '' } }, index) =>
        index === 0 ? { line, text } : under(line, text),
      ),
    );
  }
  const paired = rows.filter(
    ({ cells: [event, skill] }) => (!event || isName(event)) && isName(skill),
  );
  if (paired.length * 2 <= rows.length || !paired.some(({ cells }) => cells[0])) return undefined;
  let current = '';
  return rows.flatMap(({ line, cells: [event = '', ...rest] }) => {
    const heading = event && event !== current ? [{ line, text: event }] : [];
    current = event || current;
    const skills = rest.every(isName) ? rest : [rest.join('\t')];
    return [...heading, ...skills.map((skill) => under(line, skill))];
  });
}
