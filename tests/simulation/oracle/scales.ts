import type { Scale } from './tap';

export interface SetScale extends Scale {
  tapId: string;
  at: number;
  converts: boolean;
  /** On a skill's ladder: whether it is the skill's own. */
  isOwn?: boolean;
}

/** What one chip of one scale is worth now, and was worth just before each later change. */
interface Worth {
  now: number | null;
  before: Record<string, number | null>;
}

interface Move {
  from: SetScale;
  to: SetScale;
  isUndo: boolean;
  undoes: string;
  /** What stood before it. */
  standing: string[];
}

/** The scales of a tryout or a skill. Each change rewrites the worth of every chip there and then. */
export interface Ladder {
  /** Those that took effect, in order. */
  rungs: SetScale[];
  worths: Map<string, Map<number, Worth>>;
  moves: Map<string, Move>;
  latestId?: string;
  /** The changes that have not been undone. */
  standing: string[];
}

export function chipsOf({ min, max, step, kind }: Scale) {
  if (kind) return [0];
  const chips: number[] = [];
  for (let value = min; value <= max; value += step) chips.push(value);
  return chips;
}

export const hasSameChips = (a: Scale, b: Scale) =>
  a.kind === b.kind && chipsOf(a).join() === chipsOf(b).join();
export const isSameScale = (a: Scale, b: Scale) =>
  hasSameChips(a, b) && !a.lowIsBest === !b.lowIsBest;

/** A value after one change of scale: the nearest chip, upwards on a tie, or itself if it fits. */
export function carriedOver(value: number | null, from: Scale, to: Scale, converts: boolean) {
  if (value === null || from.kind !== to.kind) return null;
  const chips = chipsOf(to);
  if (!converts || to.kind) return chips.includes(value) ? value : null;
  const along = !from.lowIsBest === !to.lowIsBest ? value - from.min : from.max - value;
  const distance = (chip: number) =>
    Math.abs((chip - to.min) * (from.max - from.min) - along * (to.max - to.min));
  return chips.reduce((best, chip) => (distance(chip) <= distance(best) ? chip : best));
}

const atFaceValue = (scale: Scale) =>
  new Map<number, Worth>(chipsOf(scale).map((chip) => [chip, { now: chip, before: {} }]));

export function newLadder(first: SetScale): Ladder {
  return {
    rungs: [first],
    worths: new Map([[first.tapId, atFaceValue(first)]]),
    moves: new Map(),
    standing: [],
  };
}

export const topOf = (ladder: Ladder) => ladder.rungs.at(-1)!;

/** Puts a scale into effect, without making it something to undo. */
export function shift(ladder: Ladder, to: SetScale, undoes = '') {
  for (const worths of ladder.worths.values()) {
    for (const worth of worths.values()) {
      worth.before[to.tapId] = worth.now;
      worth.now =
        undoes in worth.before
          ? worth.before[undoes]!
          : carriedOver(worth.now, topOf(ladder), to, to.converts);
    }
  }
  ladder.worths.set(to.tapId, atFaceValue(to));
  ladder.rungs.push(to);
}

export function climb(
  ladder: Ladder,
  to: SetScale,
  undoes = '',
  isUndo = ladder.moves.get(undoes)?.isUndo === false,
  returnsFrom = undoes,
) {
  ladder.moves.set(to.tapId, {
    from: topOf(ladder),
    to,
    isUndo,
    undoes,
    standing: ladder.standing,
  });
  ladder.standing = isUndo ? ladder.moves.get(undoes)!.standing : [...ladder.standing, to.tapId];
  ladder.latestId = to.tapId;
  shift(ladder, to, returnsFrom);
}

/** A scale that never takes effect. Its chips are worth what they come to on an earlier one. */
export function setAside(ladder: Ladder, scale: SetScale, earlier: SetScale) {
  const worthOf = (chip: number): Worth => {
    const there = carriedOver(chip, scale, earlier, scale.converts);
    return there === null
      ? { now: null, before: {} }
      : structuredClone(ladder.worths.get(earlier.tapId)!.get(there)!);
  };
  ladder.worths.set(scale.tapId, new Map(chipsOf(scale).map((chip) => [chip, worthOf(chip)])));
  ladder.moves.set(scale.tapId, {
    from: topOf(ladder),
    to: scale,
    isUndo: false,
    undoes: '',
    standing: ladder.standing,
  });
}
