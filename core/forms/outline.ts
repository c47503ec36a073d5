import { assemble, DEFAULT_EVENT, isPointsSheet, withShare } from './assemble';
import type { FormEvent, FormReading, FormSkill, UnreadLine } from './form';
import { sortLines, type Item } from './items';
import { readLabel, skillOf } from './label';
import { outlineLines, unreadLine, type SourceLine } from './lines';
import { hasChildren, nest } from './nesting';
import { inOrder, scaleOfBands } from './scaleKey';

function leavesOf(item: Item): Item[] {
  return hasChildren(item) ? item.children.flatMap(leavesOf) : [item];
}

function pointsOf(leaves: readonly Item[]): number {
  return leaves.reduce(
    (sum, { label }) => sum + (label.points ?? label.scale?.max ?? 0) * (label.weight ?? 1),
    0,
  );
}

const isForEach = ({ text }: Item): boolean => /\beach\b/i.test(text);

/** A heading's scale, key or "10 points each" holds for those under it that name none. */
function handDown(heading: Item): void {
  const { scale, unit, weight, lowIsBest, points } = heading.label;
  for (const child of heading.children) {
    const { label } = child;
    label.weight ??= weight;
    if (!label.points && !label.scale && !label.words && label.unit === undefined) {
      Object.assign(label, { scale, unit, lowIsBest }, isForEach(heading) && { points });
      if (child.bands.length === 0) child.bands = heading.bands;
    }
    handDown(child);
  }
}

/** In "Contact 20" the number is points only if the total bears it out: "Sprint 40" is a name. */
function readBareNumbers(leaves: readonly Item[], total: Item): void {
  const items = [total, ...leaves];
  const reread = items.map((item) => ({
    ...item,
    label: readLabel(item.text.replace(/ (\d+)[ _]*$/, '\t$1')),
  }));
  if (pointsOf(leaves) > 0 || pointsOf(reread.slice(1)) !== reread[0]!.label.points) return;
  items.forEach((item, index) => (item.label = reread[index]!.label));
}

/** A third level goes into the name, so that "Backhand" under two headings stays two skills. */
function skillsOf({ label, bands, children }: Item, path: readonly string[] = []): FormSkill[] {
  const names = [...path, label.name];
  if (children.length > 0) return children.flatMap((child) => skillsOf(child, names));
  const isUnstated = !label.points && label.unit === undefined && bands.length > 1;
  const scale = label.scale ?? (isUnstated ? scaleOfBands(bands) : undefined);
  const skill = skillOf({ ...label, scale, name: names.join(' – ') });
  return [bands.length > 0 && !skill.kind ? { ...skill, rubric: inOrder(bands) } : skill];
}

/** A heading with nothing under it is rated as a whole. */
function eventOf(item: Item): FormEvent {
  const { name, optional, share } = item.label;
  const skills = (hasChildren(item) ? item.children : [item]).flatMap((child) => skillsOf(child));
  return { name, ...(optional && { optional }), skills: withShare(skills, share) };
}

function checkSum(item: Item, leaves: readonly Item[]): UnreadLine[] {
  const [stated, sum] = [item.label.points, pointsOf(leaves)];
  if (!stated || stated === sum || isForEach(item)) return [];
  const found = sum === 0 ? 'have no points of their own' : `add up to ${sum}`;
  return [unreadLine(item, `This says ${stated} points, but the skills ${found}.`)];
}

/** Reads a form that was written as a document. */
export function readOutline(source: readonly SourceLine[]): FormReading {
  const { items, totals, key, unread } = sortLines(outlineLines(source));
  const roots = nest(items, unread);
  const leaves = roots.flatMap(leavesOf);
  const grandTotal = totals.filter(({ text }) => /^(grand |overall )?total/i.test(text)).at(-1);
  if (grandTotal) readBareNumbers(leaves, grandTotal);
  roots.forEach(handDown);

  for (const heading of roots.filter(hasChildren)) {
    unread.push(...checkSum(heading, leavesOf(heading)));
    if (heading.label.guidance) {
      unread.push(unreadLine(heading, 'Only the name was kept: an event has no description.'));
    }
  }
  if (grandTotal && pointsOf(leaves) > 0) unread.push(...checkSum(grandTotal, leaves));

  const events = roots.some(hasChildren)
    ? roots.map(eventOf)
    : [{ name: DEFAULT_EVENT, skills: roots.flatMap((item) => skillsOf(item)) }];
  const labels = leaves.map(({ label }) => label);
  return { form: assemble(events, key, isPointsSheet(labels, !!grandTotal)), unread };
}
