import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import type { ListedAthlete } from '@/core/reading/athletes';
import { useAnswer } from '@/hooks/useAnswer';
import { guardTouches } from '@/hooks/useTouchGuard';
import { JumpButton } from './jump/JumpButton';
import { neighbour, nextUnscored, show } from './store/place';
import type { Mode, ScoringStore } from './store/store';
import { UndoButton } from './UndoButton';

/** In points: the bar's margins and its other buttons, and Next when it names a bib, and at most. */
const WIDTH = { others: 252, nextWithBib: 110, next: 220 };
/** From this width there is room to say what Undo would do. */
const WIDE_BAR = 700;
const LONGEST_BIB = 3;

interface Props {
  scoring: ScoringStore;
}

/**
 * Everything that a coach needs between two athletes, on one line under the thumb. Undo takes its
 * room at the left, so that nothing else moves when it appears.
 */
export function ThumbBar({
  scoring,
  mode,
  width,
}: Props & { mode: Mode; width: number }): ReactElement {
  const byAthlete = mode === 'athlete';
  return (
    <View style={styles.bar}>
      <UndoButton scoring={scoring} hasWords={!byAthlete || width >= WIDE_BAR} />
      {byAthlete && <Previous scoring={scoring} isWide={width >= WIDE_BAR} />}
      <JumpButton scoring={scoring} style={!byAthlete && styles.roomy} />
      {byAthlete && <NextUnscored scoring={scoring} />}
      {byAthlete && <Next scoring={scoring} width={Math.min(width - WIDTH.others, WIDTH.next)} />}
    </View>
  );
}

/** A double tap must not pass over a child, whose ratings would then go to the one after. */
function goTo(scoring: ScoringStore, athlete: ListedAthlete | undefined): void {
  guardTouches();
  if (athlete) show(scoring, athlete.id);
}

function Previous({ scoring, isWide }: Props & { isWide: boolean }): ReactElement {
  const athlete = useAnswer(scoring, (now) => neighbour(now, 'previous'));
  const { who } = useAnswer(scoring, (now) => now.naming);
  return (
    <CaptionButton
      icon="chevron-left"
      title="Previous"
      label={`Previous athlete${athlete ? `: ${who(athlete)}` : ''}`}
      disabled={!athlete}
      onPress={() => goTo(scoring, neighbour(scoring.now, 'previous'))}
      style={isWide ? styles.roomy : styles.previous}
    />
  );
}

function Next({ scoring, width }: Props & { width: number }): ReactElement {
  const athlete = useAnswer(scoring, (now) => neighbour(now, 'next'));
  const { who } = useAnswer(scoring, (now) => now.naming);
  const bib = athlete?.bib ?? '';
  const namesBib = !!bib && bib.length <= LONGEST_BIB && width >= WIDTH.nextWithBib;
  return (
    <Button
      oneLine
      title={namesBib ? `Next #${bib}` : 'Next'}
      label={`Next athlete${athlete ? `: ${who(athlete)}` : ''}`}
      disabled={!athlete}
      onPress={() => goTo(scoring, neighbour(scoring.now, 'next'))}
      style={{ width }}
    />
  );
}

function NextUnscored({ scoring }: Props): ReactElement {
  const toast = useToast();
  function go(): void {
    const athlete = nextUnscored(scoring.now);
    if (athlete) goTo(scoring, athlete);
    else toast('You have scored everyone else in this list.', 'success');
  }
  return (
    <CaptionButton
      icon="skip-forward"
      title="Unscored"
      label="Next unscored"
      onPress={go}
      style={styles.unscored}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  previous: { flex: 1 },
  roomy: { width: 96 },
  unscored: { width: 62 },
});
