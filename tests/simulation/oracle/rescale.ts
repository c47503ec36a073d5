import type { Thing } from './book';
import { winsField, type Hearing, type Ruling } from './hearing';
import { isRated } from './cards';
import {
  climb,
  hasSameChips,
  isSameScale,
  newLadder,
  setAside,
  shift,
  standingIn,
  topOf,
  type Ladder,
  type SetScale,
} from './scales';
import type { Scale } from './tap';

function setBy({ tap, stamp, choice }: Hearing, scale: Scale, isOwn?: boolean): SetScale {
  return { ...scale, isOwn, tapId: tap.id, at: stamp.at, converts: choice === 'convert' };
}

function tryoutsScale(hearing: Hearing, held?: Scale) {
  const {
    scaleMin: min,
    scaleMax: max,
    scaleStep: step,
    lowIsBest = held?.lowIsBest,
  } = hearing.tap.payload;
  return setBy(hearing, { min, max, step, lowIsBest });
}

function skillsScale(hearing: Hearing, held: Scale, tryout: Thing) {
  const { payload, scaleId } = hearing.tap;
  if (payload.scale) return setBy(hearing, payload.scale, true);
  const { kind = 'rating' } = payload;
  if (kind !== 'rating') return setBy(hearing, { ...held, kind }, true);
  const { rungs, moves } = tryout.ladder!;
  return setBy(
    hearing,
    rungs.find(({ tapId }) => tapId === scaleId) ?? moves.get(scaleId!)?.to ?? rungs.at(-1)!,
  );
}

export function firstLadder(hearing: Hearing, tryout?: Thing) {
  if (!tryout) return newLadder(tryoutsScale(hearing));
  const ladder = structuredClone(tryout.ladder!);
  const scale = skillsScale(hearing, topOf(ladder), tryout);
  if (scale.isOwn) climb(ladder, scale);
  return ladder;
}

/** The change that last took a skill off this scale of the tryout's. */
const left = ({ rungs }: Ladder, scale: Scale) =>
  rungs.findLast((_, at, { [at - 1]: on }) => on && !on.isOwn && isSameScale(on, scale))?.tapId;

/** Passes a tryout's new scale down to a skill, deleted or not. */
function follow(skill: Thing, tryout: Thing, to: SetScale) {
  const { undoes, isUndo, from } = tryout.ladder!.moves.get(to.tapId)!;
  const wasMissed = undoes && !skill.ladder!.rungs.some(({ tapId }) => tapId === undoes);
  if (topOf(skill.ladder!).isOwn) {
    setAside(skill.ladder!, to, skill.cameBackOn ?? from);
    skill.ladder!.turns.push({ tapId: to.tapId, undoes, wasMissed: true });
  } else climb(skill.ladder!, to, undoes, isUndo, wasMissed ? left(skill.ladder!, to) : undoes);
  skill.cameBackOn = undefined;
}

/** A change of a tryout's scale or of a skill's, or the undo of one. */
export function rescale(hearing: Hearing, thing: Thing, tryout: Thing): Ruling {
  const { book, tap, stamp } = hearing;
  const ladder = thing.ladder!;
  const from = topOf(ladder);
  const { undoScale } = tap.payload;
  const undone = ladder.moves.get(undoScale);
  if (undoScale && !undone) return ['unknown_scale'];
  const { scale, kind = 'rating' } = tap.payload;
  const asksForTryouts = thing !== tryout && !undoScale && !scale && kind === 'rating';
  if (asksForTryouts && !tryout.ladder!.worths.has(tap.scaleId!)) return ['unknown_scale'];
  const to = undone
    ? { ...setBy(hearing, undone.from, undone.from.isOwn), converts: undone.to.converts }
    : thing === tryout
      ? tryoutsScale(hearing, from)
      : skillsScale(hearing, from, tryout);
  const skills = [...book.things.values()].filter(
    ({ kind, tryoutId }) => kind === 'skill' && tryoutId === thing.id,
  );

  const { leadsTo } = tap.payload;
  if (leadsTo) {
    const earlier =
      ladder.rungs.find(({ tapId }) => tapId === leadsTo) ?? ladder.moves.get(leadsTo)?.to;
    if (!earlier) return ['unknown_scale'];
    return () => [thing, ...skills].forEach((one) => setAside(one.ladder!, to, earlier));
  }

  const wins = winsField(hearing, thing, 'scale');
  const undoable = [ladder.latestId, standingIn(ladder.turns).at(-1)?.tapId];
  if (undone ? !undoable.includes(undoScale) : !wins) {
    const seen =
      undone?.from ?? ladder.rungs.findLast(({ at }) => at <= stamp.at) ?? ladder.rungs[0]!;
    const earlier = isSameScale(from, to) ? from : seen;
    return () => [thing, ...skills].forEach((one) => setAside(one.ladder!, to, earlier));
  }

  if (!undone && !hasSameChips(from, to) && isRated(book, tryout.id, thing.id)) {
    if (from.kind !== to.kind) return ['has_ratings'];
    if (!hearing.choice) return ['confirm_scale'];
  }
  return () => {
    climb(ladder, to, undoScale);
    for (const skill of skills) follow(skill, tryout, to);
    if (wins) thing.stamps.scale = stamp;
    if (thing === tryout || to.isOwn) return;
    const shared = topOf(tryout.ladder!);
    // Back on a scale that the tryout has left, the skill goes after it. The API names that step.
    const tapId = `${tap.id.slice(0, 14)}0${tap.id.slice(15)}`;
    if (!isSameScale(to, shared))
      shift(ladder, { ...shared, tapId, at: stamp.at }, left(ladder, shared));
    thing.cameBackOn = topOf(ladder);
  };
}
