import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import { Text } from '@/components/ui/Text';
import { Unavailable } from '@/components/Unavailable';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { space } from '@/constants/layout';
import { chosenAthletes, choiceOf, listing, type ListChoice } from '@/core/checkIn/listChoice';
import { athletesOf } from '@/core/reading/athletes';
import { countOf } from '@/core/text/phrases';
import { fullName } from '@/core/reading/names';
import { ageGroupsOf } from '@/core/scoring/ageGroups';
import { byName } from '@/core/scoring/athleteOrder';
import { toggled } from '@/core/utils/lists';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { bibAndFacts } from '../athletes/facts';
import { athletesMatching } from '../athletes/search';
import { SearchedList } from '../athletes/SearchedList';
import type { ScreenProps } from '../navigation/routes';
import { CallBacks, useCallBacks } from './CallBacks';

type Way = ListChoice['by'] | 'callBacks';

const WAYS: { value: Way; title: string }[] = [
  { value: 'league', title: 'Everyone' },
  { value: 'ageGroup', title: 'Age groups' },
  { value: 'hand', title: 'By hand' },
  { value: 'callBacks', title: 'Call-backs' },
];

export function TryoutListScreen({ route }: ScreenProps<'TryoutList'>): ReactElement {
  return (
    <WithTryout {...route.params}>
      {(open) => (open.isOwner ? <TryoutList {...open} /> : <Unavailable thing="Tryout" />)}
    </WithTryout>
  );
}

function TryoutList({ view, setup: { tryout } }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  const athletes = [...useAnswer(view, athletesOf)].sort(byName);
  const groups = ageGroupsOf(athletes);
  const [saved] = useState(() => view.read(choiceOf, tryout));
  const [edited, setEdited] = useState(saved);
  const [way, setWay] = useState<Way>(saved.by);
  const [query, setQuery] = useState('');
  const callBacks = useCallBacks(view, tryout.id, way === 'callBacks');
  const choice: ListChoice =
    way === 'callBacks'
      ? { ...edited, by: 'hand', athleteIds: callBacks.athleteIds }
      : { ...edited, by: way };
  const chosen = chosenAthletes(choice, athletes);
  const unticked = callBacks.lines.length - callBacks.athleteIds.size;
  const allowLeaving = useUnsavedGuard(edited !== saved || (way !== saved.by && chosen.length > 0));

  function chooseWay(next: Way): void {
    // Picking by hand starts from the call-backs or age groups, so that a few can be added to them.
    if (next === 'hand' && way !== 'league' && chosen.length > 0) {
      setEdited({ ...edited, athleteIds: new Set(chosen.map(({ id }) => id)) });
    }
    setWay(next);
  }

  function save(): void {
    const { id, ageGroups = null, athleteIds = null } = tryout;
    if (
      !submit([{ entity: 'tryout', op: 'upsert', payload: { id, ...listing(choice, athletes) } }])
    )
      return;
    const before = {
      id,
      ageGroups: ageGroups && [...ageGroups],
      athleteIds: athleteIds && [...athleteIds],
    };
    offerUndo(`${countOf(view.athletesIn(id).length, 'athlete')} on the list`, [
      { entity: 'tryout', op: 'upsert', payload: before },
    ]);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      scroll={way === 'league' || way === 'ageGroup'}
      header={
        <Header
          title="Who is in"
          size="compact"
          subtitle={tryout.name}
          word="List"
          onBack={navigation.goBack}
        />
      }
      banner={
        <>
          <TabStrip label="Who is in" tabs={WAYS} value={way} onChange={chooseWay} />
          <SyncBanner />
        </>
      }
      footer={
        <>
          <Text role="status" variant="small" color="muted" center>
            {chosen.length} of {athletes.length} chosen.
            {way !== 'league' && unticked === 0 && ' Whoever came or was rated stays on the list.'}
          </Text>
          {unticked > 0 && (
            <Notice plain tone="warning">
              {countOf(unticked, 'rated athlete has', 'rated athletes have')} no rank, and will be
              cut unless ticked above.
            </Notice>
          )}
          <Button title="Save" disabled={way !== 'league' && chosen.length === 0} onPress={save} />
        </>
      }
    >
      {way === 'league' && (
        <EmptyState
          icon="users"
          title="The whole league"
          message="Everyone is on the list, and so is anyone who is added later."
        />
      )}
      {way === 'ageGroup' && groups.length === 0 && (
        <EmptyState
          icon="users"
          title="No age groups"
          message="Give athletes an age group, or import a file that has them."
        />
      )}
      {way === 'ageGroup' &&
        groups.map(({ key, name, athletes: members }) => (
          <Choice
            key={key}
            kind="checkbox"
            title={name}
            description={countOf(members.length, 'athlete')}
            checked={edited.groupKeys.has(key)}
            onPress={() => setEdited({ ...edited, groupKeys: toggled(edited.groupKeys, key) })}
          />
        ))}
      {way === 'hand' && (
        <SearchedList
          query={query}
          onQuery={setQuery}
          data={athletesMatching(athletes, query)}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <Choice
                kind="checkbox"
                title={fullName(item)}
                description={bibAndFacts(item)}
                checked={edited.athleteIds.has(item.id)}
                onPress={() =>
                  setEdited({ ...edited, athleteIds: toggled(edited.athleteIds, item.id) })
                }
              />
            </View>
          )}
        />
      )}
      {way === 'callBacks' && <CallBacks {...callBacks} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
});
