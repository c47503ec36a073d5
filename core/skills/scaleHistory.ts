import {
  convertValue,
  isOnScale,
  isSameScale,
  isTurned,
  type Scale,
  type ScaleChoice,
} from './scale';

/** One scale in a history, named by the id of the change that set it. */
export interface ScaleVersion extends Scale {
  id: string;
  at: number;
  earlierRatings: ScaleChoice;
  /** Set while a skill is not a rating. The steps then mean nothing. */
  kind?: 'measure' | 'choice';
  /** The id of the change of scale that this one takes back. */
  undoes?: string;
  /** For a skill that missed that change: the one before which it was last on these steps. */
  returnsFrom?: string;
  /** On a scale that never took effect: the earlier one that ratings made on it are carried to. */
  leadsTo?: string;
  /** Set on a skill's copy of the tryout's scale that nobody asked for, and so nobody undoes. */
  isCatchUp?: true;
  /** How many ratings the owner was told that it would hide. */
  ratingsShown?: number;
}

export interface SkillScaleVersion extends ScaleVersion {
  /** How many scales the tryout had had by then. */
  after: number;
  /** Whether the skill follows the tryout's scale from here on. */
  isTryouts?: boolean;
}

export type ScaleHistory = readonly ScaleVersion[];

export function latestScale(history: ScaleHistory): ScaleVersion {
  return history.findLast(({ leadsTo }) => !leadsTo)!;
}

/** The scale that was in effect just before this one. */
export function scaleBefore(history: ScaleHistory, id: string): ScaleVersion | undefined {
  const place = history.findIndex((version) => version.id === id);
  return place > 0 ? latestScale(history.slice(0, place)) : undefined;
}

/** Whether it takes a change back, as opposed to making one or taking an undo back. */
export function isUndo(history: ScaleHistory, { undoes }: ScaleVersion): boolean {
  const undone = undoes && history.find(({ id }) => id === undoes);
  return undone ? !isUndo(history, undone) : false;
}

/** The latest of these changes that no undo has taken back, even one that the skill missed. */
function lastStanding(changes: ScaleHistory): ScaleVersion | undefined {
  // An undo that it did not miss also takes back all that came between.
  const undone = new Map<string, 'taken' | 'missed'>();
  return changes.findLast((version) => {
    const { id, undoes, leadsTo, isCatchUp } = version;
    if (undone.delete(id)) return false;
    const counts = !leadsTo && !isCatchUp && ![...undone.values()].includes('taken');
    if (undoes) undone.set(undoes, leadsTo ? 'missed' : 'taken');
    return counts && !isUndo(changes, version);
  });
}

/** What can be taken back: the latest change and, if that is an undo, the change now in effect. */
export function undoable(history: ScaleHistory): [latest: ScaleVersion, inEffect?: ScaleVersion] {
  const latest = history.findLast(({ leadsTo, isCatchUp }) => !leadsTo && !isCatchUp)!;
  return isUndo(history, latest) ? [latest, lastStanding(history)] : [latest];
}

/** Whether a skill on this scale follows the tryout's. */
export function isTryoutsScale(version: ScaleVersion): boolean {
  return !('after' in version) || (version as SkillScaleVersion).isTryouts === true;
}

const hasSameSteps = (a: Scale, b: Scale): boolean => isSameScale(a, b) && !isTurned(a, b);

/** The id of the change that last took a skill off these steps of the tryout's. */
export function lastLeft(history: ScaleHistory, scale: Scale): string | undefined {
  const taken = history.filter(({ leadsTo }) => !leadsTo);
  return taken.findLast((_, place) => {
    const on = taken[place - 1];
    return on && isTryoutsScale(on) && hasSameSteps(on, scale);
  })?.id;
}

/**
 * The scale that a new rating names. After an undo it is the one that came back: the server may
 * have heard of other changes, and give the undo itself other steps than this device shows.
 */
export function scaleToName(history: ScaleHistory, version = latestScale(history)): ScaleVersion {
  const undone =
    version.undoes && history.find(({ id, leadsTo }) => id === version.undoes && !leadsTo);
  return undone ? scaleToName(history, scaleBefore(history, undone.id)) : version;
}

