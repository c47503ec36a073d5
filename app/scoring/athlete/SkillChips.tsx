import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/ui/Text';
import { webSpeed } from '@/components/ui/webSpeed';
import { space } from '@/constants/layout';
import type { PlacedSkill, Setup } from '@/core/reading/setup';
import { Mean } from '../Mean';
import { useChoose } from '../store/hooks';
import type { ScoringStore } from '../store/store';
import { meanWords } from '../words';

/** Room for "Mean 99.5 · 12 coaches" at the usual text size. With large text it takes its own line. */
const MEAN_WIDTH = 140;
const NAME_WIDTH = 120;

interface Props {
  scoring: ScoringStore;
  setup: Setup;
  skill: PlacedSkill;
  width: number;
}

/** One skill of whoever is up. A tap or Next redraws only the chips and the means that differ. */
export const SkillChips = memo(function SkillChips(props: Props): ReactElement {
  const { scoring, skill } = props;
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
        <SkillMean scoring={scoring} skill={skill} width={MEAN_WIDTH * fontScale} />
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

function SkillMean({
  scoring,
  skill,
  width,
}: Pick<Props, 'scoring' | 'skill' | 'width'>): ReactElement {
  const words = useStore(scoring, (now) => {
    const card = now.athlete && now.figures.card(now.athlete.id);
    return card && meanWords(card, skill.index, now.choices.revealedId === now.athlete?.id);
  });
  return <Mean words={words} style={[styles.mean, webSpeed.flat, { width }]} />;
}

function Rating({ scoring, setup, skill, width }: Props): ReactElement {
  return (
    <ChipRow
      name={skill.name}
      scale={setup.scale}
      labels={setup.tryout}
      value={useStore(
        scoring,
        ({ athlete, card }) => athlete && card(athlete.id).mine[skill.index],
      )}
      onChoose={useChoose(scoring, skill.id)}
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
