import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/layout';

const DIGIT_ROWS = ['123', '456', '789'];

interface Props {
  keyHeight: number;
  onDigit: (digit: string) => void;
  onErase: () => void;
  /** Missing while what is typed points at nobody in particular. */
  onGo?: () => void;
}

export function Keypad({ keyHeight, onDigit, onErase, onGo }: Props): ReactElement {
  const key = [styles.key, { height: keyHeight }];
  const digitKey = (digit: string): ReactElement => (
    <Tappable key={digit} label={digit} onPress={() => onDigit(digit)} style={key}>
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Tappable>
  );

  return (
    <View role="group" aria-label="Keypad" style={styles.keys}>
      {DIGIT_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Tappable label="Erase" onPress={onErase} style={key}>
          <Icon name="delete" size={24} />
        </Tappable>
        {digitKey('0')}
        <Tappable label="Go" disabled={!onGo} onPress={() => onGo?.()} style={[key, styles.go]}>
          <Text variant="title" color="white" maxFontSizeMultiplier={1.3}>
            Go
          </Text>
        </Tappable>
      </View>
    </View>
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
  go: { backgroundColor: colors.ink },
});
