import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/ui/Text';
import { webSpeed } from '@/components/ui/webSpeed';
import { space } from '@/constants/layout';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { Mean } from '../Mean';
import type { ScorePad } from '../pad/scorePad';
import { useChoose, usePadLater, useRating } from '../pad/usePad';
import { meanWords } from '../words';

/** Room for "Mean 99.5 · 12 coaches" at the usual text size. With large text it takes its own line. */
const MEAN_WIDTH = 140;
const NAME_WIDTH = 120;

interface Props {
  pad: ScorePad;
  setup: Setup;
  skill: PlacedSkill;
  /** Whether it can be seen without scrolling. */
  isInWindow: boolean;
  width: number;
}

/** One skill of whoever is up. A tap or Next redraws only the chips and the means that differ. */
export const SkillChips = memo(function SkillChips(props: Props): ReactElement {
  const { pad, skill } = props;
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
        <SkillMean pad={pad} skill={skill} width={MEAN_WIDTH * fontScale} />
      </View>
      {!!skill.guidance && (
        <Text variant="small" color="muted">
          {skill.guidance}
        </Text>
      )}
      <Rating {...props} />
    </View>
  );
});

function SkillMean({ pad, skill, width }: Pick<Props, 'pad' | 'skill' | 'width'>): ReactElement {
  const words = usePadLater(pad, (now) => {
    const card = now.currentCard();
    return card && meanWords(card, skill.index, now.showsOthers());
  });
  return <Mean words={words} style={[styles.mean, webSpeed.flat, { width }]} />;
}

function Rating({ pad, setup, skill, isInWindow, width }: Props): ReactElement {
  return (
    <ChipRow
      name={skill.name}
      scale={setup.scale}
      labels={setup.tryout}
      value={useRating(pad, skill, isInWindow)}
      onChoose={useChoose(pad, skill.id)}
      isLocked={setup.tryout.status !== 'open'}
      width={width}
    />
  );
}

const styles = StyleSheet.create({
  skill: { gap: space.xs + 2, marginBottom: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  mean: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
});
