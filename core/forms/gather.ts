import type { RubricBand } from '../skills/skill';
import { fold } from '../text/fold';
import { readLabel, scoringIn, type Label, type Phrase } from './label';
import { wholeText, type Line } from './lines';
import { bandsIn, numbered } from './scaleKey';
import { traitsIn } from './traits';

/** An event, a group or a skill, with all that the form says of it. */
export interface Item extends Label {
  lines: Line[];
  /** A cell's steps come from its column. */
  steps: { text: string; bands?: RubricBand[] }[];
  /** The headings of its table's columns of steps. */
  stepHeadings: Line[];
  children: Item[];
}

/** For skills that stand under no heading. */
const DEFAULT_EVENT = 'Skills';
const LEADING = ['event', 'group', 'skill'];

/** A step keeps the number that another line would drop as numbering. */
export const stepText = (line: Line): string =>
  /\d/.test(line.marker) ? wholeText(line) : line.text;

function itemOf(text: string): Item {
  const { before, bands } = bandsIn(text);
  const isKeyed = before !== '' && bands.length > 1;
  const steps = isKeyed ? [{ text: text.slice(before.length), bands }] : [];
  return {
    ...readLabel(isKeyed ? before.replace(/\($/, '') : text),
    steps,
    stepHeadings: [],
    lines: [],
    children: [],
  };
}

function phraseOf({ text, part }: Line, heading: string): Phrase[] {
  const bare = text.replace(/[_()]+/g, ' ').trim();
  const traits =
    part === 'weight'
      ? (traitsIn(`x${bare}`) ?? traitsIn(bare))
      : (traitsIn(`${heading}: ${bare}`) ?? scoringIn(bare, true));
  return traits ? [{ text, traits }] : [];
}

/** In a table's row, the names come first, wherever their columns are. */
function inReadingOrder(lines: readonly Line[]): Line[] {
  const rows: Line[][] = [];
  lines.forEach((line, at) => {
    const above = lines[at - 1];
    if (line.cell && above?.cell && above.line === line.line) rows.at(-1)!.push(line);
    else rows.push([line]);
  });
  const rank = ({ part }: Line): number => (LEADING.indexOf(part) + 4) % 4;
  return rows.flatMap((row) => row.sort((a, b) => rank(a) - rank(b)));
}

/** Puts each line with the event or skill that it belongs to. One that has none is in no item. */
export function gather(lines: readonly Line[]): Item[] {
  const events = new Map<string, Item>();
  let [event, group, last]: (Item | undefined)[] = [];
  let header: Line[] = [];

  function open(item: Item): Item {
    // A table names an event again on each of its rows.
    const id = fold(item.name).replace(/\.$/, '');
    if (!events.has(id)) events.set(id, item);
    return events.get(id)!;
  }

  for (const line of inReadingOrder(lines)) {
    const { part, text, cell } = line;
    if (cell?.isHeading) {
      header = header[0]?.line === line.line ? [...header, line] : [line];
      continue;
    }
    const stepHeadings = cell ? header.filter((heading) => heading.part === 'step') : [];
    const heading = header.find((other) => other.cell!.column === cell?.column);
    if (LEADING.includes(part)) {
      const item = { ...itemOf(text), stepHeadings };
      if (!item.name) continue;
      if (part === 'event') [event, group] = [open(item), undefined];
      else {
        event ??= open(itemOf(DEFAULT_EVENT));
        // A skill that is not set in from its group stands beside it.
        const [top] = group?.lines ?? [];
        if (
          top &&
          !cell &&
          top.style === line.style &&
          top.indent >= line.indent &&
          group!.children[0]?.lines[0]!.style !== line.style &&
          group!.children[0]
        )
          group = undefined;
        (part === 'skill' ? (group ?? event) : event).children.push(item);
        if (part === 'group') group = item;
      }
      last = part === 'event' ? event : item;
    } else if (!last) continue;
    else if (part === 'description') {
      const plain = text.replace(/^\(\s*([^()]*)\)$/, '$1');
      last.guidance = last.guidance ? last.guidance + (line.marker ? '\n' : ' ') + plain : plain;
    } else if (part === 'step') {
      const column = numbered(stepHeadings.map(stepText))[stepHeadings.indexOf(heading!)];
      const isBlank = /^(\W|x|_+|\[ ?\])$/i.test(text) || text === heading?.text;
      const bands = column?.map((band) => ({ ...band, text: isBlank ? '' : wholeText(line) }));
      last.steps.push({ text: stepText(line), bands });
    } else if (part === 'scoring' || part === 'weight') {
      last.phrases.push(...phraseOf(line, heading?.text ?? ''));
    } else continue;
    last!.lines.push(line);
  }
  return [...events.values()];
}
