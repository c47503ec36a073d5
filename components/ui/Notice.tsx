import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  tone?: Tone;
  icon?: IconName;
  /** Leaves out the tinted box, for a line among other content. */
  plain?: boolean;
  /** Text only. */
  children: ReactNode;
}

export function Notice({ tone = 'info', icon, plain, children }: Props): ReactElement {
  const look = TONES[tone];
  return (
    <View style={[styles.line, !plain && [styles.box, { backgroundColor: colors[look.fill] }]]}>
      <View style={styles.icon}>
        <Icon name={icon ?? look.icon} size={18} color={look.accent} />
      </View>
      <Text variant="small" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  box: { padding: space.md, borderRadius: radius.md },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
