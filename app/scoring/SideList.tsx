import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { joinFacts } from '@/core/text/phrases';
import type { ListedAthlete } from '@/core/reading/athletes';
import { useAnswer } from '@/hooks/useAnswer';
import { AthleteLine } from './AthleteLine';
import { scoredSoFar } from './store/hooks';
import { placeOf, show, watchAthlete } from './store/place';
import { paintedCard, type ScoringStore } from './store/store';

/** A tablet's left column: the lineup, following whoever is up. */
export function SideList({ scoring }: { scoring: ScoringStore }): ReactElement {
  const { athletes } = useAnswer(scoring, (now) => now.lineup);
  const { top, left } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ListedAthlete>>(null);
  const [firstPlace] = useState(() => placeOf(scoring.now));

  const isFocused = useIsFocused();

  useEffect(() => {
    function follow(): void {
      const index = placeOf(scoring.now);
      const visible = list.current?.computeVisibleIndices();
      if (index === undefined || !visible) return;
      // The first and last visible rows may be cut off.
      if (index > visible.startIndex && index < visible.endIndex) return;
      void list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
    }
    // Also on coming back, since a covered list may not have followed.
    if (isFocused) follow();
    return watchAthlete(scoring, follow);
  }, [scoring, isFocused]);

  return (
    <>
      <View style={[styles.top, { paddingTop: top + space.sm, paddingLeft: left + space.lg }]}>
        <Summary scoring={scoring} />
      </View>
      <List
        ref={list}
        data={athletes}
        keyExtractor={({ id }) => id}
        initialScrollIndex={firstPlace ? firstPlace - 1 : undefined}
        renderItem={({ item }) => <SideRow scoring={scoring} athlete={item} />}
        contentContainerStyle={{ paddingRight: space.md, paddingLeft: left + space.md }}
      />
    </>
  );
}

function Summary({ scoring }: { scoring: ScoringStore }): ReactElement {
  const name = useAnswer(scoring, (now) => now.setup.tryout.name);
  const ageGroup = useAnswer(scoring, (now) => now.ageGroup?.name);
  const scored = useAnswer(scoring, scoredSoFar);
  return (
    <>
      <Text role="heading" variant="heading" color="white" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="smallStrong" color="onInkMuted">
        {joinFacts(scored, ageGroup)}
      </Text>
    </>
  );
}

function SideRow({
  scoring,
  athlete,
}: {
  scoring: ScoringStore;
  athlete: ListedAthlete;
}): ReactElement {
  const card = useAnswer(scoring, paintedCard, athlete.id);
  const selected = useAnswer(scoring, (now) => now.athlete?.id === athlete.id);
  const { skills } = useAnswer(scoring, (now) => now.station);
  return (
    <AthleteLine
      hidesAverageUntilRated
      {...{ scoring, athlete, card, skills, selected }}
      onOpen={(id) => show(scoring, id)}
    />
  );
}

const styles = StyleSheet.create({
  // The gap is outside the list, which opens with a row at its very top.
  top: {
    marginBottom: space.sm,
    paddingRight: space.lg,
    paddingBottom: space.sm + 2,
    backgroundColor: colors.ink,
  },
});
