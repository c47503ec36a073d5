import { LIMITS } from '../fields/limits';
import type { UnreadLine } from './form';
import { isSentence, itemOf, type Item } from './items';
import { wordCount } from './label';
import { REASONS, unreadLine } from './lines';

function isSameLevel(a: Item, b: Item): boolean {
  // Numbers may be aligned on their right, as " 9." above "10.".
  return a.style === b.style && Math.abs(a.indent - b.indent) <= (a.isListed ? 1 : 0);
}

/** Those of the `open` items, outermost first, that `item` stands under. */
function parentsOf(item: Item, open: readonly Item[]): Item[] {
  const sibling = open.findIndex((other) => isSameLevel(other, item));
  if (sibling >= 0) return open.slice(0, sibling);
  const isHeading = item.style !== '' && !item.isListed;
  return open.filter(
    ({ indent, style }) =>
      indent < item.indent || (indent === item.indent && (style || !isHeading)),
  );
}

/** Nests by indentation and by changes of bullet, number or emphasis. */
function nestByLook(items: readonly Item[], unread: UnreadLine[]): Item[] {
  const roots: Item[] = [];
  let open: Item[] = [];
  for (const item of items) {
    const parents = parentsOf(item, open);
    const [above, parent] = [open.at(-1), parents.at(-1)];
    const isProse = isSentence(item) && !item.isListed;
    if (
      above &&
      open.length > 1 &&
      item.gap === 0 &&
      (parent === above ? isSentence(item) : isProse)
    ) {
      above.label.guidance = [above.label.guidance, item.text].filter(Boolean).join(' ');
    } else if (isProse && (!parent || item.label.name.length > LIMITS.name)) {
      unread.push(unreadLine(item, REASONS.prose));
    } else {
      (parent?.children ?? roots).push(item);
      if (!isProse) open = [...parents, item];
    }
  }
  return roots;
}

type FindHeadings = (items: readonly Item[]) => Item[];

const afterBlankLines: FindHeadings = (items) => {
  const usual = Math.min(...items.slice(1).map(({ gap }) => gap));
  const headings = items.filter(({ gap }, index) => index === 0 || gap > usual);
  return headings.length > 1 ? headings : [];
};

/** "Hitting (30)" above "Contact (20)" and "Bunting (10)". */
const withSummedPoints: FindHeadings = (items) => {
  let left = 0;
  const headings = items.filter(({ label: { points = NaN } }) => {
    const isHeading = left === 0;
    left = isHeading ? points : left - points;
    return isHeading;
  });
  return left === 0 && items.length > 2 * headings.length && headings.length > 1 ? headings : [];
};

/** Lines of one sort, each followed by lines of the other. */
function alternating(isHeading: (item: Item) => boolean): FindHeadings {
  return (items) => {
    const lacksSkills = (item: Item, index: number): boolean =>
      isHeading(item) && isHeading(items[index + 1] ?? item);
    return items.some(lacksSkills) ? [] : items.filter(isHeading);
  };
}

/** Ways to find the headings among lines that all look alike, the surest first. */
const HEADING_CLUES: FindHeadings[] = [
  afterBlankLines,
  withSummedPoints,
  alternating(({ label }) => label.share !== undefined),
  alternating(
    ({ label, text, bands }) =>
      !label.points && !label.scale && !label.guidance && !bands[0] && !/__|\t|: /.test(text),
  ),
];

function nestByClues(items: Item[]): Item[] {
  const headings = HEADING_CLUES.map((find) => find(items)).find(([first]) => first === items[0]);
  if (!headings) return items;
  let heading = items[0]!;
  for (const item of items) {
    if (headings.includes(item)) heading = item;
    else heading.children.push(item);
  }
  return headings;
}

/** "Hitting: contact, power", or "Hitting: Contact" above "Hitting: Power". */
function nestWithinLines(items: readonly Item[]): Item[] {
  const halves = items.map(({ text, label, children }) => {
    const [, head, rest] = /^(.+?)(?::\s+|\s+[-–—>]\s+)(.+)$/.exec(text) ?? [];
    const isUnexplained = label.guidance !== undefined || /: | [-–—>] /.test(label.name);
    return head && rest && isUnexplained && !children[0] ? { head, rest } : undefined;
  });
  const heads = halves.flatMap((half) => half?.head ?? []);
  const headsRepeat = new Set(heads).size < heads.length;
  const roots: Item[] = [];
  for (const [index, item] of items.entries()) {
    const { head, rest = '' } = halves[index] ?? {};
    const names = rest.replace(/\.$/, '').split(/[,;] *(?:and )?(?![^(]*\))/);
    const isList = names.length > 1 && names.every((name) => wordCount(name) <= 4);
    const skills = (isList ? names : [rest]).map((name) => itemOf(item, name));
    if (head && (isList || headsRepeat) && skills.every(({ label }) => label.name)) {
      if (roots.at(-1)?.text !== head) roots.push(itemOf(item, head));
      roots.at(-1)!.children.push(...skills.map((skill) => ({ ...skill, bands: item.bands })));
    } else roots.push(item);
  }
  return roots;
}

export const hasChildren = (item: Item): boolean => item.children.length > 0;

/** The outermost items, each holding those under it. Titles and prose go to `unread`. */
export function nest(items: readonly Item[], unread: UnreadLine[]): Item[] {
  let roots = nestByLook(items, unread);
  if (roots.length > 1 && !roots.some(hasChildren)) roots = nestByClues(roots);
  roots = nestWithinLines(roots);

  const isTitle = (item: Item): boolean =>
    roots.length === 1
      ? item.children.filter(hasChildren).length * 2 > item.children.length
      : !hasChildren(item) &&
        !item.isListed &&
        item.label.name === item.text &&
        roots.some(hasChildren);
  while (roots[0] && isTitle(roots[0])) {
    unread.push(unreadLine(roots[0], REASONS.title));
    roots = [...roots[0].children, ...roots.slice(1)];
  }
  return roots;
}
