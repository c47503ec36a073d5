import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BIB_COLORS, colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  /** A bib or initials. A long bib stretches the circle and then wraps, and is never cut short. */
  text?: string;
  icon?: IconName;
  /** White in place of orange, for use on the header. */
  inverse?: boolean;
}

/** A bib of more characters is set smaller, and in ink, as small text on orange must be. */
const SHORT_TEXT = 6;

export function Badge({ text = '', icon, inverse }: Props): ReactElement {
  const isLong = text.length > SHORT_TEXT;
  const worn = BIB_COLORS.get(text.toLowerCase().replace(/[^a-z]/g, ''));
  // The ring sets a white bib off from its row, and a red one from the header.
  const dyed = worn && [
    styles.ring,
    { backgroundColor: worn.fill, borderColor: colors[worn.text] },
  ];
  return (
    <View style={[styles.badge, (isLong || worn) && styles.long, inverse && styles.inverse, dyed]}>
      {icon ? (
        <Icon name={icon} color={inverse ? 'ink' : 'white'} />
      ) : (
        <Text
          variant={isLong || worn ? 'label' : 'heading'}
          color={worn?.text ?? (inverse || isLong ? 'ink' : 'white')}
          maxFontSizeMultiplier={isLong ? 1.2 : 1.4}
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
    paddingHorizontal: space.xs + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.orange,
  },
  long: { maxWidth: 116, paddingHorizontal: space.sm + 2 },
  ring: { borderWidth: 2 },
  inverse: { backgroundColor: colors.white },
  text: { maxWidth: '100%', paddingTop: 2, textAlign: 'center' },
});
