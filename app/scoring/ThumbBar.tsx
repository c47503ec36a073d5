import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { bibAndName } from '@/core/scoring/bibs';
import { useAnswer } from '@/hooks/useAnswer';
import { JumpButton } from './jump/JumpButton';
import { neighbour, nextUnscored, show, step, type Way } from './store/place';
import type { Mode, ScoringStore } from './store/store';
import { UndoButton } from './UndoButton';

/** Narrower than this, at the user's text size, Previous and Next have room for the bib alone. */
const NARROW_WINDOW = 380;

/** Everything that a coach needs between two athletes, in reach of one thumb. */
export function ThumbBar({ scoring, mode }: { scoring: ScoringStore; mode: Mode }): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <UndoButton scoring={scoring} />
        {mode === 'athlete' ? <NextUnscored scoring={scoring} /> : <JumpButton scoring={scoring} />}
      </View>
      {mode === 'athlete' && (
        <View style={styles.line}>
          <StepButton scoring={scoring} way="previous" />
          <JumpButton scoring={scoring} />
          <StepButton scoring={scoring} way="next" />
        </View>
      )}
    </View>
  );
}

function StepButton({ scoring, way }: { scoring: ScoringStore; way: Way }): ReactElement {
  const athlete = useAnswer(scoring, (now) => neighbour(now, way));
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WINDOW;
  const isNext = way === 'next';
  const name = isNext ? 'Next athlete' : 'Previous athlete';
  const bib = athlete?.bib && (isNarrow ? athlete.bib : `#${athlete.bib}`);
  const target = bib || athlete?.firstName;
  const spelled = isNext && !isNarrow && bib ? `Next ${bib}` : target;

  return (
    <Button
      oneLine
      title={spelled ?? (isNext ? 'End' : 'Prev')}
      label={athlete ? `${name}: ${bibAndName(athlete)}` : name}
      variant={isNext ? 'ink' : 'quiet'}
      icon={isNext ? undefined : 'chevron-left'}
      iconAfter={isNext ? 'chevron-right' : undefined}
      disabled={!athlete}
      onPress={() => step(scoring, way)}
      style={isNext && !isNarrow ? styles.longStep : styles.step}
    />
  );
}

function NextUnscored({ scoring }: { scoring: ScoringStore }): ReactElement {
  const toast = useToast();
  function go(): void {
    const athlete = nextUnscored(scoring.now);
    if (athlete) show(scoring, athlete.id);
    else toast('You have scored everyone else in this list.', 'success');
  }
  return (
    <Tappable label="Next unscored" onPress={go} style={styles.unscored}>
      <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.unscoredWords}>
        {'Next\nunscored'}
      </Text>
      <Icon name="skip-forward" size={18} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  // Two lines on a phone, one on a tablet, whatever they say.
  line: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    minWidth: 0,
    gap: space.sm,
  },
  step: { flex: 2 },
  longStep: { flex: 3 },
  unscored: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  unscoredWords: { textAlign: 'right' },
});
