import type { ReactElement } from 'react';
import { WithLeague, WithTryout } from '@/components/WithLeague';
import type { ScreenProps } from '../navigation/routes';
import { TryoutForm } from './TryoutForm';

export function TryoutEditorScreen({ route }: ScreenProps<'TryoutEditor'>): ReactElement {
  const { leagueId, tryoutId } = route.params;
  return (
    <WithLeague leagueId={leagueId} ownerOnly>
      {({ view, league }) =>
        tryoutId ? (
          <WithTryout leagueId={leagueId} tryoutId={tryoutId}>
            {({ setup }) => (
              <TryoutForm key={tryoutId} view={view} league={league} stored={setup} />
            )}
          </WithTryout>
        ) : (
          <TryoutForm view={view} league={league} />
        )
      }
    </WithLeague>
  );
}
