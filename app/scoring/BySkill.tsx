import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { ScaleLegend } from '@/components/ScaleLegend';
import { Badge } from '@/components/ui/Badge';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';
import { fullName } from '@/core/reading/names';
import type { PlacedSkill } from '@/core/reading/setup';
import { bibAndName } from '@/core/scoring/bibs';
import { labelledSteps } from '@/core/scoring/chips';
import { badgeOf } from './AthleteLine';
import { Mean } from './Mean';
import type { ScorePad } from './pad/scorePad';
import { useChoose, usePad, usePadLater, useScoredCount } from './pad/usePad';
import { SkillPicker } from './SkillPicker';
import { meanWords, scoredWords } from './words';

/** With this much room, the name sits beside its chips and more of the group is in view. */
const ONE_LINE_FROM = 640;
const NAME_WIDTH = 280;

interface Props {
  pad: ScorePad;
  /** The room for a row of chips. */
  width: number;
}

/** One skill and every athlete, for a drill that the whole group runs. */
export function BySkill({ pad, width }: Props): ReactElement {
  const { athletes } = usePad(pad, (now) => now.lineup());
  const { scale, tryout } = usePad(pad, (now) => now.setup());
  const { skills } = usePad(pad, (now) => now.station());
  const skillId = usePad(pad, (now) => now.choices().skillId);
  const skill = skills.find(({ id }) => id === skillId) ?? skills[0]!;
  const list = useRef<FlashListRef<AthleteRow>>(null);

  useEffect(
    () =>
      pad.jumped.subscribe((athleteId) => {
        const index = pad.lineup().places.get(athleteId);
        if (index !== undefined) void list.current?.scrollToIndex({ index, animated: false });
      }),
    [pad],
  );

  return (
    <>
      <SkillPicker
        pad={pad}
        skill={skill}
        onChoose={(id) => {
          pad.remember({ skillId: id });
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      >
        <Count pad={pad} skill={skill} total={athletes.length} />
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
            <ScaleLegend steps={labelledSteps(scale, tryout)} />
          </View>
        }
        renderItem={({ item }) => <DrillRow pad={pad} skill={skill} athlete={item} width={width} />}
      />
    </>
  );
}

function Count(props: { pad: ScorePad; skill: PlacedSkill; total: number }): ReactElement {
  const scored = useScoredCount(props.pad, [props.skill]);
  return (
    <Text variant="small" color="muted" numberOfLines={1}>
      {scoredWords(scored, props.total)}
    </Text>
  );
}

interface RowProps extends Props {
  skill: PlacedSkill;
  athlete: AthleteRow;
}

function DrillRow({ pad, skill, athlete, width }: RowProps): ReactElement {
  const { scale, tryout } = usePad(pad, (now) => now.setup());
  const value = usePad(pad, (now) => now.card(athlete.id).mine[skill.index]);
  const mean = usePadLater(pad, (now) => meanWords(now.card(athlete.id), skill.index, false));
  const choose = useChoose(pad, skill.id, athlete.id);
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
          value={value}
          onChoose={choose}
          isLocked={tryout.status !== 'open'}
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
