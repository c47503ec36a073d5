import type { ReactElement } from 'react';
import { useAnswer } from '@/hooks/useAnswer';
import { useRatings } from '@/hooks/useLeague';
import type { LeagueView } from '@/sync/view/leagueView';
import { Banner } from './ui/Banner';

interface Props {
  view: LeagueView;
  tryoutId: string;
}

/** Says that this device lacks some of a tryout's ratings. */
export function IncompleteBanner({ view, tryoutId }: Props): ReactElement | null {
  const ratings = useRatings(view, tryoutId);
  const hasMine = useAnswer(view, () => view.copy.hasMine(tryoutId));
  if (ratings === 'whole' || ratings === 'loading') return null;
  const text =
    ratings === 'absent'
      ? 'This tryout’s ratings are not on this device yet'
      : hasMine
        ? 'No averages until the rest of the ratings arrive'
        : 'No averages yet, and your own earlier ratings have yet to arrive';
  return <Banner tone="info" icon="download" text={text} />;
}
