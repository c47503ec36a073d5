import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { GUTTER, space } from '@/constants/layout';
import type { ListedAthlete } from '@/core/reading/athletes';
import { countOf, joinFacts } from '@/core/text/phrases';
import { coachRatingsOf, isCounted } from '@/core/reading/coaches';
import { missedEvents, requiredEvents } from '@/core/results/coverage';
import { searchAthletes } from '@/core/scoring/lookUp';
import { useAnswer } from '@/hooks/useAnswer';
import { afterPaint } from '@/sync/view/queries';
import { AthleteLine } from '../scoring/AthleteLine';
import { RateWalkUp } from '../scoring/jump/WalkUp';
import { NothingToScore } from '../scoring/NothingToScore';
import { jump, start } from '../scoring/store/place';
import type { ScoringStore, ScoringState } from '../scoring/store/store';
import { ListControls } from './ListControls';
import { isEveryones, listingOf, type Filter } from './listing';

const NOBODY_LEFT: Partial<Record<Filter, { title: string; message: string }>> = {
  unscored: { title: 'All scored', message: 'You have scored everyone in this list.' },
  absent: { title: 'Nobody is absent', message: 'Everyone in this age group came.' },
  missed: {
    title: 'Nobody missed a station',
    message: 'Everyone who is here has a rating in each event.',
  },
};

function everyonesProgress(
  { view, setup, card }: ScoringState,
  athleteId: string,
  filter: Filter,
): { done: number; of: number; words: string } {
  const of = requiredEvents(setup).length;
  const missed = missedEvents(setup, card(athleteId)).map(({ name }) => name);
  const done = of - missed.length;
  if (filter === 'missed') return { done, of, words: `Missed ${missed.join(', ')}` };
  const coaches = view.read(coachRatingsOf, setup, view.members(), athleteId).filter(isCounted);
  return {
    done,
    of,
    words: joinFacts(
      `${done} of ${countOf(of, 'event')}`,
      countOf(coaches.length, 'coach', 'coaches'),
    ),
  };
}

/** What one row shows. Progress is the row's own, unless the list counts everyone's ratings. */
const lineOf = afterPaint((now: ScoringState, id: string, filter: Filter) => ({
  card: now.card(id),
  skills: now.station.skills,
  progress: isEveryones(filter) ? everyonesProgress(now, id, filter) : undefined,
}));

/** A search looks past the filters, or a child whom they hide would be added a second time. */
function searchFirst(
  rows: readonly ListedAthlete[],
  roster: readonly ListedAthlete[],
  query: string,
): ListedAthlete[] {
  const ids = new Set(rows.map(({ id }) => id));
  return searchAthletes([...rows, ...roster.filter(({ id }) => !ids.has(id))], query);
}

interface LineProps extends Pick<Props, 'scoring' | 'filter'> {
  athlete: ListedAthlete;
  onOpen: (athleteId: string) => void;
}

function Line({ filter, ...line }: LineProps): ReactElement {
  return <AthleteLine {...line} {...useAnswer(line.scoring, lineOf, line.athlete.id, filter)} />;
}

interface Props {
  scoring: ScoringStore;
  filter: Filter;
  isSideways: boolean;
  /** Above the controls, and under the last athlete. */
  top: ReactNode;
  bottom: ReactNode;
  onShowCard: (athleteId: string) => void;
}

export function AthleteList({
  scoring,
  filter,
  isSideways,
  top,
  bottom,
  onShowCard,
}: Props): ReactElement {
  const navigation = useNavigation();
  const sort = useAnswer(scoring, (now) => now.choices.sort);
  const listing = useAnswer(scoring, listingOf, sort, filter);
  const { rows } = listing;
  const [query, onQuery] = useState('');
  const searched = useAnswer(scoring, (now) => (query.trim() ? now.roster : undefined));
  const found = searched ? searchFirst(rows, searched, query) : rows;
  const hasAthletes = useAnswer(scoring, (now) => now.roster.length > 0);

  function open(athleteId: string): void {
    if (isEveryones(filter) && scoring.now.setup.tryout.status === 'closed')
      return onShowCard(athleteId);
    // A search finds one child. Next should lead on through the list, not through the namesakes.
    start(scoring, rows, athleteId, filter === 'absent');
    navigation.navigate('Score');
  }

  function rateWalkUp(athleteId: string): void {
    onQuery('');
    jump(scoring, athleteId);
    navigation.navigate('Score');
  }

  function empty(): ReactElement {
    if (!hasAthletes) return <NothingToScore scoring={scoring} missing="athletes" />;
    const noMatch = { title: 'No match', message: 'Check the spelling, or try the bib.' };
    return <EmptyState {...((!query && NOBODY_LEFT[filter]) || noMatch)} />;
  }

  const controls = (
    <>
      {top}
      {hasAthletes && <ListControls {...{ scoring, listing, filter, query, onQuery }} />}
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
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <Line {...{ scoring, filter }} athlete={item} onOpen={open} />}
          contentContainerStyle={styles.content}
          ListHeaderComponent={isSideways ? <View style={styles.gap} /> : controls}
          ListEmptyComponent={empty()}
          ListFooterComponent={
            query ? (
              <RateWalkUp scoring={scoring} query={query} onAdd={rateWalkUp} />
            ) : (
              <>{bottom}</>
            )
          }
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
