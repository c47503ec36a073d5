import { LIMITS } from '../fields/limits';
import type { RubricBand } from '../skills/skill';
import type { UnreadLine } from './form';
import { columnOf } from './columns';
import { readLabel, type Label } from './label';
import { isPaperwork, isTotal, REASONS, unreadLine, type OutlineLine } from './lines';
import { bandsIn, isKeyHeading, keyIn, type ScaleKey } from './scaleKey';
import { trailingTraits } from './traits';

/** A line that names an event or a skill. */
export interface Item extends OutlineLine {
  label: Label;
  bands: RubricBand[];
  children: Item[];
}

export interface SortedLines {
  items: Item[];
  totals: Item[];
  key: ScaleKey;
  unread: UnreadLine[];
}

const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
const TITLE = /\b(try-?outs?|evaluations?|assessment|score ?(sheet|card)|rubric|league|20\d\d)\b/i;

export function itemOf(line: OutlineLine, text: string = line.text): Item {
  return { ...line, text, label: readLabel(text), bands: [], children: [] };
}

function startsWithBand(line: OutlineLine | undefined): boolean {
  return line !== undefined && bandsIn(line.text).before === '';
}

/** "Skill  Score  Comments", where a table has lost its cells. */
function isHeaderRow(text: string): boolean {
  const columns = text.split(/\s+/).map(columnOf);
  return columns.length > 2 && columns.includes('skill') && !columns.includes(undefined);
}

/** Tells the lines that name events and skills from those that explain the scale, and the rest. */
export function sortLines(lines: readonly OutlineLine[]): SortedLines {
  const sorted: SortedLines = { items: [], totals: [], key: {}, unread: [] };
  const { items, totals, key, unread } = sorted;
  const titles = new Set<string>();
  const areAllBands = lines.every(startsWithBand);
  /** What the next "3 = Good" describes. */
  let described: { bands?: RubricBand[] } = key;

  function add(item: Item): void {
    if (isTotal(item.label.name.replace(/ \d+$/, ''))) totals.push(item);
    else if (LETTER.test(item.label.name)) items.push((described = item));
    else unread.push(unreadLine(item, REASONS.unclear));
  }

  for (const [index, line] of lines.entries()) {
    const { text } = line;
    const [above, below, last] = [lines[index - 1], lines[index + 1], items.at(-1)];
    const { before, bands } = bandsIn(text);
    const stated = keyIn(text);
    const traits = trailingTraits(text.replace(/[\s_()☐□○]+/g, ' ').trim());
    const heads = below?.gap === 0 && (below.indent > line.indent || below.isListed);

    if (traits) {
      if (last && !/^scale/i.test(text)) Object.assign(last.label, traits);
      else key.scale ??= traits.scale;
    } else if (before === '') {
      const isInRun = !areAllBands && (startsWithBand(above) || startsWithBand(below));
      if (isInRun || bands.length > 1 || text.includes('=')) {
        // A key at the foot of the form stands apart from the last skill.
        const isApart = line.gap > 0 && line.indent === 0 && !startsWithBand(above);
        if (isApart && items.length > 2 && items.every((item) => !item.bands[0])) described = key;
        described.bands = [...(described.bands ?? []), ...bands];
      } else {
        // "1 - Hitting" is a numbered line.
        add(itemOf({ ...line, style: '1 -', isListed: true }, bands[0]!.text));
      }
    } else if (stated) {
      Object.assign(key, stated);
      described = key;
      const saysNothing = Object.keys(stated).length === 0 && !isKeyHeading(text);
      if (saysNothing) unread.push(unreadLine(line, REASONS.prose));
    } else if (isPaperwork(text) || isHeaderRow(text)) {
      unread.push(unreadLine(line, REASONS.paperwork));
    } else if (titles.has(text) || (!last && !line.isListed && !heads && TITLE.test(text))) {
      titles.add(text);
      unread.push(unreadLine(line, REASONS.title));
    } else {
      add(bands.length > 1 ? { ...itemOf(line, before), bands } : itemOf(line));
    }
  }
  return sorted;
}

export function isSentence({ label: { name } }: Item): boolean {
  return name.length > LIMITS.name || /(\S+ ){3}\S+[.!]$/.test(name);
}
