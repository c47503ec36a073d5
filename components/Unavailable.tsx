import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useClientValue } from '@/hooks/useClientValue';
import { SyncBanner } from './SyncBanner';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { Loading } from './ui/Loading';
import { Screen } from './ui/Screen';

/** Stands in for a screen whose league, tryout or athlete is not on this device. */
export function Unavailable({ thing }: { thing: 'League' | 'Tryout' | 'Athlete' }): ReactElement {
  const navigation = useNavigation();
  const mayStillArrive = useClientValue((client) => {
    const { hasCaughtUp, connection } = client.status();
    return !hasCaughtUp && connection !== 'offline';
  });
  const showLeagues = (): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'LeaguesTab', params: { screen: 'Leagues', pop: true } },
      { pop: true },
    );

  return (
    <Screen header={<Header title={thing} word={thing} />} banner={<SyncBanner />}>
      {mayStillArrive ? (
        <Loading />
      ) : (
        <EmptyState
          icon="slash"
          title={`${thing} not available`}
          message="It has been deleted, or you no longer have access to it."
        >
          <Button title="Go to leagues" onPress={showLeagues} />
        </EmptyState>
      )}
    </Screen>
  );
}
