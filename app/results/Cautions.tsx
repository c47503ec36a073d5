import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { rankedByText } from '@/core/results/columns';
import { separateGroupsIn } from '@/core/results/evening';
import { coachResultsOf } from '@/core/results/leans';
import type { Results } from '@/core/results/results';

interface Props {
  results: Results;
  /** Only the owner is told of single coaches. */
  onShowCoaches: (() => void) | undefined;
}

function wordsOnCoaches(results: Results): (string | false)[] {
  const { rankBy, inCommonOnly } = results.setup.tryout;
  const coaches = [...coachResultsOf(results).values()];
  return [
    coaches.some(({ isOpposite, isLeftOut }) => isOpposite && !isLeftOut) &&
      'A coach’s ratings run opposite to the others’.',
    separateGroupsIn(results.groups).differ &&
      (rankBy === 'evened' && !inCommonOnly
        ? 'Groups that shared no coach are taken to be alike.'
        : 'Groups that shared no coach have different averages. The app cannot tell whether that is the children or the coaches.'),
  ];
}

/** What a reader should know before trusting the ranking. Usually nothing. */
export function Cautions({ results, onShowCoaches }: Props): ReactElement | null {
  const { setup, groups, combined } = results;
  const isOwner = !!onShowCoaches;
  const onCoaches = useMemo(() => (isOwner ? wordsOnCoaches(results) : []), [isOwner, results]);
  const rankedBy = rankedByText(results);
  const hasLeftOut = groups.some(({ athletes }) =>
    athletes.some(({ byCoach }) => byCoach.some(({ ratings, counted }) => ratings !== counted)),
  );
  const words = [
    rankedBy && `Ranked by ${rankedBy}.`,
    (setup.tryout.combine?.length ?? 0) > Math.max(1, combined.length) &&
      'A tryout that this one combined is gone, and no longer counts.',
    ...onCoaches,
    hasLeftOut && 'Some ratings are left out.',
    !!setup.tryout.setAside?.length && 'Some entries are set aside.',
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
