import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RolePill } from '@/components/pills';
import { SyncBanner } from '@/components/SyncBanner';
import { initials } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/layout';
import { useClient } from '@/context/session';
import { compareBibs } from '@/core/scoring/athleteOrder';
import { countOf, joinFacts } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { useLeague } from '@/hooks/useLeague';
import { useIsOffline, useMyName, useStatus } from '@/hooks/useStatus';
import type { Client } from '@/sync/client';
import { goneWords } from '@/sync/notices';
import type { LeagueView } from '@/sync/view/leagueView';

function leaguesByName(client: Client): LeagueView[] {
  return client
    .leagues()
    .sort((a, b) => compareBibs(a.league()?.name ?? '', b.league()?.name ?? ''));
}

export function LeaguesScreen(): ReactElement {
  const name = useMyName();
  const leagues = useAnswer(useClient(), leaguesByName);
  const hasLeagues = leagues.length > 0;

  return (
    <Screen
      header={<Header title="Leagues" subtitle={name} word="Play" />}
      banner={
        <>
          <SyncBanner />
          <GoneLeagues />
        </>
      }
      footer={
        hasLeagues && (
          <ButtonRow>
            <WaysIn />
          </ButtonRow>
        )
      }
    >
      {hasLeagues ? (
        <View style={styles.list}>
          {leagues.map((view) => (
            <LeagueItem key={view.id} view={view} />
          ))}
        </View>
      ) : (
        <NoLeagues />
      )}
    </Screen>
  );
}

function LeagueItem({ view }: { view: LeagueView }): ReactElement | null {
  const navigation = useNavigation();
  const open = useLeague(view.id);
  const tryouts = useAnswer(view, () => view.tryouts().length);
  if (!open) return null;
  const { league, isOwner } = open;
  const subtitle = joinFacts(league.sport, league.season, countOf(tryouts, 'tryout'));
  return (
    <Row
      title={league.name}
      subtitle={subtitle}
      description={`${isOwner ? 'Owner' : 'Coach'}, ${subtitle}`}
      badge={initials(league.name)}
      trailing={<RolePill isOwner={isOwner} />}
      onPress={() => navigation.navigate('League', { leagueId: view.id })}
    />
  );
}

/** An empty list means "no leagues" only once the server has said so. */
function NoLeagues(): ReactElement {
  const hasCaughtUp = useStatus('hasCaughtUp');
  const isOffline = useIsOffline();
  if (!hasCaughtUp && !isOffline) return <Loading label="Loading your leagues" />;
  return (
    <EmptyState {...(hasCaughtUp ? NONE : NOT_LOADED)}>
      <WaysIn isMain />
    </EmptyState>
  );
}

const NONE = {
  icon: 'shield',
  title: 'No leagues yet',
  message: 'Create your own, or join one with a code from its owner.',
} as const;

const NOT_LOADED = {
  icon: 'wifi-off',
  title: 'No leagues on this device',
  message: 'Your leagues load as soon as there is signal. You can create one without it.',
} as const;

function WaysIn({ isMain }: { isMain?: boolean }): ReactElement {
  const navigation = useNavigation();
  const join = (
    <Button title="Join with code" variant="quiet" onPress={() => navigation.navigate('Join')} />
  );
  return (
    <>
      {!isMain && join}
      <Button
        title="Create league"
        variant={isMain ? 'orange' : 'ink'}
        onPress={() => navigation.navigate('LeagueForm')}
      />
      {isMain && join}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});

/** The leagues that I have lost, each until I dismiss it. */
function GoneLeagues(): ReactElement[] {
  const client = useClient();
  return useAnswer(client, () => client.goneLeagues()).map((league) => (
    <Banner
      key={league.id}
      text={goneWords(league)}
      onDismiss={() => client.dismissGoneLeague(league.id)}
    />
  ));
}
