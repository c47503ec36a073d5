import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ChipRow } from '@/components/ChipRow';
import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';
import { fullName } from '@/core/reading/names';
import type { PlacedSkill } from '@/core/reading/setup';
import { bibAndName } from '@/core/scoring/bibs';
import { badgeOf } from './AthleteLine';
import { Mean } from './Mean';
import { useChoose, useScoredWords } from './store/hooks';
import { placeOf, watchAthlete } from './store/place';
import type { ScoringStore } from './store/store';
import { SkillPicker } from './SkillPicker';
import { meanWords } from './words';

/** With this much room, the name sits beside its chips and more of the group is in view. */
const ONE_LINE_FROM = 640;
const NAME_WIDTH = 280;

interface Props {
  scoring: ScoringStore;
  /** The room for a row of chips. */
  width: number;
}

/** One skill and every athlete, for a drill that the whole group runs. */
export function BySkill({ scoring, width }: Props): ReactElement {
  const { athletes } = useStore(scoring, (now) => now.lineup);
  const { skills } = useStore(scoring, (now) => now.station);
  const skillId = useStore(scoring, (now) => now.choices.skillId);
  const skill = skills.find(({ id }) => id === skillId) ?? skills[0]!;
  const list = useRef<FlashListRef<AthleteRow>>(null);

  useEffect(
    () =>
      watchAthlete(scoring, () => {
        const index = placeOf(scoring.getState());
        if (index !== undefined) void list.current?.scrollToIndex({ index, animated: false });
      }),
    [scoring],
  );

  return (
    <>
      <SkillPicker
        scoring={scoring}
        skill={skill}
        onChoose={(id) => {
          scoring.choose({ skillId: id });
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      >
        <Count scoring={scoring} skill={skill} />
      </SkillPicker>
      <List
        ref={list}
        data={athletes}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={styles.intro}>
            {!!skill.guidance && (
              <Text variant="small" color="muted" style={styles.guidance}>
                {skill.guidance}
              </Text>
            )}
          </View>
        }
        renderItem={({ item }) => (
          <DrillRow scoring={scoring} skill={skill} athlete={item} width={width} />
        )}
      />
    </>
  );
}

function Count(props: { scoring: ScoringStore; skill: PlacedSkill }): ReactElement {
  const words = useScoredWords(props.scoring, props.skill);
  return (
    <Text variant="small" color="muted" numberOfLines={1}>
      {words}
    </Text>
  );
}

interface RowProps extends Props {
  skill: PlacedSkill;
  athlete: AthleteRow;
}

function DrillRow({ scoring, skill, athlete, width }: RowProps): ReactElement {
  const { scale, tryout } = useStore(scoring, (now) => now.setup);
  const value = useStore(scoring, (now) => now.card(athlete.id).mine[skill.index]);
  const mean = useStore(scoring, (now) =>
    meanWords(now.figures.card(athlete.id), skill.index, false),
  );
  const choose = useChoose(scoring, skill.id, athlete.id);
  const isOneLine = width >= ONE_LINE_FROM;

  return (
    <View
      role="group"
      aria-label={bibAndName(athlete)}
      style={[styles.row, isOneLine && styles.oneLine]}
    >
      <View style={[styles.who, isOneLine && styles.whoBeside]}>
        <Badge text={badgeOf(athlete)} />
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={2}>
            {fullName(athlete)}
          </Text>
          <Mean words={mean} />
        </View>
      </View>
      <View style={isOneLine && styles.fill}>
        <ChipRow
          name={skill.name}
          scale={scale}
          labels={tryout}
          value={value}
          onChoose={choose}
          width={isOneLine ? width - NAME_WIDTH - space.sm : width}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guidance: { paddingTop: space.sm },
  intro: { gap: space.xs, paddingHorizontal: GUTTER, paddingTop: space.xs },
  row: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  oneLine: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  whoBeside: { width: NAME_WIDTH },
  fill: { flex: 1 },
});
