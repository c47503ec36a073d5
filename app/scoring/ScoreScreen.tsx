import type { ReactElement } from 'react';
import { useClient } from '@/context/session';
import { useAnswer } from '@/hooks/useAnswer';
import { useLeague } from '@/hooks/useLeague';
import type { LeagueView } from '@/sync/view/leagueView';
import { ChooseTryout } from './ChooseTryout';
import { useLastTryout, useScoringStore, type TryoutAddress } from './store/hooks';
import { enterLineup } from './store/place';
import { Scoring } from './Scoring';
import { WithStationSheet } from './StationSheet';

/** The Score tab: the last tryout, where the coach left it. */
export function ScoreScreen(): ReactElement {
  const [last] = useLastTryout();
  return last ? <LastTryout key={last.tryoutId} {...last} /> : <ChooseTryout />;
}

function LastTryout({ leagueId, tryoutId }: TryoutAddress): ReactElement {
  const open = useLeague(leagueId);
  const exists = useAnswer(useClient(), () => open?.view.setup(tryoutId) !== undefined);
  if (!open || !exists) return <ChooseTryout lastLeagueId={leagueId} />;
  return <WithStore view={open.view} tryoutId={tryoutId} />;
}

function WithStore({ view, tryoutId }: { view: LeagueView; tryoutId: string }): ReactElement {
  const scoring = useScoringStore(view, tryoutId);
  return (
    <WithStationSheet scoring={scoring} onAgeGroup={() => enterLineup(scoring)}>
      <Scoring scoring={scoring} />
    </WithStationSheet>
  );
}
