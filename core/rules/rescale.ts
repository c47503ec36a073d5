import type { Payload } from '../changes/change';
import { problem, Refusal } from '../errors';
import type { TryoutRow } from '../league/rows';
import { winsField, withStamp } from '../league/stamps';
import { LIMITS } from '../limits';
import { ratingsOfTryout, type LiveRating } from '../reading/ratings';
import { currentScale } from '../reading/setup';
import { isOnScale, isSameScale, scaleErrors, type Scale } from '../scale';
import { requireSeen, search } from './confirmation';
import { requireRoom, type Edit } from './edit';

type TryoutPayload = Payload<'tryout', 'upsert'>;

/** The scale that a payload asks for, with the parts that it leaves out taken from `fallback`. */
export function askedScale(payload: TryoutPayload, fallback: Scale): Scale {
  const scale = {
    min: payload.scaleMin ?? fallback.min,
    max: payload.scaleMax ?? fallback.max,
    step: payload.scaleStep ?? fallback.step,
  };
  const [error] = Object.values(scaleErrors(scale));
  if (error) throw new Refusal('invalid', error);
  return scale;
}

/** Adds a scale to the history. No rating is rewritten, since readers follow the history. */
export function withScale(edit: Edit, tryout: TryoutRow, payload: TryoutPayload): TryoutRow {
  const { state, stamp, changeId } = edit;
  const scale = askedScale(payload, currentScale(tryout));
  const isKnown = tryout.scales.some(({ id }) => id === changeId);
  if (isKnown || !winsField(tryout, 'scale', stamp)) return tryout;

  const isSame = isSameScale(scale, currentScale(tryout));
  // A queued change is recorded even so, because its device's ratings will name it.
  if (isSame && edit.expects) return withStamp(tryout, 'scale', stamp);
  requireRoom(tryout.scales.length, LIMITS.scaleChanges, 'A tryout', 'changes of scale');

  const misfits = (ratings: LiveRating[]): LiveRating[] =>
    ratings.filter(({ value }) => !isOnScale(scale, value));
  if (!isSame && !payload.confirmScale) {
    const ratings = search(edit, tryout.id, () => ratingsOfTryout(state, tryout));
    if (ratings.length > 0) {
      throw new Refusal({ ...problem('confirm_scale'), ratings: misfits(ratings).length });
    }
  }
  const earlierRatings = payload.confirmScale ?? 'clear';
  if (earlierRatings === 'clear') {
    requireSeen(edit, tryout.id, () => misfits(ratingsOfTryout(state, tryout)));
  }

  const scales = [...tryout.scales, { ...scale, id: changeId, earlierRatings }];
  return { ...withStamp(tryout, 'scale', stamp), scales };
}
