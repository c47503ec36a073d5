import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { allBands, withBand, type Band, type Placing } from '@/core/editing/bands';
import { textError } from '@/core/editing/problems';
import { labelledSteps, type ScaleLabels } from '@/core/scoring/chips';
import type { RubricBand } from '@/core/skills/skill';
import { guardTouches } from '@/hooks/useTouchGuard';
import { LongText } from './LongText';

const stepsOf = ({ from, to }: RubricBand): string => (from === to ? `${from}` : `${from}–${to}`);

interface Props {
  rubric: readonly Band[];
  placing: Placing;
  labels: ScaleLabels | undefined;
  onChange: (rubric: readonly Band[]) => void;
}

/** A text for each step. Neighbours can be joined into a band that shares one. */
export function RubricFields({ rubric, placing, labels = {}, onChange }: Props): ReactElement {
  const [isUnfolded, setUnfolded] = useState(rubric.length > 0);
  const bands = allBands(rubric, placing);
  const words = labelledSteps(placing.scale, labels);
  const write = (band: RubricBand): void => onChange(withBand(rubric, placing, band));

  function join(band: RubricBand, next: RubricBand): void {
    guardTouches();
    write({ from: band.from, to: next.to, text: `${band.text} ${next.text}`.trim() });
  }

  function split(band: RubricBand): void {
    guardTouches();
    write({ ...band, to: band.from });
  }

  function bandField(band: RubricBand, next: RubricBand | undefined): ReactElement {
    const steps = stepsOf(band);
    const word = words.find(({ value }) => value === band.from && value === band.to);
    return (
      <View key={band.from}>
        <View style={styles.line}>
          <Text variant="heading" aria-hidden style={styles.steps}>
            {steps} {word?.label}
          </Text>
          {band.to > band.from && (
            <LinkButton
              title="Split"
              label={`Split ${steps}`}
              color="muted"
              onPress={() => split(band)}
            />
          )}
          {next && (
            <LinkButton
              title={`Join with ${stepsOf(next)}`}
              color="muted"
              onPress={() => join(band, next)}
            />
          )}
        </View>
        <LongText
          label={`Rubric for ${steps}`}
          placeholder={`What ${steps} looks like`}
          value={band.text}
          error={textError.rubric(band.text)}
          onChangeText={(text) => write({ ...band, text })}
        />
      </View>
    );
  }

  return (
    <View>
      <LinkButton
        title={isUnfolded ? 'Hide the rubric' : 'Rubric: what each step means'}
        icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setUnfolded(!isUnfolded)}
      />
      {isUnfolded && bands.map((band, at) => bandField(band, bands[at + 1]))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  steps: { flex: 1, paddingVertical: space.sm },
});
