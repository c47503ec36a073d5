import { LIMITS } from '../fields/limits';
import { parseDecimal } from './decimal';
import { skillsIn, type Draft } from './draft';
import { editSkills } from './edits';
import { eventWeight, skillWeight, totalWeight } from './weights';

const WEIGHT_DIGITS = 4;
/** In percent. Rounded weights miss a typed share by less than this. */
const ROUNDING = 0.1;

/** "Hitting 40%" as a name and a share. */
export function shareInName(typed: string): { name: string; percent: number } | undefined {
  const [, name, percent] = /^(.*\S) \(?(\d\d?(?:[.,]\d+)?) ?%\)?$/.exec(typed.trim()) ?? [];
  return name && percent ? { name, percent: parseDecimal(percent) } : undefined;
}

export function isShare(percent: number): boolean {
  return percent > 0 && percent < 100;
}

/** The shares typed earlier that still hold, if they leave another event to make up the rest. */
function heldShares(draft: Draft, eventId: string, percent: number): Record<string, number> {
  const { events, shares } = draft;
  const total = totalWeight(events);
  const others = events.filter((event) => event.id !== eventId && eventWeight(event) > 0);
  const held = others.filter(
    (event) => Math.abs((100 * eventWeight(event)) / total - shares[event.id]!) < ROUNDING,
  );
  const sum = held.reduce((all, { id }) => all + shares[id]!, percent);
  const isPossible = held.length < others.length && sum < 100;
  return isPossible ? Object.fromEntries(held.map(({ id }) => [id, shares[id]!])) : {};
}

/**
 * Scales the weights of an event's skills so that it is `percent` of the average. They are worked
 * out from `before`, the draft when typing began, so that "4" on the way to "40" leaves no trace.
 */
export function withShare(draft: Draft, before: Draft, eventId: string, percent: number): Draft {
  const shares = isShare(percent)
    ? { ...heldShares(before, eventId, percent), [eventId]: percent }
    : {};
  const rest = Object.values(shares).reduce((left, share) => left - share, 100);
  const perPercent = totalWeight(before.events.filter(({ id }) => !(id in shares))) / rest;
  const weights = new Map<string, number>();
  for (const event of before.events) {
    const share = shares[event.id];
    const factor = share && perPercent ? (share * perPercent) / eventWeight(event) : 1;
    for (const skill of skillsIn(event).filter(skillWeight)) {
      weights.set(skill.id, scaled(skillWeight(skill), factor));
    }
  }
  const fit = Math.min(1, LIMITS.weight / Math.max(...weights.values()));
  return editSkills(
    { ...draft, shares: isShare(percent) ? shares : before.shares },
    [...weights.keys()],
    ({ id }) => ({ weight: String(scaled(weights.get(id)!, fit)) }),
  );
}

function scaled(weight: number, factor: number): number {
  return factor === 1 ? weight : Number((weight * factor).toPrecision(WEIGHT_DIGITS));
}
