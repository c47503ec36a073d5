import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';

/** Whole points, so that no seam shows between squares. */
const SQUARE = 5;

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const bars = data.flatMap((squares, row) =>
    [...squares.map(Number).join('').matchAll(/1+/g)].map(({ 0: run, index }) => ({
      top: row * SQUARE,
      left: index * SQUARE,
      width: run.length * SQUARE,
    })),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ground, { width: size * SQUARE, height: size * SQUARE }]}
    >
      {bars.map((bar, at) => (
        <View key={at} style={[styles.bar, bar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { alignSelf: 'center', borderRadius: radius.md, backgroundColor: colors.white },
  bar: { position: 'absolute', height: SQUARE, backgroundColor: colors.ink },
});
