import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '@/components/pills';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { WithLeague } from '@/components/WithLeague';
import { space } from '@/constants/layout';
import { latestFirst } from '@/core/reading/setup';
import { showDay } from '@/core/text/dates';
import { countOf, joinFacts } from '@/core/text/phrases';
import { isCurrent } from '@/core/league/members';
import { recentlyDeleted } from '@/core/reading/deleted';
import { useAnswer } from '@/hooks/useAnswer';
import type { OpenLeague } from '@/hooks/useLeague';
import { HiddenRatings } from '../deleted/HiddenRatings';
import type { ScreenProps } from '../navigation/routes';
import { DeleteLeagueDialog } from './DeleteLeagueDialog';
import { LeaveLeague } from './LeaveLeague';

export function LeagueScreen({ route }: ScreenProps<'League'>): ReactElement {
  return (
    <WithLeague leagueId={route.params.leagueId}>{(open) => <LeagueDetail {...open} />}</WithLeague>
  );
}

function LeagueDetail({ view, league, isOwner }: OpenLeague): ReactElement {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const athletes = useAnswer(view, () => view.athletes().length);
  const members = useAnswer(view, () => view.members());
  const leagueId = league.id;

  const ownerActions = (
    <>
      <IconButton
        icon="edit-2"
        label="Edit"
        color="white"
        onPress={() => navigation.navigate('LeagueForm', { leagueId })}
      />
      <IconButton icon="trash-2" label="Delete" color="white" onPress={() => setIsDeleting(true)} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={league.name}
          subtitle={joinFacts(league.sport, league.season)}
          word="League"
          onBack={() => navigation.goBack()}
          actions={isOwner && ownerActions}
        />
      }
      banner={
        <>
          <SyncBanner />
          <HiddenRatings view={view} />
        </>
      }
      footer={
        isOwner && (
          <Button
            title="New tryout"
            variant="orange"
            icon="plus"
            onPress={() => navigation.navigate('TryoutEditor', { leagueId })}
          />
        )
      }
    >
      <View style={styles.list}>
        <Row
          title="Athletes"
          subtitle={countOf(athletes, 'athlete')}
          icon="users"
          onPress={() => navigation.navigate('Athletes', { leagueId })}
        />
        {isOwner && (
          <Row
            title="Coaches"
            subtitle={countOf(members.filter(isCurrent).length, 'coach', 'coaches')}
            icon="user-plus"
            onPress={() => navigation.navigate('Coaches', { leagueId })}
          />
        )}
      </View>
      <Tryouts view={view} isOwner={isOwner} />
      {isOwner ? <DeletedLink view={view} /> : <LeaveLeague league={league} />}
      {isDeleting && <DeleteLeagueDialog league={league} onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}

function Tryouts({ view, isOwner }: Omit<OpenLeague, 'league'>): ReactElement {
  const navigation = useNavigation();
  const tryouts = useAnswer(view, latestFirst);
  // The likeliest next tap, whose list would otherwise wait for these ratings. Under another screen
  // this would read a tryout that nobody asked for, and fetch it before the one being scored.
  const likeliest = tryouts.find(({ status }) => status === 'open')?.id;
  useFocusEffect(
    useCallback(() => void (likeliest && view.copy.open(likeliest)), [view, likeliest]),
  );
  if (tryouts.length === 0) {
    return (
      <EmptyState
        title="No tryouts yet"
        message={
          isOwner
            ? 'Make one, with its own events, skills and rating scale.'
            : 'They appear here when the league’s owner adds them.'
        }
      />
    );
  }

  return (
    <View style={styles.list}>
      <SectionLabel title="Tryouts" />
      {tryouts.map(({ id, name, date, status }) => (
        <Row
          key={id}
          title={name}
          subtitle={showDay(date)}
          description={`${showDay(date)}, ${status}`}
          icon="clipboard"
          trailing={<StatusPill status={status} />}
          onPress={() => navigation.navigate('Tryout', { leagueId: view.id, tryoutId: id })}
        />
      ))}
    </View>
  );
}

function DeletedLink({ view }: Pick<OpenLeague, 'view'>): ReactElement | null {
  const navigation = useNavigation();
  const count = useAnswer(view, recentlyDeleted).length;
  if (count === 0) return null;
  return (
    <Row
      title="Recently deleted"
      subtitle={countOf(count, 'item')}
      icon="rotate-ccw"
      onPress={() => navigation.navigate('Deleted', { leagueId: view.id })}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
