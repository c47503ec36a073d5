import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, space } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';

interface Props extends FlashListProps<AthleteRow> {
  query: string;
  onQuery(query: string): void;
  /** Names any other filter. A new one, like a new search, starts the list at the top. */
  filterKey?: string;
}

/** A search field over the athletes that it found. */
export function SearchedList({ query, onQuery, filterKey, ...list }: Props): ReactElement {
  return (
    <>
      <SearchField
        label="Search athletes"
        placeholder="Name, bib or age group"
        value={query}
        onChangeText={onQuery}
        style={styles.search}
      />
      <List
        key={`${filterKey} ${query}`}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState title="No matches" message="Try part of a name, a bib or an age group." />
        }
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginVertical: space.md },
  list: { paddingHorizontal: GUTTER },
});
