import { useMemo, type ReactElement } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { joinFacts } from '@/core/facts';
import { countOf } from '@/core/plural';
import { coachTallies, type CoachTally } from '@/core/reading/tallies';
import { useViewValue } from '@/hooks/useLeague';
import type { LeagueView } from '@/sync/view/leagueView';
import { useFigures, useScoringStore } from '../scoring/store/hooks';
import type { Figures } from '../scoring/store/store';
import { StatusLine } from './StatusLine';

interface Props {
  view: LeagueView;
  tryoutId: string;
}

function talliesOf(view: LeagueView, { setup }: Figures): Map<string, CoachTally> {
  return coachTallies(view.state, setup.tryout);
}

function useTallies({ view, tryoutId }: Props): ReadonlyMap<string, CoachTally> {
  const figures = useFigures(useScoringStore(view, tryoutId));
  return useMemo(() => talliesOf(view, figures), [view, figures]);
}

/** When each coach last synced, and what they have in. */
export function CoachTallies(props: Props): ReactElement {
  const tallies = useTallies(props);
  const members = useViewValue(props.view, (view) => view.members());
  const isClosed = useViewValue(
    props.view,
    (view) => view.setup(props.tryoutId)?.tryout.status === 'closed',
  );

  function detail(userId: string): string | undefined {
    const tally = tallies.get(userId);
    if (!tally) {
      const isFormer = members.some(
        (member) => member.userId === userId && member.role === 'former',
      );
      return isFormer ? undefined : 'No ratings in';
    }
    return joinFacts(
      `${countOf(tally.ratings, 'rating')} in`,
      tally.takenLate > 0 && `${tally.takenLate} taken late`,
      tally.refusedLate > 0 && `${tally.refusedLate} refused`,
    );
  }

  return (
    <>
      <CoachSyncList view={props.view} detail={detail} />
      {isClosed && [...tallies.values()].some(({ refusedLate }) => refusedLate > 0) && (
        <Notice tone="warning">
          Once the tryout is reopened, coaches can send the refused ratings again from “Not saved”.
        </Notice>
      )}
    </>
  );
}

/** What has arrived since the closing, so that the owner knows whether to reopen. */
export function ClosedSummary({
  onShowCoaches,
  ...props
}: Props & { onShowCoaches: () => void }): ReactElement {
  const tallies = [...useTallies(props).values()];
  const taken = tallies.reduce((sum, { takenLate }) => sum + takenLate, 0);
  const refused = tallies.reduce((sum, { refusedLate }) => sum + refusedLate, 0);

  return (
    <StatusLine
      tone={refused > 0 ? 'warning' : 'info'}
      icon={refused > 0 ? undefined : 'lock'}
      action={<LinkButton title="See each coach" onPress={onShowCoaches} />}
    >
      {taken + refused === 0
        ? 'Scoring is closed. No late ratings so far.'
        : `Since closing: ${taken} taken late, ${refused} refused.`}
    </StatusLine>
  );
}
