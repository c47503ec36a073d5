import type { ReactElement } from 'react';
import { useClient } from '@/context/session';
import type { Setup } from '@/core/reading/setup';
import { useAnswer } from '@/hooks/useAnswer';
import { useLeague, type OpenLeague } from '@/hooks/useLeague';
import { Unavailable } from './Unavailable';

export interface OpenTryout extends OpenLeague {
  setup: Setup;
}

interface LeagueProps {
  leagueId: string;
  /** Treats the league as unavailable to anyone but its owner. */
  ownerOnly?: boolean;
  children(open: OpenLeague): ReactElement;
}

/** Draws a screen once its league is here, and says so if it is gone. */
export function WithLeague({ leagueId, ownerOnly, children }: LeagueProps): ReactElement {
  const open = useLeague(leagueId);
  return open && (open.isOwner || !ownerOnly) ? children(open) : <Unavailable thing="League" />;
}

interface TryoutProps {
  leagueId: string;
  tryoutId: string;
  children(open: OpenTryout): ReactElement;
}

export function WithTryout({ leagueId, tryoutId, children }: TryoutProps): ReactElement {
  const open = useLeague(leagueId);
  const setup = useAnswer(useClient(), () => open?.view.setup(tryoutId));
  return open && setup ? children({ ...open, setup }) : <Unavailable thing="Tryout" />;
}