/** How a rating names its scale. */
interface ScaleNames {
  scaleId?: string;
  sameStepsAs?: string;
}

/** A skill may be on steps that the server works out for itself. Then the tryout's are named too. */
export function namesOfScale(shared: ScaleHistory, history: ScaleHistory): ScaleNames {
  const [own, tryouts] = [scaleToName(history), scaleToName(shared)];
  const isWorkedOut = (own.undoes ?? own.isCatchUp) && !own.kind && hasSameSteps(own, tryouts);
  return isWorkedOut ? { scaleId: own.id, sameStepsAs: tryouts.id } : { scaleId: own.id };
}

/** The id of the scale whose steps the coach saw. */
export function scaleMeant(history: ScaleHistory, { scaleId, sameStepsAs }: ScaleNames): string {
  if (!sameStepsAs) return scaleId ?? latestScale(history).id;
  const [named, seen] = [scaleId, sameStepsAs].map((id) => history.find((one) => one.id === id));
  return named && seen && !hasSameSteps(named, seen) ? sameStepsAs : (scaleId ?? sameStepsAs);
}

/** By a skill's own scales. Each rating asks for its history, which is slow to make once long. */
const histories = new WeakMap<object, { shared: ScaleHistory; history: ScaleHistory }>();

/** A skill's own scales among the tryout's, in order. It only ever grows at the end. */
export function historyOf(
  tryout: { scales: ScaleHistory },
  skill?: { scales?: readonly SkillScaleVersion[] },
): ScaleHistory {
  const own = skill?.scales;
  if (!own) return tryout.scales;
  const known = histories.get(own);
  if (known?.shared === tryout.scales) return known.history;
  const history: ScaleVersion[] = [];
  let follows = true;
  let lastSharedId = '';
  tryout.scales.forEach((shared, place) => {
    const wasMissed = shared.undoes && history.find(({ id }) => id === shared.undoes)?.leadsTo;
    // A device that has not heard of the skill's own scale may still rate it on this one.
    if (!follows && !shared.leadsTo) history.push({ ...shared, leadsTo: lastSharedId });
    else history.push(wasMissed ? { ...shared, returnsFrom: lastLeft(history, shared) } : shared);
    if (!shared.leadsTo) lastSharedId = shared.id;
    for (const version of own.filter(({ after }) => after === place + 1)) {
      history.push(version);
      if (version.leadsTo) continue;
      follows = isTryoutsScale(version);
      if (follows) lastSharedId = version.id;
    }
  });
  histories.set(own, { shared: tryout.scales, history });
  return history;
}

function carry(
  value: number | null,
  from: ScaleVersion,
  to: ScaleVersion,
  choice: ScaleChoice,
): number | null {
  if (value === null || from.kind !== to.kind) return null;
  if (to.kind) return value;
  if (choice === 'convert') return convertValue(value, from, to);
  return isOnScale(to, value) ? value : null;
}

/** What a value made on `history[madeOn]` is worth today, or `null` if it does not count. */
export function followScale(
  history: ScaleHistory,
  madeOn: number,
  entered: number | null,
): number | null {
  const first = history[madeOn];
  if (!first) return null;
  const { leadsTo, earlierRatings } = first;
  if (leadsTo) {
    const place = history.findIndex(({ id }) => id === leadsTo);
    return followScale(history, place, carry(entered, first, history[place]!, earlierRatings));
  }

  let [from, value, hasMissed] = [first, entered, false];
  let valuesBefore: Map<string | undefined, number | null> | undefined;
  for (let place = madeOn + 1; place < history.length; place++) {
    const to = history[place]!;
    hasMissed ||= !!to.leadsTo;
    if (to.leadsTo) continue;
    valuesBefore = (valuesBefore ?? new Map()).set(to.id, value);
    const exact = valuesBefore.get(to.returnsFrom ?? to.undoes);
    value = exact === undefined ? carry(value, from, to, to.earlierRatings) : exact;
    // Undos that the skill missed may have taken back the rest of what changed the value.
    const mayBeBack = hasMissed && !first.kind && !to.kind && hasSameSteps(first, to);
    if (mayBeBack && value !== entered && !lastStanding(history.slice(madeOn + 1, place + 1)))
      value = entered;
    from = to;
  }
  return value;
}
