import type { ReactElement, ReactNode } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { MemberRow } from '@/core/league/rows';
import { coachTallies, type CoachTally } from '@/core/reading/tallies';
import { useAnswer } from '@/hooks/useAnswer';
import { afterPaint } from '@/sync/view/queries';
import { heldSetup } from '../scoring/store/hooks';
import type { ScoringStore, ScoringState } from '../scoring/store/store';
import { StatusLine } from '@/components/ui/StatusLine';

const talliesOf = afterPaint(({ view, setup }: ScoringState) =>
  view.read(coachTallies, setup.tryout),
);

function tallyWords({ ratings, takenLate, refusedLate }: CoachTally): string {
  return joinFacts(
    `${countOf(ratings, 'rating')} in`,
    takenLate > 0 && `${takenLate} taken late`,
    refusedLate > 0 && `${refusedLate} still refused`,
  );
}

interface Props {
  scoring: ScoringStore;
  more?: (coach: MemberRow) => ReactNode;
}

/** When each coach last synced, and what they have in. */
export function CoachTallies({ scoring, more }: Props): ReactElement {
  const tallies = useAnswer(scoring, talliesOf);
  const isClosed = useAnswer(scoring, heldSetup).tryout.status === 'closed';

  function detail(coach: MemberRow): ReactNode {
    const tally = tallies.get(coach.userId);
    if (!tally && coach.role === 'former') return undefined;
    return (
      <>
        <Text variant="small">{tally ? tallyWords(tally) : 'No ratings in'}</Text>
        {more?.(coach)}
      </>
    );
  }

  return (
    <>
      <CoachSyncList view={scoring.view} detail={detail} />
      {[...tallies.values()].some(({ refusedLate }) => refusedLate > 0) && (
        <Notice tone="warning">
          {isClosed
            ? 'Reopen the tryout, and each coach’s device sends its refused ratings by itself.'
            : 'Refused ratings arrive when their coach next syncs, if the tryout is open then.'}
        </Notice>
      )}
    </>
  );
}

/** What has arrived since the closing, so that the owner knows whether to reopen. */
export function ClosedSummary({
  scoring,
  action,
}: {
  scoring: ScoringStore;
  action: ReactNode;
}): ReactElement {
  const tallies = [...useAnswer(scoring, talliesOf).values()];
  const taken = tallies.reduce((sum, { takenLate }) => sum + takenLate, 0);
  const refused = tallies.reduce((sum, { refusedLate }) => sum + refusedLate, 0);

  return (
    <StatusLine
      tone={refused > 0 ? 'warning' : 'info'}
      icon={refused > 0 ? undefined : 'lock'}
      action={action}
    >
      {taken + refused === 0
        ? 'Scoring is closed.'
        : `Since closing: ${taken} taken late, ${refused} refused.`}
    </StatusLine>
  );
}
