import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { webSpeed } from '@/components/ui/web';
import { space } from '@/constants/layout';
import type { PlacedSkill } from '@/core/reading/setup';
import { Guidance } from '../Guidance';
import { Mean } from '../Mean';
import { SkillControl } from '../SkillControl';
import type { ScoringStore, PickAthlete } from '../store/store';

/** Room for "Mean 14.52 s · 12 coaches" at the usual text size. With large text it takes its own line. */
const MEAN_WIDTH = 160;
const NAME_WIDTH = 110;

const whoIsUp: PickAthlete = (now) => now.athlete;
const whoWasPainted: PickAthlete = (now) => now.paintedAthlete;

interface Props {
  scoring: ScoringStore;
  skill: PlacedSkill;
  width: number;
  /** Whether it can be seen without scrolling. */
  isInWindow: boolean;
  isRepeat: boolean;
}

/** One skill of whoever is up. */
export const SkillRow = memo(function SkillRow({ isInWindow, ...control }: Props): ReactElement {
  const { scoring, skill } = control;
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.skill, webSpeed.skippable]}>
      <View style={[styles.line, webSpeed.flat]}>
        <Text
          variant="strong"
          style={[styles.name, webSpeed.flat, { flexBasis: NAME_WIDTH * fontScale }]}
        >
          {skill.name}
        </Text>
        <Mean
          scoring={scoring}
          skill={skill}
          whose={whoWasPainted}
          style={[styles.mean, webSpeed.flat, { width: MEAN_WIDTH * fontScale }]}
        />
      </View>
      <Guidance skill={skill} />
      <SkillControl {...control} whose={isInWindow ? whoIsUp : whoWasPainted} />
    </View>
  );
});

const styles = StyleSheet.create({
  skill: { marginBottom: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    marginBottom: 2,
  },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  mean: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
