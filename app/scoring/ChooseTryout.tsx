import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useClient } from '@/context/session';
import { useAnswer } from '@/hooks/useAnswer';
import type { Client } from '@/sync/client';
import { goneWords } from '@/sync/notices';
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

function whyGone(client: Client, leagueId = ''): string | undefined {
  const gone = client.goneLeagues().find(({ id }) => id === leagueId);
  if (gone) return goneWords(gone);
  const isMine = !!client.league(leagueId)?.role();
  return isMine ? 'The tryout that you were scoring has been deleted.' : undefined;
}

/** The Score tab before any tryout has been opened on this device, or once that one is gone. */
export function ChooseTryout({ lastLeagueId }: { lastLeagueId?: string }): ReactElement {
  const reason = useAnswer(useClient(), whyGone, lastLeagueId);
  const tryouts = useAnswer(useClient(), openTryouts);
  const [, setLast] = useLastTryout();
  const showList = useShowList();

  return (
    <Screen
      header={<Header title="Score" subtitle="Rate the athletes of an open tryout." word="Score" />}
      banner={<SyncBanner />}
    >
      {!!reason && tryouts.length > 0 && <Notice tone="warning">{reason}</Notice>}
      {tryouts.length === 0 ? (
        <EmptyState
          icon="target"
          title={reason ? 'Scoring has ended' : 'No open tryouts'}
          message={reason ?? 'Scoring starts when a league’s owner opens a tryout.'}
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
