import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { WithLeague } from '@/components/WithLeague';
import { GUTTER, space } from '@/constants/layout';
import { joinFacts } from '@/core/facts';
import type { AthleteRow } from '@/core/league/rows';
import { countOf } from '@/core/plural';
import { fullName } from '@/core/reading/names';
import { byName } from '@/core/scoring/athleteOrder';
import { useViewValue, type OpenLeague } from '@/hooks/useLeague';
import type { ScreenProps } from '../navigation/routes';
import { badgeOf } from '../scoring/AthleteLine';
import { athletesMatching } from './search';

export function AthletesScreen({ route }: ScreenProps<'Athletes'>): ReactElement {
  return (
    <WithLeague leagueId={route.params.leagueId}>{(open) => <Athletes {...open} />}</WithLeague>
  );
}

function Athletes({ view, league, isOwner }: OpenLeague): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const athletes = useViewValue(view, (shown) => shown.athletes());
  const sorted = [...athletes].sort(byName);
  const found = athletesMatching(sorted, query);
  const leagueId = league.id;
  const openForm = (athleteId?: string): void =>
    navigation.navigate('AthleteForm', { leagueId, athleteId });

  return (
    <Screen
      scroll={athletes.length === 0}
      header={
        <Header
          title="Athletes"
          subtitle={joinFacts(league.name, countOf(athletes.length, 'athlete'))}
          word="Roster"
          onBack={navigation.goBack}
        />
      }
      banner={<SyncBanner />}
      footer={
        isOwner && (
          <ButtonRow>
            <Button
              title="Import CSV"
              variant="quiet"
              onPress={() => navigation.navigate('Import', { leagueId })}
            />
            <Button title="Add athlete" onPress={() => openForm()} />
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
        <>
          <SearchField
            label="Search athletes"
            placeholder="Name, bib or age group"
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <List
            // A new search starts at the top.
            key={query}
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <RosterLine athlete={item} onPress={isOwner ? () => openForm(item.id) : undefined} />
            )}
            ListEmptyComponent={
              <EmptyState title="No matches" message="Try part of a name, a bib or an age group." />
            }
            keyboardDismissMode="on-drag"
            // A coach's rows are not buttons, so a keyboard needs the list itself to scroll it.
            tabIndex={isOwner ? undefined : 0}
            contentContainerStyle={styles.list}
          />
        </>
      )}
    </Screen>
  );
}

interface LineProps {
  athlete: AthleteRow;
  onPress?: () => void;
}

function RosterLine({ athlete, onPress }: LineProps): ReactElement {
  const { bib, ageGroup, birthYear, notes } = athlete;
  const facts = joinFacts(ageGroup, !!birthYear && `Born ${birthYear}`);
  return (
    <Row
      title={fullName(athlete)}
      subtitle={facts}
      badge={badgeOf(athlete)}
      description={joinFacts(bib && `Bib ${bib}`, facts)}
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
  search: { marginHorizontal: GUTTER, marginVertical: space.md },
  list: { paddingHorizontal: GUTTER },
  row: { marginBottom: space.sm },
});
