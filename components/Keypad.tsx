import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { tick } from '@/device/haptics';
import { Icon } from './ui/Icon';
import { Tappable } from './ui/Tappable';
import { Text } from './ui/Text';

const DIGIT_ROWS = ['123', '456', '789'];

interface Props {
  keyHeight: number;
  onDigit: (digit: string) => void;
  onErase: () => void;
  /** The `Key` at the bottom right. */
  corner: ReactElement;
}

export function Keypad({ keyHeight, onDigit, onErase, corner }: Props): ReactElement {
  const row = [styles.row, { height: keyHeight }];
  const digitKey = (digit: string): ReactElement => (
    <Key key={digit} title={digit} onPress={() => onDigit(digit)} />
  );

  return (
    <View role="group" aria-label="Keypad" style={styles.keys}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={row}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View style={row}>
        <Tappable label="Erase" onPress={onErase} style={styles.key}>
          <Icon name="delete" size={24} />
        </Tappable>
        {digitKey('0')}
        {corner}
      </View>
    </View>
  );
}

interface KeyProps {
  title: string;
  label?: string;
  isMain?: boolean;
  /** Without it the key is disabled. */
  onPress?: () => void;
}

export function Key({ title, label = title, isMain, onPress }: KeyProps): ReactElement {
  function press(): void {
    tick();
    onPress?.();
  }
  return (
    <Tappable
      label={label}
      disabled={!onPress}
      onPress={press}
      style={[styles.key, isMain && styles.main]}
    >
      <Text variant="title" color={isMain ? 'white' : 'ink'} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Tappable>
  );
}

const GAP = 6;

const styles = StyleSheet.create({
  keys: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.quiet,
  },
  main: { backgroundColor: colors.ink },
});
