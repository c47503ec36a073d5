import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import type { NewChange } from '@/core/changes/change';
import type { LeftOut, MemberRow } from '@/core/league/rows';
import { survivorOf } from '@/core/reading/children';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import { heldSetup } from '../scoring/store/hooks';
import type { ScoringStore } from '../scoring/store/store';

interface Props {
  scoring: ScoringStore;
  coach: MemberRow;
  /** Without one, it is about all of the coach's ratings. */
  athleteId?: string;
}

/** Leaves a coach's ratings out of the results, or puts them back. */
export function LeaveOutLink({ scoring, coach, athleteId }: Props): ReactElement | null {
  const { view, tryoutId } = scoring;
  const submit = useSubmit(view.id);
  const { leftOut = [] } = useAnswer(scoring, heldSetup).tryout;
  const theirs = leftOut.filter(({ coachId }) => coachId === coach.userId);
  const wholly = theirs.filter((one) => !one.athleteId);
  // They may have been left out for an athlete who was since merged into this one.
  const forAthlete = useAnswer(view, (state) =>
    theirs.filter((one) => one.athleteId && survivorOf(state, one.athleteId)?.id === athleteId),
  );
  if (athleteId && wholly.length > 0) return null;

  const standing = athleteId ? forAthlete : wholly;
  const change = (op: NewChange['op'], whose: LeftOut): NewChange => ({
    entity: 'leaveOut',
    op,
    payload: { tryoutId, ...whose },
  });
  const [title, changes] =
    standing.length > 0
      ? ['Put back', standing.map((whose) => change('delete', whose))]
      : ['Leave out', [change('upsert', { coachId: coach.userId, athleteId })]];

  return (
    <LinkButton
      title={title}
      label={`${title} ratings by ${coach.displayName}`}
      onPress={() => submit(changes) && guardTouches()}
    />
  );
}
