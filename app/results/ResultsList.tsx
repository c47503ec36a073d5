import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
import { heldSetup } from '../scoring/store/hooks';
import type { ScoringStore } from '../scoring/store/store';
import { BY_RANK, filtersOf, linesOf, tableOf } from './arrangement';
import { Cautions } from './Cautions';
import { RankByEvened } from './RankByEvened';
import { GroupHeading, ResultLine, widthOf } from './ResultLine';
import { SortAndFilter } from './SortAndFilter';
import { useBasis, useResults } from './useResults';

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
  const setup = useAnswer(scoring, heldSetup);
  const ageGroup = useAnswer(scoring, (now) => now.ageGroup?.key);
  const results = useResults(scoring);
  const [basis] = useBasis(scoring.tryoutId);
  const [arrangement, arrange] = useState(BY_RANK);
  const [isArranging, setArranging] = useState(false);
  const [query, setQuery] = useState<string>();
  // The search field shares its line with the age groups, if there are any.
  const hasAgeGroups = useHasAgeGroups(scoring);

  const table = tableOf(setup, results, basis, arrangement, isTable);
  const filters = filtersOf(setup, arrangement);
  const matches = matchesSearch(query ?? '');
  const lines = linesOf(
    results.groups.filter(({ key }) => !ageGroup || key === ageGroup),
    table,
    ({ athlete, card }) =>
      matches(athlete) && filters.every(({ index, value }) => card.chosen[index]?.includes(value)),
  );
  const ungrouped = results.groups.length > 1 ? 'No age group' : 'All athletes';

  const controls = (
    <>
      {top}
      <Cautions scoring={scoring} onShowCoaches={isOwner ? onShowCoaches : undefined} />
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
            <LinkButton title="Cancel" onPress={() => setQuery(undefined)} style={styles.cancel} />
          ))}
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

  const list = (
    <List
      data={lines}
      extraData={table}
      keyExtractor={(line) => ('athlete' in line ? line.athlete.id : `group ${line.key}`)}
      getItemType={(line) => ('athlete' in line ? 'athlete' : 'group')}
      renderItem={({ item }) =>
        'athlete' in item ? (
          <ResultLine result={item} table={table} onOpen={onShowCard} />
        ) : (
          <GroupHeading
            title={item.name || ungrouped}
            table={table}
            onSort={(sortId) => arrange({ ...arrangement, sortId })}
          />
        )
      }
      contentContainerStyle={styles.content}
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
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.table, { width: widthOf(table) }]}
        >
          <View style={styles.fill}>{list}</View>
        </ScrollView>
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
        {isOwner && (results.coaches.size > 1 || basis === 'evened') && (
          <RankByEvened tryoutId={scoring.tryoutId} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  cancel: { marginLeft: space.md },
  content: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  table: { minWidth: '100%' },
});
