import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  onPress: () => void;
  icon?: IconName;
  label?: string;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A lesser action, as a line of text. An icon or an underline marks it besides its colour. */
export function LinkButton({
  title,
  icon,
  label = title,
  color = 'orangeText',
  style,
  ...control
}: Props): ReactElement {
  return (
    <Tappable {...control} label={label} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="smallStrong" color={color} style={[styles.title, !icon && styles.underline]}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  title: { flexShrink: 1 },
  underline: { textDecorationLine: 'underline' },
});
