/**
 * What a line or a cell can be taken for. A `group` is a heading inside an event, which joins its
 * skills' names. `scoring` gives points, a unit or choices, and a `key` the scale of all skills.
 */
export type Part = 'event' | 'group' | 'skill' | Detail | 'key' | 'total' | 'leftOut';
/** These belong to the name above them. */
const DETAILS = ['description', 'step', 'scoring', 'weight'] as const;
type Detail = (typeof DETAILS)[number];

/** A row as it was pasted, with its line number from 1. */
export interface Row {
  line: number;
  cells: string[];
}

/** A pasted line, a piece of one, or a cell. */
export interface Line {
  line: number;
  /** Its bullet or number, which `text` lacks. */
  marker: string;
  text: string;
  part: Part;
  indent: number;
  /** The same for lines that are bulleted, numbered or emphasised alike. Empty for plain text. */
  style: string;
  /** How many blank lines stand above it. */
  gap: number;
  /** For a cell, from 0. */
  column?: number;
  /** For a cell of the header row, whose part is that of its column. */
  isHeading?: boolean;
  isCorrected?: boolean;
}

export const isDetail = ({ part }: Line): boolean => DETAILS.includes(part as Detail);
/** Left out by the owner, and not by a guess. */
export const isDropped = (line: Line): boolean => line.part === 'leftOut' && !!line.isCorrected;
export const wholeText = ({ marker, text }: Line): string => marker + text;

export const wordsOf = (text: string): string[] =>
  text.match(/\d+\.\d+|[\p{L}\p{M}\p{N}]+/gu) ?? [];

export function joined(above: Line, below: Line): Line {
  const text = BULLET.test(below.marker) ? below.text : wholeText(below);
  return { ...above, text: `${above.text} ${text}`.trim() };
}

export function mostly<Item>(items: readonly Item[], test: (item: Item) => unknown): boolean {
  return items.filter((item) => test(item)).length * 2 > items.length;
}

/** Neighbours that belong together, in their order. */
export function runsOf(lines: readonly Line[], isWith: (a: Line, b: Line) => boolean): Line[][] {
  const runs: Line[][] = [];
  for (const [at, line] of lines.entries()) {
    if (at > 0 && isWith(lines[at - 1]!, line)) runs.at(-1)!.push(line);
    else runs.push([line]);
  }
  return runs;
}

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Word's bullets come as private-use characters of its symbol fonts. */
const BULLET =
  /^(?:[•◦▪▫●○■□☐❑‣⁃·➢➤►▶→✓✔❖◆§\uf000-\uf0ff]|\[ ?\]|_{2,}|[-*](?=[A-Za-z])|[-–—*+o>](?=\s|$))\s*/;
const NUMBERING =
  /^(?:\(?\d{1,3}[a-z]?[.)](?!\d)\s*|\d{1,3}\t(?=\D)|\(?(?:[a-z]|[ivx]+)[.)](?:\s+|$)|(?:station|section|part|event|category|drill|skill) ?(?:#?\d+|[a-z])? ?[:.–—-]\s+)/i;
/** "1.2 " or "2 " is numbering only beside its neighbour in the count: "1.5 Mile" is a name. */
const LOOSE_NUMBER =
  /^((?:\d+\.)*)(\d{1,2})\.?(?: ?[-–—=:] ?| +)?(?!Mile|Yard|Point|Min|Met)(?=[A-Z][a-z ])/;

function hasNeighbour([, chapter, number]: RegExpExecArray, counted: Set<string>): boolean {
  const has = (other: number): boolean => counted.has(chapter! + other);
  const at = Number(number);
  if (chapter) return at === 1 || has(at - 1);
  return (has(0) || has(1)) && [-2, -1, 1, 2].some((offset) => has(at + offset));
}

/** "i." is a letter, and not a Roman numeral, only in a form that has an "h.". */
function styleOf(marker: string, text: string, hasH: boolean): string {
  if (BULLET.test(marker)) return marker.trim().replace(/_+/, '_');
  if (/^(?![ivx]+\b)[a-z]{4}/i.test(marker)) return marker.slice(0, 4).toLowerCase();
  const kindOf = (count: string): string => {
    const kind = /^[ivx]+$/i.test(count) && !(hasH && count.length === 1) ? 'i' : 'a';
    return count === count.toLowerCase() ? kind : kind.toUpperCase();
  };
  const numbered = marker.replace(/\s/g, '').replace(/\d+/g, '1');
  if (marker) return numbered.replace(/[a-z]+/i, kindOf);
  const [words = ''] = text.split(/[(\t]| [-–—] |: /);
  if (/^#+ /.test(text)) return text.split(' ')[0]!;
  if (/^\*\*[^*]+\*\*:?$/.test(text)) return 'bold';
  if (/[A-Z]{4}/.test(words) && words === words.toUpperCase()) return 'capitals';
  return text.endsWith(':') ? 'colon' : '';
}

function cleaned(raw: string): string {
  const odd = /[^\S\t\n]|[\ufb00-\ufb06\uff01-\uff5e]/g;
  const plain = raw.replace(INVISIBLE, '').replace(odd, (letter) => letter.normalize('NFKC'));
  return plain.normalize();
}

/** A line for each text that is not blank, with how it looks. All start as left out. */
export function linesOf(source: readonly (Pick<Line, 'line' | 'text'> & Partial<Line>)[]): Line[] {
  const texts = source.map(({ text }) => cleaned(text));
  const numbers = texts.map((text) => LOOSE_NUMBER.exec(text.trim()));
  const counted = new Set(numbers.map((found) => (found ? found[1]! + found[2] : '')));
  const hasH = texts.some((text) => /^\s*\(?h[.)]/i.test(text));
  let blanks = 0;
  return source.flatMap((place, index) => {
    const [spaced, number] = [texts[index]!, numbers[index]];
    const whole = spaced.trim().replace(/[ \t]{2,}/g, (gap) => (gap.includes('\t') ? '\t' : '  '));
    if (!whole) blanks += 1;
    if (/^([-=_*—\s]{3,})?$/.test(whole)) return [];
    const loose = number && hasNeighbour(number, counted) ? LOOSE_NUMBER.exec(whole) : undefined;
    const marker = (BULLET.exec(whole) ?? NUMBERING.exec(whole) ?? loose)?.[0] ?? '';
    const text = whole.slice(marker.length);
    const style = styleOf(marker, text, hasH);
    const indent = spaced.slice(0, spaced.search(/\S/)).replace(/\t/g, '    ').length;
    const gap = place.gap ?? blanks;
    blanks = 0;
    const plain = text.replace(/^#+ (\d+[.)] )?|^\[ ?\] |\*\*/g, '');
    return [{ ...place, marker, text: plain, part: 'leftOut', indent, style, gap }];
  });
}

export function isSameLevel(a: Line, b: Line): boolean {
  // Numbers may be aligned on their right, as " 9." above "10." or "i." above "iii.".
  const slack = /^\(?i/i.test(a.style) ? 4 : 1;
  return a.style === b.style && Math.abs(a.indent - b.indent) <= (a.marker ? slack : 0);
}
