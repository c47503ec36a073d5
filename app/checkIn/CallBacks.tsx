import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { GUTTER, space } from '@/constants/layout';
import { topOfEachGroup, type CalledBack } from '@/core/checkIn/listChoice';
import { joinFacts } from '@/core/text/phrases';
import type { TryoutRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { fullName } from '@/core/reading/names';
import { formatAverage } from '@/core/reading/scorecard';
import { setupOf, tryoutsOf } from '@/core/reading/setup';
import { resultsOf } from '@/core/results/results';
import { useAnswer } from '@/hooks/useAnswer';
import { useRatings } from '@/hooks/useLeague';
import type { RatingsStatus } from '@/sync/copy/tryoutParts';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';
import { useBasis } from '../results/useResults';
import { badgeOf } from '../scoring/AthleteLine';

interface CallBackChoice {
  /** The league's other tryouts that may have ratings, the latest first. */
  sources: TryoutRow[];
  source: TryoutRow | undefined;
  setSourceId(id: string): void;
  count: string;
  setCount(count: string): void;
  ratings: RatingsStatus;
  top: CalledBack[];
  athleteIds: ReadonlySet<string>;
}

const isCount = (text: string): boolean => /^\s*\d+\s*$/.test(text) && Number(text) > 0;

const resultsIn = afterPaint((state: LeagueState, tryoutId: string = '') => {
  const tryout = state.get('tryout', tryoutId);
  return tryout && resultsOf(state, setupOf(state, tryout));
});

export function useCallBacks(view: LeagueView, tryoutId: string, isShown: boolean): CallBackChoice {
  const sources = useAnswer(view, tryoutsOf)
    .filter(({ id, status }) => id !== tryoutId && status !== 'draft')
    .sort((a, b) => b.date.localeCompare(a.date));
  const [sourceId, setSourceId] = useState('');
  const [count, setCount] = useState('10');
  const source = sources.find(({ id }) => id === sourceId) ?? sources[0];
  const readId = isShown ? source?.id : undefined;
  const ratings = useRatings(view, ...(readId ? [readId] : []));
  const results = useAnswer(view, resultsIn, readId);
  const [basis] = useBasis(source?.id ?? '');
  const top = results && isCount(count) ? topOfEachGroup(results, Number(count), basis) : [];
  const athleteIds = new Set(top.map(({ athlete }) => athlete.id));
  return { sources, source, setSourceId, count, setCount, ratings, top, athleteIds };
}

/** Chooses the top of each age group in another tryout, and shows who they are. */
export function CallBacks({
  sources,
  source,
  setSourceId,
  count,
  setCount,
  ratings,
  top,
}: CallBackChoice): ReactElement {
  if (!source) {
    return (
      <EmptyState
        icon="award"
        title="No earlier tryout"
        message="Once another tryout has ratings, you can call back the best of each age group."
      />
    );
  }
  return (
    <List
      data={top}
      keyExtractor={({ athlete }) => athlete.id}
      ListHeaderComponent={
        <View style={styles.form}>
          <View>
            <Text variant="smallStrong">From</Text>
            <OptionGroup label="From">
              {sources.map(({ id, name }) => (
                <Option
                  key={id}
                  title={name}
                  checked={id === source.id}
                  onPress={() => setSourceId(id)}
                />
              ))}
            </OptionGroup>
          </View>
          <Field
            label="Top of each age group"
            hint="Ties are all called back. To add or drop a few, go on to By hand."
            error={isCount(count) ? undefined : 'Enter a whole number, from 1 up.'}
            inputMode="numeric"
            selectTextOnFocus
            value={count}
            onChangeText={setCount}
          />
          {(ratings === 'arriving' || ratings === 'absent') && (
            <Notice tone="warning">
              Not all of that tryout’s ratings are on this device yet, so these ranks may change.
            </Notice>
          )}
        </View>
      }
      renderItem={({ item: { athlete, rank, score } }) => (
        <Row
          title={fullName(athlete)}
          subtitle={joinFacts(athlete.ageGroup, `Rank ${rank}`)}
          badge={badgeOf(athlete)}
          trailing={<Text variant="heading">{formatAverage(score)}</Text>}
          style={styles.row}
        />
      )}
      ListEmptyComponent={
        ratings === 'whole' && isCount(count) ? (
          <EmptyState title="No ratings" message={`Nobody has been rated in ${source.name}.`} />
        ) : null
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  form: { gap: space.sm, marginBottom: space.lg },
  row: { marginBottom: space.sm },
});
