import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { joinFacts } from '@/core/facts';
import type { AthleteRow } from '@/core/league/rows';
import { AthleteLine } from './AthleteLine';
import type { ScorePad } from './pad/scorePad';
import { usePad, useScoredCount } from './pad/usePad';
import { scoredWords } from './words';

/** A tablet's left column: the lineup, following whoever is up. */
export function SideList({ pad }: { pad: ScorePad }): ReactElement {
  const { athletes } = usePad(pad, (now) => now.lineup());
  const { top, left } = useSafeAreaInsets();
  const list = useRef<FlashListRef<AthleteRow>>(null);
  const [firstPlace] = useState(() => pad.place());

  const isFocused = useIsFocused();

  useEffect(() => {
    function follow(): void {
      const index = pad.place();
      const visible = list.current?.computeVisibleIndices();
      if (index === undefined || !visible) return;
      // The first and last visible rows may be cut off.
      if (index > visible.startIndex && index < visible.endIndex) return;
      void list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
    }
    // Also on coming back, since a covered list may not have followed.
    if (isFocused) follow();
    return pad.watchAthlete(follow);
  }, [pad, isFocused]);

  return (
    <>
      <View style={[styles.top, { paddingTop: top + space.sm, paddingLeft: left + space.lg }]}>
        <Summary pad={pad} total={athletes.length} />
      </View>
      <List
        ref={list}
        data={athletes}
        keyExtractor={({ id }) => id}
        initialScrollIndex={firstPlace ? firstPlace - 1 : undefined}
        renderItem={({ item }) => <SideRow pad={pad} athlete={item} />}
        contentContainerStyle={{ paddingRight: space.md, paddingLeft: left + space.md }}
      />
    </>
  );
}

function Summary({ pad, total }: { pad: ScorePad; total: number }): ReactElement {
  const name = usePad(pad, (now) => now.setup().tryout.name);
  const ageGroup = usePad(pad, (now) => now.ageGroup()?.name);
  const { skills } = usePad(pad, (now) => now.station());
  const scored = useScoredCount(pad, skills);
  return (
    <>
      <Text role="heading" variant="heading" color="white" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="smallStrong" color="onInkMuted">
        {joinFacts(scoredWords(scored, total), ageGroup)}
      </Text>
    </>
  );
}

function SideRow({ pad, athlete }: { pad: ScorePad; athlete: AthleteRow }): ReactElement {
  const card = usePad(pad, (now) => now.card(athlete.id));
  const selected = usePad(pad, (now) => now.athleteId() === athlete.id);
  const { skills } = usePad(pad, (now) => now.station());
  return (
    <AthleteLine
      hidesAverageUntilRated
      {...{ athlete, card, skills, selected }}
      onOpen={(id) => pad.show(id)}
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
