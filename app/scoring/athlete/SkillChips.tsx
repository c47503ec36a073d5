import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { Mean } from '../Mean';
import type { ScorePad } from '../pad/scorePad';
import { useChoose, usePad } from '../pad/usePad';
import { meanWords } from '../words';

/** Room for "Mean 99.5 · 12 coaches" at the usual text size. With large text it takes its own line. */
const MEAN_WIDTH = 140;
const NAME_WIDTH = 120;

interface Props {
  pad: ScorePad;
  setup: Setup;
  skill: PlacedSkill;
  width: number;
}

/** One skill of whoever is up. It knows no athlete, so Next redraws it only if its values differ. */
export const SkillChips = memo(function SkillChips({
  pad,
  setup,
  skill,
  width,
}: Props): ReactElement {
  const value = usePad(pad, (now) => now.currentCard()?.mine[skill.index]);
  const mean = usePad(pad, (now) => {
    const card = now.currentCard();
    return card && meanWords(card, skill.index, now.showsOthers());
  });
  const choose = useChoose(pad, skill.id);
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.skill}>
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
