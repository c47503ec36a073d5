import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useClient } from '@/context/session';
import { useAnswer } from '@/hooks/useAnswer';
import type { Client } from '@/sync/client';
import { useShowList } from '../navigation/useShowList';
import { useLastTryout, type TryoutAddress } from './store/hooks';

interface ListedTryout extends TryoutAddress {
  name: string;
  leagueName?: string;
}

function openTryouts(client: Client): ListedTryout[] {
  return client.leagues().flatMap((view) =>
    view
      .tryouts()
      .filter(({ status }) => status === 'open')
      .map(({ id, name }) => ({
        leagueId: view.id,
        tryoutId: id,
        name,
        leagueName: view.league()?.name,
      })),
  );
}

/** The Score tab before any tryout has been opened on this device. */
export function ChooseTryout(): ReactElement {
  const tryouts = useAnswer(useClient(), openTryouts);
  const [, setLast] = useLastTryout();
  const showList = useShowList();

  return (
    <Screen
      header={<Header title="Score" subtitle="Rate the athletes of an open tryout." word="Score" />}
      banner={<SyncBanner />}
    >
      {tryouts.length === 0 ? (
        <EmptyState
          icon="target"
          title="No open tryouts"
          message="Scoring starts when a league’s owner opens a tryout."
        >
          <Button title="Go to leagues" onPress={() => showList('Leagues', undefined)} />
        </EmptyState>
      ) : (
        <SectionLabel title="Choose a tryout" />
      )}
      {tryouts.map(({ leagueId, tryoutId, name, leagueName }) => (
        <Row
          key={tryoutId}
          icon="target"
          title={name}
          subtitle={leagueName}
          onPress={() => setLast({ leagueId, tryoutId })}
        />
      ))}
    </Screen>
  );
}
