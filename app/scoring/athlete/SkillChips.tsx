import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { MeanLine } from '../MeanLine';
import type { ScorePad } from '../pad/scorePad';
import { useChoose, usePad } from '../pad/usePad';
import { meanWords } from '../words';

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

  return (
    <View style={styles.skill}>
      <MeanLine mean={mean}>
        <Text variant="strong">{skill.name}</Text>
      </MeanLine>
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

const styles = StyleSheet.create({ skill: { gap: space.xs + 2 } });
