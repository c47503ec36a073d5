import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { GUTTER, space } from '@/constants/layout';
import { matchesSearch } from '@/core/scoring/athleteOrder';
import { AthleteLine } from '../scoring/AthleteLine';
import { NothingToScore } from '../scoring/NothingToScore';
import { useFigures } from '../scoring/store/hooks';
import { start } from '../scoring/store/place';
import type { ScoringStore } from '../scoring/store/store';
import { ListControls } from './ListControls';
import { listingOf, type Filter } from './listing';

const ALL_DONE = {
  unscored: { title: 'All scored', message: 'You have scored everyone in this list.' },
  unseen: {
    title: 'Everyone has been seen',
    message: 'Each athlete here has at least one rating.',
  },
};

interface Props {
  scoring: ScoringStore;
  filter: Filter;
  isSideways: boolean;
  /** Above the controls. */
  top: ReactNode;
}

export function AthleteList({ scoring, filter, isSideways, top }: Props): ReactElement {
  const navigation = useNavigation();
  const figures = useFigures(scoring);
  const sort = useStore(scoring, (now) => now.choices.sort);
  const { rows, skills, scored, total } = useMemo(
    () => listingOf(figures, sort, filter),
    [figures, sort, filter],
  );
  const [query, setQuery] = useState('');
  const matches = matchesSearch(query);
  const found = rows.filter(({ athlete }) => matches(athlete));

  function open(athleteId: string): void {
    // A search finds one child. Next should lead on through the list, not through the namesakes.
    start(
      scoring,
      rows.map(({ athlete }) => athlete),
      athleteId,
    );
    navigation.navigate('Score');
  }

  function empty(): ReactElement {
    if (total === 0) return <NothingToScore scoring={scoring} missing="athletes" />;
    if (rows.length === 0 && filter !== 'all') return <EmptyState {...ALL_DONE[filter]} />;
    return (
      <EmptyState title="No match" message="Check the spelling, or try other filters and ages." />
    );
  }

  const controls = (
    <>
      {top}
      {total > 0 && <ListControls {...{ scoring, scored, total, query }} onQuery={setQuery} />}
    </>
  );

  // The controls scroll away with the list. A phone on its side has room for them only beside it.
  return (
    <View style={styles.columns}>
      {isSideways && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.side}
          contentContainerStyle={styles.sideContent}
        >
          {controls}
        </ScrollView>
      )}
      <View style={styles.list}>
        <List
          data={found}
          keyExtractor={({ athlete }) => athlete.id}
          renderItem={({ item }) => <AthleteLine {...item} skills={skills} onOpen={open} />}
          contentContainerStyle={styles.content}
          ListHeaderComponent={isSideways ? <View style={styles.gap} /> : controls}
          ListEmptyComponent={empty()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, flexShrink: 0, width: '46%' },
  sideContent: { paddingLeft: GUTTER },
  list: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  gap: { height: space.sm },
});
