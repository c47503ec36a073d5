import type { UnreadLine } from './form';

export interface SourceLine {
  /** From 1. */
  line: number;
  text: string;
}

/** A row of a spreadsheet. Its text has tabs between the cells. */
export interface CellLine extends SourceLine {
  cells: string[];
}

/** A line of an outline, without its bullet or number. */
export interface OutlineLine extends SourceLine {
  indent: number;
  /** The same for lines that are bulleted, numbered or emphasised alike. Empty for plain text. */
  style: string;
  isListed: boolean;
  /** How many blank lines stand above it. */
  gap: number;
}

export const REASONS = {
  title: 'This looks like a title, with no skills under it.',
  paperwork: 'This is not a skill. The app keeps names, dates and notes by itself.',
  prose: 'This looks like an instruction, not a skill.',
  unclear: 'This could not be read as an event or a skill.',
};

export function unreadLine({ line, text }: SourceLine, reason: string): UnreadLine {
  return { line, text: text.replace(/\s+/g, ' ').trim(), reason };
}

const PAPERWORK =
  /^(?:(?:(?:player|athlete|child|candidate|coach|evaluator|judge|parent)(?:['’]?s)?|first|last|full|jersey|bib|pinnie|tryout|additional|general|overall|other|name|surname|number|no\.?|#|date|of birth|birth ?(?:date|year)|dob|age|group|grade|division|team|school|phone|e-?mail|signature|initials|comments?|notes?|remarks) ?)+(?:$|[:_\t])|^page \d+/i;
/** Words of that list which can also name an event or a skill. */
const HEADING = /^(?:general|overall|other|additional|team|group|first|last):?$|^team player/i;

/** "Name: ______", "Comments" and the like. */
export function isPaperwork(text: string): boolean {
  return PAPERWORK.test(text) && !HEADING.test(text);
}

export function isTotal(name: string): boolean {
  return /^(?:\S+ )?(?:sub-?)?totals?(?: (?:score|points|possible|marks))*$/i.test(name);
}

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Word's bullets come as private-use characters of its symbol fonts. */
const BULLET =
  /^(?:([•◦▪▫●○■□☐❑‣⁃·➢➤►▶→✓✔❖◆§\uf000-\uf0ff]|\[ ?\]|[-*](?=[A-Za-z]))|([-–—*+o>])(?=\s|$))\s*/;
const NUMBERING =
  /^(?:\d+(?:\.\d+)+\.?\s+|\(?\d{1,3}[a-z]?[.)](?!\d)\s*|\d{1,3}\t(?=\D)|\(?(?:[a-z]|[ivx]+)[.)](?:\s+|$)|(?:station|section|part|event|category|drill|skill) ?(?:#?\d+|[a-z])? ?[:.–—-]\s+)/i;

function numberingStyle(marker: string, letters: Set<string>): string {
  if (/^(?![ivx]+\b)[a-z]{4}/i.test(marker)) return marker.slice(0, 4).toLowerCase();
  return marker
    .trim()
    .replace(/[a-z]+/i, (letter) => {
      // "i." is a letter only after "h.".
      const follows =
        letter.length === 1 && letters.has(String.fromCharCode(letter.charCodeAt(0) - 1));
      const kind = /^[ivx]+$/i.test(letter) && !follows ? 'i' : 'a';
      letters.add(letter);
      return letter === letter.toLowerCase() ? kind : kind.toUpperCase();
    })
    .replace(/\d+/g, '1');
}

function emphasisOf(text: string): string {
  const [words = ''] = text.split(/[(\t]| [-–—] |: /);
  if (/^#+ /.test(text)) return text.split(' ')[0]!;
  if (/^\*\*[^*]+\*\*:?$/.test(text)) return 'bold';
  if (/[A-Z]{4}/.test(words) && words === words.toUpperCase()) return 'capitals';
  return text.endsWith(':') ? 'colon' : '';
}

/** A PDF breaks a long line where the page ends. */
function continues(above: OutlineLine, line: OutlineLine): boolean {
  const isCutShort = above.text.length > 45 && !/^[a-z]/.test(above.text);
  return isCutShort && line.gap === 0 && !line.isListed && /^[a-z]/.test(line.text);
}

/** In characters. */
const PAGE_WIDTH = 200;

/** Paper saves space with "Throws: L R  Bats: L R" or "Speed ____ Agility ____". */
function fieldsIn({ line, text }: SourceLine): SourceLine[] {
  if (text.length > PAGE_WIDTH) return [{ line, text }];
  const indent = text.slice(0, text.length - text.trimStart().length);
  return text
    .replace(
      /(__|\b[A-Z]|Both|Right|Left|Switch)[ \t]+(?=[A-Z][a-z]+(?: [a-z]+)?(?:: | ?__))/g,
      (all, end: string, at: number) =>
        /[:_]/.test(text.slice(0, at + 1)) && !isPaperwork(text) ? `${end}\n${indent}` : all,
    )
    .split('\n')
    .map((field) => ({ line, text: field }));
}

export function outlineLines(source: readonly SourceLine[]): OutlineLine[] {
  const lines: OutlineLine[] = [];
  const letters = new Set<string>();
  let gap = 0;
  for (const { line, text: raw } of source.flatMap(fieldsIn)) {
    const spaced = raw
      .replace(INVISIBLE, '')
      .replace(/[^\S\t]/g, ' ')
      .replace(/[\ufb00-\ufb06\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
      .normalize();
    const whole = spaced.trim().replace(/\s{2,}/g, (gap) => (gap.includes('\t') ? '\t' : '  '));
    if (/^([-=_*—\s]{3,})?$/.test(whole)) {
      if (whole === '') gap += 1;
      continue;
    }
    const bullet = BULLET.exec(whole);
    const marker = (bullet ?? NUMBERING.exec(whole))?.[0] ?? '';
    const text = whole.slice(marker.length);
    const read: OutlineLine = {
      line,
      text: text.replace(/^#+ (\d+[.)] )?|^\[ ?\] |\*\*/g, ''),
      indent: spaced.slice(0, spaced.search(/\S/)).replace(/\t/g, '    ').length,
      style: bullet ? marker.trim() : marker ? numberingStyle(marker, letters) : emphasisOf(text),
      isListed: marker !== '',
      gap,
    };
    const above = lines.at(-1);
    // A PDF can also put a bullet on a line of its own.
    if (above && (above.text === '' || continues(above, read))) {
      above.text = `${above.text} ${read.text}`.trim();
    } else lines.push(read);
    gap = 0;
  }
  return lines.filter(({ text }) => text !== '');
}
