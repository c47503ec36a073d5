import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useColumn } from './column';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { LinkButton } from './LinkButton';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  text: string;
  /** Two short lines at the right, which add no height. */
  aside?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; onPress: () => void };
  /** For a notice that stays until it has been read. */
  onDismiss?: () => void;
}

/** A strip across the screen for a state that lasts, such as being offline. */
export function Banner({
  text,
  aside,
  tone = 'warning',
  icon,
  action,
  onDismiss,
}: Props): ReactElement {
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
        {!!aside && (
          <Text variant="caption" style={styles.aside}>
            {aside}
          </Text>
        )}
        {action && <LinkButton {...action} color="ink" />}
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="x"
              label="Dismiss"
              onPress={() => {
                guardTouches();
                onDismiss();
              }}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: GUTTER },
  aside: { lineHeight: 14, textAlign: 'right' },
  dismiss: { marginLeft: -space.sm, marginRight: -space.lg },
  text: { flex: 1, minWidth: 0, paddingVertical: 6 },
});
