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
  /** The chip that it began as on a scale in effect, and how many turns there had been by then. */
  began?: { chip: number; on: Scale; after: number };
}

interface Move {
  from: SetScale;
  to: SetScale;
  isUndo: boolean;
  undoes: string;
}

interface Turn {
  tapId: string;
  undoes?: string;
  wasMissed?: boolean;
}

/** The scales of a tryout or a skill. Each change rewrites the worth of every chip there and then. */
export interface Ladder {
  /** Those that took effect, in order. */
  rungs: SetScale[];
  worths: Map<string, Map<number, Worth>>;
  moves: Map<string, Move>;
  latestId?: string;
  /** Each change that took effect or that a skill missed, with what it undid. */
  turns: Turn[];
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

const atFaceValue = (on: Scale, after = 0) =>
  new Map<number, Worth>(
    chipsOf(on).map((chip) => [chip, { now: chip, before: {}, began: { chip, on, after } }]),
  );

/** The changes among these that are in effect, and not undos. */
export function standingIn(turns: Ladder['turns']) {
  const stands = (id: string) => !turns.some(({ tapId, undoes }) => undoes === id && stands(tapId));
  const placeOf = (id?: string) => turns.findIndex(({ tapId }) => tapId === id);
  const isUndo = ({ undoes }: Turn) => placeOf(undoes) >= 0 && !isUndo(turns[placeOf(undoes)]!);
  const taken = turns.filter(({ tapId, wasMissed }) => !wasMissed && stands(tapId));
  const isSpanned = (place: number) =>
    taken.some(({ tapId, undoes }) => undoes && placeOf(undoes) < place && place < placeOf(tapId));
  return taken.filter((one) => !isUndo(one) && !isSpanned(placeOf(one.tapId)));
}

export function newLadder(first: SetScale): Ladder {
  return {
    rungs: [first],
    worths: new Map([[first.tapId, atFaceValue(first)]]),
    moves: new Map(),
    turns: [],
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
      const { began } = worth;
      if (!began || to.kind || worth.now === began.chip || !isSameScale(began.on, to)) continue;
      if (standingIn(ladder.turns.slice(began.after)).length === 0) worth.now = began.chip;
    }
  }
  ladder.worths.set(to.tapId, atFaceValue(to, ladder.turns.length));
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
  });
  ladder.latestId = to.tapId;
  ladder.turns.push({ tapId: to.tapId, undoes });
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
  });
}
