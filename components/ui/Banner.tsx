import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { useColumn } from './column';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; onPress: () => void };
}

/** A strip across the screen for a state that lasts, such as being offline. */
export function Banner({ text, tone = 'warning', icon, action }: Props): ReactElement {
  const look = TONES[tone];
  const { left, right } = useSafeAreaInsets();
  const column = useColumn();
  return (
    <View style={{ paddingLeft: left, paddingRight: right, backgroundColor: colors[look.fill] }}>
      <View style={[styles.banner, column]}>
        <Icon name={icon ?? look.icon} size={16} color={look.accent} />
        <Text role="status" variant="smallStrong" maxFontSizeMultiplier={1.5} style={styles.text}>
          {text}
        </Text>
        {action && <LinkButton {...action} color="ink" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: GUTTER },
  text: { flex: 1, paddingVertical: 6 },
});
