import { problem, Refusal } from '../protocol/errors';
import type { SkillRow, TryoutRow } from '../league/rows';
import { LIMITS } from '../fields/limits';
import { ratingsOfTryout, type LiveRating } from '../reading/ratings';
import { skillsOnScaleOf } from '../reading/setup';
import { placeSkill } from '../reading/skills';
import { isOnScale, isSameScale, scaleErrors, type Scale, type ScaleChoice } from '../skills/scale';
import {
  historyOf,
  latestScale,
  scaleBefore,
  undoable,
  type ScaleVersion,
} from '../skills/scaleHistory';
import { requireRoom, type Edit } from './edit';

/** What opening an evaluation costs, in ratings. */
const EVALUATION_EFFORT = 10;

export type AskedScale = Scale & Pick<ScaleVersion, 'kind'>;

/** The fields that come with a change of scale, a tryout's or a skill's. */
export interface Rescaling {
  confirmScale?: ScaleChoice;
  undoScale?: string;
  scaleId?: string;
  leadsTo?: string;
  ratingsShown?: number;
}

interface Rescale {
  tryout: TryoutRow;
  /** The skill whose own scale changes, if it is not the tryout's. */
  skill?: SkillRow;
  asked: AskedScale;
  /** Whether no later change of this scale has arrived first. */
  wins: boolean;
}

export function stepsOf({ min, max, step, lowIsBest, kind }: AskedScale): AskedScale {
  return { min, max, step, lowIsBest: lowIsBest || undefined, kind };
}

export function checkedScale(scale: Scale): Scale {
  const [error] = Object.values(scaleErrors(scale));
  if (error) throw new Refusal('invalid', error);
  return stepsOf(scale);
}

const holdsSameValues = (a: AskedScale, b: AskedScale): boolean =>
  a.kind === b.kind && (a.kind !== undefined || isSameScale(a, b));

export const isIdentical = (a: AskedScale, b: AskedScale): boolean =>
  holdsSameValues(a, b) && !a.lowIsBest === !b.lowIsBest;

/** Each search reads the whole tryout, so a request that asks thousands of times is cut off. */
function ratingsOn({ effort, state }: Edit, { tryout, skill }: Rescale): LiveRating[] {
  if (effort) {
    if (effort.spent > LIMITS.ratingsCheckedPerRequest) {
      throw new Refusal('limit_reached', 'Too many scales were changed at once. Send it again.');
    }
    const perRating = 1 + historyOf(tryout, skill).length / 10;
    for (const { ratings } of state.under('evaluation', tryout.id)) {
      effort.spent += EVALUATION_EFFORT + ratings.length * perRating;
    }
  }
  // A skill in Recently deleted has ratings too, and must come back with them.
  const skills = skill
    ? [placeSkill(tryout, state.get('event', skill.eventId)!, skill, 0)]
    : skillsOnScaleOf(state, tryout);
  return ratingsOfTryout(state, tryout, skills);
}

function requireConfirmed(
  edit: Edit,
  rescale: Rescale,
  current: ScaleVersion,
  sent: Rescaling,
): void {
  const { asked } = rescale;
  const changesKind = asked.kind !== current.kind;
  if (holdsSameValues(asked, current) || (sent.confirmScale && !changesKind)) return;
  // Only a verdict takes it off the screen, or a restart would bring it back.
  const ratings = edit.isLaidOver ? [] : ratingsOn(edit, rescale);
  if (ratings.length === 0) return;
  if (changesKind) throw new Refusal('has_ratings');
  const misfits = ratings.filter(({ value }) => !isOnScale(asked, value));
  throw new Refusal({ ...problem('confirm_scale'), ratings: misfits.length });
}

/**
 * The scale to add to a history, if any. No rating is rewritten, since readers follow the history.
 * One that loses, or changes nothing, is added even so: its device's ratings will name it.
 */
export function nextScale(edit: Edit, rescale: Rescale, sent: Rescaling): ScaleVersion | undefined {
  const { tryout, skill } = rescale;
  const history = historyOf(tryout, skill);
  const current = latestScale(history);
  const [id, at] = [edit.changeId, edit.stamp[0]];
  if (history.some((version) => version.id === id)) return undefined;

  const { undoScale: undoes, leadsTo, ratingsShown } = sent;
  const asked = undoes ? scaleBefore(history, undoes) : rescale.asked;
  if (!asked || (leadsTo && !history.some((version) => version.id === leadsTo)))
    throw new Refusal('unknown_scale', 'That change of scale was not found.');
  if (edit.expects && !skill && !undoes && isIdentical(asked, current)) return undefined;
  const count = (skill ?? tryout).scales?.length ?? 0;
  // Undoing every change that fits must still be possible.
  requireRoom(
    undoes ? count / 2 : count,
    LIMITS.scaleChanges,
    skill ? 'A skill' : 'A tryout',
    'changes of scale',
  );

  const undone = history.find((version) => version.id === undoes);
  const earlierRatings = undone?.earlierRatings ?? sent.confirmScale ?? 'clear';
  const next = { ...stepsOf(asked), id, at, earlierRatings, ratingsShown };
  if (leadsTo) return { ...next, leadsTo };
  if (undoes ? undoable(history).includes(undone) : rescale.wins) {
    if (!undoes) requireConfirmed(edit, rescale, current, sent);
    return { ...next, undoes };
  }
  if (undoes && edit.expects)
    throw new Refusal('unknown_scale', 'The scale has changed again since.');
  const replaced =
    history.findLast((version) => !version.leadsTo && version.at <= at) ?? history[0]!;
  return {
    ...next,
    leadsTo: (isIdentical(asked, current) ? current : undoes ? (asked as ScaleVersion) : replaced)
      .id,
  };
}
