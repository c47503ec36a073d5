import { LIMITS } from '../fields/limits';
import type { RubricBand } from '../skills/skill';
import { fold } from '../text/fold';
import { readLabel, scoringIn, type Label } from './label';
import { isSameLevel, runsOf, wholeText, type Line } from './lines';
import { bandsIn, numbered } from './scaleKey';
import { traitsIn } from './traits';

/** An event, a group or a skill, with all that the form says of it. */
export interface Item extends Label {
  lines: Line[];
  /** A cell has its `bands` from its column. */
  steps: { text: string; bands?: RubricBand[] }[];
  /** The headings of its table's columns of steps. */
  key: string[];
  children: Item[];
}

/** For skills that stand under no heading. */
export const DEFAULT_EVENT = 'Skills';
const NAMES = ['event', 'group', 'skill'];

/** A step keeps the number that another line would drop as numbering. */
export const stepText = (line: Line): string =>
  /\d/.test(line.marker) ? wholeText(line) : line.text;

/** A name may have its key beside it: "Speed (1 = slow, 5 = fast)". */
function itemOf(text: string, key: string[] = []): Item {
  const { before, bands } = bandsIn(text);
  const steps = before && bands[1] ? [{ text, bands }] : [];
  const label = readLabel(steps[0] ? before.replace(/\([^)]*$/, '') : text);
  return { ...label, steps, key, lines: [], children: [] };
}

/** In a table's row, the names come first, wherever their columns are. */
function inReadingOrder(lines: readonly Line[]): Line[] {
  const rank = ({ part }: Line): number =>
    NAMES.includes(part) ? NAMES.indexOf(part) : NAMES.length;
  const rows = runsOf(lines, (a, b) => a.line === b.line && a.column! < b.column!);
  return rows.flatMap((row) => row.sort((a, b) => (a.isHeading ? 0 : rank(a) - rank(b))));
}

function describe(item: Item, line: Line, heading?: Line, column?: RubricBand[]): void {
  const { part, text, marker } = line;
  // No skill has room for more, so the rest is left out.
  if (item.steps.length + item.phrases.length > 2 * LIMITS.scaleSteps) return;
  if (part === 'description') {
    const plain = text.replace(/^\(\s*([^()]*)\)$/, '$1');
    item.guidance = item.guidance ? item.guidance + (marker ? '\n' : ' ') + plain : plain;
  } else if (part === 'step') {
    const isBlank = /^(\W|x|\[ ?\])$/i.test(text) || text === heading?.text;
    const bands = column?.map((band) => ({ ...band, text: isBlank ? '' : wholeText(line) }));
    item.steps.push({ text: stepText(line), bands });
  } else {
    const bare = text.replace(/[_()]+/g, ' ').trim();
    const named = `${part === 'weight' ? part : heading?.text}: ${bare}`;
    const traits = traitsIn(named) ?? scoringIn(bare, true);
    if (traits) item.phrases.push({ text, traits });
  }
}

/** Puts each line with the event or skill that it belongs to. One that has none is in no item. */
export function gather(lines: readonly Line[]): Item[] {
  const events = new Map<string, Item>();
  let [event, group, last]: (Item | undefined)[] = [];
  let [header, steps, bands]: [Line[], Line[], RubricBand[][]] = [[], [], []];
  /** A table names an event again on each of its rows. */
  function open(item: Item): Item {
    const id = fold(item.name).replace(/\.$/, '');
    return events.get(id) ?? events.set(id, item).get(id)!;
  }

  for (const line of inReadingOrder(lines)) {
    const { part, text, column, isHeading } = line;
    if (isHeading) {
      header = header[0]?.line === line.line ? [...header, line] : [line];
      steps = header.filter((heading) => heading.part === 'step').slice(0, LIMITS.scaleSteps + 1);
      bands = numbered(steps.map(stepText));
    }
    if (isHeading || part === 'key' || part === 'total' || part === 'leftOut') continue;
    const heading = header.find((other) => other.column === column);
    if (NAMES.includes(part)) {
      const item = itemOf(text, column === undefined ? [] : steps.map(stepText));
      if (!item.name) continue;
      // A skill that is unlike the first of the group stands beside the group.
      const first = column === undefined && group?.children[0]?.lines[0];
      if (part !== 'skill' || (first && !isSameLevel(first, line))) group = undefined;
      if (part === 'event') event = open(item);
      else (group ?? (event ??= open(itemOf(DEFAULT_EVENT)))).children.push(item);
      if (part === 'group') group = item;
      last = part === 'event' ? event : item;
    } else if (last) describe(last, line, heading, bands[steps.indexOf(heading!)]);
    last?.lines.push(line);
  }
  return [...events.values()];
}
