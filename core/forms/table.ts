import { fold } from '../text/fold';
import { LIMITS } from '../fields/limits';
import { assemble, DEFAULT_EVENT, isPointsSheet, withShare } from './assemble';
import { TRYOUT_SCALE } from './columns';
import type { FormEvent, FormReading, UnreadLine } from './form';
import { headerColumns, stepColumns } from './header';
import { sortLines } from './items';
import { readLabel, type Label } from './label';
import { isPaperwork, isTotal, outlineLines, REASONS, unreadLine, type CellLine } from './lines';
import { bandsIn, inOrder, keyIn } from './scaleKey';
import { TableRow } from './tableRow';
import { traitsIn } from './traits';

function labelIn(cell: string): Label {
  if (cell.length > LIMITS.guidance) return { name: cell };
  return readLabel(
    outlineLines([{ line: 1, text: cell.replace(/[\n\t]+/g, '\t') }])[0]?.text ?? cell,
  );
}

const isAlone = ({ cells }: CellLine): boolean => cells.filter(Boolean).length === 1;

/** A total, a blank for comments, or a key to the scale. */
function isAside(name: string, line: CellLine): boolean {
  const isKey = isAlone(line) && (!!keyIn(name) || bandsIn(name).bands.length > 1);
  return isKey || isTotal(labelIn(name).name) || isPaperwork(name);
}

/** Reads a form that has a row for each skill, under the header `lines[headerIndex]`. */
export function readTable(lines: readonly CellLine[], headerIndex: number): FormReading {
  const header = lines[headerIndex]!;
  const columns = headerColumns(header.cells)!;
  const steps = stepColumns(header.cells.map((cell, index) => (columns[index] ? '' : cell)));
  const body = lines
    .slice(headerIndex + 1)
    .filter(({ text }) => fold(text) !== fold(header.text))
    .map((line) => ({ ...line, row: new TableRow(columns, line.cells) }));
  // Only a shared form has this row. Its names are taken as they stand, even "Total (20)".
  const scaleRow = body.find(
    ({ row }) => row.text('kind')?.toLowerCase() === TRYOUT_SCALE && !row.text('skill'),
  )?.row;
  const tryoutScale = scaleRow?.tryoutScale();
  const labelOf = scaleRow ? (name: string): Label => ({ name }) : labelIn;
  const hasHeadingRows =
    !columns.includes('event') && !!body[1] && isAlone(body[0]!) && !isAlone(body[1]);

  const asides = lines.slice(0, headerIndex);
  const unread: UnreadLine[] = [];
  const labels: Label[] = [];
  const events = new Map<string, FormEvent & { share?: number; line: CellLine }>();
  let event: FormEvent | undefined;

  function open({ name, share, optional }: Label, line: (typeof body)[number]): FormEvent {
    const id = scaleRow ? name : fold(name).replace(/\.$/, '');
    optional ??= line.row.flag('optional');
    if (!events.has(id))
      events.set(id, {
        name,
        share,
        line,
        ...(optional !== undefined && { optional }),
        skills: [],
      });
    return events.get(id)!;
  }

  for (const line of body) {
    const { row, cells } = line;
    const [eventName, skillName] = [row.text('event'), row.text('skill')];
    const name = skillName ?? eventName;
    if (!name) {
      if (row !== scaleRow) row.faults.add('This row names no skill.');
    } else if (!scaleRow && isAside(name, line)) {
      asides.push({ ...line, text: name });
    } else if (!skillName || (hasHeadingRows && isAlone(line))) {
      const share = row.text('weight')?.endsWith('%') ? row.traits().weight : undefined;
      event = open({ share, ...labelOf(name) }, line);
    } else {
      if (eventName || !event) event = open(labelOf(eventName ?? DEFAULT_EVENT), line);
      // The blank for the score may say "/10" or "1 2 3 4 5".
      const blanks = cells.filter(
        (cell, index) => columns[index] === 'unused' && /[^\d.,]/.test(cell),
      );
      const printed = traitsIn(blanks.join(' ').replace(/_/g, ''));
      const label = { ...printed, ...labelOf(skillName), ...row.traits() };
      const rubric = steps.bands.flatMap((band, index) => {
        const text = cells[index] ?? '';
        return band && text && (scaleRow || !/^([\d.,]+|.|_+|\[ ?\])$/.test(text))
          ? [{ ...band, text }]
          : [];
      });
      labels.push(label);
      event.skills.push({
        ...row.skill(label, !!scaleRow),
        ...(rubric[0] && { rubric: inOrder(rubric) }),
      });
      if (cells.length > header.cells.length)
        row.faults.add('This row has more cells than the header.');
    }
    if (row.faults.size > 0) unread.push(unreadLine(line, [...row.faults].join(' ')));
  }

  header.cells.forEach((heading, index) => {
    const column = columns[index];
    const isRead = column
      ? column === 'unused' || columns.indexOf(column) === index
      : steps.bands[index];
    if (isRead || !body.some(({ cells }) => cells[index])) return;
    unread.push(
      unreadLine(header, `Column ${heading ? `“${heading}”` : index + 1} was not understood.`),
    );
  });

  const around = sortLines(outlineLines(asides));
  unread.push(...around.unread, ...around.items.map((item) => unreadLine(item, REASONS.title)));
  const read = [...events.values()].flatMap(({ share, line, skills, ...rest }) => {
    if (scaleRow || skills.length > 0) return [{ ...rest, skills: withShare(skills, share) }];
    unread.push(unreadLine(line, REASONS.title));
    return [];
  });
  if (tryoutScale) return { form: { ...tryoutScale, events: read }, unread };

  // "Score (1–5)"
  const scale = header.cells
    .map((cell, index) => (columns[index] === 'unused' ? readLabel(cell).scale : undefined))
    .find(Boolean);
  const key = { scale, ...steps.key, ...around.key };
  return { form: assemble(read, key, isPointsSheet(labels, false)), unread };
}
