import { Refusal } from '../protocol/errors';
import type { SkillRow, TryoutRow } from '../league/rows';
import { winsField, withStamp } from '../league/stamps';
import { currentScale } from '../reading/setup';
import type { Scale } from '../skills/scale';
import {
  historyOf,
  isTryoutsScale,
  lastLeft,
  latestScale,
  scaleBefore,
} from '../skills/scaleHistory';
import type { SkillKind } from '../skills/skill';
import type { Edit } from './edit';
import {
  checkedScale,
  isIdentical,
  nextScale,
  stepsOf,
  type AskedScale,
  type Rescaling,
} from './rescale';
import { placeOfWords } from './words';

interface Sent extends Rescaling {
  kind?: SkillKind;
  /** `null` asks for the tryout's. */
  scale?: Scale | null;
  stepLabels?: unknown;
  rubric?: unknown;
}

/** The skill's own scale or kind after this change, or `undefined` if it is to follow the tryout. */
function ownScale(
  tryout: TryoutRow,
  skill: SkillRow,
  { kind, scale }: Sent,
): AskedScale | undefined {
  const current = latestScale(historyOf(tryout, skill));
  const askedKind = kind ?? current.kind ?? 'rating';
  if (askedKind !== 'rating') {
    if (scale) throw new Refusal('invalid', 'Only a rating has a scale.');
    return { ...stepsOf(current), kind: askedKind };
  }
  if (scale) return checkedScale(scale);
  return scale === null || current.kind || isTryoutsScale(current) ? undefined : current;
}

/** A new skill, with its kind or own scale if it has one, and the scale that its words are for. */
export function withFirstScale(
  edit: Edit,
  tryout: TryoutRow,
  skill: SkillRow,
  sent: Sent,
): SkillRow {
  const own = ownScale(tryout, skill, sent);
  const first = { id: edit.changeId, at: edit.stamp[0], after: tryout.scales.length };
  const scales = own && [{ ...own, ...first, earlierRatings: 'clear' as const }];
  const place = placeOfWords(edit, historyOf(tryout, { scales }), sent);
  return {
    ...skill,
    scales,
    stepLabelsOn: sent.stepLabels ? place : undefined,
    rubricOn: sent.rubric ? place : undefined,
  };
}

/** A second id from one change's: no UUID has version 0. */
const twinOf = (id: string): string => `${id.slice(0, 14)}0${id.slice(15)}`;

export function withSkillScale(
  edit: Edit,
  tryout: TryoutRow,
  skill: SkillRow,
  sent: Sent,
): SkillRow {
  const history = historyOf(tryout, skill);
  const current = latestScale(history);
  const shared = currentScale(tryout);
  // A queued scale was chosen for a rating, whatever another device has made of the skill since.
  const kind = sent.kind ?? (edit.expects || sent.scale === undefined ? undefined : 'rating');
  const own = ownScale(tryout, skill, { ...sent, kind });
  const seen = tryout.scales.find(({ id }) => id === (sent.scaleId ?? shared.id));
  // On other steps than the owner saw, the ratings that name this change would be misread.
  if (!own && !seen && !sent.undoScale) throw new Refusal('unknown_scale');
  const asked = own ?? seen ?? shared;
  const earlier = sent.undoScale ? scaleBefore(history, sent.undoScale) : undefined;
  const isTryouts = earlier ? isTryoutsScale(earlier) : !own;
  const isUnchanged =
    !sent.undoScale && isIdentical(asked, current) && isTryouts === isTryoutsScale(current);
  if (edit.expects && isUnchanged) return withStamp(skill, 'scale', edit.stamp);

  const wins = winsField(skill, 'scale', edit.stamp);
  const next = nextScale(edit, { tryout, skill, asked, wins }, sent);
  if (!next) return skill;
  const place = { after: tryout.scales.length, isTryouts };
  const scales = [...(skill.scales ?? []), { ...next, ...place }];
  if (next.leadsTo) return { ...skill, scales };
  // The tryout's scale has moved on from the one that was asked for, so the skill goes after it.
  if (isTryouts && !isIdentical(next, shared)) {
    // If the skill has been on that scale before, its ratings get back what they were worth then.
    const returnsFrom = lastLeft([...history, next], shared);
    scales.push({
      ...shared,
      ...place,
      undoes: undefined,
      returnsFrom,
      id: twinOf(next.id),
      at: next.at,
      isCatchUp: true,
    });
  }
  return { ...(wins ? withStamp(skill, 'scale', edit.stamp) : skill), scales };
}
