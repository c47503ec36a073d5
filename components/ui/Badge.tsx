import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  /** A bib or initials. A long bib stretches the circle. */
  text?: string;
  icon?: IconName;
  /** White in place of orange, for use on the header. */
  inverse?: boolean;
}

export function Badge({ text, icon, inverse }: Props): ReactElement {
  return (
    <View style={[styles.badge, inverse && styles.inverse]}>
      {icon ? (
        <Icon name={icon} color={inverse ? 'ink' : 'white'} />
      ) : (
        <Text
          variant="heading"
          color={inverse ? 'ink' : 'white'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

/** The first letters of a name's first and last words. A year or a bracket is no word. */
export function initials(name: string): string {
  const starts = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  const letters = starts.filter((start) => /\p{L}/u.test(start));
  return [letters.shift() ?? starts[0], letters.pop()].join('').toUpperCase();
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    minHeight: 44,
    maxWidth: 110,
    paddingHorizontal: space.xs + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.orange,
  },
  inverse: { backgroundColor: colors.white },
  text: { paddingTop: 2 },
});
