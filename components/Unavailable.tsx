import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsOffline, useStatus } from '@/hooks/useStatus';
import { SyncBanner } from './SyncBanner';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { Loading } from './ui/Loading';
import { Screen } from './ui/Screen';

const GONE = {
  icon: 'slash',
  message: 'It has been deleted, or you no longer have access to it.',
} as const;
/** Only the server can say that something is gone. */
const NOT_LOADED = {
  icon: 'wifi-off',
  message: 'It is not on this device. If it still exists, it loads when there is signal.',
} as const;

/** Stands in for a screen whose league, tryout or athlete is not on this device. */
export function Unavailable({ thing }: { thing: 'League' | 'Tryout' | 'Athlete' }): ReactElement {
  const navigation = useNavigation();
  const hasCaughtUp = useStatus('hasCaughtUp');
  const isOffline = useIsOffline();
  const showLeagues = (): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'LeaguesTab', params: { screen: 'Leagues', pop: true } },
      { pop: true },
    );

  return (
    <Screen
      header={<Header title={thing} word={thing} onBack={navigation.goBack} />}
      banner={<SyncBanner />}
    >
      {!hasCaughtUp && !isOffline ? (
        <Loading />
      ) : (
        <EmptyState {...(hasCaughtUp ? GONE : NOT_LOADED)} title={`${thing} not available`}>
          <Button title="Go to leagues" onPress={showLeagues} />
        </EmptyState>
      )}
    </Screen>
  );
}
