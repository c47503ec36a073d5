import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER, space } from '@/constants/layout';
import { matchesSearch } from '@/core/scoring/athleteOrder';
import { useAnswer } from '@/hooks/useAnswer';
import { AgeGroupOptions, useHasAgeGroups } from '../scoring/AgeGroupOptions';
import type { ScoringStore } from '../scoring/store/store';
import { BY_RANK, filtersOf, linesOf, tableOf } from './arrangement';
import { Cautions } from './Cautions';
import { CombineTryouts } from './CombineTryouts';
import { NoRanks, RatingsAge } from './Freshness';
import { Heading, ResultLine, widthOf } from './ResultLine';
import { SortAndFilter } from './SortAndFilter';
import { isLack, useResults } from './useResults';

interface Props {
  scoring: ScoringStore;
  isOwner: boolean;
  isTable: boolean;
  /** Above the controls. */
  top: ReactNode;
  onShowCard: (athleteId: string) => void;
  onShowCoaches: () => void;
}

export function ResultsList({
  scoring,
  isOwner,
  isTable,
  top,
  onShowCard,
  onShowCoaches,
}: Props): ReactElement {
  const { view, tryoutId } = scoring;
  const ageGroup = useAnswer(scoring, (now) => now.ageGroup?.key);
  const results = useResults(view, tryoutId);
  const hasOtherTryouts = useAnswer(view, () => view.tryouts().length > 1);
  const [isCombining, setCombining] = useState(false);
  const [scrolled] = useState(() => new Animated.Value(0));
  const [arrangement, arrange] = useState(BY_RANK);
  const [isArranging, setArranging] = useState(false);
  const [query, setQuery] = useState<string>();
  const showsTable = isTable && !isLack(results);
  useEffect(() => scrolled.setValue(0), [scrolled, showsTable]);
  // The search field shares its line with the age groups, if there are any.
  const hasAgeGroups = useHasAgeGroups(scoring);

  if (isLack(results)) {
    return (
      <View style={styles.content}>
        {top}
        <NoRanks lack={results} />
      </View>
    );
  }

  const { setup } = results;
  const table = tableOf(results, arrangement, isTable);
  // The search field takes the age groups' place, and a filter that is hidden must not apply.
  const shownAgeGroup = query === undefined ? ageGroup : undefined;
  const filters = filtersOf(setup, arrangement);
  const matches = matchesSearch(query ?? '');
  const lines = linesOf(
    results.groups.filter(({ key }) => !shownAgeGroup || key === shownAgeGroup),
    table,
    ({ athlete, card }) =>
      matches(athlete) && filters.every(({ index, value }) => card.chosen[index]?.includes(value)),
  );
  const ungrouped = results.groups.length > 1 ? 'No age group' : 'All athletes';

  const controls = (
    <>
      {top}
      <RatingsAge view={view} />
      <Cautions results={results} onShowCoaches={isOwner ? onShowCoaches : undefined} />
      <View style={styles.controls}>
        <View style={styles.fill}>
          {hasAgeGroups && query === undefined ? (
            <AgeGroupOptions scoring={scoring} />
          ) : (
            <SearchField
              autoFocus={hasAgeGroups}
              label="Search athletes"
              placeholder="Name or bib"
              value={query ?? ''}
              onChangeText={setQuery}
            />
          )}
        </View>
        {hasAgeGroups &&
          (query === undefined ? (
            <IconButton icon="search" label="Search" onPress={() => setQuery('')} />
          ) : (
            <LinkButton title="Cancel" onPress={() => setQuery(undefined)} style={styles.link} />
          ))}
        {isOwner && (hasOtherTryouts || setup.tryout.combine) && !query && (
          <LinkButton
            title="Combine"
            label="Combine tryouts"
            onPress={() => setCombining(true)}
            style={styles.link}
          />
        )}
        <IconButton icon="sliders" label="Sort and filter" onPress={() => setArranging(true)} />
      </View>
      {filters.length > 0 && (
        <LinkButton
          icon="x"
          title={`Only ${filters.map(({ label }) => label).join(', ')}. Show all`}
          onPress={() => arrange({ ...arrangement, chosen: {} })}
        />
      )}
    </>
  );

  const heading = {
    table,
    scrolled,
    onSort: (sortId: string) => arrange({ ...arrangement, sortId }),
  };

  const list = (
    <List
      data={lines}
      extraData={table}
      keyExtractor={(line) => ('athlete' in line ? line.athlete.id : `group ${line.key}`)}
      getItemType={(line) => ('athlete' in line ? 'athlete' : 'group')}
      renderItem={({ item }) =>
        'athlete' in item ? (
          <ResultLine result={item} {...{ table, scrolled }} onOpen={onShowCard} />
        ) : (
          <Heading
            {...heading}
            title={item.name || ungrouped}
            columns={isTable ? [] : table.columns}
          />
        )
      }
      contentContainerStyle={isTable ? undefined : styles.content}
      ListHeaderComponent={isTable ? undefined : controls}
      ListEmptyComponent={
        <EmptyState
          title="Nobody to show"
          message="Check the spelling, or try other filters and ages."
        />
      }
    />
  );

  return (
    <>
      {isTable && <View style={styles.content}>{controls}</View>}
      {isTable ? (
        <Animated.ScrollView
          horizontal
          style={styles.gutters}
          scrollEventThrottle={1}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
            useNativeDriver: Platform.OS !== 'web',
          })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.table, { width: widthOf(table) }]}
        >
          <View style={styles.fill}>
            <Heading {...heading} title="" columns={table.columns} />
            {list}
          </View>
        </Animated.ScrollView>
      ) : (
        list
      )}
      <Sheet title="Sort and filter" visible={isArranging} onClose={() => setArranging(false)}>
        <SortAndFilter
          setup={setup}
          arrangement={arrangement}
          onChange={(next) => {
            arrange(next);
            setArranging(false);
          }}
        />
      </Sheet>
      {isCombining && (
        <CombineTryouts view={view} tryout={setup.tryout} onClose={() => setCombining(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  gutters: { marginHorizontal: GUTTER },
  link: { marginLeft: space.md },
  content: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  table: { minWidth: '100%' },
});
