import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { webProps } from '@/components/ui/web';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import type { ListedAthlete } from '@/core/reading/athletes';
import type { PlacedSkill } from '@/core/reading/setup';
import { isExpected } from '@/core/scoring/lineup';
import { useAnswer } from '@/hooks/useAnswer';
import { badgeOf } from '../AthleteLine';
import { Guidance } from '../Guidance';
import { Mean } from '../Mean';
import { SkillControl } from '../SkillControl';
import { drillSkill, placeOf } from '../store/place';
import type { ScoringStore, PickAthlete } from '../store/store';

/** With this much room, the name sits beside its chips and more of the group is in view. */
const ONE_LINE_FROM = 520;
const NAME_SHARE = 0.38;
const MARK_WIDTH = 6;

interface Props {
  scoring: ScoringStore;
  /** The room for a row of chips. */
  width: number;
}

/** One skill and every athlete, for a drill that the whole group runs. */
export function BySkill(props: Props): ReactElement | undefined {
  const skill = useAnswer(props.scoring, drillSkill);
  return skill && <Drill key={skill.id} {...props} skill={skill} />;
}

function Drill({ scoring, width, skill }: Props & { skill: PlacedSkill }): ReactElement {
  const { athletes } = useAnswer(scoring, (now) => now.lineup);
  const list = useRef<FlashListRef<ListedAthlete>>(null);
  // A row near the end cannot scroll to the top, so the one that was asked for is marked.
  const [soughtId, setSoughtId] = useState<string>();

  useEffect(
    () =>
      scoring.place.subscribe(({ choices }, before) => {
        const { now } = scoring;
        const index = choices === before.choices ? undefined : placeOf(now);
        if (index === undefined || choices.mode !== 'skill' || drillSkill(now)?.id !== skill.id)
          return;
        setSoughtId(now.athlete?.id);
        void list.current?.scrollToIndex({ index, animated: false });
      }),
    [scoring, skill.id],
  );

  return (
    <List
      ref={list}
      data={athletes}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <View style={!!skill.guidance && styles.guidance}>
          <Guidance skill={skill} />
        </View>
      }
      renderItem={({ item, index }) => (
        <DrillRow
          {...{ scoring, skill, width }}
          athlete={item}
          isSought={item.id === soughtId}
          isRepeat={index > 0}
        />
      )}
    />
  );
}

interface RowProps extends Props {
  skill: PlacedSkill;
  athlete: ListedAthlete;
  isSought: boolean;
  isRepeat: boolean;
}

function DrillRow({ scoring, skill, athlete, width, isSought, isRepeat }: RowProps): ReactElement {
  const hasMixedAges = useAnswer(scoring, (now) => !now.ageGroup && now.ageGroups.length > 1);
  const naming = useAnswer(scoring, (now) => now.naming);
  const whose: PickAthlete = () => athlete;
  const isOneLine = width >= ONE_LINE_FROM;
  const nameWidth = Math.round(width * NAME_SHARE);

  return (
    <View
      role="group"
      aria-label={naming.who(athlete)}
      {...webProps({ 'aria-current': isSought })}
      style={[styles.row, isOneLine && styles.oneLine, isSought && styles.sought]}
    >
      <View style={[styles.who, isOneLine && { width: nameWidth }]}>
        <Badge text={badgeOf(athlete)} />
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={2}>
            {naming.title(athlete)}
            {hasMixedAges && !!athlete.ageGroup && (
              <Text variant="small" color="muted">{` · ${athlete.ageGroup}`}</Text>
            )}
          </Text>
          <Mean {...{ scoring, skill, whose }} />
        </View>
        {/* The row stays, or another phone's check-in would slide a different child under the thumb. */}
        {!isExpected(athlete) && <Pill text="Absent" tone="ink" />}
      </View>
      <View style={isOneLine && styles.fill}>
        <SkillControl
          {...{ scoring, skill, whose, isRepeat }}
          width={isOneLine ? width - nameWidth - space.sm : width}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: { paddingHorizontal: GUTTER, paddingTop: space.sm },
  row: {
    gap: space.sm,
    paddingLeft: GUTTER - MARK_WIDTH,
    paddingRight: GUTTER,
    paddingVertical: space.sm,
    borderLeftWidth: MARK_WIDTH,
    borderLeftColor: colors.white,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  sought: { borderLeftColor: colors.ink, backgroundColor: colors.tint },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  oneLine: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: space.xs },
  fill: { flex: 1 },
});
