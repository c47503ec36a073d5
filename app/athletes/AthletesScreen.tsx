import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WithLeague } from '@/components/WithLeague';
import { space } from '@/constants/layout';
import { knownChildren } from '@/core/reading/athletes';
import { childrenOf } from '@/core/reading/children';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { AthleteRow } from '@/core/league/rows';
import { fullName, isNamed } from '@/core/reading/names';
import { byName } from '@/core/scoring/athleteOrder';
import { useAnswer } from '@/hooks/useAnswer';
import type { OpenLeague } from '@/hooks/useLeague';
import { UndoImport } from '../import/UndoImport';
import type { ScreenProps } from '../navigation/routes';
import { badgeOf } from '../scoring/AthleteLine';
import { bibAndFacts, factsOf } from './facts';
import { LikelyDoubles } from './LikelyDoubles';
import { athletesMatching } from './search';
import { SearchedList } from './SearchedList';

export function AthletesScreen({ route }: ScreenProps<'Athletes'>): ReactElement {
  return (
    <WithLeague leagueId={route.params.leagueId}>{(open) => <Athletes {...open} />}</WithLeague>
  );
}

function Athletes({ view, league, isOwner }: OpenLeague): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const athletes = useAnswer(view, knownChildren);
  // The owner's search also finds a walk-up who was taken back, so that their name can be erased.
  const searched = useAnswer(view, isOwner && query ? childrenOf : knownChildren);
  const knownIds = new Set(athletes.map(({ id }) => id));
  const onRoster = athletes.filter(({ offRoster }) => !offRoster).length;
  // Walk-ups who still need a name come first, and those who have left come last.
  const placeOf = (one: AthleteRow): number =>
    !knownIds.has(one.id) || (one.offRoster && !one.isTakenBack) ? 2 : Number(isNamed(one));
  const sorted = [...searched].sort((a, b) => placeOf(a) - placeOf(b) || byName(a, b));
  const found = athletesMatching(sorted, query);
  const leagueId = league.id;
  const openForm = (athleteId?: string): void =>
    navigation.navigate('AthleteForm', { leagueId, athleteId });

  function startAdding(screen: 'AthleteForm' | 'Import'): void {
    // An earlier search would hide the newcomers.
    setQuery('');
    navigation.navigate(screen, { leagueId });
  }

  return (
    <Screen
      scroll={athletes.length === 0}
      header={
        <Header
          title="Athletes"
          subtitle={joinFacts(league.name, countOf(onRoster, 'athlete'))}
          word="Roster"
          onBack={navigation.goBack}
        />
      }
      banner={
        <>
          <SyncBanner />
          {isOwner && <UndoImport view={view} />}
          {isOwner && <LikelyDoubles view={view} />}
        </>
      }
      footer={
        isOwner && (
          <ButtonRow>
            <Button title="Import CSV" variant="quiet" onPress={() => startAdding('Import')} />
            <Button title="Add athlete" onPress={() => startAdding('AthleteForm')} />
          </ButtonRow>
        )
      }
    >
      {athletes.length === 0 ? (
        <EmptyState
          icon="users"
          title="No athletes yet"
          message={
            isOwner
              ? 'Import your registration spreadsheet, or add athletes one by one.'
              : 'They will appear here when the league’s owner adds them.'
          }
        />
      ) : (
        <SearchedList
          query={query}
          onQuery={setQuery}
          data={found}
          renderItem={({ item }) => (
            <RosterLine athlete={item} onPress={isOwner ? () => openForm(item.id) : undefined} />
          )}
          // A coach's rows are not buttons, so a keyboard needs the list itself to scroll it.
          tabIndex={isOwner ? undefined : 0}
        />
      )}
    </Screen>
  );
}

interface LineProps {
  athlete: AthleteRow;
  onPress?: () => void;
}

function RosterLine({ athlete, onPress }: LineProps): ReactElement {
  const { notes, walkUp } = athlete;
  const needsName = !isNamed(athlete);
  return (
    <Row
      title={fullName(athlete)}
      subtitle={factsOf(athlete)}
      badge={needsName && walkUp ? walkUp.bib : badgeOf(athlete)}
      description={bibAndFacts(athlete)}
      trailing={
        athlete.offRoster ? (
          <Pill text="Off the roster" />
        ) : (
          needsName && <Pill text="Needs a name" tone="ink" />
        )
      }
      onPress={onPress}
      style={styles.row}
    >
      {!!notes && (
        // Without the form to open, this is the only place to read them.
        <Text variant="small" numberOfLines={onPress && 1}>
          {notes}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
});
