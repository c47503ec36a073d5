import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space, TOUCH_TARGET } from '@/constants/layout';
import { fonts, type TextVariant } from '@/constants/typography';
import { useKeyboardOpen } from '@/hooks/useWindow';
import { useColumn } from './column';
import { FaintText } from './FaintText';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Size = 'tall' | 'short' | 'compact';

interface Props {
  title: string;
  subtitle?: string;
  /** The huge faint word behind the title. */
  word?: string;
  size?: Size;
  /** Sets the title in the text font, which keeps a person's name as it was typed. */
  titleIsName?: boolean;
  onBack?: () => void;
  /** Beside the back button: a logo or a badge. A header that has to shrink drops it. */
  leading?: ReactNode;
  /** At the right: white `IconButton`s. */
  actions?: ReactNode;
}

const WORD_SIZE = { tall: 168, short: 128, compact: 80 } as const;
/** A long word shrinks to this share of the width, which leaves the title's start clear. */
const WORD_SHARE = 0.66;
/** A display letter's usual width, as a share of the font size. */
const LETTER_WIDTH = 0.38;
/** With less room than this, in points at the user's text size, the poster gives way. */
const LEAST_WINDOW = { tall: 500, short: 600, compact: 0 } as const;
/** A word this short, such as a bib, would be unreadable if it ran off the edge. */
const SHORT_WORD = 3;
const TALL_SHARE = 0.28;
/** A title with more letters is set smaller, so that a phone shows its end. */
const LONG_TITLE = { name: 16, other: 40 };

export function Header({
  title,
  subtitle,
  word,
  size: wanted = 'short',
  titleIsName,
  onBack,
  leading,
  actions,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const column = useColumn();
  const { width, height, fontScale } = useWindowDimensions();
  const keyboardOpen = useKeyboardOpen();
  const size = keyboardOpen || height / fontScale < LEAST_WINDOW[wanted] ? 'compact' : wanted;
  const compact = size === 'compact';
  const type = titleType(title, size, titleIsName);

  const titles = (
    <View style={compact ? styles.titlesInBar : [styles.titlesBelowBar, column]}>
      <Text
        role="heading"
        variant={type}
        color="white"
        numberOfLines={compact && actions ? 1 : type === 'longName' ? 3 : 2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="smallStrong" numberOfLines={compact ? 1 : 2} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        size === 'tall' && { minHeight: insets.top + height * TALL_SHARE },
      ]}
    >
      <StatusBar style="light" />
      {!!word && (
        <FaintWord
          word={word}
          fontSize={Math.min(WORD_SIZE[size], (width * WORD_SHARE) / (word.length * LETTER_WIDTH))}
        />
      )}
      <View style={[styles.bar, column, !onBack && styles.barWithoutBack]}>
        {onBack && <IconButton icon="arrow-left" label="Back" color="white" onPress={onBack} />}
        {!!leading && size === wanted && <View style={styles.leading}>{leading}</View>}
        {compact ? titles : <View style={styles.spacer} />}
        {actions}
      </View>
      {!compact && titles}
    </View>
  );
}

function titleType(title: string, size: Size, isName?: boolean): TextVariant {
  if (isName) return title.length > LONG_TITLE.name ? 'longName' : 'name';
  if (size === 'compact' || title.length > LONG_TITLE.other) return 'heading';
  return size === 'tall' ? 'poster' : 'title';
}

function FaintWord({ word, fontSize }: { word: string; fontSize: number }): ReactElement {
  const right = word.length > SHORT_WORD ? -6 : space.md;
  return (
    <View aria-hidden style={[styles.wordBox, { right, bottom: -fontSize * 0.2 }]}>
      <Text
        color="faintWord"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.word, { fontSize, lineHeight: fontSize }]}
      >
        <FaintText word={word} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.orange, overflow: 'hidden', justifyContent: 'space-between' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + space.sm,
    paddingHorizontal: space.xs,
  },
  barWithoutBack: { paddingLeft: GUTTER },
  leading: { marginRight: space.md },
  spacer: { flex: 1 },
  titlesInBar: { flex: 1, paddingVertical: 3, paddingRight: space.sm },
  titlesBelowBar: { paddingHorizontal: GUTTER, paddingBottom: space.lg },
  // Wider than any word, so that none is ever cut short with an ellipsis.
  wordBox: { position: 'absolute', width: 2000, pointerEvents: 'none' },
  word: { fontFamily: fonts.display, textAlign: 'right' },
});
