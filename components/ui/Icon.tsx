import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, type ColorName } from '@/constants/colors';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {/* Not `Feather` itself, which in a browser searches the page's fonts for every icon. */}
      <Text
        allowFontScaling={false}
        style={[styles.glyph, { fontSize: size, color: colors[color] }]}
      >
        {String.fromCodePoint(Number(Feather.glyphMap[name]))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), userSelect: 'none' },
});
