import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, space } from '@/constants/layout';
import { matchesSearch } from '@/core/scoring/athleteOrder';
import { AthleteLine } from '../scoring/AthleteLine';
import { NothingToScore } from '../scoring/NothingToScore';
import type { ScorePad } from '../scoring/pad/scorePad';
import { ListControls } from './ListControls';
import type { Filter } from './listing';
import { useListing } from './useListing';

const ALL_DONE = {
  unscored: { title: 'All scored', message: 'You have scored everyone in this list.' },
  unseen: {
    title: 'Everyone has been seen',
    message: 'Each athlete here has at least one rating.',
  },
};

interface Props {
  pad: ScorePad;
  filter: Filter;
  /** Above the list, scrolling with it. */
  top: ReactNode;
}

export function AthleteList({ pad, filter, top }: Props): ReactElement {
  const navigation = useNavigation();
  const { rows, skills, scored, total } = useListing(pad, filter);
  const [query, setQuery] = useState('');
  const matches = matchesSearch(useDeferredValue(query));
  const found = rows.filter(({ athlete }) => matches(athlete));

  function open(athleteId: string): void {
    // A search finds one child. Next should lead on through the list, not through the namesakes.
    pad.start(
      rows.map(({ athlete }) => athlete),
      athleteId,
    );
    navigation.navigate('Score');
  }

  function empty(): ReactElement {
    if (total === 0) return <NothingToScore pad={pad} missing="athletes" />;
    if (rows.length === 0 && filter !== 'all') return <EmptyState {...ALL_DONE[filter]} />;
    return (
      <EmptyState title="No match" message="Check the spelling, or try other filters and ages." />
    );
  }

  return (
    <FlashList
      data={found}
      keyExtractor={({ athlete }) => athlete.id}
      renderItem={({ item }) => <AthleteLine {...item} skills={skills} onOpen={open} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.top}>
          {top}
          {total > 0 && (
            <View>
              <SearchField label="Search athletes" value={query} onChangeText={setQuery} />
              <ListControls pad={pad} scored={scored} total={total} />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={empty()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: space.md },
  top: { gap: space.md },
});
