import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import type { ScoringStore } from '../scoring/store/store';
import { useBasis, useResults } from './useResults';

interface Props {
  scoring: ScoringStore;
  /** Only the owner is told of single coaches. */
  onShowCoaches: (() => void) | undefined;
}

/** What a reader should know before trusting the ranking. Usually nothing. */
export function Cautions({ scoring, onShowCoaches }: Props): ReactElement | null {
  const { hasLeftOut, hasOpposite, leansMoveRanking } = useResults(scoring);
  const [basis] = useBasis(scoring.tryoutId);
  const words = [
    onShowCoaches && hasOpposite && 'A coach’s ratings run opposite to the others’.',
    basis === 'evened'
      ? 'Ranked by evened average.'
      : leansMoveRanking && 'Kinder and stricter coaches move this ranking.',
    hasLeftOut && 'Some ratings are left out.',
  ]
    .filter(Boolean)
    .join(' ');
  if (!words) return null;

  const text = (
    <Text variant="caption" style={styles.words}>
      {words}
    </Text>
  );
  return onShowCoaches ? (
    <Tappable label={words} onPress={onShowCoaches} style={styles.box}>
      {text}
      <Icon name="chevron-right" size={18} />
    </Tappable>
  ) : (
    <View style={styles.box}>{text}</View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  words: { flex: 1 },
});
