import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/ui/Text';
import { webSpeed } from '@/components/ui/webSpeed';
import { space } from '@/constants/layout';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { Mean } from '../Mean';
import type { ScorePad } from '../pad/scorePad';
import { useChoose, usePad, usePadLater } from '../pad/usePad';
import { meanWords } from '../words';

/** Room for "Mean 99.5 · 12 coaches" at the usual text size. With large text it takes its own line. */
const MEAN_WIDTH = 140;
const NAME_WIDTH = 120;

interface Props {
  pad: ScorePad;
  setup: Setup;
  skill: PlacedSkill;
  athleteId: string;
  width: number;
}

/** One skill of one athlete. A tap rates whoever is up, so Next redraws only the chips that differ. */
export const SkillChips = memo(function SkillChips({
  pad,
  setup,
  skill,
  athleteId,
  width,
}: Props): ReactElement {
  const value = usePad(pad, (now) => now.card(athleteId).mine[skill.index]);
  const mean = usePadLater(pad, (now) =>
    meanWords(now.card(athleteId), skill.index, now.choices().revealedId === athleteId),
  );
  const choose = useChoose(pad, skill.id);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.skill, webSpeed.skippable]}>
      <View style={styles.line}>
        <Text variant="strong" style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
          {skill.name}
        </Text>
        <Mean words={mean} style={[styles.mean, { width: MEAN_WIDTH * fontScale }]} />
      </View>
      {!!skill.guidance && (
        <Text variant="small" color="muted">
          {skill.guidance}
        </Text>
      )}
      <ChipRow
        name={skill.name}
        scale={setup.scale}
        labels={setup.tryout}
        value={value}
        onChoose={choose}
        width={width}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  skill: { gap: space.xs + 2, marginBottom: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  mean: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
