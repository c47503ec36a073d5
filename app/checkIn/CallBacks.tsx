import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { GUTTER, space } from '@/constants/layout';
import { callBacksOf } from '@/core/checkIn/listChoice';
import { joinFacts } from '@/core/text/phrases';
import type { TryoutRow } from '@/core/league/rows';
import { fullName } from '@/core/reading/names';
import { tryoutsOf, type PlacedEvent } from '@/core/reading/setup';
import { eventColumn, figureColumns, missedTryouts, rankedByText } from '@/core/results/columns';
import type { AthleteResult, Results } from '@/core/results/results';
import { toggled } from '@/core/utils/lists';
import { useAnswer } from '@/hooks/useAnswer';
import type { LeagueView } from '@/sync/view/leagueView';
import { bibAndFacts } from '../athletes/facts';
import { NoRanks, RatingsAge } from '../results/Freshness';
import { isLack, useResults, type Lack } from '../results/useResults';
import { badgeOf } from '../scoring/AthleteLine';

interface Asked {
  sourceId?: string;
  eventId?: string;
  count: string;
  /** Those with no rank whom the owner calls back all the same. */
  ticked: ReadonlySet<string>;
}

interface CallBackChoice {
  view: LeagueView;
  /** The league's other tryouts that may have ratings, the latest first. */
  sources: TryoutRow[];
  source: TryoutRow | undefined;
  results: Results | Lack;
  /** Those that have a figure to go by. */
  events: PlacedEvent[];
  event: PlacedEvent | undefined;
  asked: Asked;
  ask(change: Partial<Asked>): void;
  lines: AthleteResult[];
  athleteIds: ReadonlySet<string>;
}

const OVERALL = { id: '', name: 'Overall rank' };

const isCount = (text: string): boolean => /^\s*\d+\s*$/.test(text) && Number(text) > 0;

export function useCallBacks(view: LeagueView, tryoutId: string, isShown: boolean): CallBackChoice {
  const sources = useAnswer(view, tryoutsOf)
    .filter(({ id, status }) => id !== tryoutId && status !== 'draft')
    .sort((a, b) => b.date.localeCompare(a.date));
  const [asked, setAsked] = useState<Asked>({ count: '10', ticked: new Set() });
  const source = sources.find(({ id }) => id === asked.sourceId) ?? sources[0];
  const results = useResults(view, (isShown && source?.id) || '');
  const setup = isLack(results) ? undefined : results.setup;
  const events = setup?.events.filter((one) => eventColumn(setup, one)) ?? [];
  const event = events.find(({ id }) => id === asked.eventId);
  const { top = [], unranked = [] } =
    !isLack(results) && isCount(asked.count)
      ? callBacksOf(results, Number(asked.count), event)
      : {};
  // Those who need a decision come first, where a long list cannot hide them.
  const lines = [...unranked, ...top];
  const called = lines.filter(({ athlete, rank }) => rank || asked.ticked.has(athlete.id));
  const athleteIds = new Set(called.map(({ athlete }) => athlete.id));
  const ask = (change: Partial<Asked>): void => setAsked({ ...asked, ...change });
  return { view, sources, source, results, events, event, asked, ask, lines, athleteIds };
}

/** Chooses the top of each age group in another tryout, and shows who they are. */
export function CallBacks(choice: CallBackChoice): ReactElement {
  const { view, sources, source, results, events, event, asked, ask, lines } = choice;
  const { count } = asked;
  if (!source) {
    return (
      <EmptyState
        icon="award"
        title="No earlier tryout"
        message="Once another tryout has ratings, you can call back the best of each age group."
      />
    );
  }
  const rankedBy = !isLack(results) && !event && rankedByText(results);

  return (
    <List
      data={lines}
      getItemType={({ rank }) => (rank ? 'ranked' : 'unranked')}
      keyExtractor={({ athlete }) => athlete.id}
      ListHeaderComponent={
        <View style={styles.form}>
          <OneOf
            label="From"
            all={sources}
            chosenId={source.id}
            onChoose={(sourceId) => ask({ sourceId })}
          />
          <OneOf
            label="By"
            all={[OVERALL, ...events]}
            chosenId={(event ?? OVERALL).id}
            onChoose={(eventId) => ask({ eventId })}
          />
          <Field
            label="Top of each age group"
            hint="Ties are all called back. To add or drop a few, go on to By hand."
            error={isCount(count) ? undefined : 'Enter a whole number, from 1 up.'}
            inputMode="numeric"
            selectTextOnFocus
            value={count}
            onChangeText={(text) => ask({ count: text })}
          />
          {isLack(results) ? <NoRanks lack={results} /> : <RatingsAge view={view} />}
          {rankedBy && <Notice plain>Ranked by {rankedBy}.</Notice>}
        </View>
      }
      renderItem={({ item }) =>
        isLack(results) ? null : (
          <View style={styles.row}>
            <Line {...choice} results={results} result={item} />
          </View>
        )
      }
      ListEmptyComponent={
        !isLack(results) && isCount(count) ? (
          <EmptyState
            title="No ratings"
            message={`Nobody has been rated in ${event?.name ?? source.name}.`}
          />
        ) : null
      }
      contentContainerStyle={styles.list}
    />
  );
}

interface OneOfProps {
  label: string;
  all: readonly { id: string; name: string }[];
  chosenId: string;
  onChoose: (id: string) => void;
}

function OneOf({ label, all, chosenId, onChoose }: OneOfProps): ReactElement {
  return (
    <View>
      <Text variant="smallStrong">{label}</Text>
      <OptionGroup label={label}>
        {all.map(({ id, name }) => (
          <Option key={id} title={name} checked={id === chosenId} onPress={() => onChoose(id)} />
        ))}
      </OptionGroup>
    </View>
  );
}

function Line(props: CallBackChoice & { results: Results; result: AthleteResult }): ReactElement {
  const { results, result, events, event, asked, ask } = props;
  const { athlete, rank } = result;
  if (rank) {
    const figure = event ? eventColumn(results.setup, event) : figureColumns(results).at(-1);
    const missed = event ? [] : missedTryouts(results, result).map((name) => `Missed ${name}`);
    return (
      <Row
        title={fullName(athlete)}
        subtitle={joinFacts(athlete.ageGroup, `Rank ${rank}`, ...missed)}
        badge={badgeOf(athlete)}
        trailing={<Text variant="heading">{figure!.text(result)}</Text>}
      />
    );
  }
  const figures = events
    .map((one) => eventColumn(results.setup, one)!)
    .map(({ title, value, text }) => value(result) !== undefined && `${title} ${text(result)}`);
  return (
    <Choice
      kind="checkbox"
      title={fullName(athlete)}
      description={joinFacts(bibAndFacts(athlete), 'No rank', ...figures)}
      checked={asked.ticked.has(athlete.id)}
      onPress={() => ask({ ticked: toggled(asked.ticked, athlete.id) })}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  form: { gap: space.sm, marginBottom: space.lg },
  row: { marginBottom: space.sm },
});
